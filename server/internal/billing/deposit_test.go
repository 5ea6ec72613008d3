package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyvan/internal/billing/billingtest"
)

// buildFinalInvoice is 1,000.00 of taxable work at 10%.
func buildFinalInvoice() object {
	return object{"lineItems": []object{billingtest.BuildLine(1, 100_000)}}
}

func TestDeposit(t *testing.T) {
	f := billingtest.Start(t)
	depositID := f.CreateDraft(billingtest.BuildDeposit(40_000))
	f.PayCash(depositID, 40_000)

	finalID := f.CreateSentInvoice(buildFinalInvoice())
	f.PayCash(finalID, 70_000)

	billingtest.AssertFields(t, object{"totalCents": 40_000, "taxCents": 0}, f.GetInvoice(depositID))
	billingtest.AssertFields(t, object{"depositCreditCents": 40_000, "totalCents": 70_000, "status": "paid"}, f.GetInvoice(finalID))
	billingtest.AssertFields(t,
		object{"invoicedCents": 110_000, "taxInvoicedCents": 10_000, "revenueCents": 110_000, "outstandingCents": 0},
		f.Owner.Get("/dashboard").Expect(http.StatusOK))
}

func TestUnpaidDepositIsCreditedAndStaysOwed(t *testing.T) {
	f := billingtest.Start(t)
	f.CreateSentInvoice(billingtest.BuildDeposit(40_000))

	finalID := f.CreateSentInvoice(buildFinalInvoice())

	assert.EqualValues(t, 70_000, f.GetInvoice(finalID)["totalCents"])
	assert.EqualValues(t, 110_000, f.Owner.Get("/dashboard").Expect(http.StatusOK)["outstandingCents"])
}

func TestDraftFinalInvoiceFollowsItsDeposits(t *testing.T) {
	f := billingtest.Start(t)
	depositID := f.CreateDraft(billingtest.BuildDeposit(40_000))
	finalID := f.CreateDraft(buildFinalInvoice())
	totals := []any{f.GetInvoice(finalID)["totalCents"]}

	for _, status := range []string{"sent", "void"} {
		f.SetStatus(depositID, status).Expect(http.StatusOK)
		totals = append(totals, f.GetInvoice(finalID)["totalCents"])
	}

	assert.Equal(t, []any{110_000.0, 70_000.0, 110_000.0}, totals)
}

func TestDepositLargerThanTheTotalLeavesAnExcess(t *testing.T) {
	f := billingtest.Start(t)
	f.CreateSentInvoice(billingtest.BuildDeposit(150_000))

	invoice := f.GetInvoice(f.CreateSentInvoice(buildFinalInvoice()))

	billingtest.AssertFields(t, object{"depositCreditCents": 110_000, "depositExcessCents": 40_000, "totalCents": 0, "status": "paid"}, invoice)
}

func TestCreditedDepositCannotBeVoidedUntilTheFinalInvoiceIs(t *testing.T) {
	f := billingtest.Start(t)
	depositID := f.CreateSentInvoice(billingtest.BuildDeposit(40_000))
	finalID := f.CreateSentInvoice(buildFinalInvoice())
	f.SetStatus(depositID, "void").ExpectError(http.StatusConflict, "conflict")

	f.SetStatus(finalID, "void").Expect(http.StatusOK)

	f.SetStatus(depositID, "void").Expect(http.StatusOK)
}

func TestNoDepositIsIssuedAfterTheFinalInvoice(t *testing.T) {
	f := billingtest.Start(t)
	draftID := f.CreateDraft(billingtest.BuildDeposit(40_000))

	f.CreateSentInvoice(buildFinalInvoice())

	f.SetStatus(draftID, "sent").ExpectError(http.StatusConflict, "conflict")
	f.Owner.Post("/invoices", f.BuildDocument(billingtest.BuildDeposit(100))).ExpectError(http.StatusConflict, "conflict")
}

func TestInvalidDepositNamesItsField(t *testing.T) {
	f := billingtest.Start(t)

	f.Owner.Post("/invoices", f.BuildDocument(billingtest.BuildDeposit(100), object{"jobId": nil})).ExpectInvalid("jobId")
	f.Owner.Post("/invoices", f.BuildDocument(object{"invoiceType": "deposit"})).ExpectInvalid("lineItems")
	f.Owner.Patch("/invoices/"+f.CreateDraft(billingtest.BuildDeposit(100)), object{"taxRate": 5}).ExpectInvalid("taxRate")
}

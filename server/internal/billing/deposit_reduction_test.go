package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
)

// createExcessDeposit returns a deposit of 1,500.00, of which paidCents is paid, and the job's invoice of 1,100.00.
func createExcessDeposit(f *billingtest.Fixture, paidCents int64) (depositID, finalID string) {
	depositID = f.CreateSentInvoice(billingtest.BuildDeposit(150_000))
	if paidCents > 0 {
		f.PayCash(depositID, paidCents)
	}
	return depositID, f.CreateSentInvoice(buildFinalInvoice())
}

func reduceDeposits(member *apitest.Client, invoiceID string) *apitest.Response {
	return member.Send(http.MethodPost, "/invoices/"+invoiceID+"/deposit-reduction", nil, nil)
}

func TestReducedDepositMatchesTheWork(t *testing.T) {
	for name, testCase := range map[string]struct {
		paidCents, expectedRevenueCents int64
		expectedStatus                  string
	}{
		"paid":                   {150_000, 110_000, "paid"},
		"paid beyond the work":   {120_000, 110_000, "paid"},
		"paid up to the work":    {110_000, 110_000, "paid"},
		"paid short of the work": {50_000, 50_000, "partially_paid"},
		"unpaid":                 {0, 0, "sent"},
	} {
		t.Run(name, func(t *testing.T) {
			f := billingtest.Start(t)
			depositID, finalID := createExcessDeposit(f, testCase.paidCents)

			final := reduceDeposits(f.Owner, finalID).Expect(http.StatusOK)

			billingtest.AssertFields(t, object{"depositCreditCents": 110_000, "depositExcessCents": 0, "totalCents": 0}, final)
			billingtest.AssertFields(t, object{"discountCents": 40_000, "totalCents": 110_000, "status": testCase.expectedStatus}, f.GetInvoice(depositID))
			billingtest.AssertFields(t,
				object{"invoicedCents": 110_000, "revenueCents": testCase.expectedRevenueCents, "outstandingCents": 110_000 - testCase.expectedRevenueCents},
				f.Owner.Get("/dashboard").Expect(http.StatusOK))
		})
	}
}

func TestRefundedExcessStaysInTheHistory(t *testing.T) {
	f := billingtest.Start(t)
	depositID, finalID := createExcessDeposit(f, 150_000)

	reduceDeposits(f.Owner, finalID).Expect(http.StatusOK)

	assert.ElementsMatch(t, []string{"$400.00 returned to the client", ""}, f.GetInvoice(depositID).Pluck("payments", "reversalReason"))
}

func TestRepeatedReductionChangesNothing(t *testing.T) {
	f := billingtest.Start(t)
	depositID, finalID := createExcessDeposit(f, 150_000)
	reduceDeposits(f.Owner, finalID).Expect(http.StatusOK)
	expected := f.GetInvoice(depositID)

	reduceDeposits(f.Owner, finalID).Expect(http.StatusOK)

	assert.Equal(t, expected, f.GetInvoice(depositID))
}

func TestUnpaidDepositIsReducedBeforeAPaidOne(t *testing.T) {
	f := billingtest.Start(t)
	unpaidID, paidID := f.CreateSentInvoice(billingtest.BuildDeposit(30_000)), f.CreateSentInvoice(billingtest.BuildDeposit(120_000))
	f.PayCash(paidID, 120_000)

	reduceDeposits(f.Owner, f.CreateSentInvoice(buildFinalInvoice())).Expect(http.StatusOK)

	billingtest.AssertFields(t, object{"totalCents": 0, "status": "paid"}, f.GetInvoice(unpaidID))
	billingtest.AssertFields(t, object{"totalCents": 110_000, "paidCents": 110_000}, f.GetInvoice(paidID))
}

func TestCardPaymentBlocksTheReduction(t *testing.T) {
	for _, status := range []string{"succeeded", "pending"} {
		t.Run(status, func(t *testing.T) {
			f := billingtest.Start(t)
			depositID, finalID := createExcessDeposit(f, 150_000)
			f.Organisation.Exec("UPDATE payments SET method = 'card_present', status = $1", status)

			reduceDeposits(f.Owner, finalID).ExpectError(http.StatusConflict, "conflict")

			assert.EqualValues(t, 150_000, f.GetInvoice(depositID)["totalCents"])
		})
	}
}

func TestDraftInvoiceReducesNoDeposit(t *testing.T) {
	f := billingtest.Start(t)
	f.CreateSentInvoice(billingtest.BuildDeposit(150_000))

	reduceDeposits(f.Owner, f.CreateDraft(buildFinalInvoice())).ExpectError(http.StatusConflict, "conflict")
}

func TestOnlyAManagerReducesADeposit(t *testing.T) {
	f := billingtest.Start(t)
	_, finalID := createExcessDeposit(f, 150_000)

	reduceDeposits(f.Technician, finalID).ExpectError(http.StatusForbidden, "forbidden")
}

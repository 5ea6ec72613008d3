package billing_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/dbtest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func TestInvoiceTotalsAreDerivedFromItsLines(t *testing.T) {
	f := billingtest.Start(t)

	invoice := f.GetInvoice(f.CreateDraft())

	billingtest.AssertFields(t, object{
		"number": "INV-0001", "status": "draft", "subtotalCents": 10000, "taxCents": 1000, "totalCents": 11000,
		"issueDate": nil, "publicToken": nil,
	}, invoice)
}

func TestInvoiceTaxRateDefaultsToTheOrganisationsUnlessTheClientIsExempt(t *testing.T) {
	f := billingtest.Start(t)
	f.Organisation.Exec("UPDATE organisations SET default_tax_rate = 8.875")
	createInvoice := func() object {
		return f.Owner.Post("/invoices", object{"clientId": f.ClientID}).Expect(http.StatusCreated)
	}

	taxed := createInvoice()
	f.Organisation.Exec("UPDATE clients SET tax_exempt = true")
	exempt := createInvoice()

	assert.Equal(t, []any{8.875, 0.0}, []any{taxed["taxRate"], exempt["taxRate"]})
}

func TestInvoiceWithoutLinesCopiesThoseOfItsJob(t *testing.T) {
	f := billingtest.Start(t)
	f.Organisation.Exec(`INSERT INTO line_items (id, job_id, description, quantity, unit_price_cents)
		VALUES (gen_random_uuid(), $1, 'Flame sensor', 1.5, 1000)`, f.JobID)

	invoice := f.Technician.Post("/invoices", object{"clientId": f.ClientID, "jobId": f.JobID}).Expect(http.StatusCreated)

	assert.Equal(t, []string{"Flame sensor"}, invoice.Pluck("lineItems", "description"))
	assert.EqualValues(t, 1500, invoice["totalCents"])
}

func TestInvalidInvoiceNamesItsField(t *testing.T) {
	f := billingtest.Start(t)
	line := billingtest.BuildLine(1, 100)
	buildLines := func(lines ...object) object { return object{"lineItems": lines} }

	for _, testCase := range []struct {
		field string
		input object
	}{
		{"lineItems.0.quantity", buildLines(billingtest.BuildLine(0, 100))},
		{"lineItems.0.quantity", buildLines(billingtest.BuildLine(10000, 100))},
		{"lineItems.0.unitPriceCents", buildLines(billingtest.BuildLine(1, -1))},
		{"lineItems.1.unitPriceCents", buildLines(line, billingtest.BuildLine(1, 100_000_001))},
		{"lineItems.0.description", buildLines(object{"description": " ", "quantity": 1, "unitPriceCents": 1})},
		{"lineItems", buildLines(line, line)},
		{"lineItems", buildLines(slices.Repeat([]object{line}, 201)...)},
		{"taxRate", object{"taxRate": 30.001}},
		{"discountCents", object{"discountCents": 10001}},
		{"dueDate", object{"dueDate": "0001-01-01"}},
		{"clientId", object{"clientId": f.Organisation.CreateClient()}},
	} {
		f.Owner.Post("/invoices", f.BuildDocument(testCase.input)).ExpectInvalid(testCase.field)
	}

	assert.Equal(t, "INV-0001", f.GetInvoice(f.CreateDraft())["number"], "a refused invoice must use no number")
}

func TestNumberRace(t *testing.T) {
	f := billingtest.Start(t)
	f.Organisation.Exec("UPDATE organisation_counters SET last_invoice_number = 41")

	var expectedNumbers []string
	var group sync.WaitGroup
	for number := 61; number >= 42; number-- {
		expectedNumbers = append(expectedNumbers, fmt.Sprintf("INV-%04d", number))
		group.Go(func() { f.CreateDraft(object{"jobId": nil}) })
	}
	group.Wait()

	assert.Equal(t, expectedNumbers, f.Owner.Get("/invoices").Expect(http.StatusOK).Pluck("items", "number"))
}

func TestNumberOrder(t *testing.T) {
	f := billingtest.Start(t)
	f.Organisation.Exec("UPDATE organisation_counters SET last_invoice_number = 9998")
	f.CreateDraft(object{"jobId": nil})
	f.CreateDraft(object{"jobId": nil})

	firstPage := f.Owner.Get("/invoices?limit=1").Expect(http.StatusOK)
	secondPage := f.Owner.Get("/invoices?limit=1&cursor=" + firstPage.GetString("nextCursor")).Expect(http.StatusOK)

	assert.Equal(t, []string{"INV-10000"}, firstPage.Pluck("items", "number"))
	assert.Equal(t, []string{"INV-9999"}, secondPage.Pluck("items", "number"))
}

func TestInvoiceListFiltersByClient(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft()
	f.CreateDraft(object{"jobId": nil, "clientId": f.Organisation.CreateClient()})

	page := f.Owner.Get("/invoices?clientId=" + f.ClientID.String()).Expect(http.StatusOK)

	assert.Equal(t, []string{id}, page.Pluck("items", "id"))
}

func TestRepeatedInvoiceIDChangesNothing(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft()

	repeated := f.Owner.Post("/invoices", f.BuildDocument(object{"id": id, "taxRate": 0})).Expect(http.StatusCreated)

	billingtest.AssertFields(t, object{"number": "INV-0001", "totalCents": 11000}, repeated)
}

func TestSendUsesTheLocalDateAndThePaymentTerms(t *testing.T) {
	f := billingtest.Start(t)
	f.SetLocalTime("2027-06-01 23:30")

	invoice := f.GetInvoice(f.CreateSentInvoice())

	billingtest.AssertFields(t, object{"status": "sent", "issueDate": "2027-06-01", "dueDate": "2027-06-15"}, invoice)
	assert.Len(t, invoice["publicToken"], 26)
}

func TestIssueDateInTheFutureBecomesToday(t *testing.T) {
	f := billingtest.Start(t)

	invoice := f.Owner.Patch("/invoices/"+f.CreateDraft(), object{"status": "sent", "issueDate": "2027-06-02"}).Expect(http.StatusOK)

	assert.Equal(t, "2027-06-01", invoice["issueDate"])
}

func TestZeroInvoiceBecomesPaidWhenSent(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft(object{"discountCents": 10000})
	require.Equal(t, "draft", f.GetInvoice(id)["status"])

	assert.Equal(t, "paid", f.SetStatus(id, "sent").Expect(http.StatusOK)["status"])
}

func TestDraftEditRecalculatesTotals(t *testing.T) {
	f := billingtest.Start(t)
	update := object{"taxRate": 5, "discountCents": 2000, "lineItems": []object{billingtest.BuildLine(3, 4000)}}

	invoice := f.Technician.Patch("/invoices/"+f.CreateDraft(), update).Expect(http.StatusOK)

	billingtest.AssertFields(t, object{"subtotalCents": 12000, "taxCents": 500, "totalCents": 10500}, invoice)
}

func TestOnlyTheDueDateChangesAfterIssue(t *testing.T) {
	f := billingtest.Start(t)
	path := "/invoices/" + f.CreateSentInvoice()

	for _, update := range []object{{"lineItems": []object{}}, {"taxRate": 5}, {"discountCents": 1}, {"message": "Thanks"}} {
		f.Owner.Patch(path, update).ExpectError(http.StatusConflict, "conflict")
	}
	f.Owner.Patch(path, object{"dueDate": nil}).ExpectInvalid("dueDate")

	assert.Equal(t, "2027-07-01", f.Owner.Patch(path, object{"dueDate": "2027-07-01"}).Expect(http.StatusOK)["dueDate"])
}

func TestDerivedFieldsCannotBeSent(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()

	for _, update := range []object{{"status": "paid"}, {"paidCents": 11000}, {"totalCents": 0}} {
		f.Owner.Patch("/invoices/"+id, update).ExpectError(http.StatusUnprocessableEntity, "validation")
		f.Owner.ExpectRejected(f.BuildUpdate("invoices", id, update, nil), "validation")
	}
}

func TestVoidNeedsPaymentsToBeReversedFirst(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()
	paymentID := f.PayCash(id, 5000)
	f.SetStatus(id, "void").ExpectError(http.StatusConflict, "conflict")

	billingtest.Reverse(f.Owner, paymentID).Expect(http.StatusOK)

	assert.Equal(t, "void", f.SetStatus(id, "void").Expect(http.StatusOK)["status"])
}

func TestVoidInvoiceTakesNoChangeOrPayment(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()

	f.SetStatus(id, "void").Expect(http.StatusOK)

	f.SetStatus(id, "sent").ExpectError(http.StatusConflict, "conflict")
	billingtest.PostCash(f.Owner, id, 100).ExpectError(http.StatusConflict, "conflict")
}

func TestJobCanBeInvoicedAgainOnlyAfterVoid(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()
	refusal := f.Owner.Post("/invoices", f.BuildDocument()).ExpectError(http.StatusConflict, "conflict")
	require.Equal(t, id, refusal["existingInvoiceId"])

	f.SetStatus(id, "void").Expect(http.StatusOK)

	assert.Equal(t, "INV-0002", f.GetInvoice(f.CreateDraft())["number"])
}

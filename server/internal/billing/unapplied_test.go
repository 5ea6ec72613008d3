package billing_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
)

func buildCashChange(f *billingtest.Fixture, invoiceID string, amountCents int64) object {
	return f.BuildInsert("payments", object{
		"id": uuid.NewString(), "invoiceId": invoiceID, "clientId": f.ClientID, "amountCents": amountCents, "method": "cash",
	})
}

func listUnappliedPayments(member *apitest.Client) []object {
	return member.Get("/sync").Expect(http.StatusOK).GetList("unappliedPayments")
}

// queueUnappliedPayment has the technician take 60.00 on an invoice whose balance the owner has reduced to 50.00.
func queueUnappliedPayment(t *testing.T, f *billingtest.Fixture) string {
	id := f.CreateSentInvoice()
	f.PayCash(id, 6000)
	change := buildCashChange(f, id, 6000)
	require.Equal(t, true, f.Technician.ExpectApplied(change)["unapplied"])
	return change.GetObject("payload").GetID()
}

func TestLostResponse(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()
	change := buildCashChange(f, id, 5000)

	f.Technician.ExpectApplied(change)
	f.Technician.ExpectApplied(change)

	invoice := f.GetInvoice(id)
	assert.Len(t, invoice["payments"], 1)
	billingtest.AssertFields(t, object{"totalCents": 11000, "paidCents": 5000}, invoice)
}

func TestDoubleInvoice(t *testing.T) {
	f := billingtest.Start(t)
	first, second := f.BuildDocument(), f.BuildDocument()
	f.Owner.ExpectApplied(f.BuildInsert("invoices", first))
	batch := []object{f.BuildInsert("invoices", second), buildCashChange(f, second.GetID(), 5000)}

	for range 2 {
		results := f.Technician.SendChanges(batch...)
		assert.Equal(t, first.GetID(), results[0].GetObject("error")["existingInvoiceId"])
		billingtest.AssertFields(t, object{"status": "applied", "unapplied": true}, results[1])
	}
	unapplied := listUnappliedPayments(f.Owner)
	require.Len(t, unapplied, 1)
	billingtest.AssertFields(t, object{"amountCents": 5000, "clientId": f.ClientID, "invoiceId": nil}, unapplied[0])
	for _, manager := range []*apitest.Client{f.Owner, f.Admin} {
		manager.ExpectApplied(f.BuildUpdate("unapplied_payments", unapplied[0].GetID(), object{"status": "applied", "invoiceId": first.GetID()}, nil))
	}

	invoices := f.Owner.Get("/invoices").Expect(http.StatusOK).GetList("items")
	require.Len(t, invoices, 1)
	assert.EqualValues(t, 5000, invoices[0]["paidCents"])
	billingtest.AssertFields(t, object{"id": unapplied[0].GetID(), "recordedBy": f.Technician.MemberID}, invoices[0].GetList("payments")[0])
	assert.Empty(t, listUnappliedPayments(f.Owner))
}

func TestPaymentThatCannotBeAppliedReachesTheOwnerWithItsReason(t *testing.T) {
	for expectedReason, interfere := range map[string]func(*billingtest.Fixture, string){
		"more than the invoice's balance": func(f *billingtest.Fixture, id string) { f.PayCash(id, 11000) },
		"is void":                         func(f *billingtest.Fixture, id string) { f.SetStatus(id, "void") },
		"reassigned":                      func(f *billingtest.Fixture, _ string) { f.ReassignJob() },
	} {
		t.Run(expectedReason, func(t *testing.T) {
			f := billingtest.Start(t)
			id := f.CreateSentInvoice()
			interfere(f, id)

			f.Technician.ExpectApplied(buildCashChange(f, id, 5000))

			unapplied := listUnappliedPayments(f.Owner)
			require.Len(t, unapplied, 1)
			assert.Contains(t, unapplied[0]["reason"], expectedReason)
			assert.Equal(t, id, unapplied[0]["invoiceId"])
			assert.Empty(t, listUnappliedPayments(f.Technician))
		})
	}
}

func TestAppliedPaymentResentAfterReassignmentIsNotUnapplied(t *testing.T) {
	f := billingtest.Start(t)
	change := buildCashChange(f, f.CreateSentInvoice(), 5000)
	f.Technician.ExpectApplied(change)
	f.ReassignJob()

	f.Technician.ExpectApplied(f.BuildInsert("payments", change.GetObject("payload")))

	assert.Empty(t, listUnappliedPayments(f.Owner))
}

func TestDismissalRemovesAnUnappliedPaymentFromDevices(t *testing.T) {
	f := billingtest.Start(t)
	paymentID := queueUnappliedPayment(t, f)
	cursor := f.Admin.Get("/sync").Expect(http.StatusOK).GetString("cursor")

	f.Owner.ExpectApplied(f.BuildUpdate("unapplied_payments", paymentID, object{"status": "dismissed", "dismissalReason": "Handed back"}, nil))

	page := f.Admin.Get("/sync?since=" + url.QueryEscape(cursor)).Expect(http.StatusOK)
	assert.Equal(t, []object{{"table": "unapplied_payments", "id": paymentID}}, page.GetList("tombstones"))
	assert.Empty(t, page["unappliedPayments"])
}

func TestRefusedResolutionKeepsTheUnappliedPayment(t *testing.T) {
	f := billingtest.Start(t)
	paymentID := queueUnappliedPayment(t, f)
	buildResolution := func(fields object) object { return f.BuildUpdate("unapplied_payments", paymentID, fields, nil) }

	f.Technician.ExpectRejected(buildResolution(object{"status": "dismissed", "dismissalReason": "Mine"}), "forbidden")
	f.Owner.ExpectRejected(buildResolution(object{"status": "dismissed"}), "validation")
	f.Owner.ExpectRejected(buildResolution(object{"status": "applied"}), "validation")
	f.Owner.ExpectRejected(buildResolution(object{"status": "applied", "invoiceId": uuid.New()}), "not_found")

	assert.Len(t, listUnappliedPayments(f.Owner), 1)
}

func TestReversingAnUnappliedPaymentDismissesIt(t *testing.T) {
	f := billingtest.Start(t)
	paymentID := queueUnappliedPayment(t, f)

	f.Technician.ExpectApplied(f.BuildUpdate("payments", paymentID, object{"status": "refunded", "reversalReason": "Entered twice"}, nil))

	assert.Empty(t, listUnappliedPayments(f.Owner))
	f.Owner.ExpectRejected(f.BuildUpdate("unapplied_payments", paymentID, object{"status": "applied"}, nil), "conflict")
}

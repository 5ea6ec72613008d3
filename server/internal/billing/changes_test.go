package billing_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tallyvan/internal/billing/billingtest"
)

func buildLineInsert(f *billingtest.Fixture, parentType string, parentID any, unitPriceCents int64) object {
	line := billingtest.BuildLine(1, unitPriceCents)
	line["parentType"], line["parentId"] = parentType, parentID
	return f.BuildInsert("line_items", line)
}

func TestLineChangesRecalculateADraft(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft()
	lineIDs := f.GetInvoice(id).Pluck("lineItems", "id")

	var totals []any
	for _, change := range []object{
		buildLineInsert(f, "invoice", id, 2000),
		f.BuildUpdate("line_items", lineIDs[0], object{"taxable": false}, object{"taxable": true}),
		f.BuildDelete("line_items", lineIDs[1]),
		f.BuildDelete("line_items", lineIDs[1]),
	} {
		f.Technician.ExpectApplied(change)
		totals = append(totals, f.GetInvoice(id)["totalCents"])
	}

	assert.Equal(t, []any{13200.0, 12300.0, 11200.0, 11200.0}, totals)
}

func TestDiscountSurvivesWhileLinesAreReplacedOneAtATime(t *testing.T) {
	f := billingtest.Start(t)
	line := billingtest.BuildLine(1, 5000)
	id := f.CreateDraft(object{"taxRate": 0, "discountCents": 1000, "lineItems": []object{line}})

	f.Owner.ExpectApplied(f.BuildDelete("line_items", line.GetID()))
	f.Owner.ExpectApplied(buildLineInsert(f, "invoice", id, 7000))

	assert.EqualValues(t, 6000, f.GetInvoice(id)["totalCents"])
}

func TestLineEditOnAnInvoiceIssuedMeanwhileIsRejected(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()
	lineID := f.GetInvoice(id).Pluck("lineItems", "id")[0]

	f.Technician.ExpectRejected(buildLineInsert(f, "invoice", id, 2000), "conflict")
	f.Technician.ExpectRejected(f.BuildUpdate("line_items", lineID, object{"quantity": 3}, object{"quantity": 2}), "conflict")
	f.Technician.ExpectRejected(f.BuildDelete("line_items", lineID), "conflict")

	assert.EqualValues(t, 11000, f.GetInvoice(id)["totalCents"])
}

func TestLineEditOnAJobInvoicedMeanwhileIsRejected(t *testing.T) {
	f := billingtest.Start(t)
	f.CreateSentInvoice(billingtest.BuildDeposit(100))
	f.Technician.ExpectApplied(buildLineInsert(f, "job", f.JobID, 2000))

	f.CreateDraft()

	f.Technician.ExpectRejected(buildLineInsert(f, "job", f.JobID, 2000), "conflict")
}

func TestLinesAndInvoicesAreAcceptedOnACancelledJob(t *testing.T) {
	f := billingtest.Start(t)
	f.Organisation.Exec("UPDATE jobs SET status = 'cancelled'")

	f.Technician.ExpectApplied(buildLineInsert(f, "job", f.JobID, 2000))
	f.Technician.ExpectApplied(f.BuildInsert("invoices", f.BuildDocument()))
}

func TestLineBeyondTheLimitIsRejected(t *testing.T) {
	f := billingtest.Start(t)
	line := object{"description": "Bolt", "quantity": 1, "unitPriceCents": 1}
	id := f.CreateDraft(object{"lineItems": slices.Repeat([]object{line}, 200)})

	refusal := f.Owner.ExpectRejected(buildLineInsert(f, "invoice", id, 1), "validation")

	assert.Contains(t, refusal["message"], "200")
}

func TestSendOnAnIssuedInvoiceIsANoOp(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()
	f.PayCash(id, 5000)
	send := object{"status": "sent", "issueDate": "2027-05-30", "dueDate": "2027-06-30"}

	result := f.Technician.ExpectApplied(f.BuildUpdate("invoices", id, send, object{"status": "draft", "issueDate": nil, "dueDate": nil}))

	assert.Equal(t, false, result["conflict"])
	billingtest.AssertFields(t, object{"status": "partially_paid", "issueDate": "2027-06-01", "dueDate": "2027-06-15"}, f.GetInvoice(id))
}

func TestLaterEditOfTheSameDraftFieldWins(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft()
	offlineEdit := f.BuildUpdate("invoices", id, object{"taxRate": 5, "message": "Thanks"}, object{"taxRate": 10, "message": ""})
	f.Clock.Advance(time.Hour)
	f.Owner.Patch("/invoices/"+id, object{"taxRate": 20}).Expect(http.StatusOK)

	result := f.Technician.ExpectApplied(offlineEdit)

	billingtest.AssertFields(t, object{"conflicts": []object{{"winner": "server", "lostValues": object{"taxRate": 5}}}}, result)
	billingtest.AssertFields(t, object{"totalCents": 12000, "message": "Thanks"}, f.GetInvoice(id))
}

func TestQueuedChangesAreDatedByTheirTap(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft()
	payment := buildCashChange(f, id, 5000)
	reversal := f.BuildUpdate("payments", payment.GetObject("payload").GetID(), object{"status": "refunded", "reversalReason": "Typo"}, nil)
	f.SetLocalTime("2027-06-04 09:00")

	f.Technician.ExpectApplied(payment)
	f.Technician.ExpectApplied(reversal)

	invoice := f.GetInvoice(id)
	billingtest.AssertFields(t, object{"issueDate": "2027-06-01", "status": "sent"}, invoice)
	assert.Equal(t, []string{"2027-06-01T15:00:00.000Z"}, invoice.Pluck("payments", "receivedAt"))
}

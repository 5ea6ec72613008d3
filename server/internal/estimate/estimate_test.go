package estimate_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/dbtest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func buildApproval() object {
	return object{"status": "approved", "signerName": "Dana Reyes", "signaturePath": "M10 20L30 40", "signedTotalCents": 11000}
}

func buildJob(f *billingtest.Fixture, estimateID string) object {
	return object{
		"id": uuid.NewString(), "clientId": f.ClientID, "estimateId": estimateID, "title": "New furnace",
		"startAt": "2027-06-03T14:00:00Z", "endAt": "2027-06-03T16:00:00Z",
	}
}

func TestEstimatesAreNumberedApartFromInvoices(t *testing.T) {
	f := billingtest.Start(t)
	f.CreateDraft()

	estimate := f.GetEstimate(f.CreateEstimate(object{}))

	billingtest.AssertFields(t, object{"number": "EST-0001"}, estimate)
}

func TestNewEstimateIsADraftWithTheInvoiceArithmetic(t *testing.T) {
	f := billingtest.Start(t)

	estimate := f.GetEstimate(f.CreateEstimate(object{"discountCents": 2500}))

	billingtest.AssertFields(t, object{"status": "draft", "taxCents": 750, "totalCents": 8250, "publicToken": nil}, estimate)
}

func TestSentEstimateIsValidFor30Days(t *testing.T) {
	f := billingtest.Start(t)

	estimate := f.Technician.Patch("/estimates/"+f.CreateEstimate(), object{"status": "sent"}).Expect(http.StatusOK)

	billingtest.AssertFields(t, object{"issueDate": "2027-06-01", "expiryDate": "2027-07-01"}, estimate)
	assert.Len(t, estimate["publicToken"], 26)
}

func TestSendRenewsAnExpiryDateThatHasPassed(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateEstimate(object{"expiryDate": "2027-05-31"})

	estimate := f.Owner.Patch("/estimates/"+id, object{"status": "sent"}).Expect(http.StatusOK)

	assert.Equal(t, "2027-07-01", estimate["expiryDate"])
}

func TestLineChangeRecalculatesASentEstimate(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateEstimate()
	lineIDs := f.Owner.Patch("/estimates/"+id, object{"status": "sent"}).Expect(http.StatusOK).Pluck("lineItems", "id")

	f.Technician.ExpectApplied(f.BuildDelete("line_items", lineIDs[1]))

	assert.EqualValues(t, 9900, f.GetEstimate(id)["totalCents"])
}

func TestOfflineApprovalKeepsTheSignatureAndItsTime(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateEstimate()
	change := f.BuildUpdate("estimates", id, buildApproval(), object{"status": "draft"})
	f.SetLocalTime("2027-06-03 08:00")

	f.Technician.ExpectApplied(change)

	billingtest.AssertFields(t, object{
		"status": "approved", "signerName": "Dana Reyes", "signaturePath": "M10 20L30 40",
		"decidedAt": "2027-06-01T15:00:00.000Z", "issueDate": "2027-06-01",
	}, f.GetEstimate(id))
}

func TestApprovalFreezesTheEstimate(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateEstimate()

	approved := f.Owner.Patch("/estimates/"+id, buildApproval()).Expect(http.StatusOK)

	f.Owner.ExpectRejected(f.BuildDelete("line_items", approved.Pluck("lineItems", "id")[0]), "conflict")
	f.Owner.Patch("/estimates/"+id, object{"discountCents": 1}).ExpectError(http.StatusConflict, "conflict")
	f.Owner.Patch("/estimates/"+id, object{"status": "declined"}).ExpectError(http.StatusConflict, "conflict")
	assert.Equal(t, approved, f.Owner.Patch("/estimates/"+id, object{"status": "approved", "signerName": "Sam"}).Expect(http.StatusOK))
}

func TestApprovedEstimateRecordsBeingAddedToItsJobUntilItBecomesAnother(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateEstimate()
	f.Owner.Patch("/estimates/"+id, buildApproval()).Expect(http.StatusOK)
	added := object{"addedToJobAt": "2027-06-01T15:00:00.000Z"}

	f.Technician.ExpectApplied(f.BuildUpdate("estimates", id, added, object{"addedToJobAt": nil}))
	billingtest.AssertFields(t, added, f.GetEstimate(id))
	f.Owner.Post("/jobs", buildJob(f, id)).Expect(http.StatusCreated)

	assert.Nil(t, f.GetEstimate(id)["addedToJobAt"])
}

func TestSignatureForAnotherTotalIsRejected(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateEstimate()

	f.Owner.Patch("/estimates/"+id, object{"taxRate": 20}).Expect(http.StatusOK)

	f.Technician.ExpectRejected(f.BuildUpdate("estimates", id, buildApproval(), nil), "conflict")
}

func TestInvalidApprovalNamesItsField(t *testing.T) {
	f := billingtest.Start(t)
	path := "/estimates/" + f.CreateEstimate()

	f.Owner.Patch(path, object{"status": "approved", "signerName": " "}).ExpectInvalid("signerName")
	f.Owner.Patch(path, object{"status": "approved", "signerName": "Dana", "signaturePath": "<svg/>"}).ExpectInvalid("signaturePath")
}

func TestJobAndItsInvoiceTakeTheEstimatesLinesAndTerms(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateEstimate(object{"jobId": nil, "discountCents": 2500})

	job := f.Owner.Post("/jobs", buildJob(f, id)).Expect(http.StatusCreated)
	invoice := f.Owner.Post("/invoices", object{"clientId": f.ClientID, "jobId": job.GetID()}).Expect(http.StatusCreated)

	assert.Equal(t, id, job["estimateId"])
	assert.Equal(t, job.GetID(), f.GetEstimate(id)["jobId"])
	assert.EqualValues(t, 8250, invoice["totalCents"])
}

func TestEstimateBecomesOnlyOneJob(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateEstimate()

	f.Owner.ExpectApplied(f.BuildInsert("jobs", buildJob(f, id)))

	f.Admin.ExpectRejected(f.BuildInsert("jobs", buildJob(f, id)), "conflict")
}

func TestEstimateOfAnotherClientCannotBecomeTheJob(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateEstimate(object{"jobId": nil, "clientId": f.Organisation.CreateClient()})

	f.Owner.Post("/jobs", buildJob(f, id)).ExpectInvalid("clientId")
}

func TestTechnicianSeesOnlyTheEstimatesOfTheirJobs(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateEstimate()
	f.CreateEstimate(object{"jobId": nil})

	assert.Equal(t, []string{id}, f.Technician.Get("/sync").Expect(http.StatusOK).Pluck("estimates", "id"))
	f.Technician.Post("/estimates", object{"clientId": f.ClientID}).ExpectError(http.StatusForbidden, "forbidden")
}

func TestTechnicianLosesAnEstimateThatLeavesTheirJobs(t *testing.T) {
	for name, takeAway := range map[string]func(*billingtest.Fixture, string){
		"the job is reassigned": func(f *billingtest.Fixture, _ string) { f.ReassignJob() },
		"it becomes another job": func(f *billingtest.Fixture, id string) {
			f.Owner.Post("/jobs", buildJob(f, id)).Expect(http.StatusCreated)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := billingtest.Start(t)
			id := f.CreateEstimate()
			cursor := f.Technician.GetSyncCursor()

			takeAway(f, id)

			assert.Contains(t, f.Technician.Sync(cursor).GetList("tombstones"), object{"table": "estimates", "id": id})
		})
	}
}

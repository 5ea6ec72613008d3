package billing_test

import (
	"net/http"
	"testing"

	"tallyvan/internal/billing/billingtest"
)

// approveEstimate approves an estimate of the job for 100.00 at 10%, less discountCents, and returns its path.
func approveEstimate(f *billingtest.Fixture, discountCents int64) string {
	path := "/estimates/" + f.CreateEstimate(object{"discountCents": discountCents})
	f.Owner.Patch(path, object{"status": "approved", "signerName": "Dana"}).Expect(http.StatusOK)
	return path
}

func invoiceJobWithLines(f *billingtest.Fixture, lines ...object) object {
	f.Owner.Patch("/jobs/"+f.JobID.String(), object{"lineItems": lines}).Expect(http.StatusOK)
	return f.Technician.Post("/invoices", object{"clientId": f.ClientID, "jobId": f.JobID}).Expect(http.StatusCreated)
}

func TestInvoiceTakesTheTermsOfTheEstimateLastAddedToItsJob(t *testing.T) {
	f := billingtest.Start(t)
	f.Owner.Patch(approveEstimate(f, 2500), object{"addedToJobAt": "2027-06-01T15:00:00Z"}).Expect(http.StatusOK)
	f.Owner.Patch(approveEstimate(f, 1000), object{"addedToJobAt": "2027-06-01T14:00:00Z"}).Expect(http.StatusOK)

	invoice := invoiceJobWithLines(f, billingtest.BuildLine(1, 20000))

	billingtest.AssertFields(t, object{"discountCents": 2500, "taxRate": 10, "totalCents": 19250}, invoice)
}

func TestInvoiceTakesTheTermsOfAnApprovedEstimateWhoseLinesTheJobHas(t *testing.T) {
	f := billingtest.Start(t)
	approveEstimate(f, 2500)

	invoice := invoiceJobWithLines(f, billingtest.BuildLine(2, 4500), billingtest.BuildLine(1, 1000), billingtest.BuildLine(1, 500))

	billingtest.AssertFields(t, object{"discountCents": 2500, "totalCents": 8800}, invoice)
}

func TestInvoiceIgnoresAnApprovedEstimateForOtherWork(t *testing.T) {
	f := billingtest.Start(t)
	approveEstimate(f, 2500)

	invoice := invoiceJobWithLines(f, billingtest.BuildLine(2, 4500))

	billingtest.AssertFields(t, object{"discountCents": 0}, invoice)
}

func TestInheritedDiscountIsLimitedToTheSubtotal(t *testing.T) {
	f := billingtest.Start(t)
	f.Owner.Patch(approveEstimate(f, 2500), object{"addedToJobAt": "2027-06-01T15:00:00Z"}).Expect(http.StatusOK)

	invoice := invoiceJobWithLines(f, billingtest.BuildLine(1, 1000))

	billingtest.AssertFields(t, object{"discountCents": 1000, "totalCents": 0}, invoice)
}

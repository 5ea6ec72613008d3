package syncfeed_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/syncfeed"
)

// createOldJob creates a job and an invoice with the given statuses, both 100 days old.
func createOldJob(server *apitest.Server, jobStatus, invoiceStatus string) apitest.JobRecords {
	records := server.CreateJobRecords(server.Technician)
	server.Organisation.Exec(
		"UPDATE jobs SET status = $1, start_at = start_at - interval '100 days', end_at = end_at - interval '100 days'", jobStatus)
	server.Organisation.Exec("UPDATE invoices SET status = $1, issue_date = current_date - 100, due_date = current_date - 90", invoiceStatus)
	return records
}

func TestFullSyncKeepsOldRecordsOnlyWhileTheyAreOpen(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		jobStatus, invoiceStatus, statement    string
		expectedJobCount, expectedInvoiceCount int
	}{
		"settled":              {"completed", "paid", "", 0, 0},
		"cancelled":            {"cancelled", "void", "", 0, 0},
		"unfinished":           {"in_progress", "void", "", 1, 0},
		"not invoiced":         {"completed", "void", "", 1, 0},
		"needs no invoice":     {"completed", "void", "UPDATE jobs SET invoice_waived = true", 0, 0},
		"unpaid":               {"completed", "sent", "", 1, 1},
		"recently invoiced":    {"completed", "paid", "UPDATE invoices SET issue_date = current_date - 80", 1, 1},
		"recent job":           {"completed", "paid", "UPDATE jobs SET start_at = now(), end_at = now() + interval '1 hour'", 1, 0},
		"deposit not credited": {"scheduled", "paid", "UPDATE invoices SET invoice_type = 'deposit'", 1, 1},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.Start(t)
			createOldJob(server, testCase.jobStatus, testCase.invoiceStatus)
			if testCase.statement != "" {
				server.Organisation.Exec(testCase.statement)
			}

			page := server.Technician.Sync("")

			require.Len(t, page["jobs"], testCase.expectedJobCount)
			require.Len(t, page["invoices"], testCase.expectedInvoiceCount)
			require.Len(t, page["clients"], 1)
		})
	}
}

func TestIncrementalSyncReturnsAnOldJobThatChanged(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := createOldJob(server, "completed", "paid")
	cursor := server.Owner.GetSyncCursor()

	server.Owner.Patch("/jobs/"+records.JobID, object{"description": "Warranty ends in May"}).Expect(http.StatusOK)

	require.Equal(t, []string{records.JobID}, server.Owner.Sync(cursor).Pluck("jobs", "id"))
}

func TestOldInvoiceThatBecomesUnpaidReturnsWithItsJob(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := createOldJob(server, "completed", "paid")
	cursor := server.Owner.GetSyncCursor()

	server.Organisation.Exec("UPDATE invoices SET status = 'sent'")

	require.Equal(t, []string{records.JobID}, server.Owner.Sync(cursor).Pluck("jobs", "id"))
}

func TestOldJobAndDepositLeaveTheFullSyncWhenTheStandardInvoiceIsPaid(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := createOldJob(server, "completed", "sent")
	server.Organisation.Exec(`INSERT INTO invoices (id, number, client_id, job_id, invoice_type, status, issue_date, due_date)
		SELECT gen_random_uuid(), 2, client_id, job_id, 'deposit', 'paid', issue_date, due_date FROM invoices`)
	require.Len(t, server.Owner.Sync("")["invoices"], 2)

	server.Organisation.Exec("UPDATE invoices SET status = 'paid' WHERE id = $1", records.InvoiceID)

	page := server.Owner.Sync("")
	require.Empty(t, page["invoices"])
	require.Empty(t, page["jobs"])
}

func TestFullSyncReturnsAnOldJobThatChangedBetweenItsPages(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := createOldJob(server, "completed", "paid")
	server.Organisation.Exec("INSERT INTO clients (id, name) SELECT gen_random_uuid(), 'Imported' FROM generate_series(1, $1::integer)", syncfeed.PageSize)
	firstPage := server.Owner.Sync("")

	server.Owner.Patch("/jobs/"+records.JobID, object{"description": "Warranty ends in May"}).Expect(http.StatusOK)

	lastPage := server.Owner.Sync(firstPage.GetString("cursor"))
	require.Equal(t, []string{records.JobID}, lastPage.Pluck("jobs", "id"))
	require.Len(t, append(firstPage.Pluck("clients", "id"), lastPage.Pluck("clients", "id")...), syncfeed.PageSize+1)
}

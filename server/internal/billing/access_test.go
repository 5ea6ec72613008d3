package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/mail/mailtest"
)

// outsiderFixture has one of each billing record, and the members who must reach none of them.
type outsiderFixture struct {
	*billingtest.Fixture
	draftID, invoiceID, paymentID, estimateID, lineID string
	outsiders                                         []*apitest.Client
}

func startWithOutsiders(t *testing.T) outsiderFixture {
	f := outsiderFixture{Fixture: billingtest.Start(t, apitest.Options{Environment: mailtest.NewServer(t).GetEnvironment()})}
	f.invoiceID = f.CreateSentInvoice(billingtest.BuildDeposit(5000))
	f.paymentID = f.PayCash(f.invoiceID, 100)
	f.draftID, f.estimateID = f.CreateDraft(), f.CreateEstimate()
	f.lineID = f.GetInvoice(f.draftID).Pluck("lineItems", "id")[0]
	f.Owner.Post("/invoices/"+f.invoiceID+"/emails", object{}).Expect(http.StatusCreated)
	f.Owner.ExpectApplied(buildCashChange(f.Fixture, f.invoiceID, 9000))
	f.Organisation.Exec(`INSERT INTO invoice_files (invoice_id, file_path, byte_count, missing_glyph_count, due_date)
		VALUES ($1, 'invoice.pdf', 1, 0, '2027-06-15')`, f.invoiceID)

	// This technician works for the same client, on another job.
	colleague := f.AddMember(database.RoleTechnician)
	f.Organisation.CreateJob(f.ClientID, colleague.Member)
	f.outsiders = []*apitest.Client{colleague, f.NewClient(dbtest.CreateOrganisation(t, f.DB).Owner)}
	return f
}

func TestOutsidersReadNothing(t *testing.T) {
	f := startWithOutsiders(t)

	for _, outsider := range f.outsiders {
		for _, path := range []string{"/invoices/" + f.invoiceID, "/estimates/" + f.estimateID} {
			outsider.Get(path).ExpectError(http.StatusNotFound, "not_found")
			outsider.Get(path+"/pdf").ExpectError(http.StatusNotFound, "not_found")
		}
		assert.Empty(t, outsider.Get("/invoices").Expect(http.StatusOK)["items"])
		assert.Empty(t, outsider.Get("/estimates").Expect(http.StatusOK)["items"])
		billingtest.AssertFields(t, object{"invoices": []any{}, "estimates": []any{}, "unappliedPayments": []any{}},
			outsider.Get("/sync").Expect(http.StatusOK))
	}
}

func TestOutsidersWriteNothingThroughREST(t *testing.T) {
	f := startWithOutsiders(t)

	for _, outsider := range f.outsiders {
		for _, response := range []*apitest.Response{
			outsider.Post("/invoices", f.BuildDocument(billingtest.BuildDeposit(100))),
			outsider.Patch("/invoices/"+f.draftID, object{"status": "sent"}),
			outsider.Post("/invoices/"+f.invoiceID+"/emails", object{}),
			billingtest.PostCash(outsider, f.invoiceID, 100),
			billingtest.Reverse(outsider, f.paymentID),
			outsider.Post("/estimates", f.BuildDocument()),
			outsider.Patch("/estimates/"+f.estimateID, object{"status": "declined"}),
		} {
			response.ExpectError(http.StatusNotFound, "not_found")
		}
	}
}

func TestOutsidersWriteNothingThroughChanges(t *testing.T) {
	f := startWithOutsiders(t)
	expected := f.Owner.Get("/invoices").Expect(http.StatusOK)

	for _, outsider := range f.outsiders {
		for _, change := range []object{
			f.BuildInsert("invoices", f.BuildDocument(billingtest.BuildDeposit(100))),
			f.BuildUpdate("invoices", f.draftID, object{"message": "Hello"}, nil),
			f.BuildInsert("invoice_emails", object{"invoiceId": f.invoiceID}),
			f.BuildUpdate("payments", f.paymentID, object{"status": "refunded", "reversalReason": "Typo"}, nil),
			buildLineInsert(f.Fixture, "invoice", f.draftID, 100),
			buildLineInsert(f.Fixture, "estimate", f.estimateID, 100),
			buildLineInsert(f.Fixture, "job", f.JobID, 100),
			f.BuildUpdate("line_items", f.lineID, object{"quantity": 9}, nil),
			f.BuildUpdate("estimates", f.estimateID, object{"title": "Hello"}, nil),
		} {
			outsider.ExpectRejected(change, "not_found")
		}
		outsider.SendChanges(f.BuildDelete("line_items", f.lineID), buildCashChange(f.Fixture, f.invoiceID, 100))
	}

	assert.Equal(t, expected, f.Owner.Get("/invoices").Expect(http.StatusOK))
}

func TestQueryWithoutWhereClauseIsStillRestricted(t *testing.T) {
	f := startWithOutsiders(t)
	countRows := func(member *apitest.Client, table string) (rowCount int) {
		require.NoError(t, f.DB.Read(t.Context(), member.Principal, func(tx *database.Tx) error {
			return tx.Conn().QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount)
		}))
		return rowCount
	}

	for _, table := range []string{"invoices", "invoice_files", "invoice_emails", "payments", "unapplied_payments", "estimates", "line_items"} {
		require.Positive(t, countRows(f.Owner, table), table)
		for _, outsider := range f.outsiders {
			assert.Zero(t, countRows(outsider, table), table)
		}
	}
}

func TestTechnicianCannotVoidOrInvoiceWithoutAJob(t *testing.T) {
	f := billingtest.Start(t)

	f.Technician.Patch("/invoices/"+f.CreateSentInvoice(), object{"status": "void"}).ExpectError(http.StatusForbidden, "forbidden")
	f.Technician.Post("/invoices", object{"clientId": f.ClientID}).ExpectError(http.StatusForbidden, "forbidden")
}

func TestSocketAnnouncesUnappliedPaymentsToManagersAndThePriceBookToEveryone(t *testing.T) {
	f := billingtest.Start(t)
	f.StartRealtime()
	adminSocket, technicianSocket := f.Admin.ConnectSocket(), f.Technician.ConnectSocket()
	payment, itemID := buildCashChange(f, uuid.NewString(), 100), uuid.NewString()

	f.Technician.ExpectApplied(payment)
	f.Owner.ExpectApplied(f.BuildInsert("price_book_items", object{"id": itemID, "description": "Labor", "unitPriceCents": 1}))
	f.Owner.Patch("/organisation", object{"name": "Sentinel"}).Expect(http.StatusOK)

	paymentEvent, itemEvent := "unapplied_payments:"+payment.GetObject("payload").GetID(), "price_book_items:"+itemID
	assert.Equal(t, []string{paymentEvent, itemEvent}, adminSocket.ReadChangesUntil("organisations"))
	assert.Equal(t, []string{itemEvent}, technicianSocket.ReadChangesUntil("organisations"))
}

package document_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/document"
	"tallyvan/internal/pdf/pdftest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func readPDFText(t *testing.T, f *billingtest.Fixture, path string) string {
	t.Helper()
	response := f.Technician.Get(path)
	response.Expect(http.StatusOK)
	return pdftest.ExtractText(t, response.Body)
}

func storeIssuedInvoice(t *testing.T, f *billingtest.Fixture, id string) (filePath string) {
	printer, err := document.NewPrinter(f.Config)
	require.NoError(t, err)
	require.NoError(t, printer.StoreIssuedInvoice(t.Context(), f.DB, f.Organisation.ID, uuid.MustParse(id)))
	return filepath.Join(f.Config.UploadDirectory, dbtest.QueryValue[string](f.Organisation, "SELECT file_path FROM invoice_files"))
}

func TestInvoicePDFShowsPartiesLinesPaymentsAndTerms(t *testing.T) {
	f := billingtest.Start(t)
	f.Organisation.Exec("UPDATE organisations SET licence_number = 'TX-4410', payment_instructions = 'Mail a check.'")
	f.Organisation.Exec("UPDATE jobs SET address = '7 Oak Avenue'")
	id := f.CreateSentInvoice(object{"discountCents": 2000, "message": "Thank you."})
	billingtest.Reverse(f.Owner, f.PayCash(id, 1234)).Expect(http.StatusOK)
	f.SetLocalTime("2027-06-02 22:00")
	f.Owner.Post("/invoices/"+id+"/payments", object{"amountCents": 5000, "method": "check", "reference": "1042"}).Expect(http.StatusCreated)

	text := readPDFText(t, f, "/invoices/"+id+"/pdf")

	for _, expected := range []string{
		"Lakeside Heating", "License TX-4410", "INV-0001", "Partially paid", "Dana Reyes", "12 Elm Street", "7 Oak Avenue",
		"June 15, 2027", "Labor 2 $45.00 $90.00",
		"Subtotal $100.00 Discount -$20.00 Tax (10%) $8.00 Total $88.00 Paid -$50.00 Balance due $38.00",
		"June 2, 2027 · Check · 1042 $50.00", "Thank you.", "Mail a check.", "Payment is due within 14 days.",
	} {
		assert.Contains(t, text, expected)
	}
	assert.NotContains(t, text, "12.34")
}

func TestDraftAndVoidPDFsAreMarked(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft()
	assert.Contains(t, readPDFText(t, f, "/invoices/"+id+"/pdf"), "Draft")

	f.SetStatus(id, "void").Expect(http.StatusOK)

	assert.Contains(t, readPDFText(t, f, "/invoices/"+id+"/pdf"), "Void")
}

func TestPDFUsesTheCurrencysMinorUnit(t *testing.T) {
	for name, testCase := range map[string]struct {
		currency        string
		digits, taxRate int
		priceCents      int64
		expectedTotal   string
	}{
		"Minor units":     {"JPY", 0, 10, 8000, "Total ¥8,800"},
		"Currency digits": {"HUF", 2, 0, 125050, "Total HUF 1,250.50"},
	} {
		t.Run(name, func(t *testing.T) {
			f := billingtest.Start(t)
			f.Organisation.Exec("UPDATE organisations SET currency = $1, currency_digits = $2", testCase.currency, testCase.digits)

			id := f.CreateSentInvoice(object{"taxRate": testCase.taxRate, "lineItems": []object{billingtest.BuildLine(1, testCase.priceCents)}})

			assert.Contains(t, readPDFText(t, f, "/invoices/"+id+"/pdf"), testCase.expectedTotal)
		})
	}
}

func TestMissingGlyphsAreReportedUnlessTheFallbackFontHasThem(t *testing.T) {
	for fontPath, expectedCount := range map[string]string{"": "3", "../pdf/testdata/DroidSansFallback-subset.ttf": "0"} {
		t.Run(expectedCount, func(t *testing.T) {
			f := billingtest.Start(t, apitest.Options{Environment: map[string]string{"PDF_FALLBACK_FONT": fontPath}})
			f.Organisation.Exec("UPDATE clients SET name = '王秀英'")

			response := f.Owner.Get("/invoices/" + f.CreateSentInvoice() + "/pdf")

			assert.Equal(t, expectedCount, response.Header.Get("X-Missing-Glyph-Count"))
		})
	}
}

func TestIssuedInvoiceKeepsItsNamesWhileADraftFollowsThem(t *testing.T) {
	f := billingtest.Start(t)
	draftID, sentID := f.CreateDraft(), f.CreateSentInvoice(billingtest.BuildDeposit(5000))

	f.Organisation.Exec("UPDATE clients SET name = 'Олена Коваль'")
	f.PayCash(sentID, 100)

	assert.Contains(t, readPDFText(t, f, "/invoices/"+draftID+"/pdf"), "Олена Коваль")
	assert.Contains(t, readPDFText(t, f, "/invoices/"+sentID+"/pdf"), "Dana Reyes")
}

func TestStoredPDFIsServedUntilTheInvoiceChanges(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()
	marker := []byte("%PDF stored")
	require.NoError(t, os.WriteFile(storeIssuedInvoice(t, f, id), marker, 0o600))
	path := "/invoices/" + id + "/pdf"
	assert.Equal(t, marker, f.Owner.Get(path).Body)

	f.Owner.Patch("/invoices/"+id, object{"dueDate": "2027-08-01"}).Expect(http.StatusOK)
	assert.Contains(t, readPDFText(t, f, path), "August 1, 2027")
	f.PayCash(id, 5000)
	assert.Contains(t, readPDFText(t, f, path), "Balance due $60.00")

	assert.Equal(t, marker, f.Owner.Get(path+"?version=issued").Body)
}

func TestReducedDepositPDFShowsTheNewTotal(t *testing.T) {
	f := billingtest.Start(t)
	depositID := f.CreateSentInvoice(billingtest.BuildDeposit(15_000))
	storeIssuedInvoice(t, f, depositID)

	f.Owner.Send(http.MethodPost, "/invoices/"+f.CreateSentInvoice()+"/deposit-reduction", nil, nil).Expect(http.StatusOK)

	assert.Contains(t, readPDFText(t, f, "/invoices/"+depositID+"/pdf"), "Total $110.00")
}

func TestStoredPDFOmitsAPaymentThatIssuedTheInvoice(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft()
	f.PayCash(id, 11000)

	content, err := os.ReadFile(storeIssuedInvoice(t, f, id))

	require.NoError(t, err)
	assert.NotContains(t, pdftest.ExtractText(t, content), "Paid")
	assert.Len(t, content, dbtest.QueryValue[int](f.Organisation, "SELECT byte_count FROM invoice_files"))
}

func TestLostFilesDoNotStopThePDF(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()

	require.NoError(t, os.Remove(storeIssuedInvoice(t, f, id)))
	f.Organisation.Exec("UPDATE organisations SET logo_file_name = 'missing.png'")

	assert.Contains(t, readPDFText(t, f, "/invoices/"+id+"/pdf"), "Total $110.00")
}

func TestDraftHasNoIssuedPDF(t *testing.T) {
	f := billingtest.Start(t)

	f.Owner.Get("/invoices/"+f.CreateDraft()+"/pdf?version=issued").ExpectError(http.StatusConflict, "conflict")
}

func TestWorkerStoresThePDFOfAnIssuedInvoice(t *testing.T) {
	f := billingtest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	f.CreateSentInvoice()

	f.StartWorker()

	assert.Eventually(t, func() bool {
		return dbtest.QueryValue[bool](f.Organisation, "SELECT EXISTS (SELECT FROM invoice_files)")
	}, time.Minute, 20*time.Millisecond)
}

func TestApprovedEstimatePDFShowsTheSigner(t *testing.T) {
	f := billingtest.Start(t)
	path := "/estimates/" + f.CreateEstimate(object{"title": "New furnace"})
	f.Owner.Patch(path, object{"status": "approved", "signerName": "Trần Thị Hường", "signaturePath": "M1 2L3 4"}).Expect(http.StatusOK)

	text := readPDFText(t, f, path+"/pdf")

	for _, expected := range []string{"Estimate EST-0001", "New furnace", "Total $110.00", "Approved by Trần Thị Hường June 1, 2027"} {
		assert.Contains(t, text, expected)
	}
}

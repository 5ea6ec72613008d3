package clientpage_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/filestore"
	"tallyvan/internal/pdf/pdftest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func getPagePath(record object) string { return "/documents/" + record.GetString("publicToken") }

func readPage(f *billingtest.Fixture, path string) string {
	response := f.Anonymous.Get(path)
	response.Expect(http.StatusOK)
	return string(response.Body)
}

// startWithEstimate has a sent estimate of 110.00 that is valid until 1 July 2027.
func startWithEstimate(t *testing.T) (f *billingtest.Fixture, id, path string) {
	f = billingtest.Start(t)
	id = f.CreateEstimate()
	return f, id, getPagePath(f.Owner.Patch("/estimates/"+id, object{"status": "sent"}).Expect(http.StatusOK))
}

func postForm(f *billingtest.Fixture, path, form string) *apitest.Response {
	return f.Anonymous.Send(http.MethodPost, path, http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}, []byte(form))
}

const approvalForm = "status=approved&totalCents=11000&signerName=Dana+Reyes"

func TestInvoicePageShowsTheBalanceAndHowToPay(t *testing.T) {
	f := billingtest.Start(t)
	f.Organisation.Exec("UPDATE organisations SET payment_instructions = 'Mail a check.'")
	id := f.CreateSentInvoice(object{"message": "<b>Thanks</b>"})
	f.PayCash(id, 5000)

	page := readPage(f, getPagePath(f.GetInvoice(id)))

	for _, expected := range []string{"INV-0001", "$60.00", "Partially paid", "Mail a check.", "&lt;b&gt;Thanks"} {
		assert.Contains(t, page, expected)
	}
	assert.NotContains(t, page, "<form")
}

func TestDueDate(t *testing.T) {
	f := billingtest.Start(t)
	path := getPagePath(f.GetInvoice(f.CreateSentInvoice()))

	f.SetLocalTime("2027-06-15 20:30")
	dueDayPage := readPage(f, path)
	f.SetLocalTime("2027-06-16 00:00")

	assert.Contains(t, dueDayPage, "June 15, 2027")
	assert.NotContains(t, dueDayPage, "Overdue")
	assert.Contains(t, readPage(f, path), "Overdue")
}

func TestOpeningTheLinkAndThePDFChangesNothing(t *testing.T) {
	f, _, path := startWithEstimate(t)
	cursor := f.Owner.GetSyncCursor()

	readPage(f, path+"?"+approvalForm)
	text := pdftest.ExtractText(t, f.Anonymous.Get(path+"/pdf").Body)

	assert.Contains(t, text, "EST-0001")
	assert.Equal(t, cursor, f.Owner.GetSyncCursor())
}

func TestUnknownTokenIsNotFound(t *testing.T) {
	f, id, path := startWithEstimate(t)

	for _, unknownPath := range []string{"/documents/" + strings.Repeat("A", 26), "/documents/" + id, "/documents/%00", path + "/logo"} {
		f.Anonymous.Get(unknownPath).Expect(http.StatusNotFound)
	}
	postForm(f, getPagePath(f.GetInvoice(f.CreateSentInvoice())), approvalForm).Expect(http.StatusNotFound)
}

func TestLogoIsServedWithThePage(t *testing.T) {
	f, _, path := startWithEstimate(t)
	_, err := filestore.New(f.Config.UploadDirectory).Save("logo.png", strings.NewReader("logo"))
	require.NoError(t, err)

	f.Organisation.Exec("UPDATE organisations SET logo_file_name = 'logo.png'")

	assert.Contains(t, readPage(f, path), path+"/logo")
	assert.Equal(t, "logo", readPage(f, path+"/logo"))
}

func TestApprovalReachesTheOwnersSync(t *testing.T) {
	f, _, path := startWithEstimate(t)
	cursor := f.Owner.GetSyncCursor()

	for range 2 {
		assert.Contains(t, string(postForm(f, path, approvalForm).Body), "has your approval")
	}

	estimates := f.Owner.Sync(cursor).GetList("estimates")
	require.Len(t, estimates, 1)
	billingtest.AssertFields(t, object{"status": "approved", "signerName": "Dana Reyes", "signaturePath": nil}, estimates[0])
}

func TestClientAnswersOnlyOnce(t *testing.T) {
	f, id, path := startWithEstimate(t)

	postForm(f, path, "status=declined").Expect(http.StatusOK)
	postForm(f, path, approvalForm).Expect(http.StatusConflict)

	assert.Equal(t, "declined", f.GetEstimate(id)["status"])
}

func TestEstimateExpiresAtLocalMidnight(t *testing.T) {
	f, _, path := startWithEstimate(t)
	f.SetLocalTime("2027-07-01 23:59")
	assert.Contains(t, readPage(f, path), "<form")

	f.SetLocalTime("2027-07-02 00:00")

	assert.NotContains(t, readPage(f, path), "<form")
	postForm(f, path, approvalForm).Expect(http.StatusConflict)
}

func TestApprovalOfAChangedTotalIsRefusedAndKeepsTheName(t *testing.T) {
	f, id, path := startWithEstimate(t)
	f.Owner.Patch("/estimates/"+id, object{"taxRate": 20}).Expect(http.StatusOK)

	response := postForm(f, path, approvalForm)

	response.Expect(http.StatusConflict)
	assert.Contains(t, string(response.Body), "Approve $120.00")
	assert.Contains(t, string(response.Body), `value="Dana Reyes"`)
}

func TestInvalidAnswerChangesNothing(t *testing.T) {
	f, id, path := startWithEstimate(t)

	for _, form := range []string{
		"", "status=sent&totalCents=11000", "status=approved&signerName=Dana", "status=approved&totalCents=11000&signerName=+",
		approvalForm + "%00", approvalForm + strings.Repeat("a", 200), approvalForm + strings.Repeat("a", 20_000),
	} {
		postForm(f, path, form).Expect(http.StatusUnprocessableEntity)
	}

	assert.Equal(t, "sent", f.GetEstimate(id)["status"])
}

func TestFormFromAnotherSiteIsRefused(t *testing.T) {
	f, _, path := startWithEstimate(t)
	header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}, "Sec-Fetch-Site": {"cross-site"}}

	f.Anonymous.Send(http.MethodPost, path, header, []byte(approvalForm)).Expect(http.StatusForbidden)
}

package assistant_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tallyvan/internal/apitest"
	"tallyvan/internal/assistant"
	"tallyvan/internal/dbtest"
)

func TestJobContextHoldsItsClientNotesLinesBalanceAndPrices(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.createNote("Replaced the flame sensor.", f.Clock.Now())
	f.createInvoice(nil, 1, "Blower motor")
	f.Organisation.Exec("INSERT INTO line_items (id, job_id, description, quantity, unit_price_cents) VALUES ($1, $2, 'Labor', 1.5, 4500)",
		uuid.New(), f.jobID)

	askAbout(f.Owner, "job", f.jobID).Expect(http.StatusOK)

	systemContent := f.getLastConversation()[0].Content
	for _, expected := range []string{
		`"title":"Furnace repair"`,
		`"text":"Replaced the flame sensor."`,
		`{"client":{"name":"Dana Reyes","unpaidBalance":"$110.00"}}`,
		`{"lineItem":{"description":"Labor","quantity":"1.5","unitPrice":"$45.00"}}`,
		`{"price":{"description":"Blower motor","unitPrice":"$110.00"}}`,
	} {
		assert.Contains(t, systemContent, expected)
	}
}

func TestPriceBookOverridesAPastPrice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.createInvoice(nil, 1, "Blower motor")
	f.Organisation.Exec("INSERT INTO price_book_items (id, description, unit_price_cents) VALUES ($1, 'Blower motor', 12500)", uuid.New())

	askAbout(f.Owner, "job", f.jobID).Expect(http.StatusOK)

	assert.Contains(t, f.getLastConversation()[0].Content, `{"price":{"description":"Blower motor","unitPrice":"$125.00"}}`)
}

func TestInvoiceContextSaysHowLateItIs(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	askAbout(f.Technician, "invoice", f.createInvoice(&f.jobID, 7, "Labor")).Expect(http.StatusOK)

	assert.Contains(t, f.getLastConversation()[0].Content,
		`{"invoice":{"balance":"$110.00","daysOverdue":"8","due":"Mon 1 Mar 2027","number":"INV-0007","status":"sent","total":"$110.00"}}`)
}

func TestTechnicianContextOmitsWhatTheyMayNotSee(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherJobID := f.createJob(f.Organisation.Admin, "Boiler service")
	f.createInvoice(&otherJobID, 1, "Boiler part")

	askAbout(f.Technician, "client", f.clientID).Expect(http.StatusOK)

	systemContent := f.getLastConversation()[0].Content
	assert.Contains(t, systemContent, "Furnace repair")
	assert.NotContains(t, systemContent, "Boiler")
	assert.NotContains(t, systemContent, "$110.00")
}

func TestHiddenAttachmentIsNotFoundAndNothingReachesTheModel(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherJobID := f.createJob(f.Organisation.Admin, "Boiler service")
	outsider := f.NewClient(dbtest.CreateOrganisation(t, f.DB).Owner)

	for _, response := range []*apitest.Response{
		askAbout(f.Technician, "job", otherJobID),
		askAbout(f.Technician, "invoice", f.createInvoice(&otherJobID, 1, "Labor")),
		askAbout(f.Technician, "client", f.Organisation.CreateClient()),
		askAbout(outsider, "job", f.jobID),
	} {
		response.ExpectError(http.StatusNotFound, "not_found")
	}

	assert.Empty(t, f.listConversations())
}

func TestWithoutAnAttachmentTheContextIsTheDayAndForManagersWhatIsUnpaid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Organisation.Exec("UPDATE jobs SET start_at = '2027-03-10T02:00Z', end_at = '2027-03-10T03:00Z' WHERE id = $1", f.jobID)
	f.createInvoice(&f.jobID, 1, "Labor")

	for client, seesUnpaid := range map[*apitest.Client]bool{f.Owner: true, f.Technician: false} {
		askQuestion(client, "What's on today?").Expect(http.StatusOK)

		systemContent := f.getLastConversation()[0].Content
		assert.Regexp(t, `"todayJob".*"Tue 9 Mar 2027 8:00 PM to 9:00 PM"`, systemContent)
		assert.Equal(t, seesUnpaid, strings.Contains(systemContent, `{"unpaidTotal":{"balance":"$110.00","invoiceCount":"1"}}`))
	}
}

func TestLargeJobIsCutToTheContextBoundKeepingItsNewestNote(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Organisation.Exec("UPDATE jobs SET description = $2 WHERE id = $1", f.jobID, strings.Repeat("🔥", 10_000))
	for index := range 20 {
		f.createNote(fmt.Sprintf("Note %d: %s", index, strings.Repeat("ü", 9000)), f.Clock.Now().Add(-time.Duration(index)*time.Hour))
	}

	askAbout(f.Technician, "job", f.jobID).Expect(http.StatusOK)

	systemContent := f.getLastConversation()[0].Content
	assert.LessOrEqual(t, utf8.RuneCountInString(systemContent), assistant.MaxContextLength)
	assert.Contains(t, systemContent, "Dana Reyes")
	assert.Contains(t, systemContent, "Note 0:")
	assert.NotContains(t, systemContent, "Note 19:")
}

package clientmail_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/clientmail"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/document"
	"tallyvan/internal/mail"
	"tallyvan/internal/mail/mailtest"
	"tallyvan/internal/pdf/pdftest"
)

type object = apitest.Object

const recipient = "dana@example.com"

func TestMain(m *testing.M) { dbtest.Main(m) }

// fixture has a mail server, and a database of its own, because reminders and workers span organisations.
type fixture struct {
	*billingtest.Fixture
	t       *testing.T
	smtp    *mailtest.Server
	mailer  *clientmail.Mailer
	options apitest.Options
}

func startFixture(t *testing.T) fixture {
	smtp := mailtest.NewServer(t)
	options := apitest.Options{DB: dbtest.CreateIsolatedDB(t), Environment: smtp.GetEnvironment()}
	f := billingtest.Start(t, options)
	sender, err := mail.NewSender(smtp.GetConfig())
	require.NoError(t, err)
	printer, err := document.NewPrinter(f.Config)
	require.NoError(t, err)
	return fixture{f, t, smtp, &clientmail.Mailer{DB: f.DB, Sender: sender, Printer: printer, PublicURL: f.URL}, options}
}

func (f fixture) queueEmail(invoiceID string) uuid.UUID {
	return uuid.MustParse(f.Technician.Post("/invoices/"+invoiceID+"/emails", object{}).Expect(http.StatusCreated).GetID())
}

func (f fixture) listEmailStatuses(invoiceID string) []string {
	return f.GetInvoice(invoiceID).Pluck("emails", "status")
}

func (f fixture) waitUntil(query string) {
	require.Eventually(f.t, func() bool { return dbtest.QueryValue[bool](f.Organisation, query) }, time.Minute, 20*time.Millisecond, query)
}

// deliverInvoiceMail emails a new draft of a business that has an email and payment instructions.
func deliverInvoiceMail(t *testing.T) (f fixture, invoiceID string, message mailtest.Message) {
	f = startFixture(t)
	f.Organisation.Exec("UPDATE organisations SET email = 'office@example.com', payment_instructions = 'Mail a check.'")
	invoiceID = f.CreateDraft()
	emailID := f.queueEmail(invoiceID)
	require.Equal(t, []string{"queued"}, f.listEmailStatuses(invoiceID))
	require.NoError(t, f.mailer.SendInvoiceEmail(t.Context(), f.Organisation.ID, emailID, false))
	return f, invoiceID, f.smtp.WaitForMessage(t, recipient)
}

func TestInvoiceMailComesFromTheBusiness(t *testing.T) {
	_, _, message := deliverInvoiceMail(t)

	assert.Equal(t, "Invoice INV-0001 from Lakeside Heating", message.Subject)
	assert.Equal(t, `"Lakeside Heating" <mail@tallyvan.test>`, message.Header.Get("From"))
	assert.Equal(t, "<office@example.com>", message.Header.Get("Reply-To"))
}

func TestInvoiceMailStatesTheBalanceAndLinksToThePage(t *testing.T) {
	f, id, message := deliverInvoiceMail(t)

	assert.Equal(t, `Hello Dana Reyes,

Thank you for your business. Your invoice INV-0001 for “Furnace repair” is attached.

Balance due: $110.00
Due date: June 15, 2027

View invoice:
`+f.URL+"/documents/"+f.GetInvoice(id).GetString("publicToken")+`

How to pay
Mail a check.

Lakeside Heating
office@example.com
`, message.Text)
}

func TestInvoiceMailHasThePDFAttached(t *testing.T) {
	_, _, message := deliverInvoiceMail(t)

	assert.Contains(t, pdftest.ExtractText(t, message.Attachments["INV-0001.pdf"]), "Total $110.00")
}

func TestDeliveredInvoiceMailIsMarkedSent(t *testing.T) {
	f, id, _ := deliverInvoiceMail(t)

	assert.Equal(t, []string{"sent"}, f.listEmailStatuses(id))
}

func TestMailOfAPaidDepositAsksForNoMoney(t *testing.T) {
	f := startFixture(t)
	id := f.CreateSentInvoice(billingtest.BuildDeposit(4000))
	f.PayCash(id, 4000)

	require.NoError(t, f.mailer.SendInvoiceEmail(t.Context(), f.Organisation.ID, f.queueEmail(id), false))

	assert.Contains(t, f.smtp.WaitForMessage(t, recipient).Text,
		"Your deposit invoice INV-0001 for “Furnace repair” is attached. It is paid in full.\n\nView invoice:")
}

func TestMailSurvivesAnOutageAndARestart(t *testing.T) {
	f := startFixture(t)
	id := f.CreateSentInvoice()
	f.smtp.Stop()
	f.Technician.ExpectApplied(f.BuildInsert("invoice_emails", object{"id": uuid.New(), "invoiceId": id}))
	require.NoError(t, f.App.Worker.Start(context.Background()))
	f.waitUntil("SELECT errors IS NOT NULL FROM river_job WHERE kind = 'send_invoice_email'")
	require.NoError(t, f.App.Worker.Stop(t.Context()))
	require.Equal(t, []string{"queued"}, f.listEmailStatuses(id))

	f.smtp.Start()
	apitest.Start(t, f.options).StartWorker()

	f.waitUntil("SELECT status = 'sent' FROM invoice_emails")
	assert.Len(t, f.smtp.ListMessages(recipient), 1)
}

func TestRepeatedChangeOrTaskSendsOneMail(t *testing.T) {
	f := startFixture(t)
	emailID, id := uuid.New(), f.CreateSentInvoice()

	for range 2 {
		f.Technician.ExpectApplied(f.BuildInsert("invoice_emails", object{"id": emailID, "invoiceId": id}))
		require.NoError(t, f.mailer.SendInvoiceEmail(t.Context(), f.Organisation.ID, emailID, false))
	}

	assert.Len(t, f.smtp.ListMessages(recipient), 1)
}

func TestUndeliverableMailShowsAsFailed(t *testing.T) {
	for name, testCase := range map[string]struct {
		interfere     func(fixture, string)
		isLastAttempt bool
	}{
		"the client's current address is refused": {
			interfere: func(f fixture, _ string) {
				f.Organisation.Exec("UPDATE clients SET email = $1", mailtest.RejectedRecipient)
			},
		},
		"the invoice was voided":   {interfere: func(f fixture, id string) { f.SetStatus(id, "void") }},
		"the attempts are used up": {interfere: func(f fixture, _ string) { f.smtp.Stop() }, isLastAttempt: true},
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			id := f.CreateSentInvoice()
			emailID := f.queueEmail(id)
			testCase.interfere(f, id)

			require.Error(t, f.mailer.SendInvoiceEmail(t.Context(), f.Organisation.ID, emailID, testCase.isLastAttempt))

			assert.Equal(t, []string{"failed"}, f.listEmailStatuses(id))
		})
	}
}

func TestMailToAClientWithoutAnAddressIsRefused(t *testing.T) {
	f := startFixture(t)
	f.Organisation.Exec("UPDATE clients SET email = NULL")

	refusal := f.Owner.Post("/invoices/"+f.CreateDraft()+"/emails", object{}).ExpectError(http.StatusConflict, "conflict")

	assert.Contains(t, refusal["message"], "no email address")
}

func TestMailIsRefusedWithoutAMailServer(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()

	f.Owner.Post("/invoices/"+id+"/emails", object{}).ExpectError(http.StatusConflict, "conflict")
	f.Owner.ExpectRejected(f.BuildInsert("invoice_emails", object{"invoiceId": id}), "conflict")
}

package card_test

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apperror"
	"tallyvan/internal/billing"
	"tallyvan/internal/card"
	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/gateway"
	"tallyvan/internal/openapi"
	"tallyvan/internal/task"
)

const (
	balanceCents   = 6000
	gatewayTimeout = 30 * time.Second
)

var errNoAnswer = errors.New("no answer")

func TestMain(m *testing.M) { dbtest.Main(m) }

// stubGateway answers with status, or with err, and records the operations that move money.
type stubGateway struct {
	status      gateway.Status
	err         error
	onAuthorise func()
	operations  []string
}

func (g *stubGateway) Prepare(context.Context, uuid.UUID, gateway.Payment) (string, error) {
	return "reader-token", g.err
}

func (g *stubGateway) Authorise(ctx context.Context, id uuid.UUID, _ gateway.CardRead) (gateway.Result, error) {
	g.operations = append(g.operations, "authorise")
	if g.onAuthorise != nil {
		g.onAuthorise()
	}
	return g.GetStatus(ctx, id)
}

func (g *stubGateway) GetStatus(context.Context, uuid.UUID) (gateway.Result, error) {
	if g.err != nil {
		return gateway.Result{}, g.err
	}
	return gateway.Result{Status: g.status, ProcessorRef: new("ref-1")}, nil
}

func (g *stubGateway) Reverse(context.Context, uuid.UUID) error {
	g.operations = append(g.operations, "reverse")
	return g.err
}

func (g *stubGateway) Refund(context.Context, uuid.UUID) error {
	g.operations = append(g.operations, "refund")
	return g.err
}

// fixture is a business that accepts cards, with an invoice of balanceCents on the technician's job.
type fixture struct {
	*dbtest.Organisation
	t        *testing.T
	db       *database.DB
	clock    *dbtest.Clock
	gateway  *stubGateway
	service  *card.Service
	creation card.Creation
	key      task.CardSessionKey
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, clock: &dbtest.Clock{}, gateway: &stubGateway{status: gateway.StatusApproved}}
	f.db = dbtest.GetSharedDB(t).WithClock(f.clock.Now)
	f.Organisation = dbtest.CreateOrganisation(t, f.db)
	settings := config.CardGateway{URL: "https://gateway.test", Timeout: gatewayTimeout}
	f.service = card.NewService(f.db, f.gateway, settings, slog.New(slog.DiscardHandler))
	f.Exec("UPDATE organisations SET card_acceptance_enabled = true, payment_account_id = 'account'")
	f.Exec("UPDATE members SET tap_to_pay_eligible = true")
	f.creation = card.Creation{ID: uuid.New(), InvoiceID: f.createInvoice(), AmountCents: balanceCents, ReaderType: card.ReaderProximity}
	f.key = task.CardSessionKey{OrgID: f.ID, SessionID: f.creation.ID}
	return f
}

func (f *fixture) createInvoice() (id uuid.UUID) {
	clientID := f.CreateClient()
	input := openapi.InvoiceInput{}
	require.NoError(f.t, json.Unmarshal(fmt.Appendf(nil,
		`{"clientId": %q, "jobId": %q, "lineItems": [{"description": "Labor", "quantity": 1, "unitPriceCents": %d}]}`,
		clientID, f.CreateJob(clientID, f.Technician), balanceCents), &input))
	require.NoError(f.t, f.db.Write(f.t.Context(), f.Owner.Principal, func(tx *database.Tx) (err error) {
		id, err = billing.CreateInvoice(f.t.Context(), tx, input)
		return err
	}))
	return id
}

func (f *fixture) createSession(member dbtest.Member) (card.Session, error) {
	session, _, err := f.service.CreateSession(f.t.Context(), member.Principal, f.creation)
	return session, err
}

// startSession leaves the technician's session in the state tap.
func (f *fixture) startSession() {
	f.t.Helper()
	_, err := f.createSession(f.Technician)
	require.NoError(f.t, err)
	_, err = f.service.ReportReaderReady(f.t.Context(), f.Technician.Principal, f.creation.ID)
	require.NoError(f.t, err)
}

func (f *fixture) submitRead() card.Session {
	f.t.Helper()
	cardRead := gateway.CardRead{PaymentCardData: "encrypted-card"}
	session, err := f.service.SubmitRead(f.t.Context(), f.Technician.Principal, f.creation.ID, cardRead)
	require.NoError(f.t, err)
	return session
}

func (f *fixture) cancelSession(reason string) card.Session {
	f.t.Helper()
	session, err := f.service.CancelSession(f.t.Context(), f.Technician.Principal, f.creation.ID, reason)
	require.NoError(f.t, err)
	return session
}

func (f *fixture) getSession() card.Session {
	f.t.Helper()
	session, err := f.service.GetSession(f.t.Context(), f.Technician.Principal, f.creation.ID)
	require.NoError(f.t, err)
	return session
}

func (f *fixture) getPaymentStatuses() []string {
	return dbtest.QueryValue[[]string](f.Organisation, "SELECT array(SELECT status FROM payments)")
}

// getRefundStatus returns refundStatus of the payment's document, or "" for null.
func (f *fixture) getRefundStatus() string {
	return dbtest.QueryValue[string](f.Organisation, "SELECT coalesce(document ->> 'refundStatus', '') FROM payment_documents")
}

func (f *fixture) getPaidCents() int64 {
	return dbtest.QueryValue[int64](f.Organisation, "SELECT paid_cents FROM invoices")
}

func (f *fixture) countTasks(kind string) int {
	return dbtest.QueryValue[int](f.Organisation,
		"SELECT count(*) FROM river_job WHERE kind = $1 AND args ->> 'sessionId' = $2", kind, f.creation.ID.String())
}

func requireCode(t *testing.T, expected apperror.Code, err error) {
	t.Helper()
	require.True(t, apperror.HasCode(err, expected), "expected code %s, got %v", expected, err)
}

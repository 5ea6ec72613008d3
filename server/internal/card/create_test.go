package card_test

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apperror"
	"tallyvan/internal/card"
	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/task"
)

func TestCreateSessionReservesTheAmountAndReturnsReaderData(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	session, readerData, err := f.service.CreateSession(t.Context(), f.Technician.Principal, f.creation)

	require.NoError(t, err)
	require.Equal(t, card.StatePreparing, session.State)
	require.Equal(t, new("reader-token"), readerData)
	require.Equal(t, []string{"pending"}, f.getPaymentStatuses())
	require.Equal(t, 1, f.countTasks(task.ReconcileCardSession{}.Kind()))
}

func TestCreateSessionRefusals(t *testing.T) {
	t.Parallel()
	executeStatement := func(statement string) func(*fixture) { return func(f *fixture) { f.Exec(statement) } }
	cases := map[string]struct {
		arrange      func(*fixture)
		expectedCode apperror.Code
	}{
		"acceptance is off":  {executeStatement("UPDATE organisations SET card_acceptance_enabled = false"), apperror.CodeForbidden},
		"no payment account": {executeStatement("UPDATE organisations SET payment_account_id = NULL"), apperror.CodeForbidden},
		"ineligible member":  {executeStatement("UPDATE members SET tap_to_pay_eligible = false"), apperror.CodeForbidden},
		"another's job":      {executeStatement("UPDATE jobs SET assignee_id = NULL"), apperror.CodeNotFound},
		"void invoice":       {executeStatement("UPDATE invoices SET status = 'void'"), apperror.CodeConflict},
		"above the balance":  {func(f *fixture) { f.creation.AmountCents++ }, apperror.CodeValidation},
		"zero amount":        {func(f *fixture) { f.creation.AmountCents = 0 }, apperror.CodeValidation},
		"no gateway": {func(f *fixture) {
			f.service = card.NewService(f.db, f.gateway, config.CardGateway{}, slog.New(slog.DiscardHandler))
		}, apperror.CodeForbidden},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			testCase.arrange(f)

			_, err := f.createSession(f.Technician)

			requireCode(t, testCase.expectedCode, err)
			require.Empty(t, f.getPaymentStatuses())
		})
	}
}

func TestAnInvoiceHasOneLiveSessionEvenWhenBothFitTheBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.creation.AmountCents = 1000
	f.startSession()
	f.creation.ID = uuid.New()

	_, err := f.createSession(f.Owner)

	requireCode(t, apperror.CodeConflict, err)
}

func TestASessionIDCannotBeReusedForAnotherAmount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.creation.AmountCents--

	_, err := f.createSession(f.Technician)

	requireCode(t, apperror.CodeConflict, err)
}

func TestAnUnavailableGatewayDeclinesTheSessionAndReleasesItsAmount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gateway.err = errNoAnswer

	session, err := f.createSession(f.Technician)

	require.NoError(t, err)
	require.Equal(t, new(card.ReasonGatewayUnavailable), session.DeclineReason)
	require.Equal(t, []string{"failed"}, f.getPaymentStatuses())
}

func TestOnlyItsMemberSeesASession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	otherMembers := []dbtest.Member{f.Owner, f.CreateMember(database.RoleTechnician), newFixture(t).Owner}

	for _, member := range otherMembers {
		_, err := f.service.CancelSession(t.Context(), member.Principal, f.creation.ID, card.ReasonCancelled)

		requireCode(t, apperror.CodeNotFound, err)
	}
}

package card_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apperror"
	"tallyvan/internal/card"
	"tallyvan/internal/gateway"
	"tallyvan/internal/task"
)

var reversalKind = task.ReverseCardCharge{}.Kind()

func TestAnApprovalPaysTheInvoice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()

	session := f.submitRead()

	require.Equal(t, card.StateApproved, session.State)
	require.EqualValues(t, balanceCents, f.getPaidCents())
	require.Zero(t, f.countTasks(reversalKind))
}

func TestAnApprovalCountsAfterTheJobIsReassigned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.Exec("UPDATE jobs SET assignee_id = NULL")

	f.submitRead()

	require.EqualValues(t, balanceCents, f.getPaidCents())
}

func TestAReadWithoutCardDataIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()

	_, err := f.service.SubmitRead(t.Context(), f.Technician.Principal, f.creation.ID, gateway.CardRead{})

	requireCode(t, apperror.CodeValidation, err)
}

func TestAReadAfterCancellationIsNotForwarded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.cancelSession(card.ReasonCancelled)

	session := f.submitRead()

	require.Equal(t, card.StateDeclined, session.State)
	require.Empty(t, f.gateway.operations)
	require.Empty(t, f.getPaymentStatuses())
}

func TestAReaderErrorLeavesAFailedPayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()

	f.cancelSession("reader_error")

	require.Equal(t, []string{"failed"}, f.getPaymentStatuses())
}

func TestASessionThatIsProcessingCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.gateway.status = gateway.StatusPending
	f.submitRead()

	require.Equal(t, card.StateProcessing, f.cancelSession(card.ReasonCancelled).State)
}

func TestAnAbandonedSessionExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.clock.Advance(card.ReadTimeout)

	isFinal, err := f.service.Reconcile(t.Context(), f.key)

	require.NoError(t, err)
	require.True(t, isFinal)
	require.Equal(t, []string{"failed"}, f.getPaymentStatuses())
}

func TestAGatewayOutageTimesOutAndQueuesAReversal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.gateway.err = errNoAnswer
	f.submitRead()

	f.clock.Advance(gatewayTimeout)

	require.Equal(t, new(card.ReasonTimeout), f.getSession().DeclineReason)
	require.Equal(t, 1, f.countTasks(reversalKind))
}

func TestAnApprovalThatCrossesTheTimeoutStaysDeclined(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.gateway.status = gateway.StatusPending
	f.gateway.onAuthorise = func() {
		f.clock.Advance(gatewayTimeout)
		f.getSession()
		f.gateway.status = gateway.StatusApproved
	}

	session := f.submitRead()

	require.Equal(t, card.StateDeclined, session.State)
	require.Zero(t, f.getPaidCents())
	require.Equal(t, 1, f.countTasks(reversalKind))
}

func TestReverseChargeRepeatsUntilItIsConfirmed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.gateway.status = gateway.StatusDeclined
	f.submitRead()
	f.gateway.err = errNoAnswer
	require.ErrorIs(t, f.service.ReverseCharge(t.Context(), f.key), errNoAnswer)
	f.gateway.err = nil

	require.NoError(t, f.service.ReverseCharge(t.Context(), f.key))
	require.NoError(t, f.service.ReverseCharge(t.Context(), f.key))

	require.Equal(t, []string{"authorise", "reverse", "reverse"}, f.gateway.operations)
}

func TestAnInterruptedHandOffKeepsThePaymentThatTheProviderTook(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.creation.ReaderType = card.ReaderProviderApp
	f.startSession()

	require.Equal(t, card.StateApproved, f.cancelSession("interrupted").State)
}

func TestAHandOffThatIsCancelledBeforeLaunchIsReversed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.creation.ReaderType = card.ReaderProviderApp
	_, err := f.createSession(f.Technician)
	require.NoError(t, err)

	f.cancelSession(card.ReasonCancelled)

	require.Equal(t, 1, f.countTasks(reversalKind))
}

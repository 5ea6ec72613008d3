package card_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apperror"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/gateway"
)

func newPaidFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	f.startSession()
	f.submitRead()
	return f
}

func (f *fixture) requestRefund(member dbtest.Member) (string, error) {
	return f.service.RequestRefund(f.t.Context(), member.Principal, f.creation.ID, "Wrong invoice")
}

func TestARefundRestoresTheBalance(t *testing.T) {
	t.Parallel()
	f := newPaidFixture(t)

	status, err := f.requestRefund(f.Admin)

	require.NoError(t, err)
	require.Equal(t, "refunded", status)
	require.Zero(t, f.getPaidCents())
	require.Equal(t, f.Admin.MemberID, dbtest.QueryValue[uuid.UUID](f.Organisation, "SELECT reversed_by FROM payments"))
}

func TestAPaymentCountsUntilTheGatewayConfirmsItsRefund(t *testing.T) {
	t.Parallel()
	f := newPaidFixture(t)
	f.gateway.err = errNoAnswer

	status, err := f.requestRefund(f.Owner)

	require.NoError(t, err)
	require.Equal(t, "pending", status)
	require.Equal(t, []string{"succeeded"}, f.getPaymentStatuses())
}

func TestARefundThatTheGatewayRefusesLeavesThePayment(t *testing.T) {
	t.Parallel()
	f := newPaidFixture(t)
	f.gateway.err = gateway.ErrRefused

	_, err := f.requestRefund(f.Owner)

	requireCode(t, apperror.CodeConflict, err)
	require.Equal(t, []string{"succeeded"}, f.getPaymentStatuses())
}

func TestThePaymentShowsTheOutcomeOfARefundRetry(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		gatewayErr     error
		expectedStatus string
	}{
		"no answer": {errNoAnswer, "pending"},
		"refused":   {gateway.ErrRefused, "refused"},
		"confirmed": {nil, ""},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newPaidFixture(t)
			f.gateway.err = errNoAnswer
			_, err := f.requestRefund(f.Owner)
			require.NoError(t, err)
			f.gateway.err = testCase.gatewayErr

			err = f.service.CompleteRefund(t.Context(), f.key)

			require.Equal(t, testCase.expectedStatus == "pending", err != nil, "CompleteRefund returned %v", err)
			require.Equal(t, testCase.expectedStatus, f.getRefundStatus())
		})
	}
}

func TestARefusedRefundCanBeRequestedAgain(t *testing.T) {
	t.Parallel()
	f := newPaidFixture(t)
	f.gateway.err = gateway.ErrRefused
	_, err := f.requestRefund(f.Owner)
	requireCode(t, apperror.CodeConflict, err)
	f.gateway.err = nil

	status, err := f.requestRefund(f.Owner)

	require.NoError(t, err)
	require.Equal(t, "refunded", status)
	require.Empty(t, f.getRefundStatus())
}

func TestARefusedReversalShowsOnThePaymentUntilARetrySucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.gateway.err = gateway.ErrRefused
	f.submitRead()
	require.ErrorIs(t, f.service.ReverseCharge(t.Context(), f.key), gateway.ErrRefused)
	require.Equal(t, "refused", f.getRefundStatus())
	f.gateway.err = nil

	require.NoError(t, f.service.ReverseCharge(t.Context(), f.key))

	require.Empty(t, f.getRefundStatus())
}

func TestATechnicianCannotRefund(t *testing.T) {
	t.Parallel()
	f := newPaidFixture(t)

	_, err := f.requestRefund(f.Technician)

	requireCode(t, apperror.CodeForbidden, err)
}

func TestAnotherOrganisationCannotRefund(t *testing.T) {
	t.Parallel()
	f := newPaidFixture(t)

	_, err := f.requestRefund(newFixture(t).Owner)

	requireCode(t, apperror.CodeNotFound, err)
}

func TestARefundNeedsAReason(t *testing.T) {
	t.Parallel()
	f := newPaidFixture(t)

	_, err := f.service.RequestRefund(t.Context(), f.Owner.Principal, f.creation.ID, " ")

	requireCode(t, apperror.CodeValidation, err)
}

func TestALiveSessionCannotBeRefunded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()

	_, err := f.requestRefund(f.Owner)

	requireCode(t, apperror.CodeConflict, err)
}

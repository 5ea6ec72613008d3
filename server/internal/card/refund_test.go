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

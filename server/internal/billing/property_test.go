package billing_test

import (
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/apperror"
	"tallyvan/internal/billing"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/database"
)

func TestPaidCentsAndStatusAlwaysFollowFromPayments(t *testing.T) {
	f := billingtest.Start(t)
	const invoiceCount, stepCount = 12, 15
	random := rand.New(rand.NewPCG(1, 2)) //nolint:gosec // The sequence must be reproducible.
	seenStatuses := map[any]bool{}

	for range invoiceCount {
		// Few distinct amounts make exact payments and overpayments frequent.
		pickAmount := func() int64 { return 100 * (1 + random.Int64N(3)) }
		id := f.CreateDraft(object{"jobId": nil, "taxRate": 0, "lineItems": []object{billingtest.BuildLine(1, 100*random.Int64N(6))}})
		invoice := f.GetInvoice(id)
		pickPaymentID := func() uuid.UUID {
			ids := append(invoice.Pluck("payments", "id"), uuid.NewString())
			return uuid.MustParse(ids[random.IntN(len(ids))])
		}
		requireNoFailure := func(action func(*database.Tx) error) {
			err := f.WriteAsOwner(action)
			_, isRefusal := apperror.As(err)
			require.True(t, err == nil || isRefusal, "unexpected error: %v", err)
		}
		requireNoServerError := func(response *apitest.Response) { require.Less(t, response.Status, http.StatusInternalServerError) }
		steps := []func(){
			func() { requireNoServerError(billingtest.PostCash(f.Owner, id, pickAmount())) },
			func() { f.Owner.ExpectApplied(buildCashChange(f, id, pickAmount())) },
			func() { requireNoServerError(billingtest.Reverse(f.Owner, pickPaymentID().String())) },
			func() { requireNoServerError(f.SetStatus(id, []string{"sent", "sent", "void"}[random.IntN(3)])) },
			func() {
				requireNoFailure(func(tx *database.Tx) error {
					return billing.ReserveCardPayment(t.Context(), tx, uuid.New(), uuid.MustParse(id), pickAmount())
				})
			},
			func() {
				requireNoFailure(func(tx *database.Tx) error {
					return billing.SettleCardPayment(t.Context(), tx, pickPaymentID(), random.IntN(3) > 0, nil)
				})
			},
			func() {
				requireNoFailure(func(tx *database.Tx) error {
					return billing.RefundCardPayment(t.Context(), tx, pickPaymentID(), "Returned", tx.MemberID)
				})
			},
		}
		for range stepCount {
			// Distinct times keep the order of the payments, and so the picks, reproducible.
			f.Clock.Advance(time.Second)
			steps[random.IntN(len(steps))]()
			invoice = f.GetInvoice(id)
			requireConsistentInvoice(t, invoice)
			seenStatuses[invoice["status"]] = true
		}
	}

	assert.Len(t, seenStatuses, 5, "the sequence must reach every status")
}

func requireConsistentInvoice(t *testing.T, invoice object) {
	centsByStatus := map[any]float64{}
	for _, payment := range invoice.GetList("payments") {
		centsByStatus[payment["status"]] += payment["amountCents"].(float64)
	}
	paidCents, totalCents := centsByStatus["succeeded"], invoice["totalCents"].(float64)
	require.Equal(t, paidCents, invoice["paidCents"], "invoice: %v", invoice)
	require.LessOrEqual(t, paidCents+centsByStatus["pending"], totalCents, "invoice: %v", invoice)

	expectedStatuses := []any{"sent", "draft", "void"}
	switch {
	case paidCents > 0 && paidCents == totalCents:
		expectedStatuses = []any{"paid"}
	case paidCents > 0:
		expectedStatuses = []any{"partially_paid"}
	case centsByStatus["pending"] > 0:
		expectedStatuses = []any{"sent"}
	case totalCents == 0:
		expectedStatuses = []any{"paid", "draft", "void"}
	}
	require.Contains(t, expectedStatuses, invoice["status"], "invoice: %v", invoice)
}

package billing_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/apperror"
	"tallyvan/internal/billing"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/database"
)

func TestPartialCashPayment(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()

	billingtest.PostCash(f.Technician, id, 5000).Expect(http.StatusCreated)

	billingtest.AssertFields(t, object{"status": "partially_paid", "paidCents": 5000}, f.GetInvoice(id))
}

func TestOverpaymentIsRefusedWithTheBalance(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()
	f.PayCash(id, 5000)

	message := billingtest.PostCash(f.Owner, id, 7000).ExpectInvalid("amountCents")

	assert.Equal(t, "That's more than the $60.00 balance.", message)
}

func TestInvalidPaymentNamesItsField(t *testing.T) {
	f := billingtest.Start(t)
	path := "/invoices/" + f.CreateSentInvoice() + "/payments"

	f.Owner.Post(path, object{"amountCents": 0, "method": "cash"}).ExpectInvalid("amountCents")
	f.Owner.Post(path, object{"amountCents": 1, "method": "card_present"}).ExpectInvalid("method")
	f.Owner.Post(path, object{"amountCents": 1, "method": "cash", "receivedAt": "2027-06-05T00:00:00Z"}).ExpectInvalid("receivedAt")
}

func TestPaymentIssuesADraft(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft()

	f.PayCash(id, 11000)

	billingtest.AssertFields(t, object{"status": "paid", "issueDate": "2027-06-01"}, f.GetInvoice(id))
}

func TestPaymentOnADraftReplacesAPassedDueDate(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft(object{"dueDate": "2027-05-20"})

	f.PayCash(id, 5000)

	assert.Equal(t, "2027-06-15", f.GetInvoice(id)["dueDate"])
}

func TestRefusedPaymentLeavesADraft(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateDraft()

	billingtest.PostCash(f.Owner, id, 11001).ExpectInvalid("amountCents")

	assert.Equal(t, "draft", f.GetInvoice(id)["status"])
}

func TestRepeatedPaymentIDCountsOnce(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()
	payment := object{"id": uuid.New(), "amountCents": 5000, "method": "check", "reference": "1042"}

	for range 2 {
		f.Owner.Post("/invoices/"+id+"/payments", payment).Expect(http.StatusCreated)
	}

	assert.Equal(t, []string{"1042"}, f.GetInvoice(id).Pluck("payments", "reference"))
}

func TestConcurrentPaymentsNeverExceedTheBalance(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()

	var group sync.WaitGroup
	for _, member := range slices.Repeat([]*apitest.Client{f.Owner, f.Technician}, 8) {
		group.Go(func() {
			assert.Contains(t, []int{http.StatusCreated, http.StatusUnprocessableEntity}, billingtest.PostCash(member, id, 6000).Status)
		})
	}
	group.Wait()

	invoice := f.GetInvoice(id)
	assert.Len(t, invoice["payments"], 1)
	assert.EqualValues(t, 6000, invoice["paidCents"])
}

func TestReversal(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice(object{"taxRate": 0, "lineItems": []object{billingtest.BuildLine(1, 20000)}})
	f.PayCash(id, 12000)
	paymentID := f.PayCash(id, 8000)

	payment := billingtest.Reverse(f.Owner, paymentID).Expect(http.StatusOK)

	billingtest.AssertFields(t, object{"status": "refunded", "reversalReason": "Check bounced", "reversedBy": f.Owner.MemberID}, payment)
	billingtest.AssertFields(t, object{"status": "partially_paid", "paidCents": 12000}, f.GetInvoice(id))
	billingtest.AssertFields(t, object{"revenueCents": 12000, "outstandingCents": 8000}, f.Owner.Get("/dashboard").Expect(http.StatusOK))
}

func TestReversalNeedsAReason(t *testing.T) {
	f := billingtest.Start(t)
	paymentID := f.PayCash(f.CreateSentInvoice(), 5000)

	f.Owner.Patch("/payments/"+paymentID, object{"status": "refunded", "reversalReason": " "}).ExpectInvalid("reversalReason")
}

func TestTechnicianReversesOnlyTheirOwnPaymentOnTheSameLocalDay(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()
	takeCash := func() string { return billingtest.PostCash(f.Technician, id, 100).Expect(http.StatusCreated).GetID() }
	firstID, secondID, ownersID := takeCash(), takeCash(), f.PayCash(id, 100)

	f.SetLocalTime("2027-06-01 23:59")
	billingtest.Reverse(f.Technician, firstID).Expect(http.StatusOK)
	billingtest.Reverse(f.Technician, ownersID).ExpectError(http.StatusForbidden, "forbidden")
	f.SetLocalTime("2027-06-02 00:00")
	billingtest.Reverse(f.Technician, secondID).ExpectError(http.StatusForbidden, "forbidden")
}

func reserveCard(t *testing.T, f *billingtest.Fixture, invoiceID string, amountCents int64) (uuid.UUID, error) {
	paymentID := uuid.New()
	return paymentID, f.WriteAsOwner(func(tx *database.Tx) error {
		return billing.ReserveCardPayment(t.Context(), tx, paymentID, uuid.MustParse(invoiceID), amountCents)
	})
}

func settleCard(t *testing.T, f *billingtest.Fixture, paymentID uuid.UUID, isApproved bool) {
	require.NoError(t, f.DB.WriteAsSystem(t.Context(), f.Organisation.ID, func(tx *database.Tx) error {
		return billing.SettleCardPayment(t.Context(), tx, paymentID, isApproved, nil)
	}))
}

func TestLiveCardSessionReservesItsAmount(t *testing.T) {
	f := billingtest.Start(t)
	id := f.CreateSentInvoice()

	_, err := reserveCard(t, f, id, 6000)
	require.NoError(t, err)

	_, err = reserveCard(t, f, id, 100)
	assert.True(t, apperror.HasCode(err, apperror.CodeConflict), "second card: %v", err)
	f.SetStatus(id, "void").ExpectError(http.StatusConflict, "conflict")
	billingtest.PostCash(f.Owner, id, 5001).ExpectError(http.StatusConflict, "conflict")
	billingtest.PostCash(f.Owner, id, 5000).Expect(http.StatusCreated)
}

func TestCardPaymentCannotBeReversedWithoutTheProcessor(t *testing.T) {
	f := billingtest.Start(t)
	paymentID, err := reserveCard(t, f, f.CreateSentInvoice(), 6000)
	require.NoError(t, err)
	settleCard(t, f, paymentID, true)

	billingtest.Reverse(f.Owner, paymentID.String()).ExpectError(http.StatusConflict, "conflict")
}

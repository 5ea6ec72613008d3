package task

import "github.com/google/uuid"

// CardSessionKey identifies a row of card_sessions.
type CardSessionKey struct {
	OrgID     uuid.UUID `json:"orgId"`
	SessionID uuid.UUID `json:"sessionId"`
}

// ReconcileCardSession brings a live session to its final state when no phone asks for it.
type ReconcileCardSession struct{ CardSessionKey }

// Kind implements river.JobArgs.
func (ReconcileCardSession) Kind() string { return "reconcile_card_session" }

// ReverseCardCharge undoes any charge of a declined session.
type ReverseCardCharge struct{ CardSessionKey }

// Kind implements river.JobArgs.
func (ReverseCardCharge) Kind() string { return "reverse_card_charge" }

// RefundCardCharge completes a refund that the gateway did not confirm during the request.
type RefundCardCharge struct{ CardSessionKey }

// Kind implements river.JobArgs.
func (RefundCardCharge) Kind() string { return "refund_card_charge" }

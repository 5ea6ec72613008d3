package card

import (
	"context"
	"errors"

	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/gateway"
	"tallyvan/internal/task"
)

// Reconcile settles or expires a session if that is due, and reports whether its state is final.
func (s *Service) Reconcile(ctx context.Context, key task.CardSessionKey) (bool, error) {
	session, err := s.readSession(ctx, key)
	if err != nil {
		return false, err
	}
	session, err = s.reconcileSession(ctx, session)
	return isFinal(session), err
}

// ReverseCharge returns nil once the gateway has confirmed that a declined session charged nothing.
func (s *Service) ReverseCharge(ctx context.Context, key task.CardSessionKey) error {
	session, err := s.readSession(ctx, key)
	if err != nil || !hasStatus(session.ReversalStatus, statusPending) {
		return err
	}
	gatewayErr := s.gateway.Reverse(ctx, session.ID)
	if gatewayErr != nil && !errors.Is(gatewayErr, gateway.ErrRefused) {
		return gatewayErr
	}
	_, err = s.updateSession(ctx, key, func(tx *database.Tx, session *Session) error {
		if gatewayErr != nil {
			// The card may stay charged for a declined payment, which the owner must see.
			return setPaymentRefundStatus(ctx, tx, session.ID, new(statusRefused))
		}
		session.ReversalStatus = new(statusReversed)
		return setPaymentRefundStatus(ctx, tx, session.ID, nil)
	})
	return errors.Join(gatewayErr, err)
}

func (s *Service) authoriseSession(ctx context.Context, session Session, cardRead gateway.CardRead) (Session, error) {
	// The charge outlives a phone that disconnects, but not the session.
	authoriseContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), session.ExpiresAt.Sub(s.db.Now()))
	defer cancel()
	result, err := s.gateway.Authorise(authoriseContext, session.ID, cardRead)
	if errors.Is(err, gateway.ErrRefused) {
		result = gateway.Result{Status: gateway.StatusDeclined}
	} else if err != nil {
		s.logGatewayError(ctx, session, err)
		return s.reconcileSession(ctx, session)
	}
	return s.applyResult(ctx, session, result)
}

func (s *Service) reconcileSession(ctx context.Context, session Session) (Session, error) {
	isExpired := !s.db.Now().Before(session.ExpiresAt)
	if isFinal(session) || (isAwaitingRead(session) && !isExpired) {
		return session, nil
	}
	var result gateway.Result
	if canHaveCharge(session) {
		var err error
		if result, err = s.gateway.GetStatus(ctx, session.ID); err != nil {
			s.logGatewayError(ctx, session, err)
		}
	}
	return s.applyResult(ctx, session, result)
}

// applyResult takes an empty result as no answer. An approval of a session that is already declined changes nothing:
// its reversal is queued.
func (s *Service) applyResult(ctx context.Context, session Session, result gateway.Result) (Session, error) {
	return s.updateSession(ctx, getKey(session), func(tx *database.Tx, session *Session) error {
		switch {
		case isFinal(*session):
			return nil
		case result.Status == gateway.StatusApproved:
			session.State = StateApproved
			return billing.SettleCardPayment(ctx, tx, session.ID, true, result.ProcessorRef)
		case result.Status == gateway.StatusDeclined:
			return declineSession(ctx, tx, session, ReasonCardDeclined)
		case !tx.Now.Before(session.ExpiresAt):
			return declineSession(ctx, tx, session, ReasonTimeout)
		default:
			return nil
		}
	})
}

func declineSession(ctx context.Context, tx *database.Tx, session *Session, reason string) error {
	if canHaveCharge(*session) {
		session.ReversalStatus = new(statusPending)
		if err := tx.Enqueue(ctx, task.ReverseCardCharge{CardSessionKey: getKey(*session)}, nil); err != nil {
			return err
		}
	}
	session.State, session.DeclineReason = StateDeclined, &reason
	if reason == ReasonCancelled {
		return billing.CancelCardPayment(ctx, tx, session.ID)
	}
	return billing.SettleCardPayment(ctx, tx, session.ID, false, nil)
}

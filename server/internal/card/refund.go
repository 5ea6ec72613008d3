package card

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"tallyvan/internal/apperror"
	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/gateway"
	"tallyvan/internal/queries"
	"tallyvan/internal/task"
)

// The request makes the first attempt, so the worker usually finds nothing to do.
const refundRetryDelay = 5 * time.Second

// RequestRefund refunds a card payment in full. It returns "refunded", or "pending" when the gateway gave no answer and
// the worker keeps trying.
func (s *Service) RequestRefund(ctx context.Context, principal database.Principal, id uuid.UUID, reason string) (string, error) {
	if !s.settings.IsConfigured() {
		return "", errNotConfigured
	}
	var session Session
	err := s.db.Write(ctx, principal, func(tx *database.Tx) error {
		if err := tx.RequireManager("refund a card payment"); err != nil {
			return err
		}
		return tx.RunAsSystem(ctx, func() (err error) {
			session, err = applyTransition(ctx, tx, id, func(tx *database.Tx, session *Session) error {
				return beginRefund(ctx, tx, session, strings.TrimSpace(reason))
			})
			return err
		})
	})
	if err != nil {
		return "", err
	}
	refunded, err := s.refundSession(ctx, session)
	if err != nil {
		s.logGatewayError(ctx, session, err)
		return statusPending, nil
	}
	if hasStatus(refunded.RefundStatus, statusRefused) {
		return "", apperror.NewConflict("The card processor refused the refund. Contact your payment provider.")
	}
	return statusRefunded, nil
}

// CompleteRefund returns nil once the gateway has confirmed or refused a requested refund.
func (s *Service) CompleteRefund(ctx context.Context, key task.CardSessionKey) error {
	session, err := s.readSession(ctx, key)
	if err != nil {
		return err
	}
	_, err = s.refundSession(ctx, session)
	return err
}

func beginRefund(ctx context.Context, tx *database.Tx, session *Session, reason string) error {
	switch {
	case reason == "":
		return apperror.NewValidation("reason", "Say why you're refunding this payment.")
	case session.State != StateApproved:
		return apperror.NewConflict("Only an approved card payment can be refunded.")
	case hasStatus(session.RefundStatus, statusPending), hasStatus(session.RefundStatus, statusRefunded):
		return nil
	}
	session.RefundStatus, session.RefundReason, session.RefundRequestedBy = new(statusPending), &reason, &tx.MemberID
	if err := setPaymentRefundStatus(ctx, tx, session.ID, session.RefundStatus); err != nil {
		return err
	}
	refund := task.RefundCardCharge{CardSessionKey: getKey(*session)}
	return tx.Enqueue(ctx, refund, &river.InsertOpts{ScheduledAt: tx.Now.Add(refundRetryDelay)})
}

func (s *Service) refundSession(ctx context.Context, session Session) (Session, error) {
	if !hasStatus(session.RefundStatus, statusPending) {
		return session, nil
	}
	err := s.gateway.Refund(ctx, session.ID)
	isRefused := errors.Is(err, gateway.ErrRefused)
	if isRefused {
		s.logGatewayError(ctx, session, err)
	} else if err != nil {
		return Session{}, err
	}
	return s.updateSession(ctx, getKey(session), func(tx *database.Tx, session *Session) error {
		switch {
		case hasStatus(session.RefundStatus, statusRefunded):
			return nil
		case isRefused:
			session.RefundStatus = new(statusRefused)
			return setPaymentRefundStatus(ctx, tx, session.ID, session.RefundStatus)
		default:
			session.RefundStatus = new(statusRefunded)
			if err := setPaymentRefundStatus(ctx, tx, session.ID, nil); err != nil {
				return err
			}
			return billing.RefundCardPayment(ctx, tx, session.ID, *session.RefundReason, *session.RefundRequestedBy)
		}
	})
}

// setPaymentRefundStatus records on the payment, which syncs to phones, that money is still to be returned. A nil
// status clears the record.
func setPaymentRefundStatus(ctx context.Context, tx *database.Tx, id uuid.UUID, status *string) error {
	if err := tx.SetPaymentRefundStatus(ctx, queries.SetPaymentRefundStatusParams{ID: id, RefundStatus: status}); err != nil {
		return fmt.Errorf("set refund status of payment %s: %w", id, err)
	}
	return nil
}

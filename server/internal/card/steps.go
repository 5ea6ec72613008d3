package card

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/gateway"
	"tallyvan/internal/task"
)

// ReconciliationInterval is how often the worker asks the gateway about a session that is processing.
const ReconciliationInterval = 5 * time.Second

// GetSession returns the member's session, after asking the gateway if the outcome is open.
func (s *Service) GetSession(ctx context.Context, principal database.Principal, id uuid.UUID) (Session, error) {
	session, err := s.readOwnSession(ctx, principal, id)
	if err != nil {
		return Session{}, err
	}
	return s.reconcileSession(ctx, session)
}

// ReportReaderReady moves a session from preparing to tap.
func (s *Service) ReportReaderReady(ctx context.Context, principal database.Principal, id uuid.UUID) (Session, error) {
	session, err := s.readOwnSession(ctx, principal, id)
	if err != nil {
		return Session{}, err
	}
	return s.updateSession(ctx, getKey(session), func(tx *database.Tx, session *Session) error {
		if session.State == StatePreparing {
			session.State, session.ExpiresAt = StateTap, tx.Now.Add(ReadTimeout)
		}
		return nil
	})
}

// SubmitRead asks the gateway to charge the card. For a hand-off, cardRead is empty and only the outcome is fetched.
func (s *Service) SubmitRead(ctx context.Context, principal database.Principal, id uuid.UUID, cardRead gateway.CardRead) (Session, error) {
	session, err := s.readOwnSession(ctx, principal, id)
	if err != nil {
		return Session{}, err
	}
	if session.ReaderType == ReaderProximity && cardRead.PaymentCardData == "" {
		return Session{}, apperror.NewValidation("paymentCardData", "The card wasn't read. Try again.")
	}
	// Processing is committed first, so that a crash during the charge leaves a session that is reconciled.
	session, err = s.updateSession(ctx, getKey(session), func(tx *database.Tx, session *Session) error {
		return s.beginProcessing(ctx, tx, session)
	})
	if err != nil {
		return Session{}, err
	}
	if session.State == StateProcessing && session.ReaderType == ReaderProximity {
		return s.authoriseSession(ctx, session, cardRead)
	}
	return s.reconcileSession(ctx, session)
}

// CancelSession declines a session that has no read, and leaves any other as it is.
func (s *Service) CancelSession(ctx context.Context, principal database.Principal, id uuid.UUID, reason string) (Session, error) {
	session, err := s.readOwnSession(ctx, principal, id)
	if err != nil {
		return Session{}, err
	}
	session, err = s.updateSession(ctx, getKey(session), func(tx *database.Tx, session *Session) error {
		switch {
		case !isAwaitingRead(*session):
			return nil
		case session.State == StateTap && session.ReaderType == ReaderProviderApp:
			// The client may have paid in the provider's app and left, so the processor decides.
			return s.beginProcessing(ctx, tx, session)
		default:
			return declineSession(ctx, tx, session, reason)
		}
	})
	if err != nil {
		return Session{}, err
	}
	return s.reconcileSession(ctx, session)
}

func (s *Service) beginProcessing(ctx context.Context, tx *database.Tx, session *Session) error {
	if !isAwaitingRead(*session) {
		return nil
	}
	session.State, session.ExpiresAt = StateProcessing, tx.Now.Add(s.settings.Timeout)
	reconciliation := task.ReconcileCardSession{CardSessionKey: getKey(*session)}
	return tx.Enqueue(ctx, reconciliation, &river.InsertOpts{ScheduledAt: tx.Now.Add(ReconciliationInterval)})
}

package card

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"tallyvan/internal/apperror"
	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/gateway"
	"tallyvan/internal/queries"
	"tallyvan/internal/task"
)

var errNotConfigured = apperror.NewForbidden("Card payments aren't set up on this server.")

// Creation describes a session to start.
type Creation struct {
	ID          uuid.UUID
	InvoiceID   uuid.UUID
	AmountCents int64
	ReaderType  string
}

// CreateSession reserves the amount and returns the session with the phone's reader data, which is nil unless the
// session is preparing. Repeating a creation returns its session.
func (s *Service) CreateSession(ctx context.Context, principal database.Principal, creation Creation) (Session, *string, error) {
	if !s.settings.IsConfigured() {
		return Session{}, nil, errNotConfigured
	}
	var session Session
	err := s.db.Write(ctx, principal, func(tx *database.Tx) (err error) {
		session, err = getSession(ctx, tx, creation.ID)
		if apperror.HasCode(err, apperror.CodeNotFound) {
			session, err = insertSession(ctx, tx, creation)
		}
		return err
	})
	if err != nil {
		return Session{}, nil, err
	}
	if creation != (Creation{session.ID, session.InvoiceID, session.AmountCents, session.ReaderType}) {
		return Session{}, nil, apperror.NewConflict("That id belongs to another payment.")
	}
	if session.State != StatePreparing {
		return session, nil, nil
	}
	return s.prepareSession(ctx, session)
}

func insertSession(ctx context.Context, tx *database.Tx, creation Creation) (session Session, err error) {
	organisation, err := tx.GetOrganisation(ctx)
	if err != nil {
		return Session{}, fmt.Errorf("read organisation: %w", err)
	}
	if err := checkEligibility(ctx, tx, organisation); err != nil {
		return Session{}, err
	}
	if err := billing.ReserveCardPayment(ctx, tx, creation.ID, creation.InvoiceID, creation.AmountCents); err != nil {
		return Session{}, err
	}
	err = tx.RunAsSystem(ctx, func() error {
		session, err = tx.InsertCardSession(ctx, queries.InsertCardSessionParams{
			ID:          creation.ID,
			InvoiceID:   creation.InvoiceID,
			MemberID:    tx.MemberID,
			AmountCents: creation.AmountCents,
			Currency:    organisation.Currency,
			AccountID:   *organisation.PaymentAccountID,
			ReaderType:  creation.ReaderType,
			ExpiresAt:   tx.Now.Add(ReadTimeout),
			Now:         tx.Now,
		})
		return err
	})
	if err != nil {
		return Session{}, fmt.Errorf("insert card session %s: %w", creation.ID, err)
	}
	reconciliation := task.ReconcileCardSession{CardSessionKey: getKey(session)}
	return session, tx.Enqueue(ctx, reconciliation, &river.InsertOpts{ScheduledAt: session.ExpiresAt})
}

func checkEligibility(ctx context.Context, tx *database.Tx, organisation queries.Organisation) error {
	if !organisation.CardAcceptanceEnabled || organisation.PaymentAccountID == nil {
		return apperror.NewForbidden("Card payments are turned off for this business.")
	}
	member, err := tx.GetMember(ctx, tx.MemberID)
	if err != nil {
		return fmt.Errorf("read member %s: %w", tx.MemberID, err)
	}
	if !member.TapToPayEligible {
		return apperror.NewForbidden("You aren't set up to take card payments. Ask your administrator.")
	}
	return nil
}

func (s *Service) prepareSession(ctx context.Context, session Session) (Session, *string, error) {
	readerData, err := s.gateway.Prepare(ctx, session.ID, gateway.Payment{
		AccountID:   session.AccountID,
		AmountCents: session.AmountCents,
		Currency:    session.Currency,
		ReaderType:  session.ReaderType,
	})
	if err == nil {
		return session, &readerData, nil
	}
	s.logGatewayError(ctx, session, err)
	session, err = s.updateSession(ctx, getKey(session), func(tx *database.Tx, session *Session) error {
		if session.State != StatePreparing {
			return nil
		}
		return declineSession(ctx, tx, session, ReasonGatewayUnavailable)
	})
	return session, nil, err
}

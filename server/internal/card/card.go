// Package card runs contactless payment sessions against the card gateway.
//
// Two rules keep the processor's ledger equal to the succeeded payments. A final state never changes, and the
// transaction that declines a session that could have been charged also queues its reversal.
package card

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/gateway"
	"tallyvan/internal/queries"
	"tallyvan/internal/task"
)

// The values of Session.State.
const (
	StatePreparing  = "preparing"
	StateTap        = "tap"
	StateProcessing = "processing"
	StateApproved   = "approved"
	StateDeclined   = "declined"
)

// The values of Session.ReaderType.
const (
	ReaderProximity   = "proximity_reader"
	ReaderProviderApp = "provider_app"
)

// The values of Session.DeclineReason that the server acts on or sets. The phone supplies others.
const (
	ReasonCancelled          = "cancelled"
	ReasonCardDeclined       = "card_declined"
	ReasonGatewayUnavailable = "gateway_unavailable"
	ReasonTimeout            = "timeout"
)

// The values of Session.ReversalStatus and Session.RefundStatus.
const (
	statusPending  = "pending"
	statusReversed = "reversed"
	statusRefunded = "refunded"
	statusRefused  = "refused"
)

// ReadTimeout bounds preparing and tap, and so how long a lost phone reserves an invoice's balance.
const ReadTimeout = 3 * time.Minute

// Gateway is the payment processor. Every method is idempotent for a payment id.
type Gateway interface {
	Prepare(ctx context.Context, id uuid.UUID, payment gateway.Payment) (readerData string, err error)
	Authorise(ctx context.Context, id uuid.UUID, cardRead gateway.CardRead) (gateway.Result, error)
	GetStatus(ctx context.Context, id uuid.UUID) (gateway.Result, error)
	Reverse(ctx context.Context, id uuid.UUID) error
	Refund(ctx context.Context, id uuid.UUID) error
}

// Session is one attempt to charge a card.
type Session = queries.CardSession

// Service opens its own transactions, so that no gateway call runs under the organisation's write lock.
type Service struct {
	db       *database.DB
	gateway  Gateway
	settings config.CardGateway
	logger   *slog.Logger
}

// NewService returns a Service. It starts no session unless settings is configured.
func NewService(db *database.DB, cardGateway Gateway, settings config.CardGateway, logger *slog.Logger) *Service {
	return &Service{db: db, gateway: cardGateway, settings: settings, logger: logger}
}

func getKey(session Session) task.CardSessionKey {
	return task.CardSessionKey{OrgID: session.OrgID, SessionID: session.ID}
}

func isFinal(session Session) bool {
	return session.State == StateApproved || session.State == StateDeclined
}

func isAwaitingRead(session Session) bool {
	return session.State == StatePreparing || session.State == StateTap
}

// canHaveCharge is true for the whole of a hand-off, because the provider's app charges without this server.
func canHaveCharge(session Session) bool {
	return session.State == StateProcessing || session.ReaderType == ReaderProviderApp
}

func hasStatus(status *string, expected string) bool { return status != nil && *status == expected }

func getSession(ctx context.Context, tx *database.Tx, id uuid.UUID) (Session, error) {
	session, err := tx.GetCardSession(ctx, id)
	return session, database.WrapLookupError(err, "card payment")
}

// readOwnSession returns a session that the member started. It is the access check of every later step.
func (s *Service) readOwnSession(ctx context.Context, principal database.Principal, id uuid.UUID) (session Session, err error) {
	err = s.db.Read(ctx, principal, func(tx *database.Tx) error {
		session, err = getSession(ctx, tx, id)
		return err
	})
	return session, err
}

func (s *Service) readSession(ctx context.Context, key task.CardSessionKey) (session Session, err error) {
	err = s.db.ReadAsSystem(ctx, key.OrgID, func(tx *database.Tx) error {
		session, err = getSession(ctx, tx, key.SessionID)
		return err
	})
	return session, err
}

// transition changes a session in place. It sees the current row under the write lock, so it must check the state
// itself: the caller's copy is older than the gateway call before it.
type transition func(tx *database.Tx, session *Session) error

func (s *Service) updateSession(ctx context.Context, key task.CardSessionKey, change transition) (session Session, err error) {
	err = s.db.WriteAsSystem(ctx, key.OrgID, func(tx *database.Tx) error {
		session, err = applyTransition(ctx, tx, key.SessionID, change)
		return err
	})
	return session, err
}

func applyTransition(ctx context.Context, tx *database.Tx, id uuid.UUID, change transition) (Session, error) {
	stored, err := getSession(ctx, tx, id)
	if err != nil {
		return Session{}, err
	}
	session := stored
	if err := change(tx, &session); err != nil || session == stored {
		return stored, err
	}
	session, err = tx.UpdateCardSession(ctx, queries.UpdateCardSessionParams{
		ID:                id,
		State:             session.State,
		DeclineReason:     session.DeclineReason,
		ReversalStatus:    session.ReversalStatus,
		RefundStatus:      session.RefundStatus,
		RefundReason:      session.RefundReason,
		RefundRequestedBy: session.RefundRequestedBy,
		ExpiresAt:         session.ExpiresAt,
		Now:               tx.Now,
	})
	if err != nil {
		return Session{}, fmt.Errorf("update card session %s: %w", id, err)
	}
	return session, nil
}

func (s *Service) logGatewayError(ctx context.Context, session Session, err error) {
	s.logger.WarnContext(ctx, "card gateway request failed", "org_id", session.OrgID, "session_id", session.ID, "error", err)
}

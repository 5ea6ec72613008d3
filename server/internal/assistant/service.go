// Package assistant answers a member's questions with a language model, using the records that the member may see.
// It writes only the member's own thread.
package assistant

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/llm"
	"tallyvan/internal/money"
	"tallyvan/internal/queries"
)

var (
	errUnavailable   = apperror.New(apperror.CodeUnavailable, "Assistant unavailable, try again.")
	errNotConfigured = apperror.New(apperror.CodeUnavailable, "The assistant isn't set up for this business.")
)

// Attachment names the record that a question is about. Type is job, client or invoice.
type Attachment struct {
	Type string
	ID   uuid.UUID
}

// ParseAttachment returns nil when both values are nil, and refuses one without the other.
func ParseAttachment(contextType *string, contextID *uuid.UUID) (*Attachment, error) {
	switch {
	case contextType == nil && contextID == nil:
		return nil, nil
	case contextType == nil:
		return nil, apperror.NewValidation("contextType", "Say whether the attachment is a job, a client or an invoice.")
	case contextID == nil:
		return nil, apperror.NewValidation("contextId", "Choose the "+*contextType+" to attach.")
	default:
		return &Attachment{Type: *contextType, ID: *contextID}, nil
	}
}

// Request is one question. Attachment may be nil.
type Request struct {
	Message    string
	Attachment *Attachment
}

// Service opens its own transactions, so that none is held during the call to the model.
type Service struct {
	db     *database.DB
	model  *llm.Client
	logger *slog.Logger
}

// NewService returns a Service. It refuses every question when settings names no model.
func NewService(db *database.DB, settings config.Assistant, logger *slog.Logger) *Service {
	service := &Service{db: db, logger: logger}
	if settings.IsConfigured() {
		service.model = llm.NewClient(settings, llm.DefaultTimeout)
	}
	return service
}

// AnswerQuestion returns the stored reply and the stored question, in that order.
func (s *Service) AnswerQuestion(ctx context.Context, principal database.Principal, request Request) ([]queries.AssistantMessage, error) {
	if request.Message = strings.TrimSpace(request.Message); request.Message == "" {
		return nil, apperror.NewValidation("message", "Type a message first.")
	}
	if s.model == nil {
		return nil, errNotConfigured
	}
	var conversation []llm.Message
	if err := s.db.Read(ctx, principal, func(tx *database.Tx) (err error) {
		conversation, err = buildConversation(ctx, tx, request)
		return err
	}); err != nil {
		return nil, err
	}
	if err := s.db.Write(ctx, principal, func(tx *database.Tx) error { return recordRequest(ctx, tx) }); err != nil {
		return nil, err
	}

	reply, err := s.model.GenerateReply(ctx, conversation)
	if err != nil {
		s.logger.WarnContext(ctx, "assistant model failed", "org_id", principal.OrgID, "error", err)
		return nil, errUnavailable
	}

	var messages []queries.AssistantMessage
	err = s.db.Write(ctx, principal, func(tx *database.Tx) (err error) {
		messages, err = insertExchange(ctx, tx, request, reply)
		return err
	})
	return messages, err
}

func buildConversation(ctx context.Context, tx *database.Tx, request Request) ([]llm.Message, error) {
	organisation, err := tx.GetOrganisation(ctx)
	if err != nil {
		return nil, fmt.Errorf("read organisation %s: %w", tx.OrgID, err)
	}
	member, err := tx.GetMember(ctx, tx.MemberID)
	if err != nil {
		return nil, fmt.Errorf("read member %s: %w", tx.MemberID, err)
	}
	location, err := time.LoadLocation(organisation.Timezone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", organisation.Timezone, err)
	}

	reader := &contextReader{tx: tx, recordFormatter: recordFormatter{
		Formatter: money.NewFormatter(organisation.Currency, organisation.Country),
		now:       tx.Now.In(location),
	}}
	reader.addRecord(priorityEssential, "worker", recordFields{"name": member.Name, "role": member.Role, "now": reader.formatTime(tx.Now)})
	reader.addRecord(priorityEssential, "business", recordFields{"name": organisation.Name, "phone": fields.GetOrZero(organisation.Phone)})
	if err := reader.addAttachment(ctx, request.Attachment); err != nil {
		return nil, err
	}
	reader.addRecord(priorityRelated, "howToPay", recordFields{"text": organisation.PaymentInstructions})
	if err := reader.addHistory(ctx, request.Attachment); err != nil {
		return nil, err
	}
	return reader.buildMessages(request.Message), nil
}

package assistant

import (
	"context"
	"fmt"
	"math"
	"strconv"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/llm"
	"tallyvan/internal/queries"
)

const maxExchangeCount = 4

// Page is a part of a member's thread, newest first. NextCursor is nil on the last page.
type Page struct {
	Messages   []queries.AssistantMessage
	NextCursor *string
}

// ListMessages returns up to limit of the member's messages that precede cursor. A nil cursor starts at the newest.
func ListMessages(ctx context.Context, tx *database.Tx, cursor *string, limit int32) (Page, error) {
	beforeIndex := int64(math.MaxInt64)
	if cursor != nil {
		var err error
		if beforeIndex, err = strconv.ParseInt(*cursor, 10, 64); err != nil {
			return Page{}, apperror.NewValidation("cursor", "That page link isn't valid. Load the list again.")
		}
	}
	messages, err := tx.ListAssistantMessages(ctx, queries.ListAssistantMessagesParams{BeforeIndex: beforeIndex, RowLimit: limit})
	if err != nil {
		return Page{}, fmt.Errorf("list assistant messages before index %d: %w", beforeIndex, err)
	}
	page := Page{Messages: messages}
	if count := len(messages); count > 0 && messages[count-1].ThreadIndex > 1 {
		page.NextCursor = new(strconv.FormatInt(messages[count-1].ThreadIndex, 10))
	}
	return page, nil
}

// addHistory adds the latest exchanges about the same attachment. Others would put one client's details in another's draft.
func (r *contextReader) addHistory(ctx context.Context, attachment *Attachment) error {
	page, err := ListMessages(ctx, r.tx, nil, 2*maxExchangeCount)
	if err != nil {
		return err
	}
	exchangePriority := priorityLatestExchange
	for index := 0; index+1 < len(page.Messages); index += 2 {
		reply, question := page.Messages[index], page.Messages[index+1]
		if hasAttachment(question, attachment) {
			r.addExchange(exchangePriority, question.Content, reply.Content)
			exchangePriority = priorityEarlierExchange
		}
	}
	return nil
}

func hasAttachment(message queries.AssistantMessage, attachment *Attachment) bool {
	if attachment == nil || message.ContextID == nil {
		return attachment == nil && message.ContextID == nil
	}
	return *message.ContextID == attachment.ID
}

// insertExchange stores a question together with its reply, so roles always alternate. It returns them newest first.
func insertExchange(ctx context.Context, tx *database.Tx, request Request, reply string) ([]queries.AssistantMessage, error) {
	var messages []queries.AssistantMessage
	for _, turn := range []llm.Message{{Role: llm.RoleUser, Content: request.Message}, {Role: llm.RoleAssistant, Content: reply}} {
		params := queries.InsertAssistantMessageParams{ID: uuid.New(), Role: turn.Role, Content: turn.Content, Now: tx.Now}
		if request.Attachment != nil {
			params.ContextType, params.ContextID = &request.Attachment.Type, &request.Attachment.ID
		}
		message, err := tx.InsertAssistantMessage(ctx, params)
		if err != nil {
			return nil, fmt.Errorf("insert assistant message with role %s: %w", turn.Role, err)
		}
		messages = append([]queries.AssistantMessage{message}, messages...)
	}
	return messages, nil
}

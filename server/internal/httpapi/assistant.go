package httpapi

import (
	"context"
	"errors"
	"math"

	"tallyvan/internal/apperror"
	"tallyvan/internal/assistant"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

const defaultThreadPageSize = 50

// AskAssistant implements POST /assistant.
func (s *Server) AskAssistant(ctx context.Context, request openapi.AskAssistantRequestObject) (openapi.AskAssistantResponseObject, error) {
	attachment, err := assistant.ParseAttachment(fields.ToPointer(request.Body.ContextType), fields.ToPointer(request.Body.ContextID))
	if err != nil {
		return nil, err
	}
	service := assistant.NewService(s.DB, s.Config.Assistant, s.Logger)
	messages, err := service.AnswerQuestion(ctx, getPrincipal(ctx), assistant.Request{Message: request.Body.Message, Attachment: attachment})
	if limitError, isLimited := errors.AsType[*assistant.LimitError](err); isLimited {
		return openapi.AskAssistant429JSONResponse{
			Body:    *apperror.New(apperror.CodeRateLimited, limitError.Error()),
			Headers: openapi.AskAssistant429ResponseHeaders{RetryAfter: int(math.Ceil(limitError.RetryAfter.Seconds()))},
		}, nil
	}
	if err != nil {
		return nil, err
	}
	return openapi.AskAssistant200JSONResponse{Reply: messages[0].Content, Messages: convertAssistantMessages(messages)}, nil
}

// ListAssistantMessages implements GET /assistant/messages.
func (s *Server) ListAssistantMessages(
	ctx context.Context, request openapi.ListAssistantMessagesRequestObject,
) (openapi.ListAssistantMessagesResponseObject, error) {
	var page assistant.Page
	err := s.DB.Read(ctx, getPrincipal(ctx), func(tx *database.Tx) (err error) {
		page, err = assistant.ListMessages(ctx, tx, request.Params.Cursor, fields.GetOr(request.Params.Limit, defaultThreadPageSize))
		return err
	})
	return openapi.ListAssistantMessages200JSONResponse{
		Items:      convertAssistantMessages(page.Messages),
		NextCursor: fields.ToNullable(page.NextCursor),
	}, err
}

func convertAssistantMessages(rows []queries.AssistantMessage) []openapi.AssistantMessage {
	messages := make([]openapi.AssistantMessage, len(rows))
	for index, row := range rows {
		messages[index] = openapi.AssistantMessage{
			ID:          row.ID,
			MemberID:    row.MemberID,
			ThreadIndex: row.ThreadIndex,
			Role:        row.Role,
			Content:     row.Content,
			ContextType: fields.ToNullable(row.ContextType),
			ContextID:   fields.ToNullable(row.ContextID),
			CreatedAt:   row.CreatedAt,
		}
	}
	return messages
}

package httpapi

import (
	"context"

	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/syncfeed"
)

// GetSyncPage implements GET /sync.
func (s *Server) GetSyncPage(ctx context.Context, request openapi.GetSyncPageRequestObject) (openapi.GetSyncPageResponseObject, error) {
	var page openapi.SyncPage
	err := s.DB.Read(ctx, getPrincipal(ctx), func(tx *database.Tx) (err error) {
		page, err = syncfeed.ReadPage(ctx, tx, fields.GetOrZero(request.Params.Since))
		return err
	})
	page.Services = openapi.SyncServices{
		Mail:        s.Config.SMTP.IsConfigured(),
		CardGateway: s.Config.CardGateway.IsConfigured(),
		Assistant:   s.Config.Assistant.IsConfigured(),
	}
	return newSyncResponse(page), err
}

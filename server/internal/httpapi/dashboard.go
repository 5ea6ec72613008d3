package httpapi

import (
	"context"

	"tallyvan/internal/dashboard"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
)

// GetDashboard implements GET /dashboard.
func (s *Server) GetDashboard(ctx context.Context, request openapi.GetDashboardRequestObject) (openapi.GetDashboardResponseObject, error) {
	var figures openapi.Dashboard
	err := s.DB.Read(ctx, getPrincipal(ctx), func(tx *database.Tx) (err error) {
		figures, err = dashboard.Calculate(ctx, tx, fields.GetOr(request.Params.Range, "30d"))
		return err
	})
	return openapi.GetDashboard200JSONResponse(figures), err
}

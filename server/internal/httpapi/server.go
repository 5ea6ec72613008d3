// Package httpapi implements the routes of server/openapi.yaml. A handler opens a transaction, calls a service and
// returns the record's JSON; it refuses by returning an *apperror.Error.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/getkin/kin-openapi/routers"

	"tallyvan/internal/apperror"
	"tallyvan/internal/auth"
	"tallyvan/internal/changes"
	"tallyvan/internal/config"
	"tallyvan/internal/contract"
	"tallyvan/internal/database"
	"tallyvan/internal/document"
	"tallyvan/internal/filestore"
	"tallyvan/internal/openapi"
	"tallyvan/internal/photo"
)

// Dependencies holds what the handlers need.
type Dependencies struct {
	Config  config.Config
	Logger  *slog.Logger
	DB      *database.DB
	Auth    *auth.Service
	Printer *document.Printer
}

// Server implements openapi.StrictServerInterface.
type Server struct {
	Dependencies
	changes *changes.Processor
	photos  *photo.Service
	routes  map[string]*routers.Route
}

// Register adds every route of the contract to mux.
func Register(mux *http.ServeMux, dependencies Dependencies) {
	server := &Server{
		Dependencies: dependencies,
		changes:      &changes.Processor{Config: dependencies.Config, Logger: dependencies.Logger},
		photos:       photo.NewService(dependencies.DB, filestore.New(dependencies.Config.UploadDirectory)),
		routes:       contract.ListRoutes(),
	}
	handler := openapi.NewStrictHandlerWithOptions(server, nil, openapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  server.writeDecodeError,
		ResponseErrorHandlerFunc: server.writeError,
	})
	openapi.HandlerWithOptions(handler, openapi.StdHTTPServerOptions{
		BaseRouter:       mux,
		Middlewares:      []openapi.MiddlewareFunc{server.guardRequest},
		ErrorHandlerFunc: server.writeParameterError,
	})
}

// GetHealth implements GET /healthz.
func (s *Server) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	if err := s.DB.Pool().Ping(ctx); err != nil {
		s.Logger.WarnContext(ctx, "health check failed", "error", err)
		return nil, apperror.New(apperror.CodeUnavailable, "The database is not answering.")
	}
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}

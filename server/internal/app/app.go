// Package app wires the services into one server instance, for the serve command and for tests.
package app

import (
	"log/slog"
	"net/http"

	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/riverqueue/river"

	"tallyvan/internal/auth"
	"tallyvan/internal/clientpage"
	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/document"
	"tallyvan/internal/filestore"
	"tallyvan/internal/httpapi"
	"tallyvan/internal/middleware"
	"tallyvan/internal/realtime"
	"tallyvan/internal/website"
	"tallyvan/internal/worker"
)

// App is one server instance. New starts nothing: the caller serves Handler, runs Realtime and starts Worker.
type App struct {
	Handler  http.Handler
	Realtime *realtime.Server
	Worker   *river.Client[pgx.Tx]
	Metrics  *prometheus.Registry
	Auth     *auth.Service
}

// New builds every service and route.
func New(settings config.Config, db *database.DB, logger *slog.Logger) (*App, error) {
	authService := auth.NewService(db, settings)
	realtimeServer := realtime.NewServer(db, authService, logger)
	metrics := newMetricsRegistry(db, realtimeServer)

	printer, err := document.NewPrinter(settings)
	if err != nil {
		return nil, err
	}
	workerClient, err := worker.NewClient(worker.Dependencies{Config: settings, Logger: logger, DB: db, Printer: printer})
	if err != nil {
		return nil, err
	}

	routes := http.NewServeMux()
	httpapi.Register(routes, httpapi.Dependencies{Config: settings, Logger: logger, DB: db, Auth: authService, Printer: printer})
	clientpage.Register(routes, db, printer, logger)
	routes.Handle("/", website.NewHandler(website.Dependencies{
		Config: settings, Logger: logger, DB: db, Auth: authService, Files: filestore.New(settings.UploadDirectory),
	}))

	compressed, err := middleware.Compress(routes)
	if err != nil {
		return nil, err
	}
	root := http.NewServeMux()
	root.Handle("/socket.io/", realtimeServer.NewHandler()) // Outside the middleware, whose writers cannot hijack.
	root.Handle("/", middleware.ResolveClientAddress(settings.TrustedProxies, middleware.Observe(logger, metrics, compressed)))
	return &App{Handler: root, Realtime: realtimeServer, Worker: workerClient, Metrics: metrics, Auth: authService}, nil
}

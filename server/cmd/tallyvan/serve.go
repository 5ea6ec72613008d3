package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"tallyvan/internal/app"
	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/website"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Long enough for a photo upload over a weak signal.
	readTimeout = 5 * time.Minute
	// Long enough for a full export.
	writeTimeout    = 30 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// runServe returns once ctx has ended and the open requests and running tasks have finished.
func runServe(ctx context.Context, call *invocation) error {
	if err := call.parseFlags(0); err != nil {
		return err
	}
	settings, err := config.Load(call.environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(call.stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	db, err := database.Open(ctx, settings.Database, logger)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.VerifySchema(ctx); err != nil {
		return err
	}
	if err := website.LogSetupLink(ctx, db, settings.PublicURL, logger); err != nil {
		return err
	}
	instance, err := app.New(settings, db, logger)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	if err := instance.Worker.Start(ctx); err != nil {
		return fmt.Errorf("start background tasks: %w", err)
	}
	group.Go(func() error {
		instance.Realtime.Run(ctx)
		return nil
	})
	group.Go(func() error { return serveHTTP(ctx, logger, settings.ListenAddress, instance.Handler) })
	if settings.MetricsListenAddress != "" {
		metrics := http.NewServeMux()
		metrics.Handle("GET /metrics", promhttp.HandlerFor(instance.Metrics, promhttp.HandlerOpts{}))
		group.Go(func() error { return serveHTTP(ctx, logger, settings.MetricsListenAddress, metrics) })
	}
	err = group.Wait()
	<-instance.Worker.Stopped()
	logger.Info("stopped")
	return err
}

// serveHTTP serves until ctx ends, then gives open requests shutdownTimeout to finish.
func serveHTTP(ctx context.Context, logger *slog.Logger, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	logger.Info("listening", "address", listener.Addr().String())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", address, err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", address, err), server.Close())
	}
	return nil
}

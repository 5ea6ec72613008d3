package app

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"tallyvan/internal/database"
	"tallyvan/internal/realtime"
)

func newMetricsRegistry(db *database.DB, realtimeServer *realtime.Server) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "tallyvan_sockets", Help: "Connected Socket.IO clients."},
		func() float64 { return float64(realtimeServer.CountSockets()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "tallyvan_database_connections_in_use", Help: "Pool connections that are acquired."},
		func() float64 { return float64(db.Pool().Stat().AcquiredConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "tallyvan_database_wait_seconds_total", Help: "Time spent waiting for an empty pool."},
		func() float64 { return db.Pool().Stat().EmptyAcquireWaitTime().Seconds() })
	return registry
}

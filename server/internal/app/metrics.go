package app

import (
	"context"
	"net"

	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/metrics"
)

// addStateMetrics requires the feed services and the hub.
func addStateMetrics(server *httpapi.Server) {
	server.Metrics.ObserveState(metrics.State{
		Now:                   server.Now,
		CountConnectedDevices: server.Hub.ConnectionCount,
		PingDatabase:          server.DB.Ping,
		Feeds:                 map[string]metrics.Feed{"weather": server.Weather, "outages": server.Outages},
	})
}

// ServeMetrics serves GET /metrics until ctx ends. It has no authentication, so listener must not
// be public.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	return serveHTTP(ctx, listener, a.Server.Metrics.NewHandler())
}

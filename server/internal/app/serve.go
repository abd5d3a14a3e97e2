package app

import (
	"context"
	"errors"
	"fmt"
	"log"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

// Uploads and downloads extend the read and write timeouts for themselves.
const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 10 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 10 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Serve runs the HTTP server and the workers until ctx ends or one of them
// fails. Requests in progress finish before the workers stop, so a broadcast
// published during shutdown still reaches the connected devices.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()
	if err := a.delivery.relay.Listen(workerCtx); err != nil {
		return err
	}

	group, groupCtx := errgroup.WithContext(ctx)
	for _, runWorker := range a.workers {
		group.Go(func() error { return runWorker(workerCtx) })
	}
	group.Go(func() error {
		defer stopWorkers()
		return serveHTTP(groupCtx, listener, a.Handler)
	})
	return group.Wait()
}

// serveHTTP serves handler until ctx ends, then shuts down gracefully.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          log.New(errorLogWriter{}, "", 0),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		slog.Warn("closing the requests that outlasted the shutdown timeout", "timeout", shutdownTimeout)
		return server.Close()
	}
	return err
}

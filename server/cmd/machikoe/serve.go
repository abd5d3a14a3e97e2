package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"machikoe/server/internal/app"
	"machikoe/server/internal/config"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
)

func serve(ctx context.Context) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	db, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.CheckMigrated(ctx); err != nil {
		return err
	}

	application, err := app.New(app.Options{Config: settings, DB: db, PushSender: push.WebSocketSender{DB: db}, Now: time.Now})
	if err != nil {
		return err
	}
	defer application.Close()

	return listenAndServe(ctx, application, settings)
}

func listenAndServe(ctx context.Context, application *app.App, settings config.Config) error {
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}
	defer listener.Close()

	group, ctx := errgroup.WithContext(ctx)
	if settings.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("bind METRICS_ADDRESS: %w", err)
		}
		slog.Info("serving metrics", "metrics_address", metricsListener.Addr().String())
		group.Go(func() error { return application.ServeMetrics(ctx, metricsListener) })
	}
	slog.Info("listening", "address", listener.Addr().String())
	group.Go(func() error { return application.Serve(ctx, listener) })
	return group.Wait()
}

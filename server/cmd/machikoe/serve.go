package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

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

	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}
	slog.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}

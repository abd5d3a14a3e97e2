package main

import (
	"cmp"
	"context"
	"fmt"
	"net/http/httptest"
	"os"
	"slices"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"

	"machikoe/server/dev/devdb"
	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/config"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/town"
)

var defaultVariables = map[string]string{
	"DATABASE_URL":      "postgres://postgres@localhost:5432/machikoe_dev",
	"TOWN_DIRECTORY":    "../town",
	"STORAGE_DIRECTORY": ".storage",
	"JWT_SECRET":        "development-only-secret-of-32-bytes",
}

// environment is the configuration and the resources behind it.
type environment struct {
	config   config.Config
	db       *postgres.DB
	feeds    *feedstub.Stub
	cleanups []func()
}

func (e *environment) open(ctx context.Context, isTemporary bool) error {
	variables := env.ToMap(os.Environ())
	for name, value := range defaultVariables {
		if variables[name] == "" {
			variables[name] = value
		}
	}
	if variables["REDIS_URL"] == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		e.cleanups = append(e.cleanups, redis.Close)
		variables["REDIS_URL"] = "redis://" + redis.Addr()
	}

	var err error
	if e.config, err = config.Load(variables); err != nil {
		return err
	}
	if err := e.startFeedStub(); err != nil {
		return err
	}
	if isTemporary {
		if err := e.useTemporaryResources(); err != nil {
			return err
		}
	}

	if err := devdb.CreateIfMissing(ctx, e.config.DatabaseURL); err != nil {
		return err
	}
	if e.db, err = postgres.Open(ctx, e.config.DatabaseURL); err != nil {
		return err
	}
	e.cleanups = append(e.cleanups, e.db.Close)
	return e.db.Migrate(ctx)
}

// startFeedStub replaces the feed addresses that are not set, so that
// development never contacts a real provider unasked.
func (e *environment) startFeedStub() error {
	townConfig, err := town.Load(e.config.TownDirectory)
	if err != nil {
		return err
	}
	e.feeds = feedstub.New(townConfig, time.Now)
	feedServer := httptest.NewServer(e.feeds)
	e.cleanups = append(e.cleanups, feedServer.Close)

	e.config.JMABaseURL = cmp.Or(e.config.JMABaseURL, feedServer.URL)
	e.config.JMAFeedBaseURL = cmp.Or(e.config.JMAFeedBaseURL, feedServer.URL)
	if e.config.OutageBaseURL == "" {
		e.config.OutageBaseURL, e.config.OutageCookie = feedServer.URL, feedstub.OutageCookie
	}
	return nil
}

func (e *environment) useTemporaryResources() error {
	directory, err := os.MkdirTemp("", "machikoe-storage-")
	if err != nil {
		return fmt.Errorf("create temporary storage directory: %w", err)
	}
	e.cleanups = append(e.cleanups, func() { reportCleanupError(os.RemoveAll(directory)) })
	e.config.StorageDirectory = directory

	if e.config.DatabaseURL, err = devdb.NewTemporaryURL(e.config.DatabaseURL); err != nil {
		return err
	}
	e.cleanups = append(e.cleanups, func() {
		reportCleanupError(devdb.Drop(context.Background(), e.config.DatabaseURL))
	})
	return nil
}

func (e *environment) close() {
	for _, cleanUp := range slices.Backward(e.cleanups) {
		cleanUp()
	}
}

func reportCleanupError(err error) {
	if err != nil {
		fmt.Fprintln(os.Stderr, "cleanup failed:", err)
	}
}

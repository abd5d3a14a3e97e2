// Package app wires the server's dependencies. The production entry point,
// the dev entry point and the tests all start the server through it.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"machikoe/server/internal/analytics"
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/change"
	"machikoe/server/internal/config"
	"machikoe/server/internal/evacuation"
	"machikoe/server/internal/filestore"
	"machikoe/server/internal/hazardmap"
	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/jobs"
	"machikoe/server/internal/metrics"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
	"machikoe/server/internal/responsecache"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/staff"
	"machikoe/server/internal/town"
	"machikoe/server/internal/wording"
)

// Options is what an entry point injects.
type Options struct {
	Config config.Config
	// DB is migrated. The caller closes it after Close.
	DB         *postgres.DB
	PushSender push.Sender
	// Mailer replaces the mail server in Config.SMTPURL.
	Mailer staff.Mailer
	Now    func() time.Time
}

// App is one server instance.
type App struct {
	// Server exposes the services, for seeding and for tests.
	Server *httpapi.Server
	// Handler is what Serve serves. An entry point may wrap it beforehand.
	Handler http.Handler

	delivery liveDelivery
	// workers run in the background until their context ends.
	workers []func(context.Context) error
}

// New builds an App without starting anything.
func New(options Options) (*App, error) {
	townConfig, err := town.Load(options.Config.TownDirectory)
	if err != nil {
		return nil, err
	}
	catalog, err := wording.Load(options.Config.TownDirectory, townConfig)
	if err != nil {
		return nil, err
	}
	files, err := filestore.Open(options.Config.StorageDirectory)
	if err != nil {
		return nil, err
	}
	server := newServer(options, townConfig, catalog, files)
	if err := addFeedServices(server, options.Config); err != nil {
		return nil, err
	}
	if err := addCodeSender(server, options); err != nil {
		return nil, err
	}
	delivery := addLiveDelivery(server, options.Config)
	addStateMetrics(server)

	handler, err := server.NewHandler()
	if err != nil {
		return nil, err
	}
	runner, err := jobs.NewRunner(options.Config.RedisURL, options.DB, listPeriodicTasks(server))
	if err != nil {
		return nil, err
	}
	workers := []func(context.Context) error{delivery.run, runner.Run}
	if codeSender := server.Staff.CodeSender; codeSender != nil {
		workers = append(workers, codeSender.Run)
	}
	return &App{Server: server, Handler: handler, delivery: delivery, workers: workers}, nil
}

func newServer(options Options, townConfig town.Config, catalog *wording.Catalog, files *filestore.Store) *httpapi.Server {
	db, now := options.DB, options.Now
	cache := responsecache.New(now)
	changes := &change.Bus{}
	changes.OnLocalChange(func(...change.Resource) { cache.Invalidate() })

	registry := metrics.NewRegistry()
	outbox := push.NewOutbox(db, registry.ObserveSender(options.PushSender), now)
	broadcasts := &broadcast.Service{DB: db, Changes: changes, Outbox: outbox, Files: files, Now: now}
	shelters := &shelter.Service{Town: townConfig, Changes: changes, Now: now}
	orders := &evacuation.Service{
		Town: townConfig, Wording: catalog, Broadcasts: broadcasts, Shelters: shelters,
		Outbox: outbox, Changes: changes, Now: now,
	}

	return &httpapi.Server{
		DB:             db,
		Cache:          cache,
		Changes:        changes,
		Files:          files,
		Metrics:        registry,
		Outbox:         outbox,
		Town:           townConfig,
		TrustedProxies: options.Config.TrustedProxies,
		Now:            now,

		Analytics:  analytics.NewService(db, now),
		Broadcasts: broadcasts,
		HazardMaps: &hazardmap.Service{DB: db, Files: files, Changes: changes, Now: now},
		Orders:     orders,
		Shelters:   shelters,
		Staff:      &staff.Service{DB: db, JWTSecret: []byte(options.Config.JWTSecret), Now: now},
		Wording:    catalog,
	}
}

// Close releases what New opened.
func (a *App) Close() {
	a.Server.Weather.Close()
	a.Server.Outages.Close()
	if err := a.Server.Files.Close(); err != nil {
		slog.Warn("cannot close the storage directory", "error", err)
	}
}

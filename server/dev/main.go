// Command dev runs the server for development and end-to-end tests. It
// creates, migrates and seeds the database and injects the stand-ins. Run it
// from server/.
package main

import (
	"context"
	"flag"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"

	"machikoe/server/internal/app"
	"machikoe/server/internal/push"
)

func main() {
	seedName := flag.String("seed", seedSample, "`data` for an empty database: sample, or minimal (no broadcasts)")
	isTemporary := flag.Bool("temporary", false, "use a new database and storage directory, and delete them at exit")
	flag.Parse()

	if err := run(*seedName, *isTemporary); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(seedName string, isTemporary bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	var environment environment
	defer environment.close()
	if err := environment.open(ctx, isTemporary); err != nil {
		return err
	}

	mailbox := &mailbox{output: os.Stdout}
	application, err := app.New(app.Options{
		Config:     environment.config,
		DB:         environment.db,
		PushSender: push.WebSocketSender{DB: environment.db},
		Mailer:     mailbox,
		Now:        time.Now,
	})
	if err != nil {
		return err
	}
	defer application.Close()
	if err := seedIfEmpty(ctx, application.Server, seedName, environment.config.TownDirectory); err != nil {
		return err
	}

	feedScenarios := scenarios{feeds: environment.feeds, server: application.Server}
	if err := feedScenarios.apply(ctx, scenarioNoWarnings); err != nil {
		return err
	}

	devRoutes := chi.NewRouter()
	devRoutes.Method(http.MethodPost, "/scenario", feedScenarios)
	devRoutes.Method(http.MethodGet, "/mail", mailbox)
	application.Handler = newHandler(application.Handler, devRoutes)

	listener, err := net.Listen("tcp", environment.config.ListenAddress)
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}
	fmt.Printf("listening on http://%s\n", listener.Addr())
	return application.Serve(ctx, listener)
}

// newHandler adds devRoutes under /dev/, and CORS for the browser preview.
func newHandler(apiHandler, devRoutes http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", apiHandler)
	mux.Handle("/dev/", http.StripPrefix("/dev", devRoutes))

	return cors.Handler(cors.Options{
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"ETag", "X-Stale-Since", "Retry-After", "Date", "Content-Range"},
		MaxAge:         int(time.Hour.Seconds()),
	})(mux)
}

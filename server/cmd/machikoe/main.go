// Command machikoe is the production server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"machikoe/server/internal/postgres"
)

const usage = `Usage: machikoe COMMAND

  serve                           Run the server until SIGINT or SIGTERM
  migrate                         Apply the pending database migrations
  create-admin --email ADDRESS    Create an admin
  reset-password --email ADDRESS  Set an account's password and end its sessions
  revoke-notifications            After a restore: cancel every pending or listed notification

create-admin and reset-password read the password from standard input.
Settings are environment variables; see .env.example.`

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "machikoe:", err)
		os.Exit(1)
	}
}

func run(args []string) error {
	if len(args) == 0 {
		return fmt.Errorf("missing command\n\n%s", usage)
	}
	switch command := args[0]; command {
	case "serve":
		ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
		defer stop()
		return serve(ctx)
	case "migrate":
		return migrate(context.Background())
	case "create-admin":
		return createAdmin(context.Background(), args[1:], os.Stdin)
	case "reset-password":
		return resetPassword(context.Background(), args[1:], os.Stdin)
	case "revoke-notifications":
		return revokeNotifications(context.Background())
	case "help", "-h", "--help":
		fmt.Println(usage)
		return nil
	default:
		return fmt.Errorf("unknown command %q\n\n%s", command, usage)
	}
}

func migrate(ctx context.Context) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()

	if err := db.Migrate(ctx); err != nil {
		return err
	}
	fmt.Println("The database is up to date.")
	return nil
}

// openDatabase serves the commands that need no setting but DATABASE_URL.
func openDatabase(ctx context.Context) (*postgres.DB, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return nil, errors.New("DATABASE_URL is not set")
	}
	return postgres.Open(ctx, databaseURL)
}

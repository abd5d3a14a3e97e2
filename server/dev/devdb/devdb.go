// Package devdb creates and drops the databases of the dev server and the benchmark.
package devdb

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/postgres"
)

// NewTemporaryURL returns databaseURL with a random database name.
func NewTemporaryURL(databaseURL string) (string, error) {
	temporaryURL, _, err := replaceDatabaseName(databaseURL, "machikoe_temporary_"+strings.ToLower(rand.Text()))
	return temporaryURL, err
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	maintenanceDB, name, err := openMaintenanceDatabase(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer maintenanceDB.Close()

	var exists bool
	err = maintenanceDB.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = maintenanceDB.Exec(ctx, `CREATE DATABASE `+pgx.Identifier{name}.Sanitize()+` TEMPLATE template0 ENCODING 'UTF8'`)
	if err != nil {
		return fmt.Errorf("create database %q (DATABASE_URL): %w", name, err)
	}
	return nil
}

// Drop drops the database that databaseURL names and ends its connections.
func Drop(ctx context.Context, databaseURL string) error {
	maintenanceDB, name, err := openMaintenanceDatabase(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer maintenanceDB.Close()

	_, err = maintenanceDB.Exec(ctx, `DROP DATABASE IF EXISTS `+pgx.Identifier{name}.Sanitize()+` WITH (FORCE)`)
	return err
}

// openMaintenanceDatabase connects to the "postgres" database on the server of
// databaseURL, and returns the name of the database in databaseURL.
func openMaintenanceDatabase(ctx context.Context, databaseURL string) (*postgres.DB, string, error) {
	maintenanceURL, name, err := replaceDatabaseName(databaseURL, "postgres")
	if err != nil {
		return nil, "", err
	}
	db, err := postgres.Open(ctx, maintenanceURL)
	return db, name, err
}

func replaceDatabaseName(databaseURL, name string) (newURL, oldName string, err error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return "", "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	oldName = strings.TrimPrefix(parsed.Path, "/")
	parsed.Path = "/" + name
	return parsed.String(), oldName, nil
}

package main

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"

	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/postgres"
)

const (
	seedSample  = "sample"
	seedMinimal = "minimal"

	devDirectory = "../dev"
)

// seedStep adds one subject's data through the same services that staff use.
type seedStep func(ctx context.Context, tx *postgres.Tx, server *httpapi.Server) error

func listSeedSteps(seedName, townDirectory string) ([]seedStep, error) {
	steps := []seedStep{seedLogins, newShelterSeed(townDirectory), seedHazardMaps}
	switch seedName {
	case seedMinimal:
		return steps, nil
	case seedSample:
		return append(steps, seedBroadcasts), nil
	default:
		return nil, fmt.Errorf("-seed must be %s or %s, got %q", seedSample, seedMinimal, seedName)
	}
}

// seedIfEmpty runs every step in one transaction, unless the database already
// has an account.
func seedIfEmpty(ctx context.Context, server *httpapi.Server, seedName, townDirectory string) error {
	steps, err := listSeedSteps(seedName, townDirectory)
	if err != nil {
		return err
	}
	return server.DB.InTx(ctx, func(tx *postgres.Tx) error {
		var isSeeded bool
		if err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM staff_users)`).Scan(&isSeeded); err != nil || isSeeded {
			return err
		}
		for _, runStep := range steps {
			if err := runStep(ctx, tx, server); err != nil {
				return fmt.Errorf("seed database: %w", err)
			}
		}
		return nil
	})
}

// getSeedPath returns the path of a file in dev/seed/.
func getSeedPath(name string) string {
	return filepath.Join(devDirectory, "seed", name)
}

func readJSONFile(path string, destination any) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, destination); err != nil {
		return fmt.Errorf("parse %s: %w", path, err)
	}
	return nil
}

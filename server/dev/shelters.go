package main

import (
	"context"
	"path/filepath"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/hazardmap"
	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/shelter"
)

// newShelterSeed stores the app's bundled snapshot under the same ids, so that a favourite
// which was starred offline matches the server's shelter.
func newShelterSeed(townDirectory string) seedStep {
	return func(ctx context.Context, tx *postgres.Tx, server *httpapi.Server) error {
		var snapshot struct{ Items []shelter.Entry }
		if err := readJSONFile(filepath.Join(townDirectory, "shelters.json"), &snapshot); err != nil {
			return err
		}
		auditEntry := audit.Entry{Actor: audit.CommandLineActor, Action: shelter.ActionImport, Summary: "shelters.json"}
		return server.Shelters.SaveAll(ctx, tx, snapshot.Items, auditEntry)
	}
}

func seedHazardMaps(ctx context.Context, tx *postgres.Tx, server *httpapi.Server) error {
	if err := seedHazardMap(ctx, tx, server, hazardmap.Landslide, "hazard-map-landslide.pdf"); err != nil {
		return err
	}
	return seedHazardMap(ctx, tx, server, hazardmap.Earthquake, "hazard-map-earthquake.png")
}

func seedHazardMap(ctx context.Context, tx *postgres.Tx, server *httpapi.Server, kind hazardmap.Kind, fileName string) error {
	upload, err := stageSeedFile(server.Files, fileName, hazardmap.MaxFileBytes)
	if err != nil {
		return err
	}
	defer upload.Close()
	_, err = server.HazardMaps.Publish(ctx, tx, audit.CommandLineActor, kind, upload)
	return err
}

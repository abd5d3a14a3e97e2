// Package shelterimport merges the shelter list that a town already publishes into the stored
// shelters. docs/shelter-import.md describes the formats and the rules.
package shelterimport

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/shelter"
)

// Preview reports what Apply would do now.
func Preview(ctx context.Context, querier postgres.Querier, file File) (Report, error) {
	foldedNames := map[string]bool{}
	for _, record := range file.records {
		foldedNames[foldText(record.nameJa)] = true
	}
	stored, err := shelter.ListByName(ctx, querier, func(nameJa string) bool { return foldedNames[foldText(nameJa)] })
	if err != nil {
		return Report{}, err
	}
	return Plan(file, stored), nil
}

// Apply saves the additions and updates of file in tx. If there are none, it writes nothing.
func Apply(ctx context.Context, tx *postgres.Tx, actor audit.Actor, shelters *shelter.Service, file File) (Report, error) {
	if err := shelter.LockForWrite(ctx, tx); err != nil {
		return Report{}, err
	}
	report, err := Preview(ctx, tx, file)
	if err != nil {
		return Report{}, err
	}

	var entries []shelter.Entry
	for _, row := range report.Rows {
		switch row.Action {
		case ActionAdd:
			entries = append(entries, shelter.Entry{ID: uuid.New(), Details: *row.Details})
		case ActionUpdate:
			// A district that has left town.json would fail validation, and with it the whole file.
			if id := row.Details.DistrictID; id != nil && !shelters.Town.HasDistrict(*id) {
				row.Details.DistrictID = nil
			}
			entries = append(entries, shelter.Entry{ID: row.ShelterID, Details: *row.Details})
		}
	}
	if len(entries) == 0 {
		return report, nil
	}
	summary := fmt.Sprintf("追加%d件、更新%d件", report.CountRows(ActionAdd), report.CountRows(ActionUpdate))
	return report, shelters.SaveAll(ctx, tx, entries, audit.Entry{Actor: actor, Action: shelter.ActionImport, Summary: summary})
}

package main

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/evacuation"
	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/shelter"
)

const typhoonOrderLevel = 4

// listTyphoonDistrictIDs returns the town's first, third and fifth district, where it has them.
func listTyphoonDistrictIDs(server *httpapi.Server) []string {
	var ids []string
	for index := 0; index < min(len(server.Town.Districts), 5); index += 2 {
		ids = append(ids, server.Town.Districts[index].ID)
	}
	return ids
}

// issueTyphoonOrder issues a landslide order and opens shelters, unless that order is active.
func issueTyphoonOrder(ctx context.Context, server *httpapi.Server) error {
	return server.DB.InTx(ctx, func(tx *postgres.Tx) error {
		state, err := evacuation.LoadState(ctx, tx)
		if err != nil {
			return err
		}
		districtIDs := slices.DeleteFunc(listTyphoonDistrictIDs(server), func(id string) bool {
			return state.GetLevel(shelter.Landslide, id) >= typhoonOrderLevel
		})
		shelterIDs, err := listTyphoonShelterIDs(ctx, tx, server)
		if err != nil || len(districtIDs) == 0 {
			return err
		}
		_, err = server.Orders.Execute(ctx, tx, audit.CommandLineActor, evacuation.Command{
			Kind: evacuation.Issue, Level: typhoonOrderLevel, Hazard: shelter.Landslide,
			DistrictIDs: districtIDs, ShelterIDs: shelterIDs,
		})
		return err
	})
}

// liftTyphoonOrder undoes issueTyphoonOrder. Orders that staff issued stay active.
func liftTyphoonOrder(ctx context.Context, server *httpapi.Server) error {
	return server.DB.InTx(ctx, func(tx *postgres.Tx) error {
		districtIDs, err := listScenarioOrderDistrictIDs(ctx, tx)
		if err != nil || len(districtIDs) == 0 {
			return err
		}
		command := evacuation.Command{Kind: evacuation.Lift, Hazard: shelter.Landslide, DistrictIDs: districtIDs}
		if _, err := server.Orders.Execute(ctx, tx, audit.CommandLineActor, command); err != nil {
			return err
		}

		shelterIDs, err := listTyphoonShelterIDs(ctx, tx, server)
		if err != nil || len(shelterIDs) == 0 {
			return err
		}
		_, err = server.Shelters.SetStatus(ctx, tx, audit.CommandLineActor, shelter.StatusInput{ShelterIDs: shelterIDs})
		return err
	})
}

// listScenarioOrderDistrictIDs recognises the scenario's orders by their audit entry, which has no actor.
func listScenarioOrderDistrictIDs(ctx context.Context, tx *postgres.Tx) ([]string, error) {
	state, err := evacuation.LoadState(ctx, tx)
	if err != nil {
		return nil, err
	}
	var districtIDs []string
	for _, order := range state.ListOrders() {
		var isFromScenario bool
		err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM audit_log WHERE subject_id = $1 AND actor_email = '')`,
			order.BroadcastID.String()).Scan(&isFromScenario)
		if err != nil {
			return nil, err
		}
		if isFromScenario {
			districtIDs = append(districtIDs, order.DistrictIDs...)
		}
	}
	return districtIDs, nil
}

func listTyphoonShelterIDs(ctx context.Context, tx *postgres.Tx, server *httpapi.Server) ([]uuid.UUID, error) {
	shelters, err := shelter.List(ctx, tx)
	var ids []uuid.UUID
	for _, candidate := range shelters {
		isInOrderArea := candidate.DistrictID != nil && slices.Contains(listTyphoonDistrictIDs(server), *candidate.DistrictID)
		if isInOrderArea && candidate.Type == shelter.TypeShelter && candidate.IsSuitableFor(shelter.Landslide) {
			ids = append(ids, candidate.ID)
		}
	}
	return ids, err
}

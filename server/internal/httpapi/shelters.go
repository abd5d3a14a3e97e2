package httpapi

import (
	"context"
	"net/http"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/responsecache"
	"machikoe/server/internal/shelter"
)

func (s *Server) ListShelters(w http.ResponseWriter, r *http.Request) {
	s.servePublic(w, r, responsecache.Key{Name: "shelters"}, func(ctx context.Context) (any, error) {
		shelters, err := shelter.List(ctx, s.DB)
		return api.ShelterList{Items: mapSlice(shelters, toAPIShelter)}, err
	})
}

func (s *Server) CreateShelter(w http.ResponseWriter, r *http.Request, _ api.CreateShelterParams) {
	var body api.ShelterInput
	if !readJSON(w, r, &body) {
		return
	}
	s.serveWrite(w, r, http.StatusCreated, body, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		created, err := s.Shelters.Create(ctx, tx, actor, toShelterDetails(body))
		return toAPIShelter(created), err
	})
}

func (s *Server) UpdateShelter(w http.ResponseWriter, r *http.Request, id api.ID) {
	var body api.ShelterUpdate
	if !readJSON(w, r, &body) {
		return
	}
	entry := shelter.Entry{ID: id, Details: toShelterDetails(api.ShelterInput{
		NameJa: body.NameJa, NameKana: body.NameKana, Names: body.Names, AddressJa: body.AddressJa,
		DistrictID: body.DistrictID, Type: body.Type, Designations: body.Designations, Lat: body.Lat, Lon: body.Lon,
		Capacity: body.Capacity, Hazards: body.Hazards, Facilities: body.Facilities,
	})}
	s.serveWrite(w, r, http.StatusOK, body, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		updated, err := s.Shelters.Update(ctx, tx, actor, entry, body.Version)
		return toAPIShelter(updated), err
	})
}

func (s *Server) DeleteShelter(w http.ResponseWriter, r *http.Request, id api.ID) {
	s.serveWrite(w, r, http.StatusNoContent, nil, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		return nil, s.Shelters.Delete(ctx, tx, actor, id)
	})
}

func (s *Server) SetShelterStatus(w http.ResponseWriter, r *http.Request) {
	var body api.ShelterStatusInput
	if !readJSON(w, r, &body, "isOpen") {
		return
	}
	input := shelter.StatusInput{ShelterIDs: body.ShelterIds, IsOpen: body.IsOpen, Occupancy: (*shelter.Occupancy)(body.Occupancy)}
	s.serveWrite(w, r, http.StatusOK, body, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		shelters, err := s.Shelters.SetStatus(ctx, tx, actor, input)
		return api.ShelterList{Items: mapSlice(shelters, toAPIShelter)}, err
	})
}

func toShelterDetails(input api.ShelterInput) shelter.Details {
	return shelter.Details{
		NameJa:       input.NameJa,
		NameKana:     input.NameKana,
		Names:        convertNameKeys[language.Code](input.Names),
		AddressJa:    input.AddressJa,
		DistrictID:   input.DistrictID,
		Type:         shelter.Type(input.Type),
		Designations: convertStrings[shelter.Designation](input.Designations),
		Lat:          input.Lat,
		Lon:          input.Lon,
		Capacity:     input.Capacity,
		Hazards:      convertStrings[shelter.Hazard](input.Hazards),
		Facilities:   convertStrings[shelter.Facility](input.Facilities),
	}
}

func toAPIShelterInput(details shelter.Details) api.ShelterInput {
	return api.ShelterInput{
		NameJa:       details.NameJa,
		NameKana:     details.NameKana,
		Names:        convertNameKeys[string](details.Names),
		AddressJa:    details.AddressJa,
		DistrictID:   details.DistrictID,
		Type:         api.ShelterType(details.Type),
		Designations: convertStrings[api.ShelterDesignation](details.Designations),
		Lat:          details.Lat,
		Lon:          details.Lon,
		Capacity:     details.Capacity,
		Hazards:      convertStrings[api.Hazard](details.Hazards),
		Facilities:   convertStrings[api.ShelterFacility](details.Facilities),
	}
}

func toAPIShelter(stored shelter.Shelter) api.Shelter {
	input := toAPIShelterInput(stored.Details)
	return api.Shelter{
		NameJa: input.NameJa, NameKana: input.NameKana, Names: input.Names, AddressJa: input.AddressJa,
		DistrictID: input.DistrictID, Type: input.Type, Designations: input.Designations, Lat: input.Lat, Lon: input.Lon,
		Capacity: input.Capacity, Hazards: input.Hazards, Facilities: input.Facilities,

		ID:              stored.ID,
		IsOpen:          stored.IsOpen,
		Occupancy:       (*api.ShelterOccupancy)(stored.Occupancy),
		StatusUpdatedAt: stored.StatusUpdatedAt,
		UpdatedAt:       stored.UpdatedAt,
		Version:         stored.Version,
	}
}

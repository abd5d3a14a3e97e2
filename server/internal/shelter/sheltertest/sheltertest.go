// Package sheltertest builds and stores shelters for tests.
package sheltertest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/change"
	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/town/towntest"
)

// BuildDetails returns a valid shelter in the sample town that suits every hazard.
func BuildDetails() shelter.Details {
	return shelter.Details{
		NameJa:       "若葉小学校",
		NameKana:     "わかばしょうがっこう",
		Names:        map[language.Code]string{language.English: "Wakaba Elementary School"},
		AddressJa:    "若葉町大字本町79番地3",
		DistrictID:   new("honmachi"),
		Type:         shelter.TypeShelter,
		Designations: []shelter.Designation{shelter.EmergencySite, shelter.ResidentialShelter},
		Lat:          36.05,
		Lon:          138.82,
		Capacity:     new(480),
		Hazards:      []shelter.Hazard{shelter.Flood, shelter.Landslide, shelter.Earthquake},
		Facilities:   []shelter.Facility{"stepFree"},
	}
}

// Create stores details as a closed shelter.
func Create(t testing.TB, db *postgres.DB, details shelter.Details) shelter.Shelter {
	t.Helper()
	service := &shelter.Service{Town: towntest.Load(t), Changes: &change.Bus{}, Now: time.Now}
	var created shelter.Shelter
	require.NoError(t, db.InTx(t.Context(), func(tx *postgres.Tx) (err error) {
		created, err = service.Create(t.Context(), tx, audit.CommandLineActor, details)
		return err
	}))
	return created
}

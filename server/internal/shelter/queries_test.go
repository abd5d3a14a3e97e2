package shelter_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/shelter"
	"machikoe/server/internal/shelter/sheltertest"
)

func TestListOpenOrSelected_OmitsOtherClosedShelters(t *testing.T) {
	f := newFixture(t)
	open, selected := f.addShelter(), f.addShelter()
	f.addShelter()
	require.NoError(t, f.setStatus(true, nil, open.ID))

	shelters, err := shelter.ListOpenOrSelected(t.Context(), f.db, []uuid.UUID{selected.ID})

	require.NoError(t, err)
	assert.ElementsMatch(t, []shelter.Shelter{f.get(open.ID), selected}, shelters)
}

func TestListByName_ReturnsEveryShelterWithMatchingName(t *testing.T) {
	f := newFixture(t)
	first, second := f.addShelter(), f.addShelter()
	other := sheltertest.BuildDetails()
	other.NameJa = "若葉中学校"
	sheltertest.Create(t, f.db, other)

	shelters, err := shelter.ListByName(t.Context(), f.db, func(nameJa string) bool { return nameJa == first.NameJa })

	require.NoError(t, err)
	assert.ElementsMatch(t, []shelter.Shelter{first, second}, shelters)
}

func TestListByIDs_ReturnsRepeatedShelterOnce(t *testing.T) {
	f := newFixture(t)
	stored := f.addShelter()

	shelters, err := shelter.ListByIDs(t.Context(), f.db, []uuid.UUID{stored.ID, stored.ID})

	require.NoError(t, err)
	assert.Len(t, shelters, 1)
}

func TestListByIDs_KeepsTheOrderAndOmitsUnknownIDs(t *testing.T) {
	f := newFixture(t)
	first, second := f.addShelter(), f.addShelter()

	shelters, err := shelter.ListByIDs(t.Context(), f.db, []uuid.UUID{second.ID, uuid.New(), first.ID})

	require.NoError(t, err)
	assert.Equal(t, []shelter.Shelter{second, first}, shelters)
}

package shelter_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/shelter"
)

func (f *fixture) setStatus(isOpen bool, occupancy *shelter.Occupancy, ids ...uuid.UUID) error {
	return f.db.InTx(f.t.Context(), func(tx *postgres.Tx) error {
		_, err := f.service.SetStatus(f.t.Context(), tx, actor, shelter.StatusInput{ShelterIDs: ids, IsOpen: isOpen, Occupancy: occupancy})
		return err
	})
}

func TestSetStatus_OpensOnlyTheGivenShelters(t *testing.T) {
	f := newFixture(t)
	first, second, other := f.addShelter(), f.addShelter(), f.addShelter()

	require.NoError(t, f.setStatus(true, nil, first.ID, second.ID))

	assert.True(t, f.get(first.ID).IsOpen)
	assert.True(t, f.get(second.ID).IsOpen)
	assert.False(t, f.get(other.ID).IsOpen)
}

func TestSetStatus_ClosingClearsOccupancy(t *testing.T) {
	f := newFixture(t)
	id := f.addShelter().ID
	require.NoError(t, f.setStatus(true, new(shelter.Full), id))

	require.NoError(t, f.setStatus(false, new(shelter.Full), id))

	assert.Nil(t, f.get(id).Occupancy)
}

func TestSetStatus_OpeningAgainKeepsOccupancyAndItsTime(t *testing.T) {
	f := newFixture(t)
	id, reportedAt := f.addShelter().ID, f.now
	require.NoError(t, f.setStatus(true, new(shelter.Full), id))
	f.now = f.now.Add(time.Hour)

	require.NoError(t, f.setStatus(true, nil, id))

	assert.Equal(t, new(shelter.Full), f.get(id).Occupancy)
	assert.WithinDuration(t, reportedAt, *f.get(id).StatusUpdatedAt, 0)
}

func TestSetStatus_RepeatingAnOccupancyRenewsItsTime(t *testing.T) {
	f := newFixture(t)
	id := f.addShelter().ID
	require.NoError(t, f.setStatus(true, new(shelter.Crowded), id))
	f.now = f.now.Add(time.Hour)

	require.NoError(t, f.setStatus(true, new(shelter.Crowded), id))

	assert.WithinDuration(t, f.now, *f.get(id).StatusUpdatedAt, 0)
}

func TestSetStatus_ChangesNothingWhenOneShelterIsMissing(t *testing.T) {
	f := newFixture(t)
	id := f.addShelter().ID

	err := f.setStatus(true, nil, id, uuid.New())

	assert.Equal(t, "not_found", apperror.GetCode(err))
	assert.False(t, f.get(id).IsOpen)
}

func TestSetStatus_SurvivesAnEditThatBeganBeforeIt(t *testing.T) {
	f := newFixture(t)
	stored := f.addShelter()
	require.NoError(t, f.setStatus(true, nil, stored.ID))

	err := f.update(stored.Entry, stored.Version)

	require.NoError(t, err)
	assert.True(t, f.get(stored.ID).IsOpen)
}

func TestSetStatus_AuditsTheOccupancy(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.setStatus(true, new(shelter.Full), f.addShelter().ID))

	assert.Equal(t, "shelter.set_occupancy 若葉小学校（満員）", f.getLastAuditEntry())
}

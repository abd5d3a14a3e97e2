package shelterimport_test

import (
	"fmt"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/change"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/postgres/postgrestest"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/shelter/sheltertest"
	"machikoe/server/internal/shelterimport"
	"machikoe/server/internal/town/towntest"
)

type fixture struct {
	t       testing.TB
	db      *postgres.DB
	service *shelter.Service
}

func newFixture(t testing.TB) fixture {
	return fixture{t, postgrestest.NewDB(t), &shelter.Service{Town: towntest.Load(t), Changes: &change.Bus{}, Now: time.Now}}
}

func (f fixture) importFile(content string) error {
	file, err := shelterimport.Parse([]byte(content), box)
	if err != nil {
		return err
	}
	return f.db.InTx(f.t.Context(), func(tx *postgres.Tx) error {
		_, err := shelterimport.Apply(f.t.Context(), tx, audit.CommandLineActor, f.service, file)
		return err
	})
}

func (f fixture) listShelters() []shelter.Shelter {
	shelters, err := shelter.List(f.t.Context(), f.db)
	require.NoError(f.t, err)
	return shelters
}

func buildLargeFile() string {
	var content strings.Builder
	content.WriteString("名称,住所,緯度,経度,洪水,収容人数\n")
	for index := range shelterimport.MaxRowCount {
		fmt.Fprintf(&content, "第%d避難所,若葉町本町%d,36.05,138.82,1,%d\n", index, index, index)
	}
	return content.String()
}

func TestApply_SecondImportWritesNothing(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.importFile(nationalList))
	expected := f.listShelters()

	require.NoError(t, f.importFile(nationalList))

	assert.Equal(t, expected, f.listShelters())
}

func TestApply_KeepsStatusAndTranslations(t *testing.T) {
	f := newFixture(t)
	stored := sheltertest.Create(t, f.db, sheltertest.BuildDetails())
	require.NoError(t, f.db.InTx(t.Context(), func(tx *postgres.Tx) error {
		_, err := f.service.SetStatus(t.Context(), tx, audit.CommandLineActor,
			shelter.StatusInput{ShelterIDs: []uuid.UUID{stored.ID}, IsOpen: true, Occupancy: new(shelter.Full)})
		return err
	}))

	require.NoError(t, f.importFile(nationalList))

	updated := f.listShelters()[0]
	assert.Equal(t, new(2054), updated.Capacity)
	assert.Equal(t, new(shelter.Full), updated.Occupancy)
	assert.True(t, updated.IsOpen)
	assert.Equal(t, stored.Names, updated.Names)
}

func TestApply_UpdatesAShelterOfARemovedDistrict(t *testing.T) {
	f := newFixture(t)
	sheltertest.Create(t, f.db, sheltertest.BuildDetails())
	f.service.Town.Districts = f.service.Town.Districts[1:]

	require.NoError(t, f.importFile(nationalList))

	assert.Equal(t, new(2054), f.listShelters()[0].Capacity)
}

func TestApply_SavesNothingWhenOneWriteFails(t *testing.T) {
	f := newFixture(t)
	_, err := f.db.Exec(t.Context(), `ALTER TABLE shelters ADD CHECK (name_ja <> '楢戸公園')`)
	require.NoError(t, err)

	err = f.importFile(gsiEmergencySites)

	require.Error(t, err)
	assert.Empty(t, f.listShelters())
}

func TestApply_ConcurrentImportsAddEachShelterOnce(t *testing.T) {
	f := newFixture(t)
	var imports sync.WaitGroup

	for range 4 {
		imports.Go(func() { assert.NoError(t, f.importFile(gsiEmergencySites)) })
	}
	imports.Wait()

	assert.Len(t, f.listShelters(), 2)
}

func TestApply_ImportsTheMaximumRowCount(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.importFile(buildLargeFile()))

	assert.Len(t, f.listShelters(), shelterimport.MaxRowCount)
}

func BenchmarkApply_MaxRowCount(b *testing.B) {
	f, content := newFixture(b), buildLargeFile()
	for b.Loop() {
		_, err := f.db.Exec(b.Context(), `TRUNCATE shelters`)
		require.NoError(b, err)
		require.NoError(b, f.importFile(content))
	}
}

package shelter_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/change"
	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/postgres/postgrestest"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/shelter/sheltertest"
	"machikoe/server/internal/town/towntest"
)

var actor = audit.Actor{ID: uuid.New(), Email: "editor@example.org"}

type fixture struct {
	t         *testing.T
	db        *postgres.DB
	service   *shelter.Service
	now       time.Time
	announced []change.Resource
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, db: postgrestest.NewDB(t), now: time.Date(2026, 9, 1, 3, 0, 0, 0, time.UTC)}
	changes := &change.Bus{}
	changes.OnLocalChange(func(resources ...change.Resource) { f.announced = append(f.announced, resources...) })
	f.service = &shelter.Service{Town: towntest.Load(t), Changes: changes, Now: func() time.Time { return f.now }}
	return f
}

func (f *fixture) create(details shelter.Details) (created shelter.Shelter, err error) {
	err = f.db.InTx(f.t.Context(), func(tx *postgres.Tx) error {
		created, err = f.service.Create(f.t.Context(), tx, actor, details)
		return err
	})
	return created, err
}

func (f *fixture) update(entry shelter.Entry, version int) error {
	return f.db.InTx(f.t.Context(), func(tx *postgres.Tx) error {
		_, err := f.service.Update(f.t.Context(), tx, actor, entry, version)
		return err
	})
}

func (f *fixture) delete(id uuid.UUID) error {
	return f.db.InTx(f.t.Context(), func(tx *postgres.Tx) error {
		return f.service.Delete(f.t.Context(), tx, actor, id)
	})
}

func (f *fixture) addShelter() shelter.Shelter {
	return sheltertest.Create(f.t, f.db, sheltertest.BuildDetails())
}

func (f *fixture) get(id uuid.UUID) shelter.Shelter {
	stored, err := shelter.Get(f.t.Context(), f.db, id)
	require.NoError(f.t, err)
	return stored
}

func (f *fixture) getLastAuditEntry() (entry string) {
	require.NoError(f.t, f.db.QueryRow(f.t.Context(),
		`SELECT action || ' ' || summary FROM audit_log ORDER BY sequence_number DESC LIMIT 1`).Scan(&entry))
	return entry
}

func TestCreate_StoresAClosedShelter(t *testing.T) {
	f := newFixture(t)

	created, err := f.create(sheltertest.BuildDetails())

	require.NoError(t, err)
	assert.Equal(t, sheltertest.BuildDetails(), f.get(created.ID).Details)
	assert.False(t, created.IsOpen)
	assert.Nil(t, created.StatusUpdatedAt)
}

func TestCreate_IsAuditedAndAnnounced(t *testing.T) {
	f := newFixture(t)

	_, err := f.create(sheltertest.BuildDetails())

	require.NoError(t, err)
	assert.Equal(t, "shelter.create 若葉小学校", f.getLastAuditEntry())
	assert.Equal(t, []change.Resource{change.Shelters}, f.announced)
}

func TestCreate_TrimsTextAndDropsBlankTranslations(t *testing.T) {
	f := newFixture(t)
	details := sheltertest.BuildDetails()
	details.NameJa = "　若葉小学校 "
	details.Names = map[language.Code]string{language.English: " School ", language.French: " "}

	created, err := f.create(details)

	require.NoError(t, err)
	assert.Equal(t, "若葉小学校", created.NameJa)
	assert.Equal(t, map[language.Code]string{language.English: "School"}, created.Names)
}

func TestCreate_AcceptsBoundaryValues(t *testing.T) {
	f := newFixture(t)
	box := towntest.Load(t).BoundingBox
	for name, modify := range map[string]func(*shelter.Details){
		"capacity 0":       func(d *shelter.Details) { d.Capacity = new(0) },
		"maximum capacity": func(d *shelter.Details) { d.Capacity = new(shelter.MaxCapacity) },
		"unknown capacity": func(d *shelter.Details) { d.Capacity = nil },
		"longest name":     func(d *shelter.Details) { d.NameJa = strings.Repeat("𠮷", shelter.MaxTextLength) },
		"corner of town":   func(d *shelter.Details) { d.Lat, d.Lon = box.North, box.East },
		"nil collections":  func(d *shelter.Details) { d.Names, d.Designations, d.Hazards, d.Facilities = nil, nil, nil, nil },
	} {
		t.Run(name, func(t *testing.T) {
			details := sheltertest.BuildDetails()
			modify(&details)

			_, err := f.create(details)

			assert.NoError(t, err)
		})
	}
}

func TestCreate_NamesTheInvalidField(t *testing.T) {
	f := newFixture(t)
	for name, testCase := range map[string]struct {
		modify      func(*shelter.Details)
		field, code string
	}{
		"blank name":        {func(d *shelter.Details) { d.NameJa = "　" }, "nameJa", apperror.FieldRequired},
		"long name":         {func(d *shelter.Details) { d.NameJa = strings.Repeat("あ", shelter.MaxTextLength+1) }, "nameJa", apperror.FieldTooLong},
		"negative capacity": {func(d *shelter.Details) { d.Capacity = new(-1) }, "capacity", apperror.FieldOutOfRange},
		"large capacity":    {func(d *shelter.Details) { d.Capacity = new(shelter.MaxCapacity + 1) }, "capacity", apperror.FieldOutOfRange},
		"north of town":     {func(d *shelter.Details) { d.Lat = 36.2 }, "lat", shelter.FieldOutsideTown},
		"west of town":      {func(d *shelter.Details) { d.Lon = 138 }, "lon", shelter.FieldOutsideTown},
		"unknown district":  {func(d *shelter.Details) { d.DistrictID = new("elsewhere") }, "districtId", apperror.FieldInvalid},
		"unknown hazard":    {func(d *shelter.Details) { d.Hazards[0] = "tsunami" }, "hazards.0", apperror.FieldInvalid},
		"unknown language":  {func(d *shelter.Details) { d.Names["de"] = "Schule" }, "names.de", apperror.FieldInvalid},
	} {
		t.Run(name, func(t *testing.T) {
			details := sheltertest.BuildDetails()
			testCase.modify(&details)

			_, err := f.create(details)

			fields := apperror.GetFields(err)
			require.Len(t, fields, 1)
			assert.Equal(t, testCase.field, fields[0].Field)
			assert.Equal(t, testCase.code, fields[0].Code)
		})
	}
}

func TestUpdate_ReplacesDetailsAndIncrementsVersion(t *testing.T) {
	f := newFixture(t)
	stored := f.addShelter()
	stored.Capacity = nil

	require.NoError(t, f.update(stored.Entry, stored.Version))

	assert.Equal(t, stored.Details, f.get(stored.ID).Details)
	assert.Equal(t, stored.Version+1, f.get(stored.ID).Version)
}

func TestUpdate_RejectsAnOutdatedVersion(t *testing.T) {
	f := newFixture(t)
	stored := f.addShelter()
	require.NoError(t, f.update(stored.Entry, stored.Version))

	err := f.update(stored.Entry, stored.Version)

	assert.Equal(t, "version_conflict", apperror.GetCode(err))
}

func TestUpdate_DoesNotRecreateADeletedShelter(t *testing.T) {
	f := newFixture(t)
	stored := f.addShelter()
	require.NoError(t, f.delete(stored.ID))

	err := f.update(stored.Entry, stored.Version)

	assert.Equal(t, "not_found", apperror.GetCode(err))
}

func TestDelete_RemovesOnlyThatShelter(t *testing.T) {
	f := newFixture(t)
	deleted, kept := f.addShelter(), f.addShelter()

	require.NoError(t, f.delete(deleted.ID))

	shelters, err := shelter.List(t.Context(), f.db)
	require.NoError(t, err)
	assert.Equal(t, []shelter.Shelter{kept}, shelters)
}

package shelterimport

import (
	"cmp"
	"maps"
	"math"
	"reflect"
	"slices"
	"strconv"

	"machikoe/server/internal/language"
	"machikoe/server/internal/shelter"
)

const (
	matchRadiusMetres = 100
	metresPerDegree   = 111_195
)

// Plan compares file with the stored shelters and changes neither. A row and a shelter are the
// same place when their folded names are equal and they are at most 100 m apart.
func Plan(file File, stored []shelter.Shelter) Report {
	unmatchedByName := map[string][]*shelter.Entry{}
	for index := range stored {
		name := foldText(stored[index].NameJa)
		unmatchedByName[name] = append(unmatchedByName[name], &stored[index].Entry)
	}
	acceptedByName := map[string][]*record{}

	report := Report{IgnoredColumns: file.ignoredColumns, IgnoredSheets: file.ignoredSheets}
	for _, record := range file.records {
		row := Row{Number: record.rowNumber, NameJa: record.nameJa, Action: ActionSkip, Problems: record.problems}
		if record.isSkipped {
			report.Rows = append(report.Rows, row)
			continue
		}
		name := foldText(record.nameJa)
		if earlier := record.findDuplicate(acceptedByName[name]); earlier != nil {
			row.Problems = []Problem{{Code: ProblemDuplicate, Value: strconv.Itoa(earlier.rowNumber)}}
			report.Rows = append(report.Rows, row)
			continue
		}
		acceptedByName[name] = append(acceptedByName[name], &record)

		if index, isFound := record.findNearest(unmatchedByName[name]); isFound {
			row.planUpdate(record, *unmatchedByName[name][index])
			unmatchedByName[name] = slices.Delete(unmatchedByName[name], index, index+1)
		} else {
			row.Action = ActionAdd
			row.Details = new(record.applyTo(shelter.Details{NameJa: record.nameJa, Type: shelter.TypeShelter}))
		}
		report.Rows = append(report.Rows, row)
	}
	return report
}

func (r *Row) planUpdate(record record, stored shelter.Entry) {
	r.ShelterID, r.Details = stored.ID, new(record.applyTo(stored.Details))
	r.ChangedFields = listChangedFields(stored.Details, *r.Details)
	r.Action = ActionUnchanged
	if len(r.ChangedFields) > 0 {
		r.Action = ActionUpdate
	}
}

func (r *record) findDuplicate(earlierRecords []*record) *record {
	for _, earlier := range earlierRecords {
		if r.getDistanceMetres(earlier.lat, earlier.lon) <= matchRadiusMetres {
			return earlier
		}
	}
	return nil
}

func (r *record) findNearest(entries []*shelter.Entry) (nearestIndex int, isFound bool) {
	nearestMetres := math.Inf(1)
	for index, entry := range entries {
		if metres := r.getDistanceMetres(entry.Lat, entry.Lon); metres < nearestMetres {
			nearestIndex, nearestMetres = index, metres
		}
	}
	return nearestIndex, nearestMetres <= matchRadiusMetres
}

// getDistanceMetres uses a flat projection, whose error within 100 m is below a centimetre.
func (r *record) getDistanceMetres(lat, lon float64) float64 {
	return metresPerDegree * math.Hypot(lat-r.lat, (lon-r.lon)*math.Cos(r.lat*math.Pi/180))
}

// applyTo returns a copy of details with what the record states. Designations are only added,
// because each of GSI's two files knows only its own.
func (r *record) applyTo(details shelter.Details) shelter.Details {
	// GSI's two files place the same school metres apart. One of them has to win, or each
	// import would move it back.
	if !r.isFromResidentialList || !slices.Contains(details.Designations, shelter.EmergencySite) {
		details.Lat, details.Lon = r.lat, r.lon
	}
	details.NameKana = cmp.Or(r.nameKana, details.NameKana)
	details.AddressJa = cmp.Or(r.addressJa, details.AddressJa)
	if r.hasCapacity {
		details.Capacity = r.capacity
	}
	if r.englishName != "" && details.Names[language.English] == "" {
		names := map[language.Code]string{language.English: r.englishName}
		maps.Copy(names, details.Names)
		details.Names = names
	}
	for _, entry := range r.suitability {
		details.Hazards = setMembership(details.Hazards, entry.hazard, entry.isSuitable)
	}
	for _, designation := range r.designations {
		details.Designations = setMembership(details.Designations, designation, true)
	}
	return details
}

// setMembership returns values with or without value, and leaves its argument unchanged.
func setMembership[T comparable](values []T, value T, isMember bool) []T {
	index := slices.Index(values, value)
	switch {
	case isMember && index < 0:
		return append(slices.Clone(values), value)
	case !isMember && index >= 0:
		return slices.Concat(values[:index], values[index+1:])
	default:
		return values
	}
}

func listChangedFields(before, after shelter.Details) []string {
	var names []string
	for _, field := range []struct {
		name      string
		isChanged bool
	}{
		{"nameKana", before.NameKana != after.NameKana},
		{"names", !maps.Equal(before.Names, after.Names)},
		{"addressJa", before.AddressJa != after.AddressJa},
		{"designations", !slices.Equal(before.Designations, after.Designations)},
		{"lat", before.Lat != after.Lat},
		{"lon", before.Lon != after.Lon},
		{"capacity", !reflect.DeepEqual(before.Capacity, after.Capacity)},
		{"hazards", !slices.Equal(before.Hazards, after.Hazards)},
	} {
		if field.isChanged {
			names = append(names, field.name)
		}
	}
	return names
}

package shelter

import (
	"machikoe/server/internal/apperror"
	"machikoe/server/internal/language"
	"machikoe/server/internal/town"
	"machikoe/server/internal/validation"
)

// FieldOutsideTown is the field error of a coordinate outside the town's bounding box.
const FieldOutsideTown = "outside_town"

// normalizeDetails trims text, drops blank translations, and replaces nil collections, which
// pgx would store as NULL.
func normalizeDetails(details Details) Details {
	details.NameJa = validation.TrimText(details.NameJa)
	details.NameKana = validation.TrimText(details.NameKana)
	details.AddressJa = validation.TrimText(details.AddressJa)

	names := map[language.Code]string{}
	for code, name := range details.Names {
		if name = validation.TrimText(name); name != "" {
			names[code] = name
		}
	}
	details.Names = names
	details.Designations = append([]Designation{}, details.Designations...)
	details.Hazards = append([]Hazard{}, details.Hazards...)
	details.Facilities = append([]Facility{}, details.Facilities...)
	return details
}

// checkDetails returns an error that lists every invalid field.
func checkDetails(details Details, townConfig town.Config) error {
	err := validation.Check(details)
	fields := apperror.GetFields(err)

	box := townConfig.BoundingBox
	if !box.Contains(details.Lat, box.West) {
		fields = append(fields, apperror.FieldError{Field: "lat", Code: FieldOutsideTown})
	}
	if !box.Contains(box.South, details.Lon) {
		fields = append(fields, apperror.FieldError{Field: "lon", Code: FieldOutsideTown})
	}
	if details.DistrictID != nil && !townConfig.HasDistrict(*details.DistrictID) {
		fields = append(fields, apperror.FieldError{Field: "districtId", Code: apperror.FieldInvalid})
	}
	if len(fields) > 0 {
		return apperror.Invalid(fields...)
	}
	return err
}

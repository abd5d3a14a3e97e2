// Package shelter manages the town's shelters and disaster-response bases.
package shelter

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/language"
)

// The limits in the validate tags of Details.
const (
	MaxTextLength = 200
	MaxCapacity   = 10000
)

// Type separates places to evacuate to from the town's response bases.
type Type string

// The values of Type.
const (
	TypeShelter Type = "shelter"
	TypeBase    Type = "base"
)

// Designation is a legal designation under the Basic Act on Disaster Management.
type Designation string

// The values of Designation.
const (
	EmergencySite      Designation = "emergencySite"
	ResidentialShelter Designation = "residentialShelter"
	WelfareShelter     Designation = "welfareShelter"
)

// Hazard is a kind of disaster for which a shelter can be suitable.
type Hazard string

// The values of Hazard.
const (
	Flood      Hazard = "flood"
	Landslide  Hazard = "landslide"
	Earthquake Hazard = "earthquake"
)

// Facility is a value of ShelterFacility in openapi.yaml.
type Facility string

// Occupancy is how full an open shelter is.
type Occupancy string

// The values of Occupancy.
const (
	Available Occupancy = "available"
	Crowded   Occupancy = "crowded"
	Full      Occupancy = "full"
)

// Details is everything about a shelter that the editor and the import can change.
type Details struct {
	NameJa       string                   `json:"nameJa" validate:"required,text,max=200"`
	NameKana     string                   `json:"nameKana" validate:"text,max=200"`
	Names        map[language.Code]string `json:"names" validate:"dive,keys,language,ne=ja,endkeys,text,max=200"`
	AddressJa    string                   `json:"addressJa" validate:"text,max=200"`
	DistrictID   *string                  `json:"districtId"`
	Type         Type                     `json:"type" validate:"oneof=shelter base"`
	Designations []Designation            `json:"designations" validate:"unique,dive,oneof=emergencySite residentialShelter welfareShelter"`
	Lat          float64                  `json:"lat"`
	Lon          float64                  `json:"lon"`
	// Capacity is nil when unknown.
	Capacity   *int       `json:"capacity" validate:"omitnil,min=0,max=10000"`
	Hazards    []Hazard   `json:"hazards" validate:"unique,dive,oneof=flood landslide earthquake"`
	Facilities []Facility `json:"facilities" validate:"unique,dive,oneof=stepFree accessibleToilet pets generator"`
}

// Entry is a shelter without its status, as town/shelters.json holds it.
type Entry struct {
	ID uuid.UUID `json:"id"`
	Details
}

// Shelter is a stored shelter.
type Shelter struct {
	Entry
	// Version and UpdatedAt change with Details, not with the status.
	Version   int
	UpdatedAt time.Time

	IsOpen bool
	// Occupancy is nil when the shelter is closed or nobody has reported it.
	Occupancy *Occupancy
	// StatusUpdatedAt is nil until the first status change.
	StatusUpdatedAt *time.Time
}

// IsSuitableFor reports whether the shelter is designated for hazard.
func (d Details) IsSuitableFor(hazard Hazard) bool {
	return slices.Contains(d.Hazards, hazard)
}

// IsWelfareOnly reports whether admission is limited to people who need care.
func (d Details) IsWelfareOnly() bool {
	return slices.Contains(d.Designations, WelfareShelter)
}

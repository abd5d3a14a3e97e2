// Package town reads town.json, which holds everything specific to one town.
package town

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"machikoe/server/internal/language"
	"machikoe/server/internal/validation"
)

// TimeZone is Asia/Tokyo, which has no daylight saving time.
var TimeZone = time.FixedZone("JST", 9*60*60)

// Config is the part of town.json that the server uses.
type Config struct {
	Name        map[language.Code]string `json:"name" validate:"len=10,dive,keys,language,endkeys,required"`
	BoundingBox BoundingBox              `json:"boundingBox"`
	Districts   []District               `json:"districts" validate:"min=1,unique=ID,dive"`
	Weather     WeatherConfig            `json:"weather"`
	Outage      OutageConfig             `json:"outage"`
}

// BoundingBox is the town's extent in degrees.
type BoundingBox struct {
	West  float64 `json:"west" validate:"longitude"`
	South float64 `json:"south" validate:"latitude"`
	East  float64 `json:"east" validate:"longitude,gtfield=West"`
	North float64 `json:"north" validate:"latitude,gtfield=South"`
}

// District is a part of the town that an evacuation order can address.
type District struct {
	ID        string `json:"id" validate:"required"`
	NameJa    string `json:"nameJa" validate:"required"`
	NameKana  string `json:"nameKana" validate:"required"`
	NameLatin string `json:"nameLatin" validate:"required"`
}

// WeatherConfig identifies the town at the Japan Meteorological Agency.
type WeatherConfig struct {
	OfficeCode string   `json:"officeCode" validate:"number,len=6"`
	AreaCodes  []string `json:"areaCodes" validate:"min=1,dive,number,len=7"`
}

// OutageConfig identifies the town at its electricity company.
type OutageConfig struct {
	// Provider is empty for a town whose company publishes no readable feed.
	Provider               string `json:"provider"`
	MunicipalityCode       string `json:"municipalityCode" validate:"required_with=Provider,omitempty,number,len=5"`
	SourceURL              string `json:"sourceUrl" validate:"http_url"`
	RefreshIntervalMinutes int    `json:"refreshIntervalMinutes" validate:"min=5"`
	IsPollingEnabled       bool   `json:"isPollingEnabled"`
}

// Load reads and validates town.json in directory.
func Load(directory string) (Config, error) {
	path := filepath.Join(directory, "town.json")
	content, err := os.ReadFile(path)
	if err != nil {
		return Config{}, fmt.Errorf("read town configuration (TOWN_DIRECTORY): %w", err)
	}

	var config Config
	if err := json.Unmarshal(content, &config); err != nil {
		return Config{}, fmt.Errorf("parse %s: %w", path, err)
	}
	if err := validation.Check(config); err != nil {
		return Config{}, fmt.Errorf("validate %s: %w", path, err)
	}
	return config, nil
}

// FindDistrict returns the district with the given id.
func (c Config) FindDistrict(id string) (District, bool) {
	for _, district := range c.Districts {
		if district.ID == id {
			return district, true
		}
	}
	return District{}, false
}

// HasDistrict reports whether a district has the given id.
func (c Config) HasDistrict(id string) bool {
	_, exists := c.FindDistrict(id)
	return exists
}

// Contains reports whether the point lies inside the box or on its edge.
func (b BoundingBox) Contains(lat, lon float64) bool {
	return b.South <= lat && lat <= b.North && b.West <= lon && lon <= b.East
}

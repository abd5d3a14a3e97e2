package wording

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"machikoe/server/internal/language"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/town"
)

// listLimits caps the names in a list; the rest becomes "and N more".
type listLimits struct {
	shelterCount int
	// districtCount never applies to the districts that a broadcast addresses.
	districtCount int
}

// listLimitSteps are tried in order until a text fits.
var listLimitSteps = []listLimits{
	{shelterCount: 5, districtCount: math.MaxInt},
	{shelterCount: 5, districtCount: 3},
	{shelterCount: 5, districtCount: 1},
	{shelterCount: 1, districtCount: 1},
}

var languagesWithKanji = []language.Code{language.Japanese, language.SimplifiedChinese, language.TraditionalChinese}

// values maps placeholder names to their text.
type values map[string]string

// renderer formats the messages of one language.
type renderer struct {
	language language.Code
	town     town.Config
	messages map[string]string
	limits   listLimits
}

// format substitutes in one pass, so a name that contains braces stays as it is.
func (r renderer) format(key string, values values) string {
	return placeholderPattern.ReplaceAllStringFunc(r.messages[key], func(placeholder string) string {
		return values[strings.Trim(placeholder, "{}")]
	})
}

func (r renderer) formatSpeaker() string {
	return r.format("speaker", values{"town": r.town.Name[r.language]})
}

func (r renderer) formatList(names []string, maxCount int) string {
	if len(names) <= maxCount {
		return strings.Join(names, r.messages["list.separator"])
	}
	return r.format("list.overflow", values{
		"names": r.formatList(names[:maxCount], maxCount),
		"count": strconv.Itoa(len(names) - maxCount),
	})
}

func (r renderer) formatShelters(shelters []shelter.Shelter) string {
	names := make([]string, len(shelters))
	for index, listed := range shelters {
		names[index] = cmp.Or(listed.Names[r.language], listed.NameJa)
	}
	return r.formatList(names, r.limits.shelterCount)
}

// formatEveryDistrict names each district, also when they make up the whole town.
func (r renderer) formatEveryDistrict(districtIDs []string) string {
	names := r.formatList(r.listDistrictNames(districtIDs), math.MaxInt)
	if r.isWholeTown(districtIDs) {
		return r.format("list.wholeTownWithDistricts", values{"districts": names})
	}
	return names
}

// formatDistricts says "whole town" in place of the names, and may shorten the list.
func (r renderer) formatDistricts(districtIDs []string) string {
	if r.isWholeTown(districtIDs) {
		return r.messages["list.wholeTown"]
	}
	return r.formatList(r.listDistrictNames(districtIDs), r.limits.districtCount)
}

// listDistrictNames returns the names in the order of town.json. A district that
// was removed from it is listed by id, so that its order can still be lifted.
func (r renderer) listDistrictNames(districtIDs []string) []string {
	var names []string
	for _, district := range r.town.Districts {
		if slices.Contains(districtIDs, district.ID) {
			names = append(names, r.getDistrictName(district))
		}
	}
	for _, id := range districtIDs {
		if !r.town.HasDistrict(id) {
			names = append(names, id)
		}
	}
	return names
}

func (r renderer) getDistrictName(district town.District) string {
	if slices.Contains(languagesWithKanji, r.language) {
		return district.NameJa
	}
	return district.NameLatin
}

func (r renderer) listDistrictIDs() []string {
	ids := make([]string, len(r.town.Districts))
	for index, district := range r.town.Districts {
		ids[index] = district.ID
	}
	return ids
}

func (r renderer) isWholeTown(districtIDs []string) bool {
	return !slices.ContainsFunc(r.town.Districts, func(district town.District) bool {
		return !slices.Contains(districtIDs, district.ID)
	})
}

func (r renderer) formatDateTime(instant time.Time) string {
	local := instant.In(town.TimeZone)
	return r.format("dateTime.format", values{
		"weekday": r.messages[getWeekdayKey(local.Weekday())],
		"month":   r.messages[getMonthKey(local.Month())],
		"day":     strconv.Itoa(local.Day()),
		"hour":    strconv.Itoa(local.Hour()),
		"minute":  local.Format("04"),
	})
}

func getWeekdayKey(weekday time.Weekday) string {
	return "dateTime.weekdays." + strings.ToLower(weekday.String())
}

func getMonthKey(month time.Month) string {
	return fmt.Sprintf("dateTime.months.%d", month)
}

func joinLines(lines ...string) string {
	return strings.Join(lines, "\n")
}

package wording

import (
	"errors"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"time"
)

var placeholderPattern = regexp.MustCompile(`\{(\w+)\}`)

// placeholderRule lists the placeholders that a message must and may contain.
type placeholderRule struct {
	required []string
	optional []string
}

func requirePlaceholders(names ...string) placeholderRule {
	return placeholderRule{required: names}
}

// buildSchema returns the rule of every key of a wording file.
func buildSchema() map[string]placeholderRule {
	schema := map[string]placeholderRule{
		"list.separator":              {},
		"list.overflow":               requirePlaceholders("names", "count"),
		"list.wholeTown":              {},
		"list.wholeTownWithDistricts": requirePlaceholders("districts"),
		"dateTime.format":             requirePlaceholders("weekday", "month", "day", "hour", "minute"),
		"speaker":                     requirePlaceholders("town"),
		"districts":                   requirePlaceholders("districts"),

		"order.issued":               requirePlaceholders("level", "levelName"),
		"order.raised":               requirePlaceholders("level", "levelName"),
		"order.lowered":              requirePlaceholders("level", "levelName"),
		"order.loweredTitle":         {required: []string{"level", "hazard"}, optional: []string{"levelName"}},
		"order.loweredOpening":       requirePlaceholders("level"),
		"order.notification":         requirePlaceholders("districts", "action"),
		"order.summary":              requirePlaceholders("level", "levelName", "hazard", "districts"),
		"order.openShelters":         requirePlaceholders("shelters"),
		"order.openSheltersAtLevel5": requirePlaceholders("shelters"),
		"order.noOpenShelters":       {},
		"order.remaining":            {},
		"order.noneRemaining":        {},

		"lifting.title":                 requirePlaceholders("hazard"),
		"lifting.titleWithRemaining":    requirePlaceholders("hazard"),
		"lifting.opening":               {},
		"lifting.advice":                {},
		"retraction.title":              requirePlaceholders("hazard"),
		"retraction.titleWithRemaining": requirePlaceholders("hazard"),
		"retraction.opening":            {},
		"retraction.restored":           {},
	}

	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		schema[getWeekdayKey(weekday)] = placeholderRule{}
	}
	for month := time.January; month <= time.December; month++ {
		schema[getMonthKey(month)] = placeholderRule{}
	}
	for hazard, levels := range LevelsByHazard {
		schema[getHazardKey(hazard, "name")] = placeholderRule{}
		schema[getHazardKey(hazard, "ifUnsafe")] = placeholderRule{}
		for _, level := range levels {
			schema[getLevelKey(level, "name")] = placeholderRule{}
			schema[getLevelKey(level, "title")] = requirePlaceholders("hazard")
			schema[getLevelKey(level, "opening")] = placeholderRule{}
			schema[getActionKey(hazard, level)] = placeholderRule{}
			schema[getReasonKey(hazard, level)] = placeholderRule{}
		}
	}
	for _, template := range templates {
		var placeholders []string
		for _, parameter := range template.Parameters {
			placeholders = append(placeholders, placeholdersByParameter[parameter])
		}
		schema[template.getKey("title")] = placeholderRule{}
		schema[template.getKey("body")] = requirePlaceholders(placeholders...)
	}
	return schema
}

// checkMessages returns one error for each key that is missing, unknown or has the wrong placeholders.
func checkMessages(messages map[string]string) []error {
	schema := buildSchema()
	var problems []error
	for _, key := range slices.Sorted(maps.Keys(schema)) {
		if err := schema[key].checkMessage(messages[key]); err != nil {
			problems = append(problems, fmt.Errorf("key %s %w", key, err))
		}
	}
	for _, key := range slices.Sorted(maps.Keys(messages)) {
		if _, ok := schema[key]; !ok {
			problems = append(problems, fmt.Errorf("key %s is unknown", key))
		}
	}
	return problems
}

func (r placeholderRule) checkMessage(message string) error {
	if strings.TrimSpace(message) == "" {
		return errors.New("is missing or empty")
	}
	for _, name := range r.required {
		if !strings.Contains(message, "{"+name+"}") {
			return fmt.Errorf("lacks the placeholder {%s}", name)
		}
	}
	for _, match := range placeholderPattern.FindAllStringSubmatch(message, -1) {
		if !slices.Contains(r.required, match[1]) && !slices.Contains(r.optional, match[1]) {
			return fmt.Errorf("has the unknown placeholder %s", match[0])
		}
	}
	if strings.ContainsAny(placeholderPattern.ReplaceAllString(message, ""), "{}") {
		return errors.New("has a brace that is not part of a placeholder")
	}
	return nil
}

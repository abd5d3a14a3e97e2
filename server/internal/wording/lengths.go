package wording

import (
	"fmt"
	"maps"
	"slices"
	"unicode/utf8"

	"machikoe/server/internal/broadcast"
)

// checkLengths finds at start-up the wording that would exceed a broadcast's
// limits during an emergency: any title, and a body for the whole town.
func (r renderer) checkLengths() []error {
	problems := map[string]error{}
	checkTitle := func(key string, values values) {
		if length := utf8.RuneCountInString(r.format(key, values)); length > broadcast.MaxTitleLength {
			problems[key] = fmt.Errorf("key %s renders a title of %d code points; the limit is %d", key, length, broadcast.MaxTitleLength)
		}
	}
	checkBody := func(key string, render func(renderer) broadcast.Text) {
		if _, ok := r.renderWithin(broadcast.MaxBodyLength, render); !ok {
			problems[key] = fmt.Errorf("key %s renders a body of more than %d code points for the whole town", key, broadcast.MaxBodyLength)
		}
	}

	districtIDs := r.listDistrictIDs()
	for hazard, levels := range LevelsByHazard {
		for _, level := range levels {
			order := Order{Level: level, Hazard: hazard, DistrictIDs: districtIDs}
			for _, key := range []string{
				getLevelKey(level, "title"), "order.loweredTitle", "lifting.title",
				"lifting.titleWithRemaining", "retraction.title", "retraction.titleWithRemaining",
			} {
				checkTitle(key, r.getOrderValues(order))
			}
			checkBody(getActionKey(hazard, level), Issuance{Order: order}.renderBroadcast)
		}
	}
	for _, template := range templates {
		checkTitle(template.getKey("title"), nil)
		checkBody(template.getKey("body"), func(r renderer) broadcast.Text {
			return r.renderTemplate(template, Arguments{DistrictIDs: districtIDs})
		})
	}

	var sorted []error
	for _, key := range slices.Sorted(maps.Keys(problems)) {
		sorted = append(sorted, problems[key])
	}
	return sorted
}

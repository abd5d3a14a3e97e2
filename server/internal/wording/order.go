package wording

import (
	"fmt"
	"strconv"

	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/push"
	"machikoe/server/internal/shelter"
)

// emergencySafetyLevel is the level at which travelling to a shelter may no longer be safe.
const emergencySafetyLevel = 5

// LevelsByHazard lists the levels that a town can issue. Each has its own action sentence.
var LevelsByHazard = map[shelter.Hazard][]int{
	shelter.Flood:      {3, 4, 5},
	shelter.Landslide:  {3, 4, 5},
	shelter.Earthquake: {4},
}

// Order is a level for one hazard in some districts.
type Order struct {
	Level       int
	Hazard      shelter.Hazard
	DistrictIDs []string
}

// Announcement is the content of one order action: an Issuance, a Lifting or a Retraction.
type Announcement interface {
	renderBroadcast(renderer) broadcast.Text
	renderNotification(renderer) broadcast.Text
}

// OrderTexts is an Announcement in every language.
type OrderTexts struct {
	Broadcasts    Texts
	Notifications Texts
}

// RenderOrder renders announcement in every language, within the length limits.
func (c *Catalog) RenderOrder(announcement Announcement) (OrderTexts, error) {
	broadcasts, err := c.renderAll(broadcast.MaxBodyLength, announcement.renderBroadcast)
	if err != nil {
		return OrderTexts{}, err
	}
	notifications, err := c.renderAll(push.MaxBodyLength, announcement.renderNotification)
	if err != nil {
		return OrderTexts{}, err
	}
	return OrderTexts{Broadcasts: broadcasts, Notifications: notifications}, nil
}

// LevelChange relates an Issuance to the previous level of its districts.
type LevelChange int

// The values of LevelChange.
const (
	Issued LevelChange = iota
	Raised
	Lowered
)

var sentenceKeysByLevelChange = map[LevelChange]string{
	Issued:  "order.issued",
	Raised:  "order.raised",
	Lowered: "order.lowered",
}

// Issuance announces that a level now applies.
type Issuance struct {
	Order    Order
	Change   LevelChange
	Shelters []shelter.Shelter
	// Remaining holds the other orders that residents of these districts must still follow.
	Remaining []Order
}

func (i Issuance) renderBroadcast(r renderer) broadcast.Text {
	level, hazard := i.Order.Level, i.Order.Hazard
	orderValues := r.getOrderValues(i.Order)
	openingKey := getLevelKey(level, "opening")
	if i.Change == Lowered {
		openingKey = "order.loweredOpening"
	}

	lines := []string{
		r.format(openingKey, orderValues),
		r.formatSpeaker(),
		r.messages[getReasonKey(hazard, level)],
		r.format(sentenceKeysByLevelChange[i.Change], orderValues),
		r.format("districts", values{"districts": r.formatEveryDistrict(i.Order.DistrictIDs)}),
		r.messages[getActionKey(hazard, level)],
	}
	lines = append(lines, i.listShelterLines(r)...)
	lines = append(lines, r.listRemainingLines(i.Remaining)...)
	return broadcast.Text{Title: i.renderTitle(r), Body: joinLines(lines...)}
}

func (i Issuance) renderNotification(r renderer) broadcast.Text {
	lines := []string{r.format("order.notification", values{
		"districts": r.formatDistricts(i.Order.DistrictIDs),
		"action":    r.messages[getActionKey(i.Order.Hazard, i.Order.Level)],
	})}
	lines = append(lines, r.listRemainingLines(i.Remaining)...)
	return broadcast.Text{Title: i.renderTitle(r), Body: joinLines(lines...)}
}

func (i Issuance) renderTitle(r renderer) string {
	if i.Change == Lowered {
		return r.format("order.loweredTitle", r.getOrderValues(i.Order))
	}
	return r.format(getLevelKey(i.Order.Level, "title"), r.getOrderValues(i.Order))
}

func (i Issuance) listShelterLines(r renderer) []string {
	shelterValues := values{"shelters": r.formatShelters(i.Shelters)}
	ifUnsafe := r.messages[getHazardKey(i.Order.Hazard, "ifUnsafe")]
	hasShelters := len(i.Shelters) > 0

	// The action sentence of level 5 already says how to stay safe indoors.
	switch isEmergencySafety := i.Order.Level == emergencySafetyLevel; {
	case isEmergencySafety && hasShelters:
		return []string{r.format("order.openSheltersAtLevel5", shelterValues)}
	case isEmergencySafety:
		return nil
	case hasShelters:
		return []string{r.format("order.openShelters", shelterValues), ifUnsafe}
	default:
		return []string{r.messages["order.noOpenShelters"], ifUnsafe}
	}
}

func (r renderer) getOrderValues(order Order) values {
	return values{
		"level":     strconv.Itoa(order.Level),
		"levelName": r.messages[getLevelKey(order.Level, "name")],
		"hazard":    r.messages[getHazardKey(order.Hazard, "name")],
	}
}

func (r renderer) formatSummary(order Order, districts string) string {
	orderValues := r.getOrderValues(order)
	orderValues["districts"] = districts
	return r.format("order.summary", orderValues)
}

func (r renderer) listRemainingLines(orders []Order) []string {
	if len(orders) == 0 {
		return nil
	}
	lines := []string{r.messages["order.remaining"]}
	for _, order := range orders {
		lines = append(lines, r.formatSummary(order, r.formatDistricts(order.DistrictIDs)))
	}
	return lines
}

func getLevelKey(level int, name string) string {
	return fmt.Sprintf("levels.%d.%s", level, name)
}

func getHazardKey(hazard shelter.Hazard, name string) string {
	return fmt.Sprintf("hazards.%s.%s", hazard, name)
}

func getActionKey(hazard shelter.Hazard, level int) string {
	return getHazardKey(hazard, "actions."+strconv.Itoa(level))
}

func getReasonKey(hazard shelter.Hazard, level int) string {
	if level == emergencySafetyLevel {
		return getHazardKey(hazard, "imminent")
	}
	return getHazardKey(hazard, "risk")
}

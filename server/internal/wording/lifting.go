package wording

import (
	"slices"

	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/shelter"
)

// Lifting announces that the danger has passed in some districts.
type Lifting struct {
	Hazard    shelter.Hazard
	Lifted    []Order
	Remaining []Order
}

func (l Lifting) renderBroadcast(r renderer) broadcast.Text {
	lines := []string{r.formatSpeaker(), r.messages["lifting.opening"]}
	for _, order := range l.Lifted {
		lines = append(lines, r.formatSummary(order, r.formatEveryDistrict(order.DistrictIDs)))
	}
	lines = append(lines, r.listRemainingLines(l.Remaining)...)
	if len(l.Remaining) == 0 {
		lines = append(lines, r.messages["order.noneRemaining"])
	}
	lines = append(lines, r.messages["lifting.advice"])
	return broadcast.Text{Title: l.renderTitle(r), Body: joinLines(lines...)}
}

func (l Lifting) renderNotification(r renderer) broadcast.Text {
	lines := slices.Concat(r.listEndedLines("lifting.opening", l.Lifted), r.listRemainingLines(l.Remaining))
	return broadcast.Text{Title: l.renderTitle(r), Body: joinLines(lines...)}
}

func (l Lifting) renderTitle(r renderer) string {
	key := "lifting.title"
	if len(l.Remaining) > 0 {
		key = "lifting.titleWithRemaining"
	}
	return r.format(key, r.getOrderValues(Order{Hazard: l.Hazard}))
}

// Retraction announces that orders were issued in error.
type Retraction struct {
	Hazard    shelter.Hazard
	Retracted []Order
	// Restored holds the earlier orders that apply again in the retracted districts.
	Restored []Order
	// Remaining holds every other active order.
	Remaining []Order
}

func (t Retraction) renderBroadcast(r renderer) broadcast.Text {
	lines := []string{r.formatSpeaker(), r.messages["retraction.opening"]}
	for _, order := range t.Retracted {
		lines = append(lines, r.formatSummary(order, r.formatEveryDistrict(order.DistrictIDs)))
	}
	lines = slices.Concat(lines, t.listRestoredLines(r), r.listRemainingLines(t.Remaining))
	if !t.leavesActiveOrders() {
		lines = append(lines, r.messages["order.noneRemaining"])
	}
	return broadcast.Text{Title: t.renderTitle(r), Body: joinLines(lines...)}
}

// renderNotification leads with the restored orders, because a lock screen shows only the first lines.
func (t Retraction) renderNotification(r renderer) broadcast.Text {
	lines := t.listRestoredLines(r)
	if len(lines) == 0 {
		lines = r.listEndedLines("retraction.opening", t.Retracted)
	}
	lines = append(lines, r.listRemainingLines(t.Remaining)...)
	return broadcast.Text{Title: t.renderTitle(r), Body: joinLines(lines...)}
}

func (t Retraction) renderTitle(r renderer) string {
	key := "retraction.title"
	if t.leavesActiveOrders() {
		key = "retraction.titleWithRemaining"
	}
	return r.format(key, r.getOrderValues(Order{Hazard: t.Hazard}))
}

func (t Retraction) leavesActiveOrders() bool {
	return len(t.Restored)+len(t.Remaining) > 0
}

func (t Retraction) listRestoredLines(r renderer) []string {
	if len(t.Restored) == 0 {
		return nil
	}
	lines := []string{r.messages["retraction.restored"]}
	for _, order := range t.Restored {
		lines = append(lines,
			r.formatSummary(order, r.formatDistricts(order.DistrictIDs)),
			r.messages[getActionKey(order.Hazard, order.Level)])
	}
	return lines
}

func (r renderer) listEndedLines(openingKey string, orders []Order) []string {
	lines := []string{r.messages[openingKey]}
	for _, order := range orders {
		lines = append(lines, r.formatSummary(order, r.formatDistricts(order.DistrictIDs)))
	}
	return lines
}

package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
	"machikoe/server/internal/push"
	"machikoe/server/internal/shelter"
)

func TestIssueOrder_AppearsInThePublicState(t *testing.T) {
	f := newOrderFixture(t)
	require.Empty(t, f.listOrders().Items)

	result := apptest.Decode[api.OrderActionResult](f.officer.Post(issueOrderPath, buildIssueInput(4, "honmachi", "narato")), http.StatusCreated)

	assert.Equal(t, map[string]api.OrderLevel{"honmachi": 4, "narato": 4}, f.getLevelsByDistrict())
	assert.Equal(t, result.Orders, f.listOrders())
}

func TestIssueOrder_PublishesAnEmergencyBroadcastIn10Languages(t *testing.T) {
	f := newOrderFixture(t)

	published := f.getBroadcast(f.issueOrder(4, "honmachi"))

	assert.EqualValues(t, "emergency", published.Category)
	assert.EqualValues(t, 4, *published.OrderLevel)
	assert.Contains(t, published.TitleJa, "避難指示")
	assert.Len(t, published.Translations, 9)
}

func TestIssueOrder_PushesLevelDistrictsAndActionAsAnAlarm(t *testing.T) {
	f := newOrderFixture(t)

	f.issueOrder(4, "honmachi", "narato")

	require.Len(t, f.sender.Sent(), 1)
	notification := f.sender.Sent()[0]
	assert.Equal(t, push.PriorityAlarm, notification.Priority)
	assert.Len(t, notification.Texts, 10)
	assert.Equal(t, "Level 4: evacuate now (landslide)", notification.GetText(language.English).Title)
	assert.Regexp(t, `^Honmachi, Narato\. Everyone .* must leave now\.$`, notification.GetText(language.English).Body)
}

func TestIssueOrder_OpensOnlyTheChosenShelters(t *testing.T) {
	f := newOrderFixture(t)
	chosenID, otherID := f.createShelter("Gymnasium"), f.createShelter("Library")
	input := buildIssueInput(4, "honmachi")
	input.ShelterIds = []uuid.UUID{chosenID}

	f.issueInput(input)

	assert.True(t, f.isShelterOpen(chosenID))
	assert.False(t, f.isShelterOpen(otherID))
}

func TestIssueOrder_NamesOnlySheltersThatCanBeRecommended(t *testing.T) {
	f := newOrderFixture(t)
	floodOrder := buildIssueInput(3, "narato")
	floodOrder.Hazard, floodOrder.ShelterIds = "flood", []uuid.UUID{f.createShelter("Already open"), f.createShelter("Full")}
	f.issueInput(floodOrder)
	f.execSQL(`UPDATE shelters SET occupancy = 'full' WHERE name_ja = 'Full'`)
	f.createShelter("Closed")
	input := buildIssueInput(4, "honmachi")
	input.ShelterIds = []uuid.UUID{
		f.createShelter("Chosen"),
		f.createShelter("Base", func(details *shelter.Details) { details.Type = shelter.TypeBase }),
		f.createShelter("Welfare", func(details *shelter.Details) { details.Designations = []shelter.Designation{shelter.WelfareShelter} }),
		f.createShelter("Floods", func(details *shelter.Details) { details.Hazards = []shelter.Hazard{shelter.Landslide} }),
	}

	body := f.getEnglishBody(f.issueInput(input))

	assert.Contains(t, body, "Open shelters: Chosen, Already open\n")
}

func TestIssueOrder_RejectsAShelterThatDoesNotSuitTheHazard(t *testing.T) {
	f := newOrderFixture(t)
	input := buildIssueInput(4, "honmachi")
	input.ShelterIds = []uuid.UUID{f.createShelter("Hillside", func(details *shelter.Details) { details.Hazards = []shelter.Hazard{shelter.Flood} })}

	problem := f.officer.Post(issueOrderPath, input).RequireProblem(http.StatusUnprocessableEntity, "validation_failed")

	assert.Equal(t, "shelterIds", (*problem.Errors)[0].Field)
	assert.Empty(t, f.listOrders().Items)
}

func TestIssueOrder_KeepsAndNamesAHigherLevel(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(4, "honmachi")

	body := f.getEnglishBody(f.issueOrder(3, "honmachi", "narato"))

	assert.Equal(t, map[string]api.OrderLevel{"honmachi": 4, "narato": 3}, f.getLevelsByDistrict())
	assert.Contains(t, body, "Districts: Narato\n")
	assert.Contains(t, body, "Level 4, Evacuation order (landslide): Honmachi")
}

func TestIssueOrder_NamesAHigherLevelOfAnotherHazardInItsDistricts(t *testing.T) {
	f := newOrderFixture(t)
	floodOrder := buildIssueInput(4, "honmachi", "narato")
	floodOrder.Hazard = "flood"
	f.issueInput(floodOrder)

	broadcastID := f.issueOrder(3, "honmachi")

	const expectedEnding = `remain in force:\nLevel 4, Evacuation order \(flood\): Honmachi$`
	assert.Regexp(t, expectedEnding, f.getEnglishBody(broadcastID))
	assert.Regexp(t, expectedEnding, f.sender.Sent()[1].GetText(language.English).Body)
}

func TestIssueOrder_SaysThatTheLevelWasRaised(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(3, "honmachi")

	body := f.getEnglishBody(f.issueOrder(4, "honmachi"))

	assert.Contains(t, body, "raised to level 4")
}

func TestIssueOrder_UpdatesTheStatusOfTheEarlierBroadcast(t *testing.T) {
	f := newOrderFixture(t)
	earlierID := f.issueOrder(3, "honmachi", "narato")

	f.issueOrder(4, "honmachi")

	assert.EqualValues(t, "partlySuperseded", *f.getBroadcast(earlierID).OrderStatus)
}

func TestIssueOrder_IsAudited(t *testing.T) {
	f := newOrderFixture(t)

	broadcastID := f.issueOrder(4, "honmachi", "narato")

	var summary string
	require.NoError(t, f.Server.DB.QueryRow(t.Context(),
		`SELECT summary FROM audit_log WHERE action = 'order.issue' AND subject_id = $1 AND actor_id IS NOT NULL`,
		broadcastID.String()).Scan(&summary))
	assert.Equal(t, "【警戒レベル4】避難指示（土砂災害） 本町、楢戸", summary)
}

func TestLowerOrder_KeepsTheOrderActiveAtTheNewLevel(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(5, "honmachi", "narato")

	body := f.getEnglishBody(f.lowerOrder(4, "narato"))

	assert.Equal(t, map[string]api.OrderLevel{"honmachi": 5, "narato": 4}, f.getLevelsByDistrict())
	assert.Contains(t, body, "The danger is not over.")
}

func TestLiftOrder_GivesTwoNotificationsAndNoActiveOrder(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(4, "honmachi")

	f.liftOrder("ended", "honmachi")

	assert.Len(t, f.sender.Sent(), 2)
	assert.Empty(t, f.listOrders().Items)
}

func TestLiftOrder_DoesNotSoundLikeAnAlarm(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(4, "honmachi")

	f.liftOrder("ended", "honmachi")

	assert.Equal(t, push.PriorityNormal, f.sender.Sent()[1].Priority)
}

func TestLiftOrder_NamesTheOrdersThatRemain(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(4, "honmachi", "narato")
	f.issueOrder(4, "yuzukizawa")

	body := f.getEnglishBody(f.liftOrder("ended", "narato"))

	assert.Contains(t, body, "lifted:\nLevel 4, Evacuation order (landslide): Narato\n")
	assert.Contains(t, body, "remain in force:\nLevel 4, Evacuation order (landslide): Honmachi, Yuzukizawa\n")
}

func TestLiftOrder_WithoutAnActiveOrderIsAConflict(t *testing.T) {
	f := newOrderFixture(t)

	response := f.officer.Post(liftOrderPath, buildLiftInput("ended", "honmachi"))

	response.RequireProblem(http.StatusConflict, "no_active_order")
	assert.Empty(t, f.sender.Sent())
}

func TestLiftOrder_RejectsAnUnknownReason(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(4, "honmachi")

	problem := f.officer.Post(liftOrderPath, buildLiftInput("", "honmachi")).RequireProblem(http.StatusUnprocessableEntity, "validation_failed")

	assert.Equal(t, "reason", (*problem.Errors)[0].Field)
}

func TestRetractOrder_RestoresThePreviousOrders(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(3, "honmachi")
	expected := f.listOrders().Items
	f.issueOrder(5, "honmachi", "narato")

	f.liftOrder("issuedInError", "honmachi", "narato")

	assert.Equal(t, expected, f.listOrders().Items)
}

func TestRetractOrder_UpdatesTheStatusOfBothBroadcasts(t *testing.T) {
	f := newOrderFixture(t)
	restoredID, mistakenID := f.issueOrder(3, "honmachi"), f.issueOrder(5, "honmachi")

	f.liftOrder("issuedInError", "honmachi")

	assert.EqualValues(t, "current", *f.getBroadcast(restoredID).OrderStatus)
	assert.EqualValues(t, "retracted", *f.getBroadcast(mistakenID).OrderStatus)
}

func TestRetractOrder_SoundsTheAlarmOnlyWhenItRestoresAHigherLevel(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(4, "honmachi")
	f.lowerOrder(3, "honmachi")

	f.liftOrder("issuedInError", "honmachi")
	f.liftOrder("issuedInError", "honmachi")

	assert.Equal(t, push.PriorityAlarm, f.sender.Sent()[2].Priority)
	assert.Equal(t, push.PriorityNormal, f.sender.Sent()[3].Priority)
}

func TestPreviewOrder_EqualsWhatIsPublished(t *testing.T) {
	f := newOrderFixture(t)
	input := buildIssueInput(4, "honmachi")
	input.ShelterIds = []uuid.UUID{f.createShelter("Gymnasium")}

	preview := apptest.Decode[api.OrderPreview](f.officer.Post(previewOrderPath, api.OrderPreviewInput{Issue: &input}), http.StatusOK)

	published := f.getBroadcast(f.issueInput(input))
	published.Translations["ja"] = api.LocalizedText{Title: published.TitleJa, Body: published.BodyJa}
	assert.Equal(t, published.Translations, preview.Broadcasts)
	assert.Equal(t, f.sender.Sent()[0].GetText(language.Korean).Body, preview.Notifications["ko"].Body)
}

func TestPreviewOrder_ChangesNothing(t *testing.T) {
	f := newOrderFixture(t)
	input := buildIssueInput(4, "honmachi")
	input.ShelterIds = []uuid.UUID{f.createShelter("Gymnasium")}

	response := f.officer.Post(previewOrderPath, api.OrderPreviewInput{Issue: &input})

	require.Equal(t, http.StatusOK, response.Status)
	assert.Empty(t, f.listOrders().Items)
	assert.Empty(t, f.sender.Sent())
	assert.False(t, f.isShelterOpen(input.ShelterIds[0]))
}

func TestPreviewOrder_RequiresExactlyOneAction(t *testing.T) {
	f := newOrderFixture(t)

	response := f.officer.Post(previewOrderPath, api.OrderPreviewInput{})

	response.RequireProblem(http.StatusBadRequest, "malformed_request")
}

func TestWithdrawBroadcast_RejectsAnActiveOrder(t *testing.T) {
	f := newOrderFixture(t)
	broadcastID := f.issueOrder(4, "honmachi", "narato")
	f.liftOrder("ended", "narato")

	response := f.withdrawBroadcast(broadcastID)

	response.RequireProblem(http.StatusConflict, "order_active")
	assert.EqualValues(t, "published", f.getBroadcast(broadcastID).Status)
}

func TestUpdateBroadcast_RejectsAnOrderThatIsActiveOrCanBeRestored(t *testing.T) {
	f := newOrderFixture(t)
	restorableID, activeID := f.issueOrder(3, "honmachi"), f.issueOrder(4, "honmachi")

	for _, id := range []uuid.UUID{restorableID, activeID} {
		f.editBroadcast(id).RequireProblem(http.StatusConflict, "order_active")
	}
}

func TestUpdateBroadcast_AcceptsALiftedOrder(t *testing.T) {
	f := newOrderFixture(t)
	broadcastID := f.issueOrder(4, "honmachi")
	f.liftOrder("ended", "honmachi")

	response := f.editBroadcast(broadcastID)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestListStaffOrders_ReportsNoDeviceCountBeforeDelivery(t *testing.T) {
	f := newOrderFixture(t)
	broadcastID := f.issueOrder(4, "honmachi")

	orders := apptest.Decode[api.StaffEvacuationOrderList](f.officer.Get(issueOrderPath), http.StatusOK)

	require.Len(t, orders.Items, 1)
	assert.Equal(t, broadcastID, orders.Items[0].BroadcastID)
	assert.Nil(t, orders.Items[0].SentDeviceCount)
}

func TestRetractOrder_RepublishesAWithdrawnBroadcastThatItRestores(t *testing.T) {
	f := newOrderFixture(t)
	restoredID := f.issueOrder(3, "honmachi")
	f.issueOrder(4, "honmachi")
	require.Equal(t, http.StatusOK, f.withdrawBroadcast(restoredID).Status)

	f.liftOrder("issuedInError", "honmachi")

	assert.EqualValues(t, "published", f.getBroadcast(restoredID).Status)
}

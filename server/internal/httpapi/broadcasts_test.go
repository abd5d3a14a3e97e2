package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
)

// publishMany returns the ids of count new broadcasts, newest first.
func (f broadcastFixture) publishMany(count int) []uuid.UUID {
	ids := make([]uuid.UUID, count)
	for index := range slices.Backward(ids) {
		ids[index] = f.publish().ID
	}
	return ids
}

func TestListBroadcasts_ReturnsEmptyArrayWithoutBroadcasts(t *testing.T) {
	response := apptest.Start(t).Public.Get("/broadcasts")

	page := apptest.Decode[api.BroadcastPage](response, http.StatusOK)
	assert.Equal(t, api.BroadcastPage{Items: []api.Broadcast{}, RecentRevision: page.RecentRevision}, page)
}

func TestListBroadcasts_OmitsDraftsAndWithdrawn(t *testing.T) {
	fixture := newBroadcastFixture(t)
	published := fixture.publish()
	fixture.saveDraft()
	fixture.withdraw(fixture.publish().ID)

	ids, _ := fixture.listForResidents("")

	assert.Equal(t, []uuid.UUID{published.ID}, ids)
}

func TestListBroadcasts_FiltersByCategory(t *testing.T) {
	fixture := newBroadcastFixture(t)
	input := newBroadcastInput(api.BroadcastStatusPublished)
	input.Category = api.BroadcastCategoryEmergency
	emergency := fixture.create(input)
	fixture.publish()

	ids, _ := fixture.listForResidents("?category=emergency")

	assert.Equal(t, []uuid.UUID{emergency.ID}, ids)
}

func TestListBroadcasts_HasNoCursorAfterExactlyOnePage(t *testing.T) {
	fixture := newBroadcastFixture(t)
	expectedIDs := fixture.publishMany(20)

	ids, nextCursor := fixture.listForResidents("")

	assert.Equal(t, expectedIDs, ids)
	assert.Nil(t, nextCursor)
}

func TestListBroadcasts_KeepsCursorValidWhileListChanges(t *testing.T) {
	fixture := newBroadcastFixture(t)
	allIDs := fixture.publishMany(23)
	_, nextCursor := fixture.listForResidents("")
	require.NotNil(t, nextCursor)
	fixture.publishMany(2)
	fixture.withdraw(allIDs[19])

	ids, _ := fixture.listForResidents("?cursor=" + *nextCursor)

	assert.Equal(t, allIDs[20:], ids)
}

func TestListBroadcasts_PagesThroughEqualTimestamps(t *testing.T) {
	fixture := newBroadcastFixture(t)
	allIDs := fixture.publishMany(21)
	_, err := fixture.Server.DB.Exec(t.Context(), `UPDATE broadcasts SET aired_at = '2027-01-01T00:00:00Z'`)
	require.NoError(t, err)

	firstIDs, nextCursor := fixture.listForResidents("")
	require.NotNil(t, nextCursor)
	secondIDs, _ := fixture.listForResidents("?cursor=" + *nextCursor)

	assert.Equal(t, allIDs, slices.Concat(firstIDs, secondIDs))
}

func TestListBroadcasts_OrdersDraftByPublicationTime(t *testing.T) {
	fixture := newBroadcastFixture(t)
	draft, published := fixture.saveDraft(), fixture.publish()
	update := newBroadcastUpdate(draft)
	update.Status = api.BroadcastStatusPublished
	fixture.update(draft.ID, update)

	ids, _ := fixture.listForResidents("")

	assert.Equal(t, []uuid.UUID{draft.ID, published.ID}, ids)
}

func (f broadcastFixture) getRecentRevision(query string) *string {
	return apptest.Decode[api.BroadcastPage](f.Public.Get("/broadcasts"+query), http.StatusOK).RecentRevision
}

func TestListBroadcasts_ChangesRecentRevisionAfterAnEditOnTheSecondPage(t *testing.T) {
	fixture := newBroadcastFixture(t)
	oldest := fixture.publish()
	fixture.publishMany(20)
	revision := fixture.getRecentRevision("")
	update := newBroadcastUpdate(oldest)
	update.BodyJa = "中止します。"

	fixture.update(oldest.ID, update)

	assert.NotEqual(t, revision, fixture.getRecentRevision(""))
}

func TestListBroadcasts_OmitsRecentRevisionWithACursorOrCategory(t *testing.T) {
	fixture := newBroadcastFixture(t)
	fixture.publishMany(21)
	_, nextCursor := fixture.listForResidents("")
	require.NotNil(t, nextCursor)

	for _, query := range []string{"?cursor=" + *nextCursor, "?category=general"} {
		assert.Nil(t, fixture.getRecentRevision(query), query)
	}
}

func TestListBroadcasts_RejectsInvalidQuery(t *testing.T) {
	public := apptest.Start(t).Public

	for _, query := range []string{"category=news", "category=%00", "cursor=abc", "cursor=________________________________"} {
		public.Get("/broadcasts?"+query).RequireProblem(http.StatusBadRequest, "malformed_request")
	}
}

func TestGetBroadcast_HidesDraft(t *testing.T) {
	fixture := newBroadcastFixture(t)

	response := fixture.Public.Get("/broadcasts/" + fixture.saveDraft().ID.String())

	response.RequireProblem(http.StatusNotFound, "not_found")
}

func TestGetBroadcast_ReportsWithdrawalAtOnce(t *testing.T) {
	fixture := newBroadcastFixture(t)
	id := fixture.publish().ID
	require.Equal(t, http.StatusOK, fixture.Public.Get("/broadcasts/"+id.String()).Status)

	fixture.withdraw(id)

	fixture.Public.Get("/broadcasts/"+id.String()).RequireProblem(http.StatusGone, "broadcast_withdrawn")
}

func TestListWithdrawnBroadcasts_ListsOnlyWithdrawn(t *testing.T) {
	fixture := newBroadcastFixture(t)
	fixture.publish()
	withdrawn := fixture.withdraw(fixture.publish().ID)

	response := fixture.Public.Get("/broadcasts/withdrawn")

	assert.Equal(t, []uuid.UUID{withdrawn.ID}, apptest.Decode[api.WithdrawnBroadcastList](response, http.StatusOK).Items)
}

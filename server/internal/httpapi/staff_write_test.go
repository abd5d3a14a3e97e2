package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
)

func withFixedKey(client *apptest.Client) *apptest.Client {
	return client.WithHeader("Idempotency-Key", "fixed-key")
}

func TestIdempotencyKey_PublishesAndPushesOnceForConcurrentRetries(t *testing.T) {
	fixture := newBroadcastFixture(t)
	input := newBroadcastInput(api.BroadcastStatusPublished)
	input.SendPush = true
	responses := make([]apptest.Response, 8)

	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = withFixedKey(fixture.editor).Post("/staff/broadcasts", input) })
	}
	requests.Wait()

	for _, response := range responses {
		assert.Equal(t, http.StatusCreated, response.Status)
		assert.Equal(t, responses[0].Body, response.Body)
	}
	assert.Len(t, fixture.listForStaff(""), 1)
	assert.Len(t, fixture.sender.Sent(), 1)
}

func TestIdempotencyKey_ReplaysBeforeVersionCheck(t *testing.T) {
	fixture := newBroadcastFixture(t)
	draft := fixture.saveDraft()
	first := withFixedKey(fixture.editor).Put(getStaffBroadcastPath(draft.ID), newBroadcastUpdate(draft))

	retry := withFixedKey(fixture.editor).Put(getStaffBroadcastPath(draft.ID), newBroadcastUpdate(draft))

	assert.Equal(t, http.StatusOK, retry.Status)
	assert.Equal(t, first.Body, retry.Body)
}

func TestIdempotencyKey_RejectsDifferentBody(t *testing.T) {
	editor := withFixedKey(newBroadcastFixture(t).editor)
	editor.Post("/staff/broadcasts", newBroadcastInput(api.BroadcastStatusDraft))

	response := editor.Post("/staff/broadcasts", newBroadcastInput(api.BroadcastStatusPublished))

	response.RequireProblem(http.StatusUnprocessableEntity, "idempotency_key_reused")
}

func TestIdempotencyKey_RemainsUsableAfterRejection(t *testing.T) {
	editor := withFixedKey(newBroadcastFixture(t).editor)
	editor.Post("/staff/broadcasts", api.BroadcastInput{}).RequireProblem(http.StatusUnprocessableEntity, "validation_failed")

	response := editor.Post("/staff/broadcasts", newBroadcastInput(api.BroadcastStatusPublished))

	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestIdempotencyKey_RejectsKeyAbove128Characters(t *testing.T) {
	editor := newBroadcastFixture(t).editor.WithHeader("Idempotency-Key", strings.Repeat("k", 129))

	response := editor.Post("/staff/broadcasts", newBroadcastInput(api.BroadcastStatusPublished))

	response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
}

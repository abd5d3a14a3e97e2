package push_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/postgres/postgrestest"
	"machikoe/server/internal/push"
	"machikoe/server/internal/push/pushtest"
)

var errSendFailed = errors.New("send failed")

type fixture struct {
	t      *testing.T
	db     *postgres.DB
	sender *pushtest.Recorder
	outbox *push.Outbox
	now    time.Time
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, db: postgrestest.NewDB(t), sender: &pushtest.Recorder{}, now: time.Now()}
	f.outbox = push.NewOutbox(f.db, f.sender, func() time.Time { return f.now })
	return f
}

func buildDraft() push.Draft {
	return push.Draft{
		BroadcastID: uuid.New(),
		Category:    "general",
		Priority:    push.PriorityNormal,
		Texts:       map[language.Code]push.Text{language.Japanese: {Title: "断水", Body: "午後から断水します。"}},
	}
}

func (f *fixture) commit(work func(tx *postgres.Tx) error) {
	f.t.Helper()
	require.NoError(f.t, f.db.InTx(f.t.Context(), work))
}

func (f *fixture) enqueue(draft push.Draft) uuid.UUID {
	f.t.Helper()
	f.commit(func(tx *postgres.Tx) error { return f.outbox.Enqueue(f.t.Context(), tx, draft) })
	return draft.BroadcastID
}

func (f *fixture) enqueuePinned() uuid.UUID {
	draft := buildDraft()
	draft.IsPinned = true
	return f.enqueue(draft)
}

func (f *fixture) enqueueUnsent() uuid.UUID {
	f.sender.FailWith(errSendFailed)
	defer f.sender.FailWith(nil)
	return f.enqueue(buildDraft())
}

func (f *fixture) list() []push.Notification {
	f.t.Helper()
	notifications, err := push.ListNotifications(f.t.Context(), f.db, f.now)
	require.NoError(f.t, err)
	return notifications
}

func getBroadcastIDs(notifications []push.Notification) []uuid.UUID {
	var ids []uuid.UUID
	for _, notification := range notifications {
		ids = append(ids, notification.BroadcastID)
	}
	return ids
}

func TestEnqueue_SendsAfterCommit(t *testing.T) {
	f, draft := newFixture(t), buildDraft()

	f.enqueue(draft)

	require.Len(t, f.sender.Sent(), 1)
	assert.Equal(t, draft, f.sender.Sent()[0].Draft)
}

func TestEnqueue_LeavesNothingAfterRollback(t *testing.T) {
	f, errRollback := newFixture(t), errors.New("rollback")

	err := f.db.InTx(t.Context(), func(tx *postgres.Tx) error {
		return errors.Join(f.outbox.Enqueue(t.Context(), tx, buildDraft()), errRollback)
	})

	require.EqualError(t, err, errRollback.Error())
	assert.Empty(t, f.sender.Sent())
	assert.Empty(t, f.list())
}

func TestEnqueue_RejectsDraftWithoutJapaneseText(t *testing.T) {
	f := newFixture(t)

	err := f.db.InTx(t.Context(), func(tx *postgres.Tx) error { return f.outbox.Enqueue(t.Context(), tx, push.Draft{}) })

	assert.ErrorContains(t, err, "no Japanese text")
}

func TestEnqueue_TruncatesLongBodyByCodePoint(t *testing.T) {
	f, draft := newFixture(t), buildDraft()
	draft.Texts[language.Japanese] = push.Text{Title: "題", Body: strings.Repeat("𠮷", 2000)}

	f.enqueue(draft)

	assert.Equal(t, strings.Repeat("𠮷", 999)+"…", f.list()[0].GetText(language.Japanese).Body)
}

func TestSendPending_SendsUnsentNotificationOnce(t *testing.T) {
	f := newFixture(t)
	broadcastID := f.enqueueUnsent()

	require.NoError(t, f.outbox.SendPending(t.Context()))
	require.NoError(t, f.outbox.SendPending(t.Context()))

	assert.Equal(t, []uuid.UUID{broadcastID}, getBroadcastIDs(f.sender.Sent()))
}

func TestSendPending_SkipsNotificationOlderThanOneHour(t *testing.T) {
	f := newFixture(t)
	f.enqueueUnsent()
	f.now = f.now.Add(time.Hour + time.Second)

	require.NoError(t, f.outbox.SendPending(t.Context()))

	assert.Empty(t, f.sender.Sent())
}

func TestSendPending_SkipsRevokedNotification(t *testing.T) {
	f := newFixture(t)
	broadcastID := f.enqueueUnsent()
	f.commit(func(tx *postgres.Tx) error { return f.outbox.Revoke(t.Context(), tx, broadcastID) })

	require.NoError(t, f.outbox.SendPending(t.Context()))

	assert.Empty(t, f.sender.Sent())
}

func TestSendPending_ReportsFailedSend(t *testing.T) {
	f := newFixture(t)
	f.enqueueUnsent()
	f.sender.FailWith(errSendFailed)

	assert.ErrorIs(t, f.outbox.SendPending(t.Context()), errSendFailed)
}

func TestListNotifications_HoldsLast24HoursAndPinned(t *testing.T) {
	f := newFixture(t)
	pinnedID := f.enqueuePinned()
	f.enqueue(buildDraft())
	f.now = f.now.Add(25 * time.Hour)
	recentID := f.enqueue(buildDraft())

	assert.Equal(t, []uuid.UUID{recentID, pinnedID}, getBroadcastIDs(f.list()))
}

func TestListNotifications_KeepsPinnedAmongManyNewerOnes(t *testing.T) {
	f := newFixture(t)
	pinnedID := f.enqueuePinned()
	f.now = f.now.Add(time.Minute)

	for range 100 {
		f.enqueue(buildDraft())
	}

	assert.Len(t, f.list(), 100)
	assert.Contains(t, getBroadcastIDs(f.list()), pinnedID)
}

func TestRevoke_RemovesPinnedNotificationFromList(t *testing.T) {
	f := newFixture(t)
	broadcastID := f.enqueuePinned()

	f.commit(func(tx *postgres.Tx) error { return f.outbox.Revoke(t.Context(), tx, broadcastID) })

	assert.Empty(t, f.list())
}

func TestRestore_ListsRevokedNotificationOfAnyAge(t *testing.T) {
	f := newFixture(t)
	broadcastID := f.enqueuePinned()
	f.commit(func(tx *postgres.Tx) error { return f.outbox.Revoke(t.Context(), tx, broadcastID) })
	f.now = f.now.Add(25 * time.Hour)

	f.commit(func(tx *postgres.Tx) error { return f.outbox.Restore(t.Context(), tx, broadcastID) })

	assert.Equal(t, []uuid.UUID{broadcastID}, getBroadcastIDs(f.list()))
}

func TestUpdateTexts_CorrectsListWithoutSending(t *testing.T) {
	f := newFixture(t)
	broadcastID := f.enqueue(buildDraft())
	texts := map[language.Code]push.Text{language.Japanese: {Title: "訂正", Body: "午前から断水します。"}}

	f.commit(func(tx *postgres.Tx) error { return f.outbox.UpdateTexts(t.Context(), tx, broadcastID, texts) })

	assert.Equal(t, texts, f.list()[0].Texts)
	assert.Len(t, f.sender.Sent(), 1)
}

func TestCountSentDevices_AddsInstancesButNotRepeatedSends(t *testing.T) {
	f := newFixture(t)
	deliveredID, undeliveredID := f.enqueue(buildDraft()), f.enqueue(buildDraft())
	notificationID, firstInstanceID := f.sender.Sent()[0].ID, uuid.New()
	for _, delivery := range []push.Delivery{
		{NotificationID: notificationID, InstanceID: firstInstanceID, DeviceCount: 30},
		{NotificationID: notificationID, InstanceID: firstInstanceID, DeviceCount: 29},
		{NotificationID: notificationID, InstanceID: uuid.New(), DeviceCount: 12},
	} {
		require.NoError(t, push.RecordDelivery(t.Context(), f.db, delivery))
	}

	deviceCounts, err := push.CountSentDevices(t.Context(), f.db, []uuid.UUID{deliveredID, undeliveredID})

	require.NoError(t, err)
	assert.Equal(t, map[uuid.UUID]int{deliveredID: 42}, deviceCounts)
}

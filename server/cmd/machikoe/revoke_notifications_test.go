package main

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/push/pushtest"
	"machikoe/server/internal/staff"
)

// restoreWithPendingNotification returns a server that started after revoke-notifications, on a
// database whose only notification was pending and recent.
func restoreWithPendingNotification(t *testing.T) (*apptest.Instance, *pushtest.Recorder) {
	t.Helper()
	failingSender, sender := &pushtest.Recorder{}, &pushtest.Recorder{}
	failingSender.FailWith(errors.New("send failed"))
	original := apptest.Start(t, func(options *app.Options) { options.PushSender = failingSender })
	require.Equal(t, http.StatusCreated, original.SignIn(staff.RoleEditor).Post("/staff/broadcasts", alertInput).Status)
	original.Stop()

	t.Setenv("DATABASE_URL", original.Config.DatabaseURL)
	require.NoError(t, run([]string{"revoke-notifications"}))
	return original.StartPeer(func(options *app.Options) { options.PushSender = sender }), sender
}

func TestRevokeNotifications_CancelsPendingPush(t *testing.T) {
	restored, sender := restoreWithPendingNotification(t)

	require.NoError(t, restored.Server.Outbox.SendPending(t.Context()))

	assert.Empty(t, sender.Sent())
}

func TestRevokeNotifications_EmptiesTheListAndKeepsTheBroadcast(t *testing.T) {
	restored, _ := restoreWithPendingNotification(t)

	assert.Empty(t, apptest.Decode[api.NotificationList](restored.Public.Get("/notifications"), http.StatusOK).Items)
	assert.Len(t, apptest.Decode[api.BroadcastPage](restored.Public.Get("/broadcasts"), http.StatusOK).Items, 1)
}

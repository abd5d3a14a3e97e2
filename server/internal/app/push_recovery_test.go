package app_test

import (
	"context"
	"encoding/json"
	"net"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/postgres/postgrestest"
	"machikoe/server/internal/push"
	"machikoe/server/internal/push/pushtest"
	"machikoe/server/internal/staff"
)

const (
	crashConfigVariable = "CRASHING_SERVER_CONFIG"
	// inheritedListenerDescriptor is the first of exec.Cmd.ExtraFiles.
	inheritedListenerDescriptor = 3
	alertJSON                   = `{"titleJa":"緊急","bodyJa":"本文","category":"emergency","status":"published","sendPush":true}`
)

// crashingSender kills its process at the moment between the commit and the send.
type crashingSender struct{}

func (crashingSender) Send(context.Context, push.Notification) error {
	process, err := os.FindProcess(os.Getpid())
	if err != nil {
		return err
	}
	if err := process.Kill(); err != nil {
		return err
	}
	select {}
}

// serveIfChildProcess makes the calling test the server that publishAndCrash started.
func serveIfChildProcess(t *testing.T) {
	t.Helper()
	configJSON, isChild := os.LookupEnv(crashConfigVariable)
	if !isChild {
		return
	}
	options := app.Options{PushSender: crashingSender{}, Now: time.Now}
	require.NoError(t, json.Unmarshal([]byte(configJSON), &options.Config))
	options.DB = postgrestest.Open(t, options.Config.DatabaseURL)
	application, err := app.New(options)
	require.NoError(t, err)
	listener, err := net.FileListener(os.NewFile(inheritedListenerDescriptor, "listener"))
	require.NoError(t, err)
	t.Fatal(application.Serve(t.Context(), listener))
}

// publishAndCrash returns a stopped instance whose database holds a broadcast that was committed
// by a process which was killed before it sent the push.
func publishAndCrash(t *testing.T) *apptest.Instance {
	t.Helper()
	serveIfChildProcess(t)
	instance := apptest.Start(t)
	authorization := instance.SignIn(staff.RoleEditor).GetHeader("Authorization")
	instance.Stop()

	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer listener.Close()
	listenerFile, err := listener.File()
	require.NoError(t, err)
	defer listenerFile.Close()
	configJSON, err := json.Marshal(instance.Config)
	require.NoError(t, err)
	child := exec.CommandContext(t.Context(), os.Args[0], "-test.run=^"+t.Name()+"$")
	child.Env = append(os.Environ(), crashConfigVariable+"="+string(configJSON))
	child.ExtraFiles = []*os.File{listenerFile}
	require.NoError(t, child.Start())

	url := "http://" + listener.Addr().String() + "/staff/broadcasts"
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, url, strings.NewReader(alertJSON))
	require.NoError(t, err)
	request.Header = http.Header{
		"Authorization": {authorization}, "Content-Type": {"application/json"}, "Idempotency-Key": {uuid.NewString()},
	}
	_, err = (&http.Client{Timeout: apptest.WaitTimeout}).Do(request) //nolint:bodyclose // There is no response.
	require.Error(t, err)
	require.ErrorContains(t, child.Wait(), "killed")
	return instance
}

func restartWithRecorder(stopped *apptest.Instance) (*apptest.Instance, *pushtest.Recorder) {
	sender := &pushtest.Recorder{}
	return stopped.StartPeer(func(options *app.Options) { options.PushSender = sender }), sender
}

func TestRestart_SendsPushOfProcessKilledBetweenCommitAndSend(t *testing.T) {
	stopped := publishAndCrash(t)

	restarted, sender := restartWithRecorder(stopped)

	require.Eventually(t, func() bool { return len(sender.Sent()) > 0 }, apptest.WaitTimeout, time.Millisecond)
	list := apptest.Decode[api.NotificationList](restarted.Public.Get("/notifications"), http.StatusOK)
	require.Len(t, list.Items, 1)
	assert.Equal(t, sender.Sent()[0].ID, list.Items[0].NotificationID)
}

func TestRestart_SendsNoPendingPushOfOldBackup(t *testing.T) {
	stopped := publishAndCrash(t)
	stopped.Clock.Advance(2 * time.Hour)

	restarted, sender := restartWithRecorder(stopped)

	require.NoError(t, restarted.Server.Outbox.SendPending(t.Context()))
	assert.Empty(t, sender.Sent())
}

func TestRestart_RepeatsNoSentPush(t *testing.T) {
	instance := apptest.Start(t)
	response := instance.SignIn(staff.RoleEditor).Post("/staff/broadcasts", json.RawMessage(alertJSON))
	require.Equal(t, http.StatusCreated, response.Status)
	instance.Stop()

	restarted, sender := restartWithRecorder(instance)

	require.NoError(t, restarted.Server.Outbox.SendPending(t.Context()))
	assert.Empty(t, sender.Sent())
}

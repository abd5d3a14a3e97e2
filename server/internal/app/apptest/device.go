package apptest

import (
	"context"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
)

// WaitTimeout bounds a wait for something that happens in the background.
const WaitTimeout = 30 * time.Second

// Device is a client of /live.
type Device struct {
	t      testing.TB
	socket *websocket.Conn
}

// ConnectDevice returns a device that receives every event from now on.
func (i *Instance) ConnectDevice(code language.Code) *Device {
	i.t.Helper()
	socket, _, err := websocket.Dial(i.t.Context(), i.URL+"/live?language="+string(code), nil) //nolint:bodyclose // Dial closes the body.
	require.NoError(i.t, err)
	i.t.Cleanup(func() { _ = socket.CloseNow() })
	device := &Device{t: i.t, socket: socket}
	device.WaitForEvent(api.LiveEventTypeHeartbeat)
	return device
}

// WaitForEvent skips events until one has eventType.
func (d *Device) WaitForEvent(eventType api.LiveEventType) api.LiveEvent {
	d.t.Helper()
	return d.waitUntil(func(event api.LiveEvent) bool { return event.Type == eventType })
}

// WaitForChange skips events until one announces a change of resource.
func (d *Device) WaitForChange(resource api.Resource) api.LiveEvent {
	d.t.Helper()
	return d.waitUntil(func(event api.LiveEvent) bool { return event.Resource != nil && *event.Resource == resource })
}

func (d *Device) waitUntil(isExpected func(api.LiveEvent) bool) api.LiveEvent {
	d.t.Helper()
	ctx, cancel := context.WithTimeout(d.t.Context(), WaitTimeout)
	defer cancel()
	for {
		var event api.LiveEvent
		require.NoError(d.t, wsjson.Read(ctx, d.socket, &event))
		if isExpected(event) {
			return event
		}
	}
}

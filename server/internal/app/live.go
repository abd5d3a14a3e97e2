package app

import (
	"cmp"
	"context"
	"sync"

	"github.com/google/uuid"

	"machikoe/server/internal/config"
	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/live"
)

// defaultMaxLiveConnections needs about 1 GB of memory and a higher limit of open files.
const defaultMaxLiveConnections = 50_000

// liveDelivery is the part of an instance that writes to the devices' sockets.
type liveDelivery struct {
	hub      *live.Hub
	presence live.Presence
	relay    *live.Relay
}

// addLiveDelivery sets server.Hub and server.Presence.
func addLiveDelivery(server *httpapi.Server, settings config.Config) liveDelivery {
	instanceID, events := uuid.New(), server.NewLiveEvents()
	server.Hub = live.NewHub(cmp.Or(settings.MaxLiveConnections, defaultMaxLiveConnections), events.Heartbeat)
	server.Presence = live.Presence{DB: server.DB, Hub: server.Hub, InstanceID: instanceID}
	return liveDelivery{
		hub:      server.Hub,
		presence: server.Presence,
		relay: &live.Relay{
			DB:              server.DB,
			Hub:             server.Hub,
			Changes:         server.Changes,
			InstanceID:      instanceID,
			Events:          events,
			InvalidateCache: server.Cache.Invalidate,
		},
	}
}

func (d liveDelivery) run(ctx context.Context) error {
	var workers sync.WaitGroup
	workers.Go(func() { d.hub.Run(ctx, live.HeartbeatInterval) })
	workers.Go(func() { d.presence.Run(ctx) })
	workers.Go(func() { d.relay.Run(ctx) })
	workers.Wait()
	return nil
}

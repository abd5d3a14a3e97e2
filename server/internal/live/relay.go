package live

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"

	"machikoe/server/internal/change"
	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
)

const (
	queueCapacity = 1024
	// changeDelay merges a burst of changes into one event per resource, and lets the notification
	// of the same write reach every device before any of them starts to refetch.
	changeDelay  = 250 * time.Millisecond
	eventTimeout = 30 * time.Second
)

// Events encodes the messages of the wire protocol, which the HTTP API defines.
type Events struct {
	Heartbeat []byte
	// Sync tells a device that it may have missed events.
	Sync               []byte
	EncodeChange       func(ctx context.Context, resource change.Resource) ([]byte, error)
	EncodeNotification func(ctx context.Context, notification push.Notification) (map[language.Code][]byte, error)
}

// Relay turns the NOTIFY messages of all instances into events on this instance's connections.
// Whenever it cannot deliver an event, it has the devices synchronise instead.
type Relay struct {
	DB              *postgres.DB
	Hub             *Hub
	Changes         *change.Bus
	InstanceID      uuid.UUID
	Events          Events
	InvalidateCache func()

	listener listener
	// Notifications have their own queue, so that no other event delays them.
	notificationIDs  chan string
	changedResources chan change.Resource
	syncRequests     chan struct{}
}

// Listen activates LISTEN. Call it before the first device can connect, and Run after it.
func (r *Relay) Listen(ctx context.Context) error {
	r.notificationIDs = make(chan string, queueCapacity)
	r.changedResources = make(chan change.Resource, queueCapacity)
	r.syncRequests = make(chan struct{}, 1)
	r.listener = listener{db: r.DB, onNotification: r.enqueueMessage, onReconnect: r.requestSync}
	return r.listener.connect(ctx)
}

// Run relays messages until ctx ends.
func (r *Relay) Run(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { r.listener.run(ctx) })
	workers.Go(func() { r.relayNotifications(ctx) })
	workers.Go(func() { r.relayChanges(ctx) })
	workers.Wait()
}

// enqueueMessage never blocks, so a slow broadcast cannot delay the next invalidation.
func (r *Relay) enqueueMessage(message *pgconn.Notification) {
	if message.Channel == push.Channel {
		if !trySend(r.notificationIDs, message.Payload) {
			r.requestSync()
		}
		return
	}
	r.InvalidateCache()
	for _, resource := range change.ParsePayload(message.Payload) {
		if !trySend(r.changedResources, resource) {
			r.requestSync()
		}
	}
}

func (r *Relay) requestSync() {
	r.InvalidateCache()
	trySend(r.syncRequests, struct{}{})
}

func (r *Relay) relayNotifications(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case id := <-r.notificationIDs:
			r.handleError(ctx, r.broadcastNotification(ctx, id))
		}
	}
}

func (r *Relay) relayChanges(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-r.syncRequests:
			r.Hub.Broadcast(r.Events.Sync)
		case first := <-r.changedResources:
			if !waitFor(ctx, changeDelay) {
				return
			}
			resources := []change.Resource{first}
			for range len(r.changedResources) {
				resources = append(resources, <-r.changedResources)
			}
			slices.Sort(resources)
			for _, resource := range slices.Compact(resources) {
				r.handleError(ctx, r.broadcastChange(ctx, resource))
			}
		}
	}
}

func (r *Relay) broadcastNotification(ctx context.Context, rawID string) error {
	ctx, cancel := context.WithTimeout(ctx, eventTimeout)
	defer cancel()
	id, err := uuid.Parse(rawID)
	if err != nil {
		return fmt.Errorf("parse notification id %q: %w", rawID, err)
	}
	notification, err := push.GetNotification(ctx, r.DB, id)
	if errors.Is(err, push.ErrNotFound) {
		return nil // Revoked since it was sent.
	}
	if err != nil {
		return err
	}
	messages, err := r.Events.EncodeNotification(ctx, notification)
	if err != nil {
		return err
	}

	delivery := push.Delivery{NotificationID: id, InstanceID: r.InstanceID, DeviceCount: r.Hub.BroadcastLocalized(messages)}
	return r.DB.InTx(ctx, func(tx *postgres.Tx) error {
		if err := push.RecordDelivery(ctx, tx, delivery); err != nil {
			return err
		}
		return r.Changes.Announce(ctx, tx, change.Notifications) // Staff screens refetch the count.
	})
}

func (r *Relay) broadcastChange(ctx context.Context, resource change.Resource) error {
	ctx, cancel := context.WithTimeout(ctx, eventTimeout)
	defer cancel()
	message, err := r.Events.EncodeChange(ctx, resource)
	if err != nil {
		return err
	}
	r.Hub.Broadcast(message)
	return nil
}

func (r *Relay) handleError(ctx context.Context, err error) {
	if err != nil && ctx.Err() == nil {
		slog.ErrorContext(ctx, "live event failed; devices will synchronise", "error", err)
		r.requestSync()
	}
}

// trySend reports whether queue had room for value.
func trySend[T any](queue chan<- T, value T) bool {
	select {
	case queue <- value:
		return true
	default:
		return false
	}
}

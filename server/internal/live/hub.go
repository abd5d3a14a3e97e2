// Package live holds the devices' WebSocket connections and writes events to them.
package live

import (
	"context"
	"errors"
	"maps"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"machikoe/server/internal/language"
)

// HeartbeatInterval is the longest silence on a healthy connection.
const HeartbeatInterval = 30 * time.Second

// writerCount is the number of concurrent writes of one broadcast. It exceeds the processor count
// so that slow consumers, which each hold a writer for writeTimeout, do not delay the others.
const writerCount = 128

// ErrUnavailable reports that the hub is at its connection limit or has stopped.
var ErrUnavailable = errors.New("live hub accepts no more connections")

// Hub is the set of connections of one server instance. A connection costs one goroutine.
type Hub struct {
	maxConnectionCount int
	heartbeat          []byte

	mutex       sync.Mutex
	connections map[*connection]struct{}
	isStopped   bool
}

// NewHub returns a hub that holds at most maxConnectionCount connections, from any addresses, and
// sends heartbeat as its heartbeat message.
func NewHub(maxConnectionCount int, heartbeat []byte) *Hub {
	return &Hub{
		maxConnectionCount: maxConnectionCount,
		heartbeat:          heartbeat,
		connections:        map[*connection]struct{}{},
	}
}

// Accept upgrades the request and returns at once, so that net/http releases its per-request
// memory. It writes no response when it returns ErrUnavailable, and has written one otherwise.
func (h *Hub) Accept(w http.ResponseWriter, r *http.Request, code language.Code) error {
	if !h.hasCapacity() {
		return ErrUnavailable
	}
	conn, err := acceptConnection(w, r, code)
	if err != nil {
		return err
	}
	if !h.add(conn) {
		conn.close() // Concurrent handshakes took the remaining capacity.
		return nil
	}
	go func() {
		conn.waitUntilClosed()
		h.remove(conn)
	}()
	// The first heartbeat tells the device that it will receive every event from now on.
	conn.write(h.heartbeat)
	return nil
}

// Broadcast writes message to every connection and returns the number of successful writes.
func (h *Hub) Broadcast(message []byte) int {
	return h.writeToAll(func(language.Code) []byte { return message })
}

// BroadcastLocalized writes to every connection the message for its language, and returns the
// number of successful writes. messages must have an entry for each of language.All.
func (h *Hub) BroadcastLocalized(messages map[language.Code][]byte) int {
	return h.writeToAll(func(code language.Code) []byte { return messages[code] })
}

// ConnectionCount returns the number of open connections.
func (h *Hub) ConnectionCount() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.connections)
}

// Run sends heartbeats until ctx ends, then closes every connection.
func (h *Hub) Run(ctx context.Context, heartbeatInterval time.Duration) {
	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			h.Broadcast(h.heartbeat)
		case <-ctx.Done():
			h.stop()
			return
		}
	}
}

func (h *Hub) writeToAll(getMessage func(language.Code) []byte) int {
	connections := h.listConnections()
	var nextIndex, writtenCount atomic.Int64
	var writers sync.WaitGroup
	for range min(writerCount, len(connections)) {
		writers.Go(func() {
			for index := nextIndex.Add(1) - 1; index < int64(len(connections)); index = nextIndex.Add(1) - 1 {
				if conn := connections[index]; conn.write(getMessage(conn.language)) {
					writtenCount.Add(1)
				}
			}
		})
	}
	writers.Wait()
	return int(writtenCount.Load())
}

func (h *Hub) stop() {
	h.mutex.Lock()
	h.isStopped = true
	h.mutex.Unlock()
	for _, conn := range h.listConnections() {
		conn.close()
	}
}

func (h *Hub) hasCapacity() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.hasCapacityLocked()
}

func (h *Hub) hasCapacityLocked() bool {
	return !h.isStopped && len(h.connections) < h.maxConnectionCount
}

func (h *Hub) add(conn *connection) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.hasCapacityLocked() {
		return false
	}
	h.connections[conn] = struct{}{}
	return true
}

func (h *Hub) remove(conn *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.connections, conn)
}

func (h *Hub) listConnections() []*connection {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.AppendSeq(make([]*connection, 0, len(h.connections)), maps.Keys(h.connections))
}

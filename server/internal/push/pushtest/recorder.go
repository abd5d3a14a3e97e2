// Package pushtest provides a fake push.Sender for tests.
package pushtest

import (
	"context"
	"slices"
	"sync"

	"machikoe/server/internal/push"
)

// Recorder records the notifications that it is asked to send. Its zero value is ready to use.
type Recorder struct {
	mutex sync.Mutex
	sent  []push.Notification
	err   error
}

// Send records notification, unless FailWith has set an error.
func (r *Recorder) Send(_ context.Context, notification push.Notification) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.err == nil {
		r.sent = append(r.sent, notification)
	}
	return r.err
}

// Sent returns the recorded notifications, oldest first.
func (r *Recorder) Sent() []push.Notification {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.sent)
}

// FailWith makes Send return err. nil restores it.
func (r *Recorder) FailWith(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.err = err
}

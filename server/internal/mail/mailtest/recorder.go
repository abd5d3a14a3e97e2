// Package mailtest provides a fake mailer and an SMTP server for tests.
package mailtest

import (
	"context"
	"testing"
	"time"

	"machikoe/server/internal/mail"
)

const receiveTimeout = 10 * time.Second

// Recorder hands each message to the test. Send blocks until WaitForMessage
// takes the message, as a slow mail server would.
type Recorder struct {
	messages chan mail.Message
}

// NewRecorder returns a Recorder without messages.
func NewRecorder() *Recorder {
	return &Recorder{messages: make(chan mail.Message)}
}

// Send implements staff.Mailer.
func (r *Recorder) Send(ctx context.Context, message mail.Message) error {
	select {
	case r.messages <- message:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

// WaitForMessage returns the next message, in the order of sending.
func (r *Recorder) WaitForMessage(t testing.TB) mail.Message {
	t.Helper()
	return receiveWithTimeout(t, r.messages)
}

func receiveWithTimeout[T any](t testing.TB, values <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(receiveTimeout):
		t.Fatalf("no mail within %s", receiveTimeout)
	}
	return value
}

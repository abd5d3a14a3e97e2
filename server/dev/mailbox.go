package main

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"slices"
	"sync"

	"machikoe/server/internal/mail"
)

// mailbox is the fake mailer. It prints each message and keeps it in memory.
type mailbox struct {
	output io.Writer

	mutex sync.Mutex
	// messages are newest first.
	messages []mail.Message
}

// Send implements staff.Mailer.
func (m *mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = slices.Insert(m.messages, 0, message)
	_, err := fmt.Fprintf(m.output, "To: %s\nSubject: %s\n\n%s\n", message.To, message.Subject, message.Body)
	return err
}

// ServeHTTP handles GET /dev/mail.
func (m *mailbox) ServeHTTP(w http.ResponseWriter, _ *http.Request) {
	m.mutex.Lock()
	items := append([]mail.Message{}, m.messages...)
	m.mutex.Unlock()

	w.Header().Set("Content-Type", "application/json; charset=utf-8")
	if err := json.NewEncoder(w).Encode(map[string]any{"items": items}); err != nil {
		slog.Warn("cannot write the mail list", "error", err)
	}
}

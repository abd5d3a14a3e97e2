package app

import (
	"log/slog"
	"regexp"
	"strings"
)

// socketAddressPattern matches an IPv4 or IPv6 address with a port, as package net formats it.
var socketAddressPattern = regexp.MustCompile(`(\d{1,3}(\.\d{1,3}){3}|\[[[:xdigit:].]*:[^\]\s]*\]):\d+`)

// errorLogWriter passes net/http's own messages to slog without the client addresses in them.
type errorLogWriter struct{}

func (errorLogWriter) Write(message []byte) (int, error) {
	detail := socketAddressPattern.ReplaceAllString(strings.TrimSpace(string(message)), "[redacted]")
	slog.Error("net/http", "detail", detail)
	return len(message), nil
}

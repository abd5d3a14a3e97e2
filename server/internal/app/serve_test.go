package app_test

import (
	"bytes"
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/openapitest"
	"machikoe/server/internal/staff"
)

// readTimeoutDivisor lets a test reach the production read timeouts in a fifth of the time.
const readTimeoutDivisor = 5

type shortTimeoutListener struct{ net.Listener }

func (l shortTimeoutListener) Accept() (net.Conn, error) {
	conn, err := l.Listener.Accept()
	return shortTimeoutConn{conn}, err
}

type shortTimeoutConn struct{ net.Conn }

func (c shortTimeoutConn) SetReadDeadline(deadline time.Time) error {
	if !deadline.IsZero() {
		deadline = time.Now().Add(time.Until(deadline) / readTimeoutDivisor)
	}
	return c.Conn.SetReadDeadline(deadline)
}

func serveWithShortTimeouts(t *testing.T, handler http.Handler) (url string, stop func()) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	var server sync.WaitGroup
	server.Go(func() { assert.NoError(t, app.ServeHTTP(ctx, shortTimeoutListener{listener}, handler)) })
	stop = func() {
		cancel()
		server.Wait()
	}
	t.Cleanup(stop)
	return "http://" + listener.Addr().String(), stop
}

func TestServe_AnswersStalledBodyWith408(t *testing.T) {
	t.Parallel()
	instance := apptest.Start(t)
	authorization := instance.SignIn(staff.RoleAdmin).GetHeader("Authorization")
	url, _ := serveWithShortTimeouts(t, instance.Handler)

	connections := map[string]net.Conn{}
	for _, operation := range openapitest.FilterOperations(t, openapitest.Operation.HasBody) {
		content := operation.NewRequest(authorization).Encode()
		connections[operation.ID] = openapitest.WriteRaw(t, url, content[:len(content)-16])
	}

	for operationID, conn := range connections {
		assert.Equal(t, http.StatusRequestTimeout, openapitest.ReadStatus(t, conn), operationID)
	}
}

func TestServe_ClosesConnectionWithStalledHeader(t *testing.T) {
	t.Parallel()
	url, _ := serveWithShortTimeouts(t, http.NotFoundHandler())
	conn := openapitest.WriteRaw(t, url, "GET /broadcasts HTTP/1.1\r\nHost: localhost\r\n")

	_, err := conn.Read(make([]byte, 1))

	assert.ErrorIs(t, err, io.EOF)
}

func TestServe_OmitsClientAddressFromErrorLog(t *testing.T) {
	var logs bytes.Buffer
	defaultLogger := slog.Default()
	slog.SetDefault(slog.New(slog.NewTextHandler(&logs, nil)))
	t.Cleanup(func() { slog.SetDefault(defaultLogger) })
	url, stop := serveWithShortTimeouts(t, http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		panic("write tcp [2001:db8::1]:443->[fe80::1%eth0]:50000")
	}))

	_, err := io.ReadAll(openapitest.WriteRaw(t, url, "GET / HTTP/1.1\r\nHost: localhost\r\n\r\n"))
	require.NoError(t, err)
	stop()

	assert.Contains(t, logs.String(), "panic serving [redacted]: write tcp [redacted]->[redacted]")
}

func TestServe_FinishesRequestInProgressAtShutdown(t *testing.T) {
	t.Parallel()
	isHandling, mayRespond := make(chan struct{}), make(chan struct{})
	url, stop := serveWithShortTimeouts(t, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		close(isHandling)
		<-mayRespond
		w.WriteHeader(http.StatusCreated)
	}))
	conn := openapitest.WriteRaw(t, url, "POST / HTTP/1.1\r\nHost: localhost\r\n\r\n")
	<-isHandling

	go stop()
	assert.Eventually(t, func() bool { return isRefusingConnections(conn.RemoteAddr()) }, apptest.WaitTimeout, pollInterval)
	close(mayRespond)

	assert.Equal(t, http.StatusCreated, openapitest.ReadStatus(t, conn))
}

func isRefusingConnections(address net.Addr) bool {
	conn, err := net.Dial("tcp", address.String())
	if err == nil {
		_ = conn.Close()
	}
	return err != nil
}

package live_test

import (
	"bytes"
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/language"
	"machikoe/server/internal/live"
)

const (
	heartbeat   = "heartbeat"
	waitTimeout = 10 * time.Second
)

func startHub(t *testing.T, maxConnectionCount int) (*live.Hub, string) {
	t.Helper()
	hub := live.NewHub(maxConnectionCount, []byte(heartbeat))
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := hub.Accept(w, r, language.Code(r.URL.Query().Get("language"))); errors.Is(err, live.ErrUnavailable) {
			w.WriteHeader(http.StatusServiceUnavailable)
		}
	}))
	t.Cleanup(server.Close)
	return hub, server.URL
}

// connect returns a socket whose first heartbeat has been read.
func connect(t *testing.T, url string) *websocket.Conn {
	t.Helper()
	socket, _, err := websocket.Dial(t.Context(), url, nil) //nolint:bodyclose // Dial closes the body.
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.CloseNow() })
	require.Equal(t, heartbeat, readMessage(t, socket))
	return socket
}

func readMessage(t *testing.T, socket *websocket.Conn) string {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	_, message, err := socket.Read(ctx)
	require.NoError(t, err)
	return string(message)
}

func assertConnectionCount(t *testing.T, hub *live.Hub, expectedCount int) {
	t.Helper()
	assert.Eventually(t, func() bool { return hub.ConnectionCount() == expectedCount }, waitTimeout, time.Millisecond)
}

func TestBroadcastLocalized_WritesEachConnectionItsLanguage(t *testing.T) {
	hub, url := startHub(t, 10)
	japanese, vietnamese := connect(t, url+"?language=ja"), connect(t, url+"?language=vi")

	writtenCount := hub.BroadcastLocalized(map[language.Code][]byte{"ja": []byte("避難"), "vi": []byte("Sơ tán")})

	assert.Equal(t, 2, writtenCount)
	assert.Equal(t, "避難", readMessage(t, japanese))
	assert.Equal(t, "Sơ tán", readMessage(t, vietnamese))
}

func TestBroadcast_DropsSlowConsumerAndKeepsOthers(t *testing.T) {
	hub, url := startHub(t, 10)
	connect(t, url) // Never read again.
	healthy := connect(t, url)
	message := bytes.Repeat([]byte("x"), 16<<10)

	for attempt := 0; hub.Broadcast(message) == 2; attempt++ {
		require.Less(t, attempt, 1000, "the queue of the slow consumer is unbounded")
		readMessage(t, healthy)
	}

	assert.Equal(t, string(message), readMessage(t, healthy))
	assertConnectionCount(t, hub, 1)
}

func TestAccept_RefusesConnectionAboveLimit(t *testing.T) {
	_, url := startHub(t, 1)
	connect(t, url)

	_, response, err := websocket.Dial(t.Context(), url, nil) //nolint:bodyclose // Dial closes the body.

	require.Error(t, err)
	assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
}

func TestAccept_AllowsForeignOrigin(t *testing.T) {
	_, url := startHub(t, 1)
	options := &websocket.DialOptions{HTTPHeader: http.Header{"Origin": {"https://town.example"}}}

	socket, _, err := websocket.Dial(t.Context(), url, options) //nolint:bodyclose // Dial closes the body.

	require.NoError(t, err)
	assert.Equal(t, heartbeat, readMessage(t, socket))
}

func TestHub_RemovesClosedConnection(t *testing.T) {
	hub, url := startHub(t, 1)
	socket := connect(t, url)

	require.NoError(t, socket.Close(websocket.StatusNormalClosure, "a reason longer than the read buffer of the server's side of the connection"))

	assertConnectionCount(t, hub, 0)
}

func TestHub_DropsConnectionThatSendsData(t *testing.T) {
	hub, url := startHub(t, 1)
	socket := connect(t, url)

	require.NoError(t, socket.Write(t.Context(), websocket.MessageText, []byte("data")))

	assertConnectionCount(t, hub, 0)
}

func TestRun_SendsHeartbeats(t *testing.T) {
	hub, url := startHub(t, 1)
	socket := connect(t, url)

	go hub.Run(t.Context(), time.Millisecond)

	assert.Equal(t, heartbeat, readMessage(t, socket))
}

func TestRun_ClosesConnectionsWhenContextEnds(t *testing.T) {
	hub, url := startHub(t, 1)
	socket := connect(t, url)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	hub.Run(ctx, time.Hour)

	_, _, err := socket.Read(t.Context())
	assert.Error(t, err)
}

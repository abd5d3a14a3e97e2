package live

import (
	"bufio"
	"context"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/coder/websocket"

	"machikoe/server/internal/language"
)

const (
	// readBufferSize is small because devices send only control frames.
	readBufferSize = 64
	// sendBufferSize bounds the kernel's queue of unacknowledged bytes, which is the only
	// per-connection queue. It holds several of the largest events.
	sendBufferSize = 64 << 10
	// writeTimeout applies only once that queue is full, so exceeding it identifies a slow consumer.
	writeTimeout = time.Second
)

// connection is one device's WebSocket.
type connection struct {
	socket   *websocket.Conn
	language language.Code
}

// acceptConnection upgrades the request. On an error the response has already been written.
func acceptConnection(w http.ResponseWriter, r *http.Request, code language.Code) (*connection, error) {
	// The stream is public and carries no credentials, so any origin may read it. The origin check
	// would also fail behind a proxy that rewrites Host.
	options := &websocket.AcceptOptions{OriginPatterns: []string{"*"}}
	socket, err := websocket.Accept(socketHijacker{w}, r, options)
	if err != nil {
		return nil, fmt.Errorf("upgrade to WebSocket: %w", err)
	}
	return &connection{socket: socket, language: code}, nil
}

// write sends one text message and closes the connection if that fails.
func (c *connection) write(message []byte) bool {
	// deadlineWriter bounds the write more cheaply than a context per message would.
	if err := c.socket.Write(context.Background(), websocket.MessageText, message); err != nil {
		c.close()
		return false
	}
	return true
}

// waitUntilClosed answers control frames until the connection closes or the device sends data,
// which the protocol does not allow.
func (c *connection) waitUntilClosed() {
	_, _, _ = c.socket.Reader(context.Background())
	c.close()
}

func (c *connection) close() {
	_ = c.socket.CloseNow() // Fails only when the connection is already closed.
}

// socketHijacker hands websocket.Accept buffers that suit a long-lived, write-only connection.
type socketHijacker struct {
	http.ResponseWriter
}

// Hijack replaces net/http's 4 KiB read buffer. It keeps the write buffer, so that a typical event
// takes one system call.
func (h socketHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	conn, buffers, err := http.NewResponseController(h.ResponseWriter).Hijack()
	if err != nil {
		return nil, nil, fmt.Errorf("hijack connection: %w", err)
	}
	if tcpConn, ok := conn.(*net.TCPConn); ok {
		_ = tcpConn.SetWriteBuffer(sendBufferSize) // On failure the system's own limit applies.
	}
	buffers.Writer.Reset(deadlineWriter{conn})
	return conn, bufio.NewReadWriter(bufio.NewReaderSize(conn, readBufferSize), buffers.Writer), nil
}

// deadlineWriter applies writeTimeout to every write.
type deadlineWriter struct {
	conn net.Conn
}

func (w deadlineWriter) Write(data []byte) (int, error) {
	if err := w.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return 0, fmt.Errorf("set write deadline: %w", err)
	}
	return w.conn.Write(data)
}

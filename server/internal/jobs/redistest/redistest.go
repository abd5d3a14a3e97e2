// Package redistest gives a test a Redis that it may interrupt and flush. With REDIS_URL set, as
// in CI, that is a private redis-server process; otherwise it is miniredis. The server that
// REDIS_URL names is never contacted.
package redistest

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/faultproxy"
)

const startTimeout = 30 * time.Second

// Server is a Redis behind a fault proxy.
type Server struct {
	*faultproxy.Proxy
	// URL is a value for REDIS_URL that uses the proxy.
	URL string

	t      testing.TB
	client *redis.Client
}

// Start runs an empty Redis until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	options := &redis.Options{}
	if os.Getenv("REDIS_URL") == "" {
		options.Network, options.Addr = "tcp", miniredis.RunT(t).Addr()
	} else {
		options.Network, options.Addr = "unix", startProcess(t)
	}
	client := redis.NewClient(options)
	t.Cleanup(func() { _ = client.Close() })
	require.Eventually(t, func() bool { return client.Ping(t.Context()).Err() == nil }, startTimeout, 10*time.Millisecond)

	proxy := faultproxy.Start(t, options.Network, options.Addr)
	return &Server{Proxy: proxy, URL: "redis://" + proxy.Address, t: t, client: client}
}

// Flush deletes every key and cached script, as a restart without persistence does.
func (s *Server) Flush() {
	s.t.Helper()
	require.NoError(s.t, s.client.FlushAll(s.t.Context()).Err())
	require.NoError(s.t, s.client.ScriptFlush(s.t.Context()).Err())
}

// startProcess returns the path of the process's socket, which unlike a port cannot be taken by
// another test.
func startProcess(t testing.TB) string {
	t.Helper()
	// A path under t.TempDir can exceed the length limit of a socket address.
	directory, err := os.MkdirTemp("", "redis-")
	require.NoError(t, err)
	t.Cleanup(func() { _ = os.RemoveAll(directory) })

	socketPath := filepath.Join(directory, "socket")
	process := exec.Command("redis-server", "--port", "0", "--unixsocket", socketPath, "--dir", directory, "--save", "")
	require.NoError(t, process.Start(), "with REDIS_URL set, the fault tests need redis-server on PATH")
	t.Cleanup(func() {
		_ = process.Process.Kill()
		_ = process.Wait()
	})
	return socketPath
}

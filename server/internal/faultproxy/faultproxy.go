// Package faultproxy is a loopback TCP proxy with which a test makes a service unreachable,
// without touching the service itself.
package faultproxy

import (
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// Mode is how a Proxy treats connections.
type Mode int32

const (
	// Forward passes all traffic.
	Forward Mode = iota
	// Reset closes every connection with a TCP reset, like a host whose service has stopped.
	Reset
	// Hang keeps connections open and discards their traffic, like a failed network.
	Hang
)

// Outages names the modes in which the service is unreachable, for table tests.
var Outages = map[string]Mode{"resetting": Reset, "hanging": Hang}

// Proxy forwards to one target.
type Proxy struct {
	// Address is the host and port to connect to.
	Address string

	targetNetwork, targetAddress string
	mode                         atomic.Int32

	// mutex makes a change of mode and the closing of connections one step.
	mutex       sync.Mutex
	connections []net.Conn
}

// Start forwards to address on network, "tcp" or "unix", until the test ends.
func Start(t testing.TB, network, address string) *Proxy {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	proxy := &Proxy{Address: listener.Addr().String(), targetNetwork: network, targetAddress: address}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.SetMode(Reset)
	})
	go func() {
		for {
			client, err := listener.AcceptTCP()
			if err != nil {
				return
			}
			proxy.connect(client)
		}
	}()
	return proxy
}

// StartForURL forwards to the host and port of targetURL, and returns the URL that uses the proxy.
func StartForURL(t testing.TB, targetURL string) (*Proxy, string) {
	t.Helper()
	parsed, err := url.Parse(targetURL)
	require.NoError(t, err)
	proxy := Start(t, "tcp", parsed.Host)
	parsed.Host = proxy.Address
	return proxy, parsed.String()
}

// SetMode applies mode at once. Any mode but Hang closes the existing connections, which may have
// lost data.
func (p *Proxy) SetMode(mode Mode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if mode != Hang {
		for _, conn := range p.connections {
			_ = conn.Close()
		}
		p.connections = nil
	}
	p.mode.Store(int32(mode))
}

func (p *Proxy) getMode() Mode {
	return Mode(p.mode.Load())
}

func (p *Proxy) connect(client *net.TCPConn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	_ = client.SetLinger(0) // Close then sends a reset.
	if p.getMode() == Reset {
		_ = client.Close()
		return
	}
	target, err := net.Dial(p.targetNetwork, p.targetAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go p.copyTraffic(client, target)
	go p.copyTraffic(target, client)
}

func (p *Proxy) copyTraffic(destination, source net.Conn) {
	_, _ = io.Copy(gatedWriter{proxy: p, destination: destination}, source)
	if p.getMode() != Hang {
		_ = destination.Close()
	}
}

// gatedWriter discards what is written while the proxy hangs.
type gatedWriter struct {
	proxy       *Proxy
	destination io.Writer
}

func (w gatedWriter) Write(data []byte) (int, error) {
	if w.proxy.getMode() == Hang {
		return len(data), nil
	}
	return w.destination.Write(data)
}

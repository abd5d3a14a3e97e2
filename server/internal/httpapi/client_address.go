package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// getClientAddress returns the nearest address that is not a trusted proxy.
// X-Forwarded-For is read from the right, because a client can forge its left.
func (s *Server) getClientAddress(r *http.Request) netip.Addr {
	peer, _ := netip.ParseAddrPort(r.RemoteAddr) // net/http sets a valid address for TCP.
	client := peer.Addr().Unmap().WithZone("")

	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		address, err := netip.ParseAddr(strings.TrimSpace(hop))
		if err != nil || !s.isTrustedProxy(client) {
			break
		}
		client = address.Unmap().WithZone("")
	}
	return client
}

func (s *Server) isTrustedProxy(address netip.Addr) bool {
	return slices.ContainsFunc(s.TrustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

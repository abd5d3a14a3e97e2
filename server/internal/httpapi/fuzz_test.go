package httpapi

import (
	"bytes"
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/httpapi/api"
)

func FuzzDecodeJSON(f *testing.F) {
	for _, seed := range []string{
		`{"titleJa":"緊急","translations":{"en":{"title":"a","body":"b"}},"version":1}`,
		`{"version":1e400}`, `{"titleJa":"\ud800"}`, `[]`, "\xff", "",
	} {
		f.Add([]byte(seed))
	}

	f.Fuzz(func(t *testing.T, body []byte) {
		if err := decodeJSON(bytes.NewReader(body), &api.BroadcastUpdate{}); err != nil {
			require.Contains(t, []string{"malformed_request", "validation_failed"}, apperror.GetCode(err))
		}
	})
}

func FuzzGetClientAddress(f *testing.F) {
	for _, seed := range []string{"", "198.51.100.1, 10.0.0.2", "::ffff:10.0.0.2", "fe80::1%eth0", ",,", "unknown"} {
		f.Add(seed)
	}
	server := &Server{TrustedProxies: []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}}

	f.Fuzz(func(t *testing.T, forgedHops string) {
		// The trusted proxy appends the real address to whatever the client sent.
		header := http.Header{"X-Forwarded-For": {forgedHops + ", 203.0.113.7"}}

		address := server.getClientAddress(&http.Request{RemoteAddr: "10.0.0.1:50000", Header: header})

		require.Equal(t, "203.0.113.7", address.String())
	})
}

package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"machikoe/server/internal/config"
)

func FuzzLoad(f *testing.F) {
	for _, seed := range []string{"", "off", "10.0.0.0/8, ::1", "fe80::1%eth0", "[::1]:80", "-1", "redis://:a@b/0", "\x00\xff"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, value string) {
		for _, variable := range []string{"REDIS_URL", "METRICS_ADDRESS", "TRUSTED_PROXIES", "MAX_LIVE_CONNECTIONS"} {
			environment := newEnvironment()
			environment[variable] = value

			loaded, err := config.Load(environment)

			if err != nil {
				require.ErrorContains(t, err, variable)
			}
			require.GreaterOrEqual(t, loaded.MaxLiveConnections, 0)
			for _, prefix := range loaded.TrustedProxies {
				require.True(t, prefix.IsValid())
			}
		}
	})
}

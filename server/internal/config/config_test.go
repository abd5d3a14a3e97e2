package config_test

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/config"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":      "postgres://localhost/machikoe",
		"REDIS_URL":         "redis://localhost",
		"TOWN_DIRECTORY":    "town",
		"STORAGE_DIRECTORY": "storage",
		"JWT_SECRET":        strings.Repeat("s", 32),
	}
}

func TestLoad_ListensOnLoopbackByDefault(t *testing.T) {
	loaded, err := config.Load(newEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", loaded.ListenAddress)
	assert.Equal(t, "127.0.0.1:9464", loaded.MetricsAddress)
}

func TestLoad_DisablesMetricsWithOff(t *testing.T) {
	environment := newEnvironment()
	environment["METRICS_ADDRESS"] = "off"

	loaded, err := config.Load(environment)

	require.NoError(t, err)
	assert.Empty(t, loaded.MetricsAddress)
}

func TestLoad_NamesInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"DATABASE_URL":         "",
		"REDIS_URL":            "localhost:6379",
		"STORAGE_DIRECTORY":    "",
		"JWT_SECRET":           strings.Repeat("s", 31),
		"LISTEN_ADDRESS":       "8080",
		"METRICS_ADDRESS":      "9090",
		"JMA_BASE_URL":         "ftp://localhost",
		"MAX_LIVE_CONNECTIONS": "-1",
		"SMTP_URL":             "localhost",
		"TRUSTED_PROXIES":      "10.0.0.0/8,proxy",
	} {
		t.Run(variable, func(t *testing.T) {
			environment := newEnvironment()
			environment[variable] = value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, variable)
		})
	}
}

func TestLoad_OmitsCredentialFromError(t *testing.T) {
	environment := newEnvironment()
	environment["SMTP_URL"] = "mail://user:secret-password@localhost"

	_, err := config.Load(environment)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret-password")
}

func TestLoad_AcceptsProxyAddressesAndRanges(t *testing.T) {
	environment := newEnvironment()
	environment["TRUSTED_PROXIES"] = "127.0.0.1, 10.0.0.0/8"

	loaded, err := config.Load(environment)

	require.NoError(t, err)
	expected := []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32"), netip.MustParsePrefix("10.0.0.0/8")}
	assert.Equal(t, expected, loaded.TrustedProxies)
}

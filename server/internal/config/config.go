// Package config reads the server's settings from environment variables.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minJWTSecretBytes = 32
	// metricsDisabled is the METRICS_ADDRESS that disables the listener.
	metricsDisabled = "off"
)

// Config holds every setting of `machikoe serve`.
type Config struct {
	DatabaseURL   string `env:"DATABASE_URL,notEmpty"`
	RedisURL      string `env:"REDIS_URL,notEmpty"`
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	// MetricsAddress is the non-public Prometheus listener, or empty if it is disabled.
	MetricsAddress   string `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	TownDirectory    string `env:"TOWN_DIRECTORY,notEmpty"`
	StorageDirectory string `env:"STORAGE_DIRECTORY,notEmpty"`
	JWTSecret        string `env:"JWT_SECRET,notEmpty"`

	// Each base URL replaces its provider's scheme and host; empty keeps them.
	JMABaseURL     string `env:"JMA_BASE_URL"`
	JMAFeedBaseURL string `env:"JMA_FEED_BASE_URL"`
	OutageBaseURL  string `env:"OUTAGE_BASE_URL"`
	OutageCookie   string `env:"OUTAGE_COOKIE"`

	// SMTPURL is the mail server; empty disables invitations and reset mail.
	SMTPURL string `env:"SMTP_URL"`
	// MaxLiveConnections limits this instance's WebSockets; 0 selects the default.
	MaxLiveConnections int `env:"-"`
	// TrustedProxies are the peers whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix `env:"-"`
}

// Load parses and validates environment. The error names each invalid
// variable and omits the values that may hold a credential.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("invalid configuration: %w", err)
	}

	if config.MetricsAddress == metricsDisabled {
		config.MetricsAddress = ""
	}

	// These are parsed here because env's own errors name the field, not the variable.
	var proxiesErr, connectionsErr error
	config.TrustedProxies, proxiesErr = parseTrustedProxies(environment["TRUSTED_PROXIES"])
	config.MaxLiveConnections, connectionsErr = parseCount("MAX_LIVE_CONNECTIONS", environment["MAX_LIVE_CONNECTIONS"])
	if err := errors.Join(proxiesErr, connectionsErr, config.validate()); err != nil {
		return Config{}, fmt.Errorf("invalid configuration: %w", err)
	}
	return config, nil
}

func (c Config) validate() error {
	var secretErr error
	if len(c.JWTSecret) < minJWTSecretBytes {
		secretErr = fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretBytes, len(c.JWTSecret))
	}
	return errors.Join(
		secretErr,
		checkURL("DATABASE_URL", c.DatabaseURL, "postgres", "postgresql"),
		checkURL("REDIS_URL", c.RedisURL, "redis", "rediss"),
		checkURL("JMA_BASE_URL", c.JMABaseURL, "http", "https"),
		checkURL("JMA_FEED_BASE_URL", c.JMAFeedBaseURL, "http", "https"),
		checkURL("OUTAGE_BASE_URL", c.OutageBaseURL, "http", "https"),
		checkURL("SMTP_URL", c.SMTPURL, "smtp", "smtps"),
		checkAddress("LISTEN_ADDRESS", c.ListenAddress),
		checkAddress("METRICS_ADDRESS", c.MetricsAddress),
	)
}

func checkURL(variable, value string, schemes ...string) error {
	if value == "" {
		return nil
	}
	if parsed, err := url.Parse(value); err != nil || !slices.Contains(schemes, parsed.Scheme) {
		return fmt.Errorf("%s must be a URL with scheme %s", variable, strings.Join(schemes, " or "))
	}
	return nil
}

func checkAddress(variable, value string) error {
	if value == "" {
		return nil
	}
	if _, _, err := net.SplitHostPort(value); err != nil {
		return fmt.Errorf("%s must have the form host:port, got %q", variable, value)
	}
	return nil
}

func parseCount(variable, value string) (int, error) {
	count, err := strconv.Atoi(cmp.Or(value, "0"))
	if err != nil || count < 0 {
		return 0, fmt.Errorf("%s must be a non-negative integer, got %q", variable, value)
	}
	return count, nil
}

// parseTrustedProxies reads a comma-separated list of addresses and CIDR ranges.
func parseTrustedProxies(value string) ([]netip.Prefix, error) {
	var prefixes []netip.Prefix
	for _, item := range strings.Fields(strings.ReplaceAll(value, ",", " ")) {
		if address, err := netip.ParseAddr(item); err == nil {
			prefixes = append(prefixes, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(item)
		if err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", item)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}

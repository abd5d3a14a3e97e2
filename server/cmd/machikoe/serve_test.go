package main

import (
	"net"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/faultproxy"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/httpapi/openapitest"
)

func TestServe_ExitsAndNamesUnusableVariable(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	occupied, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer occupied.Close()

	for variable, value := range map[string]string{
		"DATABASE_URL":      "postgres://localhost/machikoe?pool_max_conns=many",
		"JWT_SECRET":        "short",
		"LISTEN_ADDRESS":    occupied.Addr().String(),
		"METRICS_ADDRESS":   occupied.Addr().String(),
		"REDIS_URL":         "redis://localhost/first",
		"STORAGE_DIRECTORY": "/dev/null/storage",
		"TOWN_DIRECTORY":    t.TempDir(),
	} {
		command := deployment.newCommand("serve")
		command.Env = append(command.Env, variable+"="+value)

		output, err := command.CombinedOutput()

		assert.EqualError(t, err, "exit status 1", variable)
		assert.Contains(t, string(output), variable)
	}
}

func TestServe_ServesMetricsOnTheirOwnListener(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startServer()

	response := apptest.NewClient(t, server.waitForURL(metricsAddressPattern)).Get("/metrics")

	assert.Contains(t, string(response.Body), "machikoe_database_up 1\n")
}

func TestServe_ExitsCleanlyOnSIGTERM(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startServer()
	require.Equal(t, http.StatusOK, server.public.Get("/readyz").Status)

	assert.NoError(t, server.terminate())
}

func TestServe_LogsNoCredentialOrClientAddress(t *testing.T) {
	t.Parallel()
	const forwardedAddress, wrongPassword = "203.0.113.7", "wrong-password-0001"
	deployment := newDeployment(t)
	var database *faultproxy.Proxy
	database, deployment.environment["DATABASE_URL"] = faultproxy.StartForURL(t, deployment.environment["DATABASE_URL"])
	deployment.environment["TRUSTED_PROXIES"] = "127.0.0.1"
	server := deployment.startServer()
	authorization := server.signIn().GetHeader("Authorization")
	secrets := []string{
		strings.TrimPrefix(authorization, "Bearer "), apptest.Password, wrongPassword, forwardedAddress,
		deployment.environment["JWT_SECRET"], getPassword(t, deployment.environment["DATABASE_URL"]),
		// The error of a client's socket has the form "server->client".
		strings.TrimPrefix(server.url, "http://") + "->",
	}

	// The server logs most while requests fail.
	for _, mode := range []faultproxy.Mode{faultproxy.Forward, faultproxy.Reset} {
		database.SetMode(mode)
		server.public.WithHeader("X-Forwarded-For", forwardedAddress).
			Post("/staff/session", api.Credentials{Email: adminAddress, Password: wrongPassword})
		for _, operation := range openapitest.ListOperations(t) {
			request := operation.NewRequest(authorization)
			request.Header["X-Forwarded-For"] = forwardedAddress
			request.Send(t, server.url)
		}
	}
	require.NoError(t, server.terminate())

	log := server.readLog()
	require.Contains(t, log, "database unavailable")
	for _, secret := range secrets {
		assert.NotContains(t, log, secret)
	}
}

func getPassword(t *testing.T, databaseURL string) string {
	t.Helper()
	parsed, err := url.Parse(databaseURL)
	require.NoError(t, err)
	password, _ := parsed.User.Password()
	return password
}

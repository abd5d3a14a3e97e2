package main

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/jobs/redistest"
	"machikoe/server/internal/postgres/postgrestest"
	"machikoe/server/internal/town/towntest"
)

const (
	// runMainVariable makes the test binary act as the machikoe command.
	runMainVariable = "MACHIKOE_TEST_RUN_MAIN"
	adminAddress    = "admin@example.com"
	pollInterval    = 10 * time.Millisecond
)

var (
	addressPattern        = regexp.MustCompile(`"address":"([^"]+)"`)
	metricsAddressPattern = regexp.MustCompile(`"metrics_address":"([^"]+)"`)
	alertInput            = json.RawMessage(
		`{"titleJa":"緊急","bodyJa":"本文","category":"emergency","status":"published","sendPush":true}`)
)

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

// deployment is a database with one admin, a storage directory and their configuration.
type deployment struct {
	t           *testing.T
	environment map[string]string
}

// serverProcess is a running `machikoe serve`.
type serverProcess struct {
	t       *testing.T
	command *exec.Cmd
	logPath string
	url     string
	public  *apptest.Client
}

func newDeployment(t *testing.T) deployment {
	t.Helper()
	feedServer := httptest.NewServer(feedstub.New(towntest.Load(t), time.Now))
	t.Cleanup(feedServer.Close)
	created := deployment{t: t, environment: map[string]string{
		runMainVariable:     "1",
		"DATABASE_URL":      postgrestest.NewDatabaseURL(t),
		"REDIS_URL":         redistest.Start(t).URL,
		"LISTEN_ADDRESS":    "127.0.0.1:0",
		"METRICS_ADDRESS":   "127.0.0.1:0",
		"TOWN_DIRECTORY":    towntest.GetDirectory(),
		"STORAGE_DIRECTORY": t.TempDir(),
		"JWT_SECRET":        strings.Repeat("secret", 6),
		"JMA_BASE_URL":      feedServer.URL,
		"JMA_FEED_BASE_URL": feedServer.URL,
		"OUTAGE_BASE_URL":   feedServer.URL,
		"OUTAGE_COOKIE":     feedstub.OutageCookie,
	}}

	command := created.newCommand("create-admin", "--email", adminAddress)
	command.Stdin = strings.NewReader(apptest.Password)
	output, err := command.CombinedOutput()
	require.NoError(t, err, "output: %s", output)
	return created
}

func (d deployment) newCommand(args ...string) *exec.Cmd {
	executable, err := os.Executable()
	require.NoError(d.t, err)
	command := exec.CommandContext(d.t.Context(), executable, args...)
	command.Dir = d.t.TempDir()
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func (d deployment) startServer() *serverProcess {
	d.t.Helper()
	server := &serverProcess{t: d.t, command: d.newCommand("serve"), logPath: filepath.Join(d.t.TempDir(), "log")}
	logFile, err := os.Create(server.logPath)
	require.NoError(d.t, err)
	defer logFile.Close()
	server.command.Stdout, server.command.Stderr = logFile, logFile
	require.NoError(d.t, server.command.Start())
	d.t.Cleanup(server.kill)

	server.url = server.waitForURL(addressPattern)
	server.public = apptest.NewClient(d.t, server.url)
	return server
}

// waitForURL returns the URL of the listener whose address pattern finds in the log.
func (s *serverProcess) waitForURL(pattern *regexp.Regexp) string {
	s.t.Helper()
	require.EventuallyWithT(s.t, func(t *assert.CollectT) {
		assert.Regexp(t, pattern, s.readLog())
	}, apptest.WaitTimeout, pollInterval)
	return "http://" + pattern.FindStringSubmatch(s.readLog())[1]
}

func (s *serverProcess) readLog() string {
	content, err := os.ReadFile(s.logPath)
	assert.NoError(s.t, err)
	return string(content)
}

func (s *serverProcess) signIn() *apptest.Client {
	s.t.Helper()
	response := s.public.Post("/staff/session", api.Credentials{Email: adminAddress, Password: apptest.Password})
	return s.public.WithHeader("Authorization", "Bearer "+apptest.Decode[api.StaffSession](response, http.StatusOK).Token)
}

// kill sends SIGKILL. Both calls fail only for a process that has already ended.
func (s *serverProcess) kill() {
	_ = s.command.Process.Kill()
	_ = s.command.Wait()
}

// terminate sends SIGTERM and returns the result of the process.
func (s *serverProcess) terminate() error {
	require.NoError(s.t, s.command.Process.Signal(syscall.SIGTERM))
	return s.command.Wait()
}

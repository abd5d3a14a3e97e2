// Package apptest runs the whole server on loopback for HTTP-level tests,
// with a temporary database, storage directory and Redis.
package apptest

import (
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/app"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/config"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/postgres/postgrestest"
	"machikoe/server/internal/push"
	"machikoe/server/internal/staff"
	"machikoe/server/internal/town/towntest"
)

// Password is the password of every account that CreateUser creates.
const Password = "test-password-0001"

// Clock is the real time plus an offset that a test controls.
type Clock struct {
	offset atomic.Int64
}

// Now returns the current test time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Instance is a running server.
type Instance struct {
	*app.App
	URL    string
	Config config.Config
	Clock  *Clock
	Feeds  *feedstub.Stub
	// Public sends requests without a token.
	Public *Client
	// Stop shuts the server down gracefully. It also runs after the test.
	Stop func()

	t testing.TB
}

// Start runs a server until the test ends. Each configure function may change
// the options first. The feed addresses point at Instance.Feeds.
func Start(t testing.TB, configure ...func(*app.Options)) *Instance {
	t.Helper()
	clock := &Clock{}
	feeds := feedstub.New(towntest.Load(t), clock.Now)
	feedServer := httptest.NewServer(feeds)
	t.Cleanup(feedServer.Close)

	instance := start(t, clock, config.Config{
		DatabaseURL:      postgrestest.NewDatabaseURL(t),
		RedisURL:         "redis://" + miniredis.RunT(t).Addr(),
		TownDirectory:    towntest.GetDirectory(),
		StorageDirectory: t.TempDir(),
		JWTSecret:        strings.Repeat("test", 8),
		JMABaseURL:       feedServer.URL,
		JMAFeedBaseURL:   feedServer.URL,
		OutageBaseURL:    feedServer.URL,
		OutageCookie:     feedstub.OutageCookie,
	}, configure)
	instance.Feeds = feeds
	return instance
}

// StartPeer runs a second instance with the same configuration and clock.
func (i *Instance) StartPeer(configure ...func(*app.Options)) *Instance {
	i.t.Helper()
	peer := start(i.t, i.Clock, i.Config, configure)
	peer.Feeds = i.Feeds
	return peer
}

func start(t testing.TB, clock *Clock, settings config.Config, configure []func(*app.Options)) *Instance {
	t.Helper()
	options := app.Options{Config: settings, Now: clock.Now}
	for _, apply := range configure {
		apply(&options)
	}
	options.DB = postgrestest.Open(t, options.Config.DatabaseURL)
	if options.PushSender == nil {
		options.PushSender = push.WebSocketSender{DB: options.DB}
	}
	application, err := app.New(options)
	require.NoError(t, err)
	t.Cleanup(application.Close)

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	url := "http://" + listener.Addr().String()
	transport := &http.Transport{}

	ctx, cancel := context.WithCancel(context.Background())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		assert.NoError(t, application.Serve(ctx, listener))
	}()
	stop := func() {
		// Shutdown waits five seconds for a connection that has sent no request.
		transport.CloseIdleConnections()
		cancel()
		<-stopped
	}
	t.Cleanup(stop)

	public := &Client{t: t, baseURL: url, header: http.Header{}, httpClient: &http.Client{Transport: transport}}
	return &Instance{App: application, URL: url, Config: options.Config, Clock: clock, Public: public, Stop: stop, t: t}
}

// CreateUser creates an account with a unique email and Password.
func (i *Instance) CreateUser(role staff.Role) staff.User {
	i.t.Helper()
	var user staff.User
	input := staff.NewUser{Email: uuid.NewString() + "@example.com", Password: Password, Role: role}
	require.NoError(i.t, i.Server.DB.InTx(i.t.Context(), func(tx *postgres.Tx) (err error) {
		user, err = staff.CreateUser(i.t.Context(), tx, audit.CommandLineActor, input)
		return err
	}))
	return user
}

// SignIn returns a client that is signed in as a new user with role.
func (i *Instance) SignIn(role staff.Role) *Client {
	i.t.Helper()
	return i.SignInAs(i.CreateUser(role))
}

// SignInAs returns a client with a new session of user.
func (i *Instance) SignInAs(user staff.User) *Client {
	i.t.Helper()
	response := i.Public.Post("/staff/session", api.Credentials{Email: user.Email, Password: Password})
	return i.Public.WithHeader("Authorization", "Bearer "+Decode[api.StaffSession](response, http.StatusOK).Token)
}

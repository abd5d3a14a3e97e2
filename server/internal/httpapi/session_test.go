package httpapi_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/staff"
)

const officerAddress = "198.51.100.1"

func trustLoopbackProxy(options *app.Options) {
	options.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
}

func signInFrom(instance *apptest.Instance, address string, credentials api.Credentials) apptest.Response {
	return instance.Public.WithHeader("X-Forwarded-For", address).Post("/staff/session", credentials)
}

func failSignIns(instance *apptest.Instance, address string, user staff.User, attemptCount int) {
	for range attemptCount {
		signInFrom(instance, address, api.Credentials{Email: user.Email, Password: "incorrect"}).
			RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	}
}

func getCredentials(user staff.User) api.Credentials {
	return api.Credentials{Email: user.Email, Password: apptest.Password}
}

func TestCreateSession_IgnoresCaseAndSpaceInEmail(t *testing.T) {
	instance := apptest.Start(t)
	user := instance.CreateUser(staff.RoleEditor)

	response := instance.Public.Post("/staff/session",
		api.Credentials{Email: " " + strings.ToUpper(user.Email), Password: apptest.Password})

	assert.Equal(t, user.ID, apptest.Decode[api.StaffSession](response, http.StatusOK).User.UID)
}

func TestCreateSession_AnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	instance := apptest.Start(t)
	user := instance.CreateUser(staff.RoleEditor)

	wrongPassword := instance.Public.Post("/staff/session", api.Credentials{Email: user.Email, Password: "incorrect"})
	unknownEmail := instance.Public.Post("/staff/session", api.Credentials{Email: "a@example.com", Password: "incorrect"})

	wrongPassword.RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestSession_ExpiresAfter30Days(t *testing.T) {
	instance := apptest.Start(t)
	editor := instance.SignIn(staff.RoleEditor)

	instance.Clock.Advance(30*24*time.Hour - time.Minute)
	before := editor.Get("/staff/session")
	instance.Clock.Advance(time.Minute)
	after := editor.Get("/staff/session")

	assert.Equal(t, http.StatusOK, before.Status)
	after.RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestDeleteSession_RevokesOnlyThatToken(t *testing.T) {
	instance := apptest.Start(t)
	user := instance.CreateUser(staff.RoleEditor)
	firstDevice, secondDevice := instance.SignInAs(user), instance.SignInAs(user)

	require.Equal(t, http.StatusNoContent, firstDevice.Delete("/staff/session").Status)

	assert.Equal(t, http.StatusUnauthorized, firstDevice.Get("/staff/session").Status)
	assert.Equal(t, http.StatusOK, secondDevice.Get("/staff/session").Status)
}

func TestDeviceToken_GrantsNoAccess(t *testing.T) {
	instance := apptest.Start(t)
	response := instance.Public.Post("/staff/session", getCredentials(instance.CreateUser(staff.RoleAdmin)))
	deviceToken := apptest.Decode[api.StaffSession](response, http.StatusOK).DeviceToken

	response = instance.Public.WithHeader("Authorization", "Bearer "+deviceToken).Get("/staff/session")

	response.RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestCreateSession_RefusesSixthGuessOnEveryInstance(t *testing.T) {
	instance := apptest.Start(t)
	user := instance.CreateUser(staff.RoleEditor)
	failSignIns(instance, "", user, 5)

	response := instance.StartPeer().Public.Post("/staff/session", getCredentials(user))

	response.RequireProblem(http.StatusTooManyRequests, "too_many_attempts")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestCreateSession_AcceptsAgainAfter15Minutes(t *testing.T) {
	instance := apptest.Start(t)
	user := instance.CreateUser(staff.RoleEditor)
	failSignIns(instance, "", user, 5)

	instance.Clock.Advance(15 * time.Minute)

	assert.Equal(t, http.StatusOK, instance.Public.Post("/staff/session", getCredentials(user)).Status)
}

func TestCreateSession_DoesNotCountSuccesses(t *testing.T) {
	instance := apptest.Start(t)
	user := instance.CreateUser(staff.RoleEditor)

	for range 6 {
		assert.Equal(t, http.StatusOK, instance.Public.Post("/staff/session", getCredentials(user)).Status)
	}
}

func TestCreateSession_LimitsConcurrentGuesses(t *testing.T) {
	instance := apptest.Start(t)
	guess := api.Credentials{Email: instance.CreateUser(staff.RoleEditor).Email, Password: "incorrect"}
	statuses := make([]int, 20)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = instance.Public.Post("/staff/session", guess).Status })
	}
	requests.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	assert.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusTooManyRequests: 15}, countByStatus)
}

func TestCreateSession_AcceptsKnownDeviceOnBlockedNetwork(t *testing.T) {
	instance := apptest.Start(t)
	user := instance.CreateUser(staff.RoleEditor)
	credentials := getCredentials(user)
	session := apptest.Decode[api.StaffSession](instance.Public.Post("/staff/session", credentials), http.StatusOK)
	credentials.DeviceToken = &session.DeviceToken
	failSignIns(instance, "", user, 5)

	response := instance.Public.Post("/staff/session", credentials)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestCreateSession_IgnoresDeviceTokenOfAnotherAccount(t *testing.T) {
	instance := apptest.Start(t)
	user, colleague := instance.CreateUser(staff.RoleAdmin), instance.CreateUser(staff.RoleEditor)
	response := instance.Public.Post("/staff/session", getCredentials(colleague))
	credentials := getCredentials(user)
	credentials.DeviceToken = new(apptest.Decode[api.StaffSession](response, http.StatusOK).DeviceToken)
	failSignIns(instance, "", user, 5)

	response = instance.Public.Post("/staff/session", credentials)

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
}

func TestCreateSession_AllowsOneAttemptPerNetworkAfterDistributedGuessing(t *testing.T) {
	instance := apptest.Start(t, trustLoopbackProxy)
	user := instance.CreateUser(staff.RoleEditor)
	for index := range 7 {
		failSignIns(instance, fmt.Sprintf("203.0.113.%d", index), user, min(5, 31-5*index))
	}

	secondGuess := signInFrom(instance, "203.0.113.6", getCredentials(user))
	officerSignIn := signInFrom(instance, officerAddress, getCredentials(user))

	assert.Equal(t, http.StatusTooManyRequests, secondGuess.Status)
	assert.Equal(t, http.StatusOK, officerSignIn.Status)
}

func TestCreateSession_IdentifiesClientNetwork(t *testing.T) {
	cases := map[string]struct {
		isProxyTrusted            bool
		firstHeader, secondHeader string
		expectedStatus            int
	}{
		"header from an untrusted peer": {false, "203.0.113.1", officerAddress, http.StatusTooManyRequests},
		"another address":               {true, "203.0.113.1", officerAddress, http.StatusOK},
		"entry prepended by the client": {true, "203.0.113.1", officerAddress + ", 203.0.113.1", http.StatusTooManyRequests},
		"same IPv6 prefix":              {true, "2001:db8:0:1::1", "2001:db8:0:2::2", http.StatusTooManyRequests},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			instance := apptest.Start(t, func(options *app.Options) {
				if testCase.isProxyTrusted {
					trustLoopbackProxy(options)
				}
			})
			user := instance.CreateUser(staff.RoleEditor)
			failSignIns(instance, testCase.firstHeader, user, 5)

			response := signInFrom(instance, testCase.secondHeader, getCredentials(user))

			assert.Equal(t, testCase.expectedStatus, response.Status)
		})
	}
}

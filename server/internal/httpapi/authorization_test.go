package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/openapitest"
	"machikoe/server/internal/staff"
)

func assertEveryStaffOperationRefuses(t *testing.T, instance *apptest.Instance, authorization string) {
	t.Helper()
	for _, operation := range openapitest.FilterOperations(t, openapitest.Operation.IsProtected) {
		assert.Equal(t, http.StatusUnauthorized, operation.NewRequest(authorization).Send(t, instance.URL), operation.ID)
	}
}

// forgeAuthorization signs the claims of a valid admin session with another method or key.
func forgeAuthorization(t *testing.T, instance *apptest.Instance, method jwt.SigningMethod, key any) string {
	t.Helper()
	validToken := strings.TrimPrefix(instance.SignIn(staff.RoleAdmin).GetHeader("Authorization"), "Bearer ")
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(validToken, claims)
	require.NoError(t, err)
	forgedToken, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return "Bearer " + forgedToken
}

func TestOpenAPI_LeavesOnlySignInAndPasswordResetUnprotectedUnderStaff(t *testing.T) {
	var unprotectedIDs []string
	for _, operation := range openapitest.ListOperations(t) {
		if strings.HasPrefix(operation.Pattern, "/staff/") && !operation.IsProtected() {
			unprotectedIDs = append(unprotectedIDs, operation.ID)
		}
	}

	assert.Equal(t, []string{"confirmPasswordReset", "createSession", "requestPasswordReset"}, unprotectedIDs)
}

func TestStaffOperations_RefuseMissingToken(t *testing.T) {
	assertEveryStaffOperationRefuses(t, apptest.Start(t), "")
}

func TestStaffOperations_RefuseExpiredToken(t *testing.T) {
	instance := apptest.Start(t)
	authorization := instance.SignIn(staff.RoleAdmin).GetHeader("Authorization")

	instance.Clock.Advance(31 * 24 * time.Hour)

	assertEveryStaffOperationRefuses(t, instance, authorization)
}

func TestStaffOperations_RefuseTokenSignedWithAnotherSecret(t *testing.T) {
	instance := apptest.Start(t)

	authorization := forgeAuthorization(t, instance, jwt.SigningMethodHS256, []byte(strings.Repeat("x", 32)))

	assertEveryStaffOperationRefuses(t, instance, authorization)
}

func TestStaffOperations_RefuseUnsignedToken(t *testing.T) {
	instance := apptest.Start(t)

	authorization := forgeAuthorization(t, instance, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType)

	assertEveryStaffOperationRefuses(t, instance, authorization)
}

func TestStaffOperations_RefuseRevokedToken(t *testing.T) {
	instance := apptest.Start(t)
	admin := instance.SignIn(staff.RoleAdmin)

	require.Equal(t, http.StatusNoContent, admin.Delete("/staff/session").Status)

	assertEveryStaffOperationRefuses(t, instance, admin.GetHeader("Authorization"))
}

func TestAdminOperations_RefuseEditor(t *testing.T) {
	instance := apptest.Start(t)
	authorization := instance.SignIn(staff.RoleEditor).GetHeader("Authorization")
	requiresAdmin := func(operation openapitest.Operation) bool { return operation.Role == staff.RoleAdmin }

	for _, operation := range openapitest.FilterOperations(t, requiresAdmin) {
		assert.Equal(t, http.StatusForbidden, operation.NewRequest(authorization).Send(t, instance.URL), operation.ID)
	}
}

func TestStaffOperations_AcceptTheirRole(t *testing.T) {
	instance := apptest.Start(t)
	authorizations := map[staff.Role]string{
		staff.RoleEditor: instance.SignIn(staff.RoleEditor).GetHeader("Authorization"),
		staff.RoleAdmin:  instance.SignIn(staff.RoleAdmin).GetHeader("Authorization"),
	}
	keepsSession := func(operation openapitest.Operation) bool {
		return operation.IsProtected() && operation.ID != "deleteSession"
	}

	for _, operation := range openapitest.FilterOperations(t, keepsSession) {
		status := operation.NewRequest(authorizations[operation.Role]).Send(t, instance.URL)

		assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusForbidden}, status, operation.ID)
	}
}

func TestStaffReads_RefuseHeadRequestWithoutToken(t *testing.T) {
	instance := apptest.Start(t)
	isStaffRead := func(operation openapitest.Operation) bool {
		return operation.IsProtected() && operation.Method == http.MethodGet
	}

	for _, operation := range openapitest.FilterOperations(t, isStaffRead) {
		operation.Method = http.MethodHead

		assert.Equal(t, http.StatusUnauthorized, operation.NewRequest("").Send(t, instance.URL), operation.ID)
	}
}

package test

import (
	"encoding/hex"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

func TestEveryRouteOutsideSignInRequiresAToken(t *testing.T) {
	publicPaths := []string{"/healthz", "/readyz", "/v1/auth/code", "/v1/auth/verify", "/v1/sync/notices"}
	guest := startServer(t).newGuest()
	for path, pathItem := range api.GetContract().Paths.Map() {
		if slices.Contains(publicPaths, path) {
			continue
		}
		for method := range pathItem.Operations() {
			t.Run(method+" "+path, func(t *testing.T) {
				actual := guest.forTest(t).sendRequest(method, strings.Replace(path, "{id}", uuid.NewString(), 1), nil)

				actual.requireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
			})
		}
	}
}

func TestTokenIsNotStored(t *testing.T) {
	server := startServer(t)
	token := server.signInNewUser().client.Token

	assert.Empty(t, server.findTablesMatching(token+"|"+hex.EncodeToString([]byte(token))))
}

func TestSignOutRevokesOnlyThatToken(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	tablet := server.signIn(phone.email)

	phone.signOut()

	phone.requestUser().requireStatus(http.StatusUnauthorized)
	tablet.requestUser().requireStatus(http.StatusOK)
}

func TestTokenExpiresAfterNinetyDaysWithoutUse(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()

	server.clock.advanceBy(90 * day)

	phone.requestUser().requireStatus(http.StatusUnauthorized)
}

func TestUseExtendsAToken(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()

	for range 2 {
		server.clock.advanceBy(89 * day)
		phone.requestUser().requireStatus(http.StatusOK)
	}
}

func TestPeriodicJobPrunesOnlyExpiredRows(t *testing.T) {
	databaseURL, abandonedEmail := createEmptyDatabase(t).URL, sample.NewEmail()
	server := startServerWith(t, serverOptions{databaseURL: databaseURL})
	server.newGuest().receiveCode(abandonedEmail)
	idleUserID := server.signInNewUser().getUser().ID
	server.clock.advanceBy(60 * day)
	activePhone := server.signInNewUser()
	server.beginShutdown()
	require.NoError(t, server.Wait())

	restarted := startServerWith(t, serverOptions{databaseURL: databaseURL, startTime: server.clock.Now().Add(30 * day)})

	waitUntil(t, func() bool {
		return slices.Equal(restarted.findTablesMatching(abandonedEmail+"|"+idleUserID.String()), []string{"users"})
	})
	activePhone.connectTo(restarted).requestUser().requireStatus(http.StatusOK)
}

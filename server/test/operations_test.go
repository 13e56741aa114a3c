package test

import (
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/devdb"
	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
	"stickwise/server/internal/app"
)

// startServerWithoutDatabase returns a client of a running instance whose database then refuses connections.
func startServerWithoutDatabase(t *testing.T) device {
	target := createEmptyDatabase(t)
	guest := startServerWith(t, serverOptions{databaseURL: target.URL}).newGuest()
	guest.sendRequest(http.MethodGet, "/readyz", nil).requireStatus(http.StatusNoContent)
	require.NoError(t, devdb.ExecuteMaintenance(t.Context(), "ALTER DATABASE "+target.Name+" ALLOW_CONNECTIONS false"))
	waitUntil(t, func() bool {
		terminateConnections(t, target)
		return guest.sendRequest(http.MethodGet, "/readyz", nil).Status != http.StatusNoContent
	})
	return guest
}

func TestInstanceWithoutItsDatabaseIsHealthyButNotReady(t *testing.T) {
	guest := startServerWithoutDatabase(t)

	guest.sendRequest(http.MethodGet, "/healthz", nil).requireStatus(http.StatusNoContent)
	guest.sendRequest(http.MethodGet, "/readyz", nil).requireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestDatabaseFailureIsAnOpaque500AndNotA401(t *testing.T) {
	actual := startServerWithoutDatabase(t).requestUser()

	actual.requireStatus(http.StatusInternalServerError)
	assert.JSONEq(t, `{"code":"internal","message":"internal server error"}`, string(actual.Body))
}

func TestUnknownRouteHasAnErrorBody(t *testing.T) {
	actual, err := startServer(t).newGuest().client.SendRequest(t.Context(), http.MethodGet, "/v1/lessons", nil)

	require.NoError(t, err)
	response{Response: actual, t: t}.requireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestLargeResponseIsCompressed(t *testing.T) {
	phone := startServer(t).signInNewUser()
	phone.pushPractice(sample.NewPracticePush(10))
	phone.client.Header = http.Header{"Accept-Encoding": {"gzip"}}

	actual, err := phone.client.SendRequest(t.Context(), http.MethodGet, "/v1/me/export", nil)

	require.NoError(t, err)
	assert.Equal(t, "gzip", actual.Header.Get("Content-Encoding"))
}

func TestShutdownCompletesARunningRequest(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	lock, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer lock.Rollback(t.Context())
	var lockProcessID int
	require.NoError(t, lock.QueryRow(t.Context(),
		`SELECT pg_backend_pid() FROM users WHERE email = $1 FOR UPDATE`, phone.email).Scan(&lockProcessID))
	pushError := make(chan error, 1)
	go func() {
		pushError <- phone.client.CallRoute(t.Context(), http.MethodPost, "/v1/sync/push", sample.NewPracticePush(1), nil)
	}()
	waitUntil(t, func() (isPushBlocked bool) {
		query := `SELECT EXISTS (SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid)))`
		require.NoError(t, server.Pool.QueryRow(t.Context(), query, lockProcessID).Scan(&isPushBlocked))
		return isPushBlocked
	})

	server.beginShutdown()
	waitUntil(t, func() (isListenerClosed bool) {
		connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
		if err == nil {
			connection.Close()
		}
		return err != nil
	})
	require.NoError(t, lock.Rollback(t.Context()))

	assert.NoError(t, <-pushError)
}

func TestLogHasRequestsButNoSecrets(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	options := failFirstDelivery(t)
	options.configureApp = func(config *app.Config) {
		config.Logger = slog.New(slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
	}
	server := startServerWith(t, options)

	phone := server.signInNewUser()
	purchaseID := server.buyPro(phone)
	server.beginShutdown()
	require.NoError(t, server.Wait())

	log, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	assert.Contains(t, string(log), `route="POST /v1/auth/verify" status=200`)
	code := server.Mailbox.ListMessages(phone.email)[0].Code
	for _, secret := range []string{phone.email, code, phone.client.Token, purchaseID} {
		assert.NotContains(t, string(log), secret)
	}
}

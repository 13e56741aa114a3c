package test

import (
	"net/http"
	"net/url"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/sample"
)

func TestDevEntry(t *testing.T) {
	executable := buildDevEntry(t)

	t.Run("creates a missing database and prints sign-in codes", func(t *testing.T) {
		missing, email := createEmptyDatabase(t), sample.NewEmail()
		require.NoError(t, missing.Drop())
		process := startDevProcess(t, newDevCommand(t, executable, missing.URL))

		code := process.guest.receiveCode(email)
		require.NoError(t, process.command.Process.Signal(syscall.SIGINT))

		require.NoError(t, process.command.Wait())
		assert.Contains(t, process.stderr.String(), "Sign-in code for "+email+": "+code)
	})

	t.Run("drops its temporary database on SIGTERM", func(t *testing.T) {
		observer, applicationName := startServer(t).Pool, uuid.NewString()
		command := newDevCommand(t, executable, database.URL, "-temporary-database")
		command.Env = append(command.Env, "PGAPPNAME="+applicationName)
		startDevProcess(t, command)
		var name string
		query := `SELECT datname FROM pg_stat_activity WHERE application_name = $1 AND datname <> 'postgres'`
		require.NoError(t, observer.QueryRow(t.Context(), query, applicationName).Scan(&name))

		require.NoError(t, command.Process.Signal(syscall.SIGTERM))
		require.NoError(t, command.Wait())

		var exists bool
		query = `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`
		require.NoError(t, observer.QueryRow(t.Context(), query, name).Scan(&exists))
		assert.False(t, exists)
	})

	t.Run("says how to start PostgreSQL", func(t *testing.T) {
		emptySocketDirectory := url.QueryEscape(t.TempDir())

		output, err := newDevCommand(t, executable, "postgres:///stickwise_dev?host="+emptySocketDirectory).CombinedOutput()

		assert.Error(t, err)
		assert.Contains(t, string(output), "PostgreSQL cannot be reached. Start it")
	})

	t.Run("says how to create a missing role", func(t *testing.T) {
		databaseURL, err := url.Parse(database.URL)
		require.NoError(t, err)
		databaseURL.User = url.User("stickwise_missing_role")

		output, err := newDevCommand(t, executable, databaseURL.String()).CombinedOutput()

		assert.Error(t, err)
		assert.Contains(t, string(output), "createuser --createdb stickwise_missing_role")
	})
}

func TestDevRouteExpiresAPurchaseAndNotifiesItsAccount(t *testing.T) {
	server, phone, purchaseID := startWithSubscriber(t)
	stream := phone.subscribeToNotices()

	require.NoError(t, phone.client.CallRoute(t.Context(), http.MethodPost, "/dev/purchases/"+purchaseID+"/expire", nil, nil))

	assert.Equal(t, int64(2), stream.readChangeNumber())
	assert.False(t, phone.getEntitlement().Pro)
	assert.False(t, phone.submitPurchase(sample.NewProof(purchaseID, server.clock.Now().Add(day))).Pro)
}

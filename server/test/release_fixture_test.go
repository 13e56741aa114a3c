package test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

// testdata/release-1.0.sql is a pg_dump --inserts of a database that release 1.0 wrote through its API, without the
// job queue's rows. It is never regenerated: it shows that later migrations keep that release's data.
// These values belong to its one account.
const (
	fixtureEmail    = "drummer@example.com"
	fixtureToken    = "EBFBOB5SKLEJAKKGM64QSZGQCP"
	fixtureDeviceID = "00000000-0000-4000-8000-000000000001"
)

var dayAfterFixture = time.Date(2027, 1, 10, 0, 0, 0, 0, time.UTC)

// restoreReleaseFixture starts a server, which migrates the restored dump, and returns the dump's signed-in device.
func restoreReleaseFixture(t *testing.T) device {
	dump, err := os.ReadFile("testdata/release-1.0.sql")
	require.NoError(t, err)
	databaseURL := createEmptyDatabase(t).URL
	pool, err := pgxpool.New(t.Context(), databaseURL)
	require.NoError(t, err)
	defer pool.Close()
	_, err = pool.Exec(t.Context(), string(dump))
	require.NoError(t, err)

	phone := startServerWith(t, serverOptions{databaseURL: databaseURL, startTime: dayAfterFixture}).newGuest()
	phone.client.Token = fixtureToken
	return phone
}

func TestReleaseDumpServesItsRecordsToItsToken(t *testing.T) {
	expected, err := os.ReadFile("testdata/release-1.0-changes.json")
	require.NoError(t, err)

	actual := restoreReleaseFixture(t).sendRequest(http.MethodGet, "/v1/sync/changes", nil)

	assert.JSONEq(t, string(expected), string(actual.Body))
}

func TestReleaseDumpKeepsSyncingWithANewDevice(t *testing.T) {
	phone, session := restoreReleaseFixture(t), sample.NewSession()
	cursor := phone.pullFirstPage().Cursor

	phone.signIn(fixtureEmail).pushSessions(session)

	assert.Equal(t, []api.PracticeSession{session}, phone.pullPage(cursor, 10).Sessions)
}

func TestReleaseDumpRepeatsAnUnacknowledgedConflict(t *testing.T) {
	phone := restoreReleaseFixture(t)
	retry := api.CompositionPush{Composition: phone.listCompositions()[0], DeviceID: uuid.MustParse(fixtureDeviceID)}

	actual := phone.pushComposition(retry)

	require.Len(t, actual.LosingVersions, 1)
	assert.Equal(t, "Slow shuffle", actual.LosingVersions[0].Name)
}

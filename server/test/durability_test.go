package test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/sample"
)

// assertNothingLost checks that every acknowledged session is stored, that no failed push is stored in part,
// and that retrying the failed pushes stores each session exactly once.
func assertNothingLost(t *testing.T, phone device, load *pushLoad) {
	t.Helper()
	storedIDs := sortIDs(phone.pullSessionIDs(0))
	countStored := func(ids []string) (count int) {
		for _, id := range ids {
			if _, isStored := slices.BinarySearch(storedIDs, id); isStored {
				count++
			}
		}
		return count
	}
	assert.Equal(t, len(load.acknowledgedIDs), countStored(load.acknowledgedIDs))

	expectedIDs := slices.Clone(load.acknowledgedIDs)
	for _, push := range load.failedPushes {
		ids := getSessionIDs(push.Sessions)
		assert.Contains(t, []int{0, len(ids)}, countStored(ids))
		phone.pushSessions(push.Sessions...)
		expectedIDs = append(expectedIDs, ids...)
	}
	assert.Equal(t, sortIDs(expectedIDs), sortIDs(phone.pullSessionIDs(0)))
}

func TestKillingTheServerMidPushLosesNothingAcknowledged(t *testing.T) {
	process := startDevProcess(t, newDevCommand(t, buildDevEntry(t), database.URL))
	phone := process.guest.signIn(sample.NewEmail())
	load := startPushLoad(phone)
	load.waitForAcknowledgements(30)

	require.NoError(t, process.command.Process.Kill())
	waitUntil(t, load.hasFailure)
	load.stop()

	assertNothingLost(t, phone.connectTo(startServer(t)), load)
}

func TestClosingDatabaseConnectionsMidPushLosesNothingAcknowledged(t *testing.T) {
	phone := startServer(t).signInNewUser()
	load := startPushLoad(phone)
	load.waitForAcknowledgements(30)

	waitUntil(t, func() bool {
		terminateConnections(t, database)
		return load.hasFailure()
	})
	load.waitForAcknowledgements(30)
	load.stop()

	assertNothingLost(t, phone, load)
}

package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

const (
	stored     = api.CompositionPushResultOutcomeStored
	superseded = api.CompositionPushResultOutcomeSuperseded
)

func assertResult(
	t *testing.T, actual api.CompositionPushResult,
	outcome api.CompositionPushResultOutcome, winner api.CompositionPush, losers ...api.CompositionPush,
) {
	t.Helper()
	expected := api.CompositionPushResult{Outcome: outcome, Composition: winner.Composition, LosingVersions: []api.Composition{}}
	for _, loser := range losers {
		expected.LosingVersions = append(expected.LosingVersions, loser.Composition)
	}
	if expected.Composition.DeletedAt != nil {
		expected.Composition.Cells = []api.Cell{}
	}
	assert.Equal(t, expected, actual)
}

// startWithComposition returns an account's client, and the acknowledged first push of its composition.
func startWithComposition(t *testing.T) (device, api.CompositionPush) {
	client := startServer(t).signInNewUser()
	return client, client.createCompositions(1)[0]
}

func TestEditOfTheStoredVersionHasNoConflict(t *testing.T) {
	client, original := startWithComposition(t)
	edit := editOnNewDevice(original, "Tablet", time.Millisecond)

	assertResult(t, client.pushComposition(edit), stored, edit)
}

func TestConcurrentEditsResolveByUpdatedAt(t *testing.T) {
	for name, testCase := range map[string]struct {
		secondDelay       time.Duration
		isSecondTheWinner bool
	}{
		"a newer edit wins":              {2 * time.Minute, true},
		"an older edit loses":            {time.Second, false},
		"a tie keeps the stored version": {time.Minute, false},
	} {
		t.Run(name, func(t *testing.T) {
			client, original := startWithComposition(t)
			first := editOnNewDevice(original, "Tablet", time.Minute)
			second := editOnNewDevice(original, "Phone", testCase.secondDelay)
			client.pushComposition(first)

			actual := client.pushComposition(second)

			if testCase.isSecondTheWinner {
				assertResult(t, actual, stored, second, first)
			} else {
				assertResult(t, actual, superseded, first, second)
			}
			assert.Equal(t, actual, client.pushComposition(second), "a retry repeats the result")
		})
	}
}

func TestIdenticalConcurrentEditsOfferNoCopy(t *testing.T) {
	client, original := startWithComposition(t)
	client.pushComposition(editOnNewDevice(original, "Same name", time.Second))
	later := editOnNewDevice(original, "Same name", time.Minute)

	assertResult(t, client.pushComposition(later), stored, later)
}

func TestRetryDoesNotConflictWithItself(t *testing.T) {
	client, original := startWithComposition(t)

	assertResult(t, client.pushComposition(original), stored, original)
}

func TestRetryDoesNotConflictWithAnEditBasedOnIt(t *testing.T) {
	client, original := startWithComposition(t)
	descendant := editOnNewDevice(original, "Tablet", time.Minute)
	client.pushComposition(descendant)

	assertResult(t, client.pushComposition(original), superseded, descendant)
}

func TestEditAfterALostResponseDoesNotConflictWithItsOwnVersion(t *testing.T) {
	client, original := startWithComposition(t)
	edit := editAgain(original, "Edited offline", time.Minute)

	assertResult(t, client.pushComposition(edit), stored, edit)
}

func TestDelayedDuplicateNeitherRevertsNorConflicts(t *testing.T) {
	client, original := startWithComposition(t)
	edit := editAgain(original, "Edited", time.Minute)
	client.pushComposition(edit)

	assertResult(t, client.pushComposition(original), superseded, edit)
}

func TestOverwrittenVersionIsRepeatedUntilTheBaseAdvances(t *testing.T) {
	client, original := startWithComposition(t)
	overwritten := editOnNewDevice(original, "Tablet", time.Second)
	client.pushComposition(overwritten)
	unacknowledged := editOnNewDevice(original, "Phone 1", time.Minute)
	client.pushComposition(unacknowledged)

	secondEdit := editAgain(unacknowledged, "Phone 2", time.Minute)
	assertResult(t, client.pushComposition(secondEdit), stored, secondEdit, overwritten)

	thirdEdit := editAgain(secondEdit, "Phone 3", time.Minute)
	thirdEdit.BaseUpdatedAt = &secondEdit.Composition.UpdatedAt
	assertResult(t, client.pushComposition(thirdEdit), stored, thirdEdit)
}

func TestOlderEditDoesNotResurrectADeletedComposition(t *testing.T) {
	client, original := startWithComposition(t)
	tombstone := markDeleted(editOnNewDevice(original, "Deleted", time.Minute))
	client.pushComposition(tombstone)
	edit := editOnNewDevice(original, "Edited", time.Second)

	assertResult(t, client.pushComposition(edit), superseded, tombstone, edit)
}

func TestNewerEditWinsOverATombstone(t *testing.T) {
	client, original := startWithComposition(t)
	client.pushComposition(markDeleted(editOnNewDevice(original, "Deleted", time.Second)))
	edit := editOnNewDevice(original, "Edited", time.Minute)

	assertResult(t, client.pushComposition(edit), stored, edit)
}

func TestCreationThatArrivesAfterItsDeletionStaysDeleted(t *testing.T) {
	client, creation := startServer(t).signInNewUser(), sample.NewCompositionPush()
	tombstone := markDeleted(editAgain(creation, "Deleted", time.Second))
	client.pushComposition(tombstone)

	assertResult(t, client.pushComposition(creation), superseded, tombstone)
}

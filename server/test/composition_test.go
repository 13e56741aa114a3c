package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

func (r response) requireLimitReached() {
	r.t.Helper()
	r.requireError(http.StatusForbidden, api.ErrorCodeCompositionLimitReached)
}

func TestListIsNewestFirstWithoutTombstones(t *testing.T) {
	phone := startServer(t).signInNewUser()
	pushes := phone.createCompositions(3)
	edit := editOnNewDevice(pushes[1], "Edited", time.Hour)
	phone.pushComposition(edit)

	phone.deleteComposition(pushes[2].Composition.ID).requireStatus(http.StatusNoContent)

	assert.Equal(t, []api.Composition{edit.Composition, pushes[0].Composition}, phone.listCompositions())
}

func TestRepeatedDeleteLeavesOneTombstoneNewerThanAFastClock(t *testing.T) {
	phone := startServer(t).signInNewUser()
	push := editAgain(sample.NewCompositionPush(), "Fast clock", day)
	phone.pushComposition(push)

	for range 2 {
		phone.deleteComposition(push.Composition.ID).requireStatus(http.StatusNoContent)
	}

	expected := markDeleted(editAgain(push, "Fast clock", time.Millisecond)).Composition
	expected.Cells = []api.Cell{}
	assert.Equal(t, []api.Composition{expected}, phone.pullFirstPage().Compositions)
}

func TestFreeLimitHoldsUnderConcurrentRequests(t *testing.T) {
	phone := startServer(t).signInNewUser()

	actual := countOutcomes(20, func() response { return phone.putComposition(sample.NewCompositionPush()) })

	assert.Equal(t, outcomeCounts{"": 3, api.ErrorCodeCompositionLimitReached: 17}, actual)
	assert.Len(t, phone.listCompositions(), 3)
}

func TestRetryOfTheThirdCompositionIsNotRefused(t *testing.T) {
	phone := startServer(t).signInNewUser()
	pushes := phone.createCompositions(3)

	phone.putComposition(pushes[2]).requireStatus(http.StatusOK)
}

func TestRefusedCompositionIsAcceptedAfterADeletion(t *testing.T) {
	phone, fourth := startServer(t).signInNewUser(), sample.NewCompositionPush()
	pushes := phone.createCompositions(3)
	phone.putComposition(fourth).requireLimitReached()

	phone.pushComposition(markDeleted(editOnNewDevice(pushes[0], "Deleted", time.Second)))

	assertResult(t, phone.pushComposition(fourth), stored, fourth)
}

func TestProHasNoCompositionLimit(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	server.buyPro(phone)

	phone.createCompositions(5)

	assert.Len(t, phone.listCompositions(), 5)
}

func TestLapseAllowsEditsAndRefusesNewCompositions(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	server.buyPro(phone)
	edit := editOnNewDevice(phone.createCompositions(5)[4], "Edited", time.Second)

	server.clock.advanceBy(subscriptionPeriod)

	assertResult(t, phone.pushComposition(edit), stored, edit)
	phone.putComposition(sample.NewCompositionPush()).requireLimitReached()
}

func TestRenewalArrivesBeforeTheLimitIsApplied(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	phone.createCompositions(3)
	server.Store.SetExpiry(server.buyPro(phone), server.clock.Now().Add(2*subscriptionPeriod))

	server.clock.advanceBy(subscriptionPeriod)

	phone.putComposition(sample.NewCompositionPush()).requireStatus(http.StatusOK)
}

func TestEditThatRevivesATombstoneCountsTowardTheLimit(t *testing.T) {
	phone := startServer(t).signInNewUser()
	original := phone.createCompositions(1)[0]
	phone.deleteComposition(original.Composition.ID)
	phone.createCompositions(3)

	phone.putComposition(editOnNewDevice(original, "Edited later", day)).requireLimitReached()

	require.Len(t, phone.listCompositions(), 3)
}

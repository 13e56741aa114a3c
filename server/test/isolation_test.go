package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

type twoUsers struct {
	owner, other device
	session      api.PracticeSession
	progress     api.LessonProgress
	push         api.CompositionPush
}

// startWithTwoUsers gives the owner one record of each type.
func startWithTwoUsers(t *testing.T) twoUsers {
	server := startServer(t)
	users := twoUsers{
		owner:    server.signInNewUser(),
		other:    server.signInNewUser(),
		session:  sample.NewSession(),
		progress: sample.NewProgress("pulse-01"),
		push:     sample.NewCompositionPush(),
	}
	users.owner.pushSessions(users.session)
	users.owner.pushProgress(users.progress)
	users.owner.pushComposition(users.push)
	server.buyPro(users.owner)
	// The other user's change numbers cover the owner's, so that only the user id separates their records.
	for range users.owner.pullFirstPage().Cursor {
		users.other.updateUser(api.UserUpdate{})
	}
	return users
}

func TestSecondUserReadsNoRecordOfTheFirst(t *testing.T) {
	users := startWithTwoUsers(t)

	for _, path := range []string{"/v1/sync/changes", "/v1/me/export", "/v1/compositions", "/v1/entitlement"} {
		actual := decodeSuccess[map[string]any](users.other.sendRequest(http.MethodGet, path, nil))
		for _, field := range []string{"sessions", "progress", "compositions", "pro"} {
			assert.Empty(t, actual[field], "%s of %s", field, path)
		}
	}
}

func TestSecondUserCannotReadACompositionThroughAConflict(t *testing.T) {
	users := startWithTwoUsers(t)
	olderPush := editAgain(users.push, "Same id", -time.Hour)

	assertResult(t, users.other.pushComposition(olderPush), stored, olderPush)
}

func TestSecondUserCannotOverwriteOrDeleteARecordByItsID(t *testing.T) {
	users := startWithTwoUsers(t)
	expected := users.owner.pullFirstPage()
	users.session.Accuracy, users.progress.BestAccuracy = 100, 100

	users.other.deleteComposition(users.push.Composition.ID).requireError(http.StatusNotFound, api.ErrorCodeNotFound)
	users.other.pushSessions(users.session)
	users.other.pushProgress(users.progress)
	users.other.pushComposition(editOnNewDevice(users.push, "Same id", time.Hour))
	users.other.deleteAccount()

	assert.Equal(t, expected, users.owner.pullFirstPage())
}

func TestSessionIDOfAnotherUserDoesNotBlockAPush(t *testing.T) {
	users := startWithTwoUsers(t)
	users.session.Accuracy = 100

	users.other.pushSessions(users.session)

	assert.Equal(t, []api.PracticeSession{users.session}, users.other.pullFirstPage().Sessions)
}

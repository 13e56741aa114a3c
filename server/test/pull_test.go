package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

func TestPagesFollowTheOrderOfWritesAcrossRecordTypes(t *testing.T) {
	phone := startServer(t).signInNewUser()
	sessions, progress := sample.NewPracticePush(2).Sessions, sample.NewProgress("pulse-01")
	phone.pushSessions(sessions[0])
	phone.pushProgress(progress)
	composition := phone.createCompositions(1)[0].Composition
	phone.pushSessions(sessions[1])

	firstPage := phone.pullPage(0, 2)
	secondPage := phone.pullPage(firstPage.Cursor, 2)

	assert.Equal(t, api.ChangePage{
		Sessions:     sessions[:1],
		Progress:     []api.LessonProgress{progress},
		Compositions: []api.Composition{},
		User:         phone.getUser(),
		Cursor:       2,
		HasMore:      true,
	}, firstPage)
	assert.Equal(t, api.ChangePage{
		Sessions:     sessions[1:],
		Progress:     []api.LessonProgress{},
		Compositions: []api.Composition{composition},
		User:         phone.getUser(),
		Cursor:       4,
		HasMore:      false,
	}, secondPage)
}

func TestRepeatedPushAddsNothingToThePull(t *testing.T) {
	phone := startServer(t).signInNewUser()
	push := sample.NewPracticePush(1)
	push.Progress = append(push.Progress, sample.NewProgress("pulse-01"))
	phone.pushPractice(push)
	cursor := phone.pullFirstPage().Cursor

	phone.pushPractice(push)

	actual := phone.pullPage(cursor, 10)
	assert.Empty(t, actual.Sessions)
	assert.Empty(t, actual.Progress)
}

func TestImprovedProgressIsPulledAgain(t *testing.T) {
	phone, progress := startServer(t).signInNewUser(), sample.NewProgress("pulse-01")
	phone.pushProgress(progress)
	cursor := phone.pullFirstPage().Cursor

	progress.BestAccuracy++
	phone.pushProgress(progress)

	assert.Equal(t, []api.LessonProgress{progress}, phone.pullPage(cursor, 10).Progress)
}

func TestCursorAheadOfTheAccountPullsEverything(t *testing.T) {
	phone, session := startServer(t).signInNewUser(), sample.NewSession()
	phone.pushSessions(session)

	assert.Equal(t, []api.PracticeSession{session}, phone.pullPage(1000, 10).Sessions)
}

func TestPullsDuringConcurrentPushesSkipAndRepeatNothing(t *testing.T) {
	phone := startServer(t).signInNewUser()
	var pulledIDs []string
	var cursor int64

	load := startPushLoad(phone)
	for range 20 {
		load.waitForAcknowledgements(1)
		// Contract validation is skipped, so that the pulls keep up with the newest commits.
		var page api.ChangePage
		path := fmt.Sprintf("/v1/sync/changes?cursor=%d", cursor)
		require.NoError(t, phone.client.CallRoute(t.Context(), http.MethodGet, path, nil, &page))
		pulledIDs, cursor = append(pulledIDs, getSessionIDs(page.Sessions)...), page.Cursor
	}
	load.stop()
	pulledIDs = append(pulledIDs, phone.pullSessionIDs(cursor)...)

	assert.Equal(t, sortIDs(load.acknowledgedIDs), sortIDs(pulledIDs))
}

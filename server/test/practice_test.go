package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

func (d device) mergeGuest(merge api.GuestMerge) {
	result := decodeSuccess[api.PracticePushResult](d.sendRequest(http.MethodPost, "/v1/sync/guest-merge", merge))
	require.Empty(d.t, result.Rejections)
}

func TestLongLoopSessionReachesASecondDeviceUnchanged(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	expected := sample.NewSession()
	expected.LessonID = "composition:" + uuid.NewString()
	expected.LessonTitle = `Half-time "shuffle"; it's <new> \ 🥁`
	expected.LoopBars = &[]int{3, 4}
	expected.DurationSec = 9 * 60 * 60
	expected.Counts.Perfect = 1_200_000
	expected.Accuracy = 200.0 / 3

	phone.pushSessions(expected)

	assert.Equal(t, []api.PracticeSession{expected}, server.signIn(phone.email).pullFirstPage().Sessions)
}

func TestInstantIsReturnedInUTCWithThreeFractionalDigits(t *testing.T) {
	phone := startServer(t).signInNewUser()
	phone.pushPractice(setJSONField(t, sample.NewPracticePush(1), "sessions.0.startedAt", "2027-03-28T00:30:00.1+02:00"))

	actual := phone.sendRequest(http.MethodGet, "/v1/sync/changes", nil)

	assert.Contains(t, string(actual.Body), `"startedAt":"2027-03-27T22:30:00.100Z"`)
}

func TestSessionIsImmutable(t *testing.T) {
	phone := startServer(t).signInNewUser()
	original := sample.NewSession()
	altered := original
	altered.Accuracy = 100

	phone.pushSessions(original, original)
	phone.pushSessions(altered)

	assert.Equal(t, []api.PracticeSession{original}, phone.pullFirstPage().Sessions)
}

func TestProgressMergesEachFieldByMaximum(t *testing.T) {
	phone := startServer(t).signInNewUser()
	passed := sample.NewProgress("pulse-01")
	later := api.NewTimestamp(passed.UpdatedAt.Add(time.Hour))

	phone.pushProgress(passed)
	phone.pushProgress(api.LessonProgress{LessonID: "pulse-01", State: api.LessonStateUnlocked, UpdatedAt: later})

	expected := passed
	expected.UpdatedAt = later
	assert.Equal(t, []api.LessonProgress{expected}, phone.pullFirstPage().Progress)
}

func TestBetterProgressFromASlowClockIsKept(t *testing.T) {
	phone := startServer(t).signInNewUser()
	stored := sample.NewProgress("pulse-01")
	expected := stored
	expected.BestAccuracy, expected.BestStars = 97, 3
	better := expected
	better.UpdatedAt = api.NewTimestamp(stored.UpdatedAt.Add(-day))

	phone.pushProgress(stored, better)

	assert.Equal(t, []api.LessonProgress{expected}, phone.pullFirstPage().Progress)
}

func TestRepeatedGuestMergeStoresEachRecordOnce(t *testing.T) {
	phone := startServer(t).signInNewUser()
	merge := api.GuestMerge{
		Sessions: sample.NewPracticePush(2).Sessions,
		Progress: api.ProgressBatch{sample.NewProgress("pulse-01")},
	}

	phone.mergeGuest(merge)
	phone.mergeGuest(merge)

	actual := phone.pullFirstPage()
	assert.Equal(t, merge.Sessions, actual.Sessions)
	assert.Equal(t, merge.Progress, actual.Progress)
}

func TestGuestMergeAdoptsOnlySettingsThatTheAccountNeverSet(t *testing.T) {
	phone := startServer(t).signInNewUser()
	phone.updateUser(api.UserUpdate{LatencyOffsetMs: new(0)})

	phone.mergeGuest(api.GuestMerge{
		Sessions: api.SessionBatch{},
		Progress: api.ProgressBatch{},
		Settings: &api.GuestSettings{LatencyOffsetMs: new(40), DefaultProfile: new(api.PracticeProfileStandard)},
	})

	actual := phone.getUser()
	assert.Equal(t, 0, actual.LatencyOffsetMs)
	assert.Equal(t, api.PracticeProfileStandard, actual.DefaultProfile)
}

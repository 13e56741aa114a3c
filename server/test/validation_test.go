package test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

type invalidField struct {
	path  string
	value any
}

func (f invalidField) String() string {
	return fmt.Sprintf("%s=%.24s", f.path, fmt.Sprint(f.value))
}

func TestInvalidSessionIsRejectedWithoutBlockingTheBatch(t *testing.T) {
	server := startServer(t)
	for _, field := range []invalidField{
		{"id", "17"},
		{"lessonId", "pulse 01"},
		{"lessonTitle", "a\x00b"},
		{"profile", "hard"},
		{"tempoPct", 39},
		{"bpm", "80"},
		{"startedAt", "0000-01-01T00:00:00Z"},
		{"localDate", "2027-02-30"},
		{"durationSec", 12.5},
		{"accuracy", 100.1},
		{"counts", nil},
		{"counts.extra", -1},
		{"counts.late", 1e30},
		{"perDrum.1.voice", "cowbell"},
	} {
		t.Run(field.String(), func(t *testing.T) {
			phone, push := server.signInNewUser().forTest(t), sample.NewPracticePush(3)

			rejections := phone.pushPractice(setJSONField(t, push, "sessions.1."+field.path, field.value))

			require.Len(t, rejections, 1)
			assert.Equal(t, 1, rejections[0].Index)
			assert.Equal(t, &field.path, rejections[0].Error.Field)
			assert.Equal(t, []api.PracticeSession{push.Sessions[0], push.Sessions[2]}, phone.pullFirstPage().Sessions)
		})
	}
}

func TestInvalidProgressIsRejectedWithoutBlockingSessions(t *testing.T) {
	phone, push := startServer(t).signInNewUser(), sample.NewPracticePush(1)
	push.Progress = append(push.Progress, sample.NewProgress("pulse-01"))
	push.Progress[0].BestStars = 4

	rejections := phone.pushPractice(push)

	expectedError := api.NewFieldError("bestStars", "number must be at most 3")
	assert.Equal(t, []api.Rejection{{Collection: api.RejectionCollectionProgress, Error: *expectedError}}, rejections)
	assert.Equal(t, push.Sessions, phone.pullFirstPage().Sessions)
}

func TestInvalidCompositionNamesTheField(t *testing.T) {
	phone, push := startServer(t).signInNewUser(), sample.NewCompositionPush()
	push.Composition.TimeSig, push.Composition.Bars = api.TimeSignatureSixEight, 3
	for _, field := range []invalidField{
		{"deviceId", ""},
		{"composition.id", uuid.NewString()},
		{"composition.name", "   "},
		{"composition.name", strings.Repeat("🥁", 41)},
		{"composition.bpm", 241},
		{"composition.bars", 9},
		{"composition.timeSig", "5/4"},
		{"composition.resolution", "triplet"},
		{"composition.cells.2.step", 18},
		{"composition.cells.2", push.Composition.Cells[0]},
		{"composition.updatedAt", "yesterday"},
	} {
		t.Run(field.String(), func(t *testing.T) {
			body := setJSONField(t, push, field.path, field.value)

			actual := phone.forTest(t).sendRequest(http.MethodPut, "/v1/compositions/"+push.Composition.ID.String(), body)

			actual.requireInvalidField(field.path)
		})
	}
}

func TestInvalidRequestNamesTheField(t *testing.T) {
	phone := startServer(t).signInNewUser()
	for _, testCase := range []struct {
		route         string
		body          any
		expectedField string
	}{
		{"POST /v1/auth/verify", []byte(`{"email":"drummer@example.com"}`), "code"},
		{"POST /v1/auth/verify", []byte(`{"email":"drummer@example.com","code":"12345"}`), "code"},
		{"PATCH /v1/me", []byte(`{"latencyOffsetMs":101}`), "latencyOffsetMs"},
		{"PATCH /v1/me", api.UserUpdate{DisplayName: new(strings.Repeat("a", 41))}, "displayName"},
		{"POST /v1/sync/push", sample.NewPracticePush(101), "sessions"},
		{"POST /v1/sync/push", []byte(`{"sessions":{},"progress":[]}`), "sessions"},
		{"POST /v1/sync/push", []byte(`{"sessions":[]}`), "progress"},
		{
			"POST /v1/sync/guest-merge", []byte(`{"sessions":[],"progress":[],"settings":{"defaultProfile":"hard"}}`),
			"settings.defaultProfile",
		},
		{"GET /v1/sync/changes?cursor=-1", nil, "cursor"},
		{"GET /v1/sync/changes?cursor=first", nil, "cursor"},
		{"GET /v1/sync/changes?limit=501", nil, "limit"},
		{"DELETE /v1/compositions/17", nil, "id"},
		{"POST /v1/purchases", []byte(`{"store":"web","token":"a"}`), "store"},
	} {
		t.Run(testCase.route, func(t *testing.T) {
			method, path, _ := strings.Cut(testCase.route, " ")

			phone.forTest(t).sendRequest(method, path, testCase.body).requireInvalidField(testCase.expectedField)
		})
	}
}

func TestNameIsTrimmedAndCountedInCodePoints(t *testing.T) {
	phone, push := startServer(t).signInNewUser(), sample.NewCompositionPush()
	expected := strings.Repeat("🥁", 40)
	push.Composition.Name = " " + expected + " "

	assert.Equal(t, expected, phone.pushComposition(push).Composition.Name)
}

func TestFullestGridIsAccepted(t *testing.T) {
	phone, push := startServer(t).signInNewUser(), sample.NewCompositionPush()
	push.Composition.Bars, push.Composition.Resolution, push.Composition.Cells = 8, api.ResolutionSixteenth, nil
	for step := range 8 * 16 {
		for _, voice := range api.GetSchema("DrumVoice").Enum {
			push.Composition.Cells = append(push.Composition.Cells, api.Cell{Step: step, Voice: api.DrumVoice(voice.(string))})
		}
	}

	assertResult(t, phone.pushComposition(push), stored, push)
}

func TestFieldNameInAnotherCaseIsIgnored(t *testing.T) {
	phone := startServer(t).signInNewUser()

	actual := decodeSuccess[api.User](phone.sendRequest(http.MethodPatch, "/v1/me", []byte(`{"LatencyOffsetMS":9000}`)))

	assert.Equal(t, 0, actual.LatencyOffsetMs)
}

func TestBodyThatIsNotAJSONObjectIsRefused(t *testing.T) {
	phone := startServer(t).signInNewUser()
	for _, path := range []string{"/v1/auth/code", "/v1/sync/push"} {
		for _, body := range []string{"", "{", "null", "[]", "{} {}", strings.Repeat("[", 100_000)} {
			phone.sendRequest(http.MethodPost, path, []byte(body)).requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	}
}

func TestBodyOverOneMebibyteIsRefused(t *testing.T) {
	guest := startServer(t).newGuest()

	actual := guest.sendRequest(http.MethodPost, "/v1/auth/code", bytes.Repeat([]byte(" "), 1<<20+1))

	actual.requireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

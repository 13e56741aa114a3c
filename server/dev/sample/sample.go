// Package sample builds valid records of a usual size, for tests and benchmarks.
package sample

import (
	"time"

	"github.com/google/uuid"

	"stickwise/server/dev/fakestore"
	"stickwise/server/internal/api"
)

// NewEmail returns an address that has no account.
func NewEmail() string {
	return "drummer-" + uuid.NewString() + "@example.com"
}

// NewSession returns a session with a new id.
func NewSession() api.PracticeSession {
	now := time.Now()
	return api.PracticeSession{
		ID:          uuid.New(),
		LessonID:    "pulse-01",
		LessonTitle: "Quarter-note pulse",
		Profile:     api.PracticeProfileStandard,
		TempoPct:    100,
		Bpm:         80,
		StartedAt:   api.NewTimestamp(now),
		LocalDate:   now.Format(time.DateOnly),
		DurationSec: 24,
		Accuracy:    89.0625,
		Counts:      api.GradeCounts{Perfect: 78, Early: 9, Late: 7, Missed: 2, Extra: 2},
		PerDrum: []api.DrumTiming{
			{Voice: api.DrumVoiceKick, MeanOffsetMs: -12.375, SpreadMs: 18.204, Hits: 16},
			{Voice: api.DrumVoiceSnare, MeanOffsetMs: 6.533, SpreadMs: 14.87, Hits: 15, Misses: 1},
			{Voice: api.DrumVoiceHhClosed, MeanOffsetMs: -3.016, SpreadMs: 21.492, Hits: 63, Misses: 1},
		},
	}
}

// NewProgress returns the progress of a lesson that was just passed.
func NewProgress(lessonID string) api.LessonProgress {
	return api.LessonProgress{
		LessonID:     lessonID,
		State:        api.LessonStatePassed,
		BestAccuracy: 89.0625,
		BestStars:    2,
		UpdatedAt:    api.NewTimestamp(time.Now()),
	}
}

// NewPracticePush returns a push of sessionCount new sessions and no progress.
func NewPracticePush(sessionCount int) api.PracticePush {
	push := api.PracticePush{Sessions: make(api.SessionBatch, sessionCount), Progress: api.ProgressBatch{}}
	for index := range push.Sessions {
		push.Sessions[index] = NewSession()
	}
	return push
}

// NewCompositionPush returns the first push of a two-bar rock beat, from a new device.
func NewCompositionPush() api.CompositionPush {
	var cells []api.Cell
	for step := range 16 {
		cells = append(cells, api.Cell{Step: step, Voice: api.DrumVoiceHhClosed})
		switch step % 4 {
		case 0:
			cells = append(cells, api.Cell{Step: step, Voice: api.DrumVoiceKick})
		case 2:
			cells = append(cells, api.Cell{Step: step, Voice: api.DrumVoiceSnare, Accent: true})
		}
	}
	now := api.NewTimestamp(time.Now())
	return api.CompositionPush{
		DeviceID: uuid.New(),
		Composition: api.Composition{
			ID:         uuid.New(),
			Name:       "Rock beat",
			Bpm:        96,
			TimeSig:    api.TimeSignatureFourFour,
			Bars:       2,
			Resolution: api.ResolutionEighth,
			Cells:      cells,
			CreatedAt:  now,
			UpdatedAt:  now,
		},
	}
}

// NewProof returns the fake store's proof of a monthly subscription.
func NewProof(purchaseID string, expiresAt time.Time) api.PurchaseProof {
	token := fakestore.FormatToken(purchaseID, api.ProductIDStickwiseProMonthly, expiresAt)
	return api.PurchaseProof{Store: api.StoreApple, Token: token}
}

// Package practice owns practice sessions and lesson progress.
package practice

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"stickwise/server/internal/account"
	"stickwise/server/internal/api"
	"stickwise/server/internal/postgres"
)

// Service stores pushed records.
type Service struct {
	Pool *pgxpool.Pool
}

// MergeRecords stores push in one transaction. Repeating a push changes no record.
func (s *Service) MergeRecords(ctx context.Context, userID uuid.UUID, push api.PracticePush) error {
	recordCount := len(push.Sessions) + len(push.Progress)
	if recordCount == 0 {
		return nil
	}
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		changeNumber, err := account.ReserveChangeNumbers(ctx, tx, userID, recordCount)
		if err != nil {
			return err
		}
		var batch pgx.Batch
		for _, session := range push.Sessions {
			queueSession(&batch, userID, changeNumber, session)
			changeNumber++
		}
		for _, progress := range push.Progress {
			queueProgress(&batch, userID, changeNumber, progress)
			changeNumber++
		}
		return tx.SendBatch(ctx, &batch).Close()
	})
}

// queueSession inserts session unless its id is stored: sessions are immutable.
func queueSession(batch *pgx.Batch, userID uuid.UUID, changeNumber int64, session api.PracticeSession) {
	batch.Queue(`
		INSERT INTO practice_sessions (
			user_id, change_number, id, lesson_id, lesson_title, profile, tempo_pct, bpm,
			loop_bars, started_at, local_date, duration_sec, accuracy, counts, per_drum)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
		ON CONFLICT (id, user_id) DO NOTHING`,
		userID, changeNumber, session.ID, session.LessonID, session.LessonTitle, session.Profile,
		session.TempoPct, session.Bpm, session.LoopBars, session.StartedAt, session.LocalDate,
		session.DurationSec, session.Accuracy, session.Counts, session.PerDrum)
}

// queueProgress merges each field by maximum. A row that does not improve keeps its change number.
func queueProgress(batch *pgx.Batch, userID uuid.UUID, changeNumber int64, progress api.LessonProgress) {
	batch.Queue(`
		INSERT INTO lesson_progress AS stored (
			user_id, change_number, lesson_id, state, best_accuracy, best_stars, updated_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (lesson_id, user_id) DO UPDATE SET
			change_number = excluded.change_number,
			state = greatest(stored.state, excluded.state),
			best_accuracy = greatest(stored.best_accuracy, excluded.best_accuracy),
			best_stars = greatest(stored.best_stars, excluded.best_stars),
			updated_at = greatest(stored.updated_at, excluded.updated_at)
		WHERE excluded.state > stored.state
			OR excluded.best_accuracy > stored.best_accuracy
			OR excluded.best_stars > stored.best_stars
			OR excluded.updated_at > stored.updated_at`,
		userID, changeNumber, progress.LessonID, progress.State,
		progress.BestAccuracy, progress.BestStars, progress.UpdatedAt)
}

// ListSessions returns the sessions in changes, in the order of their change numbers.
func ListSessions(ctx context.Context, tx pgx.Tx, changes account.ChangeRange) ([]api.PracticeSession, error) {
	return postgres.SelectAll[api.PracticeSession](ctx, tx, `
		SELECT id, lesson_id, lesson_title, profile, tempo_pct, bpm, loop_bars, started_at,
			to_char(local_date::timestamp, 'YYYY-MM-DD') AS local_date, duration_sec, accuracy, counts, per_drum
		FROM practice_sessions
		WHERE user_id = $1 AND change_number > $2 AND change_number <= $3
		ORDER BY change_number`,
		changes.UserID, changes.After, changes.Through)
}

// ListProgress returns the lesson progress in changes, in the order of its change numbers.
func ListProgress(ctx context.Context, tx pgx.Tx, changes account.ChangeRange) ([]api.LessonProgress, error) {
	return postgres.SelectAll[api.LessonProgress](ctx, tx, `
		SELECT lesson_id, state, best_accuracy, best_stars, updated_at
		FROM lesson_progress
		WHERE user_id = $1 AND change_number > $2 AND change_number <= $3
		ORDER BY change_number`,
		changes.UserID, changes.After, changes.Through)
}

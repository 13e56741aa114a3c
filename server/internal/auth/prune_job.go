package auth

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"stickwise/server/internal/ratelimit"
)

// PruneArgs is the periodic job that PruneWorker runs.
type PruneArgs struct{}

// Kind implements river.JobArgs.
func (PruneArgs) Kind() string { return "prune_expired" }

// PruneWorker deletes expired codes, tokens and rate limit windows.
type PruneWorker struct {
	river.WorkerDefaults[PruneArgs]
	Pool    *pgxpool.Pool
	Now     func() time.Time
	Limiter *ratelimit.Limiter
}

// Work implements river.Worker.
func (w *PruneWorker) Work(ctx context.Context, _ *river.Job[PruneArgs]) error {
	if _, err := w.Pool.Exec(ctx, `DELETE FROM sign_in_challenges WHERE expires_at <= $1`, w.Now()); err != nil {
		return err
	}
	if _, err := w.Pool.Exec(ctx, `DELETE FROM auth_sessions WHERE expires_at <= $1`, w.Now()); err != nil {
		return err
	}
	return w.Limiter.PruneExpired(ctx)
}

package app

import (
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"stickwise/server/internal/auth"
	"stickwise/server/internal/ratelimit"
)

const (
	maxConcurrentJobs = 10
	pruneInterval     = time.Hour
)

func newJobClient(config Config, limiter *ratelimit.Limiter) (*river.Client[pgx.Tx], error) {
	workers := river.NewWorkers()
	river.AddWorker(workers, &auth.PruneWorker{Pool: config.Pool, Now: config.Now, Limiter: limiter})
	river.AddWorker(workers, &auth.SendCodeWorker{
		Pool:       config.Pool,
		Now:        config.Now,
		Sender:     config.MailSender,
		BcryptCost: config.BcryptCost,
	})
	pruneJob := river.NewPeriodicJob(
		river.PeriodicInterval(pruneInterval),
		func() (river.JobArgs, *river.InsertOpts) { return auth.PruneArgs{}, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	)
	return river.NewClient(riverpgxv5.New(config.Pool), &river.Config{
		Logger:       config.Logger,
		Workers:      workers,
		Queues:       map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxConcurrentJobs}},
		PeriodicJobs: []*river.PeriodicJob{pruneJob},
		// A job inserted within the cooldown of another waits for the next poll, and a user is waiting for the mail.
		FetchCooldown: river.FetchCooldownMin,
	})
}

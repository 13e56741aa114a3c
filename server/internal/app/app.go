// Package app assembles the services into one server instance. An entry point hands in everything external.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"golang.org/x/sync/errgroup"

	"stickwise/server/internal/account"
	"stickwise/server/internal/api"
	"stickwise/server/internal/auth"
	"stickwise/server/internal/billing"
	"stickwise/server/internal/changefeed"
	"stickwise/server/internal/composition"
	"stickwise/server/internal/httpapi"
	"stickwise/server/internal/mail"
	"stickwise/server/internal/postgres"
	"stickwise/server/internal/practice"
	"stickwise/server/internal/ratelimit"
)

// shutdownTimeout is how long running requests and jobs get to finish.
const shutdownTimeout = 20 * time.Second

// Config holds an instance's dependencies. Only TrustedProxies is optional.
type Config struct {
	Pool           *pgxpool.Pool
	Logger         *slog.Logger
	Now            func() time.Time
	MailSender     *mail.Sender
	Verifiers      map[api.Store]billing.Verifier
	BcryptCost     int
	ClientLimits   auth.ClientLimits
	TrustedProxies []netip.Prefix
}

// App is one server instance.
type App struct {
	// Handler serves the API. An entry point can wrap it before calling Serve.
	Handler http.Handler

	config Config
	jobs   *river.Client[pgx.Tx]
	hub    *changefeed.Hub
}

// New migrates the database and assembles an instance.
func New(ctx context.Context, config Config) (*App, error) {
	pool, now := config.Pool, config.Now
	if err := postgres.Migrate(ctx, pool, config.Logger); err != nil {
		return nil, err
	}
	limiter := &ratelimit.Limiter{Pool: pool, Now: now}
	jobs, err := newJobClient(config, limiter)
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	hub := changefeed.NewHub()
	billingService := &billing.Service{Pool: pool, Now: now, Logger: config.Logger, Verifiers: config.Verifiers}

	handler := httpapi.NewHandler(httpapi.Dependencies{
		Logger:         config.Logger,
		Pool:           pool,
		TrustedProxies: config.TrustedProxies,

		Accounts:     &account.Service{Pool: pool},
		Auth:         &auth.Service{Pool: pool, Now: now, Jobs: jobs, Limiter: limiter, ClientLimits: config.ClientLimits},
		Billing:      billingService,
		Changes:      &changefeed.Service{Pool: pool, Now: now, Billing: billingService},
		Compositions: &composition.Service{Pool: pool, Now: now, Billing: billingService},
		Hub:          hub,
		Limiter:      limiter,
		Practice:     &practice.Service{Pool: pool},
	})
	return &App{Handler: handler, config: config, jobs: jobs, hub: hub}, nil
}

// Serve handles requests on listener and runs jobs until ctx ends. It then waits for both to finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: 5 * time.Second,
		ReadTimeout:       30 * time.Second,
		WriteTimeout:      60 * time.Second,
		IdleTimeout:       120 * time.Second,
		MaxHeaderBytes:    16 << 10,
		ErrorLog:          slog.NewLogLogger(a.config.Logger.Handler(), slog.LevelError),
	}
	// Canceling River's start context would cancel running jobs; Stop lets them finish.
	if err := a.jobs.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start job client: %w", err)
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return a.hub.Run(ctx, a.config.Pool.Config().ConnConfig, a.config.Logger)
	})
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return errors.Join(server.Shutdown(shutdownContext), a.jobs.Stop(shutdownContext))
	})
	return group.Wait()
}

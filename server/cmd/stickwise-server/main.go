// Command stickwise-server is the production server. docs/deployment.md lists its settings.
package main

import (
	"context"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"stickwise/server/internal/app"
	"stickwise/server/internal/auth"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if err := run(ctx, os.Stdout); err != nil {
		newLogger(os.Stdout, slog.LevelError).Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, logOutput io.Writer) error {
	settings, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	mailSender, err := settings.newMailSender()
	if err != nil {
		return err
	}
	verifiers, err := settings.newVerifiers()
	if err != nil {
		return err
	}
	pool, err := pgxpool.New(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	logger := newLogger(logOutput, settings.LogLevel)
	instance, err := app.New(ctx, app.Config{
		Pool:           pool,
		Logger:         logger,
		Now:            time.Now,
		MailSender:     mailSender,
		Verifiers:      verifiers,
		BcryptCost:     bcrypt.DefaultCost,
		ClientLimits:   auth.DefaultClientLimits,
		TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", ":"+settings.Port)
	if err != nil {
		return err
	}
	logger.Info("listening", "port", listener.Addr().(*net.TCPAddr).Port)
	return instance.Serve(ctx, listener)
}

func newLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level}))
}

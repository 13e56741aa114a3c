// Package postgres migrates the schema and holds the query helpers that the other packages share.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"stickwise/server/migrations"
)

// Migrate applies the pending migrations of the application and of the job queue.
// Several instances can call it at the same time.
func Migrate(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger) error {
	// River's migrator takes no lock of its own. Closing the connection releases this one.
	lockConnection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer lockConnection.Close(ctx)
	if _, err := lockConnection.Exec(ctx, `SELECT pg_advisory_lock(hashtext('stickwise_migrations'))`); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}

	if err := migrateApplication(pool.Config().ConnConfig); err != nil {
		return fmt.Errorf("migrate application schema: %w", err)
	}
	if err := migrateJobQueue(ctx, pool, logger); err != nil {
		return fmt.Errorf("migrate job queue schema: %w", err)
	}
	return nil
}

func migrateApplication(config *pgx.ConnConfig) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	db := stdlib.OpenDB(*config)
	defer db.Close()
	driver, err := migratepgx.WithInstance(db, &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

func migrateJobQueue(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), &rivermigrate.Config{Logger: logger})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}

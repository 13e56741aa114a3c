// Package devdb creates databases for development, tests and benchmarks on the PostgreSQL server of DATABASE_URL.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultURL = "postgres:///stickwise_dev"
	// maintenanceDatabase exists on every PostgreSQL server, unlike the database that DATABASE_URL names.
	maintenanceDatabase = "postgres"
)

// Temporary is a database with a random name.
type Temporary struct {
	Name string
	URL  string
}

// EnsureDatabase returns DATABASE_URL or its default, after creating that database if it is missing.
func EnsureDatabase(ctx context.Context) (string, error) {
	databaseURL := getConfiguredURL()
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return "", err
	}
	err = executeStatement(ctx, databaseURL, "SELECT 1")
	if getSQLState(err) == pgerrcode.InvalidCatalogName {
		err = ExecuteMaintenance(ctx, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
	}
	return databaseURL, err
}

// CreateTemporary creates an empty database, which the caller drops.
func CreateTemporary(ctx context.Context) (Temporary, error) {
	name := "stickwise_temporary_" + strings.ToLower(rand.Text())
	databaseURL, err := buildURL(name)
	if err != nil {
		return Temporary{}, err
	}
	return Temporary{Name: name, URL: databaseURL}, ExecuteMaintenance(ctx, "CREATE DATABASE "+name)
}

// Drop closes the database's connections and removes it. It takes no context, because it runs after cancellation.
func (t Temporary) Drop() error {
	return ExecuteMaintenance(context.Background(), "DROP DATABASE "+t.Name+" WITH (FORCE)")
}

// ExecuteMaintenance runs statement in the server's maintenance database.
func ExecuteMaintenance(ctx context.Context, statement string) error {
	maintenanceURL, err := buildURL(maintenanceDatabase)
	if err != nil {
		return err
	}
	return executeStatement(ctx, maintenanceURL, statement)
}

// executeStatement uses a pool, because a single connection would send the URL's pool_* parameters to the server.
func executeStatement(ctx context.Context, databaseURL, statement string) error {
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if _, err := pool.Exec(ctx, statement); err != nil {
		return addAdvice(err, pool.Config().ConnConfig.User)
	}
	return nil
}

func getConfiguredURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

func buildURL(databaseName string) (string, error) {
	parsed, err := url.Parse(getConfiguredURL())
	if err != nil || parsed.Scheme == "" {
		return "", errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database")
	}
	parsed.Path = "/" + databaseName
	return parsed.String(), nil
}

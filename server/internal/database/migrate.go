package database

import (
	"context"
	_ "embed"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"tallyvan/migrations"
)

//go:embed roles.sql
var rolesSQL string

// Migrate sets up the roles, then applies River's migrations and ours. Concurrent calls wait for each other.
func (db *DB) Migrate(ctx context.Context) error {
	connectionConfig := db.pool.Config().ConnConfig
	lockConnection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect for migration: %w", err)
	}
	defer lockConnection.Close(ctx) //nolint:errcheck // Closing only releases the advisory lock.

	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock(hashtext('tallyvan migrate'))"); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}
	if _, err := lockConnection.Exec(ctx, rolesSQL); err != nil {
		if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Hint != "" {
			return fmt.Errorf("set up roles: %w. %s", err, pgError.Hint)
		}
		return fmt.Errorf("set up roles: %w", err)
	}
	riverMigrator, err := rivermigrate.New(riverpgxv5.New(db.pool), &rivermigrate.Config{Logger: db.logger})
	if err != nil {
		return fmt.Errorf("create River migrator: %w", err)
	}
	if _, err := riverMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}
	return applyMigrations(connectionConfig)
}

func applyMigrations(connectionConfig *pgx.ConnConfig) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read embedded migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*connectionConfig), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open migration driver: %w", err)
	}
	defer driver.Close()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

package database

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"io/fs"
	"slices"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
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
	files, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read embedded migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*connectionConfig), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open migration driver: %w", err)
	}
	defer driver.Close()

	migrator, err := migrate.NewWithInstance("iofs", files, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// VerifySchema returns an error unless the newest embedded migration has been applied.
// A newer schema is accepted, so that old instances keep running during an upgrade.
func (db *DB) VerifySchema(ctx context.Context) error {
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return fmt.Errorf("list embedded migrations: %w", err)
	}
	newest, err := source.Parse(slices.Max(fileNames))
	if err != nil {
		return fmt.Errorf("parse migration name %s: %w", slices.Max(fileNames), err)
	}
	var isCurrent bool
	err = db.pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM schema_migrations WHERE version >= $1 AND NOT dirty)", newest.Version).Scan(&isCurrent)
	if err != nil && getSQLState(err) != pgerrcode.UndefinedTable {
		return fmt.Errorf("read schema version: %w", err)
	}
	if !isCurrent {
		return fmt.Errorf("the database schema is older than version %d: run tallyvan migrate", newest.Version)
	}
	return nil
}

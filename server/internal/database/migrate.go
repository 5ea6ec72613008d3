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
	"github.com/google/uuid"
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

// Migrate sets up the roles, applies River's migrations and ours, and stores every document under the new schema.
// Concurrent calls wait for each other.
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
	if err := applyMigrations(connectionConfig, migrations.Files); err != nil {
		return err
	}
	return db.storeOutdatedDocuments(ctx)
}

func applyMigrations(connectionConfig *pgx.ConnConfig, migrationFiles fs.FS) error {
	files, err := iofs.New(migrationFiles, ".")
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

// storeOutdatedDocuments builds every document again after a schema change, because a migration may have changed a
// document view. It holds one organisation's write lock at a time, so running instances keep serving the others.
func (db *DB) storeOutdatedDocuments(ctx context.Context) error {
	var schemaVersion, storedVersion int64
	err := db.pool.QueryRow(ctx, "SELECT version, stored_documents_version FROM schema_migrations, sync_state").Scan(&schemaVersion, &storedVersion)
	if err != nil {
		return fmt.Errorf("read version of stored documents: %w", err)
	}
	if storedVersion == schemaVersion {
		return nil
	}
	var orgIDs []uuid.UUID
	err = db.RunAcrossOrganisations(ctx, func(tx *Tx) (err error) {
		orgIDs, err = tx.ListOrganisationIDs(ctx)
		return err
	})
	if err != nil {
		return fmt.Errorf("list organisations: %w", err)
	}
	for _, orgID := range orgIDs {
		if err := db.WriteAsSystem(ctx, orgID, func(tx *Tx) error { return tx.StoreAllDocuments(ctx) }); err != nil {
			return fmt.Errorf("store documents of organisation %s: %w", orgID, err)
		}
	}
	// Statistics of an empty table would lead to plans that are slow once it has rows.
	if len(orgIDs) > 0 {
		if _, err := db.pool.Exec(ctx, "ANALYZE stored_documents, record_assignees"); err != nil {
			return fmt.Errorf("analyse stored documents: %w", err)
		}
	}
	if _, err := db.pool.Exec(ctx, "UPDATE sync_state SET stored_documents_version = $1", schemaVersion); err != nil {
		return fmt.Errorf("set version of stored documents to %d: %w", schemaVersion, err)
	}
	return nil
}

// VerifySchema returns an error unless Migrate has finished for the newest embedded migration.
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
	err = db.pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM schema_migrations, sync_state
		WHERE version >= $1 AND NOT dirty AND stored_documents_version >= $1)`, newest.Version).Scan(&isCurrent)
	if code := getSQLState(err); err != nil && code != pgerrcode.UndefinedTable && code != pgerrcode.UndefinedColumn {
		return fmt.Errorf("read schema version: %w", err)
	}
	if !isCurrent {
		return fmt.Errorf("the database schema is older than version %d: run tallyvan migrate", newest.Version)
	}
	return nil
}

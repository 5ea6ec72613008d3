package database_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/task"
)

const insertClientSQL = "INSERT INTO clients (id, name) VALUES (gen_random_uuid(), 'Dana Reyes')"

var errAction = errors.New("action failed")

func TestMain(m *testing.M) { dbtest.Main(m) }

func countClients(organisation *dbtest.Organisation) int {
	return dbtest.QueryValue[int](organisation, "SELECT count(*) FROM clients")
}

func execute(t *testing.T, tx *database.Tx, statement string) error {
	_, err := tx.Conn().Exec(t.Context(), statement)
	return err
}

func TestErrorRollsBackTheWrite(t *testing.T) {
	t.Parallel()
	db := dbtest.GetSharedDB(t)
	organisation := dbtest.CreateOrganisation(t, db)

	err := db.Write(t.Context(), organisation.Owner.Principal, func(tx *database.Tx) error {
		return errors.Join(execute(t, tx, insertClientSQL), errAction)
	})

	require.ErrorIs(t, err, errAction)
	require.Zero(t, countClients(organisation))
}

func TestPanicRollsBackAndReleasesTheWriteLock(t *testing.T) {
	t.Parallel()
	db := dbtest.GetSharedDB(t)
	organisation := dbtest.CreateOrganisation(t, db)

	require.Panics(t, func() {
		_ = db.Write(t.Context(), organisation.Owner.Principal, func(tx *database.Tx) error { panic(execute(t, tx, insertClientSQL)) })
	})

	organisation.CreateClient()
	require.Equal(t, 1, countClients(organisation))
}

func TestIgnoredStatementFailureIsNotReportedAsACommit(t *testing.T) {
	t.Parallel()
	db := dbtest.GetSharedDB(t)

	err := db.Write(t.Context(), dbtest.CreateOrganisation(t, db).Owner.Principal, func(tx *database.Tx) error {
		_ = execute(t, tx, "SELECT 1 / 0")
		return nil
	})

	require.Error(t, err)
}

func TestSyncedTableCannotBeWrittenWithoutTheWriteLock(t *testing.T) {
	t.Parallel()
	db := dbtest.GetSharedDB(t)
	clientID := dbtest.CreateOrganisation(t, db).CreateClient()

	err := db.RunAcrossOrganisations(t.Context(), func(tx *database.Tx) error {
		return execute(t, tx, "UPDATE clients SET name = 'Other' WHERE id = '"+clientID.String()+"'")
	})

	require.ErrorContains(t, err, "holds the organisation write lock")
}

func TestMemberRoleIsRestoredAfterAFailureUnderTheSystemRole(t *testing.T) {
	t.Parallel()
	db := dbtest.GetSharedDB(t)
	var roleName string

	err := db.Write(t.Context(), dbtest.CreateOrganisation(t, db).Technician.Principal, func(tx *database.Tx) error {
		require.Error(t, tx.RunInSavepoint(t.Context(), func() error {
			return tx.RunAsSystem(t.Context(), func() error { return execute(t, tx, "SELECT 1 / 0") })
		}))
		return tx.Conn().QueryRow(t.Context(), "SELECT current_user::text").Scan(&roleName)
	})

	require.NoError(t, err)
	require.Equal(t, "app_member", roleName)
}

func TestUnknownMemberIsUnauthorized(t *testing.T) {
	t.Parallel()
	db := dbtest.GetSharedDB(t)
	principal := dbtest.CreateOrganisation(t, db).Owner.Principal
	principal.MemberID = uuid.New()

	err := db.Read(t.Context(), principal, func(*database.Tx) error { return nil })

	require.ErrorIs(t, err, apperror.ErrUnauthorized)
}

func TestTaskIsQueuedOnlyWhenItsTransactionCommits(t *testing.T) {
	t.Parallel()
	db := dbtest.CreateIsolatedDB(t)
	principal := dbtest.CreateOrganisation(t, db).Technician.Principal

	for _, outcome := range []error{nil, errAction} {
		err := db.Write(t.Context(), principal, func(tx *database.Tx) error {
			require.NoError(t, tx.Enqueue(t.Context(), task.PurgeExpiredRows{}, nil))
			return outcome
		})
		require.Equal(t, outcome, err)
	}

	var taskCount int
	require.NoError(t, db.Pool().QueryRow(t.Context(), "SELECT count(*) FROM river_job").Scan(&taskCount))
	require.Equal(t, 1, taskCount)
}

func TestBurstOfOneOrganisationLeavesAConnectionForAnother(t *testing.T) {
	t.Parallel()
	db := dbtest.CreateIsolatedDB(t)
	busy, other := dbtest.CreateOrganisation(t, db), dbtest.CreateOrganisation(t, db)
	poolSize := db.Pool().Config().MaxConns
	burstCtx, endBurst := context.WithCancel(t.Context())
	defer endBurst()
	block := func(*database.Tx) error {
		<-burstCtx.Done()
		return nil
	}
	var burst errgroup.Group
	for range 3 * poolSize {
		burst.Go(func() error { return db.Read(t.Context(), busy.Owner.Principal, block) })
		burst.Go(func() error { return db.Write(t.Context(), busy.Owner.Principal, block) })
	}
	require.Eventually(t, func() bool { return db.Pool().Stat().AcquiredConns() >= poolSize-1 }, time.Minute, time.Millisecond)
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()

	err := db.Write(ctx, other.Owner.Principal, func(tx *database.Tx) error { return execute(t, tx, insertClientSQL) })

	endBurst()
	require.NoError(t, errors.Join(err, burst.Wait()))
}

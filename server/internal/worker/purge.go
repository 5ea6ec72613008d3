package worker

import (
	"context"
	"fmt"
	"time"

	"tallyvan/internal/database"
	"tallyvan/internal/queries"
	"tallyvan/internal/syncfeed"
	"tallyvan/internal/task"
)

const (
	purgeInterval = time.Hour
	day           = 24 * time.Hour
	// A device keeps its queue across sign-ins, so a change id must outlive an idle session.
	appliedChangeLifetime = 180 * day
	// An expired session is kept so that a lost phone that reconnects still learns to erase its cache.
	expiredSessionLifetime = 365 * day
	// Reuse of a superseded refresh token ends its session for as long as the token is kept.
	supersededTokenLifetime = 30 * day
)

var purges = []struct {
	name     string
	lifetime time.Duration
	run      func(*queries.Queries, context.Context, time.Time) error
}{
	{"tombstones", syncfeed.TombstoneLifetime, (*queries.Queries).PurgeTombstones},
	{"applied changes", appliedChangeLifetime, (*queries.Queries).PurgeAppliedChanges},
	{"device sessions", expiredSessionLifetime, (*queries.Queries).PurgeDeviceSessions},
	{"refresh tokens", supersededTokenLifetime, (*queries.Queries).PurgeSupersededRefreshTokens},
	{"sign-in attempts", 0, (*queries.Queries).PurgeSignInAttempts},
}

func registerPurge(r *registry) {
	addPeriodicWorker(r, purgeInterval, task.PurgeExpiredRows{}, func(ctx context.Context) error {
		return PurgeExpiredRows(ctx, r.DB)
	})
}

// PurgeExpiredRows deletes the sync and sign-in bookkeeping that has outlived its use.
func PurgeExpiredRows(ctx context.Context, db *database.DB) error {
	for _, purge := range purges {
		err := db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
			return purge.run(tx.Queries, ctx, tx.Now.Add(-purge.lifetime))
		})
		if err != nil {
			return fmt.Errorf("purge %s: %w", purge.name, err)
		}
	}
	return nil
}

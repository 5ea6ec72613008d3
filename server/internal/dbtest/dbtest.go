package dbtest

import (
	"context"
	"log"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/database"
)

var sharedDatabase *testDatabase

// Main runs a package's tests on one shared database. Call it from TestMain.
func Main(m *testing.M) {
	var err error
	if sharedDatabase, err = createDatabase(context.Background()); err != nil {
		log.Fatalf("create test database: %v", err)
	}
	m.Run()
	if err := sharedDatabase.drop(context.Background()); err != nil {
		log.Fatalf("drop test database: %v", err)
	}
}

// GetSharedDB returns the package's database. Tests isolate themselves in it with CreateOrganisation.
func GetSharedDB(t testing.TB) *database.DB {
	t.Helper()
	require.NotNil(t, sharedDatabase, "the package needs func TestMain(m *testing.M) { dbtest.Main(m) }")
	return sharedDatabase.db
}

// CreateIsolatedDB returns a database of the test's own, for tests of the task queue and of cross-organisation queries.
func CreateIsolatedDB(t testing.TB) *database.DB {
	t.Helper()
	isolated, err := createDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, isolated.drop(context.Background())) })
	return isolated.db
}

// Clock follows the real time until Set or Advance stops it. Pass its Now method to DB.WithClock.
type Clock struct {
	mutex     sync.Mutex
	stoppedAt time.Time
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.stoppedAt.IsZero() {
		return time.Now()
	}
	return c.stoppedAt
}

// Set stops the clock at now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.stoppedAt = now
}

// Advance stops the clock at duration after its current time.
func (c *Clock) Advance(duration time.Duration) { c.Set(c.Now().Add(duration)) }

package account_test

import (
	"path"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/account"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/organisation"
)

func buildSetupInput(email string) account.SetupInput {
	return account.SetupInput{
		Organisation: organisation.Input{Name: "Northside Heating", Currency: "USD", Timezone: "America/Chicago", Country: "US"},
		OwnerName:    "Alex Morgan", Email: email, Password: dbtest.Password,
	}
}

func createSetupToken(t *testing.T, db *database.DB) string {
	link, err := account.CreateSetupLink(t.Context(), db, "https://tallyvan.example")
	require.NoError(t, err)
	return path.Base(link)
}

func TestConcurrentSetupsCreateOneOrganisation(t *testing.T) {
	t.Parallel()
	db := dbtest.CreateIsolatedDB(t)
	tokens := []string{createSetupToken(t, db), createSetupToken(t, db)}
	var successCount atomic.Int32
	var group sync.WaitGroup

	for _, token := range tokens {
		group.Go(func() {
			if _, err := account.CompleteSetup(t.Context(), db, token, buildSetupInput(token+"@example.com")); err == nil {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestRefusedOwnerLeavesNoOrganisationAndKeepsTheLink(t *testing.T) {
	t.Parallel()
	db := dbtest.CreateIsolatedDB(t)
	token := createSetupToken(t, db)
	_, err := account.CompleteSetup(t.Context(), db, token, buildSetupInput("not an email"))
	require.Error(t, err)

	_, err = account.CompleteSetup(t.Context(), db, token, buildSetupInput("alex@example.com"))

	assert.NoError(t, err)
}

func TestSetupLinkExpires(t *testing.T) {
	t.Parallel()
	clock := &dbtest.Clock{}
	db := dbtest.CreateIsolatedDB(t).WithClock(clock.Now)
	token := createSetupToken(t, db)
	clock.Advance(24 * time.Hour)

	_, err := account.CompleteSetup(t.Context(), db, token, buildSetupInput("alex@example.com"))

	assert.ErrorIs(t, err, account.ErrInvalidLink)
}

func TestSetupEndsOnceAnOrganisationExists(t *testing.T) {
	t.Parallel()
	db := dbtest.CreateIsolatedDB(t)
	token := createSetupToken(t, db)
	dbtest.CreateOrganisation(t, db)

	_, setupErr := account.CompleteSetup(t.Context(), db, token, buildSetupInput("alex@example.com"))
	link, linkErr := account.CreateSetupLink(t.Context(), db, "https://tallyvan.example")

	assert.ErrorIs(t, setupErr, account.ErrInvalidLink)
	require.NoError(t, linkErr)
	assert.Empty(t, link)
}

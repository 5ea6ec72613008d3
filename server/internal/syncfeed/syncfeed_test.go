package syncfeed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tallyvan/internal/apitest"
	"tallyvan/internal/client"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/openapi"
	"tallyvan/internal/syncfeed"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func TestFullSyncReturnsEveryCollection(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := server.CreateJobRecords(server.Technician)
	server.Owner.ExpectApplied(server.BuildInsert("price_book_items", object{"id": uuid.New(), "description": "Filter", "unitPriceCents": 1250}))

	page := server.Technician.Sync("")

	require.Equal(t, server.Organisation.ID.String(), page.GetObject("organisation").GetID())
	require.Len(t, page.GetList("members"), 3)
	require.Equal(t, records, apitest.JobRecords{
		ClientID: page.Pluck("clients", "id")[0], JobID: page.Pluck("jobs", "id")[0],
		InvoiceID: page.Pluck("invoices", "id")[0], EstimateID: page.Pluck("estimates", "id")[0],
	})
	require.Equal(t, []string{"Filter"}, page.Pluck("priceBookItems", "description"))
	require.Subset(t, page, object{"hasMore": false, "requiresFullSync": false, "totalCount": 5.0})
}

func TestSyncAndRESTReturnTheSameDocument(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := server.CreateJobRecords(server.Technician)

	page := server.Owner.Sync("")

	require.Equal(t, server.Owner.Get("/jobs/"+records.JobID).Expect(http.StatusOK), page.GetList("jobs")[0])
}

func TestSyncReportsTheConfiguredServices(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{Environment: map[string]string{"SMTP_HOST": "127.0.0.1", "SMTP_FROM": "office@example.com"}})

	require.Equal(t, object{"mail": true, "cardGateway": false, "assistant": false}, server.Owner.Sync("").GetObject("services"))
}

func TestIncrementalSyncReturnsOnlyTheParentOfAChangedChild(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := server.CreateJobRecords(server.Technician)
	server.CreateJobRecords(server.Technician)
	cursor := server.Owner.GetSyncCursor()
	server.Technician.Post("/jobs/"+records.JobID+"/notes", object{"body": "Dog in the yard"}).Expect(http.StatusCreated)

	page := server.Owner.Sync(cursor)

	require.Equal(t, []string{records.JobID}, page.Pluck("jobs", "id"))
	require.Empty(t, page["clients"])
}

func TestSinceAcceptsATimestamp(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Organisation.CreateClient()
	syncedAt := dbtest.QueryValue[time.Time](server.Organisation, "SELECT synced_at FROM clients")
	laterID := server.Organisation.CreateClient()

	page := server.Owner.Sync(syncedAt.Format(time.RFC3339Nano))

	require.Equal(t, []string{laterID.String()}, page.Pluck("clients", "id"))
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	apitest.Start(t).Owner.Get("/sync?since=yesterday").ExpectInvalid("since")
}

func TestPagesLoseNoRowOfOneLargeTransaction(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	clientCount := syncfeed.PageSize + 20
	server.Organisation.Exec("INSERT INTO clients (id, name) SELECT gen_random_uuid(), 'Imported' FROM generate_series(1, $1::integer)", clientCount)

	firstPage := server.Owner.Sync("")
	lastPage := server.Owner.Sync(firstPage.GetString("cursor"))

	require.Subset(t, firstPage, object{"hasMore": true, "totalCount": float64(clientCount)})
	require.Equal(t, false, lastPage["hasMore"])
	require.ElementsMatch(t,
		dbtest.QueryValue[[]string](server.Organisation, "SELECT array_agg(id::text) FROM clients"),
		append(firstPage.Pluck("clients", "id"), lastPage.Pluck("clients", "id")...))
}

func TestReaderMissesNoRowOfConcurrentWriters(t *testing.T) {
	t.Parallel()
	const writerCount, writesPerWriter = 8, 15
	server := apitest.Start(t)
	cursor := server.Owner.GetSyncCursor()
	var writers errgroup.Group
	for range writerCount * writesPerWriter {
		writers.Go(func() error {
			return server.DB.Write(t.Context(), server.Owner.Principal, func(tx *database.Tx) error {
				_, err := client.Create(t.Context(), tx, openapi.ClientInput{Name: "Concurrent"})
				return err
			})
		})
	}
	writersDone := make(chan error, 1)
	go func() { writersDone <- writers.Wait() }()

	var receivedIDs []string
	for isLastRead := false; !isLastRead; {
		isLastRead = len(writersDone) > 0
		page := server.Owner.Sync(cursor)
		cursor, receivedIDs = page.GetString("cursor"), append(receivedIDs, page.Pluck("clients", "id")...)
	}

	require.NoError(t, <-writersDone)
	require.Len(t, receivedIDs, writerCount*writesPerWriter)
}

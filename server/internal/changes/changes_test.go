package changes_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func buildClientInsert(server *apitest.Server, name string) object {
	return server.BuildInsert("clients", object{"id": uuid.NewString(), "name": name})
}

func listClientNames(server *apitest.Server) []string {
	return server.Owner.Get("/clients").Expect(http.StatusOK).Pluck("items", "name")
}

func TestInvalidChangeRejectsOnlyItself(t *testing.T) {
	t.Parallel()
	for name, overrides := range map[string]object{
		"payload of the wrong type": {"payload": "text"},
		"null payload":              {"payload": nil},
		"missing field":             {"payload": object{"id": uuid.New()}},
		"unknown field":             {"payload": object{"name": "Second", "Archived": true}},
		"NUL character":             {"payload": object{"name": "Sec\x00ond"}},
		"number out of range":       {"payload": json.RawMessage(`{"name": "Second", "lat": 1e999}`)},
		"refusal after a write":     {"payload": object{"name": "Second", "additionalAddresses": []object{{"address": " "}}}},
		"unknown table":             {"table": "spaceships"},
		"unknown operation":         {"op": "merge"},
		"update without fields":     {"op": "update", "payload": object{"id": uuid.New(), "updatedAt": "soon"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.Start(t)
			invalid := buildClientInsert(server, "Second")
			maps.Copy(invalid, overrides)

			results := server.Owner.SendChanges(buildClientInsert(server, "First"), invalid, buildClientInsert(server, "Third"))

			require.Equal(t, "validation", results[1].GetObject("error")["code"])
			require.ElementsMatch(t, []string{"First", "Third"}, listClientNames(server))
		})
	}
}

func TestResentChangeReturnsItsResultAndIsNotAppliedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	clientID := server.Organisation.CreateClient().String()
	change := server.BuildUpdate("clients", clientID, object{"name": "From the phone"}, object{"name": "Stale"})
	firstResult := server.Owner.ExpectApplied(change)
	server.Admin.Patch("/clients/"+clientID, object{"name": "Stale"}).Expect(http.StatusOK)

	secondResult := server.Owner.ExpectApplied(change)

	require.Equal(t, true, firstResult["conflict"])
	require.Equal(t, firstResult, secondResult)
	require.Equal(t, []string{"Stale"}, listClientNames(server))
}

func TestChangeAppliesOnceWhenSentTwiceInABatchAndInParallel(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	change := server.BuildInsert("clients", object{"name": "Without an id"})

	var senders errgroup.Group
	for range 4 {
		senders.Go(func() error {
			if response := server.Owner.Post("/changes", object{"sentAt": server.DB.Now(), "changes": []object{change, change}}); response.Status != http.StatusOK {
				return fmt.Errorf("status %d: %s", response.Status, response.Body)
			}
			return nil
		})
	}

	require.NoError(t, senders.Wait())
	require.Len(t, listClientNames(server), 1)
}

func TestRejectedChangeIsEvaluatedAgainOnRetry(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	change := buildClientInsert(server, "Dana Reyes")
	server.Technician.ExpectRejected(change, "forbidden")

	server.Owner.Patch("/members/"+server.Technician.MemberID.String(), object{"role": "admin"}).Expect(http.StatusOK)

	server.Technician.ExpectApplied(change)
}

func TestLaterChangesSeeEarlierOnesOfTheBatch(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	clientID, jobID := uuid.New(), uuid.NewString()

	server.Owner.SendChanges(
		server.BuildInsert("clients", object{"id": clientID, "name": "Dana Reyes"}),
		server.BuildInsert("jobs", object{
			"id": jobID, "clientId": clientID, "title": "Furnace", "startAt": "2027-03-09T15:00:00Z", "endAt": "2027-03-09T16:00:00Z",
		}),
		server.BuildUpdate("jobs", jobID, object{"title": "Boiler"}, object{"title": "Furnace"}),
	)

	require.Equal(t, "Boiler", server.Owner.Get("/jobs/" + jobID).Expect(http.StatusOK)["title"])
}

func TestDeletingARecordThatIsGoneIsApplied(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	server.Owner.ExpectApplied(server.BuildDelete("clients", uuid.New()))
	server.Owner.ExpectApplied(server.BuildDelete("client_addresses", uuid.New()))
}

func TestBatchAboveTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	changes := slices.Repeat([]object{buildClientInsert(server, "Dana Reyes")}, 201)

	message := server.Owner.Post("/changes", object{"sentAt": server.DB.Now(), "changes": changes}).ExpectInvalid("changes")

	require.Equal(t, "Changes can have at most 200 entries.", message)
}

func TestDatabaseFailureRejectsTheChangeUnlessItIsTransient(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	_, err := server.DB.Pool().Exec(t.Context(), `
		CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'secret detail' USING ERRCODE = NEW.notes; END $$;
		CREATE TRIGGER fail BEFORE INSERT ON clients FOR EACH ROW WHEN (NEW.notes <> '') EXECUTE FUNCTION fail()`)
	require.NoError(t, err)
	buildBatch := func(name, condition string) object {
		failing := server.BuildInsert("clients", object{"name": "Failing", "notes": condition})
		return object{"sentAt": server.DB.Now(), "changes": []object{buildClientInsert(server, name), failing}}
	}

	results := server.Owner.Post("/changes", buildBatch("Kept", "check_violation")).Expect(http.StatusOK).GetList("results")
	server.Owner.Post("/changes", buildBatch("Rolled back", "disk_full")).ExpectError(http.StatusInternalServerError, "internal")

	require.Equal(t, object{"code": "internal", "message": "The server couldn't apply this change."}, results[1].GetObject("error"))
	require.Equal(t, []string{"Kept"}, listClientNames(server))
}

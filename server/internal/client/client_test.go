package client_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func createClient(server *apitest.Server, client object) object {
	return server.Owner.Post("/clients", client).Expect(http.StatusCreated)
}

func TestClientNeedsOnlyAName(t *testing.T) {
	t.Parallel()

	client := createClient(apitest.Start(t), object{"name": "Dana Reyes"})

	require.Subset(t, client, object{"name": "Dana Reyes", "phone": nil, "tags": []any{}, "archived": false, "additionalAddresses": []any{}})
}

func TestClientFieldsAreNormalised(t *testing.T) {
	t.Parallel()

	client := createClient(apitest.Start(t), object{"name": " Ana Núñez ", "email": "", "phone": " 555-0142 ", "tags": []string{"VIP", " vip", "", "Rental"}})

	require.Subset(t, client, object{"name": "Ana Núñez", "email": nil, "phone": "555-0142", "tags": []any{"VIP", "Rental"}})
}

func TestCreatingAnExistingClientIDChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	original := createClient(server, object{"name": "Dana Reyes"})

	repeated := createClient(server, object{"id": original.GetID(), "name": "Other", "additionalAddresses": []object{{"address": "2 Pine Road"}}})

	require.Equal(t, original, repeated)
}

func TestAddressesWithOneIDAreRefused(t *testing.T) {
	t.Parallel()
	id := uuid.New()
	addresses := []object{{"id": id, "address": "Cabin"}, {"id": id, "address": "Office"}}

	apitest.Start(t).Owner.Post("/clients", object{"name": "Dana Reyes", "additionalAddresses": addresses}).ExpectInvalid("additionalAddresses")
}

func TestBlankNameIsRefused(t *testing.T) {
	t.Parallel()
	require.Equal(t, "Name is required.", apitest.Start(t).Owner.Post("/clients", object{"name": " "}).ExpectInvalid("name"))
}

func TestUpdateLeavesOmittedFieldsAndClearsNullOnes(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	id := createClient(server, object{"name": "Dana Reyes", "phone": "555-0142", "email": "dana@example.com"}).GetID()

	client := server.Owner.Patch("/clients/"+id, object{"phone": nil}).Expect(http.StatusOK)

	require.Subset(t, client, object{"name": "Dana Reyes", "phone": nil, "email": "dana@example.com"})
}

func TestNewAddressClearsTheCoordinates(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	id := createClient(server, object{"name": "Dana Reyes", "address": "1 Oak Road", "lat": 41.5, "lng": -87.25}).GetID()

	client := server.Owner.Patch("/clients/"+id, object{"address": "2 Pine Road"}).Expect(http.StatusOK)

	require.Subset(t, client, object{"lat": nil, "lng": nil})
}

func TestAdditionalAddressesAreAddedChangedAndDeletedInOrder(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := createClient(server, object{"name": "Dana Reyes", "additionalAddresses": []object{{"address": "Cabin"}, {"address": "Office"}}})
	addressIDs := client.Pluck("additionalAddresses", "id")

	server.Owner.SendChanges(
		server.BuildInsert("client_addresses", object{"id": uuid.New(), "clientId": client.GetID(), "address": "Shop"}),
		server.BuildUpdate("client_addresses", addressIDs[1], object{"address": "New office"}, object{"address": "Office"}),
		server.BuildDelete("client_addresses", addressIDs[0]),
	)

	client = server.Owner.Get("/clients/" + client.GetID()).Expect(http.StatusOK)
	require.Equal(t, []string{"New office", "Shop"}, client.Pluck("additionalAddresses", "address"))
}

func TestAddressBeyondTheLimitIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	clientID := server.Organisation.CreateClient()
	server.Organisation.Exec("INSERT INTO client_addresses (id, client_id, address) SELECT gen_random_uuid(), $1, 'Unit' FROM generate_series(1, 200)", clientID)

	server.Owner.ExpectRejected(server.BuildInsert("client_addresses", object{"clientId": clientID, "address": "One more"}), "validation")
}

func TestClientWithoutHistoryIsDeletedWithItsAddresses(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	path := "/clients/" + createClient(server, object{"name": "Dana Reyes", "additionalAddresses": []object{{"address": "Cabin"}}}).GetID()

	server.Admin.Delete(path).Expect(http.StatusNoContent)

	server.Owner.Get(path).ExpectError(http.StatusNotFound, "not_found")
}

func TestClientWithAJobOrAnInvoiceCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	withJob, withInvoice := server.Organisation.CreateClient(), server.Organisation.CreateClient()
	server.Organisation.CreateJob(withJob, server.Organisation.Technician)
	server.Owner.Post("/invoices", object{"clientId": withInvoice}).Expect(http.StatusCreated)

	server.Owner.Delete("/clients/"+withJob.String()).ExpectError(http.StatusConflict, "conflict")
	server.Owner.ExpectRejected(server.BuildDelete("clients", withInvoice), "conflict")
}

func TestClientWithHistoryIsArchivedAndRestored(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	path := "/clients/" + server.CreateJobRecords(server.Technician).ClientID

	for _, isArchived := range []bool{true, false} {
		require.Equal(t, isArchived, server.Owner.Patch(path, object{"archived": isArchived}).Expect(http.StatusOK)["archived"])
	}
}

func TestTechnicianEditsContactFields(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	update := object{"name": "Dana R.", "phone": "555-0142", "email": "d@example.com", "address": "2 Pine Road", "accessNotes": "Gate 4410"}

	client := server.Technician.Patch("/clients/"+server.CreateJobRecords(server.Technician).ClientID, update).Expect(http.StatusOK)

	require.Subset(t, client, update)
}

func TestTechnicianCannotManageClients(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	path := "/clients/" + server.CreateJobRecords(server.Technician).ClientID

	server.Technician.Post("/clients", object{"name": "New"}).ExpectError(http.StatusForbidden, "forbidden")
	server.Technician.Delete(path).ExpectError(http.StatusForbidden, "forbidden")
	for _, update := range []object{{"archived": true}, {"taxExempt": true}, {"tags": []string{"VIP"}}, {"notes": "Pays late"}} {
		server.Technician.Patch(path, update).ExpectError(http.StatusForbidden, "forbidden")
	}
}

func TestPagesListEveryClientOnceWhenCreationTimesAreEqual(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Organisation.Exec("INSERT INTO clients (id, name) SELECT gen_random_uuid(), number FROM generate_series(1, 4) number")

	firstPage := server.Owner.Get("/clients?limit=2").Expect(http.StatusOK)
	lastPage := server.Owner.Get("/clients?limit=2&cursor=" + firstPage.GetString("nextCursor")).Expect(http.StatusOK)

	require.ElementsMatch(t, []string{"1", "2", "3", "4"}, append(firstPage.Pluck("items", "name"), lastPage.Pluck("items", "name")...))
	require.Nil(t, lastPage["nextCursor"])
}

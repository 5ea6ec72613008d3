package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
)

func TestInvalidTokenIsRefused(t *testing.T) {
	t.Parallel()
	socket := apitest.Start(t).NewClientWithToken("not a token").DialSocket()

	require.Contains(t, socket.ExpectPacket(apitest.ConnectErrorPacket), `"code":"unauthorized"`)
}

func TestDeactivationClosesTheSocketAndRefusesANewOne(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.StartRealtime()
	socket := server.Technician.ConnectSocket()

	server.Owner.Patch("/members/"+server.Technician.MemberID.String(), object{"active": false}).Expect(http.StatusOK)

	socket.ExpectPacket(apitest.DisconnectPacket)
	require.Contains(t, server.Technician.DialSocket().ExpectPacket(apitest.ConnectErrorPacket), `"code":"inactive"`)
}

func TestSocketClosesWhenItsTokenExpires(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{Environment: map[string]string{"ACCESS_TOKEN_LIFETIME": "1s"}})
	server.Clock.Set(time.Now().Truncate(time.Second))

	server.Owner.ConnectSocket().ExpectPacket(apitest.DisconnectPacket)
}

func TestInstancesDeliverEachOthersEventsAndDisconnects(t *testing.T) {
	t.Parallel()
	first, second := apitest.Start(t), apitest.Start(t)
	records := first.CreateJobRecords(first.Technician)
	second.StartRealtime()
	socket := second.NewClient(first.Organisation.Technician).ConnectSocket()

	first.Owner.Patch("/jobs/"+records.JobID, object{"title": "Boiler"}).Expect(http.StatusOK)
	first.Owner.Patch("/members/"+first.Technician.MemberID.String(), object{"active": false}).Expect(http.StatusOK)

	require.Equal(t, records.JobID, socket.ExpectRecordChanged().GetID())
	socket.ExpectPacket(apitest.DisconnectPacket)
}

func TestDroppedListenConnectionMakesDevicesSyncAndEventsResume(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	server.StartRealtime()
	socket := server.Owner.ConnectSocket()

	_, err := server.DB.Pool().Exec(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1",
		database.ListenerApplicationName)
	require.NoError(t, err)

	socket.ExpectPacket(apitest.ReadyPacket)
	clientID := server.Organisation.CreateClient()
	require.Equal(t, clientID.String(), socket.ExpectRecordChanged().GetID())
}

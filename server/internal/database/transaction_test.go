package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func TestReadDocumentReturnsTheClientOfAnAssignedJob(t *testing.T) {
	t.Parallel()
	db := dbtest.GetSharedDB(t)
	organisation := dbtest.CreateOrganisation(t, db)
	clientID := organisation.CreateClient()
	organisation.CreateJob(clientID, organisation.Technician)
	recordType := database.RecordType{Name: "client", Table: "clients", View: "client_documents"}

	document, err := db.ReadDocument(t.Context(), organisation.Technician.Principal, recordType, clientID)

	require.NoError(t, err)
	require.Contains(t, string(document.RawMessage), `"name":"Dana Reyes"`)
}

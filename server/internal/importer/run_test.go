package importer

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

type fixture struct {
	*dbtest.Organisation
	t  testing.TB
	db *database.DB
}

func createFixture(t testing.TB) fixture {
	db := dbtest.GetSharedDB(t)
	return fixture{dbtest.CreateOrganisation(t, db), t, db}
}

func (f fixture) startImport(content string) (uuid.UUID, Plan, error) {
	ctx := f.t.Context()
	importID, err := CreateDraft(ctx, f.db, f.ID, "clients.csv", strings.NewReader(content))
	require.NoError(f.t, err)
	preview, err := BuildPreview(ctx, f.db, f.ID, importID)
	require.NoError(f.t, err)
	return importID, preview.Plan, f.db.Write(ctx, f.Owner.Principal, func(tx *database.Tx) error {
		return Start(ctx, tx, importID, preview.Plan, 0)
	})
}

func (f fixture) importText(content string) uuid.UUID {
	importID, _, err := f.startImport(content)
	require.NoError(f.t, err)
	require.NoError(f.t, Run(f.t.Context(), f.db, f.ID, importID))
	return importID
}

func (f fixture) countRows(tableName string) int {
	return dbtest.QueryValue[int](f.Organisation, "SELECT count(*) FROM "+tableName)
}

func generateCSV(rowCount int) string {
	var content strings.Builder
	content.WriteString("Name,Phone,Mobile,Email,Service Address,City,Zip,Billing Address,Tags,Notes\n")
	for index := range rowCount {
		fmt.Fprintf(&content, "Client %[1]d,(937) 55%05[1]d,937-66%05[1]d,client%[1]d@example.com,%[1]d Elm St,Dayton,45402,"+
			"PO Box %[1]d,boiler;priority,Call first.\n", index)
	}
	return content.String()
}

func TestImportStoresEveryField(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.importText(readTestFile(t, "housecall-pro.csv"))

	assert.JSONEq(t, `{
		"name": "Lee Park", "phone": "2015550131", "email": "lee@example.com", "address": "5 Oak Ct, Hackensack, NJ 07601",
		"accessNotes": "Gate 4410", "notes": "Dog in yard.\nCall first.", "tags": [], "lat": null, "lng": null,
		"archived": false, "taxExempt": false, "additionalAddresses": "9 Bay Rd, Teaneck, NJ 07666"
	}`, dbtest.QueryValue[string](f.Organisation, `
		SELECT (document::jsonb - '{id,orgId,createdAt,updatedAt}'::text[]
			|| jsonb_build_object('additionalAddresses', document #>> '{additionalAddresses,0,address}'))::text
		FROM client_documents WHERE document ->> 'email' IS NOT NULL`))
}

func TestSecondImportAddsNothing(t *testing.T) {
	t.Parallel()
	for fileName, expected := range sampleFiles {
		f := createFixture(t)
		f.importText(readTestFile(t, fileName))

		f.importText(readTestFile(t, fileName))

		assert.Equal(t, len(expected.clients), f.countRows("clients"), fileName)
	}
}

func TestImportCommitsInBatches(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.importText(generateCSV(2*batchSize + 1))

	assert.Equal(t, 3, dbtest.QueryValue[int](f.Organisation, "SELECT count(DISTINCT synced_at) FROM clients"))
	assert.Equal(t, 2*batchSize+1, dbtest.QueryValue[int](f.Organisation, "SELECT processed_count FROM imports WHERE status = 'done'"))
}

func TestInterruptedImportResumesWithoutDuplicates(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importID, plan, err := f.startImport(generateCSV(5))
	require.NoError(t, err)
	require.NoError(t, insertClients(t.Context(), f.db, f.ID, importID, plan.Clients[:2]))

	require.NoError(t, Run(t.Context(), f.db, f.ID, importID))

	assert.Equal(t, 5, f.countRows("imported_clients"))
	assert.Equal(t, 5, f.countRows("client_addresses"))
}

func TestSecondRunningImportIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	_, _, err := f.startImport(generateCSV(1))
	require.NoError(t, err)

	_, _, err = f.startImport(generateCSV(1))

	assert.True(t, apperror.HasCode(err, apperror.CodeConflict), "error: %v", err)
}

func TestRepeatedTaskAfterUndoAddsNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importID := f.importText(generateCSV(2))
	require.NoError(t, Undo(t.Context(), f.db, f.Admin.Principal, importID))

	require.NoError(t, Run(t.Context(), f.db, f.ID, importID))

	assert.Zero(t, f.countRows("clients"))
}

func TestUndoKeepsEarlierEditedAndUsedClients(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.CreateClient()
	importID := f.importText(generateCSV(batchSize + 2))
	f.Exec("UPDATE clients SET notes = 'Edited' WHERE name = 'Client 0'")
	f.CreateJob(dbtest.QueryValue[uuid.UUID](f.Organisation, "SELECT id FROM clients WHERE name = 'Client 1'"), f.Technician)

	require.NoError(t, Undo(t.Context(), f.db, f.Owner.Principal, importID))

	remainingNames := dbtest.QueryValue[[]string](f.Organisation, "SELECT array_agg(name ORDER BY name) FROM clients")
	assert.Equal(t, []string{"Client 0", "Client 1", "Dana Reyes"}, remainingNames)
	assert.Equal(t, batchSize, f.countRows("sync_tombstones"))
}

func TestUndoIsHiddenFromTechniciansAndOtherOrganisations(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importID := f.importText(generateCSV(1))

	for _, member := range []dbtest.Member{f.Technician, createFixture(t).Owner} {
		err := Undo(t.Context(), f.db, member.Principal, importID)

		assert.True(t, apperror.HasCode(err, apperror.CodeNotFound), "error: %v", err)
	}
}

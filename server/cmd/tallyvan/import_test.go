package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/dbtest"
)

func TestImportClients(t *testing.T) {
	t.Parallel()
	db := dbtest.CreateIsolatedDB(t)
	filePath := filepath.Join(t.TempDir(), "clients.csv")
	require.NoError(t, os.WriteFile(filePath, []byte("Name;Tel;Boiler\nN\xfa\xf1ez;937 555 0161;Lennox\n;937 555 0162;\n"), 0o600))
	runImport := func(t *testing.T, orgID uuid.UUID, flags ...string) commandResult {
		arguments := append([]string{"import-clients", "--organisation", orgID.String()}, flags...)
		return runCommand(t, buildEnvironment(t, db), "", append(arguments, filePath)...)
	}

	t.Run("exits 0 when it only skips rows", func(t *testing.T) {
		organisation := dbtest.CreateOrganisation(t, db)

		result := runImport(t, organisation.ID, "--encoding", "windows-1252")

		assert.Equal(t, commandResult{
			stdout: "Spreadsheet: 1 added, 0 duplicate, 1 skipped",
			stderr: "columns not imported: Boiler\nline 3: skipped: This row has no name.\n",
		}, result)
		assert.Equal(t, "Núñez", dbtest.QueryValue[string](organisation, "SELECT name FROM clients"))
	})

	t.Run("adds nothing in a dry run", func(t *testing.T) {
		organisation := dbtest.CreateOrganisation(t, db)

		result := runImport(t, organisation.ID, "--encoding", "windows-1252", "--dry-run")

		assert.Contains(t, result.stdout, "Núñez")
		assert.Zero(t, dbtest.QueryValue[int](organisation, "SELECT count(*) FROM clients"))
	})

	t.Run("names the flag for a file that is not UTF-8", func(t *testing.T) {
		result := runImport(t, uuid.New())

		assert.Equal(t, exitFailure, result.exitCode)
		assert.Contains(t, result.stderr, "Pass --encoding")
	})

	t.Run("refuses an unknown organisation", func(t *testing.T) {
		result := runImport(t, uuid.New(), "--encoding", "windows-1252")

		assert.Equal(t, exitFailure, result.exitCode)
		assert.Contains(t, result.stderr, "organisation doesn't exist")
	})
}

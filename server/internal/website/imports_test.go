package website_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/spreadsheet"
)

func TestImportRunsUnderTheChosenEncodingAndMapping(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	server.StartWorker()
	owner := signIn(t, server, server.Organisation.Owner)
	preview := owner.upload("/imports", "file", []byte("Wer;Phone\nN\xfa\xf1ez;937 555 0161\n;937 555 0162\n"))
	require.Contains(t, preview.text, "This file isn't UTF-8 text.")
	require.Contains(t, owner.post(preview.path, formValues{"mappedEncoding": "utf-8", "encoding": "windows-1252"}).text, "No column is set")

	owner.post(preview.path, formValues{"mappedEncoding": "windows-1252", "column-0": "name", "column-1": "phone", "action": "start"})

	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.JSONEq(collect, `{"isRunning": false, "processedCount": 1}`, owner.get(preview.path+"/progress").text)
	}, time.Minute, 20*time.Millisecond)
	assert.Equal(t, []string{"Núñez"}, server.Owner.Get("/clients").Expect(http.StatusOK).Pluck("items", "name"))
	assert.Contains(t, owner.get(preview.path+"/report").text, "3,skipped,This row has no name.")
}

func TestUnusableUploadIsRefusedAndNotStored(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner := signIn(t, server, server.Organisation.Owner)

	for expectedText, content := range map[string][]byte{
		"no rows of clients": []byte("Name,Phone\n"),
		"limit of 20 MB":     make([]byte, spreadsheet.MaxFileSize+1),
	} {
		assert.Contains(t, owner.upload("/imports", "file", content).text, expectedText)
	}
	assert.Zero(t, dbtest.QueryValue[int](server.Organisation, "SELECT count(*) FROM imports"))
}

func TestDiscardDeletesTheUpload(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner := signIn(t, server, server.Organisation.Owner)
	path := owner.upload("/imports", "file", []byte("Name\nAna\n")).path

	owner.post(path+"/discard", nil)

	assert.Equal(t, http.StatusNotFound, owner.get(path).statusCode)
}

func TestStoppedImportLetsTheNextOneStart(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner := signIn(t, server, server.Organisation.Owner)
	startImport := func() webPage {
		return owner.post(owner.upload("/imports", "file", []byte("Name\nAna\n")).path, formValues{"mappedEncoding": "utf-8", "action": "start"})
	}
	path := startImport().path
	require.Contains(t, startImport().text, "Another import is still running.")

	assert.Contains(t, owner.post(path+"/stop", nil).text, "The import stopped before the end.")

	assert.Contains(t, startImport().text, "0</span> of 1 client added")
}

func TestExportWithReversedDatesShowsTheForm(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	page := signIn(t, server, server.Organisation.Owner).get("/exports/download?table=jobs&from=2027-03-09&to=2027-03-08")

	assert.Contains(t, page.text, "The last day can't be before the first.")
}

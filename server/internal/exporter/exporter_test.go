package exporter_test

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"io/fs"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/exporter"
	"tallyvan/internal/filestore"
	"tallyvan/internal/importer"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

type fixture struct {
	*dbtest.Organisation
	t  *testing.T
	db *database.DB
}

func createFixture(t *testing.T) fixture {
	db := dbtest.GetSharedDB(t)
	return fixture{dbtest.CreateOrganisation(t, db), t, db}
}

func (f fixture) createExporter() *exporter.Exporter {
	records, err := exporter.New(f.t.Context(), f.db, f.Admin.Principal)
	require.NoError(f.t, err)
	return records
}

func (f fixture) exportTable(tableName, firstDay, lastDay string) []byte {
	records := f.createExporter()
	dateRange, err := records.ParseDateRange(firstDay, lastDay)
	require.NoError(f.t, err)
	var content bytes.Buffer
	require.NoError(f.t, records.WriteTable(f.t.Context(), &content, tableName, dateRange))
	return content.Bytes()
}

// getColumn returns the cells under header, as a spreadsheet program reads them.
func getColumn(t *testing.T, content []byte, header string) []string {
	rows, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(content, []byte("\ufeff")))).ReadAll()
	require.NoError(t, err)
	require.Contains(t, rows[0], header)
	cells := []string{}
	for _, row := range rows[1:] {
		cells = append(cells, row[slices.Index(rows[0], header)])
	}
	return cells
}

func (f fixture) importFile(content []byte) {
	ctx := f.t.Context()
	importID, err := importer.CreateDraft(ctx, f.db, f.ID, "clients.csv", bytes.NewReader(content))
	require.NoError(f.t, err)
	require.NoError(f.t, f.db.Write(ctx, f.Owner.Principal, func(tx *database.Tx) error {
		return importer.Start(ctx, tx, importID, importer.Plan{}, 0)
	}))
	require.NoError(f.t, importer.Run(ctx, f.db, f.ID, importID))
}

// listClientDocuments returns every client as the API does, without ids and timestamps.
func (f fixture) listClientDocuments() []string {
	return dbtest.QueryValue[[]string](f.Organisation, `
		SELECT array_agg(regexp_replace(document::text, '"(id|orgId|clientId|createdAt|updatedAt)" ?: ?"[^"]*"', '', 'g'))
		FROM client_documents`)
}

func (f fixture) insertAwkwardClients() {
	landlordID := uuid.New()
	f.Exec(`INSERT INTO clients (id, name, phone, email, address, access_notes, lat, lng, tags, notes, tax_exempt, archived) VALUES
		($1, '=1+2', '+1 937 555 0162; ask for Al', 'A@Example.com', E'12 Elm St\nDayton', '@door', -33.8688, -151.209312345,
			'{"a,b","say \"hi\"","* star","-x"}', E' leading space\n"quoted"; ="07601"\n', true, true),
		(gen_random_uuid(), 'N/A', '-', NULL, NULL, '', NULL, NULL, '{}', '''=already escaped', false, false),
		(gen_random_uuid(), 'Lee  Park', '201', NULL, NULL, 'Gate 1', NULL, NULL, '{}', '', false, false),
		(gen_random_uuid(), 'Lee  Park', '201', NULL, NULL, 'Gate 1', NULL, NULL, '{}', '', false, false),
		($2, '王秀英', NULL, NULL, NULL, '', NULL, NULL, '{}', '', false, false)`, landlordID, f.ID)
	f.Exec(`INSERT INTO client_addresses (id, client_id, label, address, access_notes, lat, lng) VALUES
		(gen_random_uuid(), $1, 'Rental', '80 Pine Ave', '-side door', 0, 0),
		(gen_random_uuid(), $1, '', '80 Pine Ave', '', NULL, NULL),
		(gen_random_uuid(), $2, 'Only address', '3 Birch Ln', '', NULL, NULL)`, landlordID, f.ID)
}

func (f fixture) insertInvoice() {
	invoiceID := uuid.New()
	f.Exec(`INSERT INTO invoices (id, number, client_id, status, issue_date, due_date, tax_rate, subtotal_cents, tax_cents, total_cents, paid_cents)
		VALUES ($1, 41, $2, 'partially_paid', '2027-03-09', '2027-03-23', 10, 15893, 1589, 17482, 5000)`, invoiceID, f.CreateClient())
	f.Exec(`INSERT INTO line_items (id, invoice_id, description, quantity, unit_price_cents, sort) VALUES
		(gen_random_uuid(), $1, 'Labour', 1.15, 12950, 0), (gen_random_uuid(), $1, '=SUM(A1)', 1, 1000, 1)`, invoiceID)
	f.Exec(`INSERT INTO payments (id, invoice_id, amount_cents, method, status, received_at, recorded_by) VALUES
		(gen_random_uuid(), $1, 5000, 'cash', 'succeeded', '2027-03-10T05:59:00Z', $2),
		(gen_random_uuid(), $1, 2000, 'check', 'refunded', '2027-03-10T06:00:00Z', $2)`, invoiceID, f.Owner.MemberID)
}

func TestClientExportImportsBackUnchanged(t *testing.T) {
	t.Parallel()
	source, target := createFixture(t), createFixture(t)
	source.insertAwkwardClients()

	target.importFile(source.exportTable("clients", "", ""))

	assert.ElementsMatch(t, source.listClientDocuments(), target.listClientDocuments())
}

func TestClientExportAddsNothingToItsOwnOrganisation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.insertAwkwardClients()
	content := f.exportTable("clients", "", "")
	f.Exec("UPDATE clients SET name = 'Renamed'")

	f.importFile(content)

	assert.Len(t, f.listClientDocuments(), 5)
}

func TestNoCellIsAFormula(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.insertAwkwardClients()
	f.insertInvoice()

	assert.Contains(t, getColumn(t, f.exportTable("clients", "", ""), "Name"), "'=1+2")
	assert.Contains(t, getColumn(t, f.exportTable("invoices", "", ""), "Line description"), "'=SUM(A1)")
}

func TestInvoiceHasOneRowPerLineAndTotalsOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.insertInvoice()

	content := f.exportTable("invoices", "2027-03-09", "2027-03-09")

	assert.Equal(t, []string{"INV-0041", "INV-0041"}, getColumn(t, content, "Invoice"))
	assert.Equal(t, []string{"148.93", "10.00"}, getColumn(t, content, "Line amount"))
	assert.Equal(t, []string{"174.82", ""}, getColumn(t, content, "Total"))
	assert.Equal(t, []string{"124.82", ""}, getColumn(t, content, "Balance"))
}

func TestAmountsHaveTheCurrencyDigits(t *testing.T) {
	t.Parallel()
	for digits, expectedTotal := range map[int]string{0: "17482", 3: "17.482"} {
		f := createFixture(t)
		f.insertInvoice()
		f.Exec("UPDATE organisations SET currency_digits = $1", digits)

		assert.Equal(t, expectedTotal, getColumn(t, f.exportTable("invoices", "", ""), "Total")[0])
	}
}

func TestDateRangeUsesTheOrganisationTimeZone(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.insertInvoice()

	assert.Equal(t, []string{"2027-03-09 23:59"}, getColumn(t, f.exportTable("payments", "", "2027-03-09"), "Received"))
	assert.Equal(t, []string{"0.00"}, getColumn(t, f.exportTable("payments", "2027-03-10", ""), "Collected"))
	assert.Empty(t, getColumn(t, f.exportTable("invoices", "2027-03-10", ""), "Invoice"))
}

func TestPagingReturnsEveryRowOnce(t *testing.T) {
	t.Parallel()
	const rowCount = 1001
	f := createFixture(t)
	f.Exec("INSERT INTO clients (id, name) SELECT gen_random_uuid(), index FROM generate_series(1, $1) index", rowCount)
	f.Exec("INSERT INTO jobs (id, client_id, title, start_at, end_at) SELECT id, id, name, now(), now() + '1 hour' FROM clients")
	f.Exec("INSERT INTO invoices (id, number, client_id) SELECT id, name::integer, id FROM clients")

	for tableName, header := range map[string]string{"clients": "Name", "jobs": "Title", "invoices": "Invoice"} {
		cells := getColumn(t, f.exportTable(tableName, "", ""), header)

		assert.Len(t, cells, rowCount, tableName)
		assert.Len(t, slices.Compact(slices.Sorted(slices.Values(cells))), rowCount, tableName)
	}
}

func TestArchiveHoldsTablesAndPhotosAndListsMissingFiles(t *testing.T) {
	t.Parallel()
	f, files := createFixture(t), filestore.New(t.TempDir())
	f.insertInvoice()
	jobID, photoID, lostPhotoID := f.CreateJob(f.CreateClient(), f.Technician), uuid.New(), uuid.New()
	f.Exec(`INSERT INTO job_photos (id, job_id, uploaded_by, content_type, width, height, byte_count, file_path, thumbnail_path)
		SELECT id, $1, $2, 'image/jpeg', 1, 1, 1, id, '' FROM unnest($3::uuid[]) id`, jobID, f.Owner.MemberID, []uuid.UUID{photoID, lostPhotoID})
	_, err := files.Save(photoID.String(), strings.NewReader("photo bytes"))
	require.NoError(t, err)
	var content bytes.Buffer

	require.NoError(t, f.createExporter().WriteArchive(t.Context(), &content, files))

	archive, err := zip.NewReader(bytes.NewReader(content.Bytes()), int64(content.Len()))
	require.NoError(t, err)
	for entryName, expectedText := range map[string]string{
		"photos/" + jobID.String() + "/" + photoID.String() + ".jpg": "photo bytes",
		"missing-files.txt": lostPhotoID.String(),
		"business.csv":      "Lakeside Heating", "team.csv": "Test technician", "clients.csv": "Dana Reyes",
		"jobs.csv": "Furnace repair", "invoices.csv": "INV-0041", "payments.csv": "50.00", "estimates.csv": "Signed by",
	} {
		entry, err := fs.ReadFile(archive, entryName)
		require.NoError(t, err)
		assert.Contains(t, string(entry), expectedText)
	}
}

func TestTechnicianCannotExport(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	_, err := exporter.New(t.Context(), f.db, f.Technician.Principal)

	assert.True(t, apperror.HasCode(err, apperror.CodeForbidden), "error: %v", err)
}

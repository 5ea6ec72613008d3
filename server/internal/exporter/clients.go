package exporter

import (
	"context"
	"fmt"
	"io"
	"strconv"

	"github.com/google/uuid"

	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/queries"
	"tallyvan/internal/spreadsheet"
)

// buildClientHeader returns names that the importer maps without help. "Tallyvan ID" makes it read cells verbatim.
func buildClientHeader(additionalAddressCount int64) []string {
	header := []string{
		"Name", "Phone", "Email", "Address", "Access notes", "Latitude", "Longitude", "Tags", "Notes", "Tax exempt",
		"Archived", "Tallyvan ID",
	}
	for index := range additionalAddressCount {
		name := fmt.Sprintf("Additional address %d", index+1)
		header = append(header, name+" label", name, name+" access notes", name+" latitude", name+" longitude")
	}
	return header
}

func buildClientCells(client queries.Client, addresses []queries.ClientAddress) []string {
	cells := []string{
		client.Name, fields.GetOrZero(client.Phone), fields.GetOrZero(client.Email), fields.GetOrZero(client.Address), client.AccessNotes,
		formatDegrees(client.Lat), formatDegrees(client.Lng), spreadsheet.JoinList(client.Tags), client.Notes,
		formatFlag(client.TaxExempt), formatFlag(client.Archived), client.ID.String(),
	}
	for _, address := range addresses {
		cells = append(cells, address.Label, address.Address, address.AccessNotes, formatDegrees(address.Lat), formatDegrees(address.Lng))
	}
	return cells
}

func (e *Exporter) writeClients(ctx context.Context, output io.Writer, dateRange DateRange) error {
	var addressCount int64
	err := e.db.Read(ctx, e.principal, func(tx *database.Tx) (err error) {
		addressCount, err = tx.GetMaxAdditionalAddressCount(ctx)
		return err
	})
	if err != nil {
		return fmt.Errorf("count additional addresses: %w", err)
	}
	header := buildClientHeader(addressCount)
	writer, err := spreadsheet.NewWriter(output, header)
	if err != nil {
		return err
	}

	page := queries.ListClientsToExportParams{AfterCreatedAt: dateRange.From, CreatedBefore: dateRange.To, PageSize: pageSize}
	for {
		clients, addressesByClientID, err := e.readClientPage(ctx, page)
		if err != nil {
			return fmt.Errorf("read clients after id %s: %w", page.AfterID, err)
		}
		for _, client := range clients {
			cells := buildClientCells(client, addressesByClientID[client.ID])
			if err := writer.WriteRow(append(cells, make([]string, max(0, len(header)-len(cells)))...)); err != nil {
				return err
			}
			page.AfterCreatedAt, page.AfterID = client.CreatedAt, client.ID
		}
		if len(clients) < pageSize {
			return writer.Flush()
		}
	}
}

func (e *Exporter) readClientPage(
	ctx context.Context, page queries.ListClientsToExportParams,
) (clients []queries.Client, addressesByClientID map[uuid.UUID][]queries.ClientAddress, err error) {
	addressesByClientID = map[uuid.UUID][]queries.ClientAddress{}
	err = e.db.Read(ctx, e.principal, func(tx *database.Tx) (err error) {
		if clients, err = tx.ListClientsToExport(ctx, page); err != nil {
			return err
		}
		clientIDs := make([]uuid.UUID, len(clients))
		for index, client := range clients {
			clientIDs[index] = client.ID
		}
		addresses, err := tx.ListAddressesToExport(ctx, clientIDs)
		for _, address := range addresses {
			addressesByClientID[address.ClientID] = append(addressesByClientID[address.ClientID], address)
		}
		return err
	})
	return clients, addressesByClientID, err
}

func formatDegrees(degrees *float64) string {
	if degrees == nil {
		return ""
	}
	return strconv.FormatFloat(*degrees, 'f', -1, 64)
}

func formatFlag(isSet bool) string {
	if isSet {
		return "yes"
	}
	return "no"
}

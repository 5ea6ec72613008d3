package importer

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/queries"
)

// addressRow and clientRow are keyed by column name, for json_populate_recordset. An omitted key is NULL.
type addressRow struct {
	ClientID    uuid.UUID `json:"client_id,omitzero"`
	Label       string    `json:"label"`
	Address     string    `json:"address,omitempty"`
	AccessNotes string    `json:"access_notes"`
	Lat         *float64  `json:"lat"`
	Lng         *float64  `json:"lng"`
}

type clientRow struct {
	addressRow
	ID        uuid.UUID `json:"id"`
	Name      string    `json:"name"`
	Phone     string    `json:"phone,omitempty"`
	Email     string    `json:"email,omitempty"`
	Tags      []string  `json:"tags"`
	Notes     string    `json:"notes"`
	TaxExempt bool      `json:"tax_exempt"`
	Archived  bool      `json:"archived"`
}

func newAddressRow(clientID uuid.UUID, address Address) addressRow {
	return addressRow{clientID, address.Label, address.Text, address.AccessNotes, address.Lat, address.Lng}
}

// insertBatch derives each id from the import and the line, so that a second attempt inserts no client twice.
func insertBatch(ctx context.Context, tx *database.Tx, importID uuid.UUID, clients []Client) error {
	clientRows := make([]clientRow, len(clients))
	additionalAddresses := map[uuid.UUID][]Address{}
	for index, client := range clients {
		id := uuid.NewSHA1(importID, []byte(strconv.Itoa(client.Line)))
		clientRows[index] = clientRow{
			ID: id, Name: client.Name, Phone: client.Phone, Email: client.Email, Tags: fields.NormaliseList(client.Tags), Notes: client.Notes,
			TaxExempt: client.IsTaxExempt, Archived: client.IsArchived,
		}
		if len(client.Addresses) > 0 {
			clientRows[index].addressRow = newAddressRow(uuid.Nil, client.Addresses[0])
			additionalAddresses[id] = client.Addresses[1:]
		}
	}
	clientJSON, err := json.Marshal(clientRows)
	if err != nil {
		return fmt.Errorf("encode clients: %w", err)
	}
	insertedIDs, err := tx.InsertImportedClients(ctx, queries.InsertImportedClientsParams{
		ImportID: importID, ClientRows: clientJSON, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("insert clients from line %d: %w", clients[0].Line, err)
	}

	addressRows := []addressRow{}
	for _, id := range insertedIDs {
		for _, address := range additionalAddresses[id] {
			addressRows = append(addressRows, newAddressRow(id, address))
		}
	}
	addressJSON, err := json.Marshal(addressRows)
	if err != nil {
		return fmt.Errorf("encode addresses: %w", err)
	}
	if err := tx.InsertImportedAddresses(ctx, addressJSON); err != nil {
		return fmt.Errorf("insert addresses from line %d: %w", clients[0].Line, err)
	}
	return nil
}

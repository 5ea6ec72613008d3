package client

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

const maxAddressCount = 200

// AddressRecord describes the client_addresses table.
var AddressRecord = database.RecordType{Name: "address", Table: "client_addresses", View: "client_address_documents"}

// AddAddress gives the client input.ClientID another address. An id that exists changes nothing.
func AddAddress(ctx context.Context, tx *database.Tx, input openapi.ClientAddressInput) error {
	if input.ClientID == nil {
		return apperror.NewValidation("clientId", "Client is required.")
	}
	clientID := *input.ClientID
	if _, err := tx.GetClient(ctx, clientID); err != nil {
		return database.WrapLookupError(err, Record.Name)
	}
	addressCount, err := tx.CountOtherClientAddresses(ctx, queries.CountOtherClientAddressesParams{
		ClientID: clientID, ID: fields.GetOrZero(input.ID),
	})
	if err != nil {
		return fmt.Errorf("count addresses of client %s: %w", clientID, err)
	}
	if addressCount >= maxAddressCount {
		return apperror.NewValidation("address", "A client can have at most 200 additional addresses.")
	}
	_, err = insertAddress(ctx, tx, clientID, input)
	return err
}

// UpdateAddress changes the fields that update holds.
func UpdateAddress(ctx context.Context, tx *database.Tx, id uuid.UUID, update openapi.ClientAddressUpdate) error {
	row, err := tx.GetClientAddress(ctx, id)
	if err != nil {
		return database.WrapLookupError(err, AddressRecord.Name)
	}
	if err := applyAddressUpdate(&row, update); err != nil {
		return err
	}
	err = tx.UpdateClientAddress(ctx, queries.UpdateClientAddressParams{
		ID: id, Label: row.Label, Address: row.Address, AccessNotes: row.AccessNotes, Lat: row.Lat, Lng: row.Lng,
	})
	if err != nil {
		return fmt.Errorf("update address %s: %w", id, err)
	}
	return nil
}

// DeleteAddress removes an additional address. Jobs keep their own copy of it.
func DeleteAddress(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	deletedCount, err := tx.DeleteClientAddress(ctx, id)
	if err != nil {
		return fmt.Errorf("delete address %s: %w", id, err)
	}
	if deletedCount > 0 {
		return nil
	}
	// A hidden address must be refused, not mistaken for one that is already deleted.
	return tx.RunAsSystem(ctx, func() error {
		if _, err := tx.GetClientAddress(ctx, id); err != nil {
			return database.WrapLookupError(err, AddressRecord.Name)
		}
		return apperror.NewForbidden("You no longer have a job for this client.")
	})
}

// insertAddress returns false when the id exists.
func insertAddress(ctx context.Context, tx *database.Tx, clientID uuid.UUID, input openapi.ClientAddressInput) (bool, error) {
	row := queries.ClientAddress{ID: fields.GetOrNewID(input.ID)}
	err := applyAddressUpdate(&row, openapi.ClientAddressUpdate{
		Label: input.Label, Address: &input.Address, AccessNotes: input.AccessNotes, Lat: input.Lat, Lng: input.Lng,
	})
	if err != nil {
		return false, err
	}
	insertedCount, err := tx.InsertClientAddress(ctx, queries.InsertClientAddressParams{
		ID: row.ID, ClientID: clientID, Label: row.Label, Address: row.Address, AccessNotes: row.AccessNotes, Lat: row.Lat, Lng: row.Lng,
	})
	if err != nil {
		return false, fmt.Errorf("insert address for client %s: %w", clientID, err)
	}
	return insertedCount > 0, nil
}

func applyAddressUpdate(row *queries.ClientAddress, update openapi.ClientAddressUpdate) error {
	previousAddress := row.Address
	fields.AssignTrimmed(&row.Label, update.Label)
	fields.AssignTrimmed(&row.Address, update.Address)
	fields.Assign(&row.AccessNotes, update.AccessNotes)
	if row.Address == "" {
		return apperror.NewValidation("address", "Address is required.")
	}
	return fields.Coordinates{Lat: &row.Lat, Lng: &row.Lng}.Assign(update.Lat, update.Lng, row.Address != previousAddress)
}

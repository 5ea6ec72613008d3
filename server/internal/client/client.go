// Package client holds the rules for clients and their addresses.
package client

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// Record describes the clients table.
var Record = database.RecordType{Name: "client", Table: "clients", View: "client_documents", IsStored: true}

// BuildRow normalises a new client's fields without a query. The limits of the contract are not checked here.
func BuildRow(input openapi.ClientInput) (queries.Client, error) {
	row := queries.Client{ID: fields.GetOrNewID(input.ID)}
	err := applyUpdate(&row, openapi.ClientUpdate{
		Name: &input.Name, Phone: input.Phone, Email: input.Email, Address: input.Address, AccessNotes: input.AccessNotes,
		Lat: input.Lat, Lng: input.Lng, Tags: input.Tags, Notes: input.Notes, TaxExempt: input.TaxExempt, Archived: input.Archived,
	})
	return row, err
}

// Create inserts a client with its additional addresses and returns its id. An id that exists changes nothing.
func Create(ctx context.Context, tx *database.Tx, input openapi.ClientInput) (uuid.UUID, error) {
	if err := tx.RequireManager("add a client"); err != nil {
		return uuid.Nil, err
	}
	row, err := BuildRow(input)
	if err != nil {
		return uuid.Nil, err
	}
	insertedCount, err := tx.InsertClient(ctx, queries.InsertClientParams{
		ID: row.ID, Name: row.Name, Phone: row.Phone, Email: row.Email, Address: row.Address, AccessNotes: row.AccessNotes,
		Lat: row.Lat, Lng: row.Lng, Tags: row.Tags, Notes: row.Notes, TaxExempt: row.TaxExempt, Archived: row.Archived,
		CreatedAt: fields.GetPastTime(input.CreatedAt, tx.Now), Now: tx.Now,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert client %s: %w", row.ID, err)
	}
	if insertedCount == 0 {
		return row.ID, nil
	}
	for _, address := range fields.GetOrZero(input.AdditionalAddresses) {
		isInserted, err := insertAddress(ctx, tx, row.ID, address)
		if err != nil {
			return uuid.Nil, err
		}
		if !isInserted {
			return uuid.Nil, apperror.NewValidation("additionalAddresses", "Each address needs an id of its own.")
		}
	}
	return row.ID, nil
}

// Update changes the fields that update holds. A technician changes only the contact fields.
func Update(ctx context.Context, tx *database.Tx, id uuid.UUID, update openapi.ClientUpdate) error {
	stored, err := tx.GetClient(ctx, id)
	if err != nil {
		return database.WrapLookupError(err, Record.Name)
	}
	row := stored
	if err := applyUpdate(&row, update); err != nil {
		return err
	}
	if err := authoriseUpdate(tx, stored, row); err != nil {
		return err
	}
	err = tx.Delayed.UpdateClient(ctx, queries.UpdateClientParams{
		ID: id, Name: row.Name, Phone: row.Phone, Email: row.Email, Address: row.Address, AccessNotes: row.AccessNotes,
		Lat: row.Lat, Lng: row.Lng, Tags: row.Tags, Notes: row.Notes, TaxExempt: row.TaxExempt, Archived: row.Archived, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("update client %s: %w", id, err)
	}
	return nil
}

// Delete removes a client that no other record refers to. After a refusal, tx must be rolled back.
func Delete(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if err := tx.RequireManager("delete a client"); err != nil {
		return err
	}
	deletedCount, err := tx.DeleteClient(ctx, id)
	switch {
	case database.IsForeignKeyViolation(err):
		return apperror.NewConflict("This client has jobs, invoices or estimates, so it can't be deleted. Archive it instead.")
	case err != nil:
		return fmt.Errorf("delete client %s: %w", id, err)
	case deletedCount == 0:
		return apperror.NewNotFound(Record.Name)
	}
	return nil
}

func applyUpdate(row *queries.Client, update openapi.ClientUpdate) error {
	previousAddress := row.Address
	fields.AssignTrimmed(&row.Name, update.Name)
	fields.AssignOptionalText(&row.Phone, update.Phone)
	fields.AssignOptionalText(&row.Email, update.Email)
	fields.AssignOptionalText(&row.Address, update.Address)
	fields.Assign(&row.AccessNotes, update.AccessNotes)
	fields.Assign(&row.Tags, update.Tags)
	fields.Assign(&row.Notes, update.Notes)
	fields.Assign(&row.TaxExempt, update.TaxExempt)
	fields.Assign(&row.Archived, update.Archived)
	row.Tags = fields.NormaliseList(row.Tags)
	if row.Name == "" {
		return apperror.NewValidation("name", "Name is required.")
	}
	coordinates := fields.Coordinates{Lat: &row.Lat, Lng: &row.Lng}
	return coordinates.Assign(update.Lat, update.Lng, !fields.IsEqual(row.Address, previousAddress))
}

func authoriseUpdate(tx *database.Tx, stored, updated queries.Client) error {
	switch {
	case updated.Archived != stored.Archived:
		return tx.RequireManager("archive or restore a client")
	case updated.TaxExempt != stored.TaxExempt, updated.Notes != stored.Notes, !slices.Equal(updated.Tags, stored.Tags):
		return tx.RequireManager("change a client's tags, notes or tax exemption")
	}
	return nil
}

// Package pricebook stores the saved items that line editors suggest. A line copies an item and never refers to it.
package pricebook

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

const managerAction = "change the price book"

// Record locates an item's document.
var Record = database.RecordType{Name: "price book item", Table: "price_book_items", View: "price_book_item_documents"}

// Create stores an item. An id that exists changes nothing.
func Create(ctx context.Context, tx *database.Tx, input openapi.PriceBookItemInput) (uuid.UUID, error) {
	item := queries.InsertPriceBookItemParams{
		ID:             fields.GetOrNewID(input.ID),
		Description:    input.Description,
		UnitPriceCents: input.UnitPriceCents,
		Taxable:        fields.GetOr(input.Taxable, true),
		Now:            tx.Now,
	}
	if err := validateWrite(ctx, tx, item.Description, item.UnitPriceCents); err != nil {
		return item.ID, err
	}
	if err := tx.InsertPriceBookItem(ctx, item); err != nil {
		return item.ID, fmt.Errorf("insert price book item %s: %w", item.ID, err)
	}
	return item.ID, nil
}

// Update changes the given fields of an item.
func Update(ctx context.Context, tx *database.Tx, id uuid.UUID, update openapi.PriceBookItemUpdate) error {
	stored, err := tx.GetPriceBookItem(ctx, id)
	if err != nil {
		return database.WrapLookupError(err, Record.Name)
	}
	item := queries.UpdatePriceBookItemParams{
		ID:             id,
		Description:    fields.GetOr(update.Description, stored.Description),
		UnitPriceCents: fields.GetOr(update.UnitPriceCents, stored.UnitPriceCents),
		Taxable:        fields.GetOr(update.Taxable, stored.Taxable),
		Now:            tx.Now,
	}
	if err := validateWrite(ctx, tx, item.Description, item.UnitPriceCents); err != nil {
		return err
	}
	if err := tx.UpdatePriceBookItem(ctx, item); err != nil {
		return fmt.Errorf("update price book item %s: %w", id, err)
	}
	return nil
}

// Delete removes an item. An id that does not exist changes nothing.
func Delete(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if err := tx.RequireManager(managerAction); err != nil {
		return err
	}
	if err := tx.DeletePriceBookItem(ctx, id); err != nil {
		return fmt.Errorf("delete price book item %s: %w", id, err)
	}
	return nil
}

func validateWrite(ctx context.Context, tx *database.Tx, description string, unitPriceCents int64) error {
	if err := tx.RequireManager(managerAction); err != nil {
		return err
	}
	validator, err := lineitem.NewValidator(ctx, tx)
	if err != nil {
		return err
	}
	return validator.ValidateItem("", description, unitPriceCents)
}

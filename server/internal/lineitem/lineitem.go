package lineitem

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

const maxLineCount = 200

// Record locates a line item's document.
var Record = database.RecordType{Name: "line item", Table: "line_items", View: "line_item_documents"}

// Insert adds one line, at the end unless input has a sort. An id that the parent already has changes nothing.
func Insert(ctx context.Context, tx *database.Tx, input openapi.LineItemInput) (Parent, error) {
	if input.ParentType == nil || input.ParentID == nil {
		return Parent{}, apperror.NewValidation("parentId", "Choose the job, invoice or estimate for this line.")
	}
	parent := Parent{*input.ParentType, *input.ParentID}
	lines, err := List(ctx, tx, parent)
	if err != nil {
		return parent, err
	}
	if input.ID != nil && slices.ContainsFunc(lines, func(line queries.LineItem) bool { return line.ID == *input.ID }) {
		return parent, nil
	}
	if err := parent.requireEditable(ctx, tx); err != nil {
		return parent, err
	}
	if len(lines) >= maxLineCount {
		return parent, apperror.NewValidation("lineItems", fmt.Sprintf("The limit is %d line items.", maxLineCount))
	}
	if input.Sort == nil && len(lines) > 0 {
		input.Sort = new(lines[len(lines)-1].Sort + 1)
	}
	return parent, InsertAll(ctx, tx, parent, []openapi.LineItemInput{input})
}

// Update changes the given fields of one line.
func Update(ctx context.Context, tx *database.Tx, id uuid.UUID, update openapi.LineItemUpdate) (Parent, error) {
	line, err := tx.GetLineItem(ctx, id)
	if err != nil {
		return Parent{}, database.WrapLookupError(err, Record.Name)
	}
	parent := getParent(line)
	if err := parent.requireEditable(ctx, tx); err != nil {
		return parent, err
	}
	validator, err := NewValidator(ctx, tx)
	if err != nil {
		return parent, err
	}
	params := queries.UpdateLineItemParams{
		ID:             id,
		Description:    fields.GetOr(update.Description, line.Description),
		Quantity:       fields.GetOr((*decimal.Decimal)(update.Quantity), line.Quantity),
		UnitPriceCents: fields.GetOr(update.UnitPriceCents, line.UnitPriceCents),
		Taxable:        fields.GetOr(update.Taxable, line.Taxable),
		Sort:           fields.GetOr(update.Sort, line.Sort),
	}
	if err := validator.ValidateItem("", params.Description, params.UnitPriceCents); err != nil {
		return parent, err
	}
	if err := tx.UpdateLineItem(ctx, params); err != nil {
		return parent, fmt.Errorf("update line item %s: %w", id, err)
	}
	return parent, nil
}

// Delete removes one line. For a line that no longer exists it returns the zero Parent and no error.
func Delete(ctx context.Context, tx *database.Tx, id uuid.UUID) (Parent, error) {
	// A hidden line must be refused, not mistaken for one that is already deleted.
	var line queries.LineItem
	err := tx.RunAsSystem(ctx, func() (err error) {
		line, err = tx.GetLineItem(ctx, id)
		return err
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return Parent{}, nil
	}
	if err != nil {
		return Parent{}, fmt.Errorf("read line item %s: %w", id, err)
	}
	parent := getParent(line)
	if err := parent.requireEditable(ctx, tx); err != nil {
		return parent, err
	}
	if err := tx.DeleteLineItem(ctx, id); err != nil {
		return parent, fmt.Errorf("delete line item %s: %w", id, err)
	}
	return parent, nil
}

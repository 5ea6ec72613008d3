package lineitem

import (
	"context"
	"fmt"

	"github.com/shopspring/decimal"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/jsondecimal"
	"tallyvan/internal/money"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// List returns the lines of parent in order.
func List(ctx context.Context, tx *database.Tx, parent Parent) ([]queries.LineItem, error) {
	lines, err := tx.ListLineItems(ctx, parent.getColumns())
	if err != nil {
		return nil, fmt.Errorf("list line items of %s %s: %w", parent.Type, parent.ID, err)
	}
	return lines, nil
}

// ListCopies returns the lines of parent without their ids, for insertion under another parent.
func ListCopies(ctx context.Context, tx *database.Tx, parent Parent) ([]openapi.LineItemInput, error) {
	lines, err := List(ctx, tx, parent)
	inputs := make([]openapi.LineItemInput, len(lines))
	for index, line := range lines {
		inputs[index] = openapi.LineItemInput{
			Description:    line.Description,
			Quantity:       jsondecimal.Decimal(line.Quantity),
			UnitPriceCents: line.UnitPriceCents,
			Taxable:        &line.Taxable,
		}
	}
	return inputs, err
}

// ToMoneyLine returns the part of line that contributes to totals.
func ToMoneyLine(line queries.LineItem) money.Line {
	return money.Line{Quantity: line.Quantity, UnitPriceCents: line.UnitPriceCents, Taxable: line.Taxable}
}

// CalculateTotals returns the totals of the stored lines of parent.
func CalculateTotals(ctx context.Context, tx *database.Tx, parent Parent, adjustments money.Adjustments) (money.Totals, error) {
	lines, err := List(ctx, tx, parent)
	moneyLines := make([]money.Line, len(lines))
	for index, line := range lines {
		moneyLines[index] = ToMoneyLine(line)
	}
	return money.CalculateTotals(moneyLines, adjustments), err
}

// ReplaceAll makes inputs the only lines of parent.
func ReplaceAll(ctx context.Context, tx *database.Tx, parent Parent, inputs []openapi.LineItemInput) error {
	if err := parent.requireEditable(ctx, tx); err != nil {
		return err
	}
	if err := tx.DeleteLineItemsOfParent(ctx, queries.DeleteLineItemsOfParentParams(parent.getColumns())); err != nil {
		return fmt.Errorf("delete line items of %s %s: %w", parent.Type, parent.ID, err)
	}
	return InsertAll(ctx, tx, parent, inputs)
}

// InsertAll adds the lines of a parent that the caller has just created. A line's sort defaults to its index.
func InsertAll(ctx context.Context, tx *database.Tx, parent Parent, inputs []openapi.LineItemInput) error {
	if len(inputs) == 0 {
		return nil
	}
	validator, err := NewValidator(ctx, tx)
	if err != nil {
		return err
	}
	if err := validator.ValidateLines(inputs); err != nil {
		return err
	}
	columns := parent.getColumns()
	params := queries.InsertLineItemsParams{JobID: columns.JobID, InvoiceID: columns.InvoiceID, EstimateID: columns.EstimateID}
	for index, input := range inputs {
		params.Ids = append(params.Ids, fields.GetOrNewID(input.ID))
		params.Descriptions = append(params.Descriptions, input.Description)
		params.Quantities = append(params.Quantities, decimal.Decimal(input.Quantity))
		params.UnitPricesCents = append(params.UnitPricesCents, input.UnitPriceCents)
		params.Taxables = append(params.Taxables, fields.GetOr(input.Taxable, true))
		params.Sorts = append(params.Sorts, fields.GetOr(input.Sort, int32(index)))
	}
	insertedCount, err := tx.InsertLineItems(ctx, params)
	if err != nil {
		return fmt.Errorf("insert line items of %s %s: %w", parent.Type, parent.ID, err)
	}
	if insertedCount != int64(len(inputs)) {
		return apperror.NewValidation("lineItems", "Each line item needs an id of its own.")
	}
	return nil
}

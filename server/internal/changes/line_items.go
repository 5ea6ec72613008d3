package changes

import (
	"context"

	"tallyvan/internal/billing"
	"tallyvan/internal/contract"
	"tallyvan/internal/estimate"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/openapi"
)

func insertLineItem(ctx context.Context, c *change) error {
	input, err := decodeInsert[openapi.LineItemInput](c)
	if err != nil {
		return err
	}
	parent, err := lineitem.Insert(ctx, c.tx, input)
	if err != nil {
		return err
	}
	return recalculateTotals(ctx, c, parent)
}

func updateLineItem(ctx context.Context, c *change) error {
	update, err := resolveUpdate[openapi.LineItemUpdate](ctx, c, lineitem.Record)
	if err != nil || update.isEmpty() {
		return err
	}
	parent, err := lineitem.Update(ctx, c.tx, update.ID, update.values)
	if err != nil {
		return err
	}
	return recalculateTotals(ctx, c, parent)
}

// deleteLineItem does not use applyDelete, which would report a line of a reassigned job as deleted.
func deleteLineItem(ctx context.Context, c *change) error {
	payload, err := contract.Decode[openapi.DeletePayload](c.payload)
	if err != nil {
		return err
	}
	parent, err := lineitem.Delete(ctx, c.tx, payload.ID)
	if err != nil {
		return err
	}
	return recalculateTotals(ctx, c, parent)
}

func recalculateTotals(ctx context.Context, c *change, parent lineitem.Parent) error {
	switch parent.Type {
	case openapi.LineParentTypeInvoice:
		return billing.RecalculateInvoice(ctx, c.tx, parent.ID)
	case openapi.LineParentTypeEstimate:
		return estimate.Recalculate(ctx, c.tx, parent.ID)
	case openapi.LineParentTypeJob:
	}
	return nil
}

package changes

import (
	"context"

	"tallyvan/internal/estimate"
	"tallyvan/internal/openapi"
)

func insertEstimate(ctx context.Context, c *change) error {
	input, err := decodeInsert[openapi.EstimateInput](c)
	if err != nil {
		return err
	}
	_, err = estimate.Create(ctx, c.tx, input)
	return err
}

func updateEstimate(ctx context.Context, c *change) error {
	update, err := resolveDocumentUpdate[openapi.EstimateUpdate](ctx, c, estimate.Record)
	if err != nil || update.isEmpty() {
		return err
	}
	if update.values.Status != nil {
		update.values.DecidedAt = c.getEventTime(update.values.DecidedAt)
	}
	return estimate.Update(ctx, c.tx, update.ID, update.values)
}

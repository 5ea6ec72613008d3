package changes

import (
	"context"

	"tallyvan/internal/openapi"
	"tallyvan/internal/pricebook"
)

func insertPriceBookItem(ctx context.Context, c *change) error {
	input, err := decodeInsert[openapi.PriceBookItemInput](c)
	if err != nil {
		return err
	}
	_, err = pricebook.Create(ctx, c.tx, input)
	return err
}

func updatePriceBookItem(ctx context.Context, c *change) error {
	update, err := resolveUpdate[openapi.PriceBookItemUpdate](ctx, c, pricebook.Record)
	if err != nil || update.isEmpty() {
		return err
	}
	return pricebook.Update(ctx, c.tx, update.ID, update.values)
}

func deletePriceBookItem(ctx context.Context, c *change) error {
	return applyDelete(ctx, c, pricebook.Delete)
}

package changes

import (
	"context"

	"tallyvan/internal/client"
	"tallyvan/internal/openapi"
)

func insertClient(ctx context.Context, c *change) error {
	input, err := decodeInsert[openapi.ClientInput](c)
	if err != nil {
		return err
	}
	input.CreatedAt = c.getEventTime(input.CreatedAt)
	_, err = client.Create(ctx, c.tx, input)
	return err
}

func updateClient(ctx context.Context, c *change) error {
	update, err := resolveUpdate[openapi.ClientUpdate](ctx, c, client.Record, locationGroup)
	if err != nil || update.isEmpty() {
		return err
	}
	return client.Update(ctx, c.tx, update.ID, update.values)
}

func deleteClient(ctx context.Context, c *change) error {
	return applyDelete(ctx, c, client.Delete)
}

func insertClientAddress(ctx context.Context, c *change) error {
	input, err := decodeInsert[openapi.ClientAddressInput](c)
	if err != nil {
		return err
	}
	return client.AddAddress(ctx, c.tx, input)
}

func updateClientAddress(ctx context.Context, c *change) error {
	update, err := resolveUpdate[openapi.ClientAddressUpdate](ctx, c, client.AddressRecord, locationGroup)
	if err != nil || update.isEmpty() {
		return err
	}
	return client.UpdateAddress(ctx, c.tx, update.ID, update.values)
}

func deleteClientAddress(ctx context.Context, c *change) error {
	return applyDelete(ctx, c, client.DeleteAddress)
}

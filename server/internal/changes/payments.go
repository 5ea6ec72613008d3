package changes

import (
	"context"

	"tallyvan/internal/billing"
	"tallyvan/internal/openapi"
)

func insertPayment(ctx context.Context, c *change) error {
	input, err := decodeInsert[openapi.PaymentInput](c)
	if err != nil {
		return err
	}
	input.ReceivedAt = c.getEventTime(input.ReceivedAt)
	c.unapplied, err = billing.RecordQueuedPayment(ctx, c.tx, input)
	return err
}

func updatePayment(ctx context.Context, c *change) error {
	update, err := decodeUpdate[openapi.PaymentUpdate](c)
	if err != nil {
		return err
	}
	return billing.ReversePayment(ctx, c.tx, update.ID, update.values.ReversalReason)
}

func updateUnappliedPayment(ctx context.Context, c *change) error {
	update, err := decodeUpdate[openapi.UnappliedPaymentUpdate](c)
	if err != nil {
		return err
	}
	return billing.ResolveUnappliedPayment(ctx, c.tx, update.ID, update.values)
}

package changes

import (
	"context"

	"tallyvan/internal/openapi"
	"tallyvan/internal/organisation"
)

func updateOrganisation(ctx context.Context, c *change) error {
	update, err := resolveUpdate[openapi.OrganisationUpdate](ctx, c, organisation.Record)
	if err != nil || update.isEmpty() {
		return err
	}
	return organisation.Update(ctx, c.tx, update.values)
}

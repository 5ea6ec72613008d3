package httpapi

import (
	"github.com/google/uuid"

	"tallyvan/internal/apperror"
)

// requireSameParent refuses a body whose optional parent id contradicts the one in the path.
func requireSameParent(field string, bodyID *uuid.UUID, pathID uuid.UUID) error {
	if bodyID != nil && *bodyID != pathID {
		return apperror.NewValidation(field, "The "+field+" in the request doesn't match the one in its URL.")
	}
	return nil
}

package changes

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/contract"
	"tallyvan/internal/database"
	"tallyvan/internal/openapi"
)

// fieldValues maps JSON field names to their encoded values.
type fieldValues = map[string]json.RawMessage

// update is a decoded update payload.
type update[T any] struct {
	openapi.UpdatePayload
	// values holds the changed fields that are to be applied.
	values T
}

// isEmpty reports whether no field is left to apply.
func (u update[T]) isEmpty() bool { return len(u.ChangedFields) == 0 }

// decodeInsert validates the payload against the schema that has T's name.
func decodeInsert[T any](c *change) (T, error) { return contract.Decode[T](c.payload) }

// decodeUpdate validates the changed fields against the schema that has T's name. It resolves no conflicts.
func decodeUpdate[T any](c *change) (update[T], error) {
	payload, err := contract.Decode[openapi.UpdatePayload](c.payload)
	if err != nil {
		return update[T]{}, err
	}
	return decodeChangedFields[T](payload)
}

// resolveUpdate is decodeUpdate without the fields that lose to a later edit of the stored record, or that already
// have their new value. It adds the conflicts to c. The fields of each group win or lose together.
func resolveUpdate[T any](ctx context.Context, c *change, recordType database.RecordType, groups ...fieldGroup) (update[T], error) {
	requested, err := decodeUpdate[T](c)
	if err != nil {
		return update[T]{}, err
	}
	return resolveDecodedUpdate(ctx, c, recordType, requested, groups)
}

func resolveDecodedUpdate[T any](
	ctx context.Context, c *change, recordType database.RecordType, requested update[T], groups []fieldGroup,
) (update[T], error) {
	rowJSON, err := c.tx.GetRowJSON(ctx, recordType, requested.ID)
	if err != nil {
		return update[T]{}, err
	}
	return resolveAgainstRow(c, rowJSON, requested, groups)
}

func resolveAgainstRow[T any](c *change, rowJSON []byte, requested update[T], groups []fieldGroup) (update[T], error) {
	payload := requested.UpdatePayload
	var err error
	if payload.ChangedFields, err = c.resolveConflicts(rowJSON, payload, groups); err != nil {
		return update[T]{}, err
	}
	if reflect.DeepEqual(payload.ChangedFields, requested.ChangedFields) {
		return requested, nil
	}
	return decodeChangedFields[T](payload)
}

func decodeChangedFields[T any](payload openapi.UpdatePayload) (update[T], error) {
	encoded, err := json.Marshal(payload.ChangedFields)
	if err != nil {
		return update[T]{}, fmt.Errorf("encode changed fields of record %s: %w", payload.ID, err)
	}
	values, err := contract.Decode[T](encoded)
	return update[T]{UpdatePayload: payload, values: values}, err
}

// applyDelete passes the payload's id to deleteRecord. A record that is already gone counts as deleted.
func applyDelete(ctx context.Context, c *change, deleteRecord func(context.Context, *database.Tx, uuid.UUID) error) error {
	payload, err := contract.Decode[openapi.DeletePayload](c.payload)
	if err != nil {
		return err
	}
	if err := deleteRecord(ctx, c.tx, payload.ID); !apperror.HasCode(err, apperror.CodeNotFound) {
		return err
	}
	return nil
}

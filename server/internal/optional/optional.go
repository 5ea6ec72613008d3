// Package optional reads the optional and nullable fields of generated request types.
package optional

import "github.com/oapi-codegen/nullable"

// GetOr returns *value, or fallback when the field is absent.
func GetOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// ToPointer returns nil when the field is absent or null.
func ToPointer[T any](value nullable.Nullable[T]) *T {
	if !value.IsSpecified() || value.IsNull() {
		return nil
	}
	return new(value.MustGet())
}

// Package fields normalises input values and copies the ones that a request sent onto a record.
package fields

import (
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"tallyvan/internal/apperror"
)

const maxEmailLength = 254

// GetOr returns *value, or fallback for nil.
func GetOr[T any](value *T, fallback T) T {
	Assign(&fallback, value)
	return fallback
}

// GetOrZero returns *value, or the zero value for nil.
func GetOrZero[T any](value *T) T {
	var zero T
	return GetOr(value, zero)
}

// GetOrNewID returns the id that the caller supplied, or a new one.
func GetOrNewID(id *uuid.UUID) uuid.UUID {
	if id == nil {
		return uuid.New()
	}
	return *id
}

// GetPastTime returns *value, or now when value is nil or in the future.
func GetPastTime(value *time.Time, now time.Time) time.Time {
	if value == nil || value.After(now) {
		return now
	}
	return value.Truncate(time.Millisecond)
}

// ToPointer returns nil for a value that is null or was not sent.
func ToPointer[T any](value nullable.Nullable[T]) *T {
	if result, err := value.Get(); err == nil {
		return &result
	}
	return nil
}

// ToNullable returns an explicit null for nil.
func ToNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// Assign sets *target to *value unless value is nil.
func Assign[T any](target *T, value *T) {
	if value != nil {
		*target = *value
	}
}

// AssignNullable sets *target to the value or to nil, unless the value was not sent.
func AssignNullable[T any](target **T, value nullable.Nullable[T]) {
	if value.IsSpecified() {
		*target = ToPointer(value)
	}
}

// AssignTrimmed is Assign without surrounding white space.
func AssignTrimmed(target *string, value *string) {
	if value != nil {
		*target = strings.TrimSpace(*value)
	}
}

// AssignOptionalText is AssignNullable without surrounding white space. A blank value becomes nil.
func AssignOptionalText(target **string, value nullable.Nullable[string]) {
	if !value.IsSpecified() {
		return
	}
	*target = nil
	if text := strings.TrimSpace(GetOrZero(ToPointer(value))); text != "" {
		*target = &text
	}
}

// IsEqual reports whether both pointers are nil or both point to equal values.
func IsEqual[T comparable](left, right *T) bool {
	if left == nil || right == nil {
		return left == right
	}
	return *left == *right
}

// NormaliseList trims each entry and drops blank entries and case-insensitive repeats. It never returns nil.
func NormaliseList(entries []string) []string {
	result := make([]string, 0, len(entries))
	seenKeys := map[string]bool{"": true}
	for _, entry := range entries {
		entry = strings.TrimSpace(entry)
		if key := strings.ToLower(entry); !seenKeys[key] {
			seenKeys[key] = true
			result = append(result, entry)
		}
	}
	return result
}

// NormaliseEmail returns the form in which a login's email is stored and compared.
func NormaliseEmail(email string) string { return strings.ToLower(strings.TrimSpace(email)) }

// IsEmail reports whether value is one bare address, without a display name.
func IsEmail(value string) bool {
	address, err := mail.ParseAddress(value)
	return err == nil && address.Address == value && len(value) <= maxEmailLength
}

// Coordinates points to the lat and lng of a record.
type Coordinates struct {
	Lat, Lng **float64
}

// Assign sets the coordinates that were sent. A changed address clears the stored ones first.
func (c Coordinates) Assign(lat, lng nullable.Nullable[float64], hasAddressChanged bool) error {
	if hasAddressChanged {
		*c.Lat, *c.Lng = nil, nil
	}
	AssignNullable(c.Lat, lat)
	AssignNullable(c.Lng, lng)
	if (*c.Lat == nil) != (*c.Lng == nil) {
		return apperror.NewValidation("lat", "A location needs both a latitude and a longitude.")
	}
	return nil
}

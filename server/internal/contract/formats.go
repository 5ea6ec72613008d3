package contract

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"tallyvan/internal/fields"
)

const (
	minYear = 1900
	maxYear = 2999
)

func defineFormats() {
	for name, validate := range map[string]func(string) error{
		"uuid":      uuid.Validate,
		"email":     validateEmail,
		"date":      func(value string) error { return validateTime(time.DateOnly, value) },
		"date-time": func(value string) error { return validateTime(time.RFC3339, value) },
	} {
		openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(validate))
	}
}

// validateEmail accepts a blank value, which the services store as null.
func validateEmail(value string) error {
	if trimmed := strings.TrimSpace(value); trimmed != "" && !fields.IsEmail(trimmed) {
		return errors.New("value is not a bare email address")
	}
	return nil
}

func validateTime(layout, value string) error {
	parsed, err := time.Parse(layout, value)
	if err != nil {
		return err
	}
	if parsed = parsed.UTC(); parsed.Year() < minYear || parsed.Year() > maxYear {
		return fmt.Errorf("year %d is outside %d to %d", parsed.Year(), minYear, maxYear)
	}
	return nil
}

package contract

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"reflect"
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"tallyvan/internal/apperror"
	"tallyvan/internal/jsondecimal"
)

const maxEchoedNameLength = 64

var (
	wordBoundaryPattern = regexp.MustCompile(`([a-z])([A-Z])`)
	unitSuffixPattern   = regexp.MustCompile(`(Cents|Id)$`)
	problemByFormat     = map[string]string{
		"email":     "must be a valid email address",
		"date":      "must be a valid date",
		"date-time": "must be a valid date and time",
	}
)

// DescribeDecodeError words an error of encoding/json about a value that the schema accepted.
func DescribeDecodeError(err error) error {
	typeError, ok := errors.AsType[*json.UnmarshalTypeError](err)
	if !ok {
		return errMalformedJSON
	}
	problem := "isn't valid"
	if typeError.Type == reflect.TypeFor[jsondecimal.Decimal]() {
		problem = "can have at most 3 decimal places"
	}
	return newFieldError(strings.Split(typeError.Field, "."), nil, problem)
}

// DescribeParameterError words an error of openapi3filter about a path or query parameter.
func DescribeParameterError(err error) error {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok || requestError.Parameter == nil {
		return newFieldError(nil, nil, "isn't valid")
	}
	return describeSchemaError(requestError.Err, []string{requestError.Parameter.Name})
}

// NewParameterError refuses a path or query parameter that could not be parsed.
func NewParameterError(name string) error {
	return newFieldError([]string{name}, nil, "is missing or isn't valid")
}

func describeSchemaError(err error, path []string) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return newFieldError(path, nil, "isn't valid")
	}
	path = append(path, schemaError.JSONPointer()...)
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "allOf":
		return describeSchemaError(schemaError.Origin, path)
	case "properties":
		name := findUnknownProperty(schemaError)
		return apperror.NewValidation(strings.Join(append(path, name), "."), fmt.Sprintf("The server doesn't know the field %q.", name))
	case "required":
		if property := schema.Properties[path[len(path)-1]]; property != nil {
			schema = property.Value
		}
	}
	if len(path) > 0 && strings.HasSuffix(path[len(path)-1], "Cents") {
		return newFieldError(path, schema, describeAmountProblem(schemaError))
	}
	return newFieldError(path, schema, describeProblem(schemaError))
}

// describeAmountProblem names no bound, because a user would read minor units as whole ones.
func describeAmountProblem(schemaError *openapi3.SchemaError) string {
	switch {
	case schemaError.SchemaField == "maximum":
		return "is too large"
	case schemaError.SchemaField != "minimum":
		return describeProblem(schemaError)
	case *schemaError.Schema.Min > 0:
		return "must be more than zero"
	default:
		return "can't be negative"
	}
}

func describeProblem(schemaError *openapi3.SchemaError) string {
	schema := schemaError.Schema
	printer := message.NewPrinter(language.English)
	switch schemaError.SchemaField {
	case "required", "nullable":
		return "is required"
	case "minLength":
		if schema.MinLength == 1 {
			return "is required"
		}
		return printer.Sprintf("must have at least %d characters", schema.MinLength)
	case "maxLength":
		return printer.Sprintf("can have at most %d characters", *schema.MaxLength)
	case "maxItems":
		return printer.Sprintf("can have at most %d entries", *schema.MaxItems)
	case "minimum":
		return printer.Sprintf("must be at least %v", number.Decimal(*schema.Min))
	case "maximum":
		return printer.Sprintf("must be at most %v", number.Decimal(*schema.Max))
	case "type":
		if schema.Type.Is(openapi3.TypeInteger) {
			return "must be a whole number"
		}
	case "format":
		if problem, exists := problemByFormat[schema.Format]; exists {
			return problem
		}
	}
	return "isn't valid"
}

func findUnknownProperty(schemaError *openapi3.SchemaError) string {
	object, _ := schemaError.Value.(map[string]any)
	for _, name := range slices.Sorted(maps.Keys(object)) {
		if schemaError.Schema.Properties[name] == nil {
			return fmt.Sprintf("%.*s", maxEchoedNameLength, name)
		}
	}
	return ""
}

func newFieldError(path []string, schema *openapi3.Schema, problem string) error {
	return apperror.NewValidation(strings.Join(path, "."), buildLabel(path, schema)+" "+problem+".")
}

// buildLabel returns the schema's title, or else the last property name as words: "unitPriceCents" gives "Unit price".
func buildLabel(path []string, schema *openapi3.Schema) string {
	if schema != nil && schema.Title != "" {
		return schema.Title
	}
	for _, name := range slices.Backward(path) {
		if strings.Trim(name, "0123456789") != "" {
			words := strings.ToLower(wordBoundaryPattern.ReplaceAllString(unitSuffixPattern.ReplaceAllString(name, ""), "$1 $2"))
			return strings.ToUpper(words[:1]) + words[1:]
		}
	}
	return "The request"
}

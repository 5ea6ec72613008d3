// Package contract validates requests against server/openapi.yaml and words the refusals for users.
package contract

import (
	"bytes"
	"encoding/json"
	"fmt"
	"reflect"
	"strconv"
	"strings"
	"sync"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"tallyvan"
	"tallyvan/internal/apperror"
)

var errMalformedJSON = apperror.NewValidation("", "The request is not valid JSON.")

// getDocument panics on an invalid contract, which is embedded and so fails every test first.
var getDocument = sync.OnceValue(func() *openapi3.T {
	defineFormats()
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(tallyvan.OpenAPIDocument)
	if err != nil {
		panic(fmt.Errorf("load openapi.yaml: %w", err))
	}
	if err := document.Validate(loader.Context); err != nil {
		panic(fmt.Errorf("validate openapi.yaml: %w", err))
	}
	return document
})

// ListRoutes returns every operation, keyed by its http.ServeMux pattern such as "GET /jobs/{id}".
func ListRoutes() map[string]*routers.Route {
	document := getDocument()
	routes := map[string]*routers.Route{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+path] = &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return routes
}

// Decode validates data against the schema that has T's name, then decodes it. T is a type of package openapi.
func Decode[T any](data []byte) (T, error) {
	var value T
	schemaName := reflect.TypeFor[T]().Name()
	schema, exists := getDocument().Components.Schemas[schemaName]
	if !exists {
		return value, fmt.Errorf("the contract has no schema named %s", schemaName)
	}
	if err := ValidateJSON(schema.Value, data); err != nil {
		return value, err
	}
	if err := json.Unmarshal(data, &value); err != nil {
		return value, DescribeDecodeError(err)
	}
	return value, nil
}

// Validate applies the contract's limits to a value that did not arrive as JSON, such as a website form.
func Validate[T any](value T) error {
	data, err := json.Marshal(value)
	if err != nil {
		return fmt.Errorf("encode %T for validation: %w", value, err)
	}
	_, err = Decode[T](data)
	return err
}

// ValidateJSON returns a validation error unless data is JSON that satisfies schema and that PostgreSQL can store.
func ValidateJSON(schema *openapi3.Schema, data []byte) error {
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.UseNumber()
	var value any
	if !utf8.Valid(data) || decoder.Decode(&value) != nil || len(bytes.TrimSpace(data[decoder.InputOffset():])) > 0 {
		return errMalformedJSON
	}
	if err := schema.VisitJSON(value, openapi3.VisitAsRequest()); err != nil {
		return describeSchemaError(err, nil)
	}
	if bytes.Contains(data, []byte(`\u0000`)) {
		return rejectNUL(&openapi3.SchemaRef{Value: schema}, value, nil)
	}
	return nil
}

// rejectNUL skips a value whose schema has no type, because such a value is validated separately.
func rejectNUL(schema *openapi3.SchemaRef, value any, path []string) error {
	if schema == nil {
		schema = openapi3.NewSchemaRef("", openapi3.NewStringSchema())
	}
	if schema.Value.Type == nil && len(schema.Value.AllOf) == 0 {
		return nil
	}
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return newFieldError(path, schema.Value, "contains a character that can't be saved")
		}
	case []any:
		for index, item := range value {
			if err := rejectNUL(schema.Value.Items, item, append(path, strconv.Itoa(index))); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, property := range value {
			if err := rejectNUL(schema.Value.Properties[name], property, append(path, name)); err != nil {
				return err
			}
		}
	}
	return nil
}

// Package jsondocument passes JSON that PostgreSQL built to a response without decoding it.
package jsondocument

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
)

var comma = []byte(",")

// Document is one record's JSON. It embeds its bytes so that the generated response types, which are
// defined from it, keep the MarshalJSON method.
type Document struct {
	json.RawMessage
}

// New wraps encoded JSON.
func New(data []byte) Document { return Document{RawMessage: data} }

// NewList wraps each row. It never returns nil, which would be encoded as null.
func NewList(rows [][]byte) []Document {
	documents := make([]Document, len(rows))
	for index, row := range rows {
		documents[index] = New(row)
	}
	return documents
}

// EncodeObject returns the JSON object of valuesByName, whose keys must need no escaping.
// It copies a Document or a []Document without the validation that json.Marshal would repeat.
func EncodeObject(valuesByName map[string]any) ([]byte, error) {
	parts := [][]byte{[]byte("{")}
	for index, name := range slices.Sorted(maps.Keys(valuesByName)) {
		if index > 0 {
			parts = append(parts, comma)
		}
		parts = append(parts, []byte(`"`+name+`":`))
		switch value := valuesByName[name].(type) {
		case Document:
			parts = append(parts, value.RawMessage)
		case []Document:
			parts = appendList(parts, value)
		default:
			encoded, err := json.Marshal(value)
			if err != nil {
				return nil, fmt.Errorf("encode field %s: %w", name, err)
			}
			parts = append(parts, encoded)
		}
	}
	return bytes.Join(append(parts, []byte("}")), nil), nil
}

func appendList(parts [][]byte, documents []Document) [][]byte {
	parts = append(parts, []byte("["))
	for index, document := range documents {
		if index > 0 {
			parts = append(parts, comma)
		}
		parts = append(parts, document.RawMessage)
	}
	return append(parts, []byte("]"))
}

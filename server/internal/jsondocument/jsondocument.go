// Package jsondocument passes JSON that PostgreSQL built to a response without decoding it.
package jsondocument

import "encoding/json"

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

// Package paging implements the keyset cursors of the list routes, which return the newest record first.
package paging

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/fields"
	"tallyvan/internal/jsondocument"
)

const (
	defaultPageSize = 50
	// The last microsecond of the year 9999, which is also above every document number.
	maxPosition = 253402300799999999
)

// Page is the body of a list response.
type Page struct {
	Items      []jsondocument.Document `json:"items"`
	NextCursor *string                 `json:"nextCursor"`
}

// Request holds the query arguments of one page: the rows with (position, id) below (BeforePosition, BeforeID).
type Request struct {
	BeforePosition int64
	BeforeID       uuid.UUID
	// RowLimit is one more than the page size; the extra row shows that another page exists.
	RowLimit int32
}

// Row is the shape of a list query's row. Position is a number, or a time in Unix microseconds.
type Row = struct {
	Position int64
	ID       uuid.UUID
	Document []byte
}

// ParseRequest reads the cursor and limit parameters, either of which may be nil.
func ParseRequest(cursor *string, limit *int32) (Request, error) {
	request := Request{BeforePosition: maxPosition, RowLimit: cmp.Or(fields.GetOrZero(limit), defaultPageSize) + 1}
	if cursor == nil {
		return request, nil
	}
	positionText, idText, _ := strings.Cut(*cursor, "_")
	position, positionErr := strconv.ParseInt(positionText, 10, 64)
	id, idErr := uuid.Parse(idText)
	if positionErr != nil || idErr != nil || position > maxPosition || position < (time.Time{}).UnixMicro() {
		return Request{}, apperror.NewValidation("cursor", "That page link isn't valid. Load the list again.")
	}
	request.BeforePosition, request.BeforeID = position, id
	return request, nil
}

// BuildPage turns the rows of a query that was limited to request.RowLimit into a page.
func BuildPage[R ~Row](request Request, rows []R) Page {
	page := Page{Items: make([]jsondocument.Document, 0, len(rows))}
	if len(rows) == int(request.RowLimit) {
		rows = rows[:len(rows)-1]
		last := Row(rows[len(rows)-1])
		page.NextCursor = new(fmt.Sprintf("%d_%s", last.Position, last.ID))
	}
	for _, row := range rows {
		page.Items = append(page.Items, jsondocument.New(Row(row).Document))
	}
	return page
}

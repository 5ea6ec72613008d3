package importer

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"tallyvan/internal/apperror"
	"tallyvan/internal/spreadsheet"
)

const (
	// rowsPerChunk bounds how many parsed rows exist beside the plan.
	rowsPerChunk      = 5000
	maxFooterRowCount = 2
)

// footerPattern matches the total or the timestamp that ends a report, such as QuickBooks' contact list.
var footerPattern = regexp.MustCompile(`(?i)^(?:(?:grand )?totals?\b[\d\s:.,]*(?:rows|clients|customers)?$|.*\b\d{4},? \d\d?:\d\d\b)`)

// RemarkKind is what happened to the row of a Remark.
type RemarkKind string

// The kinds of remark.
const (
	RemarkSkipped   RemarkKind = "skipped"
	RemarkDuplicate RemarkKind = "duplicate"
	RemarkWarning   RemarkKind = "warning"
)

// Remark explains why a row was not imported as it stands.
type Remark struct {
	Line    int        `json:"line"`
	Kind    RemarkKind `json:"kind"`
	Message string     `json:"message"`
}

// Remarks are in line order.
type Remarks []Remark

// Filter returns the remarks of kind.
func (remarks Remarks) Filter(kind RemarkKind) Remarks {
	return slices.DeleteFunc(slices.Clone(remarks), func(remark Remark) bool { return remark.Kind != kind })
}

// Plan is what importing a file would do. An import only adds clients; it never changes an existing one.
type Plan struct {
	Clients []Client
	Remarks Remarks
}

type planBuilder struct {
	Plan
	file                *File
	country             string
	index               clientIndex
	positionsBySourceID map[string]int
}

// buildPlan reads the clients in file, joins the rows of one client, and leaves out existingClients, whose sourceID is
// their id. country is the ISO 3166 code under which phone numbers are compared.
func buildPlan(file *File, existingClients []Client, country string) (Plan, error) {
	if !file.Mapping.hasAnyField(fieldName, fieldFirstName, fieldLastName, fieldCompany, fieldContact) {
		return Plan{}, apperror.NewValidation("mapping", "No column is set as the client's name. "+
			"Choose one, or give that column the heading Name.")
	}
	builder := planBuilder{file: file, country: country, positionsBySourceID: map[string]int{}}
	builder.Clients = make([]Client, 0, len(file.Rows))
	builder.index = newClientIndex(&builder.Clients, country)
	remainingRowCount := len(file.Rows)
	for rows := range slices.Chunk(file.Rows, rowsPerChunk) {
		parsedRows, err := parseRows(file, rows, country)
		if err != nil {
			return Plan{}, err
		}
		for index, row := range rows {
			reason := builder.checkShape(row, remainingRowCount <= maxFooterRowCount)
			if reason == "" {
				reason = builder.addRow(parsedRows[index])
			}
			if reason != "" {
				builder.addRemark(row.Line, RemarkSkipped, reason)
			}
			remainingRowCount--
		}
	}
	builder.removeExistingClients(existingClients)
	for index, client := range builder.Clients {
		builder.Clients[index] = addContactNotes(client)
	}
	slices.SortStableFunc(builder.Remarks, func(first, second Remark) int { return cmp.Compare(first.Line, second.Line) })
	return builder.Plan, nil
}

func (builder *planBuilder) addRemark(line int, kind RemarkKind, message string) {
	builder.Remarks = append(builder.Remarks, Remark{Line: line, Kind: kind, Message: message})
}

// addRow returns why row is skipped, or "".
func (builder *planBuilder) addRow(row parsedRow) string {
	client, reason := row.client, row.invalidReason
	position, isKnown := builder.findEarlierClient(client)
	if isKnown {
		client = mergeClients(builder.Clients[position], client, builder.country)
		reason = getInvalidReason(addContactNotes(client))
	}
	if reason != "" {
		return reason
	}

	if isKnown {
		builder.Clients[position] = client
	} else {
		position = len(builder.Clients)
		builder.Clients = append(builder.Clients, client)
	}
	if sourceID := builder.getSourceID(client); sourceID != "" {
		builder.positionsBySourceID[sourceID] = position
	} else {
		builder.index.addClient(position)
	}
	for _, warning := range row.warnings {
		builder.addRemark(row.client.Line, RemarkWarning, warning)
	}
	return ""
}

func (builder *planBuilder) checkShape(row spreadsheet.Row, canBeFooter bool) string {
	headers := builder.file.Headers
	isHeader := func(cell, header string) bool { return strings.EqualFold(strings.TrimSpace(cell), header) }
	switch {
	case len(row.Cells) > len(headers) && countValues(row.Cells[len(headers):]) > 0:
		return "This row has more cells than there are headings. Put quotation marks around text that holds the separator."
	case slices.EqualFunc(row.Cells, headers, isHeader):
		return "This row repeats the headings."
	case builder.file.Source == sourceTallyvan:
		return ""
	case !slices.ContainsFunc(row.Cells, func(cell string) bool { return normaliseText(cell) != "" }):
		return "This row has no letters or digits."
	case canBeFooter && isFooter(row):
		return "This row is the report's footer."
	default:
		return ""
	}
}

func isFooter(row spreadsheet.Row) bool {
	return footerPattern.MatchString(collapseSpaces(strings.Join(row.Cells, " "))) &&
		(countValues(row.Cells) == 1 || strings.Contains(strings.ToLower(row.Cells[0]), "total"))
}

// getSourceID returns the key under which the source lists the rows of client, or "" when it has none. The name is part
// of the key, because a hand-made sheet may repeat a number by mistake.
func (builder *planBuilder) getSourceID(client Client) string {
	if client.sourceID == "" {
		return ""
	}
	sourceID := client.sourceID
	if builder.file.Source == sourceJobber {
		// Jobber writes one row per property, with the id <client>_<property>.
		sourceID, _, _ = strings.Cut(sourceID, "_")
	}
	return sourceID + "\x00" + getNameKey(client.Name)
}

func (builder *planBuilder) findEarlierClient(client Client) (position int, isFound bool) {
	if sourceID := builder.getSourceID(client); sourceID != "" {
		position, isFound = builder.positionsBySourceID[sourceID]
		return position, isFound
	}
	return builder.index.findClient(client)
}

func (builder *planBuilder) removeExistingClients(existingClients []Client) {
	index, positionsByID := newClientIndex(&existingClients, builder.country), map[string]int{}
	for position, client := range existingClients {
		positionsByID[client.sourceID] = position
		index.addClient(position)
	}

	builder.Clients = slices.DeleteFunc(builder.Clients, func(client Client) bool {
		position, isFound := positionsByID[client.sourceID]
		if !isFound {
			position, isFound = index.findClient(client)
		}
		if isFound {
			builder.addRemark(client.Line, RemarkDuplicate, fmt.Sprintf("%s is already a client.", existingClients[position].Name))
		}
		return isFound
	})
}

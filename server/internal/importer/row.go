package importer

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"tallyvan/internal/spreadsheet"
)

var (
	tagSeparatorPattern = regexp.MustCompile(`:::|[;,\n]`)
	// missingValuePattern matches what people and programs write in place of a value.
	missingValuePattern = regexp.MustCompile(`^(?i:#?n/a|null|[-–—?]+)$`)
	trueValues          = []string{"true", "yes", "y", "1", "x", "t", "exempt"}
	falseValues         = []string{"false", "no", "n", "0", "f", "not active"}
)

// Client is a client as read from a file.
type Client struct {
	// Line is the first line of the file that describes the client.
	Line        int      `json:"line"`
	Name        string   `json:"name"`
	Phone       string   `json:"phone,omitempty"`
	Email       string   `json:"email,omitempty"`
	Tags        []string `json:"tags,omitempty"`
	Notes       string   `json:"notes,omitempty"`
	IsArchived  bool     `json:"archived,omitempty"`
	IsTaxExempt bool     `json:"taxExempt,omitempty"`
	// Addresses has the primary address first.
	Addresses []Address `json:"addresses,omitempty"`

	sourceID string
	// otherPhones and otherEmails have no field of their own; addContactNotes appends them to Notes.
	otherPhones []string
	otherEmails []string
}

// rowReader converts one row. A Tallyvan export is read verbatim, so that it imports back unchanged.
type rowReader struct {
	file     *File
	row      spreadsheet.Row
	country  string
	values   map[Target][]string
	notes    []string
	warnings []string
}

// readClient returns the client in row, and a warning for each value that could not be used as intended.
func readClient(file *File, row spreadsheet.Row, country string) (Client, []string) {
	reader := &rowReader{file: file, row: row, country: country, values: map[Target][]string{}}
	reader.collectValues()

	client := Client{Line: row.Line, sourceID: reader.getFirstValue(fieldSourceID)}
	client.Name = reader.readName()
	client.Phone, client.otherPhones = splitFirst(reader.readPhones())
	client.Email, client.otherEmails = splitFirst(reader.readEmails())
	client.Addresses = reader.readAddresses(client.Name)
	client.Tags = reader.readTags()
	client.IsTaxExempt = reader.readFlag(fieldTaxExempt, false)
	client.IsArchived = reader.readFlag(fieldArchived, false) || !reader.readFlag(fieldActive, true)
	client.Notes = strings.Join(append(reader.values[Target(fieldNotes)], reader.notes...), "\n")
	return client, reader.warnings
}

func splitFirst(items []string) (string, []string) {
	if len(items) == 0 {
		return "", nil
	}
	return items[0], items[1:]
}

func (reader *rowReader) isVerbatim() bool {
	return reader.file.Source == sourceTallyvan
}

func (reader *rowReader) collectValues() {
	for _, index := range reader.file.columnOrder {
		target, value := reader.file.Mapping[index], reader.row.GetCell(index)
		if target == targetIgnored || value == "" {
			continue
		}
		if !reader.isVerbatim() {
			value = missingValuePattern.ReplaceAllString(strings.TrimSpace(norm.NFC.String(value)), "")
		}
		if target == Target(fieldLabeledNote) {
			reader.addNote(reader.file.GetColumnName(index), value)
		} else if value != "" {
			reader.values[target] = append(reader.values[target], value)
		}
	}
}

func (reader *rowReader) getFirstValue(field field) string {
	return cmp.Or(reader.values[Target(field)]...)
}

func (reader *rowReader) addNote(label, value string) {
	if value != "" {
		reader.notes = appendUnique(reader.notes, label+": "+value)
	}
}

// keepInNotes moves a value that its field cannot hold to the notes, and tells the user why.
func (reader *rowReader) keepInNotes(label, value, reason string) {
	reader.addNote(label, value)
	reader.warnings = append(reader.warnings, fmt.Sprintf("“%.60s” %s, so it's kept in the notes.", value, reason))
}

func (reader *rowReader) readName() string {
	personName := joinNonEmpty(" ", reader.getFirstValue(fieldFirstName), reader.getFirstValue(fieldMiddleName),
		reader.getFirstValue(fieldLastName))
	company, contact := reader.getFirstValue(fieldCompany), reader.getFirstValue(fieldContact)
	displayName, otherNames := splitFirst(reader.values[Target(fieldName)])
	name := cmp.Or(displayName, personName, company, contact)
	if reader.isVerbatim() {
		return name
	}

	if company != "" && !containsAllWords(name, company) {
		reader.addNote("Company", company)
	}
	for _, otherName := range append(otherNames, personName, contact) {
		if otherName != "" && otherName != name && !containsAllWords(name, otherName) {
			reader.addNote("Contact", otherName)
		}
	}
	return collapseSpaces(name)
}

func (reader *rowReader) readTags() []string {
	var tags []string
	for _, value := range reader.values[Target(fieldTags)] {
		if reader.isVerbatim() {
			tags = appendUnique(tags, spreadsheet.SplitList(value)...)
			continue
		}
		for _, tag := range tagSeparatorPattern.Split(value, maxListLength) {
			// Google marks its own groups, such as "* myContacts", with an asterisk.
			if tag = collapseSpaces(tag); !strings.HasPrefix(tag, "* ") {
				tags = appendUnique(tags, tag)
			}
		}
	}
	return tags
}

func (reader *rowReader) readFlag(flagField field, defaultValue bool) bool {
	value := reader.getFirstValue(flagField)
	switch text := normaliseText(value); {
	case value == "":
		return defaultValue
	case text == "active" || text == "inactive" || text == "archived":
		return (text == "active") == (flagField == fieldActive)
	case slices.Contains(trueValues, text):
		return true
	case slices.Contains(falseValues, text):
		return false
	default:
		columnName := reader.file.GetColumnName(slices.Index(reader.file.Mapping, Target(flagField)))
		reader.keepInNotes(columnName, value, "under "+columnName+" isn't yes or no")
		return defaultValue
	}
}

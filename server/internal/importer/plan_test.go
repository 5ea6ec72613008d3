package importer

import (
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/spreadsheet"
)

func readTestFile(t testing.TB, fileName string) string {
	t.Helper()
	content, err := os.ReadFile("testdata/" + fileName) //nolint:gosec // fileName is a constant of the test.
	require.NoError(t, err)
	return string(content)
}

func parseText(t testing.TB, content string) *File {
	t.Helper()
	file, err := ParseFile([]byte(content), spreadsheet.DefaultEncoding)
	require.NoError(t, err)
	return file
}

func planText(t testing.TB, content string, existingClients ...Client) Plan {
	t.Helper()
	plan, err := buildPlan(parseText(t, content), existingClients, "US")
	require.NoError(t, err)
	return plan
}

// listClientValues returns the clients without what depends on the file's layout.
func listClientValues(plan Plan) []Client {
	var clients []Client
	for _, client := range plan.Clients {
		client.Line, client.sourceID = 0, ""
		clients = append(clients, client)
	}
	return clients
}

var sampleFiles = map[string]struct {
	source       Source
	clients      []Client
	skippedLines []int
}{
	"jobber.csv": {source: sourceJobber, clients: []Client{
		{
			Name: "Ana Núñez", Phone: "937-555-0177", Email: "ana@example.com", Tags: []string{"landlord", "priority"},
			Notes: "Other phone: 937-555-0178",
			Addresses: []Address{
				{Text: "12 Elm St, Dayton, OH 45402"},
				{Label: "Rental", Text: "80 Pine Ave, Unit 2, Dayton, OH 45403"},
			},
		},
		{Name: "Lakeside Dental", Phone: "(937) 555-0110", IsArchived: true, Addresses: []Address{{Text: "12 Mill St, Dayton, OH 45404"}}},
	}},
	"housecall-pro.csv": {source: sourceHousecallPro, clients: []Client{
		{
			Name: "Lee Park", Phone: "2015550131", Email: "lee@example.com", Notes: "Dog in yard.\nCall first.",
			Addresses: []Address{
				{Text: "5 Oak Ct, Hackensack, NJ 07601", AccessNotes: "Gate 4410"},
				{Text: "9 Bay Rd, Teaneck, NJ 07666"},
			},
		},
		{Name: "Lee Park", Phone: "2015550199"},
	}},
	"google-contacts.csv": {source: sourceGoogle, clients: []Client{
		{
			Name: "Hường Trần", Phone: "+1 937-555-0142", Email: "huong@example.com", Tags: []string{"Customers"},
			Notes: "Other phone: +1 937-555-0143", Addresses: []Address{{Text: "3 Birch Ln, Dayton, OH 45402"}},
		},
		{Name: "Harbor Apartments", Phone: "937-555-0150"},
	}},
	"spreadsheet.csv": {source: sourceSpreadsheet, skippedLines: []int{7}, clients: []Client{
		{Name: "Sauvé, Émile", Phone: "937 555 0161", Email: "Emile@Example.com", Addresses: []Address{{Text: "58 Canal St, Dayton"}}},
		{Name: "=1+2", Phone: "937 555 0162"},
	}},
	"quickbooks-online.csv": {source: sourceQuickBooks, skippedLines: []int{12}, clients: []Client{
		{
			Name: "Amber's Bakery", Phone: "(937) 555-0120", Email: "amber@example.com",
			Notes: "Contact: Amber Cole\nOther phone: (937) 555-0122",
			Addresses: []Address{
				{Label: "Shipping", Text: "7 Market St, Dayton OH 45402"},
				{Label: "Billing", Text: "PO Box 12, Dayton OH 45401"},
			},
		},
		{Name: "Omar Haddad", Phone: "(937) 555-0123", Addresses: []Address{{Label: "Shipping", Text: "41 Vine St Dayton OH 45404"}}},
	}},
	"quickbooks-desktop.csv": {source: sourceQuickBooks, clients: []Client{
		{
			Name: "Baker, Chris", Phone: "937-555-0130", Email: "chris@example.com",
			Addresses: []Address{{Label: "Billing", Text: "8 Hill Rd, Dayton, OH 45402"}},
		},
		{Name: "Corner Cafe", Phone: "937-555-0132", IsArchived: true},
	}},
	"outlook-contacts.csv": {source: sourceOutlook, clients: []Client{{
		Name: "Nina Castellanos", Phone: "937-555-0141", Email: "nina@example.com", Tags: []string{"VIP", "Boiler"},
		Notes: "Prefers mornings\nCompany: Castellanos Law\nOther phone: 937-555-0140\nOther email: office@example.com",
		Addresses: []Address{
			{Label: "Home", Text: "22 Ash Way, Kettering, OH 45429, United States"},
			{Label: "Business", Text: "1 Court Sq, Dayton, OH 45402, United States"},
		},
	}}},
}

func TestSampleFilesGiveExpectedClients(t *testing.T) {
	for fileName, expected := range sampleFiles {
		t.Run(fileName, func(t *testing.T) {
			content := readTestFile(t, fileName)

			plan := planText(t, content)

			assert.Equal(t, expected.source, parseText(t, content).Source)
			assert.Equal(t, expected.clients, listClientValues(plan))
			var skippedLines []int
			for _, remark := range plan.Remarks {
				skippedLines = append(skippedLines, remark.Line)
			}
			assert.Equal(t, expected.skippedLines, skippedLines)
		})
	}
}

func TestHandMadeRowGivesClient(t *testing.T) {
	lat, lng := 39.76, -84.19
	for name, testCase := range map[string]struct {
		content  string
		expected Client
	}{
		"name beside surname": {"Name,Surname\nAna,Ruiz", Client{Name: "Ana Ruiz"}},
		"joined header words": {"firstName,LAST_NAME,Phone #\nAna,Ruiz,9375550100.0", Client{Name: "Ana Ruiz", Phone: "9375550100"}},
		"placeholder values":  {"Name,Email,Phone\nAna,N/A,-", Client{Name: "Ana"}},
		"same phone twice":    {"Name,Phone,Cell\nAna,937-555-0100,+1 (937) 555 0100", Client{Name: "Ana", Phone: "937-555-0100"}},
		"complete exponent":   {"Name,Phone\nAna,9.375550123E+09", Client{Name: "Ana", Phone: "9375550123"}},
		"full-width digits":   {"Name,Phone\nAna,９３７５５５０１２３", Client{Name: "Ana", Phone: "9375550123"}},
		"numbered columns out of order": {
			"Address_2 Street Line 1,Address_1 Street Line 2,Address_1 Street Line 1,Name\n9 Bay Rd,Unit 2,5 Oak Ct,Ana",
			Client{Name: "Ana", Addresses: []Address{{Text: "5 Oak Ct, Unit 2"}, {Text: "9 Bay Rd"}}},
		},
		"lost ZIP code zero": {
			"Name,Service Address,City,Zip\nAna,5 Oak Ct,Teaneck,7666",
			Client{Name: "Ana", Addresses: []Address{{Text: "5 Oak Ct, Teaneck, 07666"}}},
		},
		"decimal commas": {
			"Name;Address 1;Address 2;Lat;Lng\nAna;5 Oak Ct;Unit 2;39,76;-84,19",
			Client{Name: "Ana", Addresses: []Address{{Text: "5 Oak Ct, Unit 2", Lat: &lat, Lng: &lng}}},
		},
		"two rows of one client": {
			"Name,Phone,Address\nAna Ruiz,937-555-0100,5 Oak Ct\n\"RUIZ, ANA\",(937) 555-0100,9 Bay Rd",
			Client{Name: "Ana Ruiz", Phone: "937-555-0100", Addresses: []Address{{Text: "5 Oak Ct"}, {Text: "9 Bay Rd"}}},
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []Client{testCase.expected}, listClientValues(planText(t, testCase.content)))
		})
	}
}

func TestUnusableValueIsKeptInNotesWithWarning(t *testing.T) {
	for header, value := range map[string]string{
		"Email": "ana at example", "Phone": "9.37555E+09", "Mobile": "ask wife", "Archived": "maybe", "Latitude": "95",
	} {
		t.Run(header, func(t *testing.T) {
			plan := planText(t, fmt.Sprintf("Name,%s\nAna,%s", header, value))

			assert.Contains(t, plan.Clients[0].Notes, value)
			assert.Len(t, plan.Remarks.Filter(RemarkWarning), 1)
		})
	}
}

func TestBadRowIsSkippedByLine(t *testing.T) {
	for expectedText, row := range map[string]string{
		"no name":    ",5 Oak Ct",
		"200":        strings.Repeat("a", 201) + ",",
		"more cells": "Lee,5 Oak Ct, Teaneck",
		"repeats":    "NAME,Address",
		"footer":     "Total,2",
		"no letters": "=====,=====",
	} {
		t.Run(expectedText, func(t *testing.T) {
			plan := planText(t, "Name,Address\nAna,9 Bay Rd\n"+row)

			assert.Len(t, plan.Clients, 1)
			require.Len(t, plan.Remarks.Filter(RemarkSkipped), 1)
			assert.Equal(t, 3, plan.Remarks[0].Line)
			assert.Contains(t, plan.Remarks[0].Message, expectedText)
		})
	}
}

func TestDuplicateNeedsSameNameAndSharedContact(t *testing.T) {
	existingClient := Client{
		Name: "Émile Sauvé", Phone: "(937) 555-0161", Email: "emile@example.com",
		Addresses: []Address{{Text: "58 Canal St."}}, sourceID: "id",
	}
	for row, isDuplicate := range map[string]bool{
		"sauve emile,+19375550161,,":      true,
		"Emile Sauve,,EMILE@example.com,": true,
		"Emile Sauve,,,58 canal st":       true,
		"Emile Sauve,,,":                  true,
		"Emile Sauve,937-555-0999,,":      false,
		"Marie Sauve,937-555-0161,,":      false,
	} {
		plan := planText(t, "Name,Phone,Email,Address\n"+row, existingClient)

		assert.Equal(t, isDuplicate, len(plan.Remarks.Filter(RemarkDuplicate)) == 1, row)
		assert.Equal(t, isDuplicate, len(plan.Clients) == 0, row)
	}
}

func TestFileWithoutHeaderKeepsFirstRowAndNeedsMapping(t *testing.T) {
	file := parseText(t, "Ana;937-555-0100;Lennox\nLee;937-555-0101;\n")
	_, err := buildPlan(file, nil, "US")
	require.ErrorContains(t, err, "No column is set as the client's name")

	require.NoError(t, file.SetMapping([]string{"name", "phone", "labeledNote"}))
	plan, err := buildPlan(file, nil, "US")

	require.NoError(t, err)
	expectedClients := []Client{{Name: "Ana", Phone: "937-555-0100", Notes: "Column 3: Lennox"}, {Name: "Lee", Phone: "937-555-0101"}}
	assert.Equal(t, expectedClients, listClientValues(plan))
}

func TestSetMappingRefusesUnknownTargetsAndLengths(t *testing.T) {
	file := parseText(t, "Name,Phone\nAna,937-555-0100")

	assert.Error(t, file.SetMapping([]string{"name"}))
	assert.Error(t, file.SetMapping([]string{"name", "street.999999"}))
}

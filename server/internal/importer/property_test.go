package importer

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"pgregory.net/rapid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/spreadsheet"
)

const seedCount = 200

// layoutCase is a list of clients, and one way in which a person or a program saves it.
type layoutCase struct {
	clients []Client
	content string
}

var clientGenerator = rapid.Custom(func(t *rapid.T) Client {
	return Client{
		Name:      rapid.StringMatching(`[A-ZÉŁ=][a-zñường]{1,6}(,? [A-Z王][a-z']{1,6})?`).Draw(t, "name"),
		Phone:     rapid.StringMatching(`(\+1 )?937[ -]555[ -]01\d\d`).Draw(t, "phone"),
		Notes:     rapid.StringMatching(`([a-z][a-z,;|"\t\n ]{0,12}[a-z])?`).Draw(t, "notes"),
		Addresses: []Address{{Text: rapid.StringMatching(`[1-9]\d? [A-Z][a-z]{2,5} St(, Unit \d)?`).Draw(t, "address")}},
	}
})

var layoutGenerator = rapid.Custom(func(t *rapid.T) layoutCase {
	clients := rapid.SliceOfNDistinct(clientGenerator, 1, 6, func(client Client) string { return getNameKey(client.Name) }).Draw(t, "clients")
	columnOrder := rapid.Permutation([]int{0, 1, 2, 3}).Draw(t, "columnOrder")
	changeCase := rapid.SampledFrom([]func(string) string{strings.ToUpper, strings.ToLower, strings.Clone}).Draw(t, "changeCase")

	var rows [][]string
	for _, title := range rapid.SliceOfN(rapid.SampledFrom([]string{"Customer list", "Printed 9 March, 2027", ""}), 0, 3).Draw(t, "titles") {
		rows = append(rows, []string{title})
	}
	appendRow := func(cells ...string) {
		var row []string
		for _, index := range columnOrder {
			row = append(row, cells[index])
		}
		rows = append(rows, row)
		if rapid.Bool().Draw(t, "hasEmptyRow") {
			rows = append(rows, make([]string, len(row)))
		}
	}
	appendRow(changeCase("Customer Name"), changeCase(" Tel."), changeCase("Address"), changeCase("Notes"))
	for _, client := range clients {
		appendRow(client.Name, client.Phone, client.Addresses[0].Text, client.Notes)
	}
	if rapid.IntRange(0, 9).Draw(t, "format") == 9 {
		return layoutCase{clients, encodeXLSX(t, rows)}
	}
	return layoutCase{clients, encodeCSV(t, rows)}
})

func encodeCSV(t *rapid.T, rows [][]string) string {
	content := bytes.NewBufferString(rapid.SampledFrom([]string{"", "\ufeff"}).Draw(t, "byteOrderMark"))
	writer := csv.NewWriter(content)
	writer.Comma = rapid.SampledFrom([]rune(",;\t|")).Draw(t, "separator")
	writer.UseCRLF = rapid.Bool().Draw(t, "useCRLF")
	require.NoError(t, writer.WriteAll(rows))
	return content.String()
}

func encodeXLSX(t require.TestingT, rows [][]string) string {
	workbook := excelize.NewFile()
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow("Sheet1", fmt.Sprintf("A%d", index+1), &row))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestLayoutDoesNotChangeClients(t *testing.T) {
	for seed := range seedCount {
		layout := layoutGenerator.Example(seed)

		plan := planText(t, layout.content)

		require.Equal(t, layout.clients, listClientValues(plan), "seed %d: %q", seed, layout.content)
		require.Empty(t, plan.Remarks, "seed %d", seed)
	}
}

// FuzzBuildPlan checks that any bytes give either a refusal for the user, or valid clients that a second import skips.
func FuzzBuildPlan(f *testing.F) {
	for fileName := range sampleFiles {
		f.Add([]byte(readTestFile(f, fileName)))
	}
	f.Add([]byte(encodeXLSX(f, [][]string{{"Name", "Phone"}, {"Ana", "9.375550100E9"}})))
	f.Add([]byte("Name,Tags,Address,Latitude,Longitude,Tallyvan ID\n'=A,\"a,\"\"b,c\"\"\",5 Oak Ct,1.5,-2,7\n"))

	f.Fuzz(func(t *testing.T, content []byte) {
		var plan Plan
		file, err := ParseFile(content, spreadsheet.DefaultEncoding)
		if err == nil {
			plan, err = buildPlan(file, nil, "US")
		}
		if err != nil {
			require.True(t, apperror.HasCode(err, apperror.CodeValidation), "error: %v", err)
			return
		}

		existingClients := listClientValues(plan)
		for index, client := range existingClients {
			assert.Empty(t, getInvalidReason(client))
			assert.True(t, utf8.ValidString(client.Name+client.Notes))
			existingClients[index].sourceID = fmt.Sprintf("existing-%d", index)
		}
		assert.Empty(t, planText(t, string(content), existingClients...).Clients)
	})
}

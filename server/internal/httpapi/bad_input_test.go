package httpapi_test

import (
	"encoding/json"
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Bad values are JSON text, chosen by the type of the valid value that they replace.
var (
	badStrings = []string{`"a\u0000b"`, "\"a\xffb\"", `"\ud800"`, `" "`, `"` + strings.Repeat("é", 10001) + `"`, `"a\r\n<b>%s'\\"`}
	badNumbers = []string{`-1`, `0`, `0.0001`, `2147483647`, `9223372036854775807`, `1e30`, `1e999999999`, `1e-999999999`}
	badDates   = []string{`"0000-01-01"`, `"1900-01-01"`, `"2999-12-31"`, `"9999-12-31"`, `"2027-02-30"`}
	badTimes   = []string{`"0000-01-01T00:00:00+23:00"`, `"1900-01-01T00:00:00+23:00"`, `"2999-12-31T23:59:59-23:00"`,
		`"9999-12-31T23:59:59-23:00"`, `"2027-06-30T23:59:60Z"`}
	// $foreign… ids belong to another organisation, and $hidden… ids to records that the technician cannot see.
	badIDs = []string{`"$newId"`, `"` + uuid.Nil.String() + `"`, `"$orgId"`, `"$foreignClientId"`, `"$foreignJobId"`, `"$foreignInvoiceId"`,
		`"$foreignMemberId"`, `"$invoiceLineId"`, `"$addressId"`, `"$paymentId"`, `"$sentInvoiceId"`, `"$estimateId"`,
		`"$hiddenJobId"`, `"$hiddenInvoiceId"`, `"$hiddenLineId"`, `"$hiddenPaymentId"`}
)

var datePattern = regexp.MustCompile(`^\d{4}-\d\d-\d\d`)

// mutation is a valid input with the value at path replaced.
type mutation struct {
	path, value, input string
}

// listMutations returns every input that differs from value in one bad value.
func listMutations(path string, value any) []mutation {
	var mutations []mutation
	for _, badValue := range append(listBadValues(value), "null") {
		mutations = append(mutations, mutation{path, badValue, badValue})
	}
	switch value := value.(type) {
	case map[string]any:
		for _, name := range slices.Sorted(maps.Keys(value)) {
			parent := maps.Clone(value)
			parent[name] = "$mutation"
			for _, child := range listMutations(path+"."+name, value[name]) {
				child.input = strings.Replace(encodeJSON(parent), `"$mutation"`, child.input, 1)
				mutations = append(mutations, child)
			}
		}
	case []any:
		for _, child := range listMutations(path+"[0]", value[0]) {
			child.input = "[" + child.input + "]"
			mutations = append(mutations, child)
		}
	}
	return mutations
}

func listBadValues(value any) []string {
	switch value := value.(type) {
	case float64:
		return badNumbers
	case []any:
		item := encodeJSON(value[0])
		return []string{`[]`, "[" + item + "," + item + "]"}
	case string:
		switch {
		case strings.HasPrefix(value, "$"):
			return badIDs
		case datePattern.FindString(value) == "":
			return badStrings
		case strings.Contains(value, "T"):
			return badTimes
		}
		return badDates
	}
	return []string{`{}`}
}

func encodeJSON(value any) string {
	encoded, _ := json.Marshal(value) // Decoded JSON always encodes.
	return string(encoded)
}

func TestBadValueFromAnOwnerNeverFails(t *testing.T) {
	for target, input := range validInputs {
		t.Run(target, func(t *testing.T) {
			f := startInputFixture(t)
			require.Nil(t, f.send(t, f.Owner, target, input), "the valid input was refused")
			f.resetRecords()

			f.assertNoFailure(t, f.Owner, target, listMutations("", decodeJSON(t, input)))
		})
	}
}

func TestBadValueInARefusedRequestNeverFails(t *testing.T) {
	f := startInputFixture(t)

	for target, input := range map[string]string{
		"POST /auth/login":                 `{"email":"nobody@example.com","password":"not a password"}`,
		"POST /auth/refresh":               `{"refreshToken":"token"}`,
		"POST /payments/$paymentId/refund": `{"reason":"Returned"}`,
		"POST /changes": `{"sentAt":"2027-06-01T15:00:00Z",` +
			`"changes":[{"id":"$id","table":"clients","op":"insert","payload":{"name":""},` + createdAtField + `}]}`,
	} {
		f.assertNoFailure(t, f.Owner, target, listMutations("", decodeJSON(t, input)))
	}
}

// A technician differs from an owner only in which records row-level security shows, so only ids are varied.
func TestBadIDFromATechnicianNeverFails(t *testing.T) {
	for target, input := range validInputs {
		t.Run(target, func(t *testing.T) {
			f := startInputFixture(t)
			mutations := slices.DeleteFunc(listMutations("", decodeJSON(t, input)), func(candidate mutation) bool {
				return !strings.HasPrefix(candidate.value, `"$hidden`)
			})

			f.assertNoFailure(t, f.Technician, target, append(mutations, mutation{input: input}))
		})
	}
}

func decodeJSON(t *testing.T, text string) (value any) {
	require.NoError(t, json.Unmarshal([]byte(text), &value))
	return value
}

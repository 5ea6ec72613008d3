package importer

import (
	"strings"

	"github.com/oapi-codegen/nullable"

	"tallyvan/internal/contract"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
)

// getInvalidReason returns why client breaks a limit of the API's contract, or "".
func getInvalidReason(client Client) string {
	if strings.TrimSpace(client.Name) == "" {
		return "This row has no name."
	}
	input := openapi.ClientInput{
		Name: client.Name, Phone: nullable.NewNullableWithValue(client.Phone), Notes: &client.Notes,
		Tags: new(fields.NormaliseList(client.Tags)),
	}
	additionalAddresses := []openapi.ClientAddressInput{}
	for index, address := range client.Addresses {
		if index == 0 {
			input.Address, input.AccessNotes = nullable.NewNullableWithValue(address.Text), &address.AccessNotes
			continue
		}
		additionalAddresses = append(additionalAddresses,
			openapi.ClientAddressInput{Label: &address.Label, Address: address.Text, AccessNotes: &address.AccessNotes})
	}
	input.AdditionalAddresses = &additionalAddresses
	if err := contract.Validate(input); err != nil {
		return err.Error()
	}
	return ""
}

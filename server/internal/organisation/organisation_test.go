package organisation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func TestAdminChangesBusinessDetails(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	update := object{
		"name": "Harbor Plumbing", "timezone": "America/Argentina/Buenos_Aires", "country": "AR", "defaultTaxRate": 8.875,
		"address": "1 Dock Road", "phone": "555-0100", "email": "office@example.com", "licenceNumber": "PL-77", "paymentTermsDays": 30.0,
		"paymentInstructions": "Pay by check.", "cardAcceptanceEnabled": true, "overdueRemindersEnabled": true, "visitRemindersEnabled": true,
	}

	server.Admin.Patch("/organisation", update).Expect(http.StatusOK)

	require.Subset(t, server.Technician.Get("/organisation").Expect(http.StatusOK), update)
}

func TestServiceTypesLoseBlanksAndRepeats(t *testing.T) {
	t.Parallel()

	organisation := apitest.Start(t).Owner.Patch("/organisation", object{"serviceTypes": []string{"Repair ", "", "repair", "Tune-up"}}).Expect(http.StatusOK)

	require.Equal(t, []any{"Repair", "Tune-up"}, organisation["serviceTypes"])
}

func TestInvalidSettingIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for field, values := range map[string][]any{
		"name":           {" "},
		"currency":       {"", "XYZ"},
		"timezone":       {"", "Local", "Mars/Olympus", "../etc/passwd"},
		"country":        {"", "ZZ"},
		"defaultTaxRate": {-1, 30.001, 8.8751},
	} {
		for _, value := range values {
			server.Owner.Patch("/organisation", object{field: value}).ExpectInvalid(field)
		}
	}
}

func TestCurrencyBringsItsDigits(t *testing.T) {
	t.Parallel()

	organisation := apitest.Start(t).Owner.Patch("/organisation", object{"currency": "jpy"}).Expect(http.StatusOK)

	require.Subset(t, organisation, object{"currency": "JPY", "currencyDigits": 0.0})
}

func TestCurrencyIsFixedOnceThereIsAnInvoice(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.CreateJobRecords(server.Technician)

	server.Owner.Patch("/organisation", object{"currency": "EUR"}).ExpectInvalid("currency")
}

func TestTechnicianCannotChangeSettings(t *testing.T) {
	t.Parallel()
	apitest.Start(t).Technician.Patch("/organisation", object{"defaultTaxRate": 1}).ExpectError(http.StatusForbidden, "forbidden")
}

func TestOnlyAnOwnerChangesThePaymentAccount(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	update := object{"paymentAccountId": "account-1"}

	server.Admin.Patch("/organisation", update).ExpectError(http.StatusForbidden, "forbidden")
	require.Subset(t, server.Owner.Patch("/organisation", update).Expect(http.StatusOK), update)
}

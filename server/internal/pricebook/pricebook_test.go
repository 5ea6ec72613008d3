package pricebook_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/dbtest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func createItem(f *billingtest.Fixture) string {
	id := uuid.NewString()
	f.Owner.ExpectApplied(f.BuildInsert("price_book_items", object{"id": id, "description": "Labor", "unitPriceCents": 4500}))
	return id
}

func TestPriceChangeReachesTechniciansAndNoDocument(t *testing.T) {
	f := billingtest.Start(t)
	id := createItem(f)
	invoiceID := f.CreateDraft()

	f.Admin.ExpectApplied(f.BuildUpdate("price_book_items", id, object{"unitPriceCents": 5000}, object{"unitPriceCents": 4500}))

	items := f.Technician.Sync("").GetList("priceBookItems")
	require.Len(t, items, 1)
	billingtest.AssertFields(t, object{"description": "Labor", "unitPriceCents": 5000, "taxable": true}, items[0])
	assert.EqualValues(t, 11000, f.GetInvoice(invoiceID)["totalCents"])
}

func TestDeletionReachesTechnicians(t *testing.T) {
	f := billingtest.Start(t)
	id := createItem(f)
	cursor := f.Technician.GetSyncCursor()

	f.Owner.ExpectApplied(f.BuildDelete("price_book_items", id))

	assert.Equal(t, []object{{"table": "price_book_items", "id": id}}, f.Technician.Sync(cursor).GetList("tombstones"))
}

func TestTechnicianCannotChangeThePriceBook(t *testing.T) {
	f := billingtest.Start(t)
	id := createItem(f)

	f.Technician.ExpectRejected(f.BuildInsert("price_book_items", object{"description": "Bolt", "unitPriceCents": 1}), "forbidden")
	f.Technician.ExpectRejected(f.BuildUpdate("price_book_items", id, object{"unitPriceCents": 1}, nil), "forbidden")
	f.Technician.ExpectRejected(f.BuildDelete("price_book_items", id), "forbidden")
}

func TestAnotherOrganisationReachesNoItem(t *testing.T) {
	f := billingtest.Start(t)
	id := createItem(f)
	outsider := f.NewClient(dbtest.CreateOrganisation(t, f.DB).Owner)

	outsider.ExpectRejected(f.BuildUpdate("price_book_items", id, object{"unitPriceCents": 1}, nil), "not_found")
	outsider.SendChanges(f.BuildDelete("price_book_items", id))

	assert.Empty(t, outsider.Sync("")["priceBookItems"])
	assert.Len(t, f.Owner.Sync("")["priceBookItems"], 1)
}

func TestPriceLimitIsInMajorUnits(t *testing.T) {
	f := billingtest.Start(t)
	f.Organisation.Exec("UPDATE organisations SET currency = 'JPY', currency_digits = 0")

	refusal := f.Owner.ExpectRejected(f.BuildInsert("price_book_items", object{"description": "Boiler", "unitPriceCents": 1_000_001}), "validation")

	assert.Equal(t, "Enter a price of ¥1,000,000 or less.", refusal["message"])
}

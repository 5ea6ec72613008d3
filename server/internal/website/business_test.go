package website_test

import (
	"bytes"
	"image"
	"image/png"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
)

func buildBusinessForm(overrides formValues) formValues {
	form := formValues{
		"name": "Northside Heating", "country": "US", "timezone": "America/Chicago", "defaultTaxRate": "0",
		"paymentTermsDays": "14", "nextInvoiceNumber": "1", "shownInvoiceNumber": "1",
	}
	maps.Copy(form, overrides)
	return form
}

func createInvoice(server *apitest.Server) apitest.Object {
	return server.Owner.Post("/invoices", apitest.Object{"clientId": server.Organisation.CreateClient()}).Expect(http.StatusCreated)
}

func TestBusinessSettingsReachTheAPI(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	signIn(t, server, server.Organisation.Owner).post("/business", buildBusinessForm(formValues{
		"address": "1 Main St\r\nLeeds", "phone": "0113 496 0000", "licenceNumber": "GS-1", "country": "GB", "currency": "GBP",
		"timezone": "Europe/London", "defaultTaxRate": "8,25 %", "paymentTermsDays": "30", "paymentInstructions": "By transfer",
		"visitRemindersEnabled": "on", "cardAcceptanceEnabled": "on", "paymentAccountId": "merchant-1",
	}))

	assert.Subset(t, server.Owner.Get("/organisation").Expect(http.StatusOK), apitest.Object{
		"name": "Northside Heating", "address": "1 Main St\nLeeds", "phone": "0113 496 0000", "licenceNumber": "GS-1",
		"country": "GB", "currency": "GBP", "timezone": "Europe/London", "defaultTaxRate": 8.25, "paymentTermsDays": 30.0,
		"paymentInstructions": "By transfer", "visitRemindersEnabled": true, "overdueRemindersEnabled": false,
		"cardAcceptanceEnabled": true, "paymentAccountId": "merchant-1",
	})
}

func TestInvalidSettingIsShownBesideItsFieldAndKeepsTheForm(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	createInvoice(server)
	owner := signIn(t, server, server.Organisation.Owner)

	for _, invalid := range [][2]string{
		{"defaultTaxRate", "31"}, {"defaultTaxRate", "ten"}, {"paymentTermsDays", "-1"}, {"timezone", "Mars/Base"},
		{"currency", "EUR"}, {"email", "office"}, {"address", strings.Repeat("a", 501)},
		{"address", "1 Main\xff St"}, {"paymentInstructions", "By\x00 transfer"},
		{"nextInvoiceNumber", "0"}, {"nextInvoiceNumber", "01"}, {"nextInvoiceNumber", "-9999999999"}, {"nextInvoiceNumber", "9999999999"},
	} {
		page := owner.post("/business", buildBusinessForm(formValues{invalid[0]: invalid[1], "licenceNumber": "typed value"}))

		assert.Contains(t, page.text, `class="field-error" id="`+invalid[0]+`-description"`, invalid)
		assert.Contains(t, page.text, "typed value")
	}
	assert.Equal(t, "Lakeside Heating", server.Owner.Get("/organisation").Expect(http.StatusOK).GetString("name"))
}

func TestNextInvoiceNumberIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	signIn(t, server, server.Organisation.Admin).post("/business", buildBusinessForm(formValues{"nextInvoiceNumber": "1042"}))

	assert.Equal(t, "INV-1042", createInvoice(server).GetString("number"))
}

func TestInvoiceCreatedWhileTheFormIsOpenDoesNotBlockSaving(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	createInvoice(server)

	page := signIn(t, server, server.Organisation.Owner).post("/business", buildBusinessForm(nil))

	assert.Contains(t, page.text, "Changes saved.")
}

// uploadWideLogo returns the owner's browser after it has uploaded a logo of 1024 by 64 pixels.
func uploadWideLogo(t *testing.T) browser {
	server := apitest.Start(t)
	owner := signIn(t, server, server.Organisation.Owner)
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray16(image.Rect(0, 0, 1024, 64))))
	owner.upload("/business/logo", "logo", content.Bytes())
	return owner
}

func TestLogoIsServedAtAReducedSize(t *testing.T) {
	t.Parallel()

	owner := uploadWideLogo(t)

	size, err := png.DecodeConfig(strings.NewReader(owner.get("/business/logo").text))
	require.NoError(t, err)
	assert.Equal(t, 512, size.Width)
}

func TestRemovedLogoIsNotServed(t *testing.T) {
	t.Parallel()
	owner := uploadWideLogo(t)
	require.Equal(t, http.StatusOK, owner.get("/business/logo").statusCode)

	owner.post("/business/logo/remove", nil)

	assert.Equal(t, http.StatusNotFound, owner.get("/business/logo").statusCode)
}

func TestLogoThatIsNoImageIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	page := signIn(t, server, server.Organisation.Owner).upload("/business/logo", "logo", []byte("<svg/>"))

	assert.Contains(t, page.text, "Choose a PNG or JPEG image")
}

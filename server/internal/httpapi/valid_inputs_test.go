package httpapi_test

// A name that starts with $ stands for the id of a record in fixtureRecords or inputFixture.createRecord, or else for a new id.
const (
	visitFields       = `"title":"Repair","startAt":"2027-06-02T15:00:00Z","endAt":"2027-06-02T16:00:00Z"`
	priceFields       = `"description":"Labor","unitPriceCents":4500,"taxable":true`
	lineFields        = priceFields + `,"quantity":2,"sort":1`
	linesField        = `"lineItems":[{"id":"$lineId",` + lineFields + `}]`
	locationFields    = `"address":"1 Elm St","accessNotes":"Gate","lat":41.5,"lng":-87.5`
	clientFields      = `"name":"Dana","phone":"555 0100","email":"dana@example.com","tags":["vip"],"notes":"Dog",` + locationFields
	jobFields         = `"clientId":"$clientId","assigneeId":"$memberId","description":"Leak","serviceType":"Repair",` + visitFields + `,` + locationFields
	assignedJobFields = `"clientId":"$clientId","assigneeId":"$memberId",` + visitFields
	termsFields       = `"taxRate":10,"discountCents":100,"message":"Thanks"`
	createdAtField    = `"createdAt":"2027-06-01T14:00:00Z"`
	paymentInput      = `{"id":"$id","invoiceId":"$sentInvoiceId","clientId":"$clientId","amountCents":100,"method":"check","reference":"17","receivedAt":"2027-06-01T14:00:00Z"}`
	clientInput       = `{"id":"$id",` + clientFields + `,` + createdAtField + `,"additionalAddresses":[{"id":"$childId","label":"Shop",` + locationFields + `}]}`
	jobInput          = `{"id":"$id",` + jobFields + `,` + linesField + `,"estimateId":"$estimateId",` + createdAtField + `}`
	seriesInput       = `{"id":"$id","clientId":"$clientId",` + visitFields + `,"recurrence":{"frequency":"weekly","interval":26,"weekdays":[3],"until":"2027-07-01"}}`
	noteInput         = `{"id":"$id","jobId":"$jobId","body":"Done",` + createdAtField + `}`
	invoiceInput      = `{"id":"$id","clientId":"$clientId","jobId":"$jobId","dueDate":"2027-07-01",` + termsFields + `,` + linesField + `}`
	estimateInput     = `{"id":"$id","clientId":"$clientId","jobId":"$jobId","title":"Boiler","expiryDate":"2027-07-01",` + termsFields + `,` + linesField + `}`
	invoiceUpdate     = `{"status":"sent","issueDate":"2027-06-01","dueDate":"2027-07-01",` + termsFields + `,` + linesField + `}`
	estimateUpdate    = `{"status":"approved","issueDate":"2027-06-01","expiryDate":"2027-07-01","signerName":"Dana","signaturePath":"M1 1L2 2",` +
		`"signedTotalCents":9790,"decidedAt":"2027-06-01T14:00:00Z","addedToJobAt":"2027-06-01T14:00:00Z",` + termsFields + `,` + linesField + `}`
	jobUpdate          = `{` + jobFields + `,"status":"in_progress","startedAt":"2027-06-01T14:00:00Z",` + linesField + `}`
	cardSessionInput   = `{"id":"$id","invoiceId":"$sentInvoiceId","amountCents":100,"readerType":"proximity_reader"}`
	reversalUpdate     = `{"status":"refunded","reversalReason":"Bounced"}`
	organisationUpdate = `{"name":"Acme","currency":"USD","timezone":"America/Chicago","country":"US","defaultTaxRate":8,"paymentAccountId":"acct",` +
		`"address":"1 Elm St","phone":"555 0100","email":"office@example.com","licenceNumber":"L1","paymentTermsDays":14,"paymentInstructions":"Cash","serviceTypes":["Repair"]}`
)

var fixtureRecords = map[string]struct{ table, payload string }{
	"$clientId":        {"clients", `"name":"Dana","email":"dana@example.com"`},
	"$addressId":       {"client_addresses", `"clientId":"$clientId","address":"2 Elm St"`},
	"$jobId":           {"jobs", assignedJobFields},
	"$seriesId":        {"jobs", `"clientId":"$clientId","recurrence":{"frequency":"monthly","interval":1,"count":2},` + visitFields},
	"$invoiceId":       {"invoices", `"clientId":"$clientId","jobId":"$jobId"`},
	"$invoiceLineId":   {"line_items", `"parentType":"invoice","parentId":"$invoiceId",` + lineFields},
	"$estimateId":      {"estimates", `"clientId":"$clientId","jobId":"$jobId"`},
	"$paymentId":       {"payments", `"invoiceId":"$sentInvoiceId","amountCents":100,"method":"cash"`},
	"$unappliedId":     {"payments", `"invoiceId":"$missingId","amountCents":100,"method":"cash"`},
	"$hiddenClientId":  {"clients", `"name":"Lee"`},
	"$hiddenJobId":     {"jobs", `"clientId":"$hiddenClientId",` + visitFields},
	"$hiddenInvoiceId": {"invoices", `"clientId":"$hiddenClientId","lineItems":[{` + priceFields + `,"quantity":9999}]`},
	"$hiddenLineId":    {"line_items", `"parentType":"job","parentId":"$hiddenJobId",` + lineFields},
	"$hiddenPaymentId": {"payments", `"invoiceId":"$hiddenInvoiceId","amountCents":100,"method":"cash"`},
	"$itemId":          {"price_book_items", priceFields},
}

func buildUpdateInput(id, changedFields string) string {
	return `{"id":"` + id + `","updatedAt":"2027-06-01T15:00:00Z","changedFields":` + changedFields + `,"previousValues":{}}`
}

// validInputs is keyed by "METHOD /path" for a route and by "op table" for a change.
var validInputs = map[string]string{
	"POST /auth/logout":                      `{"refreshToken":"token"}`,
	"PATCH /organisation":                    organisationUpdate,
	"PATCH /members/$memberId":               `{"name":"Sam","phone":"555 0100","role":"technician","active":true}`,
	"POST /clients":                          clientInput,
	"PATCH /clients/$clientId":               `{` + clientFields + `}`,
	"POST /jobs":                             seriesInput,
	"PATCH /jobs/$jobId":                     jobUpdate,
	"POST /jobs/$seriesId/recurrence":        `{"recurrence":{"frequency":"weekly","interval":26,"weekdays":[3],"until":"2027-07-01"}}`,
	"POST /jobs/$jobId/notes":                noteInput,
	"POST /invoices":                         invoiceInput,
	"PATCH /invoices/$invoiceId":             invoiceUpdate,
	"POST /invoices/$sentInvoiceId/payments": paymentInput,
	"PATCH /payments/$paymentId":             reversalUpdate,
	"POST /invoices/$invoiceId/emails":       `{"id":"$id","invoiceId":"$invoiceId"}`,
	"POST /estimates":                        estimateInput,
	"PATCH /estimates/$estimateId":           estimateUpdate,

	"POST /assistant":                                `{"message":"Hello","contextType":"job","contextId":"$jobId"}`,
	"POST /payments/card-sessions":                   cardSessionInput,
	"POST /payments/card-sessions/$sessionId/read":   `{"paymentCardData":"AAAA","generalCardData":"AAAA"}`,
	"POST /payments/card-sessions/$sessionId/cancel": `{"reason":"cancelled"}`,

	"update organisations":      buildUpdateInput("$orgId", organisationUpdate),
	"insert clients":            clientInput,
	"update clients":            buildUpdateInput("$clientId", `{`+clientFields+`}`),
	"delete clients":            `{"id":"$clientId"}`,
	"insert client_addresses":   `{"id":"$id","clientId":"$clientId","label":"Shop",` + locationFields + `}`,
	"update client_addresses":   buildUpdateInput("$addressId", `{"label":"Shop",`+locationFields+`}`),
	"delete client_addresses":   `{"id":"$addressId"}`,
	"insert jobs":               jobInput,
	"update jobs":               buildUpdateInput("$jobId", jobUpdate),
	"update job_series":         `{"id":"$seriesId","fromJobId":"$seriesId","updatedAt":"2027-06-01T15:00:00Z","changedFields":{` + jobFields + `,` + linesField + `},"previousValues":{"title":"Old"}}`,
	"insert notes":              noteInput,
	"insert invoices":           invoiceInput,
	"update invoices":           buildUpdateInput("$invoiceId", invoiceUpdate),
	"insert invoice_emails":     `{"id":"$id","invoiceId":"$invoiceId"}`,
	"insert payments":           paymentInput,
	"update payments":           buildUpdateInput("$paymentId", reversalUpdate),
	"update unapplied_payments": buildUpdateInput("$unappliedId", `{"status":"applied","invoiceId":"$sentInvoiceId"}`),
	"insert line_items":         `{"id":"$id","parentType":"invoice","parentId":"$invoiceId",` + lineFields + `}`,
	"update line_items":         buildUpdateInput("$invoiceLineId", `{`+lineFields+`}`),
	"delete line_items":         `{"id":"$invoiceLineId"}`,
	"insert estimates":          estimateInput,
	"update estimates":          buildUpdateInput("$estimateId", estimateUpdate),
	"insert price_book_items":   `{"id":"$id",` + priceFields + `}`,
	"update price_book_items":   buildUpdateInput("$itemId", `{`+priceFields+`}`),
	"delete price_book_items":   `{"id":"$itemId"}`,
}

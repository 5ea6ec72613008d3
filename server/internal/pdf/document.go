// Package pdf lays out invoices and estimates.
package pdf

// Document is an invoice or an estimate with every value already formatted for display.
type Document struct {
	// Heading is the kind of document, such as "Invoice".
	Heading string
	Number  string
	Status  Status
	// Country is an ISO 3166-1 alpha-2 code. It selects the page size.
	Country string
	// Logo is nil or the output of NormaliseLogo.
	Logo     []byte
	Business Party
	// Parties are the client and, optionally, the job.
	Parties []Party
	// Dates and Amount make up the summary above the line items.
	Dates     []Row
	Amount    Row
	Lines     []Line
	Totals    []Row
	Payments  []Row
	Sections  []Section
	Signature *Signature
}

// Tone is the colour role of a Status. The values are those of the web pages' stylesheet.
type Tone string

// The tones of a Status.
const (
	ToneNeutral Tone = "neutral"
	ToneSuccess Tone = "success"
	ToneWarning Tone = "warning"
	ToneDanger  Tone = "danger"
)

// Status is a badge such as "Draft" or "Paid". It is omitted when Text is empty.
type Status struct {
	Text string
	Tone Tone
}

// Party is a name with its address and contact details.
type Party struct {
	Label   string
	Name    string
	Details []string
}

// Row is a label with its value.
type Row struct {
	Label        string
	Value        string
	IsEmphasised bool
}

// Line is one line item. Note is printed below Description.
type Line struct {
	Description string
	Note        string
	Quantity    string
	UnitPrice   string
	Amount      string
}

// Section is free text under a heading, such as the payment instructions.
type Section struct {
	Heading string
	Text    string
}

// Signature is a client's approval. Path is empty when the client typed their name instead of signing.
type Signature struct {
	Path    string
	Name    string
	Caption string
}

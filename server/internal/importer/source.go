package importer

import "slices"

// Source is the product that wrote a file, under the name that users know.
type Source string

const (
	sourceTallyvan     Source = "Tallyvan export"
	sourceJobber       Source = "Jobber export"
	sourceHousecallPro Source = "Housecall Pro export"
	sourceQuickBooks   Source = "QuickBooks export"
	sourceGoogle       Source = "Google Contacts export"
	sourceOutlook      Source = "Outlook contacts export"
	sourceSpreadsheet  Source = "Spreadsheet"
)

// sourceSignatures lists normalised headers that together identify a source. The first match wins.
var sourceSignatures = []struct {
	source  Source
	headers []string
}{
	{sourceTallyvan, []string{"tallyvan id"}},
	{sourceJobber, []string{"j id"}},
	{sourceHousecallPro, []string{"display name", "mobile number", "do not service"}},
	{sourceGoogle, []string{"phone 1 value"}},
	{sourceGoogle, []string{"e mail 1 value"}},
	{sourceOutlook, []string{"e mail address", "business phone", "home phone"}},
	{sourceQuickBooks, []string{"customer", "bill to 1"}},
	{sourceQuickBooks, []string{"phone numbers", "full name"}},
	{sourceQuickBooks, []string{"open balance"}},
}

func recogniseSource(headers []string) Source {
	isPresent := map[string]bool{}
	for _, header := range headers {
		isPresent[normaliseText(header)] = true
	}
	for _, signature := range sourceSignatures {
		if !slices.ContainsFunc(signature.headers, func(header string) bool { return !isPresent[header] }) {
			return signature.source
		}
	}
	return sourceSpreadsheet
}

package webpage

import (
	"html"
	"html/template"
	"net/url"
	"strings"
)

// Form holds the values that a page's fields show, and the error of a rejected submission.
type Form struct {
	url.Values
	// ErrorField is the name of the field that ErrorMessage refers to, or "" for the whole form.
	ErrorField   string
	ErrorMessage string
}

// Option is one entry of a select field.
type Option struct {
	Value string
	Label string
}

// renderOptions returns the option elements of a select field. A template's range action takes several milliseconds
// for the 900 countries, currencies and time zones of one page.
func renderOptions(options []Option, selectedValue string) template.HTML {
	var output strings.Builder
	for _, option := range options {
		output.WriteString(`<option value="`)
		output.WriteString(html.EscapeString(option.Value))
		output.WriteString(`"`)
		if option.Value == selectedValue {
			output.WriteString(" selected")
		}
		output.WriteString(">")
		output.WriteString(html.EscapeString(option.Label))
		output.WriteString("</option>")
	}
	return template.HTML(output.String()) //nolint:gosec // Value and Label are escaped above.
}

// GetError returns the error message of fieldName. An empty fieldName selects the error of the whole form.
func (form Form) GetError(fieldName string) string {
	if form.ErrorField != fieldName {
		return ""
	}
	return form.ErrorMessage
}

// IsChecked reports whether the checkbox fieldName is checked.
func (form Form) IsChecked(fieldName string) bool {
	return form.Get(fieldName) != ""
}

// SetChecked sets the state of the checkbox fieldName.
func (form Form) SetChecked(fieldName string, isChecked bool) {
	form.Del(fieldName)
	if isChecked {
		form.Set(fieldName, "on")
	}
}

package webpage

import "net/url"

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

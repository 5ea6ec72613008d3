package apitest

// Object is a JSON object in a request or a response. Decoded numbers are float64.
type Object map[string]any

// GetID returns the id field.
func (o Object) GetID() string { return o.GetString("id") }

// GetString returns a string field, or "" for any other value.
func (o Object) GetString(field string) string {
	value, _ := o[field].(string)
	return value
}

// GetObject returns an object field, or nil for any other value.
func (o Object) GetObject(field string) Object {
	value, _ := o[field].(map[string]any)
	return value
}

// GetList returns a field that is an array of objects.
func (o Object) GetList(field string) []Object {
	items, _ := o[field].([]any)
	objects := make([]Object, len(items))
	for index, item := range items {
		objects[index] = item.(map[string]any)
	}
	return objects
}

// Pluck returns the string field itemField of each object in the array listField.
func (o Object) Pluck(listField, itemField string) []string {
	values := []string{}
	for _, item := range o.GetList(listField) {
		values = append(values, item.GetString(itemField))
	}
	return values
}

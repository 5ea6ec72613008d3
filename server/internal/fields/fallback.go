package fields

// GetOr returns *value, or fallback for nil.
func GetOr[T any](value *T, fallback T) T {
	Assign(&fallback, value)
	return fallback
}

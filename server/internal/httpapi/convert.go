package httpapi

// mapSlice converts each item. The result is never nil, so it encodes as [].
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// convertStrings converts between slices of two string types.
func convertStrings[To, From ~string](items []From) []To {
	return mapSlice(items, func(item From) To { return To(item) })
}

// toOptional returns nil for the zero value, which encodes as null or absent.
func toOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// fromOptional returns the zero value for nil.
func fromOptional[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

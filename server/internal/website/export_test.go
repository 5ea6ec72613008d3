package website

import (
	"maps"
	"slices"
)

// ListManagerPatterns lets the authorisation tests cover a route as soon as it is added.
func ListManagerPatterns() []string {
	return slices.Sorted(maps.Keys(new(server).listManagerRoutes()))
}

package queries_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// The planner evaluates a bare get_org_id(), so a plan for an empty organisation would be reused for a large one.
func TestOrganisationFiltersAreHiddenFromThePlanner(t *testing.T) {
	t.Parallel()
	fileNames, err := filepath.Glob("*.sql")
	require.NoError(t, err)
	require.NotEmpty(t, fileNames)

	for _, fileName := range fileNames {
		content, err := os.ReadFile(filepath.Clean(fileName))
		require.NoError(t, err)
		require.NotContains(t, string(content), "= get_org_id()", "%s must compare with (SELECT get_org_id())", fileName)
	}
}

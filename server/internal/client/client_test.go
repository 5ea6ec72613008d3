package client_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func TestUpdateThroughChanges(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	id := server.Owner.Post("/clients", apitest.Object{"name": "Dana Reyes"}).Expect(http.StatusCreated).GetID()

	server.Owner.ExpectApplied(server.BuildUpdate("clients", id, apitest.Object{"name": "Dana R."}, apitest.Object{"name": "Dana Reyes"}))

	require.Equal(t, []string{"Dana R."}, server.Owner.Get("/clients").Expect(http.StatusOK).Pluck("items", "name"))
}

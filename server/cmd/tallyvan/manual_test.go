package main

import (
	"os"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/config"
)

func TestOperationsManualListsEveryVariableAndCommand(t *testing.T) {
	manual, err := os.ReadFile("../../../docs/operations.md")
	require.NoError(t, err)
	variables, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)

	for _, variable := range variables {
		assert.Contains(t, string(manual), "`"+variable.Key+"`")
	}
	for _, command := range commands {
		assert.Contains(t, string(manual), "| `"+command.name)
	}
}

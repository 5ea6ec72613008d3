// Package pdftest reads PDF files in tests, with poppler's pdftotext.
package pdftest

import (
	"bytes"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// ExtractText returns the text that a reader could copy from content, in drawing order and with all whitespace reduced to single spaces.
func ExtractText(t testing.TB, content []byte) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), "pdftotext", "-raw", "-", "-")
	command.Stdin = bytes.NewReader(content)
	output, err := command.Output()
	require.NoError(t, err, "run pdftotext, which is part of poppler-utils")
	return strings.Join(strings.Fields(string(output)), " ")
}

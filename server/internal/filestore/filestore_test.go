package filestore_test

import (
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/filestore"
)

func TestSavedFileIsReadBackUntilItIsDeleted(t *testing.T) {
	t.Parallel()
	store := filestore.New(filepath.Join(t.TempDir(), "not", "yet", "created"))

	byteCount, err := store.Save("photos/one", strings.NewReader("content"))
	require.NoError(t, err)
	content, err := store.Read("photos/one")
	require.NoError(t, err)
	require.Equal(t, "content", string(content))
	require.EqualValues(t, len(content), byteCount)

	require.NoError(t, store.Delete("photos/one"))
	require.NoError(t, store.Delete("photos/one"))
	_, err = store.Read("photos/one")
	require.ErrorIs(t, err, fs.ErrNotExist)
}

func TestFailedSaveKeepsTheOldFileAndNoTemporaryOne(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	store := filestore.New(directory)
	_, err := store.Save("logo", strings.NewReader("old"))
	require.NoError(t, err)

	_, err = store.Save("logo", io.MultiReader(strings.NewReader("new"), iotest.ErrReader(io.ErrUnexpectedEOF)))

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	content, err := store.Read("logo")
	require.NoError(t, err)
	require.Equal(t, "old", string(content))
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	require.Len(t, entries, 1)
}

func TestPathOutsideTheDirectoryIsRefused(t *testing.T) {
	t.Parallel()
	parent := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(parent, "outside"), []byte("private"), 0o600))
	store := filestore.New(filepath.Join(parent, "uploads"))

	_, saveErr := store.Save("../outside", strings.NewReader("overwritten"))
	_, readErr := store.Read("../outside")

	require.Error(t, saveErr)
	require.Error(t, readErr)
	require.Error(t, store.Delete("../outside"))
}

func TestTemporaryFileIsWritableAndHasNoName(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()

	file, err := filestore.New(directory).CreateTemporary()

	require.NoError(t, err)
	defer file.Close()
	_, err = file.WriteString("Name")
	require.NoError(t, err)
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	require.Empty(t, entries)
}

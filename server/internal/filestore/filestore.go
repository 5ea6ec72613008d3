// Package filestore keeps files under the upload directory, which every instance shares.
package filestore

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// Store resolves slash-separated relative paths inside one directory, and refuses any that leads outside it.
type Store struct {
	directory string
}

// New returns the Store for directory, which is created when it is first used.
func New(directory string) *Store { return &Store{directory: directory} }

// Save writes content durably and returns its size. A reader of filePath sees the old file or the whole new one.
func (s *Store) Save(filePath string, content io.Reader) (byteCount int64, err error) {
	err = s.useRoot(func(root *os.Root) error {
		if err := root.MkdirAll(path.Dir(filePath), directoryMode); err != nil {
			return err
		}
		temporaryPath := filePath + "." + rand.Text() + ".tmp"
		file, err := root.OpenFile(temporaryPath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
		if err != nil {
			return err
		}
		byteCount, err = io.Copy(file, content)
		if err = errors.Join(err, file.Sync(), file.Close()); err == nil {
			err = root.Rename(temporaryPath, filePath)
		}
		if err != nil {
			return errors.Join(err, root.Remove(temporaryPath))
		}
		return syncDirectory(root, path.Dir(filePath))
	})
	if err != nil {
		return 0, fmt.Errorf("save file %s: %w", filePath, err)
	}
	return byteCount, nil
}

// CreateTemporary returns a file that has no name, so that closing it or a crash frees its space.
func (s *Store) CreateTemporary() (file *os.File, err error) {
	err = s.useRoot(func(root *os.Root) (err error) {
		temporaryPath := rand.Text() + ".tmp"
		if file, err = root.OpenFile(temporaryPath, os.O_RDWR|os.O_CREATE|os.O_EXCL, fileMode); err != nil {
			return err
		}
		if err := root.Remove(temporaryPath); err != nil {
			return errors.Join(err, file.Close())
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	return file, nil
}

// Open returns the file for reading. A missing file gives an error that matches fs.ErrNotExist.
func (s *Store) Open(filePath string) (*os.File, error) {
	return os.OpenInRoot(s.directory, filePath)
}

// Read returns the whole file. A missing file gives an error that matches fs.ErrNotExist.
func (s *Store) Read(filePath string) (content []byte, err error) {
	err = s.useRoot(func(root *os.Root) (err error) {
		content, err = root.ReadFile(filePath)
		return err
	})
	return content, err
}

// Delete removes the file. A missing file is not an error.
func (s *Store) Delete(filePath string) error {
	err := s.useRoot(func(root *os.Root) error { return root.Remove(filePath) })
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}

func (s *Store) useRoot(action func(*os.Root) error) error {
	if err := os.MkdirAll(s.directory, directoryMode); err != nil {
		return err
	}
	root, err := os.OpenRoot(s.directory)
	if err != nil {
		return err
	}
	defer root.Close()
	return action(root)
}

// syncDirectory makes a rename survive a power failure.
func syncDirectory(root *os.Root, directoryPath string) error {
	directory, err := root.Open(directoryPath)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// Package filestore keeps uploaded files in a directory that all server
// instances share. A file is staged, inspected, and then renamed into place,
// so a reader never sees partial content.
package filestore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path"
	"time"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/postgres"
)

const (
	stagingDirectory = ".staging"
	// maxStagingAge is far above the longest upload that httpapi permits.
	maxStagingAge = 24 * time.Hour
)

// Store is a directory of files. No name can resolve outside it.
type Store struct {
	root *os.Root
}

// Open creates directory if needed and returns its Store.
func Open(directory string) (*Store, error) {
	if err := os.MkdirAll(path.Join(directory, stagingDirectory), 0o750); err != nil {
		return nil, fmt.Errorf("create STORAGE_DIRECTORY: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open STORAGE_DIRECTORY: %w", err)
	}
	return &Store{root: root}, nil
}

// Close releases the directory.
func (s *Store) Close() error {
	return s.root.Close()
}

// OpenFile opens a committed file for reading.
func (s *Store) OpenFile(name string) (*os.File, error) {
	file, err := s.root.Open(name)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NotFound("file %q does not exist", name)
	}
	if err != nil {
		return nil, fmt.Errorf("open file %q: %w", name, err)
	}
	return file, nil
}

// RemoveAfterCommit deletes a file once tx, which drops the reference to it, has committed. A
// failure leaves only an unused file, so it is logged and does not fail the write.
func (s *Store) RemoveAfterCommit(tx *postgres.Tx, name string) {
	tx.AfterCommit(func(ctx context.Context) {
		if err := s.remove(name); err != nil {
			slog.WarnContext(ctx, "cannot remove an unused file", "error", err)
		}
	})
}

// DeleteAbandonedUploads removes the staged files that a killed process left.
func (s *Store) DeleteAbandonedUploads(now time.Time) error {
	entries, err := fs.ReadDir(s.root.FS(), stagingDirectory)
	if err != nil {
		return fmt.Errorf("list staged uploads: %w", err)
	}
	for _, entry := range entries {
		// Info fails for an upload that was committed after the listing.
		if info, err := entry.Info(); err == nil && now.Sub(info.ModTime()) > maxStagingAge {
			if err := s.remove(path.Join(stagingDirectory, entry.Name())); err != nil {
				return err
			}
		}
	}
	return nil
}

// remove deletes a file. A missing file is not an error.
func (s *Store) remove(name string) error {
	if err := s.root.Remove(name); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("remove file %q: %w", name, err)
	}
	return nil
}

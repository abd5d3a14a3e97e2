package filestore

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"path"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
)

// Upload is a completely received file that is not visible yet.
type Upload struct {
	Size   int64
	SHA256 []byte

	store       *Store
	file        *os.File
	stagingName string
}

// Stage streams source to disk. It stops reading and returns
// apperror.TooLarge as soon as source exceeds maxBytes. The caller must Close
// the Upload.
func (s *Store) Stage(source io.Reader, maxBytes int64) (*Upload, error) {
	stagingName := path.Join(stagingDirectory, uuid.NewString())
	file, err := s.root.OpenFile(stagingName, os.O_RDWR|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return nil, fmt.Errorf("create staging file: %w", err)
	}
	upload := &Upload{store: s, file: file, stagingName: stagingName}

	if err := upload.receive(source, maxBytes); err != nil {
		upload.Close()
		return nil, err
	}
	return upload, nil
}

func (u *Upload) receive(source io.Reader, maxBytes int64) error {
	hash := sha256.New()
	size, err := io.Copy(io.MultiWriter(u.file, hash), io.LimitReader(source, maxBytes+1))
	if err != nil {
		return fmt.Errorf("write staging file: %w", err)
	}
	if size > maxBytes {
		return apperror.TooLarge(maxBytes)
	}
	if err := u.file.Sync(); err != nil {
		return fmt.Errorf("sync staging file: %w", err)
	}
	u.Size, u.SHA256 = size, hash.Sum(nil)
	return nil
}

// NewReader returns an independent reader over the whole content.
func (u *Upload) NewReader() *io.SectionReader {
	return io.NewSectionReader(u.file, 0, u.Size)
}

// Commit durably moves the upload to name, a file name without a directory.
// Call it before committing the transaction that refers to name.
func (u *Upload) Commit(name string) error {
	if err := u.store.root.Rename(u.stagingName, name); err != nil {
		return fmt.Errorf("rename upload to %q: %w", name, err)
	}
	directory, err := u.store.root.Open(".")
	if err != nil {
		return fmt.Errorf("open storage directory: %w", err)
	}
	defer directory.Close()
	if err := directory.Sync(); err != nil {
		return fmt.Errorf("sync storage directory: %w", err)
	}
	return nil
}

// Close deletes the upload unless it was committed.
func (u *Upload) Close() {
	if err := errors.Join(u.file.Close(), u.store.remove(u.stagingName)); err != nil {
		slog.Warn("cannot clean up staged upload", "name", u.stagingName, "error", err)
	}
}

package hazardmap

import (
	"bytes"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"io"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"machikoe/server/internal/apperror"
)

// FileType selects the app's viewer.
type FileType string

// The values of FileType.
const (
	PDF   FileType = "pdf"
	Image FileType = "image"
)

// Field errors of an uploaded file.
const (
	FieldUnsupportedFormat = "unsupported_format"
	FieldDamagedFile       = "damaged_file"
)

const (
	fileNamePrefix = "hazard-map-"
	// trailerSearchBytes allows for the padding that some programs write after the end marker.
	trailerSearchBytes = 4096
)

type fileFormat struct {
	fileType  FileType
	extension string
	// isComplete is false for a truncated file.
	isComplete func(content []byte) bool
}

var formatsByMediaType = map[string]fileFormat{
	"application/pdf": {PDF, ".pdf", requireEndMarker("%%EOF")},
	"image/png":       {Image, ".png", requireEndMarker("IEND")},
	"image/jpeg":      {Image, ".jpg", isCompleteJPEG},
}

func requireEndMarker(marker string) func([]byte) bool {
	return func(content []byte) bool {
		return bytes.Contains(content[max(0, len(content)-trailerSearchBytes):], []byte(marker))
	}
}

// IsFileName reports whether name belongs to a hazard map and not to another stored file. It
// needs no query, so maps can be downloaded while the database is unreachable.
func IsFileName(name string) bool {
	return strings.HasPrefix(name, fileNamePrefix) && !strings.Contains(name, "/")
}

// inspectFile identifies the format by content and refuses a file that is visibly incomplete.
func inspectFile(file *io.SectionReader) (fileFormat, error) {
	content := make([]byte, file.Size())
	if _, err := io.ReadFull(file, content); err != nil {
		return fileFormat{}, fmt.Errorf("read staged upload: %w", err)
	}
	format, isSupported := formatsByMediaType[mimetype.Detect(content).String()]
	if !isSupported {
		return fileFormat{}, apperror.InvalidField("file", FieldUnsupportedFormat)
	}
	if !format.isComplete(content) {
		return fileFormat{}, apperror.InvalidField("file", FieldDamagedFile)
	}
	if format.fileType == Image {
		if _, _, err := image.DecodeConfig(bytes.NewReader(content)); err != nil {
			return fileFormat{}, apperror.InvalidField("file", FieldDamagedFile)
		}
	}
	return format, nil
}

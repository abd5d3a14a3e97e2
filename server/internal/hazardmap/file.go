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
	// endMarker is missing from a truncated file. JPEG has none here, because cameras append
	// megabytes of other data after theirs.
	endMarker string
}

var formatsByMediaType = map[string]fileFormat{
	"application/pdf": {PDF, ".pdf", "%%EOF"},
	"image/png":       {Image, ".png", "IEND"},
	"image/jpeg":      {Image, ".jpg", ""},
}

// IsFileName reports whether name belongs to a hazard map and not to another stored file. It
// needs no query, so maps can be downloaded while the database is unreachable.
func IsFileName(name string) bool {
	return strings.HasPrefix(name, fileNamePrefix) && !strings.Contains(name, "/")
}

// inspectFile identifies the format by content and refuses a file that is visibly incomplete.
func inspectFile(file *io.SectionReader) (fileFormat, error) {
	mediaType, err := mimetype.DetectReader(io.NewSectionReader(file, 0, file.Size()))
	if err != nil {
		return fileFormat{}, fmt.Errorf("detect media type: %w", err)
	}
	format, isSupported := formatsByMediaType[mediaType.String()]
	if !isSupported {
		return fileFormat{}, apperror.InvalidField("file", FieldUnsupportedFormat)
	}

	trailer, err := io.ReadAll(io.NewSectionReader(file, max(0, file.Size()-trailerSearchBytes), trailerSearchBytes))
	if err != nil {
		return fileFormat{}, fmt.Errorf("read end of file: %w", err)
	}
	if !bytes.Contains(trailer, []byte(format.endMarker)) {
		return fileFormat{}, apperror.InvalidField("file", FieldDamagedFile)
	}
	if format.fileType == Image {
		if _, _, err := image.DecodeConfig(file); err != nil {
			return fileFormat{}, apperror.InvalidField("file", FieldDamagedFile)
		}
	}
	return format, nil
}

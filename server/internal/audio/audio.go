// Package audio identifies MP3 and M4A files by their content and measures
// their duration.
package audio

import (
	"errors"
	"io"
	"time"
)

const (
	minDuration = 100 * time.Millisecond
	maxDuration = 24 * time.Hour
)

// ErrUnsupported reports content that is not a complete MP3 or M4A recording.
var ErrUnsupported = errors.New("the content is not MP3 or M4A audio")

// Info describes a recording.
type Info struct {
	// Extension is ".mp3" or ".m4a".
	Extension string
	Duration  time.Duration
}

// Inspect returns the format and duration of content, or ErrUnsupported.
func Inspect(content *io.SectionReader) (Info, error) {
	var header [id3HeaderBytes]byte
	if _, err := content.ReadAt(header[:], 0); err != nil {
		return Info{}, ErrUnsupported
	}

	var info Info
	if string(header[4:8]) == "ftyp" {
		info = Info{Extension: ".m4a", Duration: measureM4A(content)}
	} else {
		tagBytes := getID3TagSize(header)
		info = Info{Extension: ".mp3", Duration: measureMP3(io.NewSectionReader(content, tagBytes, max(0, content.Size()-tagBytes)))}
	}
	if info.Duration < minDuration || info.Duration > maxDuration {
		return Info{}, ErrUnsupported
	}
	return info, nil
}

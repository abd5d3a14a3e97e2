// Package audio identifies MP3 and M4A files by their content and measures
// their duration.
package audio

import (
	"errors"
	"io"
	"time"

	"github.com/gabriel-vasile/mimetype"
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
	mediaType, err := mimetype.DetectReader(io.NewSectionReader(content, 0, content.Size()))
	if err != nil {
		return Info{}, ErrUnsupported
	}

	var info Info
	switch {
	case isMP4(content):
		info = Info{Extension: ".m4a", Duration: measureM4A(content)}
	// An MP3 that starts with padding has no signature. WAV and video files can hold MP3 frames too.
	case mediaType.Is("audio/mpeg"), mediaType.Is("application/octet-stream"):
		info = Info{Extension: ".mp3", Duration: measureMP3(skipID3Tag(content))}
	}
	if info.Duration < minDuration || info.Duration > maxDuration {
		return Info{}, ErrUnsupported
	}
	return info, nil
}

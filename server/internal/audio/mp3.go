package audio

import (
	"bufio"
	"io"
	"time"

	"github.com/tcolgate/mp3"
)

const id3HeaderBytes = 10

// getID3TagSize returns the size of the leading ID3v2 tag, or 0 without one.
// The tag can hold cover art, in which the decoder would find false frames.
func getID3TagSize(header [id3HeaderBytes]byte) int64 {
	if string(header[:3]) != "ID3" {
		return 0
	}
	var size int64
	for _, sizeByte := range header[6:] {
		size = size<<7 | int64(sizeByte&0x7f)
	}
	return id3HeaderBytes + size
}

// measureMP3 sums the frames, which is exact for a variable bit rate too. Any
// binary file contains isolated false frames, so it returns 0 unless
// consecutive Layer III frames make up at least half of the content.
func measureMP3(content *io.SectionReader) time.Duration {
	decoder := mp3.NewDecoder(bufio.NewReader(content))
	var frame mp3.Frame
	var skippedBytes int
	var frameBytes int64
	var duration time.Duration

	for decoder.Decode(&frame, &skippedBytes) == nil {
		if skippedBytes == 0 && frame.Header().Layer() == mp3.Layer3 {
			frameBytes += int64(frame.Size())
			duration += frame.Duration()
		}
	}
	if frameBytes < content.Size()/2 {
		return 0
	}
	return duration
}

package audio

import (
	"bufio"
	"bytes"
	"encoding/binary"
	"io"
	"time"

	"github.com/tcolgate/mp3"
)

const (
	id3HeaderBytes = 10
	// xingSearchBytes covers the frame header, the side information and the start of a Xing header.
	xingSearchBytes = 64
	// frameCountTolerance allows for encoders that count their padding frames differently.
	frameCountTolerance = 4
)

// skipID3Tag returns content without its leading ID3v2 tag. The tag can hold
// cover art, in which the decoder would find false frames.
func skipID3Tag(content *io.SectionReader) *io.SectionReader {
	var header [id3HeaderBytes]byte
	if _, err := content.ReadAt(header[:], 0); err != nil || string(header[:3]) != "ID3" {
		return content
	}
	var tagBytes int64
	for _, sizeByte := range header[6:] {
		tagBytes = tagBytes<<7 | int64(sizeByte&0x7f)
	}
	offset := id3HeaderBytes + tagBytes
	return io.NewSectionReader(content, offset, max(0, content.Size()-offset))
}

// measureMP3 sums the frames, which is exact for a variable bit rate too. Any
// binary file contains isolated false frames, so it returns 0 unless
// consecutive Layer III frames make up at least half of the content. It also
// returns 0 for a file with fewer frames than its encoder declared.
func measureMP3(content *io.SectionReader) time.Duration {
	decoder := mp3.NewDecoder(bufio.NewReader(content))
	var frame mp3.Frame
	var skippedBytes int
	var frameCount, frameBytes int64
	var duration time.Duration

	for decoder.Decode(&frame, &skippedBytes) == nil {
		frameCount++
		if skippedBytes == 0 && frame.Header().Layer() == mp3.Layer3 {
			frameBytes += int64(frame.Size())
			duration += frame.Duration()
		}
	}
	if frameBytes < content.Size()/2 || frameCount+frameCountTolerance < readDeclaredFrameCount(content) {
		return 0
	}
	return duration
}

// readDeclaredFrameCount returns the count in the first frame's Xing header,
// which is named Info at a constant bit rate, or 0 without one.
func readDeclaredFrameCount(content *io.SectionReader) int64 {
	const frameCountFlag = 1
	start := make([]byte, xingSearchBytes)
	if _, err := content.ReadAt(start, 0); err != nil {
		return 0
	}
	for _, name := range []string{"Xing", "Info"} {
		_, fields, _ := bytes.Cut(start, []byte(name))
		if len(fields) >= 8 && binary.BigEndian.Uint32(fields)&frameCountFlag != 0 {
			return int64(binary.BigEndian.Uint32(fields[4:]))
		}
	}
	return 0
}

package audio

import (
	"io"
	"slices"
	"strings"
	"time"

	"github.com/abema/go-mp4"
)

// playableCodecs holds the sample entry types of AAC and Apple Lossless.
var playableCodecs = []string{"mp4a", "alac"}

func isMP4(content *io.SectionReader) bool {
	box, err := mp4.ReadBoxInfo(io.NewSectionReader(content, 0, content.Size()))
	return err == nil && box.Type == mp4.BoxTypeFtyp()
}

// measureM4A returns 0 for a file that is truncated, has video, or has no sound
// in an M4A codec. Recorders write various brands, so the tracks decide and
// the brand does not.
func measureM4A(content *io.SectionReader) time.Duration {
	if !hasCompleteMediaData(content) || hasVideo(content) || !hasPlayableSound(content) {
		return 0
	}
	measureSeconds := readMovieSeconds
	if len(extractBoxes(content, "moof")) > 0 {
		measureSeconds = measureFragmentedSeconds
	}
	seconds := measureSeconds(content)
	if seconds > maxDuration.Seconds() {
		return 0
	}
	return time.Duration(seconds * float64(time.Second))
}

func readMovieSeconds(content *io.SectionReader) float64 {
	headers := extractPayloads[*mp4.Mvhd](content, nil, "moov/mvhd")
	if len(headers) != 1 || headers[0].Timescale == 0 {
		return 0
	}
	return float64(headers[0].GetDuration()) / float64(headers[0].Timescale)
}

func hasCompleteMediaData(content *io.SectionReader) bool {
	fileSize := uint64(content.Size())
	var hasMediaData bool
	for offset := uint64(0); offset < fileSize; {
		box, err := mp4.ReadBoxInfo(io.NewSectionReader(content, int64(offset), int64(fileSize-offset)))
		if err != nil || box.Size < box.HeaderSize || box.Size > fileSize-offset {
			return false
		}
		hasMediaData = hasMediaData || box.Type == mp4.BoxTypeMdat()
		offset += box.Size
	}
	return hasMediaData
}

func hasVideo(content *io.SectionReader) bool {
	return slices.ContainsFunc(extractPayloads[*mp4.Hdlr](content, nil, "moov/trak/mdia/hdlr"), func(handler *mp4.Hdlr) bool {
		return string(handler.HandlerType[:]) == "vide"
	})
}

func hasPlayableSound(content *io.SectionReader) bool {
	return slices.ContainsFunc(playableCodecs, func(codec string) bool {
		return len(extractBoxes(content, "moov/trak/mdia/minf/stbl/stsd/"+codec)) > 0
	})
}

// extractBoxes returns the boxes at path, or none if the file is malformed.
func extractBoxes(content *io.SectionReader, path string) []*mp4.BoxInfo {
	boxes, err := mp4.ExtractBox(content, nil, parseBoxPath(path))
	if err != nil {
		return nil
	}
	return boxes
}

// extractPayloads decodes the boxes at path below parent, which is nil for the
// whole file. It returns none if the file is malformed.
func extractPayloads[Payload mp4.IBox](content *io.SectionReader, parent *mp4.BoxInfo, path string) []Payload {
	boxes, err := mp4.ExtractBoxWithPayload(content, parent, parseBoxPath(path))
	if err != nil {
		return nil
	}
	var payloads []Payload
	for _, box := range boxes {
		if payload, ok := box.Payload.(Payload); ok {
			payloads = append(payloads, payload)
		}
	}
	return payloads
}

// parseBoxPath reads box types separated by slashes, such as "moov/mvhd".
func parseBoxPath(path string) mp4.BoxPath {
	var boxPath mp4.BoxPath
	for boxType := range strings.SplitSeq(path, "/") {
		boxPath = append(boxPath, mp4.StrToBoxType(boxType))
	}
	return boxPath
}

package audio

import (
	"io"
	"time"

	"github.com/abema/go-mp4"
)

// measureM4A returns the duration in the movie header, or 0 for a file that is
// truncated, has video, or has no sound. Recorders write various brands, so
// the tracks decide and the brand does not.
func measureM4A(content *io.SectionReader) time.Duration {
	if !hasCompleteMediaData(content) || !hasOnlySoundTracks(content) {
		return 0
	}
	headers := extractPayloads[*mp4.Mvhd](content, mp4.BoxPath{mp4.BoxTypeMoov(), mp4.BoxTypeMvhd()})
	if len(headers) != 1 || headers[0].Timescale == 0 {
		return 0
	}
	seconds := float64(headers[0].GetDuration()) / float64(headers[0].Timescale)
	if seconds > maxDuration.Seconds() {
		return 0
	}
	return time.Duration(seconds * float64(time.Second))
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

func hasOnlySoundTracks(content *io.SectionReader) bool {
	path := mp4.BoxPath{mp4.BoxTypeMoov(), mp4.BoxTypeTrak(), mp4.BoxTypeMdia(), mp4.BoxTypeHdlr()}
	var hasSound bool
	for _, handler := range extractPayloads[*mp4.Hdlr](content, path) {
		switch string(handler.HandlerType[:]) {
		case "vide":
			return false
		case "soun":
			hasSound = true
		}
	}
	return hasSound
}

// extractPayloads returns the boxes at path, or none if the file is malformed.
func extractPayloads[Payload mp4.IBox](content *io.SectionReader, path mp4.BoxPath) []Payload {
	boxes, err := mp4.ExtractBoxWithPayload(content, nil, path)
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

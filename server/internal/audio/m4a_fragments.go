package audio

import (
	"encoding/binary"
	"io"

	"github.com/abema/go-mp4"
)

// maxSampleCount is six hours of AAC at 48 kHz.
const maxSampleCount = 1 << 20

// measureFragmentedSeconds sums the samples of a fragmented file, whose movie
// header does not count those in the fragments. It returns 0 unless the file
// has a single track.
func measureFragmentedSeconds(content *io.SectionReader) float64 {
	mediaHeaders := extractPayloads[*mp4.Mdhd](content, nil, "moov/trak/mdia/mdhd")
	trackDefaults := extractPayloads[*mp4.Trex](content, nil, "moov/mvex/trex")
	if len(mediaHeaders) != 1 || mediaHeaders[0].Timescale == 0 || len(trackDefaults) != 1 || !hasPlausibleSampleCount(content) {
		return 0
	}

	var tickCount float64
	for _, table := range extractPayloads[*mp4.Stts](content, nil, "moov/trak/mdia/minf/stbl/stts") {
		for _, entry := range table.Entries {
			tickCount += float64(entry.SampleCount) * float64(entry.SampleDelta)
		}
	}
	for _, fragment := range extractBoxes(content, "moof/traf") {
		tickCount += countFragmentTicks(content, fragment, trackDefaults[0].DefaultSampleDuration)
	}
	return tickCount / float64(mediaHeaders[0].Timescale)
}

func countFragmentTicks(content *io.SectionReader, fragment *mp4.BoxInfo, defaultDuration uint32) float64 {
	const sampleDurationFlag = 0x100
	for _, header := range extractPayloads[*mp4.Tfhd](content, fragment, "tfhd") {
		if header.CheckFlag(mp4.TfhdDefaultSampleDurationPresent) {
			defaultDuration = header.DefaultSampleDuration
		}
	}

	var tickCount float64
	for _, run := range extractPayloads[*mp4.Trun](content, fragment, "trun") {
		if !run.CheckFlag(sampleDurationFlag) {
			tickCount += float64(run.SampleCount) * float64(defaultDuration)
			continue
		}
		for _, sample := range run.Entries {
			tickCount += float64(sample.SampleDuration)
		}
	}
	return tickCount
}

// hasPlausibleSampleCount reads the counts without decoding the runs, because
// go-mp4 allocates an entry for each declared sample.
func hasPlausibleSampleCount(content *io.SectionReader) bool {
	const versionAndFlagsBytes = 4
	var sampleCount int64
	for _, run := range extractBoxes(content, "moof/traf/trun") {
		var field [4]byte
		if _, err := content.ReadAt(field[:], int64(run.Offset+run.HeaderSize+versionAndFlagsBytes)); err != nil {
			return false
		}
		sampleCount += int64(binary.BigEndian.Uint32(field[:]))
	}
	return sampleCount > 0 && sampleCount <= maxSampleCount
}

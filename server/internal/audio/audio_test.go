package audio_test

import (
	"bytes"
	"io"
	"math/rand/v2"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/audio"
	"machikoe/server/internal/town/towntest"
)

func readSeedFile(t testing.TB, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(towntest.GetSeedPath(name))
	require.NoError(t, err)
	return content
}

func readFixture(t testing.TB, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return content
}

func inspect(content []byte) (audio.Info, error) {
	return audio.Inspect(io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))))
}

func TestInspect_MeasuresRecording(t *testing.T) {
	cases := map[string]struct {
		extension string
		seconds   float64
	}{
		"earthquake.mp3":       {".mp3", 26.5},
		"typhoon-shelters.mp3": {".mp3", 27.3},
		"water-outage.m4a":     {".m4a", 25.5},
	}
	for name, expected := range cases {
		t.Run(name, func(t *testing.T) {
			info, err := inspect(readSeedFile(t, name))

			require.NoError(t, err)
			assert.Equal(t, expected.extension, info.Extension)
			assert.InDelta(t, expected.seconds, info.Duration.Seconds(), 0.2)
		})
	}
}

func TestInspect_MeasuresEachLayoutThatEncodersWrite(t *testing.T) {
	for _, name := range []string{
		"variable-bit-rate.mp3", "no-frame-count.mp3", "index-last.m4a", "fragmented.m4a", "fragmented-after-index.m4a",
	} {
		t.Run(name, func(t *testing.T) {
			info, err := inspect(readFixture(t, name))

			require.NoError(t, err)
			assert.Equal(t, filepath.Ext(name), info.Extension)
			assert.InDelta(t, 3, info.Duration.Seconds(), 0.2)
		})
	}
}

func TestInspect_RejectsOtherContainersAndCodecs(t *testing.T) {
	for _, name := range []string{"opus.mp4", "mp3-in.wav", "video-with-mp3.mpg"} {
		t.Run(name, func(t *testing.T) {
			_, err := inspect(readFixture(t, name))

			assert.ErrorIs(t, err, audio.ErrUnsupported)
		})
	}
}

func TestInspect_RejectsTruncatedRecording(t *testing.T) {
	for _, name := range []string{"variable-bit-rate.mp3", "index-last.m4a", "fragmented.m4a"} {
		t.Run(name, func(t *testing.T) {
			content := readFixture(t, name)

			_, err := inspect(content[:len(content)*3/4])

			assert.ErrorIs(t, err, audio.ErrUnsupported)
		})
	}
}

func TestInspect_RejectsFragmentWithImplausibleSampleCount(t *testing.T) {
	const noFlagsAndMaxSampleCount = "\x00\x00\x00\x00\xff\xff\xff\xff"
	content := readFixture(t, "fragmented.m4a")
	_, runPayload, _ := bytes.Cut(content, []byte("trun"))
	copy(runPayload, noFlagsAndMaxSampleCount)

	_, err := inspect(content)

	assert.ErrorIs(t, err, audio.ErrUnsupported)
}

func TestInspect_RejectsOtherContent(t *testing.T) {
	m4a := readSeedFile(t, "water-outage.m4a")
	noise := make([]byte, 1<<20)
	_, err := rand.NewChaCha8([32]byte{}).Read(noise)
	require.NoError(t, err)

	for name, content := range map[string][]byte{
		"empty":                  nil,
		"text":                   []byte("this is not a recording"),
		"PDF":                    readSeedFile(t, "hazard-map-landslide.pdf"),
		"PNG":                    readSeedFile(t, "hazard-map-earthquake.png"),
		"noise after an ID3 tag": append([]byte("ID3\x04\x00\x00\x00\x00\x00\x00"), noise...),
		"ID3 tag beyond the end": []byte("ID3\x04\x00\x00\x7f\x7f\x7f\x7f"),
		"M4A box of size zero": slices.Concat(m4a[:bytes.Index(m4a, []byte("trak"))-4],
			[]byte("\x00\x00\x00\x01trak"), make([]byte, 8), m4a[bytes.Index(m4a, []byte("trak"))+12:]),
		"MP4 video": bytes.Replace(m4a, []byte("soun"), []byte("vide"), 1),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := inspect(content)

			assert.ErrorIs(t, err, audio.ErrUnsupported)
		})
	}
}

func FuzzInspect(f *testing.F) {
	f.Add(readFixture(f, "variable-bit-rate.mp3"))
	f.Add(readFixture(f, "fragmented-after-index.m4a"))
	m4a := readSeedFile(f, "water-outage.m4a")
	emptyMediaData := "\x00\x00\x00\x08mdat"
	f.Add(append(bytes.Clone(m4a[:bytes.Index(m4a, []byte("mdat"))-4]), emptyMediaData...))

	f.Fuzz(func(t *testing.T, content []byte) {
		info, err := inspect(content)

		if err == nil {
			assert.Positive(t, info.Duration)
		} else {
			assert.ErrorIs(t, err, audio.ErrUnsupported)
		}
	})
}

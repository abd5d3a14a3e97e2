package audio_test

import (
	"bytes"
	"io"
	"math/rand/v2"
	"os"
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
		"truncated M4A":          m4a[:len(m4a)/2],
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
	f.Add(readSeedFile(f, "earthquake.mp3")[:4096])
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

package hazardmap

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"testing"

	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
)

func FuzzInspectFile(f *testing.F) {
	var pngFile, jpegFile bytes.Buffer
	pixel := image.NewGray(image.Rect(0, 0, 1, 1))
	require.NoError(f, png.Encode(&pngFile, pixel))
	require.NoError(f, jpeg.Encode(&jpegFile, pixel, nil))
	for _, seed := range [][]byte{pngFile.Bytes(), jpegFile.Bytes(), []byte("%PDF-1.4\n%%EOF"), []byte("%PDF-1.4\n"), nil} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, content []byte) {
		format, err := inspectFile(io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))))

		if err != nil {
			require.Equal(t, "validation_failed", apperror.GetCode(err))
			return
		}
		require.Contains(t, []string{".pdf", ".png", ".jpg"}, format.extension)
	})
}

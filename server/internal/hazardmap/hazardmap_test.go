package hazardmap_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"path"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/change"
	"machikoe/server/internal/filestore"
	"machikoe/server/internal/hazardmap"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/postgres/postgrestest"
)

var pdfContent = []byte("%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n")

type fixture struct {
	*hazardmap.Service
	t *testing.T
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	files, err := filestore.Open(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, files.Close()) })
	return fixture{&hazardmap.Service{DB: postgrestest.NewDB(t), Files: files, Changes: &change.Bus{}, Now: time.Now}, t}
}

func (f fixture) publish(kind hazardmap.Kind, content []byte) (published hazardmap.HazardMap, err error) {
	upload, err := f.Files.Stage(bytes.NewReader(content), hazardmap.MaxFileBytes)
	if err != nil {
		return published, err
	}
	defer upload.Close()
	err = f.DB.InTx(f.t.Context(), func(tx *postgres.Tx) error {
		published, err = f.Publish(f.t.Context(), tx, audit.CommandLineActor, kind, upload)
		return err
	})
	return published, err
}

func (f fixture) publishPDF(kind hazardmap.Kind) hazardmap.HazardMap {
	published, err := f.publish(kind, pdfContent)
	require.NoError(f.t, err)
	return published
}

func (f fixture) delete(id uuid.UUID) error {
	return f.DB.InTx(f.t.Context(), func(tx *postgres.Tx) error {
		return f.Delete(f.t.Context(), tx, audit.CommandLineActor, id)
	})
}

func (f fixture) listCurrent() []hazardmap.HazardMap {
	current, err := f.ListCurrent(f.t.Context())
	require.NoError(f.t, err)
	return current
}

func encodeImages(t *testing.T) (pngContent, jpegContent []byte) {
	t.Helper()
	picture := image.NewGray(image.Rect(0, 0, 8, 8))
	var pngBuffer, jpegBuffer bytes.Buffer
	require.NoError(t, png.Encode(&pngBuffer, picture))
	require.NoError(t, jpeg.Encode(&jpegBuffer, picture, nil))
	return pngBuffer.Bytes(), jpegBuffer.Bytes()
}

func TestPublish_TakesTheFormatFromTheContent(t *testing.T) {
	f := newFixture(t)
	pngContent, jpegContent := encodeImages(t)
	for _, testCase := range []struct {
		content   []byte
		extension string
		fileType  hazardmap.FileType
	}{{pdfContent, ".pdf", hazardmap.PDF}, {pngContent, ".png", hazardmap.Image}, {jpegContent, ".jpg", hazardmap.Image}} {
		published, err := f.publish(hazardmap.Landslide, testCase.content)

		require.NoError(t, err)
		assert.Equal(t, testCase.extension, path.Ext(published.FileName))
		assert.Equal(t, testCase.fileType, published.FileType)
	}
}

func TestPublish_AcceptsAJPEGWithAppendedData(t *testing.T) {
	_, jpegContent := encodeImages(t)

	_, err := newFixture(t).publish(hazardmap.Landslide, append(jpegContent, make([]byte, 1<<20)...))

	assert.NoError(t, err)
}

func TestPublish_RefusesOtherAndDamagedFiles(t *testing.T) {
	f := newFixture(t)
	pngContent, jpegContent := encodeImages(t)
	for name, testCase := range map[string]struct {
		content []byte
		code    string
	}{
		"empty":          {nil, hazardmap.FieldUnsupportedFormat},
		"HTML":           {[]byte("<html><body>Not found</body></html>"), hazardmap.FieldUnsupportedFormat},
		"SVG":            {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), hazardmap.FieldUnsupportedFormat},
		"truncated PDF":  {pdfContent[:20], hazardmap.FieldDamagedFile},
		"truncated PNG":  {pngContent[:len(pngContent)-12], hazardmap.FieldDamagedFile},
		"truncated JPEG": {jpegContent[:len(jpegContent)-4], hazardmap.FieldDamagedFile},
		"truncated JPEG with a thumbnail": {
			slices.Concat(jpegContent[:2], []byte("\xff\xe1\x00\x06\xff\xd8\xff\xd9"), jpegContent[2:len(jpegContent)-4]),
			hazardmap.FieldDamagedFile,
		},
		"JPEG signature": {jpegContent[:10], hazardmap.FieldDamagedFile},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := f.publish(hazardmap.Landslide, testCase.content)

			assert.Equal(t, []apperror.FieldError{{Field: "file", Code: testCase.code}}, apperror.GetFields(err))
		})
	}
}

func TestPublish_GivesConcurrentUploadsDistinctVersions(t *testing.T) {
	f := newFixture(t)
	var uploads sync.WaitGroup

	for range 4 {
		uploads.Go(func() {
			_, err := f.publish(hazardmap.Landslide, pdfContent)
			assert.NoError(t, err)
		})
	}
	uploads.Wait()

	assert.Equal(t, 4, f.listCurrent()[0].Version)
}

func TestPublish_NeverReusesADeletedVersion(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.delete(f.publishPDF(hazardmap.Landslide).ID))

	published := f.publishPDF(hazardmap.Landslide)

	assert.Equal(t, 2, published.Version)
}

func TestListCurrent_ReturnsTheNewestVersionOfEachKind(t *testing.T) {
	f := newFixture(t)
	f.publishPDF(hazardmap.Landslide)
	landslide, earthquake := f.publishPDF(hazardmap.Landslide), f.publishPDF(hazardmap.Earthquake)

	assert.Equal(t, []hazardmap.HazardMap{landslide, earthquake}, f.listCurrent())
}

func TestDelete_MakesThePreviousVersionCurrent(t *testing.T) {
	f := newFixture(t)
	previous, newest := f.publishPDF(hazardmap.Landslide), f.publishPDF(hazardmap.Landslide)

	require.NoError(t, f.delete(newest.ID))

	assert.Equal(t, []hazardmap.HazardMap{previous}, f.listCurrent())
}

func TestDelete_RemovesTheFile(t *testing.T) {
	f := newFixture(t)
	published := f.publishPDF(hazardmap.Landslide)

	require.NoError(t, f.delete(published.ID))

	_, err := f.Files.OpenFile(published.FileName)
	assert.Equal(t, "not_found", apperror.GetCode(err))
}

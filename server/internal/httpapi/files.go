package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"path"
	"syscall"
	"time"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/filestore"
)

const (
	uploadFieldName = "file"
	// uploadIdleTimeout ends a stalled upload and lets a slow one continue.
	uploadIdleTimeout      = 20 * time.Second
	multipartOverheadBytes = 64 << 10
)

// contentTypeByExtension is fixed, unlike package mime's table, which depends
// on the host. The server chooses each extension from the file's content.
var contentTypeByExtension = map[string]string{
	".mp3": "audio/mpeg",
	".m4a": "audio/mp4",
	".pdf": "application/pdf",
	".png": "image/png",
	".jpg": "image/jpeg",
}

// receiveUpload streams the multipart field "file" to the staging directory,
// without holding it in memory. The caller must Close the Upload.
func (s *Server) receiveUpload(w http.ResponseWriter, r *http.Request, maxBytes int64) (*filestore.Upload, error) {
	if r.ContentLength > maxBytes+multipartOverheadBytes {
		return nil, apperror.TooLarge(maxBytes)
	}
	controller := http.NewResponseController(w)
	deadline := time.Now().Add(transferTimeout)
	if err := controller.SetWriteDeadline(deadline.Add(requestTimeout)); err != nil {
		return nil, fmt.Errorf("extend write deadline: %w", err)
	}

	r.Body = http.MaxBytesReader(w, r.Body, maxBytes+multipartOverheadBytes)
	part, err := findFilePart(r)
	if err != nil {
		return nil, err
	}
	return s.Files.Stage(uploadReader{part: part, controller: controller, deadline: deadline}, maxBytes)
}

func findFilePart(r *http.Request) (*multipart.Part, error) {
	reader, err := r.MultipartReader()
	if err != nil {
		return nil, apperror.Malformed("the body must be multipart/form-data")
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.InvalidField(uploadFieldName, apperror.FieldRequired)
		}
		if err != nil {
			return nil, toBodyError(err)
		}
		if part.FormName() == uploadFieldName {
			return part, nil
		}
	}
}

// uploadReader extends the connection's read deadline while data arrives.
type uploadReader struct {
	part       io.Reader
	controller *http.ResponseController
	deadline   time.Time
}

func (u uploadReader) Read(buffer []byte) (int, error) {
	timeout := min(uploadIdleTimeout, time.Until(u.deadline))
	if err := u.controller.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return 0, toBodyError(err)
	}
	byteCount, err := u.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, toBodyError(err)
	}
	return byteCount, err
}

// serveFile responds with a stored file, with Range support. The caller has
// checked that name is public. Clients revalidate, so a withdrawal applies.
func (s *Server) serveFile(w http.ResponseWriter, r *http.Request, name string) {
	if err := http.NewResponseController(w).SetWriteDeadline(time.Now().Add(transferTimeout)); err != nil {
		writeError(w, r, fmt.Errorf("extend write deadline: %w", err))
		return
	}
	file, err := s.Files.OpenFile(name)
	if errors.Is(err, syscall.ENAMETOOLONG) {
		err = apperror.NotFound("no file has a name of %d bytes", len(name))
	}
	if err != nil {
		writeError(w, r, err)
		return
	}
	defer file.Close()

	w.Header().Set("Content-Type", contentTypeByExtension[path.Ext(name)])
	w.Header().Set("Cache-Control", "no-cache")
	// A name is never reused for other content.
	w.Header().Set("ETag", `"`+name+`"`)
	http.ServeContent(w, r, name, time.Time{}, file)
}

package httpapi

import (
	"context"
	"fmt"
	"io"
	"net/http"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/shelterimport"
)

func (s *Server) PreviewShelterImport(w http.ResponseWriter, r *http.Request) {
	file, _, err := s.receiveShelterFile(w, r)
	if err != nil {
		writeError(w, r, err)
		return
	}
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	defer cancel()
	report, err := shelterimport.Preview(ctx, s.DB, file)
	writeResult(w, r, toAPIImportReport(report), err)
}

func (s *Server) ImportShelters(w http.ResponseWriter, r *http.Request, _ api.ImportSheltersParams) {
	file, digest, err := s.receiveShelterFile(w, r)
	if err != nil {
		writeError(w, r, err)
		return
	}
	s.serveWrite(w, r, http.StatusOK, digest, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		report, err := shelterimport.Apply(ctx, tx, actor, s.Shelters, file)
		return toAPIImportReport(report), err
	})
}

func (s *Server) receiveShelterFile(w http.ResponseWriter, r *http.Request) (file shelterimport.File, digest []byte, err error) {
	upload, err := s.receiveUpload(w, r, shelterimport.MaxFileBytes)
	if err != nil {
		return file, nil, err
	}
	defer upload.Close()
	content, err := io.ReadAll(upload.NewReader())
	if err != nil {
		return file, nil, fmt.Errorf("read staged upload: %w", err)
	}
	file, err = shelterimport.Parse(content, s.Town.BoundingBox)
	return file, upload.SHA256, err
}

func toAPIImportReport(report shelterimport.Report) api.ShelterImportReport {
	return api.ShelterImportReport{
		Rows:           mapSlice(report.Rows, toAPIImportRow),
		IgnoredColumns: convertStrings[string](report.IgnoredColumns),
		IgnoredSheets:  convertStrings[string](report.IgnoredSheets),
	}
}

func toAPIImportRow(row shelterimport.Row) api.ShelterImportRow {
	converted := api.ShelterImportRow{
		RowNumber:     row.Number,
		NameJa:        row.NameJa,
		Action:        api.ShelterImportAction(row.Action),
		ChangedFields: convertStrings[string](row.ChangedFields),
		Problems: mapSlice(row.Problems, func(problem shelterimport.Problem) api.ShelterImportProblem {
			return api.ShelterImportProblem{Code: api.ShelterImportProblemCode(problem.Code), Column: problem.Column, Value: problem.Value}
		}),
	}
	if row.Details != nil {
		converted.Shelter = new(toAPIShelterInput(*row.Details))
	}
	return converted
}

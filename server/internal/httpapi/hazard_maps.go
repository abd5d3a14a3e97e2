package httpapi

import (
	"context"
	"net/http"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/hazardmap"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/responsecache"
)

func (s *Server) ListHazardMaps(w http.ResponseWriter, r *http.Request) {
	s.servePublic(w, r, responsecache.Key{Name: "hazardMaps"}, func(ctx context.Context) (any, error) {
		hazardMaps, err := s.HazardMaps.ListCurrent(ctx)
		return api.HazardMapList{Items: mapSlice(hazardMaps, toAPIHazardMap)}, err
	})
}

func (s *Server) GetHazardMapFile(w http.ResponseWriter, r *http.Request, name api.FileName) {
	if !hazardmap.IsFileName(name) {
		writeError(w, r, apperror.NotFound("hazard map file %q does not exist", name))
		return
	}
	s.serveFile(w, r, name)
}

func (s *Server) ListHazardMapVersions(w http.ResponseWriter, r *http.Request) {
	hazardMaps, err := s.HazardMaps.ListVersions(r.Context())
	writeResult(w, r, api.HazardMapList{Items: mapSlice(hazardMaps, toAPIHazardMap)}, err)
}

func (s *Server) UploadHazardMap(w http.ResponseWriter, r *http.Request, params api.UploadHazardMapParams) {
	upload, err := s.receiveUpload(w, r, hazardmap.MaxFileBytes)
	if err != nil {
		writeError(w, r, err)
		return
	}
	defer upload.Close()
	s.serveWrite(w, r, http.StatusCreated, upload.SHA256, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		published, err := s.HazardMaps.Publish(ctx, tx, actor, hazardmap.Kind(params.Kind), upload)
		return toAPIHazardMap(published), err
	})
}

func (s *Server) DeleteHazardMap(w http.ResponseWriter, r *http.Request, id api.ID) {
	s.serveWrite(w, r, http.StatusNoContent, nil, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		return nil, s.HazardMaps.Delete(ctx, tx, actor, id)
	})
}

func toAPIHazardMap(hazardMap hazardmap.HazardMap) api.HazardMap {
	return api.HazardMap{
		ID:        hazardMap.ID,
		Kind:      api.HazardMapKind(hazardMap.Kind),
		FileURL:   "/files/hazard-maps/" + hazardMap.FileName,
		FileType:  api.HazardMapFileType(hazardMap.FileType),
		SizeBytes: hazardMap.SizeBytes,
		Version:   hazardMap.Version,
		UpdatedAt: hazardMap.UpdatedAt,
	}
}

package httpapi

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/evacuation"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
)

func (s *Server) ListStaffBroadcasts(w http.ResponseWriter, r *http.Request, params api.ListStaffBroadcastsParams) {
	status := fromOptional(params.Status)
	if status != "" && !status.Valid() {
		writeError(w, r, apperror.Malformed("status %q is not a broadcast status", status))
		return
	}
	cursor, err := broadcast.ParseCursor(fromOptional(params.Cursor))
	if err != nil {
		writeError(w, r, err)
		return
	}

	page, err := s.Broadcasts.List(r.Context(), broadcast.Filter{Status: broadcast.Status(status), After: cursor})
	if err != nil {
		writeError(w, r, err)
		return
	}
	items, err := loadStaffBroadcasts(r.Context(), s.DB, page.Items)
	writeResult(w, r, api.StaffBroadcastPage{Items: items, NextCursor: toOptional(page.Next.String())}, err)
}

func (s *Server) GetStaffBroadcast(w http.ResponseWriter, r *http.Request, id api.ID) {
	stored, err := s.Broadcasts.Get(r.Context(), id)
	if err != nil {
		writeError(w, r, err)
		return
	}
	body, err := loadStaffBroadcast(r.Context(), s.DB, stored)
	writeResult(w, r, body, err)
}

func (s *Server) CreateBroadcast(w http.ResponseWriter, r *http.Request, _ api.CreateBroadcastParams) {
	var body api.BroadcastInput
	if !readJSON(w, r, &body) {
		return
	}
	s.serveBroadcastWrite(w, r, http.StatusCreated, body, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (broadcast.Broadcast, error) {
		return s.Broadcasts.Create(ctx, tx, actor, broadcast.Input{
			TitleJa:      body.TitleJa,
			BodyJa:       body.BodyJa,
			Translations: fromAPITexts(body.Translations),
			Category:     broadcast.Category(body.Category),
			Status:       broadcast.Status(body.Status),
			SendPush:     body.SendPush,
		})
	})
}

func (s *Server) UpdateBroadcast(w http.ResponseWriter, r *http.Request, id api.ID, _ api.UpdateBroadcastParams) {
	var body api.BroadcastUpdate
	if !readJSON(w, r, &body) {
		return
	}
	s.serveBroadcastWrite(w, r, http.StatusOK, body, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (broadcast.Broadcast, error) {
		if err := evacuation.CheckBroadcastEditable(ctx, tx, id); err != nil {
			return broadcast.Broadcast{}, err
		}
		return s.Broadcasts.Update(ctx, tx, actor, id, broadcast.Edit{
			Input: broadcast.Input{
				TitleJa:      body.TitleJa,
				BodyJa:       body.BodyJa,
				Translations: fromAPITexts(body.Translations),
				Category:     broadcast.Category(body.Category),
				Status:       broadcast.Status(body.Status),
				SendPush:     body.SendPush,
			},
			Version:            body.Version,
			ConfirmedLanguages: convertStrings[language.Code](fromOptional(body.ConfirmedLanguages)),
		})
	})
}

func (s *Server) WithdrawBroadcast(w http.ResponseWriter, r *http.Request, id api.ID) {
	s.serveBroadcastWrite(w, r, http.StatusOK, nil, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (broadcast.Broadcast, error) {
		return s.Broadcasts.Withdraw(ctx, tx, actor, id)
	})
}

func (s *Server) DeleteBroadcast(w http.ResponseWriter, r *http.Request, id api.ID) {
	s.serveWrite(w, r, http.StatusNoContent, nil, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		return nil, s.Broadcasts.Delete(ctx, tx, actor, id)
	})
}

func (s *Server) UploadBroadcastAudio(w http.ResponseWriter, r *http.Request, id api.ID) {
	upload, err := s.receiveUpload(w, r, broadcast.MaxAudioBytes)
	if err != nil {
		writeError(w, r, err)
		return
	}
	defer upload.Close()

	s.serveBroadcastWrite(w, r, http.StatusOK, upload.SHA256, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (broadcast.Broadcast, error) {
		return s.Broadcasts.AttachAudio(ctx, tx, actor, id, upload)
	})
}

func (s *Server) DeleteBroadcastAudio(w http.ResponseWriter, r *http.Request, id api.ID) {
	s.serveBroadcastWrite(w, r, http.StatusOK, nil, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (broadcast.Broadcast, error) {
		return s.Broadcasts.RemoveAudio(ctx, tx, actor, id)
	})
}

// serveBroadcastWrite is serveWrite for the writes that return a StaffBroadcast.
func (s *Server) serveBroadcastWrite(
	w http.ResponseWriter, r *http.Request, status int, content any,
	write func(context.Context, *postgres.Tx, audit.Actor) (broadcast.Broadcast, error),
) {
	s.serveWrite(w, r, status, content, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		written, err := write(ctx, tx, actor)
		if err != nil {
			return nil, err
		}
		return loadStaffBroadcast(ctx, tx, written)
	})
}

func loadStaffBroadcast(ctx context.Context, querier postgres.Querier, b broadcast.Broadcast) (api.StaffBroadcast, error) {
	items, err := loadStaffBroadcasts(ctx, querier, []broadcast.Broadcast{b})
	return items[0], err
}

func loadStaffBroadcasts(ctx context.Context, querier postgres.Querier, items []broadcast.Broadcast) ([]api.StaffBroadcast, error) {
	ids := mapSlice(items, func(b broadcast.Broadcast) uuid.UUID { return b.ID })
	sentDeviceCounts, err := push.CountSentDevices(ctx, querier, ids)
	return mapSlice(items, func(b broadcast.Broadcast) api.StaffBroadcast {
		return toAPIStaffBroadcast(b, sentDeviceCounts)
	}), err
}

func toAPIStaffBroadcast(b broadcast.Broadcast, sentDeviceCounts map[uuid.UUID]int) api.StaffBroadcast {
	converted := api.StaffBroadcast{
		ID:               b.ID,
		TitleJa:          b.TitleJa,
		BodyJa:           b.BodyJa,
		Translations:     toAPITexts(b.Translations),
		Category:         api.BroadcastCategory(b.Category),
		Status:           api.BroadcastStatus(b.Status),
		SendPush:         b.SendPush,
		AudioURL:         toAudioURL(b.AudioFileName),
		AudioDurationSec: b.AudioDurationSec,
		OrderStatus:      toOptional(api.OrderStatus(b.OrderStatus)),
		OrderLevel:       toOptional(api.OrderLevel(b.OrderLevel)),
		Version:          b.Version,
		AiredAt:          b.AiredAt,
		UpdatedAt:        b.UpdatedAt,
		CorrectedAt:      b.CorrectedAt,
	}
	if sentDeviceCount, isSent := sentDeviceCounts[b.ID]; isSent {
		converted.SentDeviceCount = &sentDeviceCount
	}
	return converted
}

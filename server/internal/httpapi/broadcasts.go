package httpapi

import (
	"context"
	"net/http"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/responsecache"
)

const audioPathPrefix = "/files/audio/"

func (s *Server) ListBroadcasts(w http.ResponseWriter, r *http.Request, params api.ListBroadcastsParams) {
	category := fromOptional(params.Category)
	if category != "" && !category.Valid() {
		writeError(w, r, apperror.Malformed("category %q is not a broadcast category", category))
		return
	}
	cursor, err := broadcast.ParseCursor(fromOptional(params.Cursor))
	if err != nil {
		writeError(w, r, err)
		return
	}

	key := responsecache.Key{Name: "broadcasts:" + string(category), Parameter: cursor.String()}
	s.servePublic(w, r, key, func(ctx context.Context) (any, error) {
		return s.loadBroadcastPage(ctx, broadcast.Filter{
			Status: broadcast.StatusPublished, Category: broadcast.Category(category), After: cursor,
		})
	})
}

// loadBroadcastPage adds the revision to the unfiltered first page. It reads the revision first,
// so that a write between the two queries makes a device refetch instead of missing the write.
func (s *Server) loadBroadcastPage(ctx context.Context, filter broadcast.Filter) (api.BroadcastPage, error) {
	var recentRevision string
	if filter == (broadcast.Filter{Status: broadcast.StatusPublished}) {
		var err error
		if recentRevision, err = s.Broadcasts.GetRecentRevision(ctx); err != nil {
			return api.BroadcastPage{}, err
		}
	}
	page, err := s.Broadcasts.List(ctx, filter)
	return api.BroadcastPage{
		Items:          mapSlice(page.Items, toAPIBroadcast),
		NextCursor:     toOptional(page.Next.String()),
		RecentRevision: toOptional(recentRevision),
	}, err
}

func (s *Server) ListWithdrawnBroadcasts(w http.ResponseWriter, r *http.Request) {
	s.servePublic(w, r, responsecache.Key{Name: "withdrawnBroadcasts"}, func(ctx context.Context) (any, error) {
		ids, err := s.Broadcasts.ListWithdrawnIDs(ctx)
		return api.WithdrawnBroadcastList{Items: ids}, err
	})
}

func (s *Server) GetBroadcast(w http.ResponseWriter, r *http.Request, id api.ID) {
	s.servePublic(w, r, responsecache.Key{Name: "broadcast", Parameter: id.String()}, func(ctx context.Context) (any, error) {
		published, err := s.Broadcasts.GetPublished(ctx, id)
		return toAPIBroadcast(published), err
	})
}

func (s *Server) GetAudioFile(w http.ResponseWriter, r *http.Request, name api.FileName) {
	if err := s.Broadcasts.CheckAudioPublished(r.Context(), name); err != nil {
		writeError(w, r, err)
		return
	}
	s.serveFile(w, r, name)
}

func toAPIBroadcast(b broadcast.Broadcast) api.Broadcast {
	return api.Broadcast{
		ID:               b.ID,
		TitleJa:          b.TitleJa,
		BodyJa:           b.BodyJa,
		Translations:     toAPITexts(b.Translations),
		Category:         api.BroadcastCategory(b.Category),
		Status:           api.BroadcastStatus(b.Status),
		AudioURL:         toAudioURL(b.AudioFileName),
		AudioDurationSec: b.AudioDurationSec,
		OrderStatus:      toOptional(api.OrderStatus(b.OrderStatus)),
		OrderLevel:       toOptional(api.OrderLevel(b.OrderLevel)),
		AiredAt:          fromOptional(b.AiredAt),
		UpdatedAt:        b.UpdatedAt,
		CorrectedAt:      b.CorrectedAt,
	}
}

func toAudioURL(fileName string) *string {
	if fileName == "" {
		return nil
	}
	return new(audioPathPrefix + fileName)
}

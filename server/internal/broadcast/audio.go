package broadcast

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audio"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/filestore"
	"machikoe/server/internal/postgres"
)

// MaxAudioBytes is the size limit of a recording.
const MaxAudioBytes = 10 << 20

// AttachAudio adds or replaces the recording of a draft or a published
// broadcast, including that of an active order.
func (s *Service) AttachAudio(ctx context.Context, tx *postgres.Tx, actor audit.Actor, id uuid.UUID, upload *filestore.Upload) (Broadcast, error) {
	info, err := audio.Inspect(upload.NewReader())
	if err != nil {
		return Broadcast{}, apperror.InvalidField("file", "unsupported_audio")
	}
	broadcast, err := s.detachAudio(ctx, tx, id)
	if err != nil {
		return Broadcast{}, err
	}

	broadcast.AudioFileName = uuid.NewString() + info.Extension
	broadcast.AudioDurationSec = info.Duration.Round(100 * time.Millisecond).Seconds()
	saved, err := s.saveAndAudit(ctx, tx, actor, actionAttachAudio, broadcast)
	if err != nil {
		return Broadcast{}, err
	}
	return saved, upload.Commit(saved.AudioFileName)
}

// RemoveAudio deletes the recording of a draft or a published broadcast.
func (s *Service) RemoveAudio(ctx context.Context, tx *postgres.Tx, actor audit.Actor, id uuid.UUID) (Broadcast, error) {
	broadcast, err := s.detachAudio(ctx, tx, id)
	if err != nil {
		return Broadcast{}, err
	}
	return s.saveAndAudit(ctx, tx, actor, actionRemoveAudio, broadcast)
}

// CheckAudioPublished returns a not-found error unless fileName is the
// recording of a published broadcast.
func (s *Service) CheckAudioPublished(ctx context.Context, fileName string) error {
	var isPublished bool
	err := s.DB.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM broadcasts WHERE audio_file_name = $1 AND status = 'published')`,
		fileName).Scan(&isPublished)
	if err != nil {
		return fmt.Errorf("look up audio file: %w", err)
	}
	if !isPublished {
		return apperror.NotFound("file %q does not exist", fileName)
	}
	return nil
}

// detachAudio locks a broadcast and returns it, unsaved, without audio.
func (s *Service) detachAudio(ctx context.Context, tx *postgres.Tx, id uuid.UUID) (Broadcast, error) {
	broadcast, err := lockBroadcast(ctx, tx, id)
	if err != nil {
		return Broadcast{}, err
	}
	if broadcast.Status == StatusWithdrawn {
		return Broadcast{}, newWithdrawnError(id)
	}
	s.removeAudioFile(tx, broadcast)
	broadcast.AudioFileName, broadcast.AudioDurationSec, broadcast.UpdatedAt = "", 0, s.Now()
	return broadcast, nil
}

func (s *Service) removeAudioFile(tx *postgres.Tx, broadcast Broadcast) {
	if broadcast.AudioFileName != "" {
		s.Files.RemoveAfterCommit(tx, broadcast.AudioFileName)
	}
}

package broadcast

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/change"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
)

const (
	actionSaveDraft   audit.Action = "broadcast.save_draft"
	actionPublish     audit.Action = "broadcast.publish"
	actionEdit        audit.Action = "broadcast.edit"
	actionWithdraw    audit.Action = "broadcast.withdraw"
	actionDelete      audit.Action = "broadcast.delete"
	actionAttachAudio audit.Action = "broadcast.attach_audio"
	actionRemoveAudio audit.Action = "broadcast.remove_audio"
)

// Create saves a draft or publishes a new broadcast.
func (s *Service) Create(ctx context.Context, tx *postgres.Tx, actor audit.Actor, input Input) (Broadcast, error) {
	input, err := input.normalize()
	if err != nil {
		return Broadcast{}, err
	}
	now := s.Now()
	return s.saveOrPublish(ctx, tx, actor, newDraft(now).apply(input, now))
}

// Update edits or publishes a draft, or corrects a published broadcast. A
// correction never sends a push.
func (s *Service) Update(ctx context.Context, tx *postgres.Tx, actor audit.Actor, id uuid.UUID, edit Edit) (Broadcast, error) {
	stored, err := lockBroadcast(ctx, tx, id)
	if err != nil {
		return Broadcast{}, err
	}
	if edit.Translations == nil {
		edit.Translations = stored.Translations
	}
	input, err := edit.normalize()
	if err != nil {
		return Broadcast{}, err
	}
	if err := stored.checkEdit(edit); err != nil {
		return Broadcast{}, err
	}

	input.Translations = removeOutdatedTranslations(stored, input, edit.ConfirmedLanguages)
	edited := stored.apply(input, s.Now())
	if stored.Status == StatusDraft {
		return s.saveOrPublish(ctx, tx, actor, edited)
	}
	if err := s.Outbox.UpdateTexts(ctx, tx, id, edited.getPushTexts()); err != nil {
		return Broadcast{}, err
	}
	return s.saveAndAudit(ctx, tx, actor, actionEdit, edited)
}

// Withdraw hides a published broadcast and its notification from residents.
// Withdrawing it again changes nothing, so a retry is safe.
func (s *Service) Withdraw(ctx context.Context, tx *postgres.Tx, actor audit.Actor, id uuid.UUID) (Broadcast, error) {
	broadcast, err := lockBroadcast(ctx, tx, id)
	switch {
	case err != nil:
		return Broadcast{}, err
	case broadcast.Status == StatusWithdrawn:
		return broadcast, nil
	case broadcast.Status == StatusDraft:
		return Broadcast{}, apperror.Conflict("broadcast_not_published", "broadcast %s is a draft", id)
	case broadcast.hasActiveOrder():
		return Broadcast{}, newOrderActiveError(id)
	}

	if err := s.Outbox.Revoke(ctx, tx, id); err != nil {
		return Broadcast{}, err
	}
	broadcast.Status = StatusWithdrawn
	broadcast.Version++
	broadcast.UpdatedAt = s.Now()
	return s.saveAndAudit(ctx, tx, actor, actionWithdraw, broadcast)
}

// Delete removes a draft with its audio.
func (s *Service) Delete(ctx context.Context, tx *postgres.Tx, actor audit.Actor, id uuid.UUID) error {
	broadcast, err := lockBroadcast(ctx, tx, id)
	if err != nil {
		return err
	}
	if broadcast.Status != StatusDraft {
		return apperror.Conflict("broadcast_not_draft", "broadcast %s is %s; only a draft can be deleted", id, broadcast.Status)
	}

	if _, err := tx.Exec(ctx, `DELETE FROM broadcasts WHERE id = $1`, id); err != nil {
		return fmt.Errorf("delete broadcast %s: %w", id, err)
	}
	s.removeAudioFile(tx, broadcast)
	return recordAction(ctx, tx, actor, actionDelete, broadcast)
}

func (b Broadcast) checkEdit(edit Edit) error {
	if b.Status == StatusWithdrawn {
		return newWithdrawnError(b.ID)
	}
	if b.hasActiveOrder() {
		return newOrderActiveError(b.ID)
	}
	if err := apperror.CheckVersion(edit.Version, b.Version); err != nil {
		return err
	}
	if b.Status == StatusPublished && edit.Status == StatusDraft {
		return apperror.Conflict("broadcast_not_draft", "broadcast %s is published and cannot become a draft", b.ID)
	}
	return nil
}

// saveOrPublish stores a broadcast that residents have not seen before.
func (s *Service) saveOrPublish(ctx context.Context, tx *postgres.Tx, actor audit.Actor, broadcast Broadcast) (Broadcast, error) {
	if broadcast.Status == StatusDraft {
		return s.saveAndAudit(ctx, tx, actor, actionSaveDraft, broadcast)
	}
	published, err := s.saveAndAudit(ctx, tx, actor, actionPublish, broadcast)
	if err != nil || !published.SendPush {
		return published, err
	}

	priority := push.PriorityNormal
	if published.Category == CategoryEmergency {
		priority = push.PriorityAlarm
	}
	return published, s.Outbox.Enqueue(ctx, tx, push.Draft{
		BroadcastID: published.ID,
		Category:    string(published.Category),
		Priority:    priority,
		Texts:       published.getPushTexts(),
	})
}

func (s *Service) saveAndAudit(ctx context.Context, tx *postgres.Tx, actor audit.Actor, action audit.Action, broadcast Broadcast) (Broadcast, error) {
	if err := recordAction(ctx, tx, actor, action, broadcast); err != nil {
		return Broadcast{}, err
	}
	return s.save(ctx, tx, broadcast)
}

// save stores broadcast and, unless it is a draft, announces the change.
func (s *Service) save(ctx context.Context, tx *postgres.Tx, broadcast Broadcast) (Broadcast, error) {
	stored, err := storeBroadcast(ctx, tx, broadcast)
	if err != nil || stored.Status == StatusDraft {
		return stored, err
	}
	return stored, s.Changes.Announce(ctx, tx, change.Broadcasts)
}

func recordAction(ctx context.Context, tx *postgres.Tx, actor audit.Actor, action audit.Action, broadcast Broadcast) error {
	return audit.Record(ctx, tx, audit.Entry{
		Actor: actor, Action: action, SubjectID: broadcast.ID.String(), Summary: broadcast.TitleJa,
	})
}

func newWithdrawnError(id uuid.UUID) error {
	return apperror.Conflict("broadcast_withdrawn", "broadcast %s was withdrawn and cannot change", id)
}

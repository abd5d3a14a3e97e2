// Package audit records who performed each staff action.
package audit

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"machikoe/server/internal/postgres"
)

// Actor is the staff member on whose behalf a write runs.
type Actor struct {
	ID    uuid.UUID
	Email string
}

// CommandLineActor performs the actions that have no signed-in user.
var CommandLineActor = Actor{}

// Action is a subject and a verb, such as "broadcast.publish". Each subject
// package declares the actions that it records, and AuditAction in
// openapi.yaml lists them all.
type Action string

// Entry describes one action.
type Entry struct {
	Actor  Actor
	Action Action
	// SubjectID identifies the affected record, if there is exactly one.
	SubjectID string
	// Summary names the subject for a reader, such as a broadcast's title.
	Summary string
}

// Record stores entry in tx, so that it exists exactly when the action does.
func Record(ctx context.Context, tx *postgres.Tx, entry Entry) error {
	actorID := uuid.NullUUID{UUID: entry.Actor.ID, Valid: entry.Actor.ID != uuid.Nil}
	_, err := tx.Exec(ctx, `
		INSERT INTO audit_log (actor_id, actor_email, action, subject_id, summary)
		VALUES ($1, $2, $3, $4, $5)`,
		actorID, entry.Actor.Email, entry.Action, entry.SubjectID, entry.Summary)
	if err != nil {
		return fmt.Errorf("record audit entry %s: %w", entry.Action, err)
	}
	return nil
}

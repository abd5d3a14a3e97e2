package staff

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/postgres"
)

var errInvalidSession = apperror.New(apperror.KindUnauthenticated, "unauthenticated",
	"the session token is missing, invalid, expired or revoked")

// Session is one sign-in of a User.
type Session struct {
	ID        uuid.UUID
	User      User
	ExpiresAt time.Time
}

// Authenticate returns the session of token. It reads the account on every
// call, so a revocation, deactivation or role change applies at once.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	claims, ok := s.verifyToken(sessionAudience, token)
	if !ok {
		return Session{}, errInvalidSession
	}

	session := Session{ID: claims.ID, ExpiresAt: claims.ExpiresAt}
	err := s.DB.QueryRow(ctx, `
		SELECT `+userColumns+`
		FROM staff_sessions JOIN staff_users ON staff_users.id = user_id
		WHERE staff_sessions.id = $1 AND is_active`,
		claims.ID).Scan(session.User.getScanTargets()...)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, errInvalidSession
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// SignOut revokes session.
func (s *Service) SignOut(ctx context.Context, tx *postgres.Tx, session Session) error {
	if _, err := tx.Exec(ctx, `DELETE FROM staff_sessions WHERE id = $1`, session.ID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return audit.Record(ctx, tx, audit.Entry{Actor: session.User.ToActor(), Action: actionSignOut})
}

// DeleteExpired removes the expired sessions and one-time codes.
func (s *Service) DeleteExpired(ctx context.Context) error {
	if _, err := s.DB.Exec(ctx, `DELETE FROM staff_sessions WHERE expires_at <= $1`, s.Now()); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if _, err := s.DB.Exec(ctx, `DELETE FROM staff_codes WHERE expires_at <= $1`, s.Now()); err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	return nil
}

// revokeAccess deletes the one-time codes of userID, and its sessions other
// than keptSessionID, which may be uuid.Nil.
func revokeAccess(ctx context.Context, tx *postgres.Tx, userID, keptSessionID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM staff_sessions WHERE user_id = $1 AND id <> $2`, userID, keptSessionID); err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	if _, err := tx.Exec(ctx, `DELETE FROM staff_codes WHERE user_id = $1`, userID); err != nil {
		return fmt.Errorf("delete codes: %w", err)
	}
	return nil
}

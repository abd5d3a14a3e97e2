package staff

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/throttle"
	"machikoe/server/internal/validation"
)

// maxHourlyFailuresPerSession keeps a stolen session from guessing the password.
const maxHourlyFailuresPerSession = 5

var errIncorrectPassword = apperror.New(apperror.KindInvalid, "incorrect_password", "currentPassword is incorrect")

// PasswordChange is the input of ChangePassword.
type PasswordChange struct {
	CurrentPassword string `validate:"required,text"`
	NewPassword     string
}

// ChangePassword sets the password of session's user, and revokes the user's
// codes and other sessions.
func (s *Service) ChangePassword(ctx context.Context, session Session, input PasswordChange) error {
	if err := validation.Check(input); err != nil {
		return err
	}
	if err := validateNewPassword(input.NewPassword); err != nil {
		return err
	}
	limit := newHourlyLimit("password-change:"+session.ID.String(), maxHourlyFailuresPerSession)
	if err := throttle.Consume(ctx, s.DB, s.Now(), limit); err != nil {
		return err
	}

	return s.DB.InTx(ctx, func(tx *postgres.Tx) error {
		if err := lockAccounts(ctx, tx); err != nil {
			return err
		}
		if err := checkCurrentPassword(ctx, tx, session, input.CurrentPassword); err != nil {
			return err
		}
		user := session.User
		if err := replacePassword(ctx, tx, user.ID, input.NewPassword, session.ID); err != nil {
			return err
		}
		if err := throttle.Refund(ctx, tx, limit); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{Actor: user.ToActor(), Action: actionChangePassword, SubjectID: user.ID.String()})
	})
}

// SetPassword sets the password of the active account with email, without a
// code or the current password, and revokes its sessions and codes.
func SetPassword(ctx context.Context, tx *postgres.Tx, actor audit.Actor, email, password string) error {
	if err := lockAccounts(ctx, tx); err != nil {
		return err
	}
	user, isFound, err := findUser(ctx, tx, `email = $1 AND is_active`, normalizeEmail(email))
	if err != nil {
		return err
	}
	if !isFound {
		return apperror.NotFound("no active account has email %q", email)
	}
	if err := replacePassword(ctx, tx, user.ID, password, uuid.Nil); err != nil {
		return err
	}
	return recordAction(ctx, tx, actor, actionResetPassword, user)
}

// checkCurrentPassword reads through the session, which may have been revoked
// since the request was authenticated.
func checkCurrentPassword(ctx context.Context, tx *postgres.Tx, session Session, password string) error {
	var passwordHash string
	err := tx.QueryRow(ctx, `
		SELECT password_hash FROM staff_sessions JOIN staff_users ON staff_users.id = user_id
		WHERE staff_sessions.id = $1`, session.ID).Scan(&passwordHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return errInvalidSession
	}
	if err != nil {
		return fmt.Errorf("read password hash: %w", err)
	}
	if !verifyPassword(passwordHash, password) {
		return errIncorrectPassword
	}
	return nil
}

// replacePassword stores password and calls revokeAccess.
func replacePassword(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, password string, keptSessionID uuid.UUID) error {
	passwordHash, err := hashPassword(password)
	if err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE staff_users SET password_hash = $2 WHERE id = $1`, userID, passwordHash); err != nil {
		return fmt.Errorf("update password hash: %w", err)
	}
	return revokeAccess(ctx, tx, userID, keptSessionID)
}

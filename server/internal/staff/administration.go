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
	"machikoe/server/internal/validation"
)

// canSignInAsAdmin is an SQL condition. An invited admin does not count,
// because the invitation may never be accepted.
const canSignInAsAdmin = `role = 'admin' AND is_active AND password_hash IS NOT NULL`

// Invitation is the input of Invite.
type Invitation struct {
	Email string `validate:"required,text,max=254,email"`
	Role  Role   `validate:"oneof=editor admin"`
}

// Update is the input of UpdateUser.
type Update struct {
	Role     Role `validate:"oneof=editor admin"`
	IsActive bool
	Version  int
}

// ListUsers returns every account, ordered by email.
func (s *Service) ListUsers(ctx context.Context) ([]User, error) {
	// CollectRows returns the error of Query.
	rows, _ := s.DB.Query(ctx, `SELECT `+userColumns+` FROM staff_users ORDER BY email`)
	users, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (user User, err error) {
		err = row.Scan(user.getScanTargets()...)
		return user, err
	})
	if err != nil {
		return nil, fmt.Errorf("list staff users: %w", err)
	}
	return users, nil
}

// Invite creates an account without a password and, if the server has a
// mailer, mails its code after the commit. A pending invitation is sent again.
func (s *Service) Invite(ctx context.Context, tx *postgres.Tx, actor audit.Actor, input Invitation) (User, error) {
	input.Email = normalizeEmail(input.Email)
	if err := validation.Check(input); err != nil {
		return User{}, err
	}
	if err := lockAccountsAsAdmin(ctx, tx, actor); err != nil {
		return User{}, err
	}

	var user User
	err := tx.QueryRow(ctx, `
		INSERT INTO staff_users (email, role) VALUES ($1, $2)
		ON CONFLICT (email) DO UPDATE SET role = $2, version = staff_users.version + 1
			WHERE staff_users.is_active AND staff_users.password_hash IS NULL
		RETURNING `+userColumns,
		input.Email, input.Role).Scan(user.getScanTargets()...)
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, newEmailTakenError(input.Email)
	}
	if err != nil {
		return User{}, fmt.Errorf("insert invited staff user: %w", err)
	}

	if s.CodeSender != nil {
		tx.AfterCommit(func(context.Context) { s.CodeSender.enqueue(user.Email) })
	}
	return user, recordAction(ctx, tx, actor, actionInvite, user)
}

// UpdateUser changes an account's role and status. Deactivation revokes its
// sessions and codes. A change that leaves no admin is a conflict.
func (s *Service) UpdateUser(ctx context.Context, tx *postgres.Tx, actor audit.Actor, id uuid.UUID, input Update) (User, error) {
	if err := validation.Check(input); err != nil {
		return User{}, err
	}
	if err := lockAccountsAsAdmin(ctx, tx, actor); err != nil {
		return User{}, err
	}
	before, isFound, err := findUser(ctx, tx, `id = $1`, id)
	if err != nil {
		return User{}, err
	}
	if !isFound {
		return User{}, apperror.NotFound("no staff user with id %s", id)
	}
	if err := apperror.CheckVersion(input.Version, before.Version); err != nil {
		return User{}, err
	}

	var after User
	err = tx.QueryRow(ctx, `
		UPDATE staff_users SET role = $2, is_active = $3, version = version + 1 WHERE id = $1
		RETURNING `+userColumns,
		id, input.Role, input.IsActive).Scan(after.getScanTargets()...)
	if err != nil {
		return User{}, fmt.Errorf("update staff user: %w", err)
	}
	if err := checkAdminRemains(ctx, tx); err != nil {
		return User{}, err
	}
	if !after.IsActive {
		if err := revokeAccess(ctx, tx, id, uuid.Nil); err != nil {
			return User{}, err
		}
	}
	return after, recordChanges(ctx, tx, actor, before, after)
}

// lockAccountsAsAdmin repeats the authorization under the lock: another admin
// may have removed actor since the request was authenticated.
func lockAccountsAsAdmin(ctx context.Context, tx *postgres.Tx, actor audit.Actor) error {
	if err := lockAccounts(ctx, tx); err != nil {
		return err
	}
	_, isAdmin, err := findUser(ctx, tx, `id = $1 AND `+canSignInAsAdmin, actor.ID)
	if err != nil {
		return err
	}
	if !isAdmin {
		return apperror.New(apperror.KindForbidden, "forbidden", "the operation requires role %s", RoleAdmin)
	}
	return nil
}

func checkAdminRemains(ctx context.Context, tx *postgres.Tx) error {
	_, hasAdmin, err := findUser(ctx, tx, canSignInAsAdmin)
	if err != nil {
		return err
	}
	if !hasAdmin {
		return apperror.Conflict("last_admin", "the change would leave no admin who can sign in")
	}
	return nil
}

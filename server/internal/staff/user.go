// Package staff manages the accounts and sessions of the town's staff.
package staff

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/validation"
)

// Role determines which operations a User may call.
type Role string

// An editor manages content. An admin also manages accounts.
const (
	RoleEditor Role = "editor"
	RoleAdmin  Role = "admin"
)

// Includes reports whether r has the permissions of required.
func (r Role) Includes(required Role) bool {
	return r == required || r == RoleAdmin
}

// User is a staff account.
type User struct {
	ID          uuid.UUID
	Email       string
	Role        Role
	IsActive    bool
	HasPassword bool
	Version     int
}

const userColumns = `staff_users.id, email, role, is_active, password_hash IS NOT NULL, version`

// getScanTargets returns the destinations of userColumns.
func (u *User) getScanTargets() []any {
	return []any{&u.ID, &u.Email, &u.Role, &u.IsActive, &u.HasPassword, &u.Version}
}

// ToActor returns the user as the author of audit entries.
func (u User) ToActor() audit.Actor {
	return audit.Actor{ID: u.ID, Email: u.Email}
}

// Service implements the package's operations.
type Service struct {
	DB        *postgres.DB
	JWTSecret []byte
	// CodeSender is nil when the server has no mailer.
	CodeSender *CodeSender
	Now        func() time.Time
}

// NewUser is the input of CreateUser.
type NewUser struct {
	Email    string `validate:"required,text,max=254,email"`
	Password string
	Role     Role `validate:"oneof=editor admin"`
}

// CreateUser creates an active account that can sign in at once.
func CreateUser(ctx context.Context, tx *postgres.Tx, actor audit.Actor, input NewUser) (User, error) {
	input.Email = normalizeEmail(input.Email)
	if err := validation.Check(input); err != nil {
		return User{}, err
	}
	passwordHash, err := hashPassword(input.Password)
	if err != nil {
		return User{}, err
	}

	var user User
	err = tx.QueryRow(ctx, `
		INSERT INTO staff_users (email, password_hash, role) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO NOTHING
		RETURNING `+userColumns,
		input.Email, passwordHash, input.Role).Scan(user.getScanTargets()...)
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, newEmailTakenError(input.Email)
	}
	if err != nil {
		return User{}, fmt.Errorf("insert staff user: %w", err)
	}
	return user, recordAction(ctx, tx, actor, actionCreate, user)
}

// lockAccounts serialises the changes to existing accounts and their codes.
// They are rare, and the last-admin rule spans several rows.
func lockAccounts(ctx context.Context, tx *postgres.Tx) error {
	return tx.Lock(ctx, "staff-accounts")
}

// findUser returns the account that matches the SQL condition, if there is one.
func findUser(ctx context.Context, querier postgres.Querier, condition string, args ...any) (user User, isFound bool, err error) {
	err = querier.QueryRow(ctx, `SELECT `+userColumns+` FROM staff_users WHERE `+condition, args...).
		Scan(user.getScanTargets()...)
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, false, nil
	}
	if err != nil {
		return User{}, false, fmt.Errorf("read staff user: %w", err)
	}
	return user, true, nil
}

func newEmailTakenError(email string) error {
	return apperror.Conflict("email_taken", "an account with email %q already exists", email)
}

func normalizeEmail(email string) string {
	return strings.ToLower(validation.TrimText(email))
}

package staff

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/throttle"
	"machikoe/server/internal/validation"
)

const (
	sessionLifetime     = 30 * 24 * time.Hour
	deviceTokenLifetime = 2 * 365 * 24 * time.Hour
)

var errInvalidCredentials = apperror.New(apperror.KindUnauthenticated, "invalid_credentials",
	"the email or password is incorrect")

// SignInInput is the input of SignIn.
type SignInInput struct {
	Email    string `validate:"required,text,max=254"`
	Password string `validate:"required,text"`
	// DeviceToken comes from an earlier SignInResult, or is empty.
	DeviceToken   string
	ClientAddress netip.Addr
}

// SignInResult is a new session with its tokens.
type SignInResult struct {
	Session     Session
	Token       string
	DeviceToken string
}

// account is a User with its password hash. The zero value stands for an
// email that cannot sign in.
type account struct {
	user         User
	passwordHash string
}

// SignIn verifies the credentials and opens a session. Unknown, inactive and
// invited accounts fail exactly as a wrong password does.
func (s *Service) SignIn(ctx context.Context, input SignInInput) (SignInResult, error) {
	if err := validation.Check(input); err != nil {
		return SignInResult{}, err
	}
	input.Email = normalizeEmail(input.Email)
	found, err := s.findActiveAccount(ctx, input.Email)
	if err != nil {
		return SignInResult{}, err
	}

	limits, err := s.getSignInLimits(ctx, input, found)
	if err != nil {
		return SignInResult{}, err
	}
	if err := throttle.Consume(ctx, s.DB, s.Now(), limits...); err != nil {
		return SignInResult{}, err
	}
	if !verifyPassword(found.passwordHash, input.Password) {
		return SignInResult{}, errInvalidCredentials
	}
	if err := throttle.Refund(ctx, s.DB, limits...); err != nil {
		return SignInResult{}, err
	}

	session, err := s.insertSession(ctx, found)
	if err != nil {
		return SignInResult{}, err
	}
	return s.issueTokens(session)
}

func (s *Service) findActiveAccount(ctx context.Context, email string) (account, error) {
	var found account
	err := s.DB.QueryRow(ctx, `
		SELECT `+userColumns+`, password_hash FROM staff_users
		WHERE email = $1 AND is_active AND password_hash IS NOT NULL`,
		email).Scan(append(found.user.getScanTargets(), &found.passwordHash)...)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return account{}, fmt.Errorf("read staff user: %w", err)
	}
	return found, nil
}

func (s *Service) insertSession(ctx context.Context, verified account) (Session, error) {
	session := Session{ID: uuid.New(), User: verified.user, ExpiresAt: s.Now().Add(sessionLifetime).Truncate(time.Second)}
	err := s.DB.InTx(ctx, func(tx *postgres.Tx) error {
		// A password change or deactivation during the bcrypt comparison has
		// revoked every session, and this one must not outlive it.
		result, err := tx.Exec(ctx, `
			INSERT INTO staff_sessions (id, user_id, expires_at)
			SELECT $1, id, $3 FROM staff_users WHERE id = $2 AND password_hash = $4 AND is_active FOR SHARE`,
			session.ID, session.User.ID, session.ExpiresAt, verified.passwordHash)
		if err != nil {
			return fmt.Errorf("insert session: %w", err)
		}
		if result.RowsAffected() == 0 {
			return errInvalidCredentials
		}
		return audit.Record(ctx, tx, audit.Entry{Actor: session.User.ToActor(), Action: actionSignIn})
	})
	return session, err
}

func (s *Service) issueTokens(session Session) (SignInResult, error) {
	token, err := s.signToken(sessionAudience, tokenClaims{
		ID: session.ID, UserID: session.User.ID, ExpiresAt: session.ExpiresAt,
	})
	if err != nil {
		return SignInResult{}, err
	}
	deviceToken, err := s.signToken(deviceAudience, tokenClaims{
		ID: uuid.New(), UserID: session.User.ID, ExpiresAt: s.Now().Add(deviceTokenLifetime),
	})
	if err != nil {
		return SignInResult{}, err
	}
	return SignInResult{Session: session, Token: token, DeviceToken: deviceToken}, nil
}

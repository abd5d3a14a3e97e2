package staff

import (
	"context"
	"net/netip"
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/throttle"
	"machikoe/server/internal/validation"
)

// Every limit counts by the submitted email, whether or not it has an account.
const (
	maxHourlyRequestsPerNetwork = 20
	maxHourlyRequestsPerEmail   = 3
	maxDailyRequestsPerEmail    = 10

	maxHourlyFailuresPerNetwork         = 50
	maxHourlyFailuresPerEmailAndNetwork = 5
	// Higher than the limit per network, so that one stranger cannot block the owner's code.
	maxHourlyFailuresPerEmail = 50
)

var (
	errMailUnavailable = apperror.New(apperror.KindNotImplemented, "mail_unavailable", "the server has no SMTP_URL")
	errInvalidCode     = apperror.New(apperror.KindInvalid, "invalid_code", "the code is incorrect, used or expired")
)

// ResetRequest is the input of RequestPasswordReset.
type ResetRequest struct {
	Email         string `validate:"required,text,max=254,email"`
	ClientAddress netip.Addr
}

// ResetConfirmation is the input of ConfirmPasswordReset.
type ResetConfirmation struct {
	Email         string `validate:"required,text,max=254"`
	Code          string `validate:"required,text,max=64"`
	NewPassword   string
	ClientAddress netip.Addr
}

// RequestPasswordReset queues a code for input.Email. It reads no account, so
// neither its result nor its duration depends on whether one exists.
func (s *Service) RequestPasswordReset(ctx context.Context, input ResetRequest) error {
	if s.CodeSender == nil {
		return errMailUnavailable
	}
	input.Email = normalizeEmail(input.Email)
	if err := validation.Check(input); err != nil {
		return err
	}

	err := throttle.Consume(ctx, s.DB, s.Now(),
		newHourlyLimit("reset-request:network:"+throttle.FormatNetwork(input.ClientAddress), maxHourlyRequestsPerNetwork),
		newHourlyLimit("reset-request:hourly:"+input.Email, maxHourlyRequestsPerEmail),
		throttle.Limit{Key: "reset-request:daily:" + input.Email, MaxAttempts: maxDailyRequestsPerEmail, Window: 24 * time.Hour},
	)
	if err != nil {
		return err
	}
	s.CodeSender.enqueue(input.Email)
	return nil
}

// ConfirmPasswordReset sets the password with the code of an invitation or a
// reset, and revokes the account's sessions and codes.
func (s *Service) ConfirmPasswordReset(ctx context.Context, input ResetConfirmation) error {
	input.Email = normalizeEmail(input.Email)
	if err := validation.Check(input); err != nil {
		return err
	}
	if err := validateNewPassword(input.NewPassword); err != nil {
		return err
	}
	limits := getConfirmationLimits(input)
	if err := throttle.Consume(ctx, s.DB, s.Now(), limits...); err != nil {
		return err
	}

	return s.DB.InTx(ctx, func(tx *postgres.Tx) error {
		if err := s.redeemCode(ctx, tx, input); err != nil {
			return err
		}
		return throttle.Refund(ctx, tx, limits...)
	})
}

func (s *Service) redeemCode(ctx context.Context, tx *postgres.Tx, input ResetConfirmation) error {
	if err := lockAccounts(ctx, tx); err != nil {
		return err
	}
	user, isFound, err := s.findCodeOwner(ctx, tx, input.Email, input.Code)
	if err != nil {
		return err
	}
	if !isFound {
		return errInvalidCode
	}
	if err := replacePassword(ctx, tx, user.ID, input.NewPassword, uuid.Nil); err != nil {
		return err
	}

	action := actionResetPassword
	if !user.HasPassword {
		action = actionAcceptInvitation
	}
	return audit.Record(ctx, tx, audit.Entry{Actor: user.ToActor(), Action: action, SubjectID: user.ID.String()})
}

func getConfirmationLimits(input ResetConfirmation) []throttle.Limit {
	networkKey := "reset-code:network:" + throttle.FormatNetwork(input.ClientAddress)
	return []throttle.Limit{
		newHourlyLimit(networkKey, maxHourlyFailuresPerNetwork),
		newHourlyLimit(networkKey+":email:"+input.Email, maxHourlyFailuresPerEmailAndNetwork),
		newHourlyLimit("reset-code:email:"+input.Email, maxHourlyFailuresPerEmail),
	}
}

func newHourlyLimit(key string, maxAttempts int) throttle.Limit {
	return throttle.Limit{Key: key, MaxAttempts: maxAttempts, Window: time.Hour}
}

package staff

import (
	"context"
	"time"

	"machikoe/server/internal/throttle"
)

// The failed sign-ins allowed in one signInWindow.
const (
	signInWindow = 15 * time.Minute

	maxFailuresPerKnownDevice       = 10
	maxFailuresPerNetwork           = 50
	maxFailuresPerAccountAndNetwork = 5
	// Beyond this count each network gets a single attempt on the account, so
	// reaching maxFailuresPerAccount takes more than 170 networks.
	distributedAttackThreshold = 30
	maxFailuresPerAccount      = 200
)

// getSignInLimits returns the limits that apply to one attempt.
//
// A limit per account stops guessing, but a stranger can exhaust it. A device
// that has signed in to the account before is therefore counted on its own
// (OWASP's device cookie), and nothing that a stranger does affects it.
func (s *Service) getSignInLimits(ctx context.Context, input SignInInput, target account) ([]throttle.Limit, error) {
	if device, ok := s.verifyToken(deviceAudience, input.DeviceToken); ok && device.UserID == target.user.ID {
		return []throttle.Limit{newSignInLimit("device:"+device.ID.String(), maxFailuresPerKnownDevice)}, nil
	}

	networkKey := "network:" + throttle.FormatNetwork(input.ClientAddress)
	// With the hash in the key, setting a new password resets the account's counters.
	accountKey := "account:" + input.Email + ":" + target.passwordHash
	accountLimit := newSignInLimit(accountKey, maxFailuresPerAccount)
	pairLimit := newSignInLimit(networkKey+":"+accountKey, maxFailuresPerAccountAndNetwork)

	accountFailureCount, err := throttle.CountAttempts(ctx, s.DB, s.Now(), accountLimit.Key)
	if err != nil {
		return nil, err
	}
	if accountFailureCount >= distributedAttackThreshold {
		pairLimit.MaxAttempts = 1
	}
	return []throttle.Limit{newSignInLimit(networkKey, maxFailuresPerNetwork), pairLimit, accountLimit}, nil
}

func newSignInLimit(key string, maxFailures int) throttle.Limit {
	return throttle.Limit{Key: "sign-in:" + key, MaxAttempts: maxFailures, Window: signInWindow}
}

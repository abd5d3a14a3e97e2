package staff

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"strings"
	"time"

	"golang.org/x/text/width"

	"machikoe/server/internal/postgres"
)

const (
	// codeValueCount gives a code 12 decimal digits.
	codeValueCount = 1_000_000_000_000

	invitationLifetime = 72 * time.Hour
	resetCodeLifetime  = time.Hour
)

// issuedCode is a one-time code in clear text, which only its mail contains.
type issuedCode struct {
	user      User
	code      string
	expiresAt time.Time
}

// issueCode stores a new code for the active account with email, if there is
// one. The account's earlier codes stay valid.
func (s *Service) issueCode(ctx context.Context, email string) (issued issuedCode, isFound bool, err error) {
	if issued.code, err = generateCode(); err != nil {
		return issuedCode{}, false, err
	}
	err = s.DB.InTx(ctx, func(tx *postgres.Tx) (err error) {
		if err := lockAccounts(ctx, tx); err != nil {
			return err
		}
		issued.user, isFound, err = findUser(ctx, tx, `email = $1 AND is_active`, email)
		if err != nil || !isFound {
			return err
		}

		issued.expiresAt = s.Now().Add(getCodeLifetime(issued.user))
		_, err = tx.Exec(ctx, `INSERT INTO staff_codes (user_id, code_hash, expires_at) VALUES ($1, $2, $3)`,
			issued.user.ID, s.hashCode(issued.code), issued.expiresAt)
		if err != nil {
			return fmt.Errorf("insert code: %w", err)
		}
		return nil
	})
	return issued, isFound, err
}

// findCodeOwner returns the active account with email if code is one of its
// unexpired codes.
func (s *Service) findCodeOwner(ctx context.Context, tx *postgres.Tx, email, code string) (User, bool, error) {
	return findUser(ctx, tx, `email = $1 AND is_active AND EXISTS (
		SELECT FROM staff_codes WHERE user_id = staff_users.id AND code_hash = $2 AND expires_at > $3)`,
		email, s.hashCode(code), s.Now())
}

// hashCode uses a keyed hash, because a plain hash of 12 digits could be
// reversed from a database backup.
func (s *Service) hashCode(code string) []byte {
	digest := hmac.New(sha256.New, s.JWTSecret)
	digest.Write([]byte("one-time-code:" + normalizeCode(code)))
	return digest.Sum(nil)
}

func getCodeLifetime(user User) time.Duration {
	if user.HasPassword {
		return resetCodeLifetime
	}
	return invitationLifetime
}

// generateCode returns a random code in the form "0123 4567 8901".
func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	digits := fmt.Sprintf("%012d", value)
	return digits[:4] + " " + digits[4:8] + " " + digits[8:], nil
}

// normalizeCode keeps only the digits. A Japanese keyboard types full-width ones.
func normalizeCode(code string) string {
	return strings.Map(func(character rune) rune {
		if character < '0' || character > '9' {
			return -1
		}
		return character
	}, width.Fold.String(code))
}

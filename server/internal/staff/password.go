package staff

import (
	"crypto/rand"
	"fmt"
	"strconv"
	"sync"

	"golang.org/x/crypto/bcrypt"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/validation"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

// getDummyHash returns a hash that no password matches.
var getDummyHash = sync.OnceValue(func() string {
	hash, err := hashPassword(rand.Text())
	if err != nil {
		panic(err)
	}
	return hash
})

func validateNewPassword(password string) error {
	input := struct {
		NewPassword string `validate:"text,min=12"`
	}{password}
	if err := validation.Check(input); err != nil {
		return err
	}
	if len(password) > maxPasswordBytes {
		return apperror.Invalid(apperror.FieldError{
			Field: "newPassword", Code: apperror.FieldTooLong, Parameter: strconv.Itoa(maxPasswordBytes),
		})
	}
	return nil
}

// hashPassword validates a new password and returns its bcrypt hash.
func hashPassword(password string) (string, error) {
	if err := validateNewPassword(password); err != nil {
		return "", err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword reports whether password matches hash. An empty hash takes as
// long as a real one, so that timing does not reveal which accounts exist.
func verifyPassword(hash, password string) bool {
	if hash == "" {
		hash = getDummyHash()
	}
	// bcrypt ignores the bytes beyond its limit.
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= maxPasswordBytes
}

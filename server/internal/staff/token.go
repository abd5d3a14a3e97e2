package staff

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// The audience keeps one kind of token from being accepted as the other.
const (
	sessionAudience = "session"
	deviceAudience  = "device"
)

type tokenClaims struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

func (s *Service) signToken(audience string, claims tokenClaims) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        claims.ID.String(),
		Subject:   claims.UserID.String(),
		Audience:  jwt.ClaimStrings{audience},
		ExpiresAt: jwt.NewNumericDate(claims.ExpiresAt),
	}).SignedString(s.JWTSecret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", audience, err)
	}
	return token, nil
}

// verifyToken returns the claims of token if it is authentic and unexpired.
func (s *Service) verifyToken(audience, token string) (tokenClaims, bool) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now))
	if err != nil {
		return tokenClaims{}, false
	}
	id, idErr := uuid.Parse(claims.ID)
	userID, userIDErr := uuid.Parse(claims.Subject)
	return tokenClaims{ID: id, UserID: userID, ExpiresAt: claims.ExpiresAt.Time}, idErr == nil && userIDErr == nil
}

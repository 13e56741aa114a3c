package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"stickwise/server/internal/api"
)

const (
	tokenLifetime = 90 * 24 * time.Hour
	// A token's expiry is extended at most this often, so that most requests authenticate without a write.
	tokenExtensionInterval = 24 * time.Hour
)

// AuthenticateToken returns the id of the token's user and extends the token's expiry.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (uuid.UUID, error) {
	now := s.Now()
	tokenHash := hashToken(token)
	var userID uuid.UUID
	var expiresAt time.Time
	err := s.Pool.QueryRow(ctx, `
		SELECT user_id, expires_at FROM auth_sessions WHERE token_hash = $1 AND expires_at > $2`,
		tokenHash, now).Scan(&userID, &expiresAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, api.ErrUnauthorized
	}
	if err != nil {
		return uuid.Nil, err
	}
	if extendedExpiry := now.Add(tokenLifetime); extendedExpiry.Sub(expiresAt) >= tokenExtensionInterval {
		_, err = s.Pool.Exec(ctx, `UPDATE auth_sessions SET expires_at = $2 WHERE token_hash = $1`, tokenHash, extendedExpiry)
	}
	return userID, err
}

// RevokeToken signs out the device that holds token.
func (s *Service) RevokeToken(ctx context.Context, token string) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM auth_sessions WHERE token_hash = $1`, hashToken(token))
	return err
}

func (s *Service) issueToken(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (string, error) {
	token := rand.Text()
	_, err := tx.Exec(ctx, `
		INSERT INTO auth_sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)`,
		hashToken(token), userID, s.Now().Add(tokenLifetime))
	return token, err
}

// hashToken needs neither a salt nor a slow hash, because a token has at least 128 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

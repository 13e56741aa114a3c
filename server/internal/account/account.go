// Package account owns users, their profiles and their change numbers.
package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"stickwise/server/internal/api"
	"stickwise/server/internal/postgres"
)

// Account is a user's profile and latest change number.
type Account struct {
	api.User
	ChangeNumber int64
}

// GetOrCreate returns the id of the user with the normalized address email, creating the user if needed.
func GetOrCreate(ctx context.Context, tx pgx.Tx, email string, now time.Time) (uuid.UUID, error) {
	var userID uuid.UUID
	// DO NOTHING would return no row for an existing user.
	err := tx.QueryRow(ctx, `
		INSERT INTO users (email, created_at) VALUES ($1, $2)
		ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
		RETURNING id`,
		email, now).Scan(&userID)
	return userID, err
}

// Get returns the account of userID, or api.ErrUnauthorized if it was deleted during the request.
func Get(ctx context.Context, db postgres.Querier, userID uuid.UUID) (Account, error) {
	account, err := postgres.SelectOptional[Account](ctx, db, `
		SELECT id, email, display_name, created_at, change_number,
			coalesce(latency_offset_ms, 0) AS latency_offset_ms,
			coalesce(default_profile, 'easy') AS default_profile
		FROM users WHERE id = $1`,
		userID)
	if err != nil {
		return Account{}, err
	}
	if account == nil {
		return Account{}, api.ErrUnauthorized
	}
	return *account, nil
}

// Service reads, updates and deletes accounts.
type Service struct {
	Pool *pgxpool.Pool
}

// GetAccount returns the account of userID.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (Account, error) {
	return Get(ctx, s.Pool, userID)
}

// UpdateUser sets the fields that are present in update and returns the profile.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update api.UserUpdate) (api.User, error) {
	var updated Account
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := ReserveChangeNumbers(ctx, tx, userID, 1); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			UPDATE users SET
				display_name = nullif(coalesce($2, display_name), ''),
				latency_offset_ms = coalesce($3, latency_offset_ms),
				default_profile = coalesce($4, default_profile)
			WHERE id = $1`,
			userID, update.DisplayName, update.LatencyOffsetMs, update.DefaultProfile)
		if err != nil {
			return err
		}
		updated, err = Get(ctx, tx, userID)
		return err
	})
	return updated.User, err
}

// AdoptGuestSettings copies each of settings that the account has never set.
func (s *Service) AdoptGuestSettings(ctx context.Context, userID uuid.UUID, settings api.GuestSettings) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := ReserveChangeNumbers(ctx, tx, userID, 1); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			UPDATE users SET
				latency_offset_ms = coalesce(latency_offset_ms, $2),
				default_profile = coalesce(default_profile, $3)
			WHERE id = $1`,
			userID, settings.LatencyOffsetMs, settings.DefaultProfile)
		return err
	})
}

// DeleteAccount removes every row that holds the user's id or address.
// Foreign keys delete the rows keyed by id and release the user's purchases.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	_, err := s.Pool.Exec(ctx, `
		WITH deleted_user AS (
			DELETE FROM users WHERE id = $1 RETURNING id, email
		), deleted_challenge AS (
			DELETE FROM sign_in_challenges WHERE email = (SELECT email FROM deleted_user)
		)
		DELETE FROM rate_limit_windows USING deleted_user WHERE subject IN (email, id::text)`,
		userID)
	return err
}

package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"stickwise/server/internal/api"
)

// ChangeRange selects a user's records whose change number is above After and at most Through.
type ChangeRange struct {
	UserID  uuid.UUID
	After   int64
	Through int64
}

// ReserveChangeNumbers reserves count consecutive change numbers and returns the first.
//
// Every write to a user's data calls it first. It locks the user's row until tx ends, so writes commit in the order of
// their numbers and a pull cannot skip one. On commit, a trigger notifies the user's WebSockets.
func ReserveChangeNumbers(ctx context.Context, tx pgx.Tx, userID uuid.UUID, count int) (int64, error) {
	var last int64
	err := tx.QueryRow(ctx, `
		UPDATE users SET change_number = change_number + $2 WHERE id = $1 RETURNING change_number`,
		userID, count).Scan(&last)
	if errors.Is(err, pgx.ErrNoRows) {
		return 0, api.ErrUnauthorized
	}
	return last - int64(count) + 1, err
}

package billing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"stickwise/server/internal/api"
	"stickwise/server/internal/postgres"
)

var errBoundToOtherAccount = api.NewError(api.ErrorCodePurchaseBoundToOtherAccount, "purchase serves another account")

// ReadEntitlement derives the user's entitlement at now from the stored purchases, without asking a store.
func ReadEntitlement(ctx context.Context, db postgres.Querier, userID uuid.UUID, now time.Time) (api.Entitlement, error) {
	entitlement, err := postgres.SelectOptional[api.Entitlement](ctx, db, `
		SELECT is_active AND expires_at > $2 AS pro, store AS source, product_id, is_sandbox AS sandbox,
			CASE WHEN is_active THEN expires_at ELSE least(expires_at, checked_at) END AS expires_at
		FROM purchases
		WHERE user_id = $1 AND expires_at IS NOT NULL AND NOT EXISTS (
			SELECT FROM purchases AS successor
			WHERE successor.store = purchases.store AND successor.replaced_id = purchases.id)
		ORDER BY pro DESC, expires_at DESC
		LIMIT 1`,
		userID, now)
	if err != nil || entitlement == nil {
		return api.Entitlement{}, err
	}
	return *entitlement, nil
}

// claimDuePurchases returns the purchases that are due for a refresh and postpones them by minRefreshInterval,
// so that neither concurrent requests nor a store outage multiply the calls to the store.
func claimDuePurchases(ctx context.Context, db postgres.Querier, userID uuid.UUID, now time.Time) ([]Purchase, error) {
	return postgres.SelectAll[Purchase](ctx, db, `
		UPDATE purchases SET refresh_at = $3 WHERE user_id = $1 AND refresh_at <= $2
		RETURNING store, id, product_id, is_active, is_sandbox, expires_at, replaced_id`,
		userID, now, now.Add(minRefreshInterval))
}

// bindPurchase attaches purchase to the user unless it serves another account.
// A new row grants nothing until updatePurchase writes its state.
func bindPurchase(ctx context.Context, tx pgx.Tx, userID uuid.UUID, purchase Purchase, checkedAt time.Time) error {
	var ownerID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO purchases (user_id, store, id, product_id, is_sandbox, is_active, checked_at, refresh_at)
		VALUES ($1, $2, $3, $4, $5, false, $6, $6)
		ON CONFLICT (store, id) DO UPDATE SET user_id = coalesce(purchases.user_id, $1)
		RETURNING user_id`,
		userID, purchase.Store, purchase.ID, purchase.ProductID, purchase.IsSandbox, checkedAt).Scan(&ownerID)
	if err != nil {
		return err
	}
	if ownerID != userID {
		return errBoundToOtherAccount
	}
	return nil
}

// updatePurchase writes the state read at checkedAt, unless a later check is stored,
// so that a slow answer cannot undo a refund.
func updatePurchase(ctx context.Context, tx pgx.Tx, userID uuid.UUID, purchase Purchase, checkedAt time.Time) error {
	_, err := tx.Exec(ctx, `
		UPDATE purchases SET
			product_id = $4, is_active = $5, expires_at = $6, replaced_id = $7, checked_at = $8, refresh_at = $9
		WHERE user_id = $1 AND store = $2 AND id = $3 AND checked_at <= $8`,
		userID, purchase.Store, purchase.ID, purchase.ProductID, purchase.IsActive, purchase.ExpiresAt,
		purchase.ReplacedID, checkedAt, getRefreshTime(purchase, checkedAt))
	return err
}

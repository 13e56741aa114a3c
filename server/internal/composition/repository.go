package composition

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"stickwise/server/internal/account"
	"stickwise/server/internal/api"
	"stickwise/server/internal/postgres"
)

const compositionColumns = `id, name, bpm, time_sig, bars, resolution, cells, created_at, updated_at, deleted_at`

// ListChanged returns the compositions and tombstones in changes, in the order of their change numbers.
func ListChanged(ctx context.Context, tx pgx.Tx, changes account.ChangeRange) ([]api.Composition, error) {
	return postgres.SelectAll[api.Composition](ctx, tx, `
		SELECT `+compositionColumns+` FROM compositions
		WHERE user_id = $1 AND change_number > $2 AND change_number <= $3
		ORDER BY change_number`,
		changes.UserID, changes.After, changes.Through)
}

func listUndeleted(ctx context.Context, db postgres.Querier, userID uuid.UUID) ([]api.Composition, error) {
	return postgres.SelectAll[api.Composition](ctx, db, `
		SELECT `+compositionColumns+` FROM compositions
		WHERE user_id = $1 AND deleted_at IS NULL
		ORDER BY updated_at DESC, id`,
		userID)
}

func countUndeleted(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (int, error) {
	var count int
	err := tx.QueryRow(ctx, `
		SELECT count(*) FROM compositions WHERE user_id = $1 AND deleted_at IS NULL`,
		userID).Scan(&count)
	return count, err
}

func findVersion(ctx context.Context, tx pgx.Tx, userID, compositionID uuid.UUID) (*version, error) {
	return postgres.SelectOptional[version](ctx, tx, `
		SELECT device_id, `+compositionColumns+` FROM compositions WHERE user_id = $1 AND id = $2`,
		userID, compositionID)
}

func saveVersion(ctx context.Context, tx pgx.Tx, userID uuid.UUID, changeNumber int64, saved version) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO compositions (user_id, change_number, device_id, `+compositionColumns+`)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
		ON CONFLICT (id, user_id) DO UPDATE SET
			change_number = $2, device_id = $3, name = $5, bpm = $6, time_sig = $7, bars = $8,
			resolution = $9, cells = $10, created_at = $11, updated_at = $12, deleted_at = $13`,
		userID, changeNumber, saved.DeviceID, saved.ID, saved.Name, saved.Bpm, saved.TimeSig, saved.Bars,
		saved.Resolution, saved.Cells, saved.CreatedAt, saved.UpdatedAt, saved.DeletedAt)
	return err
}

func findReceipt(ctx context.Context, tx pgx.Tx, userID uuid.UUID, push api.CompositionPush) (*receipt, error) {
	return postgres.SelectOptional[receipt](ctx, tx, `
		SELECT updated_at, base_updated_at, is_superseded, overwritten_versions FROM composition_receipts
		WHERE user_id = $1 AND composition_id = $2 AND device_id = $3`,
		userID, push.Composition.ID, push.DeviceID)
}

func saveReceipt(ctx context.Context, tx pgx.Tx, userID uuid.UUID, push api.CompositionPush, saved receipt) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO composition_receipts (
			user_id, composition_id, device_id, updated_at, base_updated_at, is_superseded, overwritten_versions)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (user_id, composition_id, device_id) DO UPDATE SET
			updated_at = $4, base_updated_at = $5, is_superseded = $6, overwritten_versions = $7`,
		userID, push.Composition.ID, push.DeviceID,
		saved.UpdatedAt, saved.BaseUpdatedAt, saved.IsSuperseded, saved.OverwrittenVersions)
	return err
}

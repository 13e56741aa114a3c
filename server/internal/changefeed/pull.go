// Package changefeed reads a user's records by change number, and signals when there are new ones.
package changefeed

import (
	"context"
	"errors"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"stickwise/server/internal/account"
	"stickwise/server/internal/api"
	"stickwise/server/internal/billing"
	"stickwise/server/internal/composition"
	"stickwise/server/internal/practice"
)

// A page is read from one snapshot, so that its cursor and its records agree.
var snapshotOptions = pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}

// Service serves pulls and exports.
type Service struct {
	Pool    *pgxpool.Pool
	Now     func() time.Time
	Billing *billing.Service
}

// PullChanges returns the first limit records whose change number is above cursor.
func (s *Service) PullChanges(ctx context.Context, userID uuid.UUID, cursor int64, limit int) (api.ChangePage, error) {
	var page api.ChangePage
	if err := s.Billing.RefreshPurchases(ctx, userID); err != nil {
		return page, err
	}
	err := pgx.BeginTxFunc(ctx, s.Pool, snapshotOptions, func(tx pgx.Tx) error {
		stored, err := account.Get(ctx, tx, userID)
		if err != nil {
			return err
		}
		changes, err := findPageRange(ctx, tx, stored, cursor, limit)
		if err != nil {
			return err
		}
		page = api.ChangePage{User: stored.User, Cursor: changes.Through, HasMore: changes.Through < stored.ChangeNumber}
		if page.Sessions, err = practice.ListSessions(ctx, tx, changes); err != nil {
			return err
		}
		if page.Progress, err = practice.ListProgress(ctx, tx, changes); err != nil {
			return err
		}
		if page.Compositions, err = composition.ListChanged(ctx, tx, changes); err != nil {
			return err
		}
		page.Entitlement, err = billing.ReadEntitlement(ctx, tx, userID, s.Now())
		return err
	})
	return page, err
}

// ExportAccount returns all of the user's records.
func (s *Service) ExportAccount(ctx context.Context, userID uuid.UUID) (api.AccountExport, error) {
	page, err := s.PullChanges(ctx, userID, 0, math.MaxInt32)
	return api.AccountExport{
		ExportedAt:   api.NewTimestamp(s.Now()),
		User:         page.User,
		Entitlement:  page.Entitlement,
		Sessions:     page.Sessions,
		Progress:     page.Progress,
		Compositions: page.Compositions,
	}, err
}

// findPageRange returns the range above cursor that holds at most limit records.
func findPageRange(
	ctx context.Context, tx pgx.Tx, stored account.Account, cursor int64, limit int,
) (account.ChangeRange, error) {
	// A cursor ahead of the account means that the database was restored from a backup.
	if cursor > stored.ChangeNumber {
		cursor = 0
	}
	var nextPageStart int64
	err := tx.QueryRow(ctx, `
		(SELECT change_number FROM practice_sessions WHERE user_id = $1 AND change_number > $2 ORDER BY 1 LIMIT $4)
		UNION ALL
		(SELECT change_number FROM lesson_progress WHERE user_id = $1 AND change_number > $2 ORDER BY 1 LIMIT $4)
		UNION ALL
		(SELECT change_number FROM compositions WHERE user_id = $1 AND change_number > $2 ORDER BY 1 LIMIT $4)
		ORDER BY 1 OFFSET $3 LIMIT 1`,
		stored.ID, cursor, limit, int64(limit)+1).Scan(&nextPageStart)
	if errors.Is(err, pgx.ErrNoRows) {
		return account.ChangeRange{UserID: stored.ID, After: cursor, Through: stored.ChangeNumber}, nil
	}
	return account.ChangeRange{UserID: stored.ID, After: cursor, Through: nextPageStart - 1}, err
}

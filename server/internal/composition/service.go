// Package composition owns compositions: their conflict resolution, tombstones and free limit.
package composition

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"stickwise/server/internal/account"
	"stickwise/server/internal/api"
	"stickwise/server/internal/billing"
)

const freeCompositionLimit = 3

var (
	errNotFound     = api.NewError(api.ErrorCodeNotFound, "account has no composition with this id")
	errLimitReached = api.NewError(api.ErrorCodeCompositionLimitReached,
		fmt.Sprintf("an account without Pro can store %d compositions", freeCompositionLimit))
)

// Service lists, stores and deletes compositions.
type Service struct {
	Pool    *pgxpool.Pool
	Now     func() time.Time
	Billing *billing.Service
}

// ListCompositions returns the user's compositions without tombstones, newest first.
func (s *Service) ListCompositions(ctx context.Context, userID uuid.UUID) ([]api.Composition, error) {
	return listUndeleted(ctx, s.Pool, userID)
}

// UpsertComposition stores the pushed version if it is the newest, and reports the versions that lost a conflict.
func (s *Service) UpsertComposition(
	ctx context.Context, userID uuid.UUID, push api.CompositionPush,
) (api.CompositionPushResult, error) {
	var result api.CompositionPushResult
	if push.Composition.DeletedAt != nil {
		push.Composition.Cells = []api.Cell{}
	} else if err := validateGrid(push.Composition); err != nil {
		return result, err
	}
	// A renewal must arrive before the free limit is applied, and the store is not called under the user's lock.
	if err := s.Billing.RefreshPurchases(ctx, userID); err != nil {
		return result, err
	}
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		result, err = s.applyPush(ctx, tx, userID, push)
		return err
	})
	return result, err
}

// DeleteComposition replaces the stored version with a tombstone that is newer than it.
func (s *Service) DeleteComposition(ctx context.Context, userID, compositionID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		changeNumber, err := account.ReserveChangeNumbers(ctx, tx, userID, 1)
		if err != nil {
			return err
		}
		stored, err := findVersion(ctx, tx, userID, compositionID)
		if err != nil {
			return err
		}
		if stored == nil {
			return errNotFound
		}
		if stored.DeletedAt != nil {
			return nil
		}

		deletedAt := api.NewTimestamp(time.UnixMilli(max(s.Now().UnixMilli(), stored.UpdatedAt.UnixMilli()+1)))
		tombstone := stored.Composition
		tombstone.Cells = []api.Cell{}
		tombstone.UpdatedAt = deletedAt
		tombstone.DeletedAt = &deletedAt
		return saveVersion(ctx, tx, userID, changeNumber, version{Composition: tombstone})
	})
}

func (s *Service) applyPush(
	ctx context.Context, tx pgx.Tx, userID uuid.UUID, push api.CompositionPush,
) (api.CompositionPushResult, error) {
	changeNumber, err := account.ReserveChangeNumbers(ctx, tx, userID, 1)
	if err != nil {
		return api.CompositionPushResult{}, err
	}
	stored, err := findVersion(ctx, tx, userID, push.Composition.ID)
	if err != nil {
		return api.CompositionPushResult{}, err
	}
	previousReceipt, err := findReceipt(ctx, tx, userID, push)
	if err != nil {
		return api.CompositionPushResult{}, err
	}
	if isReplay(push, previousReceipt) {
		return buildResult(push, *stored, *previousReceipt), nil
	}

	pushReceipt := resolvePush(push, stored, previousReceipt)
	if !pushReceipt.IsSuperseded {
		addsComposition := push.Composition.DeletedAt == nil && (stored == nil || stored.DeletedAt != nil)
		if addsComposition {
			if err := s.checkFreeLimit(ctx, tx, userID); err != nil {
				return api.CompositionPushResult{}, err
			}
		}
		stored = &version{Composition: push.Composition, DeviceID: &push.DeviceID}
		if err := saveVersion(ctx, tx, userID, changeNumber, *stored); err != nil {
			return api.CompositionPushResult{}, err
		}
	}
	if err := saveReceipt(ctx, tx, userID, push, pushReceipt); err != nil {
		return api.CompositionPushResult{}, err
	}
	return buildResult(push, *stored, pushReceipt), nil
}

// checkFreeLimit refuses one more composition. tx holds the lock on the user's row, so the count cannot change.
func (s *Service) checkFreeLimit(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	entitlement, err := billing.ReadEntitlement(ctx, tx, userID, s.Now())
	if err != nil {
		return err
	}
	if entitlement.Pro {
		return nil
	}
	count, err := countUndeleted(ctx, tx, userID)
	if err != nil {
		return err
	}
	if count >= freeCompositionLimit {
		return errLimitReached
	}
	return nil
}

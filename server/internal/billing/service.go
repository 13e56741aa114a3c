package billing

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"stickwise/server/internal/account"
	"stickwise/server/internal/api"
)

const (
	// storeTimeout leaves time to answer within the app's request timeout of 10 seconds.
	storeTimeout       = 5 * time.Second
	minRefreshInterval = 5 * time.Minute
	maxRefreshInterval = 24 * time.Hour
)

var errStoreUnavailable = api.NewError(api.ErrorCodeStoreUnavailable, "store did not answer")

// Service verifies purchases and keeps them current.
type Service struct {
	Pool      *pgxpool.Pool
	Now       func() time.Time
	Logger    *slog.Logger
	Verifiers map[api.Store]Verifier
}

// SubmitPurchase verifies proof with its store, attaches the purchase to the user and returns the entitlement.
func (s *Service) SubmitPurchase(ctx context.Context, userID uuid.UUID, proof api.PurchaseProof) (api.Entitlement, error) {
	storeContext, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	checkedAt := s.Now()
	purchase, err := s.Verifiers[proof.Store].VerifyToken(storeContext, proof.Token)
	if errors.Is(err, ErrInvalidPurchase) {
		return api.Entitlement{}, api.NewError(api.ErrorCodePurchaseInvalid, err.Error())
	}
	if err != nil {
		s.Logger.WarnContext(ctx, "purchase verification failed", "store", proof.Store, "error", err)
		return api.Entitlement{}, errStoreUnavailable
	}
	if err := s.savePurchase(ctx, userID, purchase, checkedAt); err != nil {
		return api.Entitlement{}, err
	}
	return ReadEntitlement(ctx, s.Pool, userID, s.Now())
}

// GetEntitlement refreshes the user's purchases and returns the entitlement.
func (s *Service) GetEntitlement(ctx context.Context, userID uuid.UUID) (api.Entitlement, error) {
	if err := s.RefreshPurchases(ctx, userID); err != nil {
		return api.Entitlement{}, err
	}
	return ReadEntitlement(ctx, s.Pool, userID, s.Now())
}

// RefreshPurchases asks the stores about the user's expired and stale purchases, so that renewals and refunds arrive.
// A store failure is logged and leaves the stored state in force.
func (s *Service) RefreshPurchases(ctx context.Context, userID uuid.UUID) error {
	checkedAt := s.Now()
	duePurchases, err := claimDuePurchases(ctx, s.Pool, userID, checkedAt)
	if err != nil {
		return err
	}
	storeContext, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	for _, stored := range duePurchases {
		current, err := s.Verifiers[stored.Store].RefreshPurchase(storeContext, stored)
		if errors.Is(err, ErrInvalidPurchase) {
			current = stored
			current.IsActive = false
		} else if err != nil {
			s.Logger.WarnContext(ctx, "purchase refresh failed", "store", stored.Store, "error", err)
			continue
		}
		if err := s.savePurchase(ctx, userID, current, checkedAt); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) savePurchase(ctx context.Context, userID uuid.UUID, purchase Purchase, checkedAt time.Time) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := account.ReserveChangeNumbers(ctx, tx, userID, 1); err != nil {
			return err
		}
		if err := bindPurchase(ctx, tx, userID, purchase, checkedAt); err != nil {
			return err
		}
		return updatePurchase(ctx, tx, userID, purchase, checkedAt)
	})
}

// getRefreshTime returns when the store is next asked about a purchase that was checked at checkedAt.
func getRefreshTime(purchase Purchase, checkedAt time.Time) time.Time {
	if !purchase.GrantsPro(checkedAt) {
		return checkedAt.Add(minRefreshInterval)
	}
	return checkedAt.Add(min(purchase.ExpiresAt.Sub(checkedAt), maxRefreshInterval))
}

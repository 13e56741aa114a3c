// Package fakestore stands in for the App Store and Google Play in development and tests.
package fakestore

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"sync"
	"time"

	"stickwise/server/internal/api"
	"stickwise/server/internal/billing"
)

var (
	tokenPattern = regexp.MustCompile(`^fake:([^:]{1,200}):([^:]+):(\d{1,14})$`)
	errMalformed = fmt.Errorf("%w: expected fake:<purchaseId>:<productId>:<expiresAt epoch ms>", billing.ErrInvalidPurchase)
)

// Store accepts the tokens of FormatToken and refuses all others.
type Store struct {
	mutex           sync.Mutex
	expiryOverrides map[string]time.Time
	failure         error
}

// New returns a store without overrides.
func New() *Store {
	return &Store{expiryOverrides: map[string]time.Time{}}
}

// FormatToken returns the proof token of a fake purchase.
func FormatToken(purchaseID string, productID api.ProductID, expiresAt time.Time) string {
	return fmt.Sprintf("fake:%s:%s:%d", purchaseID, productID, expiresAt.UnixMilli())
}

// GetVerifiers returns a verifier for each real store.
func (s *Store) GetVerifiers() map[api.Store]billing.Verifier {
	return map[api.Store]billing.Verifier{
		api.StoreApple:  verifier{s, api.StoreApple},
		api.StoreGoogle: verifier{s, api.StoreGoogle},
	}
}

// SetExpiry overrides the expiry in the purchase's token, as a renewal or a lapse does.
func (s *Store) SetExpiry(purchaseID string, expiresAt time.Time) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.expiryOverrides[purchaseID] = expiresAt
}

// SetFailure makes every query return failure, until it is set to nil.
func (s *Store) SetFailure(failure error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = failure
}

func (s *Store) applyOverrides(purchase billing.Purchase) (billing.Purchase, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if expiresAt, ok := s.expiryOverrides[purchase.ID]; ok {
		purchase.ExpiresAt = &expiresAt
	}
	return purchase, s.failure
}

type verifier struct {
	store *Store
	name  api.Store
}

func (v verifier) VerifyToken(_ context.Context, token string) (billing.Purchase, error) {
	match := tokenPattern.FindStringSubmatch(token)
	if match == nil {
		return billing.Purchase{}, errMalformed
	}
	productID := api.ProductID(match[2])
	expiresAtMs, err := strconv.ParseInt(match[3], 10, 64)
	if err != nil || !productID.Valid() {
		return billing.Purchase{}, errMalformed
	}
	return v.store.applyOverrides(billing.Purchase{
		Store:     v.name,
		ID:        match[1],
		ProductID: productID,
		IsActive:  true,
		IsSandbox: true,
		ExpiresAt: new(time.UnixMilli(expiresAtMs)),
	})
}

func (v verifier) RefreshPurchase(_ context.Context, stored billing.Purchase) (billing.Purchase, error) {
	return v.store.applyOverrides(stored)
}

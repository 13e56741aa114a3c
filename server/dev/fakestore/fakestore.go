// Package fakestore stands in for the App Store and Google Play in development and tests.
package fakestore

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"stickwise/server/internal/api"
	"stickwise/server/internal/billing"
)

var (
	tokenPattern = regexp.MustCompile(`^fake:([^:]{1,200}):([^:]+):(\d{1,14})$`)
	errMalformed = fmt.Errorf("%w: expected fake:<purchaseId>:<productId>:<expiresAt epoch ms>", billing.ErrInvalidPurchase)
)

// NewVerifiers returns a verifier for each store that accepts the tokens of FormatToken and refuses all others.
func NewVerifiers() map[api.Store]billing.Verifier {
	return map[api.Store]billing.Verifier{
		api.StoreApple:  verifier{api.StoreApple},
		api.StoreGoogle: verifier{api.StoreGoogle},
	}
}

// FormatToken returns the proof token of a fake purchase.
func FormatToken(purchaseID string, productID api.ProductID, expiresAt time.Time) string {
	return fmt.Sprintf("fake:%s:%s:%d", purchaseID, productID, expiresAt.UnixMilli())
}

type verifier struct {
	store api.Store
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
	return billing.Purchase{
		Store:     v.store,
		ID:        match[1],
		ProductID: productID,
		IsActive:  true,
		IsSandbox: true,
		ExpiresAt: new(time.UnixMilli(expiresAtMs)),
	}, nil
}

// RefreshPurchase reports no change: a fake purchase changes only when a new token is submitted for it.
func (verifier) RefreshPurchase(_ context.Context, stored billing.Purchase) (billing.Purchase, error) {
	return stored, nil
}

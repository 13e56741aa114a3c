// Package billing owns store purchases and the entitlement that they grant.
package billing

import (
	"context"
	"errors"
	"time"

	"stickwise/server/internal/api"
)

// ErrInvalidPurchase marks a purchase that is forged, unknown to the store, or for another app or product.
var ErrInvalidPurchase = errors.New("invalid purchase")

// Purchase is the state of one subscription, as its store reports it.
type Purchase struct {
	Store api.Store
	// ID identifies the subscription within its store, across renewals.
	ID        string
	ProductID api.ProductID
	// IsActive is false for a subscription that is pending, paused, on hold, expired or refunded.
	IsActive  bool
	IsSandbox bool
	// ExpiresAt includes any grace period. It is nil while the first payment is pending.
	ExpiresAt *time.Time
	// ReplacedID is the ID of the subscription that this one replaced in a plan change.
	ReplacedID *string
}

// Verifier asks one store about purchases. An error that does not wrap ErrInvalidPurchase is temporary.
type Verifier interface {
	// VerifyToken returns the current state of the purchase that a device's proof token names.
	VerifyToken(ctx context.Context, token string) (Purchase, error)
	// RefreshPurchase returns the current state of a purchase that was verified earlier.
	RefreshPurchase(ctx context.Context, stored Purchase) (Purchase, error)
}

// GrantsPro reports whether the purchase is valid at now.
func (p Purchase) GrantsPro(now time.Time) bool {
	return p.IsActive && p.ExpiresAt != nil && p.ExpiresAt.After(now)
}

// Package apple verifies App Store subscriptions.
package apple

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"stickwise/server/internal/api"
	"stickwise/server/internal/billing"
)

// The base URLs of the App Store Server API.
const (
	ProductionURL = "https://api.storekit.apple.com"
	SandboxURL    = "https://api.storekit-sandbox.apple.com"
)

// App Review and TestFlight make sandbox purchases against the production server, so both are accepted.
const (
	environmentProduction = "Production"
	environmentSandbox    = "Sandbox"
)

// Config identifies the app and its App Store Connect in-app purchase key.
type Config struct {
	BundleID           string
	RootCertificateDER []byte
	IssuerID           string
	KeyID              string
	PrivateKeyPEM      []byte
	ProductionURL      string
	SandboxURL         string
}

// Verifier implements billing.Verifier. A purchase's ID is "<environment>:<originalTransactionId>".
type Verifier struct {
	bundleID string
	roots    *x509.CertPool
	issuerID string
	keyID    string
	apiKey   *ecdsa.PrivateKey
	apiURLs  map[string]string
}

// NewVerifier parses the certificate and the key of config.
func NewVerifier(config Config) (*Verifier, error) {
	root, err := x509.ParseCertificate(config.RootCertificateDER)
	if err != nil {
		return nil, fmt.Errorf("parse Apple root certificate as DER: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	apiKey, err := jwt.ParseECPrivateKeyFromPEM(config.PrivateKeyPEM)
	if err != nil {
		return nil, fmt.Errorf("parse Apple private key: %w", err)
	}
	return &Verifier{
		bundleID: config.BundleID,
		roots:    roots,
		issuerID: config.IssuerID,
		keyID:    config.KeyID,
		apiKey:   apiKey,
		apiURLs:  map[string]string{environmentProduction: config.ProductionURL, environmentSandbox: config.SandboxURL},
	}, nil
}

// VerifyToken checks a signed transaction and then asks Apple for the subscription's state,
// because a transaction that was saved before a refund still verifies after it.
func (v *Verifier) VerifyToken(ctx context.Context, token string) (billing.Purchase, error) {
	transaction, err := v.verifyTransaction(token)
	if err != nil {
		return billing.Purchase{}, fmt.Errorf("%w: %w", billing.ErrInvalidPurchase, err)
	}
	return v.fetchPurchase(ctx, transaction.Environment, transaction.OriginalTransactionID)
}

// RefreshPurchase implements billing.Verifier.
func (v *Verifier) RefreshPurchase(ctx context.Context, stored billing.Purchase) (billing.Purchase, error) {
	environment, originalTransactionID, _ := strings.Cut(stored.ID, ":")
	return v.fetchPurchase(ctx, environment, originalTransactionID)
}

func (v *Verifier) verifyTransaction(jws string) (payload, error) {
	transaction, err := verifySignature(jws, v.roots)
	switch {
	case err != nil:
		return payload{}, err
	case transaction.BundleID != v.bundleID:
		return payload{}, fmt.Errorf("bundleId is %q, expected %q", transaction.BundleID, v.bundleID)
	case !transaction.ProductID.Valid():
		return payload{}, fmt.Errorf("productId %q is not a Pro subscription", transaction.ProductID)
	case v.apiURLs[transaction.Environment] == "":
		return payload{}, fmt.Errorf("environment is %q, expected Production or Sandbox", transaction.Environment)
	}
	return transaction, nil
}

func (v *Verifier) fetchPurchase(ctx context.Context, environment, originalTransactionID string) (billing.Purchase, error) {
	subscription, err := v.fetchSubscription(ctx, environment, originalTransactionID)
	if err != nil {
		return billing.Purchase{}, fmt.Errorf("query App Store Server API: %w", err)
	}
	transaction, err := v.verifyTransaction(subscription.SignedTransactionInfo)
	if err != nil {
		return billing.Purchase{}, fmt.Errorf("verify signedTransactionInfo: %w", err)
	}
	renewal, err := verifySignature(subscription.SignedRenewalInfo, v.roots)
	if err != nil {
		return billing.Purchase{}, fmt.Errorf("verify signedRenewalInfo: %w", err)
	}

	isActive := subscription.Status == statusActive
	expiresAtMs := transaction.ExpiresDate
	if transaction.RevocationDate != 0 {
		isActive, expiresAtMs = false, transaction.RevocationDate
	} else if subscription.Status == statusGracePeriod {
		isActive, expiresAtMs = true, renewal.GracePeriodExpiresDate
	}
	return billing.Purchase{
		Store:     api.StoreApple,
		ID:        environment + ":" + originalTransactionID,
		ProductID: transaction.ProductID,
		IsActive:  isActive,
		IsSandbox: environment == environmentSandbox,
		ExpiresAt: new(time.UnixMilli(expiresAtMs).UTC()),
	}, nil
}

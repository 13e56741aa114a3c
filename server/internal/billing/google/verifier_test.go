package google

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/internal/api"
	"stickwise/server/internal/billing"
)

const purchaseToken = "purchase.token/with?reserved#characters"

var (
	expiresAt = time.Date(2027, 2, 1, 10, 0, 0, 123_000_000, time.UTC)

	getServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })
)

// playStore is a local Google Play Developer API and OAuth server with one subscription.
type playStore struct {
	server      *httptest.Server
	verifier    *Verifier
	packageName string
	httpStatus  int
	resource    map[string]any
}

func startPlayStore(t *testing.T) *playStore {
	key, err := getServiceAccountKey()
	require.NoError(t, err)
	store := &playStore{packageName: "app.stickwise.mobile", httpStatus: http.StatusOK, resource: map[string]any{
		"subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
		"lineItems":         json.RawMessage(`[{"productId": "stickwise_pro_yearly", "expiryTime": "2027-02-01T10:00:00.123Z"}]`),
	}}

	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", func(w http.ResponseWriter, r *http.Request) {
		claims := jwt.MapClaims{}
		_, err := jwt.ParseWithClaims(r.FormValue("assertion"), claims,
			func(*jwt.Token) (any, error) { return key.Public(), nil }, jwt.WithIssuer("verifier@example.com"))
		assert.NoError(t, err)
		assert.Equal(t, "https://www.googleapis.com/auth/androidpublisher", claims["scope"])
		fmt.Fprint(w, `{"access_token": "access-token", "token_type": "Bearer", "expires_in": 3600}`)
	})
	mux.HandleFunc("GET /androidpublisher/v3/applications/{packageName}/purchases/subscriptionsv2/tokens/{token}",
		func(w http.ResponseWriter, r *http.Request) {
			assert.Equal(t, "Bearer access-token", r.Header.Get("Authorization"))
			if r.PathValue("packageName") != store.packageName || r.PathValue("token") != purchaseToken {
				w.WriteHeader(http.StatusBadRequest)
				return
			}
			w.WriteHeader(store.httpStatus)
			assert.NoError(t, json.NewEncoder(w).Encode(store.resource))
		})
	store.server = httptest.NewServer(mux)
	t.Cleanup(store.server.Close)

	keyDER, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	store.verifier, err = NewVerifier(Config{
		PackageName: store.packageName,
		APIURL:      store.server.URL,
		ServiceAccountJSON: fmt.Appendf(nil, `{"client_email": "verifier@example.com", "token_uri": %q, "private_key": %q}`,
			store.server.URL+"/token", pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})),
	})
	require.NoError(t, err)
	return store
}

func (s *playStore) verifyPurchase(t *testing.T) billing.Purchase {
	purchase, err := s.verifier.VerifyToken(t.Context(), purchaseToken)
	require.NoError(t, err)
	return purchase
}

func TestGenuineTokenIsAnActivePurchase(t *testing.T) {
	assert.Equal(t, billing.Purchase{
		Store:     api.StoreGoogle,
		ID:        purchaseToken,
		ProductID: api.ProductIDStickwiseProYearly,
		IsActive:  true,
		ExpiresAt: &expiresAt,
	}, startPlayStore(t).verifyPurchase(t))
}

func TestStateDecidesProBeforeExpiry(t *testing.T) {
	for state, expected := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true,
		"PENDING": false, "PENDING_PURCHASE_CANCELED": false,
		"PAUSED": false, "ON_HOLD": false, "EXPIRED": false, "UNSPECIFIED": false,
	} {
		t.Run(state, func(t *testing.T) {
			store := startPlayStore(t)
			store.resource["subscriptionState"] = "SUBSCRIPTION_STATE_" + state

			assert.Equal(t, expected, store.verifyPurchase(t).GrantsPro(expiresAt.Add(-time.Second)))
		})
	}
}

func TestLicenseTesterPurchaseIsLabeled(t *testing.T) {
	store := startPlayStore(t)
	store.resource["testPurchase"] = struct{}{}

	assert.True(t, store.verifyPurchase(t).IsSandbox)
}

func TestPlanChangeReplacesTheLinkedPurchaseOnlyWhenPaid(t *testing.T) {
	store := startPlayStore(t)
	store.resource["linkedPurchaseToken"] = "previous"
	assert.Equal(t, new("previous"), store.verifyPurchase(t).ReplacedID)

	store.resource["subscriptionState"] = "SUBSCRIPTION_STATE_PENDING"
	assert.Nil(t, store.verifyPurchase(t).ReplacedID)
}

func TestRefreshReturnsARefund(t *testing.T) {
	store := startPlayStore(t)
	stored := store.verifyPurchase(t)
	store.resource["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"

	actual, err := store.verifier.RefreshPurchase(t.Context(), stored)

	require.NoError(t, err)
	assert.False(t, actual.IsActive)
}

func TestForgedTokenIsInvalid(t *testing.T) {
	_, err := startPlayStore(t).verifier.VerifyToken(t.Context(), "fake:1:stickwise_pro_monthly:1900000000000")

	assert.ErrorIs(t, err, billing.ErrInvalidPurchase)
}

func TestFailureIsInvalidOrTemporaryAndOmitsTheToken(t *testing.T) {
	for name, testCase := range map[string]struct {
		changeStore func(*playStore)
		isInvalid   bool
	}{
		"other app":       {func(s *playStore) { s.packageName = "com.example.other" }, true},
		"other product":   {func(s *playStore) { s.resource["lineItems"] = json.RawMessage(`[{"productId": "tips"}]`) }, true},
		"long expired":    {func(s *playStore) { s.httpStatus = http.StatusGone }, true},
		"refused account": {func(s *playStore) { s.httpStatus = http.StatusForbidden }, false},
		"outage":          {func(s *playStore) { s.httpStatus = http.StatusServiceUnavailable }, false},
		"unreachable":     {func(s *playStore) { s.server.Close() }, false},
	} {
		t.Run(name, func(t *testing.T) {
			store := startPlayStore(t)
			testCase.changeStore(store)

			_, err := store.verifier.VerifyToken(t.Context(), purchaseToken)

			require.Error(t, err)
			assert.Equal(t, testCase.isInvalid, errors.Is(err, billing.ErrInvalidPurchase))
			assert.NotContains(t, err.Error(), "purchase.token")
		})
	}
}

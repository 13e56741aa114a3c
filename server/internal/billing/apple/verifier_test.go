package apple

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/internal/api"
	"stickwise/server/internal/billing"
)

func (s *appStore) signProof(t *testing.T) string {
	return s.chain.signClaims(t, s.transaction)
}

func (s *appStore) verifyProof(t *testing.T, proof string) billing.Purchase {
	purchase, err := s.verifier.VerifyToken(t.Context(), proof)
	require.NoError(t, err)
	return purchase
}

func TestGenuineTransactionIsAnActivePurchase(t *testing.T) {
	store := startAppStore(t)

	actual := store.verifyProof(t, store.signProof(t))

	assert.Equal(t, billing.Purchase{
		Store:     api.StoreApple,
		ID:        "Production:1000",
		ProductID: api.ProductIDStickwiseProMonthly,
		IsActive:  true,
		ExpiresAt: &expiresAt,
	}, actual)
}

func TestSandboxTransactionIsLabeled(t *testing.T) {
	store := startAppStore(t)
	store.transaction["environment"] = "Sandbox"

	actual := store.verifyProof(t, store.signProof(t))

	assert.True(t, actual.IsSandbox)
	assert.Equal(t, "Sandbox:1000", actual.ID)
}

func TestForgedOrForeignTransactionIsInvalid(t *testing.T) {
	store := startAppStore(t)
	leaf, intermediate, root := store.chain[0], store.chain[1], store.chain[2]
	foreign := issueChain(t)
	unmarkedLeaf := issueCertificate(t, &intermediate, false)
	unmarkedIntermediate := issueCertificate(t, &root, true)
	leafOfUnmarked := issueCertificate(t, &unmarkedIntermediate, false, leafExtension)
	signWithChain := func(members ...credential) string { return chain(members).signClaims(t, store.transaction) }
	signWithClaim := func(name string, value any) string {
		claims := maps.Clone(store.transaction)
		claims[name] = value
		return store.chain.signClaims(t, claims)
	}
	unsigned, err := store.chain.newToken(jwt.SigningMethodNone, store.transaction).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	alteredParts := strings.Split(store.signProof(t), ".")
	alteredParts[1] = strings.Split(signWithClaim("productId", "stickwise_pro_yearly"), ".")[1]

	for name, proof := range map[string]string{
		"not a JWS":                          "fake:1:stickwise_pro_monthly:1900000000000",
		"algorithm none":                     unsigned,
		"altered payload":                    strings.Join(alteredParts, "."),
		"foreign key":                        signWithChain(credential{leaf.certificate, generateKey(t)}, intermediate, root),
		"foreign root":                       signWithChain(foreign...),
		"foreign chain with the real root":   signWithChain(foreign[0], foreign[1], root),
		"two certificates":                   signWithChain(leaf, intermediate),
		"leaf without its extension":         signWithChain(unmarkedLeaf, intermediate, root),
		"intermediate without its extension": signWithChain(leafOfUnmarked, unmarkedIntermediate, root),
		"signed after the leaf expired":      signWithClaim("signedDate", expiresAt.UnixMilli()),
		"other app":                          signWithClaim("bundleId", "com.example.other"),
		"other product":                      signWithClaim("productId", "tip_jar"),
		"Xcode environment":                  signWithClaim("environment", "Xcode"),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := store.verifier.VerifyToken(t.Context(), proof)

			assert.ErrorIs(t, err, billing.ErrInvalidPurchase)
		})
	}
}

func TestTransactionSavedBeforeARefundGrantsNothing(t *testing.T) {
	store := startAppStore(t)
	proof := store.signProof(t)
	refundedAt := signedAt.Add(time.Minute)
	store.status, store.transaction["revocationDate"] = 5, refundedAt.UnixMilli()

	actual := store.verifyProof(t, proof)

	assert.False(t, actual.GrantsPro(signedAt))
	assert.Equal(t, &refundedAt, actual.ExpiresAt)
}

func TestExpiredOrUnpaidSubscriptionGrantsNothing(t *testing.T) {
	for name, status := range map[string]int{"expired": 2, "billing retry": 3} {
		t.Run(name, func(t *testing.T) {
			store := startAppStore(t)
			store.status = status

			assert.False(t, store.verifyProof(t, store.signProof(t)).GrantsPro(signedAt))
		})
	}
}

func TestGracePeriodExtendsPro(t *testing.T) {
	store := startAppStore(t)
	store.status, store.renewal["gracePeriodExpiresDate"] = 4, expiresAt.AddDate(0, 0, 16).UnixMilli()

	actual := store.verifyProof(t, store.signProof(t))

	assert.True(t, actual.GrantsPro(expiresAt.AddDate(0, 0, 15)))
	assert.False(t, actual.GrantsPro(expiresAt.AddDate(0, 0, 16)))
}

func TestRefreshReturnsTheRenewal(t *testing.T) {
	store := startAppStore(t)
	stored := store.verifyProof(t, store.signProof(t))
	expected := stored
	expected.ProductID, expected.ExpiresAt = api.ProductIDStickwiseProYearly, new(expiresAt.AddDate(1, 0, 0))
	store.transaction["productId"], store.transaction["expiresDate"] = expected.ProductID, expected.ExpiresAt.UnixMilli()

	actual, err := store.verifier.RefreshPurchase(t.Context(), stored)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestAPIFailureIsTemporary(t *testing.T) {
	for name, breakStore := range map[string]func(*appStore){
		"refused key":       func(store *appStore) { store.httpStatus = http.StatusUnauthorized },
		"not yet known":     func(store *appStore) { store.httpStatus = http.StatusNotFound },
		"outage":            func(store *appStore) { store.httpStatus = http.StatusInternalServerError },
		"foreign signature": func(store *appStore) { store.chain = issueChain(t) },
	} {
		t.Run(name, func(t *testing.T) {
			store := startAppStore(t)
			proof := store.signProof(t)
			breakStore(store)

			_, err := store.verifier.VerifyToken(t.Context(), proof)

			require.Error(t, err)
			assert.NotErrorIs(t, err, billing.ErrInvalidPurchase)
		})
	}
}

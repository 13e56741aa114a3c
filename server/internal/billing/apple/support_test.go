package apple

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const bundleID = "app.stickwise.mobile"

// Every certificate was valid at signedAt and has expired since.
var (
	signedAt  = time.Date(2024, 3, 1, 0, 0, 0, 0, time.UTC)
	expiresAt = signedAt.AddDate(0, 1, 0)
)

type credential struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// chain is a leaf, an intermediate and a root.
type chain []credential

func generateKey(t *testing.T) *ecdsa.PrivateKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

// issueCertificate self-signs if issuer is nil.
func issueCertificate(t *testing.T, issuer *credential, isCA bool, extensions ...asn1.ObjectIdentifier) credential {
	key := generateKey(t)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             signedAt.Add(-time.Hour),
		NotAfter:              signedAt.Add(time.Hour),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
	}
	for _, id := range extensions {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: id, Value: asn1.NullBytes})
	}
	if issuer == nil {
		issuer = &credential{template, key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return credential{certificate, key}
}

func issueChain(t *testing.T) chain {
	root := issueCertificate(t, nil, true)
	intermediate := issueCertificate(t, &root, true, asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1})
	leaf := issueCertificate(t, &intermediate, false, asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1})
	return chain{leaf, intermediate, root}
}

func (c chain) newToken(method jwt.SigningMethod, claims jwt.MapClaims) *jwt.Token {
	var x5c []string
	for _, member := range c {
		x5c = append(x5c, base64.StdEncoding.EncodeToString(member.certificate.Raw))
	}
	token := jwt.NewWithClaims(method, claims)
	token.Header["x5c"] = x5c
	return token
}

func (c chain) signClaims(t *testing.T, claims jwt.MapClaims) string {
	jws, err := c.newToken(jwt.SigningMethodES256, claims).SignedString(c[0].key)
	assert.NoError(t, err)
	return jws
}

// appStore is a local App Store Server API with one subscription, and a verifier that trusts it.
type appStore struct {
	verifier    *Verifier
	chain       chain
	httpStatus  int
	status      int
	transaction jwt.MapClaims
	renewal     jwt.MapClaims
}

func startAppStore(t *testing.T) *appStore {
	store := &appStore{
		chain:      issueChain(t),
		httpStatus: http.StatusOK,
		status:     1,
		renewal:    jwt.MapClaims{"signedDate": signedAt.UnixMilli()},
		transaction: jwt.MapClaims{
			"signedDate":            signedAt.UnixMilli(),
			"environment":           "Production",
			"bundleId":              bundleID,
			"originalTransactionId": "1000",
			"productId":             "stickwise_pro_monthly",
			"expiresDate":           expiresAt.UnixMilli(),
		},
	}
	apiKey := generateKey(t)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		assert.Equal(t, fmt.Sprintf("/%s/inApps/v1/subscriptions/1000", store.transaction["environment"]), r.URL.Path)
		assertAuthorized(t, r, apiKey)
		w.WriteHeader(store.httpStatus)
		fmt.Fprintf(w, `{"data": [{"lastTransactions": [
			{"originalTransactionId": "999", "status": 1},
			{"originalTransactionId": "1000", "status": %d, "signedTransactionInfo": %q, "signedRenewalInfo": %q}
		]}]}`, store.status, store.chain.signClaims(t, store.transaction), store.chain.signClaims(t, store.renewal))
	}))
	t.Cleanup(server.Close)

	apiKeyDER, err := x509.MarshalPKCS8PrivateKey(apiKey)
	require.NoError(t, err)
	store.verifier, err = NewVerifier(Config{
		BundleID:           bundleID,
		RootCertificateDER: store.chain[2].certificate.Raw,
		IssuerID:           "issuer-id",
		KeyID:              "key-id",
		PrivateKeyPEM:      pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: apiKeyDER}),
		ProductionURL:      server.URL + "/Production",
		SandboxURL:         server.URL + "/Sandbox",
	})
	require.NoError(t, err)
	return store
}

func assertAuthorized(t *testing.T, r *http.Request, apiKey *ecdsa.PrivateKey) {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(r.Header.Get("Authorization")[len("Bearer "):], claims,
		func(*jwt.Token) (any, error) { return apiKey.Public(), nil },
		jwt.WithAudience("appstoreconnect-v1"), jwt.WithIssuer("issuer-id"), jwt.WithExpirationRequired())
	if assert.NoError(t, err) {
		assert.Equal(t, "key-id", token.Header["kid"])
		assert.Equal(t, bundleID, claims["bid"])
	}
}

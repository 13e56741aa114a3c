package apple

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"stickwise/server/internal/api"
)

// Apple's root also signs chains for other purposes, such as developers' own certificates.
// These extensions mark the chain that signs App Store data.
var (
	leafExtension         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtension = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// payload holds the fields of a signed transaction or of signed renewal information. Dates are epoch milliseconds.
type payload struct {
	jwt.RegisteredClaims
	SignedDate             int64         `json:"signedDate"`
	Environment            string        `json:"environment"`
	BundleID               string        `json:"bundleId"`
	OriginalTransactionID  string        `json:"originalTransactionId"`
	ProductID              api.ProductID `json:"productId"`
	ExpiresDate            int64         `json:"expiresDate"`
	RevocationDate         int64         `json:"revocationDate"`
	GracePeriodExpiresDate int64         `json:"gracePeriodExpiresDate"`
}

// verifySignature returns the payload of jws if a certificate chain that ends in roots signed it.
func verifySignature(jws string, roots *x509.CertPool) (payload, error) {
	var signed payload
	_, err := jwt.ParseWithClaims(jws, &signed, func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		// The third certificate is the sender's copy of the root, which proves nothing.
		leaf, intermediate := chain[0], chain[1]
		return leaf.PublicKey, verifyChain(leaf, intermediate, roots, time.UnixMilli(signed.SignedDate))
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	return signed, err
}

func parseChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != 3 {
		return nil, fmt.Errorf("x5c has %d certificates, expected 3", len(entries))
	}
	var chain []*x509.Certificate
	for _, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, err
		}
		certificate, err := x509.ParseCertificate(der)
		if err != nil {
			return nil, err
		}
		chain = append(chain, certificate)
	}
	return chain, nil
}

// verifyChain checks validity at signedAt, because a device can hold a transaction for longer than a leaf is valid.
func verifyChain(leaf, intermediate *x509.Certificate, roots *x509.CertPool, signedAt time.Time) error {
	if !hasExtension(leaf, leafExtension) || !hasExtension(intermediate, intermediateExtension) {
		return errors.New("x5c is not an App Store signing chain")
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err := leaf.Verify(x509.VerifyOptions{
		Roots:         roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	return err
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.Equal(id)
	})
}

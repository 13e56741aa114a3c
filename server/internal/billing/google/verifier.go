// Package google verifies Google Play subscriptions.
package google

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	oauthjwt "golang.org/x/oauth2/jwt"

	"stickwise/server/internal/billing"
)

// APIURL is the base URL of the Google Play Developer API.
const APIURL = "https://androidpublisher.googleapis.com"

const (
	apiScope = "https://www.googleapis.com/auth/androidpublisher"
	// oauth2 fetches an access token without the request's context, so that call needs a timeout of its own.
	accessTokenTimeout = 4 * time.Second
)

// Config identifies the app and a service account with access to it in Play Console.
type Config struct {
	PackageName        string
	ServiceAccountJSON []byte
	APIURL             string
}

// Verifier implements billing.Verifier. A purchase's ID is its purchase token.
type Verifier struct {
	client *http.Client
	// tokensURL contains the package name, so Google refuses the tokens of other apps.
	tokensURL string
}

// NewVerifier parses the service account key of config.
func NewVerifier(config Config) (*Verifier, error) {
	var key struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal(config.ServiceAccountJSON, &key); err != nil || key.ClientEmail == "" || key.TokenURI == "" {
		return nil, errors.New("parse Google service account: expected JSON with client_email and token_uri")
	}
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(key.PrivateKey)); err != nil {
		return nil, fmt.Errorf("parse Google service account private_key: %w", err)
	}
	credentials := oauthjwt.Config{
		Email:        key.ClientEmail,
		PrivateKey:   []byte(key.PrivateKey),
		PrivateKeyID: key.PrivateKeyID,
		TokenURL:     key.TokenURI,
		Scopes:       []string{apiScope},
	}
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: accessTokenTimeout})
	return &Verifier{
		client: credentials.Client(ctx),
		tokensURL: fmt.Sprintf("%s/androidpublisher/v3/applications/%s/purchases/subscriptionsv2/tokens/",
			config.APIURL, config.PackageName),
	}, nil
}

// VerifyToken implements billing.Verifier.
func (v *Verifier) VerifyToken(ctx context.Context, token string) (billing.Purchase, error) {
	fetched, err := v.fetchSubscription(ctx, token)
	if err != nil {
		return billing.Purchase{}, fmt.Errorf("query Google Play Developer API: %w", err)
	}
	return fetched.toPurchase(token)
}

// RefreshPurchase implements billing.Verifier.
func (v *Verifier) RefreshPurchase(ctx context.Context, stored billing.Purchase) (billing.Purchase, error) {
	return v.VerifyToken(ctx, stored.ID)
}

func (v *Verifier) fetchSubscription(ctx context.Context, token string) (subscription, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, v.tokensURL+url.PathEscape(token), nil)
	if err != nil {
		return subscription{}, err
	}
	response, err := v.client.Do(request)
	if err != nil {
		// The outer *url.Error quotes the URL, which would put the purchase token in the log.
		return subscription{}, errors.Unwrap(err)
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK:
		var fetched subscription
		err := json.NewDecoder(response.Body).Decode(&fetched)
		return fetched, err
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return subscription{}, fmt.Errorf("%w: response status is %d", billing.ErrInvalidPurchase, response.StatusCode)
	default:
		return subscription{}, fmt.Errorf("response status is %d", response.StatusCode)
	}
}

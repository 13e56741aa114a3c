package apple

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const apiTokenLifetime = 5 * time.Minute

// The other statuses are expired (2), billing retry (3) and revoked (5).
const (
	statusActive      = 1
	statusGracePeriod = 4
)

// subscriptionStatus is one lastTransactions item of the "Get All Subscription Statuses" response.
type subscriptionStatus struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

// fetchSubscription treats a 404 as temporary too: Apple signed the transaction, so it exists.
func (v *Verifier) fetchSubscription(
	ctx context.Context, environment, originalTransactionID string,
) (subscriptionStatus, error) {
	apiToken, err := v.signAPIToken()
	if err != nil {
		return subscriptionStatus{}, err
	}
	endpoint := v.apiURLs[environment] + "/inApps/v1/subscriptions/" + url.PathEscape(originalTransactionID)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, endpoint, nil)
	if err != nil {
		return subscriptionStatus{}, err
	}
	request.Header.Set("Authorization", "Bearer "+apiToken)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return subscriptionStatus{}, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return subscriptionStatus{}, fmt.Errorf("response status is %d", response.StatusCode)
	}

	var body struct {
		SubscriptionGroups []struct {
			LastTransactions []subscriptionStatus `json:"lastTransactions"`
		} `json:"data"`
	}
	if err := json.NewDecoder(response.Body).Decode(&body); err != nil {
		return subscriptionStatus{}, err
	}
	for _, group := range body.SubscriptionGroups {
		for _, subscription := range group.LastTransactions {
			if subscription.OriginalTransactionID == originalTransactionID {
				return subscription, nil
			}
		}
	}
	return subscriptionStatus{}, errors.New("response lacks the requested originalTransactionId")
}

func (v *Verifier) signAPIToken() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": v.issuerID,
		"iat": now.Unix(),
		"exp": now.Add(apiTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": v.bundleID,
	})
	token.Header["kid"] = v.keyID
	return token.SignedString(v.apiKey)
}

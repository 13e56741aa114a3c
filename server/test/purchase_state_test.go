package test

import (
	"context"
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/internal/api"
	"stickwise/server/internal/app"
	"stickwise/server/internal/billing"
)

// jsonVerifier decodes the token as a billing.Purchase, so that a test can report any state that a store can.
type jsonVerifier struct{}

func (jsonVerifier) VerifyToken(_ context.Context, token string) (purchase billing.Purchase, err error) {
	err = json.Unmarshal([]byte(token), &purchase)
	return purchase, err
}

func (jsonVerifier) RefreshPurchase(_ context.Context, stored billing.Purchase) (billing.Purchase, error) {
	return stored, nil
}

func startServerWithJSONVerifier(t *testing.T) *testServer {
	return startServerWith(t, serverOptions{configureApp: func(config *app.Config) {
		config.Verifiers[api.StoreGoogle] = jsonVerifier{}
	}})
}

func (s *testServer) newActivePurchase() billing.Purchase {
	return billing.Purchase{
		Store:     api.StoreGoogle,
		ID:        uuid.NewString(),
		ProductID: api.ProductIDStickwiseProYearly,
		IsActive:  true,
		ExpiresAt: new(s.clock.Now().Add(subscriptionPeriod)),
	}
}

func (d device) submitState(purchase billing.Purchase) api.Entitlement {
	token, err := json.Marshal(purchase)
	require.NoError(d.t, err)
	return d.submitPurchase(api.PurchaseProof{Store: purchase.Store, Token: string(token)})
}

func TestRefundedPurchaseEndsProBeforeItsExpiry(t *testing.T) {
	server := startServerWithJSONVerifier(t)
	phone, purchase := server.signInNewUser(), server.newActivePurchase()
	require.True(t, phone.submitState(purchase).Pro)

	purchase.IsActive = false
	actual := phone.submitState(purchase)

	assert.False(t, actual.Pro)
	assert.Equal(t, new(api.NewTimestamp(server.clock.Now())), actual.ExpiresAt)
}

func TestEarlierStoreAnswerDoesNotUndoARefund(t *testing.T) {
	server := startServerWithJSONVerifier(t)
	phone, active := server.signInNewUser(), server.newActivePurchase()
	refunded := active
	refunded.IsActive = false
	phone.submitState(refunded)

	server.clock.advanceBy(-time.Second)

	assert.False(t, phone.submitState(active).Pro)
}

func TestPendingPurchaseIsNeitherProNorALapse(t *testing.T) {
	server := startServerWithJSONVerifier(t)
	pending := server.newActivePurchase()
	pending.IsActive, pending.ExpiresAt = false, nil

	assert.Equal(t, api.Entitlement{Pro: false}, server.signInNewUser().submitState(pending))
}

func TestReplacedPurchaseCannotServeASecondAccount(t *testing.T) {
	server := startServerWithJSONVerifier(t)
	replaced, successor := server.newActivePurchase(), server.newActivePurchase()
	successor.ReplacedID = &replaced.ID

	assert.True(t, server.signInNewUser().submitState(successor).Pro)
	assert.False(t, server.signInNewUser().submitState(replaced).Pro)
}

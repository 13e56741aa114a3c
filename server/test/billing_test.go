package test

import (
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
	"stickwise/server/internal/billing"
)

var errStoreOutage = errors.New("store outage")

// startWithSubscriber returns a user with Pro for subscriptionPeriod, and the purchase's id.
func startWithSubscriber(t *testing.T) (*testServer, device, string) {
	server := startServer(t)
	phone := server.signInNewUser()
	return server, phone, server.buyPro(phone)
}

func TestVerifiedPurchaseGrantsProOnEveryDevice(t *testing.T) {
	server, phone, _ := startWithSubscriber(t)
	tablet := server.signIn(phone.email)

	expected := api.Entitlement{
		Pro:       true,
		ExpiresAt: new(api.NewTimestamp(server.clock.Now().Add(subscriptionPeriod))),
		Source:    new(api.StoreApple),
		ProductID: new(api.ProductIDStickwiseProMonthly),
		Sandbox:   new(true),
	}
	assert.Equal(t, expected, tablet.getEntitlement())
	assert.Equal(t, expected, tablet.pullFirstPage().Entitlement)
}

func TestForgedPurchaseGrantsNothing(t *testing.T) {
	phone := startServer(t).signInNewUser()

	actual := phone.postPurchase(api.PurchaseProof{Store: api.StoreGoogle, Token: "forged"})

	actual.requireError(http.StatusUnprocessableEntity, api.ErrorCodePurchaseInvalid)
	assert.False(t, phone.getEntitlement().Pro)
}

func TestExpiredPurchaseGrantsNothing(t *testing.T) {
	server := startServer(t)

	assert.False(t, server.signInNewUser().submitPurchase(sample.NewProof(uuid.NewString(), server.clock.Now())).Pro)
}

func TestExpiredPurchaseDoesNotHideAValidOne(t *testing.T) {
	server, phone, _ := startWithSubscriber(t)

	assert.True(t, phone.submitPurchase(sample.NewProof(uuid.NewString(), server.clock.Now())).Pro)
}

func TestStoreOutageAsksForARetry(t *testing.T) {
	server := startServer(t)
	_, proof := server.newProof()
	server.Store.SetFailure(errStoreOutage)

	server.signInNewUser().postPurchase(proof).requireError(http.StatusServiceUnavailable, api.ErrorCodeStoreUnavailable)
}

func TestRepeatedSubmissionSucceeds(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	_, proof := server.newProof()

	assert.Equal(t, outcomeCounts{"": 5}, countOutcomes(5, func() response { return phone.postPurchase(proof) }))
}

func TestOnePurchaseServesOneAccountUnderConcurrentRequests(t *testing.T) {
	server := startServer(t)
	users := []device{server.signInNewUser(), server.signInNewUser()}
	_, proof := server.newProof()
	var requestCount atomic.Int32

	actual := countOutcomes(2, func() response { return users[requestCount.Add(1)-1].postPurchase(proof) })

	assert.Equal(t, outcomeCounts{"": 1, api.ErrorCodePurchaseBoundToOtherAccount: 1}, actual)
	assert.NotEqual(t, users[0].getEntitlement().Pro, users[1].getEntitlement().Pro)
}

func TestRestoreWorksAfterTheAccountIsDeletedAndRecreated(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	_, proof := server.newProof()
	phone.submitPurchase(proof)
	phone.deleteAccount()

	recreated := server.signIn(phone.email)

	assert.False(t, recreated.getEntitlement().Pro)
	assert.True(t, recreated.submitPurchase(proof).Pro)
}

func TestRenewalArrivesWithThePullAfterExpiry(t *testing.T) {
	server, phone, purchaseID := startWithSubscriber(t)
	server.clock.advanceBy(subscriptionPeriod - time.Second)
	phone.getEntitlement()
	server.Store.SetExpiry(purchaseID, server.clock.Now().Add(subscriptionPeriod))

	server.clock.advanceBy(time.Second)

	assert.True(t, phone.pullFirstPage().Entitlement.Pro)
}

func TestRefundArrivesWhenTheEntitlementIsADayOld(t *testing.T) {
	server, phone, purchaseID := startWithSubscriber(t)
	server.Store.SetExpiry(purchaseID, server.clock.Now())

	server.clock.advanceBy(day - time.Second)
	assert.True(t, phone.getEntitlement().Pro)

	server.clock.advanceBy(time.Second)
	assert.False(t, phone.getEntitlement().Pro)
}

func TestLapsedPurchaseIsCheckedEveryFiveMinutes(t *testing.T) {
	server, phone, purchaseID := startWithSubscriber(t)
	server.clock.advanceBy(subscriptionPeriod)
	phone.getEntitlement()
	server.Store.SetExpiry(purchaseID, server.clock.Now().Add(subscriptionPeriod))

	assert.False(t, phone.getEntitlement().Pro)

	server.clock.advanceBy(5 * time.Minute)
	assert.True(t, phone.getEntitlement().Pro)
}

func TestStoreOutageKeepsTheStoredEntitlement(t *testing.T) {
	server, phone, _ := startWithSubscriber(t)
	server.Store.SetFailure(errStoreOutage)

	server.clock.advanceBy(2 * day)

	assert.True(t, phone.getEntitlement().Pro)
}

func TestPurchaseThatTheStoreNoLongerKnowsLapses(t *testing.T) {
	server, phone, _ := startWithSubscriber(t)
	server.Store.SetFailure(billing.ErrInvalidPurchase)

	server.clock.advanceBy(2 * day)

	assert.False(t, phone.getEntitlement().Pro)
}

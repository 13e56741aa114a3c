package google

import (
	"fmt"
	"slices"
	"time"

	"stickwise/server/internal/api"
	"stickwise/server/internal/billing"
)

var (
	// A canceled subscription stays valid until its paid period ends.
	activeStates = []string{
		"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED",
	}
	unpaidStates = []string{"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}
)

// subscription is the API's SubscriptionPurchaseV2 resource.
type subscription struct {
	State               string     `json:"subscriptionState"`
	LineItems           []lineItem `json:"lineItems"`
	LinkedPurchaseToken *string    `json:"linkedPurchaseToken"`
	TestPurchase        *struct{}  `json:"testPurchase"`
}

type lineItem struct {
	ProductID  api.ProductID `json:"productId"`
	ExpiryTime time.Time     `json:"expiryTime"`
}

func (s subscription) toPurchase(token string) (billing.Purchase, error) {
	proItems := slices.DeleteFunc(s.LineItems, func(item lineItem) bool { return !item.ProductID.Valid() })
	if len(proItems) == 0 {
		return billing.Purchase{}, fmt.Errorf("%w: no line item is a Pro subscription", billing.ErrInvalidPurchase)
	}
	// A deferred plan change has two items, and the future one has no expiry yet.
	item := slices.MaxFunc(proItems, func(a, b lineItem) int { return a.ExpiryTime.Compare(b.ExpiryTime) })

	purchase := billing.Purchase{
		Store:     api.StoreGoogle,
		ID:        token,
		ProductID: item.ProductID,
		IsActive:  slices.Contains(activeStates, s.State),
		IsSandbox: s.TestPurchase != nil,
	}
	// Until it is paid, a purchase has no expiry and leaves the subscription that it links to in force.
	if !slices.Contains(unpaidStates, s.State) {
		purchase.ExpiresAt = &item.ExpiryTime
		purchase.ReplacedID = s.LinkedPurchaseToken
	}
	return purchase, nil
}

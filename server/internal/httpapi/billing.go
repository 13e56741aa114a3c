package httpapi

import (
	"net/http"
	"time"

	"stickwise/server/internal/api"
	"stickwise/server/internal/ratelimit"
)

// Each submission uses one call of the store's API quota.
var purchaseRule = ratelimit.Rule{Name: "purchases_per_user", Limit: 120, Window: time.Hour}

func (h *handler) GetEntitlement(w http.ResponseWriter, r *http.Request) {
	entitlement, err := h.Billing.GetEntitlement(r.Context(), getUserID(r))
	h.writeResult(w, r, http.StatusOK, entitlement, err)
}

func (h *handler) SubmitPurchase(w http.ResponseWriter, r *http.Request) {
	proof, err := decodeBody[api.PurchaseProof](r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	if err := h.Limiter.CountRequest(r.Context(), purchaseRule, getUserID(r).String()); err != nil {
		h.writeError(w, r, err)
		return
	}
	entitlement, err := h.Billing.SubmitPurchase(r.Context(), getUserID(r), proof)
	h.writeResult(w, r, http.StatusOK, entitlement, err)
}

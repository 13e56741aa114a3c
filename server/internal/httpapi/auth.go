package httpapi

import (
	"net/http"

	"stickwise/server/internal/api"
)

func (h *handler) RequestCode(w http.ResponseWriter, r *http.Request) {
	request, err := decodeBody[api.CodeRequest](r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	receipt, err := h.Auth.RequestCode(r.Context(), request, getClientAddress(r, h.TrustedProxies))
	h.writeResult(w, r, http.StatusAccepted, receipt, err)
}

func (h *handler) VerifyCode(w http.ResponseWriter, r *http.Request) {
	request, err := decodeBody[api.CodeVerification](r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	signIn, err := h.Auth.VerifyCode(r.Context(), request, getClientAddress(r, h.TrustedProxies))
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	entitlement, err := h.Billing.GetEntitlement(r.Context(), signIn.User.ID)
	session := api.AuthSession{Token: signIn.Token, User: signIn.User, Entitlement: entitlement}
	h.writeResult(w, r, http.StatusOK, session, err)
}

func (h *handler) SignOut(w http.ResponseWriter, r *http.Request) {
	err := h.Auth.RevokeToken(r.Context(), getBearerToken(r))
	h.writeResult(w, r, http.StatusNoContent, nil, err)
}

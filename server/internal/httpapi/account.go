package httpapi

import (
	"net/http"
	"time"

	"stickwise/server/internal/api"
	"stickwise/server/internal/ratelimit"
)

// An export reads the account's whole history.
var exportRule = ratelimit.Rule{Name: "exports_per_user", Limit: 30, Window: time.Hour}

func (h *handler) GetUser(w http.ResponseWriter, r *http.Request) {
	stored, err := h.Accounts.GetAccount(r.Context(), getUserID(r))
	h.writeResult(w, r, http.StatusOK, stored.User, err)
}

func (h *handler) UpdateUser(w http.ResponseWriter, r *http.Request) {
	update, err := decodeBody[api.UserUpdate](r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	user, err := h.Accounts.UpdateUser(r.Context(), getUserID(r), update)
	h.writeResult(w, r, http.StatusOK, user, err)
}

func (h *handler) DeleteAccount(w http.ResponseWriter, r *http.Request) {
	err := h.Accounts.DeleteAccount(r.Context(), getUserID(r))
	h.writeResult(w, r, http.StatusNoContent, nil, err)
}

func (h *handler) ExportAccount(w http.ResponseWriter, r *http.Request) {
	if err := h.Limiter.CountRequest(r.Context(), exportRule, getUserID(r).String()); err != nil {
		h.writeError(w, r, err)
		return
	}
	export, err := h.Changes.ExportAccount(r.Context(), getUserID(r))
	h.writeResult(w, r, http.StatusOK, export, err)
}

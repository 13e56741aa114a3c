package httpapi

import (
	"encoding/json"
	"net/http"

	"stickwise/server/internal/api"
)

func (h *handler) PushPractice(w http.ResponseWriter, r *http.Request) {
	decoded, err := decodeBatch(r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.mergeBatch(w, r, decoded)
}

// MergeGuest commits the settings and the records separately. Both steps are idempotent, so a retry completes it.
func (h *handler) MergeGuest(w http.ResponseWriter, r *http.Request) {
	decoded, err := decodeBatch(r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	if err := h.adoptGuestSettings(r, decoded.guestSettings); err != nil {
		h.writeError(w, r, err)
		return
	}
	h.mergeBatch(w, r, decoded)
}

func (h *handler) PullChanges(w http.ResponseWriter, r *http.Request, params api.PullChangesParams) {
	cursor, err := resolveQueryInteger(r, "cursor", params.Cursor)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	limit, err := resolveQueryInteger(r, "limit", params.Limit)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	page, err := h.Changes.PullChanges(r.Context(), getUserID(r), cursor, limit)
	h.writeResult(w, r, http.StatusOK, page, err)
}

func (h *handler) mergeBatch(w http.ResponseWriter, r *http.Request, decoded batch) {
	err := h.Practice.MergeRecords(r.Context(), getUserID(r), decoded.records)
	h.writeResult(w, r, http.StatusOK, api.PracticePushResult{Rejections: decoded.rejections}, err)
}

func (h *handler) adoptGuestSettings(r *http.Request, data json.RawMessage) error {
	if data == nil {
		return nil
	}
	settings, err := api.Decode[api.GuestSettings](data, "settings")
	if err != nil {
		return err
	}
	return h.Accounts.AdoptGuestSettings(r.Context(), getUserID(r), settings)
}

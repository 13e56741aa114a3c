package httpapi

import (
	"net/http"

	"stickwise/server/internal/api"
)

func (h *handler) ListCompositions(w http.ResponseWriter, r *http.Request) {
	compositions, err := h.Compositions.ListCompositions(r.Context(), getUserID(r))
	h.writeResult(w, r, http.StatusOK, api.CompositionList{Compositions: compositions}, err)
}

func (h *handler) UpsertComposition(w http.ResponseWriter, r *http.Request, id api.UUID) {
	push, err := decodeBody[api.CompositionPush](r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	if push.Composition.ID != id {
		h.writeError(w, r, api.NewFieldError("composition.id", "value differs from the id in the path"))
		return
	}
	result, err := h.Compositions.UpsertComposition(r.Context(), getUserID(r), push)
	h.writeResult(w, r, http.StatusOK, result, err)
}

func (h *handler) DeleteComposition(w http.ResponseWriter, r *http.Request, id api.UUID) {
	err := h.Compositions.DeleteComposition(r.Context(), getUserID(r), id)
	h.writeResult(w, r, http.StatusNoContent, nil, err)
}

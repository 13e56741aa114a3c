package httpapi

import (
	"context"
	"net/http"
	"time"

	"stickwise/server/internal/api"
)

const readinessTimeout = 2 * time.Second

func (h *handler) GetHealth(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusNoContent)
}

func (h *handler) GetReadiness(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
	defer cancel()
	if err := h.Pool.Ping(ctx); err != nil {
		h.Logger.WarnContext(ctx, "database ping failed", "error", err)
		h.writeError(w, r, api.NewError(api.ErrorCodeUnavailable, "database is unreachable"))
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

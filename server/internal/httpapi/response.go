package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strconv"

	"stickwise/server/internal/api"
)

// statusClientClosedRequest keeps requests that the client abandoned apart from server failures in the request log.
const statusClientClosedRequest = 499

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:              http.StatusBadRequest,
	api.ErrorCodeCodeIncorrect:               http.StatusBadRequest,
	api.ErrorCodeCodeExpired:                 http.StatusBadRequest,
	api.ErrorCodeCodeAttemptsExceeded:        http.StatusBadRequest,
	api.ErrorCodeUnauthorized:                http.StatusUnauthorized,
	api.ErrorCodeCompositionLimitReached:     http.StatusForbidden,
	api.ErrorCodeNotFound:                    http.StatusNotFound,
	api.ErrorCodePurchaseBoundToOtherAccount: http.StatusConflict,
	api.ErrorCodeBodyTooLarge:                http.StatusRequestEntityTooLarge,
	api.ErrorCodePurchaseInvalid:             http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:                 http.StatusTooManyRequests,
	api.ErrorCodeInternal:                    http.StatusInternalServerError,
	api.ErrorCodeStoreUnavailable:            http.StatusServiceUnavailable,
	api.ErrorCodeUnavailable:                 http.StatusServiceUnavailable,
}

// writeResult writes err if it is not nil, and otherwise status and body. A nil body writes no content.
func (h *handler) writeResult(w http.ResponseWriter, r *http.Request, status int, body any, err error) {
	switch {
	case err != nil:
		h.writeError(w, r, err)
	case body == nil:
		w.WriteHeader(status)
	default:
		h.writeJSON(w, r, status, body)
	}
}

// writeError sends an *api.Error as it is. It logs any other error and hides it from the client.
func (h *handler) writeError(w http.ResponseWriter, r *http.Request, err error) {
	apiError, ok := errors.AsType[*api.Error](err)
	if !ok && errors.Is(r.Context().Err(), context.Canceled) {
		w.WriteHeader(statusClientClosedRequest)
		return
	}
	if !ok {
		h.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
		apiError = api.NewError(api.ErrorCodeInternal, "internal server error")
	}
	if apiError.RetryAfterSec != nil {
		w.Header().Set("Retry-After", strconv.Itoa(*apiError.RetryAfterSec))
	}
	h.writeJSON(w, r, statusByErrorCode[apiError.Code], apiError)
}

func (h *handler) writeJSON(w http.ResponseWriter, r *http.Request, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("X-Content-Type-Options", "nosniff")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		h.Logger.InfoContext(r.Context(), "response not delivered", "route", r.Pattern, "error", err)
	}
}

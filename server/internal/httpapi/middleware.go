package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"stickwise/server/internal/api"
)

const (
	requestTimeout = 30 * time.Second
	maxBodyBytes   = 1 << 20
)

type userIDKey struct{}

// getUserID returns the id of the authenticated user. It panics on a public route.
func getUserID(r *http.Request) uuid.UUID {
	return r.Context().Value(userIDKey{}).(uuid.UUID)
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// newAuthenticator requires a bearer token on every route that the contract does not mark with `security: []`.
func (h *handler) newAuthenticator() api.MiddlewareFunc {
	isPublic := map[string]bool{}
	for path, pathItem := range api.GetContract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			isPublic[method+" "+path] = operation.Security != nil && len(*operation.Security) == 0
		}
	}
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if isPublic[r.Pattern] {
				next.ServeHTTP(w, r)
				return
			}
			userID, err := h.Auth.AuthenticateToken(r.Context(), getBearerToken(r))
			if err != nil {
				h.writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), userIDKey{}, userID)))
		})
	}
}

// limitRequest bounds a request's duration and body size.
func limitRequest(next http.Handler) http.Handler {
	return http.MaxBytesHandler(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	}), maxBodyBytes)
}

// logRequests logs the route's pattern and nothing that the client sent, so that no secret can reach the log.
func (h *handler) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		recorder := &statusRecorder{ResponseWriter: w, status: http.StatusOK}
		next.ServeHTTP(recorder, r)
		h.Logger.InfoContext(r.Context(), "request",
			"route", r.Pattern, "status", recorder.status, "durationMs", time.Since(startedAt).Milliseconds())
	})
}

type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}

// Unwrap lets the WebSocket upgrade reach the underlying http.Hijacker.
func (r *statusRecorder) Unwrap() http.ResponseWriter {
	return r.ResponseWriter
}

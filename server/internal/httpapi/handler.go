// Package httpapi serves the routes of openapi.yaml. A handler decodes the request, calls a service and responds.
package httpapi

import (
	"errors"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"

	"stickwise/server/internal/account"
	"stickwise/server/internal/api"
	"stickwise/server/internal/auth"
	"stickwise/server/internal/billing"
	"stickwise/server/internal/changefeed"
	"stickwise/server/internal/composition"
	"stickwise/server/internal/practice"
	"stickwise/server/internal/ratelimit"
)

// Dependencies are the services and settings behind the routes.
type Dependencies struct {
	Logger *slog.Logger
	Pool   *pgxpool.Pool
	// TrustedProxies are the peers whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix

	Accounts     *account.Service
	Auth         *auth.Service
	Billing      *billing.Service
	Changes      *changefeed.Service
	Compositions *composition.Service
	Hub          *changefeed.Hub
	Limiter      *ratelimit.Limiter
	Practice     *practice.Service
}

// handler implements api.ServerInterface.
type handler struct {
	Dependencies
}

// NewHandler returns the handler of every route.
func NewHandler(dependencies Dependencies) http.Handler {
	h := &handler{dependencies}
	mux := http.NewServeMux()
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		h.writeError(w, r, api.NewError(api.ErrorCodeNotFound, "no route has this method and path"))
	})
	routes := api.HandlerWithOptions(h, api.StdHTTPServerOptions{
		BaseRouter:       mux,
		Middlewares:      []api.MiddlewareFunc{h.newAuthenticator(), limitRequest}, // The last one runs first.
		ErrorHandlerFunc: h.writeParameterError,
	})
	// Uncompressed, a long history does not download within the app's timeout on a mobile network.
	return h.logRequests(gzhttp.GzipHandler(routes))
}

func (h *handler) writeParameterError(w http.ResponseWriter, r *http.Request, err error) {
	var field string
	if formatError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		field = formatError.ParamName
	}
	h.writeError(w, r, api.NewFieldError(field, "parameter is malformed"))
}

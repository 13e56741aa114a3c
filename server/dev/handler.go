package main

import (
	"encoding/json"
	"net/http"

	"stickwise/server/dev/mailbox"
)

// addMailRoute serves GET /dev/mail?to=<address>, which lists the messages that inbox received for that address.
func addMailRoute(next http.Handler, inbox *mailbox.Mailbox) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", next)
	mux.HandleFunc("GET /dev/mail", func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		w.Header().Set("Cache-Control", "no-store")
		json.NewEncoder(w).Encode(inbox.ListMessages(r.URL.Query().Get("to")))
	})
	return mux
}

// allowAnyOrigin adds the CORS headers that the browser preview needs.
func allowAnyOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Access-Control-Allow-Origin", "*")
		w.Header().Set("Access-Control-Expose-Headers", "Retry-After")
		if r.Method != http.MethodOptions {
			next.ServeHTTP(w, r)
			return
		}
		w.Header().Set("Access-Control-Allow-Methods", "*")
		w.Header().Set("Access-Control-Allow-Headers", "Authorization, *")
		w.Header().Set("Access-Control-Max-Age", "600")
		w.WriteHeader(http.StatusNoContent)
	})
}

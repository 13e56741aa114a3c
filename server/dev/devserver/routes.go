package devserver

import (
	"encoding/json"
	"net/http"
)

func (s *Server) addDevRoutes(next http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", next)
	mux.HandleFunc("GET /dev/mail", s.listMail)
	mux.HandleFunc("POST /dev/purchases/{purchaseId}/expire", s.expirePurchase)
	return mux
}

// listMail responds with the messages for the address in the query parameter "to", oldest first.
func (s *Server) listMail(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "no-store")
	json.NewEncoder(w).Encode(s.Mailbox.ListMessages(r.URL.Query().Get("to")))
}

// expirePurchase ends a purchase in the fake store and, if an account holds it, notifies that account of the lapse.
func (s *Server) expirePurchase(w http.ResponseWriter, r *http.Request) {
	purchaseID, now := r.PathValue("purchaseId"), s.now()
	s.Store.SetExpiry(purchaseID, now)
	_, err := s.Pool.Exec(r.Context(), `
		WITH expired AS (UPDATE purchases SET expires_at = $2 WHERE id = $1 RETURNING user_id)
		UPDATE users SET change_number = change_number + 1 WHERE id IN (SELECT user_id FROM expired)`,
		purchaseID, now)
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	w.WriteHeader(http.StatusNoContent)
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

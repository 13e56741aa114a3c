// Package auth owns sign-in codes and bearer tokens.
package auth

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"stickwise/server/internal/ratelimit"
)

// ClientLimits are the hourly request limits of one client address.
type ClientLimits struct {
	CodeRequests      int
	CodeVerifications int
}

// DefaultClientLimits leave room for a classroom or a mobile carrier behind one address.
var DefaultClientLimits = ClientLimits{CodeRequests: 60, CodeVerifications: 180}

// Service signs users in and out.
type Service struct {
	Pool         *pgxpool.Pool
	Now          func() time.Time
	Jobs         *river.Client[pgx.Tx]
	Limiter      *ratelimit.Limiter
	ClientLimits ClientLimits
}

func (s *Service) limitCodeRequest(ctx context.Context, email, clientAddress string) error {
	// The client comes first, so that a throttled client cannot use up an address's allowance.
	checks := []struct {
		rule    ratelimit.Rule
		subject string
	}{
		{ratelimit.Rule{Name: "codes_per_client", Limit: s.ClientLimits.CodeRequests, Window: time.Hour}, clientAddress},
		{ratelimit.Rule{Name: "hourly_codes_per_email", Limit: 10, Window: time.Hour}, email},
		{ratelimit.Rule{Name: "daily_codes_per_email", Limit: 20, Window: 24 * time.Hour}, email},
	}
	for _, check := range checks {
		if err := s.Limiter.CountRequest(ctx, check.rule, check.subject); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) limitCodeVerification(ctx context.Context, clientAddress string) error {
	rule := ratelimit.Rule{Name: "verifications_per_client", Limit: s.ClientLimits.CodeVerifications, Window: time.Hour}
	return s.Limiter.CountRequest(ctx, rule, clientAddress)
}

// Package ratelimit counts requests in fixed windows. The counts are in PostgreSQL, so all instances share them.
package ratelimit

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"stickwise/server/internal/api"
)

// Rule allows Limit requests in a Window that starts with the first of them.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// CountRequest counts one request of subject, and returns an api.ErrorCodeRateLimited error if it exceeds rule.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	now := l.Now()
	var requestCount int
	var expiresAt time.Time
	err := l.Pool.QueryRow(ctx, `
		INSERT INTO rate_limit_windows AS stored (subject, rule, request_count, expires_at) VALUES ($1, $2, 1, $4)
		ON CONFLICT (subject, rule) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at > $3 THEN stored.request_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > $3 THEN stored.expires_at ELSE $4 END
		RETURNING request_count, expires_at`,
		subject, rule.Name, now, now.Add(rule.Window)).Scan(&requestCount, &expiresAt)
	if err != nil {
		return fmt.Errorf("count request for rule %s: %w", rule.Name, err)
	}
	if requestCount <= rule.Limit {
		return nil
	}
	return &api.Error{
		Code:          api.ErrorCodeRateLimited,
		Message:       fmt.Sprintf("rule %s allows %d requests in %s", rule.Name, rule.Limit, rule.Window),
		RetryAfterSec: new(int(math.Ceil(expiresAt.Sub(now).Seconds()))),
	}
}

// PruneExpired deletes the windows that have ended.
func (l *Limiter) PruneExpired(ctx context.Context) error {
	_, err := l.Pool.Exec(ctx, `DELETE FROM rate_limit_windows WHERE expires_at <= $1`, l.Now())
	return err
}

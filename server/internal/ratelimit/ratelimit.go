// Package ratelimit enforces request limits across server processes through Redis.
package ratelimit

import (
	"context"
	_ "embed"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
)

// Rule allows at most Count requests in any interval of length Period.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
	// failsClosed refuses requests while Redis is unreachable. It is set where the limit guards a secret.
	failsClosed bool
}

// The request limits.
var (
	SignInMailsPerAddress = Rule{"sign-in mails per address", 5, 30 * time.Minute, true}
	SignInMailsPerIP      = Rule{"sign-in mails per IP address", 60, time.Hour, true}
	SignInAttempts        = Rule{"sign-in attempts", 10, 15 * time.Minute, true}
	Uploads               = Rule{"uploads", 100, 30 * time.Minute, false}
	Messages              = Rule{"messages", 60, time.Minute, false}
	Posts                 = Rule{"posts", 60, time.Hour, false}
	Answers               = Rule{"answers", 60, time.Hour, false}
	Reviews               = Rule{"reviews", 60, time.Hour, false}
	Submissions           = Rule{"submissions", 60, time.Hour, false}
	Listings              = Rule{"listings", 60, time.Hour, false}
	Reports               = Rule{"reports", 60, time.Hour, false}
	TripSaves             = Rule{"trip saves", 100, 10 * time.Minute, false}
	Routes                = Rule{"route requests", 60, time.Minute, false}
)

//go:embed sliding_window.lua
var slidingWindowSource string

var slidingWindowScript = redis.NewScript(slidingWindowSource)

// Limiter counts requests.
type Limiter struct {
	redisClient *redis.Client
	logger      *slog.Logger
}

// NewLimiter returns a Limiter on redisClient.
func NewLimiter(redisClient *redis.Client, logger *slog.Logger) *Limiter {
	return &Limiter{redisClient: redisClient, logger: logger}
}

// CountRequest counts one request of subject and returns rate_limited if it exceeds rule.
// A refused request is not counted.
func (limiter *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	keys := []string{"ratelimit:" + rule.Name + ":" + subject}
	retryAfterMs, err := slidingWindowScript.Run(ctx, limiter.redisClient, keys, rule.Count, rule.Period.Milliseconds()).Int64()
	switch {
	case err != nil && rule.failsClosed:
		unavailable := problem.New(api.ProblemCodeServiceUnavailable, "The rate limiter is unavailable")
		return fmt.Errorf("%w: %w", unavailable, err)
	case err != nil:
		limiter.logger.WarnContext(ctx, "rate limit not checked", "rule", rule.Name, "error", err)
		return nil
	case retryAfterMs > 0:
		return problem.New(api.ProblemCodeRateLimited, "The limit is %d %s in %.0f min", rule.Count, rule.Name, rule.Period.Minutes()).
			WithRetryAfter(time.Duration(retryAfterMs) * time.Millisecond)
	default:
		return nil
	}
}

package ratelimit_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
)

var rule = ratelimit.Rule{Name: "requests", Count: 3, Period: time.Hour}

type fixture struct {
	t       *testing.T
	redis   *miniredis.Miniredis
	limiter *ratelimit.Limiter
	now     time.Time
}

func startFixture(t *testing.T) *fixture {
	server := miniredis.RunT(t)
	client := redis.NewClient(&redis.Options{Addr: server.Addr()})
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	f := &fixture{t: t, redis: server, limiter: ratelimit.NewLimiter(client, slog.New(slog.DiscardHandler)), now: time.Now()}
	server.SetTime(f.now)
	return f
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.now = f.now.Add(duration)
	f.redis.SetTime(f.now)
	f.redis.FastForward(duration)
}

func (f *fixture) sendRequests(requestCount int) (admittedCount int) {
	for range requestCount {
		if f.limiter.CountRequest(f.t.Context(), rule, "subject") == nil {
			admittedCount++
		}
	}
	return admittedCount
}

func TestSteadyRequestsAreAdmittedOnlyUpToTheCountInAPeriod(t *testing.T) {
	f := startFixture(t)

	var admittedMinutes []int
	for minute := range 150 {
		if f.sendRequests(1) == 1 {
			admittedMinutes = append(admittedMinutes, minute)
		}
		f.advanceClock(time.Minute)
	}

	assert.Equal(t, []int{0, 1, 2, 60, 61, 62, 120, 121, 122}, admittedMinutes)
}

func TestLimitHoldsAcrossTheEndOfTheFirstPeriod(t *testing.T) {
	f := startFixture(t)
	f.sendRequests(1)
	f.advanceClock(59 * time.Minute)
	f.sendRequests(2)

	f.advanceClock(2 * time.Minute)

	assert.Equal(t, 1, f.sendRequests(3))
}

func TestRetryAfterIsWhenTheOldestRequestLeavesThePeriod(t *testing.T) {
	f := startFixture(t)
	f.sendRequests(1)
	f.advanceClock(10 * time.Minute)
	f.sendRequests(2)

	err := f.limiter.CountRequest(t.Context(), rule, "subject")

	assert.Equal(t, new(50*60), problem.ConvertError(err).RetryAfterS)
}

func TestLimitHoldsUnderConcurrentRequests(t *testing.T) {
	f := startFixture(t)

	admittedCounts := parallel.Times(10, func(int) int { return f.sendRequests(1) })

	assert.Equal(t, rule.Count, lo.Sum(admittedCounts))
}

func TestEachSubjectHasItsOwnLimit(t *testing.T) {
	f := startFixture(t)
	f.sendRequests(rule.Count)

	assert.NoError(t, f.limiter.CountRequest(t.Context(), rule, "other"))
}

func TestIdleSubjectLeavesNoKeyInRedis(t *testing.T) {
	f := startFixture(t)
	f.sendRequests(1)

	f.advanceClock(rule.Period)

	assert.Empty(t, f.redis.Keys())
}

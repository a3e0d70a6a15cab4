package messages_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

func TestDailyLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	others := lo.Times(33, func(int) *apitest.Client { return server.CreateMember() })

	for accountAge, limit := range map[time.Duration]int{23 * time.Hour: 10, 25 * time.Hour: 30} {
		member := server.CreateMember(func(user *models.User) { user.CreatedAt = server.GetTime().Add(-accountAge) })

		statuses := parallel.Map(others, func(other *apitest.Client, _ int) int {
			return member.Post("/conversations", apitest.JSON{"userId": other.ID}).Status
		})

		assert.Equal(t, map[int]int{http.StatusOK: limit, http.StatusTooManyRequests: 33 - limit}, lo.CountValues(statuses))
	}
}

func TestDailyLimitEndsAfter24Hours(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for range 29 {
		f.buyer.OpenConversation(f.server.CreateMember())
	}
	body := apitest.JSON{"userId": f.seller.ID}
	f.buyer.Post("/conversations", body).RequireProblem(api.ProblemCodeConversationLimit)

	f.server.AdvanceClock(24 * time.Hour)

	f.buyer.Post("/conversations", body).RequireStatus(http.StatusOK)
}

func TestNewAccountCanRetryWhenItIs24HoursOld(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	member := server.CreateMember(func(user *models.User) { user.CreatedAt = server.GetTime().Add(-23 * time.Hour) })
	for range 10 {
		member.OpenConversation(server.CreateMember())
	}

	response := member.Post("/conversations", apitest.JSON{"userId": server.CreateMember().ID})

	assert.InDelta(t, 3600, *response.RequireProblem(api.ProblemCodeConversationLimit).RetryAfterS, 300)
}

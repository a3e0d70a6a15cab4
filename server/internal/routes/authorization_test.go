package routes_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

func TestSuspendedMembersWriteIsRefusedWithTheReason(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	server.SuspendMember(member, "Spam")

	refusal := member.Post("/builds", member.NewBuildInput(nil)).RequireProblem(api.ProblemCodeAccountSuspended)

	assert.Equal(t, "Spam", *refusal.Reason)
}

func TestPublishingRequiresADisplayName(t *testing.T) {
	member := apitest.StartServer(t).CreateMember(func(user *models.User) { user.DisplayName = "" })

	member.Post("/builds", member.NewBuildInput(nil)).RequireProblem(api.ProblemCodeProfileIncomplete)
}

func TestSessionExpires180DaysAfterItsLastUse(t *testing.T) {
	const day = 24 * time.Hour
	server := apitest.StartServer(t)
	active, idle := server.CreateMember(), server.CreateMember()
	server.AdvanceClock(179 * day)
	active.Get("/builds")

	server.AdvanceClock(2 * day)

	active.Get("/builds").RequireStatus(http.StatusOK)
	idle.Get("/builds").RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	server := apitest.StartServer(t)
	member, other := server.CreateMember(), server.CreateMember()

	member.Token = member.Token[:strings.LastIndex(member.Token, ".")] + other.Token[strings.LastIndex(other.Token, "."):]

	member.Get("/builds").RequireProblem(api.ProblemCodeUnauthenticated)
}

//go:build faults

package faults_test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/mail/mailtest"
)

func TestPostingAndBrowsingWorkWithoutRedis(t *testing.T) {
	cluster := startCluster(t)
	member := cluster.first.CreateMember()
	cluster.redis.Stop(syscall.SIGKILL)

	member.CreateBuild(nil)

	assert.Len(t, apitest.DecodeBody[api.BuildPage](member.Get("/builds")).Items, 1)
}

func TestMessagesAreStoredWithoutRedis(t *testing.T) {
	cluster := startCluster(t)
	sender, recipient := cluster.first.CreateMember(), cluster.second.CreateMember()
	cluster.redis.Stop(syscall.SIGKILL)

	conversationID := sender.OpenConversation(recipient)
	sender.SendMessages(conversationID, "Is it available?")

	assert.Len(t, listAllItems[api.Message](recipient, "/conversations/"+conversationID.String()+"/messages"), 1)
}

func TestSignInRecoversWhenRedisReturns(t *testing.T) {
	cluster := startCluster(t)
	cluster.redis.Stop(syscall.SIGKILL)
	requestSignInCode(cluster.first).RequireProblem(api.ProblemCodeServiceUnavailable)

	require.NoError(t, cluster.redis.Start())

	waitUntil(t, func() bool { return requestSignInCode(cluster.first).Status == http.StatusAccepted })
	assert.Len(t, cluster.waitForSignInCode(t), 10)
}

func TestDeliveryAcrossServersRecoversWhenRedisReturns(t *testing.T) {
	cluster := startCluster(t)
	sender, recipient := cluster.first.CreateMember(), cluster.second.CreateMember()
	conversationID := sender.OpenConversation(recipient)
	cluster.redis.Stop(syscall.SIGKILL)

	require.NoError(t, cluster.redis.Start())

	// A server closes its sockets when it subscribes again, so the recipient reconnects as the app does.
	waitUntil(t, func() bool {
		socket, body := recipient.OpenSocket(), rand.Text()
		require.NoError(t, socket.SetReadDeadline(time.Now().Add(recoveryTimeout/4)))
		message := api.MessageInput{ConversationID: conversationID, ClientID: body, Body: body}
		isSent := sender.OpenSocket().WriteJSON(apitest.JSON{"type": "message:send", "data": message}) == nil
		var frame struct{ Data api.Message }
		return isSent && socket.ReadJSON(&frame) == nil && frame.Data.Body == body
	})
}

func TestMailIsDeliveredWhenSMTPReturns(t *testing.T) {
	cluster := startCluster(t)
	cluster.mail.Close()
	requestSignInCode(cluster.first).RequireStatus(http.StatusAccepted)
	waitUntil(t, func() bool { return strings.Contains(cluster.readLogs(t), "job failed and will be retried") })

	var err error
	cluster.mail, err = mailtest.StartSinkAt(strings.TrimPrefix(cluster.mail.URL(), "smtp://"))
	require.NoError(t, err)

	assert.Len(t, cluster.waitForSignInCode(t), 10)
}

func TestRequestsGet503WithoutPostgres(t *testing.T) {
	cluster := startCluster(t)
	member := cluster.first.CreateMember()
	member.Get("/builds")

	cluster.postgres.Stop(syscall.SIGQUIT)

	member.Get("/builds").RequireProblem(api.ProblemCodeServiceUnavailable)
	cluster.first.Guest.Get("/builds").RequireProblem(api.ProblemCodeServiceUnavailable)
	cluster.first.Guest.Get("/readyz").RequireProblem(api.ProblemCodeServiceUnavailable)
}

func TestServerRecoversWhenPostgresReturns(t *testing.T) {
	cluster := startCluster(t)
	member := cluster.first.CreateMember()
	build := member.CreateBuild(nil)
	cluster.postgres.Stop(syscall.SIGQUIT)

	require.NoError(t, cluster.postgres.Start())

	waitUntil(t, func() bool { return member.Get("/builds/"+build.ID.String()).Status == http.StatusOK })
	member.Get("/readyz").RequireStatus(http.StatusOK)
}

func TestRequestsInProgressGet503WhenPostgresStops(t *testing.T) {
	cluster := startCluster(t)
	member := cluster.first.CreateMember()
	path := "/builds/" + member.CreateBuild(nil).ID.String()
	var successCount atomic.Int32

	failureStatuses := parallel.Times(16, func(index int) int {
		method := []string{http.MethodGet, http.MethodPatch}[index%2]
		for {
			if status := member.SendJSON(method, path, apitest.JSON{}).Status; status != http.StatusOK {
				return status
			}
			if successCount.Add(1) == 100 {
				cluster.postgres.Stop(syscall.SIGQUIT)
			}
		}
	})

	assert.Equal(t, []int{http.StatusServiceUnavailable}, lo.Uniq(failureStatuses))
}

func TestRequestGets503WhenAStatementHangs(t *testing.T) {
	cluster := startCluster(t)
	blocker := cluster.first.DB.Begin()
	defer blocker.Rollback()

	require.NoError(t, blocker.Exec("LOCK build_posts").Error)

	cluster.first.Guest.Get("/builds").RequireProblem(api.ProblemCodeServiceUnavailable)
}

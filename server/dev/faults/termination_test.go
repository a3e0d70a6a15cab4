//go:build faults

package faults_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"slices"
	"strconv"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

// writesPerMember leaves room for one replay of each write within the rate limits.
const writesPerMember = 30

func listAllItems[Item any](member *apitest.Client, path string) (items []Item) {
	for cursor := new(""); cursor != nil; {
		page := apitest.DecodeBody[struct {
			Items      []Item
			NextCursor *string
		}](member.Get(path + "?limit=100&cursor=" + *cursor))
		items, cursor = append(items, page.Items...), page.NextCursor
	}
	return items
}

// postAnswer reports whether the server at serverURL acknowledged the answer.
func postAnswer(serverURL string, member *apitest.Client, answer api.AnswerInput) bool {
	request := lo.Must(http.NewRequest(http.MethodPost, serverURL+"/answers", bytes.NewReader(lo.Must(json.Marshal(answer)))))
	request.Header.Set("Authorization", "Bearer "+member.Token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusCreated
}

func TestKillDuringWritesLosesAndDuplicatesNoAnswer(t *testing.T) {
	cluster := startCluster(t)
	members := lo.Times(8, func(int) *apitest.Client { return cluster.second.CreateMember() })
	postID := members[0].CreateBuild(nil).ID
	var acknowledgedCount, replayCount atomic.Int32

	expectedIDs := slices.Concat(parallel.Map(members, func(member *apitest.Client, _ int) []uuid.UUID {
		return lo.Times(writesPerMember, func(int) uuid.UUID {
			answer := api.AnswerInput{ID: new(uuid.New()), PostID: postID, Body: "Answer"}
			if !postAnswer(cluster.first.URL, member, answer) {
				replayCount.Add(1)
				assert.True(t, postAnswer(cluster.second.URL, member, answer))
			} else if acknowledgedCount.Add(1) == 50 {
				cluster.first.process.Stop(syscall.SIGKILL)
			}
			return *answer.ID
		})
	})...)

	require.Positive(t, replayCount.Load())
	answers := listAllItems[api.Answer](members[0], "/builds/"+postID.String()+"/answers")
	assert.ElementsMatch(t, expectedIDs, lo.Map(answers, func(answer api.Answer, _ int) uuid.UUID { return answer.ID }))
	assert.Equal(t, len(expectedIDs), apitest.DecodeBody[api.Build](members[0].Get("/builds/"+postID.String())).AnswerCount)
}

// sendMessages sends every body without waiting and returns after ackCount acknowledgements.
// A body is also its clientId, so that sending it again is a replay.
func sendMessages(sender *apitest.Client, conversationID uuid.UUID, bodies []string, ackCount int) {
	socket := sender.OpenSocket()
	for _, body := range bodies {
		socket.SendMessage(conversationID, body, body)
	}
	for range ackCount {
		socket.RequireAck()
	}
}

func TestKillDuringChatLosesAndDuplicatesNoMessage(t *testing.T) {
	const acknowledgedCount = 5
	cluster := startCluster(t)
	sender, recipient := cluster.first.CreateMember(), cluster.second.CreateMember()
	conversationID, bodies := sender.OpenConversation(recipient), lo.Times(writesPerMember, strconv.Itoa)

	sendMessages(sender, conversationID, bodies, acknowledgedCount)
	cluster.first.process.Stop(syscall.SIGKILL)
	sendMessages(sender.WithServer(cluster.second.Server), conversationID, bodies[acknowledgedCount:], len(bodies)-acknowledgedCount)

	messages := listAllItems[api.Message](recipient, "/conversations/"+conversationID.String()+"/messages")
	slices.Reverse(messages)
	assert.Equal(t, bodies, lo.Map(messages, func(message api.Message, _ int) string { return message.Body }))
}

func TestSIGTERMFinishesTheRequestInProgress(t *testing.T) {
	cluster := startCluster(t)
	member := cluster.first.CreateMember()
	postID := member.CreateBuild(nil).ID
	blocker := cluster.first.DB.Begin()
	require.NoError(t, blocker.Exec("LOCK answers").Error)
	isAcknowledged := lo.Async(func() bool {
		return postAnswer(cluster.first.URL, member, api.AnswerInput{PostID: postID, Body: "Answer"})
	})
	waitUntil(t, func() bool { return cluster.first.DB.Exec("SELECT FROM pg_locks WHERE NOT granted").RowsAffected > 0 })

	exitCode := lo.Async(func() int { return cluster.first.process.Stop(syscall.SIGTERM) })
	waitUntil(t, func() bool { return cluster.first.process.CheckListening() != nil })
	require.NoError(t, blocker.Rollback().Error)

	assert.True(t, <-isAcknowledged)
	assert.Zero(t, <-exitCode)
}

//go:build faults

package faults_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/photo/phototest"
)

const email = "traveller@example.com"

func requestSignInCode(node node) *apitest.Response {
	return node.Guest.Post("/auth/email", apitest.JSON{"email": email})
}

func (cluster *cluster) waitForSignInCode(t *testing.T) string {
	waitUntil(t, func() bool { return len(cluster.mail.ListMessagesTo(email)) > 0 })
	return regexp.MustCompile(`code=(\w+)`).FindStringSubmatch(cluster.mail.ListMessagesTo(email)[0].Text)[1]
}

func TestSignInCodeOfOneServerWorksOnTheOther(t *testing.T) {
	cluster := startCluster(t)
	requestSignInCode(cluster.first)

	response := cluster.second.Guest.Post("/auth/email/verify", apitest.JSON{"email": email, "code": cluster.waitForSignInCode(t)})

	member := apitest.Client{Server: cluster.first.Server, Token: apitest.DecodeBody[api.Session](response).Token}
	member.Get("/me").RequireStatus(http.StatusOK)
}

func TestUploadToOneServerIsServedByTheOther(t *testing.T) {
	cluster := startCluster(t)
	member := cluster.first.CreateMember()

	media := apitest.DecodeBody[api.Media](member.UploadFile(phototest.GenerateJPEG(1, 800, 600)))

	download := member.WithServer(cluster.second.Server).Get("/media/" + media.Key + "?size=card")
	assert.Equal(t, "image/jpeg", http.DetectContentType(download.Body))
}

func TestRateLimitIsSharedBetweenServers(t *testing.T) {
	cluster := startCluster(t)
	for range 5 {
		requestSignInCode(cluster.first).RequireStatus(http.StatusAccepted)
	}

	requestSignInCode(cluster.second).RequireProblem(api.ProblemCodeRateLimited)
}

func TestDailyListingLimitHoldsAcrossServers(t *testing.T) {
	cluster := startCluster(t)
	seller := cluster.first.CreateMember()
	clients, input := []*apitest.Client{seller, seller.WithServer(cluster.second.Server)}, seller.NewListingInput(nil)

	statuses := parallel.Times(20, func(index int) int { return clients[index%2].Post("/listings", input).Status })

	assert.Equal(t, map[int]int{201: 5, 429: 15}, lo.CountValues(statuses))
}

func TestMessageReachesASocketOnTheOtherServer(t *testing.T) {
	cluster := startCluster(t)
	sender, recipient := cluster.first.CreateMember(), cluster.second.CreateMember()
	socket := recipient.OpenSocket()

	sender.SendMessages(sender.OpenConversation(recipient), "Is it available?")

	assert.Equal(t, "Is it available?", socket.RequireMessage().Body)
}

func TestFiftyMaximumSizeUploadsStayUnder1GB(t *testing.T) {
	cluster := startCluster(t)
	// A decoder ignores the zero bytes that pad 25 megapixels to the 5 MB limit.
	member, file := cluster.first.CreateMember(), make([]byte, 5<<20)
	copy(file, phototest.GenerateGrainyJPEG(5000, 5000))

	statuses := parallel.Times(50, func(int) int { return member.UploadFile(file).Status })

	peakMB, err := cluster.first.process.GetPeakMemoryMB()
	require.NoError(t, err)
	assert.Equal(t, map[int]int{201: 50}, lo.CountValues(statuses))
	assert.Less(t, peakMB, 1000.0)
}

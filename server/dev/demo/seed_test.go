package demo_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/dev/demo"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/photo"
)

func seedServer(t *testing.T, server *apitest.Server) {
	require.NoError(t, demo.Seed(t.Context(), server.DB, server.MediaBucket, server.GetTime()))
}

func signIn(t *testing.T, server *apitest.Server, loginName string) *apitest.Client {
	login := lo.Must(lo.Find(demo.TestLogins, func(login demo.TestLogin) bool { return login.Name == loginName }))
	var user models.User
	require.NoError(t, server.DB.Take(&user, "email = ?", login.Email).Error)
	return server.SignInUser(user)
}

func listItems(client *apitest.Client, path string) []apitest.JSON {
	return apitest.DecodeBody[struct{ Items []apitest.JSON }](client.Get(path)).Items
}

// The subtests share one seeded server, because seeding takes longer than all of them.
func TestSeed(t *testing.T) {
	server := apitest.StartServer(t)
	seedServer(t, server)

	t.Run("fills each of the member's lists", func(t *testing.T) {
		member := signIn(t, server, "member")
		for _, path := range []string{
			"/builds?authorId=" + member.ID.String(), "/listings?sellerId=" + member.ID.String(),
			"/events", "/trips", "/favourites", "/conversations", "/notifications",
		} {
			assert.NotEmpty(t, listItems(member, path), path)
		}
	})

	t.Run("leaves the new member's lists empty", func(t *testing.T) {
		member := signIn(t, server, "new-member")
		for _, path := range []string{"/trips", "/favourites", "/conversations", "/notifications"} {
			assert.Empty(t, listItems(member, path), path)
		}
	})

	t.Run("suspends the suspended member", func(t *testing.T) {
		account := apitest.DecodeBody[api.Account](signIn(t, server, "suspended-member").Get("/me"))

		assert.Equal(t, api.UserStatusSuspended, account.Status)
	})

	t.Run("fills each moderation queue", func(t *testing.T) {
		moderator := signIn(t, server, "moderator")
		for _, queue := range []string{"events", "places", "reports", "actions"} {
			assert.NotEmpty(t, listItems(moderator, "/moderation/"+queue), queue)
		}
	})

	t.Run("repeats no cover photo in a feed", func(t *testing.T) {
		for _, feed := range []string{"/builds?sort=newest", "/listings?kind=van", "/listings?kind=rental", "/listings?kind=part", "/listings?kind=gear"} {
			items := listItems(server.Guest, feed+"&limit=100")

			assert.GreaterOrEqual(t, len(items), 10, feed)
			assert.Empty(t, lo.FindDuplicatesBy(items, func(item apitest.JSON) any { return item["coverBlurhash"] }), feed)
		}
	})

	t.Run("dates no row in the future", func(t *testing.T) {
		for _, table := range []string{"users", "answers", "attendances", "reviews", "messages", "notifications"} {
			var rowCount int64
			require.NoError(t, server.DB.Table(table).Where("created_at > ?", server.GetTime()).Count(&rowCount).Error)
			assert.Zero(t, rowCount, table)
		}
	})

	t.Run("restores a missing photo on a seeded database", func(t *testing.T) {
		coverKey := apitest.DecodeBody[api.BuildPage](server.Guest.Get("/builds")).Items[0].CoverKey
		require.NoError(t, server.MediaBucket.Delete(t.Context(), photo.GetBlobKey(coverKey, photo.SizeFull)))

		seedServer(t, server)

		server.Guest.Get("/media/" + coverKey).RequireStatus(http.StatusOK)
	})
}

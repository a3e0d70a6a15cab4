package demo_test

import (
	"bytes"
	"image/jpeg"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"

	"vanfolk/server/api"
	"vanfolk/server/dev/demo"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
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

func listModificationTimes(t *testing.T, bucket *blob.Bucket) map[string]time.Time {
	files, _, err := bucket.ListPage(t.Context(), blob.FirstPageToken, 10_000, nil)
	require.NoError(t, err)
	return lo.SliceToMap(files, func(file *blob.ListObject) (string, time.Time) { return file.Key, file.ModTime })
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

	coverPath := "/media/" + apitest.DecodeBody[api.BuildPage](server.Guest.Get("/builds")).Items[0].CoverKey

	t.Run("stores the smaller sizes of an upload", func(t *testing.T) {
		for size, expectedWidth := range map[string]int{"card": 840, "thumbnail": 400} {
			config, err := jpeg.DecodeConfig(bytes.NewReader(server.Guest.Get(coverPath + "?size=" + size).Body))

			require.NoError(t, err)
			assert.Equal(t, expectedWidth, config.Width)
		}
	})

	t.Run("writes no file on a second run", func(t *testing.T) {
		expected := listModificationTimes(t, server.MediaBucket)

		seedServer(t, server)

		assert.Equal(t, expected, listModificationTimes(t, server.MediaBucket))
	})

	t.Run("fills an empty media directory of a seeded database", func(t *testing.T) {
		bucket := memblob.OpenBucket(nil)

		require.NoError(t, demo.Seed(t.Context(), server.DB, bucket, server.GetTime()))

		assert.ElementsMatch(t, lo.Keys(listModificationTimes(t, server.MediaBucket)), lo.Keys(listModificationTimes(t, bucket)))
	})
}

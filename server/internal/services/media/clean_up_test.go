package media_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"

	"vanfolk/server/internal/apitest"
)

func countFilesAfterCleanUp(server *apitest.Server) int {
	server.RunPeriodicJob("media:delete-unused")
	files, _, err := server.MediaBucket.ListPage(server.T.Context(), blob.FirstPageToken, 100, nil)
	require.NoError(server.T, err)
	return len(files)
}

func TestUnattachedUploadIsRemovedAfter24Hours(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateMember().UploadPhoto(1)

	server.AdvanceClock(23 * time.Hour)
	assert.Equal(t, 3, countFilesAfterCleanUp(server))

	server.AdvanceClock(time.Hour)
	assert.Zero(t, countFilesAfterCleanUp(server))
}

func TestFilesAreRemovedWithTheLastItemThatUsesThem(t *testing.T) {
	server := apitest.StartServer(t)
	owner := server.CreateMember()
	first := createBuildWithPhoto(owner)
	second := owner.CreateBuild(apitest.JSON{"photoKeys": first.PhotoKeys})

	owner.Delete("/builds/" + first.ID.String()).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 3, countFilesAfterCleanUp(server))

	owner.Delete("/builds/" + second.ID.String()).RequireStatus(http.StatusNoContent)
	assert.Zero(t, countFilesAfterCleanUp(server))
}

func TestAttachedPhotoOutlivesTheUploadLifetime(t *testing.T) {
	server := apitest.StartServer(t)
	createBuildWithPhoto(server.CreateMember())

	server.AdvanceClock(48 * time.Hour)

	assert.Equal(t, 3, countFilesAfterCleanUp(server))
}

func TestAllFilesOfADeletedAccountAreRemoved(t *testing.T) {
	server := apitest.StartServer(t)
	owner := server.CreateMember()
	createBuildWithPhoto(owner)
	owner.UploadPhoto(2)

	owner.DeleteAccount()

	assert.Zero(t, countFilesAfterCleanUp(server))
}

func TestCopiedPhotoOfADeletedListingStaysWhileItsReportIsOpen(t *testing.T) {
	server := apitest.StartServer(t)
	createBuildWithPhoto(server.CreateMember())
	seller := server.CreateMember()
	listing := seller.CreateListing(apitest.JSON{"photoKeys": []string{seller.UploadPhoto(1)}})

	seller.Delete("/listings/" + listing.ID.String()).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 6, countFilesAfterCleanUp(server))

	server.CreateModerator().ApplyAction("dismiss", "user", seller.ID)
	assert.Equal(t, 3, countFilesAfterCleanUp(server))
}

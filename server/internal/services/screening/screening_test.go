package screening_test

import (
	"net/http"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/photo/phototest"
)

func createListingWithPhoto(seller *apitest.Client, key string) api.Listing {
	return seller.CreateListing(apitest.JSON{"kind": "gear", "photoKeys": []string{key}})
}

func createVans(seller *apitest.Client, count int) (latest api.Listing) {
	for range count {
		latest = seller.CreateListing(apitest.JSON{"kind": "van"})
	}
	return latest
}

func patchListing(seller *apitest.Client, listing api.Listing, patch apitest.JSON) {
	seller.Patch("/listings/"+listing.ID.String(), patch).RequireStatus(http.StatusOK)
}

func listReportedItems(server *apitest.Server) []api.ModerationItem {
	return server.CreateModerator().GetModerationQueue("reports").Items
}

func TestResizedAndRecompressedCopyOfABuildPhotoIsReported(t *testing.T) {
	server := apitest.StartServer(t)
	builder, seller := server.CreateMember(), server.CreateMember()
	build := builder.CreateBuild(apitest.JSON{"photoKeys": []string{builder.UploadPhoto(1)}})
	file := phototest.EncodeImage(phototest.GenerateImage(1, 600, 450), imaging.JPEG, imaging.JPEGQuality(30))

	listing := createListingWithPhoto(seller, apitest.DecodeBody[api.Media](seller.UploadFile(file)).Key)

	items := listReportedItems(server)
	require.Len(t, items, 1)
	expected := api.PhotoMatch{PhotoKey: listing.CoverKey, OriginalPhotoKey: build.CoverKey, OriginalType: "post", OriginalID: build.ID}
	assert.Equal(t, &expected, items[0].Reports[0].PhotoMatch)
}

func TestThreeCopiedPhotosDoNotHideTheListing(t *testing.T) {
	server := apitest.StartServer(t)

	for range 2 {
		seller := server.CreateMember()
		seller.CreateListing(apitest.JSON{"photoKeys": []string{seller.UploadPhoto(1), seller.UploadPhoto(2), seller.UploadPhoto(3)}})
	}

	item := listReportedItems(server)[0]
	assert.Len(t, item.Reports, 3)
	assert.False(t, item.IsHidden)
}

func TestCopyOfAnOwnPhotoIsNotReported(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	seller.CreateBuild(apitest.JSON{"photoKeys": []string{seller.UploadPhoto(1)}})

	createListingWithPhoto(seller, seller.UploadPhoto(1))

	assert.Empty(t, listReportedItems(server))
}

func TestDifferentPhotoIsNotReported(t *testing.T) {
	server := apitest.StartServer(t)
	seller, other := server.CreateMember(), server.CreateMember()
	createListingWithPhoto(other, other.UploadPhoto(2))

	createListingWithPhoto(seller, seller.UploadPhoto(1))

	assert.Empty(t, listReportedItems(server))
}

func TestCopiedPhotoThatAnEditAddsIsReported(t *testing.T) {
	server := apitest.StartServer(t)
	seller, other := server.CreateMember(), server.CreateMember()
	createListingWithPhoto(other, other.UploadPhoto(1))
	listing := createListingWithPhoto(seller, seller.UploadPhoto(2))

	patchListing(seller, listing, apitest.JSON{"photoKeys": []string{seller.UploadPhoto(1)}})

	assert.Len(t, listReportedItems(server), 1)
}

func TestDismissedMatchIsNotReportedAgainForEitherListing(t *testing.T) {
	server := apitest.StartServer(t)
	first, second := server.CreateMember(), server.CreateMember()
	original := createListingWithPhoto(first, first.UploadPhoto(1))
	duplicate := createListingWithPhoto(second, second.UploadPhoto(1))
	server.CreateModerator().ApplyAction("dismiss", "listing", duplicate.ID)

	patchListing(first, original, apitest.JSON{"price": 100})
	patchListing(second, duplicate, apitest.JSON{"price": 100})

	assert.Empty(t, listReportedItems(server))
}

func TestMoreThanThreeActiveVansReportTheSellerOnce(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()

	createVans(seller, 5)

	reports := listReportedItems(server)[0].Reports
	require.Len(t, reports, 1)
	assert.Equal(t, api.ReportReasonPossibleDealer, reports[0].Reason)
	assert.Equal(t, seller.ID, reports[0].TargetID)
}

func TestSoldVanCountsOnlyWhenItIsActiveAgain(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	sold := createVans(seller, 1)
	patchListing(seller, sold, apitest.JSON{"status": "sold"})

	createVans(seller, 3)
	assert.Empty(t, listReportedItems(server))

	patchListing(seller, sold, apitest.JSON{"status": "active"})
	assert.Len(t, listReportedItems(server), 1)
}

func TestDismissedDealerIsReportedAgainOnlyForANewVan(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	van := createVans(seller, 4)
	server.CreateModerator().ApplyAction("dismiss", "user", seller.ID)

	patchListing(seller, van, apitest.JSON{"price": 100})
	assert.Empty(t, listReportedItems(server))

	createVans(seller, 1)
	assert.Len(t, listReportedItems(server), 1)
}

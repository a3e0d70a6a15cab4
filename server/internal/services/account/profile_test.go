package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

func updateAccount(member *apitest.Client, patch apitest.JSON) api.Account {
	return apitest.DecodeBody[api.Account](member.Patch("/me", patch))
}

func TestDisplayNameCompletesTheProfile(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember(func(user *models.User) { user.DisplayName = "" })

	account := updateAccount(member, apitest.JSON{"displayName": " Ida ", "country": "NO"})

	assert.True(t, account.IsProfileComplete)
	assert.Equal(t, "Ida", apitest.DecodeBody[api.User](server.Guest.Get("/users/"+member.ID.String())).DisplayName)
}

func TestFortyEmojiAreAcceptedAsADisplayName(t *testing.T) {
	name := strings.Repeat("🚐", 40)

	account := updateAccount(apitest.StartServer(t).CreateMember(), apitest.JSON{"displayName": name})

	assert.Equal(t, name, account.DisplayName)
}

func TestInvalidDisplayNamesAreRefused(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	for name, expected := range map[string]api.FieldErrorCode{
		"    ":                  api.FieldErrorCodeRequired,
		"I":                     api.FieldErrorCodeTooShort,
		"Ida\x00":               api.FieldErrorCodeInvalid,
		strings.Repeat("🚐", 41): api.FieldErrorCodeTooLong,
	} {
		member.Patch("/me", apitest.JSON{"displayName": name}).RequireFieldError("displayName", expected)
	}
}

func TestPatchChangesOnlyTheNamedProperties(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	expected := updateAccount(member, apitest.JSON{
		"bio": "On the road", "avatarKey": member.CreatePhotoKey(), "vehicleDimensions": apitest.JSON{"heightM": 2.85, "widthM": 2},
	})

	actual := updateAccount(member, apitest.JSON{
		"avatarKey": nil, "isMessageMailEnabled": false, "vehicleDimensions": apitest.JSON{"widthM": nil}, "role": "moderator",
	})

	expected.AvatarURL, expected.IsMessageMailEnabled = nil, false
	expected.VehicleDimensions = api.VehicleDimensions{HeightM: new(2.85)}
	assert.Equal(t, expected, actual)
}

func TestAvatarMustBeAnOwnUpload(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()

	for _, key := range []string{server.CreateMember().CreatePhotoKey(), ""} {
		member.Patch("/me", apitest.JSON{"avatarKey": key}).RequireProblem(api.ProblemCodePhotoExpired)
	}
}

func TestSuspendedMemberCanChangeSettings(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()

	server.SuspendMember(member, "Spam")

	member.Patch("/me", apitest.JSON{"language": "de", "bio": ""}).RequireStatus(http.StatusOK)
}

func TestSuspendedMemberCannotChangeTheBio(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()

	server.SuspendMember(member, "Spam")

	member.Patch("/me", apitest.JSON{"bio": "Cheap vans"}).RequireProblem(api.ProblemCodeAccountSuspended)
}

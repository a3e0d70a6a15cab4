package access_test

import (
	"encoding/json"
	"net/http"
	"os"
	"strings"
	"sync"

	"github.com/google/uuid"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/photo/phototest"
)

// Each text marks the owner's data of one visibility. A search for searchTerm matches all of them.
const (
	searchTerm  = "Marker"
	publicText  = "Marker public"
	pendingText = "Marker pending"
	privateText = "Marker private"
)

var getMethodsByOperationID = sync.OnceValue(func() map[string]string {
	methods := map[string]string{}
	for _, item := range api.GetDocument().Paths.Map() {
		for method, operation := range item.Operations() {
			methods[operation.OperationID] = method
		}
	}
	return methods
})

// fixture is a member who owns one resource of every kind.
type fixture struct {
	*apitest.Server
	owner *apitest.Client
	ids   apitest.ContentIDs
	// values replace the $names of an expectation.
	values map[string]string
}

func createFixture(server *apitest.Server) fixture {
	owner := server.CreateMember(func(user *models.User) { user.Bio = publicText })
	partner := server.CreateMember()
	ids, pendingIDs, tripID := owner.InsertContent(publicText), owner.InsertContent(pendingText), uuid.NewString()
	server.UpdateRow("events", pendingIDs["event"], apitest.JSON{"status": "pending"})
	server.UpdateRow("places", pendingIDs["place"], apitest.JSON{"status": "pending"})
	server.HideRow("build_posts", pendingIDs["post"])
	server.HideRow("listings", pendingIDs["listing"])
	trip := apitest.JSON{"name": privateText, "version": 0, "mutationId": uuid.New(), "stops": json.RawMessage(stops)}
	owner.Put("/trips/"+tripID, trip).RequireStatus(http.StatusOK)

	values := map[string]string{
		"text":         searchTerm,
		"partner":      partner.ID.String(),
		"pendingEvent": pendingIDs["event"].String(),
		"pendingPlace": pendingIDs["place"].String(),
		"conversation": owner.InsertConversation(partner, privateText).String(),
		"trip":         tripID,
	}
	for targetType, id := range ids {
		values[string(targetType)] = id.String()
	}
	return fixture{Server: server, owner: owner, ids: ids, values: values}
}

// addAvatar is separate from createFixture because an upload is slow and few requests need one.
func (f fixture) addAvatar() {
	f.values["avatar"] = f.owner.UploadPhoto(1)
	f.UpdateRow("users", f.owner.ID, apitest.JSON{"avatar_key": f.values["avatar"]})
}

func (f fixture) sendRequest(caller *apitest.Client, request expectation) *apitest.Response {
	if request.operationID == "uploadMedia" {
		return caller.UploadFile(phototest.GenerateJPEG(1, 16, 12))
	}
	f.values["newId"] = uuid.NewString()
	if strings.Contains(request.body, "$ownPhoto") && caller != f.Guest {
		f.values["ownPhoto"] = caller.CreatePhotoKey()
	}
	getValue := func(name string) string { return f.values[name] }
	header := http.Header{"Content-Type": {"application/json"}}
	method := getMethodsByOperationID()[request.operationID]
	return caller.SendBytes(method, os.Expand(request.path, getValue), header, []byte(os.Expand(request.body, getValue)))
}

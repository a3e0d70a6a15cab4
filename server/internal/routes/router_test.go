package routes_test

import (
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/app"
)

func TestLargeResponseIsCompressed(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	build := member.CreateBuild(apitest.JSON{"body": strings.Repeat("a", 5000)})

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, member.Server.URL+"/builds/"+build.ID.String(), nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())

	assert.True(t, response.Uncompressed, "the transport sets Uncompressed after decoding gzip")
}

func TestPrivateResponseIsNotCacheable(t *testing.T) {
	response := apitest.StartServer(t).CreateMember().Get("/me")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestRequestLogOmitsTheQueryAndTheToken(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	member := apitest.StartServer(t, func(options *app.Options) {
		options.Logger = slog.New(slog.NewJSONHandler(logFile, nil))
	}).CreateMember()

	member.Get("/builds?q=confidential")

	log, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	assert.Contains(t, string(log), `"route":"/builds"`)
	assert.NotContains(t, string(log), "confidential")
	assert.NotContains(t, string(log), member.Token)
}

func TestUnknownPathIsNotFound(t *testing.T) {
	apitest.StartServer(t).Guest.Get("/unknown").RequireProblem(api.ProblemCodeNotFound)
}

func TestServerConfigListsOnlyConfiguredProviders(t *testing.T) {
	server := apitest.StartServer(t, func(options *app.Options) { options.Config.GoogleClientIDs = []string{"client"} })

	config := apitest.DecodeBody[api.ServerConfig](server.Guest.Get("/config"))

	assert.Equal(t, []api.SignInProvider{api.SignInProviderGoogle}, config.SignInProviders)
}

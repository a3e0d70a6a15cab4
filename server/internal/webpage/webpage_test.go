package webpage_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/internal/webpage"
)

func TestWriteEscapesTextInElementsAndAttributes(t *testing.T) {
	recorder := httptest.NewRecorder()

	webpage.Write(recorder, http.StatusOK, webpage.Page{Title: `B&B "<Süd>"`, Preview: &webpage.Preview{}})

	assert.Contains(t, recorder.Body.String(), "<h1>B&amp;B &#34;&lt;Süd&gt;&#34;</h1>")
	assert.Contains(t, recorder.Body.String(), `content="B&amp;B &#34;&lt;Süd&gt;&#34;"`)
}

func TestGetLanguagePrefersTheParameterToTheHeader(t *testing.T) {
	for _, testCase := range []struct{ target, header, expected string }{
		{"/?lang=nl", "de", "nl"},
		{"/", "de-CH,de;q=0.9,en;q=0.5", "de"},
		{"/?lang=xx", "fr-BE", "fr"},
		{"/", "pl", "en"},
		{"/", "", "en"},
	} {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, testCase.target, nil)
		request.Header.Set("Accept-Language", testCase.header)

		assert.Equal(t, testCase.expected, webpage.GetLanguage(request), testCase)
	}
}

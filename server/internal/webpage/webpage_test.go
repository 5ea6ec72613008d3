package webpage

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func renderBody(body string, data any) *httptest.ResponseRecorder {
	page := `{{define "title"}}Title{{end}}{{define "body"}}` + body + `{{end}}`
	recorder := httptest.NewRecorder()
	MustParse(fstest.MapFS{"page.html": {Data: []byte(page)}}, "*.html", nil).
		Render(recorder, http.StatusOK, "page.html", data)
	return recorder
}

func sendSecureRequest(t *testing.T, method, fetchSite string) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(t.Context(), method, "/", nil)
	request.Header.Set("Sec-Fetch-Site", fetchSite)
	recorder := httptest.NewRecorder()
	Secure(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {})).ServeHTTP(recorder, request)
	return recorder
}

func renderNameInput(form Form) string {
	return renderBody(`{{template "input" makeMap "Form" . "Name" "name" "Label" "Name"}}`, form).Body.String()
}

func TestInputEscapesItsValue(t *testing.T) {
	body := renderNameInput(Form{Values: url.Values{"name": {`"A" <B>`}}})

	assert.Contains(t, body, `value="&#34;A&#34; &lt;B&gt;"`)
}

func TestOptionsAreEscapedAndOnlyTheFormValueIsSelected(t *testing.T) {
	options := []Option{{Value: "US", Label: "United States"}, {Value: `"><b>`, Label: "<A> & B"}}

	body := renderBody(`{{renderOptions . "US"}}`, options).Body.String()

	assert.Contains(t, body,
		`<option value="US" selected>United States</option><option value="&#34;&gt;&lt;b&gt;">&lt;A&gt; &amp; B</option>`)
}

func TestInputShowsItsError(t *testing.T) {
	body := renderNameInput(Form{ErrorField: "name", ErrorMessage: "Too long."})

	assert.Contains(t, body, `aria-invalid="true"`)
	assert.Contains(t, body, "Too long.")
}

func TestPasswordIsNotSentBack(t *testing.T) {
	form := Form{Values: url.Values{"password": {"correct horse"}}}

	recorder := renderBody(`{{template "input" makeMap "Form" . "Name" "password" "Type" "password"}}`, form)

	require.Equal(t, http.StatusOK, recorder.Code)
	assert.NotContains(t, recorder.Body.String(), "correct horse")
}

func TestTemplateErrorSendsNoPartialPage(t *testing.T) {
	recorder := renderBody(`partial {{.MissingField}}`, Form{})

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.NotContains(t, recorder.Body.String(), "partial")
}

func TestSecureRejectsCrossOriginPost(t *testing.T) {
	assert.Equal(t, http.StatusForbidden, sendSecureRequest(t, http.MethodPost, "cross-site").Code)
}

func TestSecureAcceptsSameOriginPost(t *testing.T) {
	assert.Equal(t, http.StatusOK, sendSecureRequest(t, http.MethodPost, "same-origin").Code)
}

func TestSecureForbidsInlineCodeAndFraming(t *testing.T) {
	policy := sendSecureRequest(t, http.MethodGet, "none").Header().Get("Content-Security-Policy")

	assert.Contains(t, policy, "default-src 'none'")
	assert.Contains(t, policy, "frame-ancestors 'none'")
	assert.NotContains(t, policy, "unsafe")
}

func TestStaticFileIsCachedOnlyUnderCurrentVersion(t *testing.T) {
	mux := http.NewServeMux()
	mux.HandleFunc(StaticPattern, ServeStatic)
	currentURL, err := getStaticURL("layout.css")
	require.NoError(t, err)

	for target, expectedHeader := range map[string]string{
		currentURL:                   "public, max-age=31536000, immutable",
		"/static/layout.css?v=other": "",
	} {
		recorder := httptest.NewRecorder()
		mux.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, target, nil))

		assert.Equal(t, http.StatusOK, recorder.Code)
		assert.Equal(t, expectedHeader, recorder.Header().Get("Cache-Control"))
	}
}

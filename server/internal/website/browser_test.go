package website_test

import (
	"bytes"
	"html"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
)

const newPassword = "a new long password"

var (
	linkPattern     = regexp.MustCompile(`/(invitations|reset-password|setup)/[A-Z2-7]{26}`)
	mailEnvironment = map[string]string{"SMTP_HOST": "127.0.0.1", "SMTP_FROM": "office@example.com"}
)

// browser keeps cookies and follows redirects.
type browser struct {
	t       *testing.T
	baseURL string
	client  *http.Client
}

// webPage is the last response of a request.
type webPage struct {
	statusCode int
	path       string
	header     http.Header
	text       string
}

// formValues holds one value for each field.
type formValues map[string]string

func openBrowser(t *testing.T, server *apitest.Server) browser {
	jar, err := cookiejar.New(nil)
	require.NoError(t, err)
	return browser{t, server.URL, &http.Client{Jar: jar}}
}

func signIn(t *testing.T, server *apitest.Server, member dbtest.Member) browser {
	b := openBrowser(t, server)
	require.Equal(t, "/", b.post("/sign-in", formValues{"email": member.Email, "password": dbtest.Password}).path)
	return b
}

func (b browser) send(method, path, contentType string, body io.Reader) webPage {
	request, err := http.NewRequestWithContext(b.t.Context(), method, b.baseURL+path, body)
	require.NoError(b.t, err)
	request.Header.Set("Content-Type", contentType)
	response, err := b.client.Do(request)
	require.NoError(b.t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(b.t, err)
	require.Less(b.t, response.StatusCode, http.StatusInternalServerError, "%s %s", method, path)
	return webPage{response.StatusCode, response.Request.URL.Path, response.Header, html.UnescapeString(string(content))}
}

func (b browser) get(path string) webPage { return b.send(http.MethodGet, path, "", nil) }

func (b browser) post(path string, values formValues) webPage {
	form := url.Values{}
	for name, value := range values {
		form.Set(name, value)
	}
	return b.send(http.MethodPost, path, "application/x-www-form-urlencoded", strings.NewReader(form.Encode()))
}

func (b browser) upload(path, fieldName string, content []byte) webPage {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile(fieldName, "upload")
	require.NoError(b.t, err)
	_, err = part.Write(content)
	require.NoError(b.t, err)
	require.NoError(b.t, writer.Close())
	return b.send(http.MethodPost, path, writer.FormDataContentType(), &body)
}

// findLinkPath returns the path of the single-use link in text.
func findLinkPath(t *testing.T, text string) string {
	path := linkPattern.FindString(text)
	require.NotEmpty(t, path, "no link in: %s", text)
	return path
}

// listQueuedMails returns the JSON of the mails to recipient.
func listQueuedMails(server *apitest.Server, recipient string) []string {
	return dbtest.QueryValue[[]string](server.Organisation, "SELECT array_agg(message::text) FROM mails WHERE message::text LIKE '%' || $1 || '%'", recipient)
}

func logInToAPI(server *apitest.Server, email, password string) *apitest.Response {
	return server.Anonymous.Post("/auth/login", apitest.Object{"email": email, "password": password})
}

func getMemberPath(member dbtest.Member) string { return "/team/members/" + member.MemberID.String() }

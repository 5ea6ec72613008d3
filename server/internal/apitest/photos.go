package apitest

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// EncodePNG returns a transparent image of the given size.
func EncodePNG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

// UploadPhoto posts content, unless it is nil, as a part named photo.jpg, followed by textParts.
func (c *Client) UploadPhoto(jobID string, content []byte, textParts map[string]string) *Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	if content != nil {
		file, err := writer.CreateFormFile("file", "photo.jpg")
		require.NoError(t, err)
		_, err = file.Write(content)
		require.NoError(t, err)
	}
	for name, value := range textParts {
		require.NoError(t, writer.WriteField(name, value))
	}
	require.NoError(t, writer.Close())
	return c.Send(http.MethodPost, "/jobs/"+jobID+"/photos", http.Header{"Content-Type": {writer.FormDataContentType()}}, body.Bytes())
}

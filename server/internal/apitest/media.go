package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/api"
	"wardwell/server/internal/media"
	"wardwell/server/internal/postgrestest"
)

const formBoundary = "form-boundary-7f3a9c"

// FormContentType is the Content-Type of a body from EncodeForm.
const FormContentType = "multipart/form-data; boundary=" + formBoundary

// FormPart is one part of a multipart form.
type FormPart struct {
	Name    string
	Content []byte
}

func newMediaDependencies(t testing.TB, fixture *postgrestest.Fixture) api.MediaDependencies {
	t.Helper()
	service, err := media.NewService(t.TempDir(), fixture.Store)
	require.NoError(t, err)
	return api.MediaDependencies{Service: service}
}

// EncodePhoto returns a small JPEG file.
func EncodePhoto(t testing.TB) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 16, 16)), nil))
	return encoded.Bytes()
}

// ListUploadParts returns the parts of a valid upload.
func ListUploadParts(id, issueID uuid.UUID, content []byte) []FormPart {
	return []FormPart{{"id", []byte(id.String())}, {"issueId", []byte(issueID.String())}, {"file", content}}
}

// EncodeForm returns a body for NewUploadRequest.
func EncodeForm(t testing.TB, parts ...FormPart) []byte {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(t, writer.SetBoundary(formBoundary))
	for _, part := range parts {
		require.NoError(t, writer.WriteField(part.Name, string(part.Content)))
	}
	require.NoError(t, writer.Close())
	return body.Bytes()
}

// NewUploadRequest returns a POST /media request.
func (c *Client) NewUploadRequest(body io.Reader) *http.Request {
	c.server.t.Helper()
	request := c.NewRequest(http.MethodPost, "/media", body)
	request.Header.Set("Content-Type", FormContentType)
	return request
}

// UploadForm sends the parts to POST /media.
func (c *Client) UploadForm(parts ...FormPart) *Response {
	c.server.t.Helper()
	return c.Send(c.NewUploadRequest(bytes.NewReader(EncodeForm(c.server.t, parts...))))
}

// UploadFile sends a file to POST /media.
func (c *Client) UploadFile(id, issueID uuid.UUID, content []byte) *Response {
	c.server.t.Helper()
	return c.UploadForm(ListUploadParts(id, issueID, content)...)
}

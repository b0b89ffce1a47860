package media_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/api"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/media"
)

// photoFileCount counts a photo and its thumbnail.
const photoFileCount = 2

// fixture is the API with a signed-in staff member and access to the media directory.
type fixture struct {
	*apitest.Server

	t       *testing.T
	service *media.Service
	client  *apitest.Client
}

func newFixture(t *testing.T, options ...func(*api.Dependencies)) fixture {
	t.Helper()
	server := apitest.NewServer(t, options...)
	return fixture{Server: server, t: t, service: server.Dependencies.Media.Service, client: server.SignIn(server.Staff)}
}

func (f fixture) sendFile(content []byte) *apitest.Response {
	f.t.Helper()
	return f.client.UploadFile(uuid.New(), uuid.New(), content)
}

func (f fixture) storeFile(content []byte) contract.MediaUpload {
	f.t.Helper()
	return apitest.DecodeResponse[contract.MediaUpload](f.t, f.sendFile(content), http.StatusCreated)
}

func (f fixture) assertStoredCounts(expectedRowCount, expectedFileCount int) {
	f.t.Helper()
	assert.Equal(f.t, expectedRowCount, f.CountRows("media"))
	assert.Len(f.t, f.service.ListFilePaths(f.t), expectedFileCount)
}

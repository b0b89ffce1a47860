package api_test

import (
	"io"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func TestUploadFieldsMayFollowTheFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := uuid.New()
	parts := apitest.ListUploadParts(id, uuid.New(), apitest.EncodePhoto(t))
	slices.Reverse(parts)

	response := server.SignIn(server.Reporter).UploadForm(parts...)

	assert.Equal(t, id, apitest.DecodeResponse[contract.MediaUpload](t, response, http.StatusCreated).ID)
}

func TestMissingUploadFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Reporter)
	parts := apitest.ListUploadParts(uuid.New(), uuid.New(), apitest.EncodePhoto(t))

	for index, missing := range parts {
		assertInvalidField(t, client.UploadForm(slices.Concat(parts[:index], parts[index+1:])...), missing.Name)
	}
}

func TestUploadIDMustBeAUUID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.SignIn(server.Reporter).UploadForm(apitest.FormPart{Name: "id", Content: []byte("photo-1")})

	refusal := apitest.RequireError(t, response, http.StatusUnprocessableEntity, domain.CodeValidationFailed)
	assert.Equal(t, "id must be a UUID", refusal.Message)
}

func TestUploadHoldsOneFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	parts := apitest.ListUploadParts(uuid.New(), uuid.New(), apitest.EncodePhoto(t))

	assertInvalidField(t, server.SignIn(server.Reporter).UploadForm(slices.Repeat(parts, 2)...), "file")
}

func TestUploadMustBeAMultipartForm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.SignIn(server.Reporter).Post("/media", apitest.EncodePhoto(t))

	apitest.RequireError(t, response, http.StatusUnsupportedMediaType, domain.CodeUnsupportedMediaType)
}

func TestOversizedUploadIsRefusedBeforeItsBodyArrives(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Staff)
	body, bodyWriter := io.Pipe()
	defer bodyWriter.Close()
	request := client.NewUploadRequest(body)
	request.ContentLength = 200 << 20

	apitest.RequireError(t, client.Send(request), http.StatusRequestEntityTooLarge, domain.CodePayloadTooLarge)
}

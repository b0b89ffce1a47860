package media_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/media"
)

func TestPhotoIsServedUprightWithoutEXIF(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := "/media/" + f.storeFile(media.ReadSample(t, "rotated-with-gps.jpg")).ID.String()

	for _, query := range []string{"", "?size=thumbnail"} {
		body := f.client.Get(path + query).Body

		header, err := jpeg.DecodeConfig(bytes.NewReader(body))
		require.NoError(t, err)
		assert.Equal(t, image.Pt(480, 640), image.Pt(header.Width, header.Height))
		assert.NotContains(t, string(body), "Exif")
	}
}

func TestVideoIsStoredWithItsDurationAndSize(t *testing.T) {
	t.Parallel()
	content := media.ReadSample(t, "video-30s.mp4")

	stored := newFixture(t).storeFile(content)

	assert.Equal(t, domain.MediaVideo, stored.Type)
	assert.Equal(t, new(30), stored.DurationSec)
	assert.Equal(t, int64(len(content)), stored.Bytes)
}

func TestVideoIsServedInRanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	stored := f.storeFile(media.ReadSample(t, "video-30s.mp4"))
	request := f.client.NewRequest(http.MethodGet, "/media/"+stored.ID.String(), nil)
	request.Header.Set("Range", "bytes=0-1")

	response := f.client.Send(request)

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, "bytes 0-1/14078", response.Header.Get("Content-Range"))
	assert.Len(t, response.Body, 2)
}

func TestQuickTimeVideoIsServedWithoutItsLocation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := media.ReadSample(t, "video-60s-with-location.mov")
	require.Contains(t, string(content), "+12.5000")

	response := f.client.Get("/media/" + f.storeFile(content).ID.String())

	assert.Equal(t, "video/quicktime", response.Header.Get("Content-Type"))
	assert.Len(t, response.Body, len(content))
	assert.NotContains(t, string(response.Body), "+12.5000")
}

func TestRefusedFileGetsItsReasonAndIsNotStored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for sampleName, expected := range map[string]struct {
		status int
		code   domain.ErrorCode
		reason string
	}{
		"too-wide.jpg":      {http.StatusUnprocessableEntity, domain.CodeImageDimensionsExceeded, "2048 px"},
		"png-named-jpg.jpg": {http.StatusUnsupportedMediaType, domain.CodeUnsupportedMediaType, "image/png"},
		"video-75s.mp4":     {http.StatusUnprocessableEntity, domain.CodeVideoTooLong, "60 seconds"},
	} {
		response := f.sendFile(media.ReadSample(t, sampleName))

		assert.Contains(t, apitest.RequireError(t, response, expected.status, expected.code).Message, expected.reason)
		f.assertStoredCounts(0, 0)
	}
}

func TestHEICPhotoIsNotTakenForAVideo(t *testing.T) {
	t.Parallel()
	response := newFixture(t).sendFile([]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"))

	apitest.RequireError(t, response, http.StatusUnsupportedMediaType, domain.CodeUnsupportedMediaType)
}

func TestEmptyFileIsRefused(t *testing.T) {
	t.Parallel()
	response := newFixture(t).sendFile(nil)

	refusal := apitest.RequireError(t, response, http.StatusUnsupportedMediaType, domain.CodeUnsupportedMediaType)
	assert.Equal(t, "file is empty", refusal.Message)
}

func TestUserCannotUploadVideo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.SignIn(f.Reporter).UploadFile(uuid.New(), uuid.New(), media.ReadSample(t, "video-30s.mp4"))

	apitest.RequireError(t, response, http.StatusUnsupportedMediaType, domain.CodeUnsupportedMediaType)
}

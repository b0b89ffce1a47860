package media_test

import (
	"bytes"
	"io"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/api"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/media"
	"wardwell/server/internal/postgrestest"
)

func setBodyReadTimeout(timeout time.Duration) func(*api.Dependencies) {
	return func(dependencies *api.Dependencies) { dependencies.BodyReadTimeout = timeout }
}

func encodeVideoForm(t *testing.T) []byte {
	t.Helper()
	return apitest.EncodeForm(t, apitest.ListUploadParts(uuid.New(), uuid.New(), media.ReadSample(t, "video-30s.mp4"))...)
}

// startUpload sends prefix, and returns a writer for the rest of the body and the pending response.
func (f fixture) startUpload(prefix []byte) (io.WriteCloser, <-chan *apitest.Response) {
	reader, writer := io.Pipe()
	f.t.Cleanup(func() { _ = writer.Close() })
	responses := make(chan *apitest.Response, 1)
	go func() {
		defer close(responses)
		responses <- f.client.Send(f.client.NewUploadRequest(io.MultiReader(bytes.NewReader(prefix), reader)))
	}()
	return writer, responses
}

func TestStalledUploadTimesOutAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t, setBodyReadTimeout(100*time.Millisecond))
	form := encodeVideoForm(t)

	_, responses := f.startUpload(form[:len(form)/2])

	apitest.RequireError(t, <-responses, http.StatusRequestTimeout, domain.CodeRequestTimeout)
	f.assertStoredCounts(0, 0)
}

func TestUploadThatKeepsMovingOutlastsTheTimeout(t *testing.T) {
	t.Parallel()
	const timeout, chunkCount = 3 * time.Second, 30
	f := newFixture(t, setBodyReadTimeout(timeout))
	form := encodeVideoForm(t)

	writer, responses := f.startUpload(nil)
	for chunk := range slices.Chunk(form, len(form)/chunkCount) {
		_, err := writer.Write(chunk)
		require.NoError(t, err)
		time.Sleep(timeout * 3 / 2 / chunkCount)
	}
	require.NoError(t, writer.Close())

	assert.Equal(t, http.StatusCreated, (<-responses).Status)
}

func TestStalledUploadHoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	form := encodeVideoForm(t)
	writer, responses := f.startUpload(form[:len(form)/2])

	isWritingWithoutConnection := func() bool {
		return len(f.service.ListFilePaths(t)) == 1 && f.Store.Pool().Stat().AcquiredConns() == 0
	}

	postgrestest.WaitUntil(t, isWritingWithoutConnection)
	require.NoError(t, writer.Close())
	<-responses
}

func TestTruncatedFormIsRefusedAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	form := encodeVideoForm(t)

	for _, byteCount := range []int{0, 10, 80, len(form) / 2, len(form) - 10} {
		response := f.client.Send(f.client.NewUploadRequest(bytes.NewReader(form[:byteCount])))

		apitest.RequireError(t, response, http.StatusBadRequest, domain.CodeMalformedRequest)
		f.assertStoredCounts(0, 0)
	}
}

func TestStalledUploadsDelayNoOtherUpload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// More uploads than the pool has connections, or the service has image decoders.
	stalledCount := int(f.Store.Pool().Config().MaxConns) + 1
	photo := append(apitest.EncodePhoto(t), make([]byte, 64<<10)...)
	form := apitest.EncodeForm(t, apitest.ListUploadParts(uuid.New(), uuid.New(), photo)...)
	for range stalledCount {
		writer, responses := f.startUpload(form[:len(form)/2])
		defer func() {
			_ = writer.Close()
			apitest.RequireError(t, <-responses, http.StatusBadRequest, domain.CodeMalformedRequest)
		}()
	}
	postgrestest.WaitUntil(t, func() bool { return len(f.service.ListFilePaths(t)) == stalledCount })

	assert.Equal(t, http.StatusCreated, f.client.UploadFile(uuid.New(), uuid.New(), photo).Status)
}

package media_test

import (
	"bytes"
	"encoding/binary"
	"io"
	"math/rand/v2"
	"net/http"
	"runtime"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/media"
)

func padPhoto(t *testing.T, byteCount int) []byte {
	t.Helper()
	content := make([]byte, byteCount)
	copy(content, apitest.EncodePhoto(t))
	return content
}

// sendPaddedVideo streams a video of byteCount bytes without holding it in memory.
func (f fixture) sendPaddedVideo(byteCount int) *apitest.Response {
	f.t.Helper()
	const boxHeaderBytes = 8
	placeholder := []byte("<padding>")
	content := media.ReadSample(f.t, "video-30s.mp4")
	boxBytes := byteCount - len(content)
	content = append(binary.BigEndian.AppendUint32(content, uint32(boxBytes)), "mdat"+string(placeholder)...)

	form := apitest.EncodeForm(f.t, apitest.ListUploadParts(uuid.New(), uuid.New(), content)...)
	prefix, suffix, _ := bytes.Cut(form, placeholder)
	padding := io.LimitReader(rand.NewChaCha8([32]byte{}), int64(boxBytes-boxHeaderBytes))
	body := io.MultiReader(bytes.NewReader(prefix), padding, bytes.NewReader(suffix))
	return f.client.Send(f.client.NewUploadRequest(body))
}

func TestFileLimitsEqualTheContract(t *testing.T) {
	t.Parallel()
	assert.Subset(t, apitest.LoadContract(t).Extensions["x-limits"], map[string]any{
		"imageMaxBytes":   float64(domain.ImageMaxBytes),
		"imageMaxPixels":  float64(domain.ImageMaxPixels),
		"videoMaxBytes":   float64(domain.VideoMaxBytes),
		"videoMaxSeconds": float64(domain.VideoMaxSeconds),
	})
}

func TestPhotoOfExactly5MBIsAccepted(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusCreated, newFixture(t).sendFile(padPhoto(t, 5<<20)).Status)
}

func TestPhotoOneByteOver5MBIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendFile(padPhoto(t, 5<<20+1))

	apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, domain.CodeImageTooLarge)
	f.assertStoredCounts(0, 0)
}

// This test is not parallel, because it counts the allocations of the whole process.
func TestVideoOf100MBAllocatesLessThan20MB(t *testing.T) {
	f := newFixture(t)
	// The first response loads openapi.yaml, which is not part of an upload.
	f.client.Get("/me")
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	response := f.sendPaddedVideo(100 << 20)

	runtime.ReadMemStats(&after)
	assert.EqualValues(t, 100<<20, apitest.DecodeResponse[contract.MediaUpload](t, response, http.StatusCreated).Bytes)
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(20<<20))
}

func TestVideoOneByteOver100MBIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendPaddedVideo(100<<20 + 1)

	apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, domain.CodeVideoTooLarge)
	f.assertStoredCounts(0, 0)
}

func TestAccountHoldsAtMost100UnattachedFiles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 99 {
		f.CreateUpload(f.Staff, uuid.New(), domain.MediaImage)
	}
	f.storeFile(apitest.EncodePhoto(t))

	response := f.sendFile(apitest.EncodePhoto(t))

	apitest.RequireError(t, response, http.StatusTooManyRequests, domain.CodeRateLimited)
	f.assertStoredCounts(100, photoFileCount)
}

func TestAccountHoldsAtMost500MBOfUnattachedFiles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateUpload(f.Staff, uuid.New(), domain.MediaVideo)
	f.ExecSQL(`UPDATE media SET bytes = $1`, 500<<20)

	response := f.sendFile(apitest.EncodePhoto(t))

	apitest.RequireError(t, response, http.StatusTooManyRequests, domain.CodeRateLimited)
}

func TestOnlyTheAccountsOwnUnattachedFilesCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := uuid.New()
	photoID := f.CreateUpload(f.Reporter, issueID, domain.MediaImage)
	f.CreateIssue(domain.Report{ID: issueID, MediaIDs: []uuid.UUID{photoID}})
	f.CreateUpload(f.Staff, issueID, domain.MediaVideo)
	f.ExecSQL(`UPDATE media SET bytes = $1`, 500<<20)

	response := f.SignIn(f.Reporter).UploadFile(uuid.New(), uuid.New(), apitest.EncodePhoto(t))

	assert.Equal(t, http.StatusCreated, response.Status)
}

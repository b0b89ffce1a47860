package media

import (
	"bytes"
	"encoding/binary"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
)

const location = "+12.5000+045.5000/"

// memoryFile is a videoFile that cannot grow.
type memoryFile []byte

func (f memoryFile) ReadAt(buffer []byte, offset int64) (int, error) {
	return bytes.NewReader(f).ReadAt(buffer, offset)
}

func (f memoryFile) WriteAt(data []byte, offset int64) (int, error) {
	return copy(f[offset:], data), nil
}

func sanitizeCopy(content string) (sanitized string, durationSec int, err error) {
	file := memoryFile(content)
	durationSec, err = sanitizeVideo(file, int64(len(file)))
	return string(file), durationSec, err
}

func formatUint32(value int) string {
	return string(binary.BigEndian.AppendUint32(nil, uint32(value)))
}

func formatZeros(count int) string {
	return strings.Repeat("\x00", count)
}

func formatBox(boxType string, children ...string) string {
	payload := strings.Join(children, "")
	return formatUint32(8+len(payload)) + boxType + payload
}

func formatMovieHeader(milliseconds int) string {
	return formatBox("mvhd", formatZeros(12), formatUint32(1000), formatUint32(milliseconds), formatZeros(80))
}

func formatTrack(handlerType string, children ...string) string {
	handler := formatBox("hdlr", formatZeros(8), handlerType, formatZeros(13))
	return formatBox("trak", formatBox("mdia", handler), strings.Join(children, ""))
}

func formatFile(movieChildren ...string) string {
	return formatBox("ftyp", "isom", formatZeros(4)) + formatBox("moov", movieChildren...) + formatBox("mdat", "frames")
}

func formatVideo(milliseconds int, movieChildren ...string) string {
	return formatFile(formatMovieHeader(milliseconds), formatTrack("vide"), strings.Join(movieChildren, ""))
}

func TestDurationIsRoundedDown(t *testing.T) {
	_, durationSec, err := sanitizeCopy(formatVideo(60_999))

	require.NoError(t, err)
	assert.Equal(t, 60, durationSec)
}

func TestVideoOf61SecondsIsRefused(t *testing.T) {
	_, _, err := sanitizeCopy(formatVideo(61_000))

	assert.True(t, domain.HasErrorCode(err, domain.CodeVideoTooLong), err)
}

func TestDurationOfFragmentedVideoCoversEveryFragment(t *testing.T) {
	extendsBox := formatBox("mvex", formatBox("mehd", formatZeros(4), formatUint32(45_000)))

	_, durationSec, err := sanitizeCopy(formatVideo(10_000, extendsBox) + formatBox("moof"))

	require.NoError(t, err)
	assert.Equal(t, 45, durationSec)
}

func TestEveryFormOfBoxSizeIsRead(t *testing.T) {
	movie := formatBox("moov", formatMovieHeader(5000), formatTrack("vide"))
	for name, content := range map[string]string{
		"64-bit size":             formatUint32(1) + "mdat" + formatZeros(4) + formatUint32(22) + "frames" + movie,
		"size to the end of file": movie + formatZeros(4) + "mdat" + "frames",
		"QuickTime terminator":    formatVideo(5000, formatZeros(4)),
	} {
		t.Run(name, func(t *testing.T) {
			_, durationSec, err := sanitizeCopy(content)

			require.NoError(t, err)
			assert.Equal(t, 5, durationSec)
		})
	}
}

func TestUnreadableVideoIsRefused(t *testing.T) {
	video := formatVideo(5000)
	for name, content := range map[string]string{
		"no movie box":              formatBox("ftyp", "isom") + formatBox("mdat", "frames"),
		"no duration":               formatVideo(0),
		"fragments without a total": video + formatBox("moof"),
		"two movie headers":         formatVideo(5000, formatMovieHeader(90_000)),
		"audio only":                formatFile(formatMovieHeader(5000), formatTrack("soun")),
		"truncated":                 video[:len(video)-1],
		"box smaller than a header": video + formatUint32(4) + "free",
		"too many boxes":            video + strings.Repeat(formatBox("free"), maxBoxCount),
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := sanitizeCopy(content)

			assert.True(t, domain.HasErrorCode(err, domain.CodeVideoUnreadable), err)
		})
	}
}

func TestLocationIsErasedWhereverARecorderStoresIt(t *testing.T) {
	appleKeys := formatBox("keys", formatBox("mdta", "com.apple.quicktime.location.ISO6709"))
	userData := formatBox("udta", formatBox("\xA9xyz", location))
	for name, content := range map[string]string{
		"xyz":                formatVideo(5000, userData),
		"loci":               formatVideo(5000, formatBox("udta", formatBox("loci", location))),
		"Apple keys":         formatVideo(5000, formatBox("meta", appleKeys, formatBox("ilst", location))),
		"track user data":    formatFile(formatMovieHeader(5000), formatTrack("vide", userData)),
		"XMP":                formatVideo(5000) + formatBox("uuid", formatZeros(16), location),
		"stale copy in free": formatVideo(5000) + formatBox("free", formatZeros(100_000), userData),
	} {
		t.Run(name, func(t *testing.T) {
			sanitized, _, err := sanitizeCopy(content)

			require.NoError(t, err)
			assert.NotContains(t, sanitized, location)
		})
	}
}

func TestErasingLocationLeavesSamplesAndTheirIndexUnchanged(t *testing.T) {
	content := string(ReadSample(t, "video-60s-with-location.mov"))
	samplesIndex, userDataIndex := strings.Index(content, "mdat"), strings.LastIndex(content, "udta")

	sanitized, _, err := sanitizeCopy(content)

	require.NoError(t, err)
	assert.Equal(t, content[samplesIndex:userDataIndex], sanitized[samplesIndex:userDataIndex])
	assert.Equal(t, "free", strings.TrimRight(sanitized[userDataIndex:], "\x00"))
}

func FuzzSanitizeVideo(f *testing.F) {
	f.Add(ReadSample(f, "video-30s.mp4"))
	f.Add([]byte(formatVideo(5000, formatBox("udta", location))))
	f.Fuzz(func(t *testing.T, content []byte) {
		sanitized, durationSec, err := sanitizeCopy(string(content))
		if err != nil {
			require.ErrorAs(t, err, new(*domain.Error))
			return
		}
		_, repeatedDurationSec, err := sanitizeCopy(sanitized)
		require.NoError(t, err)
		assert.Equal(t, durationSec, repeatedDurationSec)
	})
}

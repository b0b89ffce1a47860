package media

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math/rand/v2"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
)

const (
	app1Marker    = 0xE1
	commentMarker = 0xFE
	grayStep      = 80
)

func encodeJPEG(t testing.TB, pixels image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))
	return encoded.Bytes()
}

func readImageSize(t *testing.T, content []byte) image.Point {
	t.Helper()
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	require.NoError(t, err)
	return image.Pt(header.Width, header.Height)
}

// insertSegment adds a segment directly after the start-of-image marker.
func insertSegment(content []byte, marker byte, payload string) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2))
	return slices.Concat(content[:2], header, []byte(payload), content[2:])
}

func formatEXIF(orientation byte) string {
	const header = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01"
	const orientationEntry = "\x01\x12\x00\x03\x00\x00\x00\x01\x00"
	return header + orientationEntry + string([]byte{orientation, 0, 0, 0, 0, 0, 0})
}

// encodeQuadrants returns a 64 x 32 image whose quadrants have the gray levels 0 to 3 in reading order.
func encodeQuadrants(t testing.TB) []byte {
	t.Helper()
	pixels := image.NewGray(image.Rect(0, 0, 64, 32))
	for level := range 4 {
		quadrant := image.Rect(0, 0, 32, 16).Add(image.Pt(level%2*32, level/2*16))
		draw.Draw(pixels, quadrant, image.NewUniform(color.Gray{Y: uint8(level * grayStep)}), image.Point{}, draw.Src)
	}
	return encodeJPEG(t, pixels)
}

func readQuadrantLevels(t *testing.T, content []byte) (levels [4]int) {
	t.Helper()
	pixels, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	size := pixels.Bounds().Size()
	for index := range levels {
		red, _, _, _ := pixels.At(size.X*(1+index%2*2)/4, size.Y*(1+index/2*2)/4).RGBA()
		levels[index] = (int(red>>8) + grayStep/2) / grayStep
	}
	return levels
}

func encodeNoise(t testing.TB, width, height int) []byte {
	t.Helper()
	pixels := image.NewRGBA(image.Rect(0, 0, width, height))
	_, err := rand.NewChaCha8([32]byte{1}).Read(pixels.Pix)
	require.NoError(t, err)
	return encodeJPEG(t, pixels)
}

func TestEveryEXIFOrientationIsApplied(t *testing.T) {
	expectedLevels := map[byte][4]int{
		1: {0, 1, 2, 3}, 2: {1, 0, 3, 2}, 3: {3, 2, 1, 0}, 4: {2, 3, 0, 1},
		5: {0, 2, 1, 3}, 6: {2, 0, 3, 1}, 7: {3, 1, 2, 0}, 8: {1, 3, 0, 2},
	}
	for orientation, expected := range expectedLevels {
		t.Run(strconv.Itoa(int(orientation)), func(t *testing.T) {
			converted, err := convertImage(insertSegment(encodeQuadrants(t), app1Marker, formatEXIF(orientation)))

			require.NoError(t, err)
			assert.Equal(t, expected, readQuadrantLevels(t, converted.fullSize))
			assert.Equal(t, expected, readQuadrantLevels(t, converted.thumbnail))
		})
	}
}

func TestOrientationIsFoundAfterAnXMPSegment(t *testing.T) {
	content := insertSegment(encodeQuadrants(t), app1Marker, formatEXIF(6))

	converted, err := convertImage(insertSegment(content, app1Marker, "http://ns.adobe.com/xap/1.0/\x00<x/>"))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(32, 64), readImageSize(t, converted.fullSize))
}

func TestCommentsAndTrailingDataAreRemoved(t *testing.T) {
	content := append(insertSegment(encodeQuadrants(t), commentMarker, "private comment"), "private trailer"...)

	converted, err := convertImage(content)

	require.NoError(t, err)
	assert.NotContains(t, string(converted.fullSize), "private")
}

func TestImageOf2048PixelsKeepsItsSize(t *testing.T) {
	converted, err := convertImage(encodeJPEG(t, image.NewGray(image.Rect(0, 0, 1536, 2048))))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(1536, 2048), readImageSize(t, converted.fullSize))
	assert.Equal(t, image.Pt(540, 720), readImageSize(t, converted.thumbnail))
}

func TestDimensionsAreRefusedFromTheHeaderAlone(t *testing.T) {
	content := encodeQuadrants(t)
	const sizeOffset = 5
	frameIndex := bytes.Index(content, []byte{0xFF, 0xC0})
	copy(content[frameIndex+sizeOffset:], "\xFF\x00\xFF\x00")

	_, err := convertImage(content)

	assert.True(t, domain.HasErrorCode(err, domain.CodeImageDimensionsExceeded), err)
}

func TestThumbnailOfNoiseIsUnder40Kilobytes(t *testing.T) {
	converted, err := convertImage(encodeNoise(t, 720, 720))

	require.NoError(t, err)
	assert.Less(t, len(converted.thumbnail), 40_000)
}

func TestThumbnailOfASingleRowKeepsOnePixel(t *testing.T) {
	converted, err := convertImage(encodeNoise(t, 2048, 1))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(720, 1), readImageSize(t, converted.thumbnail))
}

func TestTruncatedImageIsRefused(t *testing.T) {
	content := ReadSample(t, "rotated-with-gps.jpg")

	_, err := convertImage(content[:len(content)/2])

	assert.ErrorIs(t, err, errImageUnreadable)
}

func TestImageWithTooManyScansIsRefused(t *testing.T) {
	content := encodeQuadrants(t)
	scanIndex, endIndex := bytes.Index(content, startOfScanMarker), len(content)-2
	scans := bytes.Repeat(content[scanIndex:endIndex], maxScanCount+1)

	_, err := convertImage(slices.Concat(content[:scanIndex], scans, content[endIndex:]))

	assert.ErrorIs(t, err, errImageUnreadable)
}

func FuzzConvertImage(f *testing.F) {
	f.Add(insertSegment(encodeQuadrants(f), app1Marker, formatEXIF(6)))
	f.Add(encodeNoise(f, 16, 16))
	f.Fuzz(func(t *testing.T, content []byte) {
		converted, err := convertImage(content)
		if err != nil {
			require.ErrorAs(t, err, new(*domain.Error))
			return
		}
		assert.Positive(t, readImageSize(t, converted.thumbnail).X)
	})
}

func BenchmarkConvertImage(b *testing.B) {
	content := encodeNoise(b, 2048, 1536)
	b.ReportAllocs()
	for b.Loop() {
		_, err := convertImage(content)
		require.NoError(b, err)
	}
}

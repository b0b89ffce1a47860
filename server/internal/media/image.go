package media

import (
	"bytes"
	"fmt"
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/jpeg"

	"wardwell/server/internal/domain"
)

const (
	imageQuality = 85

	thumbnailMaxBytes = 40_000
	// thumbnailMaxPixels covers a card's width at two pixels per point.
	thumbnailMaxPixels = 720

	// maxScanCount bounds decoding time: each scan of a progressive JPEG is a pass over the whole
	// image, however few bytes it has. Encoders write about ten.
	maxScanCount = 200
)

var (
	thumbnailQualities = []int{80, 65, 50}
	startOfScanMarker  = []byte{0xFF, 0xDA}

	errImageUnreadable = domain.NewFieldError(domain.CodeUnsupportedMediaType, "file", "is not a readable JPEG image")
)

// convertedImage holds two JPEG files that are upright, in sRGB and without metadata.
type convertedImage struct {
	fullSize  []byte
	thumbnail []byte
}

// convertImage encodes the pixels of a JPEG file again, which drops everything else that it holds.
func convertImage(content []byte) (convertedImage, error) {
	pixels, err := decodeImage(content)
	if err != nil {
		return convertedImage{}, err
	}
	fullSize, err := encodeImage(pixels, imageQuality)
	if err != nil {
		return convertedImage{}, err
	}
	thumbnail, err := encodeThumbnail(pixels)
	if err != nil {
		return convertedImage{}, err
	}
	return convertedImage{fullSize: fullSize, thumbnail: thumbnail}, nil
}

// decodeImage checks the header before any pixel is allocated. Decoding applies the EXIF
// orientation and the colour profile.
func decodeImage(content []byte) (image.Image, error) {
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil || min(header.Width, header.Height) == 0 {
		return nil, errImageUnreadable
	}
	if max(header.Width, header.Height) > domain.ImageMaxPixels {
		return nil, domain.NewFieldError(domain.CodeImageDimensionsExceeded, "file", fmt.Sprintf(
			"must be at most %d px on its long side, not %d x %d", domain.ImageMaxPixels, header.Width, header.Height))
	}
	if bytes.Count(content, startOfScanMarker) > maxScanCount {
		return nil, errImageUnreadable
	}
	pixels, err := imaging.Decode(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, errImageUnreadable
	}
	return pixels, nil
}

// encodeThumbnail returns the largest thumbnail under thumbnailMaxBytes. Below the lowest of
// thumbnailQualities, fewer pixels look better than more compression.
func encodeThumbnail(pixels image.Image) ([]byte, error) {
	for longSide := thumbnailMaxPixels; ; longSide = longSide * 4 / 5 {
		pixels = shrinkImage(pixels, longSide)
		for _, quality := range thumbnailQualities {
			thumbnail, err := encodeImage(pixels, quality)
			if err != nil || len(thumbnail) < thumbnailMaxBytes {
				return thumbnail, err
			}
		}
	}
}

// shrinkImage scales pixels down to longSide. Unlike imaging.Fit, it never rounds a side to zero.
func shrinkImage(pixels image.Image, longSide int) image.Image {
	switch size := pixels.Bounds().Size(); {
	case max(size.X, size.Y) <= longSide:
		return pixels
	case size.X >= size.Y:
		return imaging.Resize(pixels, longSide, 0, imaging.CatmullRom)
	default:
		return imaging.Resize(pixels, 0, longSide, imaging.CatmullRom)
	}
}

func encodeImage(pixels image.Image, quality int) ([]byte, error) {
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, pixels, imaging.JPEG, imaging.JPEGQuality(quality)); err != nil {
		return nil, fmt.Errorf("encode JPEG at quality %d: %w", quality, err)
	}
	return encoded.Bytes(), nil
}

package media

import (
	"bufio"
	"errors"
	"fmt"
	"io"

	"github.com/gabriel-vasile/mimetype"

	"wardwell/server/internal/domain"
)

// signatureBytes is how much of a file decides its format.
const signatureBytes = 512

// format is a file format that the server stores.
type format struct {
	mediaType   domain.MediaType
	contentType string
	extension   string
}

var mp4Format = format{mediaType: domain.MediaVideo, contentType: "video/mp4", extension: ".mp4"}

// formatsByDetectedType includes the 3GPP and M4V brands, which phones also write in .mp4 files.
var formatsByDetectedType = map[string]format{
	"image/jpeg":      {mediaType: domain.MediaImage, contentType: "image/jpeg", extension: ".jpg"},
	"video/quicktime": {mediaType: domain.MediaVideo, contentType: "video/quicktime", extension: ".mov"},
	"video/mp4":       mp4Format,
	"video/3gpp":      mp4Format,
	"video/x-m4v":     mp4Format,
}

type sizeLimit struct {
	maxBytes  int64
	errorCode domain.ErrorCode
}

var sizeLimits = map[domain.MediaType]sizeLimit{
	domain.MediaImage: {maxBytes: domain.ImageMaxBytes, errorCode: domain.CodeImageTooLarge},
	domain.MediaVideo: {maxBytes: domain.VideoMaxBytes, errorCode: domain.CodeVideoTooLarge},
}

// detectFormat identifies a file by its first bytes, which it leaves unread.
func detectFormat(source *bufio.Reader, ownerRole domain.Role) (format, error) {
	signature, err := source.Peek(signatureBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return format{}, fmt.Errorf("read file signature: %w", err)
	}
	if len(signature) == 0 {
		return format{}, domain.NewFieldError(domain.CodeUnsupportedMediaType, "file", "is empty")
	}
	detectedType := mimetype.Detect(signature).String()
	detected, isSupported := formatsByDetectedType[detectedType]
	if !isSupported {
		return format{}, domain.NewFieldError(domain.CodeUnsupportedMediaType, "file",
			"must be JPEG, MP4 or MOV, not "+detectedType)
	}
	if detected.mediaType == domain.MediaVideo && ownerRole != domain.RoleStaff {
		return format{}, domain.NewFieldError(domain.CodeUnsupportedMediaType, "file",
			"must be JPEG, since only staff upload video")
	}
	return detected, nil
}

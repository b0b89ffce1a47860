package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// MediaType distinguishes photos from videos.
type MediaType string

// The media types.
const (
	MediaImage MediaType = "image"
	MediaVideo MediaType = "video"
)

// ErrMediaRemoved is returned to a viewer who could read the file before its removal.
var ErrMediaRemoved = NewError(CodeMediaRemoved, "the file has been removed")

// Media is an uploaded file.
type Media struct {
	ID      uuid.UUID
	IssueID uuid.UUID
	// UpdateID is nil for a report's own photos and for an unattached upload.
	UpdateID    *uuid.UUID
	OwnerID     uuid.UUID
	Type        MediaType
	ContentType string
	ObjectKey   string
	Bytes       int64
	DurationSec *int
	CreatedAt   time.Time
	// AttachedAt is nil until a report or an update attaches the upload.
	AttachedAt *time.Time
	RemovedAt  *time.Time
}

// CheckAttachments enforces that a report has only images, and any other update either images or
// a single video.
func CheckAttachments(kind UpdateKind, attachments []Media) error {
	hasVideo := slices.ContainsFunc(attachments, func(media Media) bool { return media.Type == MediaVideo })
	if hasVideo && kind == UpdateCreated {
		return NewFieldError(CodeValidationFailed, "mediaIds", "must hold only images in a report")
	}
	if hasVideo && len(attachments) > 1 {
		return NewFieldError(CodeValidationFailed, "mediaIds", "must hold either images or a single video")
	}
	return nil
}

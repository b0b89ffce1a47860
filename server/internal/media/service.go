// Package media checks uploaded photos and videos, removes their metadata, and keeps the files on
// disk consistent with their rows in the database.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgres"
)

const (
	// maxConcurrentDecodes bounds memory: a decoded image of the largest size takes tens of MB.
	maxConcurrentDecodes = 2
	// commitTimeout is how long a file may exist at its object key without a row.
	commitTimeout = 10 * time.Minute
)

// Service stores, opens and deletes media files. Replicas may share one directory.
type Service struct {
	files           *directory
	store           *postgres.Store
	decodeSemaphore *semaphore.Weighted
}

// Upload identifies a file and the issue that it is meant for, which need not exist yet.
type Upload struct {
	ID      uuid.UUID
	IssueID uuid.UUID
	Owner   domain.Account
}

// NewService creates directoryPath if it is missing, and fails if it is not writable.
func NewService(directoryPath string, store *postgres.Store) (*Service, error) {
	files, err := openDirectory(directoryPath)
	if err != nil {
		return nil, fmt.Errorf("open media directory: %w", err)
	}
	return &Service{files: files, store: store, decodeSemaphore: semaphore.NewWeighted(maxConcurrentDecodes)}, nil
}

// SaveFile stages and commits a file, for a caller that knows the ids before the content.
func (s *Service) SaveFile(ctx context.Context, upload Upload, source io.Reader) (domain.Media, error) {
	staged, err := s.StageFile(ctx, upload.Owner.Role, source)
	if err != nil {
		return domain.Media{}, err
	}
	defer s.DiscardFile(ctx, staged)
	return s.CommitFile(ctx, upload, staged)
}

// CommitFile stores a staged file and its row. Repeating an id returns the first row.
//
// The order makes a crash harmless at every step. The key is queued for deletion, then the file
// is made durable, and then one transaction inserts the row and cancels the deletion. So every
// row has its file, and the clean-up finds every file that has no row.
func (s *Service) CommitFile(ctx context.Context, upload Upload, staged *StagedFile) (domain.Media, error) {
	objectKey := newObjectKey(staged.format.extension)
	if err := s.store.QueueMediaDeletion(ctx, objectKey, commitTimeout); err != nil {
		return domain.Media{}, err
	}
	if err := s.moveStagedFile(staged, objectKey); err != nil {
		s.discardObject(ctx, objectKey)
		return domain.Media{}, mapDiskError(ctx, fmt.Errorf("move staged file: %w", err))
	}
	stored, err := s.store.CreateMedia(ctx, domain.Media{
		ID:          upload.ID,
		IssueID:     upload.IssueID,
		OwnerID:     upload.Owner.ID,
		Type:        staged.format.mediaType,
		ContentType: staged.format.contentType,
		ObjectKey:   objectKey,
		Bytes:       staged.bytes,
		DurationSec: staged.durationSec,
	})
	// After any error but a refusal the row may have been committed, so the file has to stay.
	_, isRefused := errors.AsType[*domain.Error](err)
	isRepeated := err == nil && stored.ObjectKey != objectKey
	if isRefused || isRepeated {
		s.discardObject(ctx, objectKey)
	}
	return stored, err
}

// OpenFile opens the file of a media row for reading.
func (s *Service) OpenFile(stored domain.Media) (*os.File, error) {
	return os.Open(s.files.getPath(stored.ObjectKey))
}

// OpenThumbnail opens the thumbnail of an image for reading.
func (s *Service) OpenThumbnail(stored domain.Media) (*os.File, error) {
	if stored.Type != domain.MediaImage {
		return nil, domain.NewFieldError(domain.CodeValidationFailed, "size", "applies only to images")
	}
	return os.Open(s.files.getPath(stored.ObjectKey + thumbnailSuffix))
}

func (s *Service) moveStagedFile(staged *StagedFile, objectKey string) error {
	if staged.format.mediaType == domain.MediaImage {
		if err := s.files.moveFile(staged.key+thumbnailSuffix, objectKey+thumbnailSuffix); err != nil {
			return err
		}
	}
	return s.files.moveFile(staged.key, objectKey)
}

// discardObject only logs a failure, because DeleteUnusedFiles finds the file again.
func (s *Service) discardObject(ctx context.Context, key string) {
	if err := s.files.deleteObject(key); err != nil {
		slog.WarnContext(ctx, "discard media file", "error", err)
	}
}

func mapDiskError(ctx context.Context, err error) error {
	if !isDiskFull(err) {
		return err
	}
	slog.ErrorContext(ctx, "media directory is full", "error", err)
	return domain.NewError(domain.CodeStorageFull, "the media directory has no space left")
}

package media

import (
	"context"
	"errors"
	"time"
)

// temporaryFileLifetime counts from the last write, so it does not limit a slow upload.
const temporaryFileLifetime = time.Hour

// DeleteUnusedFiles deletes expired unattached uploads, the queued files, and the temporary files
// that a killed process left. Replicas may run it at the same time.
func (s *Service) DeleteUnusedFiles(ctx context.Context) error {
	return errors.Join(
		s.store.DeleteExpiredUploads(ctx),
		s.DeleteQueuedFiles(ctx),
		s.files.deleteTemporaryFiles(s.store.Now().Add(-temporaryFileLifetime)),
	)
}

// DeleteQueuedFiles deletes the files of removed or deleted rows, and of uploads that never got a
// row. A file that cannot be deleted stays queued and does not block the others.
func (s *Service) DeleteQueuedFiles(ctx context.Context) error {
	objectKeys, err := s.store.ListDueMediaDeletions(ctx)
	if err != nil {
		return err
	}
	var deletedKeys []string
	var failures []error
	for _, objectKey := range objectKeys {
		if err := s.files.deleteObject(objectKey); err != nil {
			failures = append(failures, err)
		} else {
			deletedKeys = append(deletedKeys, objectKey)
		}
	}
	return errors.Join(append(failures, s.store.CompleteMediaDeletions(ctx, deletedKeys))...)
}

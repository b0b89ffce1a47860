package media

import (
	"bufio"
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"wardwell/server/internal/domain"
)

// StagedFile is an accepted upload in the temporary directory. Its owner calls DiscardFile when
// finished with it, also after CommitFile.
type StagedFile struct {
	key         string
	format      format
	bytes       int64
	durationSec *int
}

// StageFile streams source to disk, checks it against the limits and removes its metadata. It
// uses no database connection, and leaves no file behind if it fails.
func (s *Service) StageFile(ctx context.Context, ownerRole domain.Role, source io.Reader) (*StagedFile, error) {
	content := bufio.NewReader(source)
	detected, err := detectFormat(content, ownerRole)
	if err != nil {
		return nil, err
	}
	staged := &StagedFile{key: newTemporaryKey(), format: detected}
	if err := s.writeStagedFile(ctx, staged, content); err != nil {
		s.DiscardFile(ctx, staged)
		return nil, mapDiskError(ctx, err)
	}
	return staged, nil
}

// DiscardFile deletes what remains of a staged file in the temporary directory. It accepts nil.
func (s *Service) DiscardFile(ctx context.Context, staged *StagedFile) {
	if staged != nil {
		s.discardObject(ctx, staged.key)
	}
}

func (s *Service) writeStagedFile(ctx context.Context, staged *StagedFile, content io.Reader) error {
	limit := sizeLimits[staged.format.mediaType]
	var err error
	if staged.bytes, err = s.files.writeFile(staged.key, io.LimitReader(content, limit.maxBytes+1)); err != nil {
		return fmt.Errorf("write upload: %w", err)
	}
	if staged.bytes > limit.maxBytes {
		return domain.NewFieldError(limit.errorCode, "file", fmt.Sprintf("must be at most %d MB", limit.maxBytes>>20))
	}
	if staged.format.mediaType == domain.MediaVideo {
		return s.rewriteVideo(staged)
	}
	return s.rewriteImage(ctx, staged)
}

func (s *Service) rewriteVideo(staged *StagedFile) error {
	file, err := os.OpenFile(s.files.getPath(staged.key), os.O_RDWR, 0)
	if err != nil {
		return fmt.Errorf("open staged video: %w", err)
	}
	durationSec, err := sanitizeVideo(file, staged.bytes)
	staged.durationSec = &durationSec
	return errors.Join(err, file.Close())
}

func (s *Service) rewriteImage(ctx context.Context, staged *StagedFile) error {
	if err := s.decodeSemaphore.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait to decode image: %w", err)
	}
	defer s.decodeSemaphore.Release(1)

	content, err := os.ReadFile(s.files.getPath(staged.key))
	if err != nil {
		return fmt.Errorf("read staged image: %w", err)
	}
	converted, err := convertImage(content)
	if err != nil {
		return err
	}
	if staged.bytes, err = s.files.writeFile(staged.key, bytes.NewReader(converted.fullSize)); err != nil {
		return fmt.Errorf("write image: %w", err)
	}
	if _, err := s.files.writeFile(staged.key+thumbnailSuffix, bytes.NewReader(converted.thumbnail)); err != nil {
		return fmt.Errorf("write thumbnail: %w", err)
	}
	return nil
}

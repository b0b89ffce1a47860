package api

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"strconv"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/media"
)

const thumbnailSize = "thumbnail"

// MediaDependencies holds what the media routes need.
type MediaDependencies struct {
	Service *media.Service
}

func (s *server) downloadMedia(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	id, err := parsePathID(r)
	if err != nil {
		return err
	}
	query := newQueryParser(r)
	size := parseEnum(query, "size", []string{thumbnailSize})
	if err := query.getError(); err != nil {
		return err
	}
	stored, err := s.Store.GetMedia(r.Context(), caller.Account, id)
	if err != nil {
		return err
	}
	openFile := s.Media.Service.OpenFile
	if size == thumbnailSize {
		openFile = s.Media.Service.OpenThumbnail
	}
	file, err := openFile(stored)
	// A removal after the row was read, or between the two steps of a backup, leaves no file.
	if errors.Is(err, fs.ErrNotExist) {
		s.Logger.ErrorContext(r.Context(), "media file is missing", "object_key", stored.ObjectKey)
		return domain.ErrMediaRemoved
	}
	if err != nil {
		return fmt.Errorf("open media file: %w", err)
	}
	defer file.Close()

	header := w.Header()
	header.Set("Content-Type", stored.ContentType)
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("ETag", strconv.Quote(stored.ObjectKey+size))
	// The content never changes, but access to it can end, so a cache has to revalidate.
	header.Set("Cache-Control", "private, no-cache")
	http.ServeContent(deadlineWriter{w}, r, "", stored.CreatedAt, file)
	return nil
}

func (s *server) removeMedia(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	id, err := parsePathID(r)
	if err != nil {
		return err
	}
	if err := s.Store.RemoveMedia(r.Context(), caller.Account, id); err != nil {
		return err
	}
	s.deleteRemovedFiles(r.Context())
	w.WriteHeader(http.StatusNoContent)
	return nil
}

// deleteRemovedFiles only logs a failure: nobody can read the files any more, and the scheduled
// clean-up retries their deletion.
func (s *server) deleteRemovedFiles(ctx context.Context) {
	if err := s.Media.Service.DeleteQueuedFiles(ctx); err != nil {
		s.Logger.ErrorContext(ctx, "deleting removed media files failed", "error", err)
	}
}

package api

import (
	"fmt"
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
	// Nobody can read the file any more, and the scheduled clean-up retries its deletion.
	if err := s.Media.Service.DeleteQueuedFiles(r.Context()); err != nil {
		s.Logger.ErrorContext(r.Context(), "delete removed media file", "error", err)
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

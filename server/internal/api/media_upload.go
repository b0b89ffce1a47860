package api

import (
	"context"
	"io"
	"mime"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/media"
)

const (
	// maxUploadBodyBytes adds room for the other fields to the largest file.
	maxUploadBodyBytes  = domain.VideoMaxBytes + 1<<20
	maxUploadFieldBytes = 100
)

// uploadForm holds the parts of an upload, which may arrive in any order.
type uploadForm struct {
	id      uuid.UUID
	issueID uuid.UUID
	file    *media.StagedFile
}

func (s *server) uploadMedia(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	ctx := r.Context()
	contentType, parameters, err := mime.ParseMediaType(r.Header.Get("Content-Type"))
	if err != nil || contentType != "multipart/form-data" {
		return domain.NewError(domain.CodeUnsupportedMediaType, "Content-Type must be multipart/form-data")
	}
	body, err := s.openStreamedBody(w, r, maxUploadBodyBytes)
	if err != nil {
		return err
	}
	// A client that is still sending sees an early refusal as a network error, and would retry.
	defer func() { _, _ = io.Copy(io.Discard, body) }()

	var form uploadForm
	defer func() { s.Media.Service.DiscardFile(ctx, form.file) }()
	if err := s.readUploadForm(ctx, multipart.NewReader(body, parameters["boundary"]), caller.Role, &form); err != nil {
		return err
	}
	upload := media.Upload{ID: form.id, IssueID: form.issueID, Owner: caller.Account}
	stored, err := s.Media.Service.CommitFile(ctx, upload, form.file)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusCreated, contract.MediaUpload{
		ID:          stored.ID,
		ObjectKey:   stored.ObjectKey,
		Type:        stored.Type,
		Bytes:       stored.Bytes,
		DurationSec: stored.DurationSec,
	})
}

func (s *server) readUploadForm(
	ctx context.Context, parts *multipart.Reader, role domain.Role, form *uploadForm,
) error {
	for {
		part, err := parts.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means that the closing boundary is missing.
			return form.checkRequiredFields()
		}
		if err != nil {
			return mapBodyError(err)
		}
		switch part.FormName() {
		case "id":
			form.id, err = readUUIDPart(part)
		case "issueId":
			form.issueID, err = readUUIDPart(part)
		case "file":
			if form.file != nil {
				return domain.NewFieldError(domain.CodeValidationFailed, "file", "must not be repeated")
			}
			form.file, err = s.Media.Service.StageFile(ctx, role, bodyErrorReader{part})
		}
		if err != nil {
			return err
		}
	}
}

func readUUIDPart(part *multipart.Part) (uuid.UUID, error) {
	text, err := io.ReadAll(io.LimitReader(part, maxUploadFieldBytes))
	if err != nil {
		return uuid.Nil, mapBodyError(err)
	}
	id, err := uuid.ParseBytes(text)
	if err != nil {
		return uuid.Nil, domain.NewFieldError(domain.CodeValidationFailed, part.FormName(), "must be a UUID")
	}
	return id, nil
}

func (f *uploadForm) checkRequiredFields() error {
	isMissingByField := map[string]bool{"id": f.id == uuid.Nil, "issueId": f.issueID == uuid.Nil, "file": f.file == nil}
	reasons := map[string]string{}
	for field, isMissing := range isMissingByField {
		if isMissing {
			reasons[field] = "is required"
		}
	}
	return domain.NewValidationError(reasons)
}

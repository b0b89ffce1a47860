package api

import (
	"net/http"

	"wardwell/server/internal/csvexport"
	"wardwell/server/internal/domain"
)

const exportPageSize = 1000

// exportIssues reads one keyset page at a time, so its memory is constant and a slow client holds
// no database connection. After the first page, an error aborts the response.
func (s *server) exportIssues(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	query := newQueryParser(r)
	filter := parseIssueFilter(query)
	if err := query.getError(); err != nil {
		return err
	}
	writer, err := csvexport.NewWriter(deadlineWriter{w}, caller.Account, s.Store.Now())
	if err != nil {
		return err
	}
	request := domain.PageRequest{Limit: exportPageSize}
	for {
		page, err := s.Store.ListIssues(r.Context(), caller.Account, filter, request)
		if err != nil {
			return err
		}
		if request.Cursor == nil {
			setExportHeaders(w.Header(), writer.FormatFileName())
		}
		if err := writer.WriteIssues(page.Issues); err != nil {
			return err
		}
		if page.NextCursor == nil {
			return nil
		}
		request.Cursor = page.NextCursor
	}
}

func setExportHeaders(header http.Header, fileName string) {
	header.Set("Content-Type", "text/csv; charset=utf-8")
	header.Set("Content-Disposition", `attachment; filename="`+fileName+`"`)
	header.Set("Cache-Control", "no-store")
	header.Set("X-Content-Type-Options", "nosniff")
}

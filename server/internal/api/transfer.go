package api

import (
	"cmp"
	"errors"
	"io"
	"net/http"
	"time"
)

// transferStallTimeout ends an upload, download or export that has stopped moving. One that keeps
// moving has no time limit.
const transferStallTimeout = 30 * time.Second

// openStreamedBody returns the request body with a size limit and a deadline for each read. After
// an error or the end of the body, further reads return the same error at once.
func (s *server) openStreamedBody(w http.ResponseWriter, r *http.Request, maxBytes int64) (io.Reader, error) {
	if r.ContentLength > maxBytes {
		return nil, mapBodyError(&http.MaxBytesError{Limit: maxBytes})
	}
	return http.MaxBytesReader(w, deadlineReader{
		ReadCloser: r.Body,
		controller: http.NewResponseController(w),
		timeout:    cmp.Or(s.BodyReadTimeout, transferStallTimeout),
	}, maxBytes), nil
}

// deadlineReader renews the connection's read deadline before each read.
type deadlineReader struct {
	io.ReadCloser

	controller *http.ResponseController
	timeout    time.Duration
}

func (r deadlineReader) Read(buffer []byte) (int, error) {
	// This fails only on a closed connection, which the read then reports.
	_ = r.controller.SetReadDeadline(time.Now().Add(r.timeout))
	return r.ReadCloser.Read(buffer)
}

// deadlineWriter renews the connection's write deadline before each write.
type deadlineWriter struct {
	http.ResponseWriter
}

func (w deadlineWriter) Write(data []byte) (int, error) {
	// This fails only on a closed connection, which the write then reports.
	_ = http.NewResponseController(w.ResponseWriter).SetWriteDeadline(time.Now().Add(transferStallTimeout))
	return w.ResponseWriter.Write(data)
}

// bodyErrorReader applies mapBodyError, so that code which copies part of a request to disk
// reports a failed read as the client's error and a failed write as the server's.
type bodyErrorReader struct {
	source io.Reader
}

func (r bodyErrorReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, mapBodyError(err)
	}
	return byteCount, err
}

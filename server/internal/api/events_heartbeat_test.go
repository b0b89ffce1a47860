package api

import (
	"context"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

type deadlineRecorder struct {
	*httptest.ResponseRecorder
}

func (deadlineRecorder) SetWriteDeadline(time.Time) error { return nil }

func TestIdleStreamSendsCommentEvery20Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 41*time.Second)
		defer cancel()
		recorder := deadlineRecorder{httptest.NewRecorder()}

		writeEventStream(ctx, recorder, nil)

		assert.Equal(t, "event: ready\ndata: {}\n\n: heartbeat\n\n: heartbeat\n\n", recorder.Body.String())
	})
}

package jobs

import (
	"context"
	"log/slog"
	"math"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
)

const maxRetryDelay = 5 * time.Minute

// retryPolicy replaces River's unbounded backoff, which would hold mail for hours after a long relay
// outage has ended.
type retryPolicy struct{}

func (retryPolicy) NextRetry(job *rivertype.JobRow) time.Time {
	return time.Now().Add(calculateRetryDelay(job.Attempt))
}

// calculateRetryDelay returns 1 s after attempt 1, and doubles the delay up to maxRetryDelay.
func calculateRetryDelay(attempt int) time.Duration {
	seconds := min(math.Exp2(float64(attempt-1)), maxRetryDelay.Seconds())
	return time.Duration(seconds) * time.Second
}

// errorLogger logs failed jobs at a level that an operator's alerts can match.
type errorLogger struct {
	logger *slog.Logger
}

func (l errorLogger) HandleError(ctx context.Context, job *rivertype.JobRow, err error) *river.ErrorHandlerResult {
	l.logger.WarnContext(ctx, "job failed", "kind", job.Kind, "attempt", job.Attempt, "error", err)
	return nil
}

// HandlePanic does nothing, because River logs a panic as an error.
func (errorLogger) HandlePanic(context.Context, *rivertype.JobRow, any, string) *river.ErrorHandlerResult {
	return nil
}

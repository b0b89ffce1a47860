package postgrestest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	conditionTimeout = 2 * time.Minute
	pollInterval     = 10 * time.Millisecond
)

// WaitUntil polls isSatisfied on the calling goroutine, so isSatisfied may fail the test.
func WaitUntil(t testing.TB, isSatisfied func() bool) {
	t.Helper()
	for startTime := time.Now(); !isSatisfied(); time.Sleep(pollInterval) {
		require.Less(t, time.Since(startTime), conditionTimeout, "the condition was not satisfied")
	}
}

package jobs

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestRetryDelayDoublesUpToFiveMinutes(t *testing.T) {
	expectedByAttempt := map[int]time.Duration{
		1:    time.Second,
		2:    2 * time.Second,
		9:    256 * time.Second,
		10:   5 * time.Minute,
		2000: 5 * time.Minute,
	}
	for attempt, expected := range expectedByAttempt {
		assert.Equal(t, expected, calculateRetryDelay(attempt), "attempt %d", attempt)
	}
}

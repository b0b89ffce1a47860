package postgrestest

import (
	"sync/atomic"
	"time"
)

// Clock is a clock that moves only when a test moves it. It is safe for concurrent use.
type Clock struct {
	unixMicroseconds atomic.Int64
}

// NewClock returns a Clock stopped at the current second.
func NewClock() *Clock {
	clock := &Clock{}
	clock.Set(time.Now().Truncate(time.Second))
	return clock
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	return time.UnixMicro(c.unixMicroseconds.Load()).UTC()
}

// Set moves the clock to the instant.
func (c *Clock) Set(instant time.Time) {
	c.unixMicroseconds.Store(instant.UnixMicro())
}

// Advance moves the clock by the duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMicroseconds.Add(duration.Microseconds())
}

package events

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

var (
	areaEvent       = Event{Kind: KindArea}
	staffEvent      = Event{Kind: KindStaff}
	accountEvent    = Event{Kind: KindAccount}
	eventsLostEvent = Event{Kind: kindEventsLost}
)

// recordingExecutor fails failureCount times and then records each batch.
type recordingExecutor struct {
	failureCount int
	batches      [][]Event
}

func (e *recordingExecutor) Exec(_ context.Context, _ string, arguments ...any) (pgconn.CommandTag, error) {
	if e.failureCount > 0 {
		e.failureCount--
		return pgconn.CommandTag{}, errors.New("connection refused")
	}
	batch, _ := arguments[1].([]Event)
	e.batches = append(e.batches, batch)
	return pgconn.CommandTag{}, nil
}

func TestEventsPublishedWithinIntervalShareOneBatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		executor := &recordingExecutor{}
		publisher := NewPublisher(executor)
		publisher.Publish(areaEvent)
		synctest.Wait()

		publisher.Publish(staffEvent)
		publisher.Publish(accountEvent)
		publisher.Flush(t.Context())

		assert.Equal(t, [][]Event{{areaEvent}, {staffEvent, accountEvent}}, executor.batches)
	})
}

func TestFailedBatchIsRetried(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		executor := &recordingExecutor{failureCount: publishMaxAttempts - 1}
		publisher := NewPublisher(executor)

		publisher.Publish(areaEvent)
		publisher.Flush(t.Context())

		assert.Equal(t, [][]Event{{areaEvent}}, executor.batches)
	})
}

func TestDiscardedBatchIsReportedWithNextEvent(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		executor := &recordingExecutor{failureCount: publishMaxAttempts}
		publisher := NewPublisher(executor)
		publisher.Publish(areaEvent)
		publisher.Flush(t.Context())

		publisher.Publish(staffEvent)
		publisher.Flush(t.Context())

		assert.Equal(t, [][]Event{{eventsLostEvent, staffEvent}}, executor.batches)
	})
}

func TestFullQueueIsReplacedByLostEventsSignal(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		executor := &recordingExecutor{}
		publisher := NewPublisher(executor)
		publisher.Publish(areaEvent)
		synctest.Wait()

		publisher.Publish(make([]Event, maxQueueLength)...)
		publisher.Publish(staffEvent)
		publisher.Flush(t.Context())

		assert.Equal(t, [][]Event{{areaEvent}, {eventsLostEvent, staffEvent}}, executor.batches)
	})
}

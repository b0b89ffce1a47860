package events

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// publishInterval is the minimum time between two batches. NOTIFY takes a database-wide lock
	// until its commit, so a busy server sends few, large batches.
	publishInterval    = 10 * time.Millisecond
	publishRetryDelay  = 500 * time.Millisecond
	publishMaxAttempts = 5
	databaseTimeout    = 5 * time.Second
	maxQueueLength     = 20_000
)

// Executor runs one SQL statement. *pgxpool.Pool implements it.
type Executor interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
}

// Publisher sends events to every replica, in order and in batches, from a goroutine that runs only
// while events are queued.
type Publisher struct {
	executor Executor

	mutex sync.Mutex
	queue []Event
	// hasLostEvents is true from discarding events until kindEventsLost is queued.
	hasLostEvents bool
	// drained is closed when the goroutine exits. It is nil while no goroutine runs.
	drained chan struct{}
}

// NewPublisher returns a Publisher that sends through executor.
func NewPublisher(executor Executor) *Publisher {
	return &Publisher{executor: executor}
}

// Publish queues events and never blocks. Call it after the commit, so that a client that refetches
// on an event reads the change.
func (p *Publisher) Publish(events ...Event) {
	p.mutex.Lock()
	defer p.mutex.Unlock()

	if p.hasLostEvents || len(p.queue) >= maxQueueLength {
		// Every client refetches on kindEventsLost, which makes the queued events redundant.
		p.queue = []Event{{Kind: kindEventsLost}}
		p.hasLostEvents = false
	}
	p.queue = append(p.queue, events...)
	if p.drained == nil {
		p.drained = make(chan struct{})
		go p.drainQueue()
	}
}

// Flush waits until the queue is empty or ctx ends.
func (p *Publisher) Flush(ctx context.Context) {
	p.mutex.Lock()
	drained := p.drained
	p.mutex.Unlock()

	if drained != nil {
		select {
		case <-drained:
		case <-ctx.Done():
		}
	}
}

func (p *Publisher) drainQueue() {
	for batch := p.takeBatch(); len(batch) > 0; batch = p.takeBatch() {
		if err := p.sendBatchWithRetries(batch); err != nil {
			slog.Error("discarding live events", "event_count", len(batch), "error", err)
			p.mutex.Lock()
			p.hasLostEvents = true
			p.mutex.Unlock()
		}
		time.Sleep(publishInterval)
	}
}

// takeBatch empties the queue. If it was already empty, the calling goroutine must exit.
func (p *Publisher) takeBatch() []Event {
	p.mutex.Lock()
	defer p.mutex.Unlock()

	batch := p.queue
	p.queue = nil
	if len(batch) == 0 {
		close(p.drained)
		p.drained = nil
	}
	return batch
}

func (p *Publisher) sendBatchWithRetries(batch []Event) error {
	for attempt := 1; ; attempt++ {
		err := p.sendBatch(batch)
		if err == nil || attempt == publishMaxAttempts {
			return err
		}
		time.Sleep(publishRetryDelay)
	}
}

func (p *Publisher) sendBatch(batch []Event) error {
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()

	const query = `SELECT pg_notify($1, event::text) FROM json_array_elements($2) AS event`
	if _, err := p.executor.Exec(ctx, query, channelName, batch); err != nil {
		return fmt.Errorf("notify %s: %w", channelName, err)
	}
	return nil
}

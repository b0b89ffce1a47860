package events

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// listenerIdleTimeout is the idle time after which a ping checks for a half-open connection.
	listenerIdleTimeout = 15 * time.Second
	minReconnectDelay   = 100 * time.Millisecond
	maxReconnectDelay   = 5 * time.Second
)

func openListener(ctx context.Context, database Database) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()

	connection, err := database.OpenListenerConnection(ctx)
	if err != nil {
		return nil, err
	}
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		_ = connection.Close(ctx)
		return nil, fmt.Errorf("listen on %s: %w", channelName, err)
	}
	return connection, nil
}

// runListener handles events until ctx ends, and replaces connection whenever it fails.
func (h *Hub) runListener(ctx context.Context, connection *pgx.Conn) {
	for {
		err := h.receiveEvents(ctx, connection)
		_ = connection.Close(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.Warn("event listener lost its database connection", "error", err)

		if connection, err = h.reopenListener(ctx); err != nil {
			return
		}
		// PostgreSQL does not store the events that were published in the meantime.
		h.closeAllSubscriptions()
	}
}

// reopenListener retries with exponential backoff. It fails only when ctx ends.
func (h *Hub) reopenListener(ctx context.Context) (*pgx.Conn, error) {
	delay := minReconnectDelay
	for sleepUnlessCancelled(ctx, delay) {
		connection, err := openListener(ctx, h.database)
		if err == nil {
			return connection, nil
		}
		h.logger.Warn("event listener failed to reconnect", "error", err)
		delay = min(2*delay, maxReconnectDelay)
	}
	return nil, ctx.Err()
}

// receiveEvents returns when connection fails or ctx ends.
func (h *Hub) receiveEvents(ctx context.Context, connection *pgx.Conn) error {
	for {
		waitContext, cancel := context.WithTimeout(ctx, listenerIdleTimeout)
		notification, err := connection.WaitForNotification(waitContext)
		cancel()

		switch {
		case err == nil:
			h.handlePayload(ctx, notification.Payload)
		case pgconn.Timeout(err):
			if err := pingConnection(ctx, connection); err != nil {
				return err
			}
		default:
			return err
		}
	}
}

func (h *Hub) handlePayload(ctx context.Context, payload string) {
	var event Event
	if err := json.Unmarshal([]byte(payload), &event); err != nil {
		h.logger.Error("ignoring an event payload that is not valid JSON", "error", err)
		return
	}
	h.handleEvent(ctx, &event)
}

func pingConnection(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	return connection.Ping(ctx)
}

package events

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// sessionCheckInterval bounds how long a stream outlives a session that expired, or whose account
// event was lost.
const sessionCheckInterval = 5 * time.Second

// Database is the part of *postgres.Store that a Hub uses.
type Database interface {
	// OpenListenerConnection returns a connection outside the pool. The caller closes it.
	OpenListenerConnection(ctx context.Context) (*pgx.Conn, error)
	// GetSessionRoles returns the current role for each of sessionIDs that is still valid.
	GetSessionRoles(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]domain.Role, error)
}

// Hub receives the events of all replicas and delivers them to this replica's subscriptions.
type Hub struct {
	database Database
	logger   *slog.Logger
	router   *router

	isClosed   atomic.Bool
	cancel     context.CancelFunc
	goroutines sync.WaitGroup
}

// StartHub returns a Hub that is already listening. ctx bounds only the start; Close stops the Hub.
func StartHub(ctx context.Context, database Database, logger *slog.Logger) (*Hub, error) {
	connection, err := openListener(ctx, database)
	if err != nil {
		return nil, err
	}

	hubContext, cancel := context.WithCancel(context.WithoutCancel(ctx))
	hub := &Hub{database: database, logger: logger, router: newRouter(), cancel: cancel}
	hub.goroutines.Go(func() { hub.runListener(hubContext, connection) })
	hub.goroutines.Go(func() { hub.runSessionChecks(hubContext) })
	return hub, nil
}

// Subscribe opens a subscription, which the caller must pass to Unsubscribe. After Close it returns
// a closed subscription.
func (h *Hub) Subscribe(subscriber Subscriber) *Subscription {
	subscription := h.router.openSubscription(subscriber)
	if h.isClosed.Load() {
		h.Unsubscribe(subscription)
	}
	return subscription
}

// Unsubscribe closes subscription if it is still open.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.router.closeSubscriptions(subscription)
}

// Close stops listening and closes every subscription.
func (h *Hub) Close() {
	h.isClosed.Store(true)
	h.cancel()
	h.closeAllSubscriptions()
	h.goroutines.Wait()
}

// closeAllSubscriptions makes every client reconnect, which authenticates it again and makes it
// refetch.
func (h *Hub) closeAllSubscriptions() {
	h.router.closeSubscriptions(h.router.listAllSubscriptions()...)
}

func (h *Hub) handleEvent(ctx context.Context, event *Event) {
	if event.Kind == kindEventsLost {
		h.closeAllSubscriptions()
		return
	}

	h.router.routeEvent(event)

	// The check is synchronous, so that no later event reaches a session that has ended.
	if event.Kind == KindAccount {
		subscriptions := h.router.listAccountSubscriptions(event.AccountIDs)
		if err := h.closeEndedSessions(ctx, subscriptions); err != nil {
			h.logger.Warn("closing event streams whose sessions could not be checked", "error", err)
			h.router.closeSubscriptions(subscriptions...)
		}
	}
}

func (h *Hub) runSessionChecks(ctx context.Context) {
	for sleepUnlessCancelled(ctx, sessionCheckInterval) {
		err := h.closeEndedSessions(ctx, h.router.listAllSubscriptions())
		if err != nil && ctx.Err() == nil {
			h.logger.Warn("checking the sessions of event streams failed", "error", err)
		}
	}
}

// closeEndedSessions closes each of subscriptions whose session is no longer valid or has another
// role. It runs one query for all of them.
func (h *Hub) closeEndedSessions(ctx context.Context, subscriptions []*Subscription) error {
	if len(subscriptions) == 0 {
		return nil
	}
	sessionIDs := make([]uuid.UUID, len(subscriptions))
	for index, subscription := range subscriptions {
		sessionIDs[index] = subscription.subscriber.SessionID
	}

	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	roleBySessionID, err := h.database.GetSessionRoles(ctx, sessionIDs)
	if err != nil {
		return err
	}

	for _, subscription := range subscriptions {
		if roleBySessionID[subscription.subscriber.SessionID] != subscription.subscriber.Role {
			h.Unsubscribe(subscription)
		}
	}
	return nil
}

// sleepUnlessCancelled reports whether duration elapsed before ctx ended.
func sleepUnlessCancelled(ctx context.Context, duration time.Duration) bool {
	select {
	case <-time.After(duration):
		return true
	case <-ctx.Done():
		return false
	}
}

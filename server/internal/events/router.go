package events

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// subscriptionBufferSize is the number of unread events after which a client is dropped.
const subscriptionBufferSize = 512

// Subscriber is the session behind a stream, as it was when the stream opened.
type Subscriber struct {
	SessionID  uuid.UUID
	AccountID  uuid.UUID
	HospitalID uuid.UUID
	Role       domain.Role
}

// Subscription receives the events for one stream.
type Subscription struct {
	subscriber Subscriber
	events     chan *Event
}

// Events returns a channel that is closed when the stream must end. Receivers share each event and
// must not modify it.
func (s *Subscription) Events() <-chan *Event {
	return s.events
}

type subscriptionSet map[*Subscription]struct{}

// subscriptionIndex groups subscriptions by an account id or a hospital id.
type subscriptionIndex map[uuid.UUID]subscriptionSet

func (index subscriptionIndex) addSubscription(key uuid.UUID, subscription *Subscription) {
	if index[key] == nil {
		index[key] = subscriptionSet{}
	}
	index[key][subscription] = struct{}{}
}

func (index subscriptionIndex) removeSubscription(key uuid.UUID, subscription *Subscription) {
	delete(index[key], subscription)
	if len(index[key]) == 0 {
		delete(index, key)
	}
}

// router delivers events to the subscriptions of one replica, from memory and without blocking.
type router struct {
	mutex            sync.Mutex
	byAccount        subscriptionIndex
	adminsByHospital subscriptionIndex
}

func newRouter() *router {
	return &router{byAccount: subscriptionIndex{}, adminsByHospital: subscriptionIndex{}}
}

func (r *router) openSubscription(subscriber Subscriber) *Subscription {
	subscription := &Subscription{
		subscriber: subscriber,
		events:     make(chan *Event, subscriptionBufferSize),
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()

	r.byAccount.addSubscription(subscriber.AccountID, subscription)
	if subscriber.Role == domain.RoleAdmin {
		r.adminsByHospital.addSubscription(subscriber.HospitalID, subscription)
	}
	return subscription
}

// closeSubscriptions ignores subscriptions that are already closed.
func (r *router) closeSubscriptions(subscriptions ...*Subscription) {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	for _, subscription := range subscriptions {
		r.closeSubscriptionLocked(subscription)
	}
}

func (r *router) closeSubscriptionLocked(subscription *Subscription) {
	subscriber := subscription.subscriber
	if _, isOpen := r.byAccount[subscriber.AccountID][subscription]; !isOpen {
		return
	}
	r.byAccount.removeSubscription(subscriber.AccountID, subscription)
	r.adminsByHospital.removeSubscription(subscriber.HospitalID, subscription)
	close(subscription.events)
}

// routeEvent sends event once to each subscription in its audience. It closes a subscription whose
// buffer is full; that client reconnects and refetches.
func (r *router) routeEvent(event *Event) {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	audience := subscriptionSet{}
	maps.Copy(audience, r.adminsByHospital[event.AdminHospitalID])
	for _, accountID := range event.AccountIDs {
		maps.Copy(audience, r.byAccount[accountID])
	}

	for subscription := range audience {
		select {
		case subscription.events <- event:
		default:
			r.closeSubscriptionLocked(subscription)
		}
	}
}

func (r *router) listAccountSubscriptions(accountIDs []uuid.UUID) []*Subscription {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	var subscriptions []*Subscription
	for _, accountID := range accountIDs {
		subscriptions = slices.AppendSeq(subscriptions, maps.Keys(r.byAccount[accountID]))
	}
	return subscriptions
}

func (r *router) listAllSubscriptions() []*Subscription {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	var subscriptions []*Subscription
	for _, accountSubscriptions := range r.byAccount {
		subscriptions = slices.AppendSeq(subscriptions, maps.Keys(accountSubscriptions))
	}
	return subscriptions
}

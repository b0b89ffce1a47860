package events

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
)

func newSubscriber(role domain.Role, hospitalID uuid.UUID) Subscriber {
	return Subscriber{SessionID: uuid.New(), AccountID: uuid.New(), HospitalID: hospitalID, Role: role}
}

func TestSlowSubscriberIsDroppedWithoutDelayingOthers(t *testing.T) {
	router, hospitalID := newRouter(), uuid.New()
	slow := router.openSubscription(newSubscriber(domain.RoleAdmin, hospitalID))
	fast := router.openSubscription(newSubscriber(domain.RoleAdmin, hospitalID))

	for range 2 * subscriptionBufferSize {
		event := &Event{Kind: KindIssue, IssueID: uuid.New(), AdminHospitalID: hospitalID}
		router.routeEvent(event)
		require.Same(t, event, <-fast.Events())
	}

	require.Equal(t, []*Subscription{fast}, router.listAllSubscriptions())
	receivedCount := 0
	for range slow.Events() {
		receivedCount++
	}
	assert.Equal(t, subscriptionBufferSize, receivedCount)
}

func TestAdminWhoIsAlsoAssigneeReceivesEventOnce(t *testing.T) {
	router, admin := newRouter(), newSubscriber(domain.RoleAdmin, uuid.New())
	subscription := router.openSubscription(admin)

	router.routeEvent(&Event{AccountIDs: []uuid.UUID{admin.AccountID}, AdminHospitalID: admin.HospitalID})

	assert.Len(t, subscription.Events(), 1)
}

func TestClosedSubscriptionLeavesNoIndexEntry(t *testing.T) {
	router := newRouter()
	subscription := router.openSubscription(newSubscriber(domain.RoleAdmin, uuid.New()))

	router.closeSubscriptions(subscription)

	assert.Empty(t, router.byAccount)
	assert.Empty(t, router.adminsByHospital)
}

func TestLostEventsCloseEverySubscription(t *testing.T) {
	hub := &Hub{router: newRouter()}
	hub.Subscribe(newSubscriber(domain.RoleUser, uuid.Nil))

	hub.handleEvent(t.Context(), &Event{Kind: kindEventsLost})

	assert.Empty(t, hub.router.listAllSubscriptions())
}

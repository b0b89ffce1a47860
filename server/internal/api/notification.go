package api

import (
	"net/http"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/notify"
)

// notificationListLimit equals the number of ids that one acknowledgement accepts.
const notificationListLimit = 100

func (s *server) listNotifications(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	notifications, err := s.Store.ListUnacknowledgedNotifications(r.Context(), caller.ID, notificationListLimit)
	if err != nil {
		return err
	}

	items := make([]contract.Notification, len(notifications))
	for index, notification := range notifications {
		text := notify.FormatNotification(notification, caller.Locale)
		items[index] = contract.Notification{
			ID:        notification.ID,
			IssueID:   omitZero(notification.IssueID),
			Title:     text.Title,
			Body:      text.Body,
			CreatedAt: notification.CreatedAt,
		}
	}
	return writeJSON(w, http.StatusOK, contract.NotificationList{Items: items})
}

func (s *server) acknowledgeNotifications(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	request, err := decodeBody[contract.AcknowledgeRequest](w, r)
	if err != nil {
		return err
	}
	if err := s.Store.AcknowledgeNotifications(r.Context(), caller.ID, request.IDs); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

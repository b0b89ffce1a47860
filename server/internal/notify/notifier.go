// Package notify turns stored notifications into pushes and e-mail in the recipient's language.
package notify

import (
	"context"
	"errors"
	"log/slog"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgres"
)

// maxNotificationsPerMail is the number of notifications that one e-mail lists. It counts the rest.
const maxNotificationsPerMail = 50

// Notifier performs the push and mail jobs. It reads each recipient's settings at the time of
// sending. A job that is retried after a crash can send the same message twice.
type Notifier struct {
	Store      *postgres.Store
	PushSender PushSender
	Mailer     Mailer
	// AppDownloadURL is optional. The welcome e-mail links to it.
	AppDownloadURL string
}

// SendPushes sends the push for each of notificationIDs. A failure does not stop the others.
func (n *Notifier) SendPushes(ctx context.Context, notificationIDs []uuid.UUID) error {
	pushes, err := n.Store.ListPushes(ctx, notificationIDs)
	if err != nil {
		return err
	}
	var sendErrors []error
	for _, push := range pushes {
		text := FormatNotification(push.Notification, push.Locale)
		sendErrors = append(sendErrors, n.PushSender.Send(ctx, push.PushID, text.Title, text.Body, push.IssueID))
	}
	return errors.Join(sendErrors...)
}

// SendWelcomeMail tells the owner of an active staff record how to sign in.
func (n *Notifier) SendWelcomeMail(ctx context.Context, accountID uuid.UUID) error {
	account, err := n.Store.GetAccount(ctx, accountID)
	if err != nil || !account.Active {
		return err
	}
	return n.sendMail(ctx, accountID, formatWelcomeMail(account, n.AppDownloadURL))
}

// SendFallbackMail sends one e-mail with the account's notifications that no device has
// acknowledged within domain.FallbackMailDelay.
func (n *Notifier) SendFallbackMail(ctx context.Context, accountID uuid.UUID) error {
	account, err := n.Store.GetAccount(ctx, accountID)
	if err != nil {
		return err
	}
	cutoff := n.Store.Now().Add(-domain.FallbackMailDelay)
	notifications, totalCount, err := n.Store.ListMailPendingNotifications(
		ctx, accountID, cutoff, maxNotificationsPerMail,
	)
	if err != nil {
		return err
	}
	if totalCount > 0 {
		if err := n.sendMail(ctx, accountID, formatFallbackMail(account, notifications, totalCount)); err != nil {
			return err
		}
	}
	return n.Store.ClearMailPending(ctx, accountID, cutoff)
}

// sendMail returns only the errors that a retry can overcome.
func (n *Notifier) sendMail(ctx context.Context, accountID uuid.UUID, mail Mail) error {
	err := n.Mailer.Send(ctx, mail)
	if errors.Is(err, ErrRecipientRejected) {
		slog.WarnContext(ctx, "discarding undeliverable e-mail", "account_id", accountID, "error", err)
		return nil
	}
	return err
}

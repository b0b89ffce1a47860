package notify

import (
	"strings"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/translation"
)

// Text is a notification as its recipient reads it. Each field is a single line.
type Text struct {
	Title string
	Body  string
}

// FormatNotification returns the text of notification in locale.
func FormatNotification(notification domain.Notification, locale domain.Locale) Text {
	title := translation.TranslateMessage(locale, "title."+string(notification.Kind), map[string]any{
		"IssueCount": notification.IssueCount,
	})
	if notification.Kind == domain.NotificationOverdueSummary {
		return Text{Title: title, Body: translation.TranslateMessage(locale, "body.overdue_summary", nil)}
	}
	body := translation.TranslateMessage(locale, "body.issue", map[string]any{
		"IssueNumber": notification.IssueNumber,
		"Category":    translation.TranslateCategory(locale, notification.Category),
		"AreaName":    collapseWhitespace(notification.AreaName),
	})
	return Text{Title: title, Body: body}
}

func formatWelcomeMail(account domain.Account, appDownloadURL string) Mail {
	translateKey := func(key string) string {
		return translation.TranslateMessage(account.Locale, "welcomeMail."+key, map[string]any{
			"DisplayName":    collapseWhitespace(account.DisplayName),
			"HospitalName":   collapseWhitespace(account.HospitalName),
			"Email":          account.Email,
			"AppDownloadURL": appDownloadURL,
		})
	}

	paragraphs := []string{translateKey(string(account.Role))}
	if appDownloadURL != "" {
		paragraphs = append(paragraphs, translateKey("download"))
	}
	paragraphs = append(paragraphs, translateKey("signIn"))
	return Mail{To: account.Email, Subject: translateKey("subject"), Body: joinParagraphs(paragraphs)}
}

// formatFallbackMail lists notifications, which are the newest of totalCount.
func formatFallbackMail(account domain.Account, notifications []domain.Notification, totalCount int) Mail {
	omittedCount := totalCount - len(notifications)
	translateKey := func(key string) string {
		return translation.TranslateMessage(account.Locale, "fallbackMail."+key, map[string]any{
			"NotificationCount": totalCount,
			"OmittedCount":      omittedCount,
		})
	}

	subject := translateKey("subject")
	paragraphs := []string{translateKey("introduction")}
	for _, notification := range notifications {
		text := FormatNotification(notification, account.Locale)
		paragraphs = append(paragraphs, text.Title+"\n"+text.Body)
		if totalCount == 1 {
			subject = text.Title + ": " + text.Body
		}
	}
	if omittedCount > 0 {
		paragraphs = append(paragraphs, translateKey("omitted"))
	}
	paragraphs = append(paragraphs, translateKey("closing"))
	return Mail{To: account.Email, Subject: subject, Body: joinParagraphs(paragraphs)}
}

func joinParagraphs(paragraphs []string) string {
	return strings.Join(paragraphs, "\n\n") + "\n"
}

// collapseWhitespace keeps a name that contains line breaks on one line.
func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

package notify

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/domain"
)

var (
	staffAccount = domain.Account{
		Email: recipientAddress, DisplayName: "Dr. Maya Rao", HospitalName: "Riverside Hospital",
		Role: domain.RoleStaff, Locale: domain.LocaleEnglish,
	}
	taskNotification = domain.Notification{
		Kind: domain.NotificationTaskAssigned, IssueNumber: 42, Category: domain.CategoryCleaning, AreaName: "Ward 3",
	}
)

func TestEveryKindAndCategoryHasText(t *testing.T) {
	for _, kind := range domain.NotificationKinds {
		for _, category := range domain.Categories {
			text := FormatNotification(domain.Notification{Kind: kind, Category: category}, domain.LocaleEnglish)

			assert.NotEmpty(t, text.Title, kind)
			assert.NotContains(t, text.Title+text.Body, "<no value>", kind)
		}
	}
}

func TestNotificationBodyHoldsNumberCategoryAndArea(t *testing.T) {
	expected := Text{Title: "आपको नया काम सौंपा गया है", Body: "#42 · सफ़ाई · Ward 3"}

	assert.Equal(t, expected, FormatNotification(taskNotification, domain.LocaleHindi))
}

func TestAreaNameStaysText(t *testing.T) {
	notification := taskNotification
	notification.AreaName = "A&E <East> {{.IssueNumber}}"

	text := FormatNotification(notification, domain.LocaleEnglish)

	assert.Equal(t, "#42 · Cleaning · A&E <East> {{.IssueNumber}}", text.Body)
}

func TestFallbackMailWithOneNotificationUsesItAsSubject(t *testing.T) {
	mail := formatFallbackMail(staffAccount, []domain.Notification{taskNotification}, 1)

	assert.Equal(t, "New task assigned to you: #42 · Cleaning · Ward 3", mail.Subject)
}

func TestFallbackMailCountsNotificationsThatItOmits(t *testing.T) {
	mail := formatFallbackMail(staffAccount, []domain.Notification{taskNotification}, 8)

	assert.Equal(t, "8 updates are waiting in Wardwell", mail.Subject)
	assert.Contains(t, mail.Body, "Earlier updates not listed here: 7")
}

func TestWelcomeMailLinksToAppOnlyWithDownloadURL(t *testing.T) {
	const downloadURL = "https://riverside.example/app"

	assert.Contains(t, formatWelcomeMail(staffAccount, downloadURL).Body, "Get the app here: "+downloadURL)
	assert.NotContains(t, formatWelcomeMail(staffAccount, "").Body, "Get the app")
}

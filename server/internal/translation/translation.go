// Package translation holds the text of notifications, e-mail and exports in each language.
package translation

import (
	"embed"
	"fmt"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"wardwell/server/internal/domain"
)

//go:embed locales/*.json
var localeFiles embed.FS

var messageBundle = mustLoadMessageBundle()

func mustLoadMessageBundle() *i18n.Bundle {
	bundle := i18n.NewBundle(language.English)
	for _, locale := range domain.Locales {
		if _, err := loadMessageFile(bundle, locale); err != nil {
			panic(fmt.Errorf("load embedded messages of locale %q: %w", locale, err))
		}
	}
	return bundle
}

func loadMessageFile(bundle *i18n.Bundle, locale domain.Locale) (*i18n.MessageFile, error) {
	return bundle.LoadMessageFileFS(localeFiles, "locales/"+string(locale)+".json")
}

// TranslateMessage panics if messageID is missing from the embedded files, which the tests exclude.
func TranslateMessage(locale domain.Locale, messageID string, parameters map[string]any) string {
	localizer := i18n.NewLocalizer(messageBundle, string(locale))
	return localizer.MustLocalize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: parameters})
}

// TranslateCategory returns the name of category in locale.
func TranslateCategory(locale domain.Locale, category domain.Category) string {
	return TranslateMessage(locale, "category."+string(category), nil)
}

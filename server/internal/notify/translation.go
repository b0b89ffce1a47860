package notify

import (
	"embed"
	"fmt"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"wardwell/server/internal/domain"
)

//go:embed locales/*.json
var localeFiles embed.FS

var (
	supportedLocales = []domain.Locale{domain.LocaleEnglish, domain.LocaleSpanish, domain.LocaleHindi}
	messageBundle    = mustLoadMessageBundle()
)

func mustLoadMessageBundle() *i18n.Bundle {
	bundle := i18n.NewBundle(language.English)
	for _, locale := range supportedLocales {
		if _, err := loadMessageFile(bundle, locale); err != nil {
			panic(fmt.Errorf("load embedded messages of locale %q: %w", locale, err))
		}
	}
	return bundle
}

func loadMessageFile(bundle *i18n.Bundle, locale domain.Locale) (*i18n.MessageFile, error) {
	return bundle.LoadMessageFileFS(localeFiles, "locales/"+string(locale)+".json")
}

// translateMessage panics if messageID is missing from the embedded files, which the tests exclude.
func translateMessage(locale domain.Locale, messageID string, parameters map[string]any) string {
	localizer := i18n.NewLocalizer(messageBundle, string(locale))
	return localizer.MustLocalize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: parameters})
}

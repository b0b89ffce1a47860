package translation

import (
	"regexp"
	"slices"
	"testing"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"

	"wardwell/server/internal/domain"
)

// readMessageParameters returns the sorted template parameters of each message of locale.
func readMessageParameters(t *testing.T, locale domain.Locale) map[string][]string {
	t.Helper()
	file, err := loadMessageFile(i18n.NewBundle(language.English), locale)
	require.NoError(t, err)

	parametersByID := map[string][]string{}
	for _, message := range file.Messages {
		require.NotEmpty(t, message.Other, message.ID)
		parameters := regexp.MustCompile(`{{.*?}}`).FindAllString(message.Other, -1)
		parametersByID[message.ID] = slices.Sorted(slices.Values(parameters))
	}
	return parametersByID
}

func TestEveryLocaleHasTheEnglishKeysAndParameters(t *testing.T) {
	expected := readMessageParameters(t, domain.LocaleEnglish)
	for _, locale := range domain.Locales {
		assert.Equal(t, expected, readMessageParameters(t, locale), locale)
	}
}

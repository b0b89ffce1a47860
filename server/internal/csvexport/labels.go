package csvexport

import (
	"strconv"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/translation"
)

// columnKeys is in the order of Writer.formatRow.
var columnKeys = []string{
	"number", "status", "category", "area", "floor", "room", "issueDescription", "assignee", "department",
	"reported", "assigned", "workDone", "resolved", "timeZone", "overdue", "everOverdue", "rejectReason",
}

// labels holds the words of an export in one language, so that no row has to translate them.
type labels struct {
	headings   []string
	statuses   map[domain.Status]string
	categories map[domain.Category]string
	booleans   map[bool]string
}

func translateLabels(locale domain.Locale) labels {
	result := labels{
		statuses:   map[domain.Status]string{},
		categories: map[domain.Category]string{},
		booleans:   map[bool]string{},
	}
	for _, key := range columnKeys {
		result.headings = append(result.headings, translation.TranslateMessage(locale, "exportHeading."+key, nil))
	}
	for _, status := range domain.Statuses {
		result.statuses[status] = translation.TranslateMessage(locale, "status."+string(status), nil)
	}
	for _, category := range domain.Categories {
		result.categories[category] = translation.TranslateCategory(locale, category)
	}
	for _, value := range []bool{true, false} {
		result.booleans[value] = translation.TranslateMessage(locale, "boolean."+strconv.FormatBool(value), nil)
	}
	return result
}

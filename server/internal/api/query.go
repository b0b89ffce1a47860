package api

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

// queryParser parses query parameters and collects the reasons for refusing them. An empty
// parameter counts as absent. Call getError before using any result.
type queryParser struct {
	values      url.Values
	isMalformed bool
	reasons     map[string]string
}

type integerRange struct {
	minimum, maximum, defaultValue int
}

func newQueryParser(r *http.Request) *queryParser {
	values, err := url.ParseQuery(r.URL.RawQuery)
	return &queryParser{values: values, isMalformed: err != nil, reasons: map[string]string{}}
}

func (q *queryParser) getError() error {
	if q.isMalformed {
		return domain.NewError(domain.CodeMalformedRequest, "the query string is not correctly percent-encoded")
	}
	return domain.NewValidationError(q.reasons)
}

func (q *queryParser) parseText(name string, maxLength int) string {
	text := contract.TrimText(q.values.Get(name))
	if !contract.IsValidText(text) {
		q.reasons[name] = contract.InvalidTextReason
	} else if utf8.RuneCountInString(text) > maxLength {
		q.reasons[name] = fmt.Sprintf("must have at most %d characters", maxLength)
	}
	return text
}

func (q *queryParser) parseInteger(name string, allowed integerRange) int {
	reason := fmt.Sprintf("must be an integer from %d to %d", allowed.minimum, allowed.maximum)
	value := parseOptional(q, name, reason, strconv.Atoi)
	if value == nil {
		return allowed.defaultValue
	}
	if *value < allowed.minimum || *value > allowed.maximum {
		q.reasons[name] = reason
	}
	return *value
}

func (q *queryParser) parseBoolean(name string) *bool {
	return parseOptional(q, name, "must be true or false", strconv.ParseBool)
}

func (q *queryParser) parseUUID(name string) *uuid.UUID {
	return parseOptional(q, name, "must be a UUID", uuid.Parse)
}

func (q *queryParser) parseDate(name string) *time.Time {
	return parseOptional(q, name, "must be a date in the form YYYY-MM-DD", func(text string) (time.Time, error) {
		return time.Parse(time.DateOnly, text)
	})
}

// parseOptional returns nil for an absent parameter, and records reason if parse fails.
func parseOptional[T any](q *queryParser, name, reason string, parse func(string) (T, error)) *T {
	text := q.values.Get(name)
	if text == "" {
		return nil
	}
	value, err := parse(text)
	if err != nil {
		q.reasons[name] = reason
		return nil
	}
	return &value
}

func parseEnum[T ~string](q *queryParser, name string, allowed []T) T {
	values := parseEnumList(q, name, allowed)
	if len(values) == 0 {
		return ""
	}
	if len(values) > 1 {
		q.reasons[name] = "must not be repeated"
	}
	return values[0]
}

func parseEnumList[T ~string](q *queryParser, name string, allowed []T) []T {
	var values []T
	for _, text := range q.values[name] {
		if slices.Contains(allowed, T(text)) {
			values = append(values, T(text))
		} else if text != "" {
			q.reasons[name] = fmt.Sprintf("must be one of %v", allowed)
		}
	}
	return values
}

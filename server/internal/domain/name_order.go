package domain

import (
	"bytes"
	"slices"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
)

// SortByName sorts items stably as a reader expects, whatever the database's collation: "Ward 2"
// precedes "Ward 10", and "Álvaro" precedes "Beatriz".
func SortByName[T any](items []T, getName func(T) string) {
	collator := collate.New(language.Und, collate.Numeric, collate.IgnoreCase)
	var buffer collate.Buffer
	sortKeys := make(map[string][]byte, len(items))
	for _, item := range items {
		sortKeys[getName(item)] = collator.KeyFromString(&buffer, getName(item))
	}
	slices.SortStableFunc(items, func(first, second T) int {
		return bytes.Compare(sortKeys[getName(first)], sortKeys[getName(second)])
	})
}

package postgres

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

const (
	// The first scan of recent issues reads this many rows for each row requested, and at least the minimum.
	recentRowsPerResult = 100
	minRecentRowCount   = 5000
	// longScanFactor is how many times further the second scan reaches.
	longScanFactor = 16
)

var issueNumberPattern = regexp.MustCompile(`^(#?)\s*(\d{1,18})$`)

type searchWord struct {
	text string
	// areaIDs holds the areas whose name has a word that begins with text.
	areaIDs []uuid.UUID
}

// searchIssues returns the newest rowCount issues that satisfy conditions and match the search.
//
// The planner cannot estimate how common a prefix is, and either plan is slow for the wrong kind:
// scanning by date for a rare prefix, or sorting all index matches for a common one. So it scans a
// bounded number of recent issues, and uses the index only if those do not fill the page.
func (s *Store) searchIssues(
	ctx context.Context, hospitalID uuid.UUID, conditions *issueConditions, search string, rowCount int,
) ([]domain.Issue, error) {
	words, err := s.splitSearch(ctx, hospitalID, search)
	if err != nil || len(words) == 0 {
		return nil, err
	}
	searchCondition := formatSearchCondition(conditions, search, words)
	// This mode plans for the actual arguments instead of preparing a statement.
	arguments := append([]any{pgx.QueryExecModeCacheDescribe}, conditions.arguments...)

	scanRecentIssues := func(recentRowCount int) ([]domain.Issue, error) {
		recentIssues := fmt.Sprintf(`(SELECT * FROM issues WHERE %s ORDER BY %s LIMIT %d)`,
			conditions, newestFirstOrder, recentRowCount)
		query := formatPageQuery(recentIssues, searchCondition, newestFirstOrder, rowCount)
		return queryRows(ctx, s.pool, listIssueTargets, query, arguments...)
	}
	recentRowCount := max(rowCount*recentRowsPerResult, minRecentRowCount)
	issues, err := scanRecentIssues(recentRowCount)
	// At this rate of matches, the long scan would fill the page twice over.
	if err == nil && len(issues) < rowCount && len(issues)*longScanFactor >= 2*rowCount {
		issues, err = scanRecentIssues(recentRowCount * longScanFactor)
	}
	if err != nil || len(issues) == rowCount {
		return issues, err
	}

	// OFFSET 0 makes PostgreSQL plan the subquery without regard to the outer ORDER BY and LIMIT.
	allMatches := fmt.Sprintf(`(SELECT * FROM issues WHERE %s AND %s OFFSET 0)`, conditions, searchCondition)
	query := formatPageQuery(allMatches, "true", newestFirstOrder, rowCount)
	return queryRows(ctx, s.pool, listIssueTargets, query, arguments...)
}

// splitSearch splits search with the SQL function that fills issues.search_words.
func (s *Store) splitSearch(ctx context.Context, hospitalID uuid.UUID, search string) ([]searchWord, error) {
	const query = `
		WITH area_words AS MATERIALIZED (
			SELECT id, unnest(extract_search_words(name)) AS word FROM areas WHERE hospital_id = $1
		)
		SELECT DISTINCT prefix, ARRAY(SELECT DISTINCT id FROM area_words WHERE starts_with(word, prefix))
		FROM unnest(extract_search_words($2)) AS prefix`
	return queryRows(ctx, s.pool, func(word *searchWord) []any {
		return []any{&word.text, &word.areaIDs}
	}, query, hospitalID, search)
}

// formatSearchCondition binds its arguments in conditions. "#12" matches only that issue number,
// while "12" also matches "Bed 12". Each word must occur in the issue's text or its area's name.
func formatSearchCondition(conditions *issueConditions, search string, words []searchWord) string {
	numberClause := "false"
	if match := issueNumberPattern.FindStringSubmatch(search); match != nil {
		numberClause = "issues.issue_number = " + conditions.bindArgument(match[2]) + "::text::bigint"
		if match[1] == "#" {
			return numberClause
		}
	}
	wordClauses := make([]string, len(words))
	for index, word := range words {
		// A word holds no ASCII punctuation, so it cannot end the quotation.
		clause := "issues.search_words @@ " + conditions.bindArgument("'"+word.text+"':*") + "::text::tsquery"
		if len(word.areaIDs) > 0 {
			clause += " OR issues.area_id = ANY (" + conditions.bindArgument(word.areaIDs) + ")"
		}
		wordClauses[index] = "(" + clause + ")"
	}
	return fmt.Sprintf("(%s OR %s)", numberClause, strings.Join(wordClauses, " AND "))
}

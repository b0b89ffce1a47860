package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// Each query takes the hospital ($1), its time zone ($2), the current time ($3) and the number of
// days ($4). It reads only the period's range of one covering index, so older issues cost nothing.
const (
	firstDateExpression   = `(($3::timestamptz AT TIME ZONE $2)::date - $4::integer + 1)`
	periodStartExpression = `(` + firstDateExpression + `::timestamp AT TIME ZONE $2)`
	periodEndExpression   = `((` + firstDateExpression + ` + $4)::timestamp AT TIME ZONE $2)`

	reportedInPeriodCondition = ` hospital_id = $1
		AND created_at >= ` + periodStartExpression + ` AND created_at < ` + periodEndExpression

	dayCountsQuery = `
		SELECT date,
			(SELECT count(*) FROM issues WHERE hospital_id = $1 AND created_at >= start_at AND created_at < end_at),
			(SELECT count(*) FROM issues WHERE hospital_id = $1 AND resolved_at >= start_at AND resolved_at < end_at)
		FROM (SELECT ` + firstDateExpression + ` + generate_series(0, $4 - 1) AS date) AS days,
			LATERAL (
				SELECT date::timestamp AT TIME ZONE $2 AS start_at, (date + 1)::timestamp AT TIME ZONE $2 AS end_at
			) AS bounds
		ORDER BY date`

	assignmentFiguresQuery = `
		SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', first_assigned_at - created_at))::bigint
		FROM issues
		WHERE hospital_id = $1
			AND first_assigned_at >= ` + periodStartExpression + ` AND first_assigned_at < ` + periodEndExpression

	resolutionFiguresQuery = `
		SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', resolved_at - created_at))::bigint,
			avg((NOT was_overdue)::integer)::double precision
		FROM issues
		WHERE hospital_id = $1
			AND resolved_at >= ` + periodStartExpression + ` AND resolved_at < ` + periodEndExpression

	// $5 lists every category in display order.
	categoryCountsQuery = `
		SELECT category, coalesce(issue_count, 0)
		FROM unnest($5::text[]) WITH ORDINALITY AS categories (category, position)
		LEFT JOIN (
			SELECT category, count(*) AS issue_count FROM issues WHERE` + reportedInPeriodCondition + ` GROUP BY category
		) AS counts USING (category)
		ORDER BY issue_count DESC NULLS LAST, position`

	areaCountsQuery = `
		SELECT areas.id, areas.name, areas.floor, issue_count
		FROM (
			SELECT area_id, count(*) AS issue_count FROM issues WHERE` + reportedInPeriodCondition + ` GROUP BY area_id
		) AS counts
		JOIN areas ON areas.id = area_id
		ORDER BY issue_count DESC, areas.name, areas.floor
		LIMIT 5`
)

// GetIssueStatistics summarises the last dayCount calendar days of the admin's hospital, today
// included.
func (s *Store) GetIssueStatistics(
	ctx context.Context, admin domain.Account, dayCount int,
) (domain.IssueStatistics, error) {
	arguments := []any{admin.HospitalID, admin.HospitalTimeZone, s.Now(), dayCount}
	var statistics domain.IssueStatistics
	var batch pgx.Batch
	queueRows(&batch, &statistics.Days, listDayCountTargets, dayCountsQuery, arguments...)
	queueRows(&batch, &statistics.Areas, listAreaCountTargets, areaCountsQuery, arguments...)
	queueRows(&batch, &statistics.Categories, listCategoryCountTargets, categoryCountsQuery,
		append(arguments, domain.Categories)...)
	batch.Queue(assignmentFiguresQuery, arguments...).QueryRow(func(row pgx.Row) error {
		return row.Scan(&statistics.MedianSecondsToAssign)
	})
	batch.Queue(resolutionFiguresQuery, arguments...).QueryRow(func(row pgx.Row) error {
		return row.Scan(&statistics.MedianSecondsToResolve, &statistics.OnTimeShare)
	})
	if err := s.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return domain.IssueStatistics{}, fmt.Errorf("select issue statistics: %w", err)
	}
	return statistics, nil
}

func listDayCountTargets(count *domain.DayCount) []any {
	return []any{&count.Date, &count.ReportedCount, &count.ResolvedCount}
}

func listCategoryCountTargets(count *domain.CategoryCount) []any {
	return []any{&count.Category, &count.IssueCount}
}

func listAreaCountTargets(count *domain.AreaCount) []any {
	return []any{&count.AreaID, &count.AreaName, &count.AreaFloor, &count.IssueCount}
}

package api_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func fetchStatistics(t *testing.T, server *apitest.Server, query string) contract.IssueStatistics {
	t.Helper()
	response := server.SignIn(server.Admin).Get("/issues/statistics" + query)
	return apitest.DecodeResponse[contract.IssueStatistics](t, response, http.StatusOK)
}

func listReportedCounts(statistics contract.IssueStatistics) []int {
	return mapSlice(statistics.Days, func(day contract.DayCount) int { return day.ReportedCount })
}

func listResolvedCounts(statistics contract.IssueStatistics) []int {
	return mapSlice(statistics.Days, func(day contract.DayCount) int { return day.ResolvedCount })
}

// resolveNewIssue reports an issue, assigns it after assignDelay and resolves it after workDelay.
func resolveNewIssue(server *apitest.Server, assignDelay, workDelay time.Duration) {
	issue := server.CreateIssue(domain.Report{})
	server.Clock.Advance(assignDelay)
	issue = server.ApplyAction(server.ApplyAction(issue, domain.ActionAssign), domain.ActionStart)
	server.Clock.Advance(workDelay)
	server.ApplyAction(server.ApplyAction(issue, domain.ActionWorkDone), domain.ActionResolve)
}

func TestStatisticsCoverSevenDaysEndingTodayByDefault(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Set(time.Date(2026, time.March, 3, 12, 0, 0, 0, time.UTC))

	statistics := fetchStatistics(t, server, "")

	assert.Equal(t, "2026-02-25", statistics.From.String())
	assert.Equal(t, "2026-03-03", statistics.To.String())
	assert.Len(t, statistics.Days, 7)
}

func TestStatisticsPeriodIs1To90Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Len(t, fetchStatistics(t, server, "?days=90").Days, 90)
	for _, days := range []string{"0", "91", "week"} {
		assertInvalidField(t, server.SignIn(server.Admin).Get("/issues/statistics?days="+days), "days")
	}
}

func TestStatisticsIgnoreEarlierIssuesAndOtherHospitals(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateIssueInStatus(domain.StatusResolved)
	server.Clock.Advance(24 * time.Hour)
	server.UseTenant(server.CreateHospital("UTC")).CreateIssueInStatus(domain.StatusResolved)

	statistics := fetchStatistics(t, server, "?days=1")

	assert.Equal(t, contract.IssueStatistics{
		From: statistics.To,
		To:   statistics.To,
		Days: []contract.DayCount{{Date: statistics.To}},
		Categories: []contract.CategoryCount{
			{Category: "cleaning"}, {Category: "noise"}, {Category: "maintenance"}, {Category: "staff_shortage"},
		},
		Areas: []contract.AreaCount{},
	}, statistics)
}

func TestStatisticsDayEndsAtMidnightHospitalTime(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ timeZone, date, offset string }{
		"UTC+5:30":              {"Asia/Kolkata", "2026-06-15", "+05:30"},
		"day of 23 hours":       {"America/New_York", "2026-03-08", "-04:00"},
		"day of 25 hours":       {"America/New_York", "2026-11-01", "-05:00"},
		"skipped midnight":      {"America/Santiago", "2024-09-07", "-04:00"},
		"repeated evening hour": {"America/Santiago", "2024-04-06", "-04:00"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			server.Tenant = server.CreateHospital(testCase.timeZone)
			lastMinute, err := time.Parse(time.RFC3339, testCase.date+"T23:59:00"+testCase.offset)
			require.NoError(t, err)
			for _, delay := range []time.Duration{0, time.Minute, time.Minute} {
				server.Clock.Set(lastMinute.Add(delay))
				server.CreateIssueInStatus(domain.StatusResolved)
			}

			bothDays, secondDay := fetchStatistics(t, server, "?days=2"), fetchStatistics(t, server, "?days=1")

			assert.Equal(t, testCase.date, bothDays.From.String())
			assert.Equal(t, []int{1, 2}, listReportedCounts(bothDays))
			assert.Equal(t, []int{1, 2}, listResolvedCounts(bothDays))
			assert.Equal(t, 2, secondDay.Categories[0].IssueCount)
		})
	}
}

func TestIssueCountsAsResolvedOnTheDayOfItsResolution(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resolveNewIssue(server, 0, 48*time.Hour)

	statistics := fetchStatistics(t, server, "?days=3")

	assert.Equal(t, []int{1, 0, 0}, listReportedCounts(statistics))
	assert.Equal(t, []int{0, 0, 1}, listResolvedCounts(statistics))
}

func TestMediansRunFromTheReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, assignDelay := range []time.Duration{time.Minute, 2 * time.Minute, 4 * time.Minute, time.Hour} {
		resolveNewIssue(server, assignDelay, time.Hour)
	}

	statistics := fetchStatistics(t, server, "")

	assert.Equal(t, new(180), statistics.MedianSecondsToAssign)
	assert.Equal(t, new(180+3600), statistics.MedianSecondsToResolve)
}

func TestReassignmentDoesNotChangeTheTimeToAssign(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusAssigned)
	server.Clock.Advance(time.Hour)

	server.AssignIssue(issue, server.CreateStaff(domain.StaffPatch{}))

	assert.Equal(t, new(0), fetchStatistics(t, server, "").MedianSecondsToAssign)
}

func TestOnTimeShareExcludesIssuesOverdueAtEitherStage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resolveNewIssue(server, time.Minute, time.Minute)
	resolveNewIssue(server, 2*time.Hour, 24*time.Hour)
	resolveNewIssue(server, 2*time.Hour+time.Second, time.Minute)
	resolveNewIssue(server, time.Minute, 24*time.Hour+time.Second)

	assert.Equal(t, new(0.5), fetchStatistics(t, server, "").OnTimeShare)
}

func TestCategoriesAreSortedByReportCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, category := range []domain.Category{"maintenance", "noise", "maintenance"} {
		server.CreateIssue(domain.Report{Category: category})
	}

	assert.Equal(t, []contract.CategoryCount{
		{Category: "maintenance", IssueCount: 2},
		{Category: "noise", IssueCount: 1},
		{Category: "cleaning"},
		{Category: "staff_shortage"},
	}, fetchStatistics(t, server, "").Categories)
}

func TestStatisticsListTheFiveAreasWithMostReports(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for issueCount := 1; issueCount <= 6; issueCount++ {
		area := server.CreateArea("Ward " + strconv.Itoa(issueCount))
		for range issueCount {
			server.CreateIssue(domain.Report{AreaID: area.ID})
		}
	}

	areas := fetchStatistics(t, server, "").Areas

	assert.Equal(t, []int{6, 5, 4, 3, 2}, mapSlice(areas, func(area contract.AreaCount) int { return area.IssueCount }))
	assert.Equal(t, "Ward 6", areas[0].AreaName)
}

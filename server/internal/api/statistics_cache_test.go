package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
)

// startServerWithFetchedStatistics requests today's figures once, after reportCount reports.
func startServerWithFetchedStatistics(t *testing.T, reportCount int) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	server.Clock.Set(time.Date(2026, time.March, 3, 12, 0, 0, 0, time.UTC))
	insertSimultaneousIssues(server, reportCount)
	fetchStatistics(t, server, "?days=1")
	return server
}

func TestStatisticsOfFewerThan1000ReportsAreAlwaysCurrent(t *testing.T) {
	t.Parallel()
	server := startServerWithFetchedStatistics(t, 999)

	insertSimultaneousIssues(server, 1)

	assert.Equal(t, []int{1000}, listReportedCounts(fetchStatistics(t, server, "?days=1")))
}

func TestStatisticsOf1000ReportsAreReusedFor30Seconds(t *testing.T) {
	t.Parallel()
	server := startServerWithFetchedStatistics(t, 1000)
	insertSimultaneousIssues(server, 1)

	server.Clock.Advance(29 * time.Second)
	assert.Equal(t, []int{1000}, listReportedCounts(fetchStatistics(t, server, "?days=1")))

	server.Clock.Advance(time.Second)
	assert.Equal(t, []int{1001}, listReportedCounts(fetchStatistics(t, server, "?days=1")))
}

func TestCachedStatisticsAreNotUsedForAnotherPeriod(t *testing.T) {
	t.Parallel()
	server := startServerWithFetchedStatistics(t, 1000)

	assert.Equal(t, []int{0, 1000}, listReportedCounts(fetchStatistics(t, server, "?days=2")))
}

func TestCachedStatisticsAreNotUsedForAnotherHospital(t *testing.T) {
	t.Parallel()
	server := startServerWithFetchedStatistics(t, 1000)

	server.Tenant = server.CreateHospital("UTC")

	assert.Equal(t, []int{0}, listReportedCounts(fetchStatistics(t, server, "?days=1")))
}

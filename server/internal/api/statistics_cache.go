package api

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgres"
)

// Exact medians cost time in proportion to the reports in the period. The figures for a period
// with many reports also barely move from one request to the next, so they are reused briefly.
const (
	statisticsCacheMinReportCount = 1000
	statisticsCacheLifetime       = 30 * time.Second
)

// statisticsCache holds one entry for each hospital and period length. Its zero value is empty.
type statisticsCache struct {
	mutex   sync.Mutex
	entries map[statisticsKey]*statisticsEntry
}

type statisticsKey struct {
	hospitalID uuid.UUID
	dayCount   int
}

type statisticsEntry struct {
	// mutex is held during the query, so that concurrent requests share its result.
	mutex      sync.Mutex
	statistics domain.IssueStatistics
	expiresAt  time.Time
}

func (c *statisticsCache) getStatistics(
	ctx context.Context, store *postgres.Store, admin domain.Account, dayCount int,
) (domain.IssueStatistics, error) {
	entry := c.getEntry(statisticsKey{hospitalID: admin.HospitalID, dayCount: dayCount})
	entry.mutex.Lock()
	defer entry.mutex.Unlock()
	now := store.Now()
	if now.Before(entry.expiresAt) {
		return entry.statistics, nil
	}
	statistics, err := store.GetIssueStatistics(ctx, admin, dayCount)
	if err == nil && statistics.CountReports() >= statisticsCacheMinReportCount {
		entry.statistics, entry.expiresAt = statistics, now.Add(statisticsCacheLifetime)
	}
	return statistics, err
}

func (c *statisticsCache) getEntry(key statisticsKey) *statisticsEntry {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.entries == nil {
		c.entries = map[statisticsKey]*statisticsEntry{}
	}
	if c.entries[key] == nil {
		c.entries[key] = &statisticsEntry{}
	}
	return c.entries[key]
}

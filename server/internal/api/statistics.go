package api

import (
	"net/http"

	"github.com/oapi-codegen/runtime/types"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

var statisticsDayRange = integerRange{minimum: 1, maximum: 90, defaultValue: 7}

func (s *server) getIssueStatistics(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	query := newQueryParser(r)
	dayCount := query.parseInteger("days", statisticsDayRange)
	if err := query.getError(); err != nil {
		return err
	}
	statistics, err := s.Store.GetIssueStatistics(r.Context(), caller.Account, dayCount)
	if err != nil {
		return err
	}
	days := mapItems(statistics.Days, convertDayCount)
	return writeJSON(w, http.StatusOK, contract.IssueStatistics{
		From:                   days[0].Date,
		To:                     days[len(days)-1].Date,
		MedianSecondsToAssign:  statistics.MedianSecondsToAssign,
		MedianSecondsToResolve: statistics.MedianSecondsToResolve,
		OnTimeShare:            statistics.OnTimeShare,
		Days:                   days,
		Categories:             mapItems(statistics.Categories, convertCategoryCount),
		Areas:                  mapItems(statistics.Areas, convertAreaCount),
	})
}

func convertDayCount(count domain.DayCount) contract.DayCount {
	return contract.DayCount{
		Date:          types.Date{Time: count.Date},
		ReportedCount: count.ReportedCount,
		ResolvedCount: count.ResolvedCount,
	}
}

func convertCategoryCount(count domain.CategoryCount) contract.CategoryCount {
	return contract.CategoryCount{Category: count.Category, IssueCount: count.IssueCount}
}

func convertAreaCount(count domain.AreaCount) contract.AreaCount {
	return contract.AreaCount{
		AreaID:     count.AreaID,
		AreaName:   count.AreaName,
		AreaFloor:  omitZero(count.AreaFloor),
		IssueCount: count.IssueCount,
	}
}

package api_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"net/http/httptest"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/api"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

// multiPageIssueCount fills two pages of an export and starts a third.
const multiPageIssueCount = 2001

// hookedRecorder calls beforeWrite at each point where a slow client would block the handler.
type hookedRecorder struct {
	http.ResponseWriter

	beforeWrite func()
}

func (r hookedRecorder) Write(data []byte) (int, error) {
	r.beforeWrite()
	return r.ResponseWriter.Write(data)
}

func serveExport(server *apitest.Server, beforeWrite func()) {
	request := server.SignIn(server.Admin).NewRequest(http.MethodGet, "/issues/export", nil)
	api.NewHandler(server.Dependencies).ServeHTTP(hookedRecorder{httptest.NewRecorder(), beforeWrite}, request)
}

// insertSimultaneousIssues gives every issue the same creation time, the hardest case for paging.
func insertSimultaneousIssues(server *apitest.Server, issueCount int) {
	server.ExecSQL(`
		INSERT INTO issues (id, hospital_id, issue_number, area_id, reporter_id, category, status, created_at, description)
		SELECT gen_random_uuid(), $1, allocate_issue_number($1), $2, $3, 'noise', 'cancelled', $4, 'Loud alarm'
		FROM generate_series(1, $5::integer)`,
		server.Hospital.ID, server.Area.ID, server.Reporter.ID, server.Clock.Now(), issueCount)
}

func fetchExportedNumbers(t *testing.T, server *apitest.Server, query string) []string {
	t.Helper()
	response := server.SignIn(server.Admin).Get("/issues/export" + query)
	require.Equal(t, http.StatusOK, response.Status)
	rows, err := csv.NewReader(bytes.NewReader(response.Body)).ReadAll()
	require.NoError(t, err)
	return mapSlice(rows[1:], func(cells []string) string { return cells[0] })
}

func TestExportListsTheFilteredIssuesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, category := range []domain.Category{domain.CategoryNoise, domain.CategoryCleaning, domain.CategoryNoise} {
		createLaterIssue(server, domain.Report{Category: category})
	}

	assert.Equal(t, []string{"3", "1"}, fetchExportedNumbers(t, server, "?category=noise"))
}

func TestExportOmitsOtherHospitals(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.UseTenant(server.CreateHospital("UTC")).CreateIssue(domain.Report{})

	assert.Empty(t, fetchExportedNumbers(t, server, ""))
}

func TestExportDoesNotIdentifyTheReporter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusResolved)

	body := string(server.SignIn(server.Admin).Get("/issues/export").Body)

	require.Contains(t, body, issue.Description)
	for _, identifier := range []string{server.Reporter.ID.String(), server.Reporter.Email, server.Reporter.DisplayName} {
		assert.NotContains(t, body, identifier)
	}
}

func TestExportIsNamedAfterTheHospitalsDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Set(time.Date(2026, time.March, 1, 19, 0, 0, 0, time.UTC))

	response := server.SignIn(server.CreateHospital("Asia/Kolkata").Admin).Get("/issues/export")

	assert.Equal(t, `attachment; filename="wardwell-issues-2026-03-02.csv"`, response.Header.Get("Content-Disposition"))
}

func TestExportRefusesAnInvalidFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assertInvalidField(t, server.SignIn(server.Admin).Get("/issues/export?from=yesterday"), "from")
}

func TestExportOfSeveralPagesHoldsEachIssueOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	insertSimultaneousIssues(server, multiPageIssueCount)

	expected := make([]string, multiPageIssueCount)
	for index := range expected {
		expected[index] = strconv.Itoa(index + 1)
	}
	assert.ElementsMatch(t, expected, fetchExportedNumbers(t, server, ""))
}

func TestExportHoldsNoConnectionWhileWriting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	insertSimultaneousIssues(server, multiPageIssueCount)
	connectionCounts := map[int32]bool{}

	serveExport(server, func() { connectionCounts[server.Store.Pool().Stat().AcquiredConns()] = true })

	assert.Equal(t, map[int32]bool{0: true}, connectionCounts)
}

func TestFailureAfterTheFirstPageAbortsTheExport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	insertSimultaneousIssues(server, multiPageIssueCount)
	breakQueries := sync.OnceFunc(func() { server.ExecSQL(`ALTER TABLE issues RENAME TO unavailable_issues`) })

	assert.PanicsWithValue(t, http.ErrAbortHandler, func() { serveExport(server, breakQueries) })
}

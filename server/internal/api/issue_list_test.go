package api_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

// createLaterIssue advances the clock first, so that the issue is the newest.
func createLaterIssue(server *apitest.Server, report domain.Report) domain.IssueDetail {
	server.Clock.Advance(time.Second)
	return server.CreateIssue(report)
}

func TestListHoldsTheCallersScopeNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.UseTenant(server.CreateHospital("UTC")).CreateIssueInStatus(domain.StatusAssigned)
	firstReporter, task := server.Reporter, server.CreateIssueInStatus(domain.StatusAssigned)
	ownReport := createLaterIssue(server, domain.Report{})
	server.Reporter = server.CreateUser()
	otherReport := createLaterIssue(server, domain.Report{})

	assertListedIssues(t, server.SignIn(firstReporter), "/issues?limit=2", ownReport, task)
	assertListedIssues(t, server.SignIn(server.Staff), "/issues?limit=2", task)
	assertListedIssues(t, server.SignIn(server.Admin), "/issues?limit=2", otherReport, ownReport, task)
}

func TestFiltersCannotWidenTheScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateIssueInStatus(domain.StatusAssigned)
	queries := []string{
		"assigneeId=" + server.Staff.ID.String(), "areaId=" + server.Area.ID.String(), "search=1", "from=2000-01-01",
	}

	for _, viewer := range []domain.Account{
		server.CreateUser(), server.CreateStaff(domain.StaffPatch{}), server.CreateHospital("UTC").Admin,
	} {
		for _, query := range queries {
			assertListedIssues(t, server.SignIn(viewer), "/issues?"+query)
		}
	}
}

func TestFiltersSelectAndCombine(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, lobby := server.SignIn(server.Admin), server.CreateArea("Lobby")
	rejected := server.CreateIssueInStatus(domain.StatusRejected)
	lobbyCleaning := createLaterIssue(server, domain.Report{AreaID: lobby.ID})
	lobbyNoise := createLaterIssue(server, domain.Report{AreaID: lobby.ID, Category: "noise"})
	noiseTask := server.AssignIssue(createLaterIssue(server, domain.Report{Category: "noise"}), server.Staff)

	assertListedIssues(t, client, "/issues?status=rejected", rejected)
	assertListedIssues(t, client, "/issues?status=rejected&status=assigned", noiseTask, rejected)
	assertListedIssues(t, client, "/issues?category=noise", noiseTask, lobbyNoise)
	assertListedIssues(t, client, "/issues?areaId="+lobby.ID.String(), lobbyNoise, lobbyCleaning)
	assertListedIssues(t, client, "/issues?assigneeId="+server.Staff.ID.String(), noiseTask)
	assertListedIssues(t, client, "/issues?status=new&category=noise&areaId="+lobby.ID.String(), lobbyNoise)
	assertListedIssues(t, client, "/issues?category=noise&search=lobby", lobbyNoise)
}

func TestDateFilterCoversTheWholeDayInHospitalTime(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ timeZone, firstInstant, lastInstant string }{
		"UTC+5:30":    {"Asia/Kolkata", "2026-06-10T00:00:00+05:30", "2026-06-10T23:59:59+05:30"},
		"23-hour day": {"America/New_York", "2026-03-08T00:00:00-05:00", "2026-03-08T23:59:59-04:00"},
		"25-hour day": {"Europe/Madrid", "2026-10-25T00:00:00+02:00", "2026-10-25T23:59:59+01:00"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			hospital := server.UseTenant(server.CreateHospital(testCase.timeZone))
			createIssueAt := func(timestamp string, offset time.Duration) domain.IssueDetail {
				instant, err := time.Parse(time.RFC3339, timestamp)
				require.NoError(t, err)
				server.Clock.Set(instant.Add(offset))
				return hospital.CreateIssue(domain.Report{})
			}
			createIssueAt(testCase.firstInstant, -time.Second)
			first, last := createIssueAt(testCase.firstInstant, 0), createIssueAt(testCase.lastInstant, 0)
			createIssueAt(testCase.lastInstant, time.Second)

			date := testCase.firstInstant[:len(time.DateOnly)]
			assertListedIssues(t, server.SignIn(hospital.Admin), "/issues?from="+date+"&to="+date, last, first)
		})
	}
}

func TestPagingDuringInsertsSkipsAndRepeatsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)
	// Each group of three shares one createdAt, so that pages end inside a group.
	var expected []uuid.UUID
	for range 4 {
		server.Clock.Advance(time.Microsecond)
		for range 3 {
			expected = append(expected, server.CreateIssue(domain.Report{}).ID)
		}
	}

	page := fetchIssuePage(t, client, "/issues?limit=2")
	actual := listIssueIDs(page.Items)
	for page.NextCursor != nil {
		createLaterIssue(server, domain.Report{})
		page = fetchIssuePage(t, client, "/issues?limit=2&cursor="+*page.NextCursor)
		require.Len(t, page.Items, 2)
		actual = append(actual, listIssueIDs(page.Items)...)
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestInvalidListParameterIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)

	for _, query := range []string{
		"status=open", "category=food", "category=noise&category=cleaning", "areaId=7", "assigneeId=7",
		"from=2026-02-30", "to=tomorrow", "to=2026-01-01&from=2026-01-02", "overdue=maybe", "cursor=abc",
		"limit=0", "limit=101", "limit=ten", "search=%00", "search=%FF", "search=" + strings.Repeat("a", 101),
	} {
		expectedField, _, _ := strings.Cut(query, "=")
		assertInvalidField(t, client.Get("/issues?"+query), expectedField)
	}
}

func TestExtremeDatesAreAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, issue := server.SignIn(server.Admin), server.CreateIssue(domain.Report{})
	earliestCursor := domain.Cursor{CreatedAt: time.Date(0, time.January, 1, 0, 0, 0, 0, time.UTC)}

	assertListedIssues(t, client, "/issues?from=0000-01-01&to=9999-12-31", issue)
	assertListedIssues(t, client, "/issues?cursor="+earliestCursor.String())
}

package api_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

func assertSearchResults(t *testing.T, server *apitest.Server, search string, expected ...domain.IssueDetail) {
	t.Helper()
	assertListedIssues(t, server.SignIn(server.Admin), "/issues?limit=1&search="+url.QueryEscape(search), expected...)
}

func TestSearchMatchesTheBeginningsOfWords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateIssue(domain.Report{})
	issue := server.CreateIssue(domain.Report{Description: "The air-conditioner is LEAKING."})

	assertSearchResults(t, server, "leak", issue)
	assertSearchResults(t, server, "Condition", issue)
	assertSearchResults(t, server, "eaking")
}

func TestSearchNeedsEveryWordInTheDescriptionRoomOrArea(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	areaID := server.CreateArea("Maternity").ID
	issue := server.CreateIssue(domain.Report{AreaID: areaID, Description: "The tap drips.", RoomLabel: "Bay C"})
	server.CreateIssue(domain.Report{AreaID: areaID, Description: "The tap drips."})
	server.CreateIssue(domain.Report{Description: "The tap drips.", RoomLabel: "Bay C"})

	assertSearchResults(t, server, "bay mater tap", issue)
}

func TestSearchIgnoresSpanishAccentsAndPunctuation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{Description: "¡Baño sucio en el ÁREA de pediatria!"})

	for _, search := range []string{"baño", "BANO", "área", "area", "pediatría", "ban\u0303o"} {
		assertSearchResults(t, server, search, issue)
	}
}

func TestSearchKeepsHindiWordsWhole(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{Description: "शौचालय गंदा है।बिस्तर टूटा है।"})

	assertSearchResults(t, server, "शौचा बिस्तर", issue)
	assertSearchResults(t, server, "तर")
}

func TestSearchFindsAnIssueNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := createLaterIssue(server, domain.Report{RoomLabel: "Bed 2"})
	second := createLaterIssue(server, domain.Report{})

	assertSearchResults(t, server, "#2", second)
	assertSearchResults(t, server, "2", second, first)
	assertSearchResults(t, server, "#"+strings.Repeat("9", 30))
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateIssue(domain.Report{Description: "There is a spill."})

	for _, search := range []string{"%", "%d", "_", `\`, "'", "!leak", "leak | spill", "' OR 1=1 --", "x':* | 's"} {
		assertSearchResults(t, server, search)
	}
}

func TestSearchFindsADescriptionThatIsOneLongWord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{Description: strings.Repeat("क", 1000)})

	assertSearchResults(t, server, strings.Repeat("क", 100), issue)
}

func insertThousandsOfNewerIssues(server *apitest.Server) {
	server.ExecSQL(`
		INSERT INTO issues (id, hospital_id, issue_number, area_id, reporter_id, category, status, description, created_at)
		SELECT gen_random_uuid(), hospital_id, number, area_id, reporter_id, category, 'cancelled', 'Spill',
			created_at + interval '1 second'
		FROM issues, generate_series(100, 5200) AS number`)
}

func TestSearchFindsAnIssueBehindThousandsOfNewerOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{Description: "A pigeon is in the corridor."})
	insertThousandsOfNewerIssues(server)

	assertSearchResults(t, server, "pigeon", issue)
}

func TestSearchFindsMatchesThatAreThousandsOfIssuesApart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	older := server.CreateIssue(domain.Report{Description: "A pigeon is in the corridor."})
	insertThousandsOfNewerIssues(server)
	server.Clock.Advance(time.Minute)
	newer := server.CreateIssue(domain.Report{Description: "The pigeon is back."})

	assertSearchResults(t, server, "pigeon", newer, older)
}

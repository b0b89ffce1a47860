package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func TestReportCreatesANewIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Reporter)
	id, now := uuid.New(), server.Clock.Now()

	response := client.Post("/issues", buildReportBody(server, jsonObject{"id": id, "roomLabel": " Bed 4 "}))

	actual := apitest.DecodeResponse[contract.IssueDetail](t, response, http.StatusCreated)
	assert.Equal(t, contract.Issue{
		ID: id, IssueNumber: 1, AreaID: server.Area.ID, AreaName: "Ward 3 Corridor", Category: "noise",
		Description: "A trolley rattles all night.", RoomLabel: new("Bed 4"), Status: "new", Version: 1,
		CreatedAt: now, DueAt: new(now.Add(2 * time.Hour)), AllowedActions: []domain.Action{"cancel"},
	}, actual.Issue)
	assert.Equal(t, fetchIssueDetail(t, client, id), actual)
}

func TestReportCanNameItsAreaByQRToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	body := buildReportBody(server, jsonObject{"areaId": nil, "qrToken": server.Area.QRToken})

	response := server.SignIn(server.CreateUser()).Post("/issues", body)

	assert.Equal(t, server.Area.ID, apitest.DecodeResponse[contract.Issue](t, response, http.StatusCreated).AreaID)
}

func TestReportNeedsAnActiveArea(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE areas SET active = false`)

	for _, areaID := range []uuid.UUID{server.Area.ID, uuid.New()} {
		response := server.SignIn(server.Reporter).Post("/issues", buildReportBody(server, jsonObject{"areaId": areaID}))
		apitest.RequireError(t, response, http.StatusNotFound, domain.CodeAreaNotFound)
	}
}

func TestInvalidReportNamesTheFieldAndWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Reporter)

	for field, values := range map[string][]any{
		"id":          {nil, "7", uuid.Nil},
		"areaId":      {nil, 7},
		"qrToken":     {"short"},
		"category":    {nil, "food"},
		"description": {nil, "  123456789  ", strings.Repeat("a", 1001), "A NUL \x00 character"},
		"roomLabel":   {strings.Repeat("a", 41)},
		"mediaIds":    {make([]uuid.UUID, 5), "photo"},
	} {
		for _, value := range values {
			assertInvalidField(t, client.Post("/issues", buildReportBody(server, jsonObject{field: value})), field)
		}
	}
	assert.Zero(t, server.CountRows("issues"))
}

func TestReportWithBothAreaIDAndQRTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	body := buildReportBody(server, jsonObject{"qrToken": server.Area.QRToken})

	assertInvalidField(t, server.SignIn(server.Reporter).Post("/issues", body), "areaId")
}

func TestRepeatedReportReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, id := server.SignIn(server.Reporter), uuid.New()
	photoID := server.CreateUpload(server.Reporter, id, domain.MediaImage)
	body := buildReportBody(server, jsonObject{"id": id, "mediaIds": []uuid.UUID{photoID}})

	first, second := client.Post("/issues", body), client.Post("/issues", body)

	assert.Equal(t, http.StatusCreated, second.Status)
	assert.JSONEq(t, string(first.Body), string(second.Body))
	for _, table := range []string{"issues", "updates", "media"} {
		assert.Equal(t, 1, server.CountRows(table), table)
	}
}

func TestRepeatedReportSucceedsAfterItsAreaIsDeactivated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	body := buildReportBody(server, jsonObject{"id": server.CreateIssue(domain.Report{}).ID})
	server.ExecSQL(`UPDATE areas SET active = false`)

	assert.Equal(t, http.StatusCreated, server.SignIn(server.Reporter).Post("/issues", body).Status)
}

func TestRepeatedReportUsesNoIssueNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.CreateIssue(domain.Report{})

	server.CreateIssue(domain.Report{ID: first.ID})

	assert.Equal(t, 2, server.CreateIssue(domain.Report{}).IssueNumber)
}

func TestSimultaneousCopiesOfAReportCreateOneIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, body := server.SignIn(server.CreateUser()), buildReportBody(server, nil)

	actual := countConcurrentStatuses(8, func(int) *apitest.Response { return client.Post("/issues", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, actual)
	assert.Equal(t, 1, server.CountRows("updates"))
}

func TestReportCannotReuseAnotherUsersID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	body := buildReportBody(server, jsonObject{"id": server.CreateIssue(domain.Report{}).ID})

	response := server.SignIn(server.CreateUser()).Post("/issues", body)

	apitest.RequireError(t, response, http.StatusConflict, domain.CodeIDConflict)
}

func TestIssueNumbersAreCountedPerHospital(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherHospital := server.UseTenant(server.CreateHospital("UTC"))

	assert.Equal(t, 1, server.CreateIssue(domain.Report{}).IssueNumber)
	assert.Equal(t, 1, otherHospital.CreateIssue(domain.Report{}).IssueNumber)
	assert.Equal(t, 2, server.CreateIssue(domain.Report{}).IssueNumber)
}

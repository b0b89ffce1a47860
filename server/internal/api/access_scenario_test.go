package api_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

// accessScenario is a hospital with a reassigned issue that has a photo.
type accessScenario struct {
	tenant  postgrestest.Tenant
	issueID uuid.UUID
	photoID uuid.UUID
	// callers is in the order of the columns of expectedAccess.
	callers []*apitest.Client
}

func newAccessScenario(t *testing.T, server *apitest.Server) accessScenario {
	t.Helper()
	hospital := server.UseTenant(server.CreateHospital("UTC"))
	reporter, formerAssignee := server.SignIn(hospital.Reporter), hospital.CreateStaff(domain.StaffPatch{})
	issueID, photoID := uuid.New(), uuid.New()
	reporter.UploadFile(photoID, issueID, apitest.EncodePhoto(t))
	issue := hospital.CreateIssue(domain.Report{ID: issueID, MediaIDs: []uuid.UUID{photoID}})
	hospital.AssignIssue(hospital.AssignIssue(issue, formerAssignee), hospital.Staff)

	return accessScenario{tenant: hospital.Tenant, issueID: issueID, photoID: photoID, callers: []*apitest.Client{
		server.NewClient(""),
		reporter,
		server.SignIn(server.CreateUser()),
		server.SignIn(hospital.Staff),
		server.SignIn(formerAssignee),
		server.SignIn(hospital.Admin),
		server.SignIn(server.CreateHospital("UTC").Admin),
	}}
}

// callRoute sends a valid request for a key of expectedAccess and returns the response's status.
func (s accessScenario) callRoute(t *testing.T, client *apitest.Client, route string) int {
	t.Helper()
	method, pattern, _ := strings.Cut(route, " ")
	request := client.NewRequest(method, s.formatPath(pattern), strings.NewReader(s.formatBody(route)))
	request.URL.RawQuery = s.formatQuery(route)

	switch route {
	case "POST /media":
		return client.UploadFile(uuid.New(), uuid.New(), apitest.EncodePhoto(t)).Status
	case "GET /events":
		// client.Send would wait for the end of the stream.
		response, err := http.DefaultClient.Do(request)
		require.NoError(t, err)
		defer response.Body.Close()
		return response.StatusCode
	default:
		return client.Send(request).Status
	}
}

func (s accessScenario) formatPath(pattern string) string {
	return strings.NewReplacer(
		"/areas/{id}", "/areas/"+s.tenant.Area.ID.String(),
		"/staff/{id}", "/staff/"+s.tenant.Staff.ID.String(),
		"/issues/{id}", "/issues/"+s.issueID.String(),
		"/media/{id}", "/media/"+s.photoID.String(),
		"{qrToken}", s.tenant.Area.QRToken,
	).Replace(pattern)
}

func (s accessScenario) formatQuery(route string) string {
	return map[string]url.Values{
		"GET /areas": {"hospitalId": {s.tenant.Hospital.ID.String()}},
		"GET /auth/authorize": {
			"redirect_uri":          {apitest.AppRedirectURI},
			"state":                 {"state"},
			"code_challenge":        {strings.Repeat("a", 43)},
			"code_challenge_method": {"S256"},
		},
		"GET /auth/callback": {"state": {"unknown"}, "code": {"unknown"}},
	}[route].Encode()
}

func (s accessScenario) formatBody(route string) string {
	return map[string]string{
		"POST /auth/session": fmt.Sprintf(`{"code": "unknown", "codeVerifier": %q}`, strings.Repeat("a", 43)),
		"PATCH /me":          `{"locale": "es"}`,
		"POST /areas":        `{"name": "Lobby"}`,
		"POST /areas/import": "name\nLobby\n",
		"PATCH /areas/{id}":  `{"name": "Lobby"}`,
		"POST /staff":        `{"email": "lena@riverside.example", "displayName": "Lena", "role": "admin"}`,
		"POST /staff/import": "email,name,role\nlena@riverside.example,Lena,admin\n",
		"PATCH /staff/{id}":  `{"role": "admin"}`,
		"PATCH /issues/{id}": `{"category": "noise"}`,
		"POST /issues": fmt.Sprintf(`{"id": %q, "areaId": %q, "category": "noise", "description": "A loud alarm."}`,
			uuid.New(), s.tenant.Area.ID),
		"POST /issues/{id}/transition":    fmt.Sprintf(`{"updateId": %q, "action": "start"}`, uuid.New()),
		"POST /notifications/acknowledge": fmt.Sprintf(`{"ids": [%q]}`, uuid.New()),
	}[route]
}

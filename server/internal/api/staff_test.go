package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func buildStaffBody(overrides jsonObject) jsonObject {
	return mergeFields(jsonObject{"email": "lena@riverside.example", "displayName": "Lena", "role": "staff"}, overrides)
}

func patchStaffMember(client *apitest.Client, id uuid.UUID, fields jsonObject) *apitest.Response {
	return client.Patch("/staff/"+id.String(), fields)
}

func TestNewStaffRecordIsNormalisedActiveAndAvailable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)

	response := client.Post("/staff", buildStaffBody(jsonObject{
		"email": " Lena@Riverside.example ", "displayName": "Dr. Lena Ortiz", "department": "Facilities",
		"skills": []string{"noise", "cleaning", "noise"},
	}))

	actual := apitest.DecodeResponse[contract.StaffMember](t, response, http.StatusCreated)
	assert.Equal(t, contract.StaffMember{
		ID: actual.ID, Email: "lena@riverside.example", DisplayName: "Dr. Lena Ortiz", FirstName: "Lena", Role: "staff",
		Department: new("Facilities"), Skills: []domain.Category{"cleaning", "noise"}, Available: true, Active: true,
	}, actual)
	assert.Contains(t, fetchStaffMembers(t, client, "/staff"), actual)
}

func TestStaffPatchChangesOnlyItsFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)
	server.CreateIssueInStatus(domain.StatusAssigned)
	expected := fetchStaffMembers(t, client, "/staff?skill=noise")[0]
	expected.Available, expected.Department, expected.Skills = false, nil, []domain.Category{}

	response := patchStaffMember(client, expected.ID, jsonObject{"available": false, "department": nil, "skills": []any{}})

	assert.Equal(t, expected, apitest.DecodeResponse[contract.StaffMember](t, response, http.StatusOK))
	assert.Contains(t, fetchStaffMembers(t, client, "/staff"), expected)
}

func TestInvalidStaffFieldIsNamedAndWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)
	expected := fetchStaffMembers(t, client, "/staff")

	for field, values := range map[string][]any{
		"email":       {"", "lena", "Lena <lena@ward.example>", "a@b.example\r\nBcc: c@d.example", "\"a\r\n b\"@c.example"},
		"displayName": {" ", strings.Repeat("a", 81)},
		"role":        {"user"},
		"department":  {strings.Repeat("a", 61)},
		"skills":      {[]string{"cooking"}, []any{nil}, "noise"},
		"available":   {"yes"},
	} {
		for _, value := range values {
			assertInvalidField(t, client.Post("/staff", buildStaffBody(jsonObject{field: value})), field)
			assertInvalidField(t, patchStaffMember(client, server.Staff.ID, jsonObject{field: value}), field)
		}
	}
	assert.Equal(t, expected, fetchStaffMembers(t, client, "/staff"))
}

func TestStaffEmailIsUniqueWithoutCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	body := buildStaffBody(jsonObject{"email": strings.ToUpper(server.Staff.Email)})

	response := server.SignIn(server.Admin).Post("/staff", body)

	apitest.RequireError(t, response, http.StatusConflict, domain.CodeDuplicateEmail)
}

func TestNewStaffRecordRevealsNoPatientOrOtherHospital(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, existing := range []domain.Account{server.Reporter, server.CreateHospital("UTC").Staff} {
		response := server.SignIn(server.Admin).Post("/staff", buildStaffBody(jsonObject{"email": existing.Email}))
		actual := apitest.DecodeResponse[contract.StaffMember](t, response, http.StatusCreated)
		assert.NotEqual(t, existing.ID, actual.ID)
		assert.False(t, actual.HasSignedIn)
	}
}

func TestUserAccountCannotBePatchedAsStaff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := patchStaffMember(server.SignIn(server.Admin), server.Reporter.ID, jsonObject{"role": "staff"})

	apitest.RequireError(t, response, http.StatusForbidden, domain.CodeForbidden)
}

func TestStaffEmailCanBeCorrectedBeforeSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE accounts SET auth_subject = NULL WHERE id = $1`, server.Staff.ID)

	response := patchStaffMember(server.SignIn(server.Admin), server.Staff.ID, jsonObject{"email": "maya@ward.example"})

	assert.Equal(t, "maya@ward.example", apitest.DecodeResponse[contract.StaffMember](t, response, http.StatusOK).Email)
}

func TestStaffEmailIsFixedAfterSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, sameEmail := server.SignIn(server.Admin), strings.ToUpper(server.Staff.Email)

	assertInvalidField(t, patchStaffMember(client, server.Staff.ID, jsonObject{"email": "maya@ward.example"}), "email")
	assert.Equal(t, http.StatusOK, patchStaffMember(client, server.Staff.ID, jsonObject{"email": sameEmail}).Status)
}

func TestLastActiveAdminCannotBeDemotedOrDeactivated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateHospital("UTC")
	server.CreateStaff(domain.StaffPatch{Role: new(domain.RoleAdmin), Active: new(false)})

	for _, patch := range []jsonObject{{"role": "staff"}, {"active": false}} {
		response := patchStaffMember(server.SignIn(server.Admin), server.Admin.ID, patch)
		apitest.RequireError(t, response, http.StatusConflict, domain.CodeLastAdmin)
	}
}

func TestTwoAdminsCannotDeactivateEachOther(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admins := []domain.Account{server.Admin, server.CreateStaff(domain.StaffPatch{Role: new(domain.RoleAdmin)})}

	for range 10 {
		server.ExecSQL(`UPDATE accounts SET active = true`)
		clients := mapSlice(admins, server.SignIn)
		countByStatus := countConcurrentStatuses(2, func(index int) *apitest.Response {
			return patchStaffMember(clients[index], admins[1-index].ID, jsonObject{"active": false})
		})
		assert.Equal(t, 1, countByStatus[http.StatusOK])
		assert.Equal(t, 1, server.CountRows("accounts WHERE role = 'admin' AND active"))
	}
}

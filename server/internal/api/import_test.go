package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/csvimport"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/events"
)

const (
	areasCSV = "name,floor\nLobby,Ground\nPharmacy,\n"
	staffCSV = "email,name,skills\njose@example.org,José Núñez,noise\nlena@example.org,Lena Novak,\n"
)

var csvByImportPath = map[string]string{"/areas/import": areasCSV, "/staff/import": staffCSV}

func sendCSV(client *apitest.Client, path, content string) *apitest.Response {
	request := client.NewRequest(http.MethodPost, path, strings.NewReader(content))
	request.Header.Set("Content-Type", "text/csv")
	return client.Send(request)
}

func importCSV(t testing.TB, client *apitest.Client, path, content string) contract.ImportResult {
	t.Helper()
	return apitest.DecodeResponse[contract.ImportResult](t, sendCSV(client, path, content), http.StatusOK)
}

func fetchSetupJSON(admin *apitest.Client) string {
	return string(admin.Get("/areas").Body) + string(admin.Get("/staff").Body)
}

func TestImportedAreaCanBeScanned(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.SignIn(server.Admin)

	importCSV(t, admin, "/areas/import", areasCSV)

	response := server.SignIn(server.Reporter).Get("/areas/by-token/" + *fetchAreaList(t, admin, "/areas")[0].QRToken)
	assert.Equal(t, "Lobby", apitest.DecodeResponse[contract.Area](t, response, http.StatusOK).Name)
}

func TestStaffImportAddsAndChangesRecords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	importCSV(t, server.SignIn(server.Admin), "/staff/import", staffCSV+server.Staff.Email+",Maya Rao-Iyer,noise\n")

	assert.ElementsMatch(t, []string{"José Núñez", "Maya Rao-Iyer"}, fetchStaffNames(t, server, "/staff?skill=noise"))
}

func TestPreviewWritesNothingAndEqualsTheImport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.SignIn(server.Admin)
	for path, content := range csvByImportPath {
		preview := importCSV(t, admin, path+"?dryRun=true", content)

		assert.Equal(t, 2, preview.AddedCount)
		assert.Equal(t, preview, importCSV(t, admin, path, content))
	}
}

func TestImportingAFileTwiceChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.SignIn(server.Admin)
	for path, content := range csvByImportPath {
		importCSV(t, admin, path, content)
		expected := fetchSetupJSON(admin)

		assert.Equal(t, 2, importCSV(t, admin, path, content).UnchangedCount)
		assert.Equal(t, expected, fetchSetupJSON(admin))
	}
}

func TestOneRefusedRowPreventsTheWholeImport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.SignIn(server.Admin)
	expected := fetchSetupJSON(admin)
	for path, content := range csvByImportPath {
		response := sendCSV(admin, path, content+",First\n")

		refusal := apitest.RequireError(t, response, http.StatusUnprocessableEntity, domain.CodeImportRefused)
		assert.Contains(t, refusal.Message, "row 4")
		assert.Equal(t, expected, fetchSetupJSON(admin))
	}
}

func TestConcurrentImportsOfOneFileAllSucceed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.SignIn(server.Admin)
	for path, content := range csvByImportPath {
		statusCounts := countConcurrentStatuses(5, func(int) *apitest.Response { return sendCSV(admin, path, content) })

		assert.Equal(t, map[int]int{http.StatusOK: 5}, statusCounts)
	}
}

func TestImportMatchesNeitherPatientsNorAnotherHospitalsStaff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	content := "email,name\n" + server.Reporter.Email + ",Priya\n" + server.CreateHospital("UTC").Staff.Email + ",Maya\n"

	assert.Equal(t, 2, importCSV(t, server.SignIn(server.Admin), "/staff/import", content).AddedCount)
}

func TestImportWelcomesOnlyNewStaff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	importCSV(t, server.SignIn(server.Admin), "/staff/import", staffCSV+server.Staff.Email+",Maya Rao-Iyer,noise\n")

	assert.Equal(t, 2, server.CountRows("river_job WHERE kind = 'welcome_mail'"))
}

func TestEachImportSendsOneLiveEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stream := server.OpenStream(server.Admin)

	importCSV(t, stream.Client, "/areas/import", areasCSV)
	importCSV(t, stream.Client, "/staff/import", staffCSV)

	assert.Equal(t, []apitest.StreamEvent{{Kind: events.KindArea}, {Kind: events.KindStaff}}, stream.ReadPublishedEvents())
}

func TestImportFileHasAtMost2MB(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.SignIn(server.Admin)
	content := areasCSV + strings.Repeat("\n", 2<<20-len(areasCSV))

	assert.Equal(t, http.StatusOK, sendCSV(admin, "/areas/import", content).Status)
	assert.Equal(t, http.StatusRequestEntityTooLarge, sendCSV(admin, "/areas/import", content+"\n").Status)
}

func TestImportLimitsEqualTheContract(t *testing.T) {
	t.Parallel()
	assert.Subset(t, apitest.LoadContract(t).Extensions["x-limits"], map[string]any{
		"importMaxBytes": float64(csvimport.MaxBytes),
		"importMaxRows":  float64(csvimport.MaxRows),
	})
}

func BenchmarkImport10000Rows(b *testing.B) {
	var content strings.Builder
	content.WriteString("name,floor,email,skills\n")
	for index := range csvimport.MaxRows {
		fmt.Fprintf(&content, "Name %d,%d,person%d@example.org,cleaning\n", index, index%10, index)
	}
	for _, resource := range []string{"areas", "staff"} {
		b.Run(resource, func(b *testing.B) {
			server := apitest.NewServer(b)
			for b.Loop() {
				importCSV(b, server.SignIn(server.CreateHospital("UTC").Admin), "/"+resource+"/import", content.String())
			}
		})
	}
}

package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
)

const spanishRecordRows = "accounts WHERE email = 'lena@riverside.example' AND locale = 'es'"

func TestNewStaffRecordHasTheAdminsLocale(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)
	client.Patch("/me", jsonObject{"locale": "es"})

	client.Post("/staff", buildStaffBody(jsonObject{"email": "lena@riverside.example"}))

	assert.Equal(t, 1, server.CountRows(spanishRecordRows))
}

func TestImportedStaffRecordHasTheAdminsLocale(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)
	client.Patch("/me", jsonObject{"locale": "es"})
	content := strings.NewReader("email,name\nlena@riverside.example,Lena\n")
	request := client.NewRequest(http.MethodPost, "/staff/import", content)
	request.Header.Set("Content-Type", "text/csv")

	client.Send(request)

	assert.Equal(t, 1, server.CountRows(spanishRecordRows))
}

package api_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

var unusualValues = []string{
	"\x00", "\xff", `'\:*&|!(%s`, "\u0301", strings.Repeat("\uFDFA", 100),
	"-1", "99999999999999999999", "0000-01-01", uuid.Nil.String(),
}

func TestNoParameterOfAGetRouteCausesAServerError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateIssue(domain.Report{})
	client := server.SignIn(server.Admin)

	for pattern, pathItem := range apitest.LoadContract(t).Paths.Map() {
		if pathItem.Get == nil {
			continue
		}
		for _, parameter := range slices.Concat(pathItem.Parameters, pathItem.Get.Parameters) {
			for _, value := range unusualValues {
				target := formatTarget(pattern, parameter.Value, value)
				assert.Less(t, client.Get(target).Status, http.StatusInternalServerError, target)
			}
		}
	}
}

func formatTarget(pattern string, parameter *openapi3.Parameter, value string) string {
	if parameter.In == openapi3.ParameterInPath {
		return strings.ReplaceAll(pattern, "{"+parameter.Name+"}", url.PathEscape(value))
	}
	return strings.ReplaceAll(pattern, "{id}", uuid.NewString()) + "?" + parameter.Name + "=" + url.QueryEscape(value)
}

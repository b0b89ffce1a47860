package api

import (
	"os"
	"regexp"
	"strconv"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
)

const contractPath = "../../openapi.yaml"

func TestEveryErrorCodeHasItsDocumentedStatus(t *testing.T) {
	source, err := os.ReadFile(contractPath)
	require.NoError(t, err)

	expected := map[domain.ErrorCode]int{}
	for _, match := range regexp.MustCompile(`- (\w+) # (\d{3})`).FindAllStringSubmatch(string(source), -1) {
		expected[domain.ErrorCode(match[1])], err = strconv.Atoi(match[2])
		require.NoError(t, err)
	}

	assert.Equal(t, expected, statusByErrorCode)
}

func TestQueryLimitsMatchTheContract(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromFile(contractPath)
	require.NoError(t, err)
	limit := document.Components.Parameters["PageLimit"].Value.Schema.Value
	search := document.Components.Parameters["SearchFilter"].Value.Schema.Value

	assert.Equal(t, integerRange{int(*limit.Min), int(*limit.Max), int(limit.Default.(float64))}, pageLimitRange)
	assert.Equal(t, maxSearchLength, int(*search.MaxLength))
}

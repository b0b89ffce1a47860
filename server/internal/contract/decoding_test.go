package contract_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func decodeAreaName(encodedName string) (string, error) {
	request, err := contract.DecodeRequest[contract.AreaRequest]([]byte(`{"name": "` + encodedName + `"}`))
	return request.Name, err
}

func getFieldReasons(t *testing.T, err error) map[string]string {
	t.Helper()
	var domainError *domain.Error
	require.ErrorAs(t, err, &domainError)
	require.Equal(t, domain.CodeValidationFailed, domainError.Code)
	return domainError.Fields
}

func TestTextIsTrimmedBeforeValidation(t *testing.T) {
	expected := strings.Repeat("a", 60)

	actual, err := decodeAreaName(`\ufeff \t` + expected + `\u00a0\n`)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestLengthCountsCodePoints(t *testing.T) {
	for _, character := range []string{"ñ", "क", "😀", `\ud83d\uDE00`} {
		_, err := decodeAreaName(strings.Repeat(character, 60))
		assert.NoError(t, err, character)

		_, err = decodeAreaName(strings.Repeat(character, 61))
		assert.Equal(t, map[string]string{"name": "must have at most 60 characters"}, getFieldReasons(t, err))
	}
}

func TestTextThatCannotBeStoredIsRefused(t *testing.T) {
	for _, encodedName := range []string{`a\u0000`, "a\xff", `a\ud83d`, `a\uDE00`, `\ude00\ud83d`, `\ud83d\u0041`} {
		_, err := decodeAreaName(encodedName)

		assert.Equal(t, map[string]string{"name": contract.InvalidTextReason}, getFieldReasons(t, err), encodedName)
	}
}

func TestEscapedBackslashDoesNotStartAnEscape(t *testing.T) {
	actual, err := decodeAreaName(`\\u0000`)

	require.NoError(t, err)
	assert.Equal(t, `\u0000`, actual)
}

func TestNullClearsOnlyNullableFields(t *testing.T) {
	actual, err := contract.DecodeRequest[contract.AreaPatch]([]byte(`{"floor": null, "name": null}`))

	require.NoError(t, err)
	assert.Equal(t, contract.AreaPatch{Floor: new("")}, actual)
}

func TestEveryRefusedFieldHasItsOwnReason(t *testing.T) {
	body := `{"updateId": "7", "expectedVersion": 1.5, "note": " ", "mediaIds": [7]}`

	_, err := contract.DecodeRequest[contract.TransitionRequest]([]byte(body))

	assert.Equal(t, map[string]string{
		"updateId":        "must be a UUID",
		"action":          "is required",
		"expectedVersion": "must be an integer",
		"note":            "must not be empty",
		"mediaIds":        "must be an array in which each item is a UUID",
	}, getFieldReasons(t, err))
}

func TestBodyMustBeOneJSONObject(t *testing.T) {
	for _, body := range []string{"", "null", "[]", `"text"`, `{"name": `, `{} {}`} {
		_, err := contract.DecodeRequest[contract.AreaPatch]([]byte(body))

		assert.True(t, domain.HasErrorCode(err, domain.CodeMalformedRequest), "body %q gave %v", body, err)
	}
}

package csvimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/csvimport"
	"wardwell/server/internal/domain"
)

func encodeUTF16(t *testing.T, text string, order unicode.Endianness, policy unicode.BOMPolicy) string {
	t.Helper()
	encoded, err := unicode.UTF16(order, policy).NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func requireFileError(t *testing.T, content string, expectedCode domain.ErrorCode) *domain.Error {
	t.Helper()
	_, err := csvimport.ReadAreas([]byte(content))
	var refusal *domain.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, expectedCode, refusal.Code)
	return refusal
}

func TestFileAsSpreadsheetsSaveItGivesTheCleanResult(t *testing.T) {
	const clean = "name,floor\nCafé east,2\nLobby,\n"
	for name, content := range map[string]string{
		"byte order mark":      "\uFEFF" + clean,
		"UTF-16 little-endian": encodeUTF16(t, clean, unicode.LittleEndian, unicode.UseBOM),
		"UTF-16 big-endian":    encodeUTF16(t, clean, unicode.BigEndian, unicode.UseBOM),
		"CRLF":                 strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":                   strings.ReplaceAll(clean, "\n", "\r"),
		"semicolons":           strings.ReplaceAll(clean, ",", ";"),
		"tabs":                 "floor\tname\n2\tCafé east\n\tLobby\n",
		"delimiter line":       "sep=;\nname;floor\nCafé east;2\nLobby;\n",
		"every cell quoted":    `"name";"floor"` + "\n" + `"Café east";"2"` + "\n" + `"Lobby";""`,
		"order and case":       "FLOOR,Area Name\n2,Café east\n,Lobby\n",
		"annotated headings":   "Name*;Floor (number, optional)\nCafé east;2\nLobby;\n",
		"Spanish headings":     "Nombre,Planta\nCafé east,2\nLobby,\n",
		"Hindi headings":       "नाम,मंज़िल\nCafé east,2\nLobby,\n",
		"padding":              " name , floor \n \"Café\u00A0 east\", 2 \nLobby\u00A0,\n",
		"invisible characters": "name,floor\n\u202ACafé east\u202C,2\nLobby\u200B,\n\x1A",
		"decomposed accent":    "name,floor\nCafe\u0301 east,2\nLobby,\n",
		"wrapped cell":         "name,floor\n\"Café\neast\",2\nLobby,\n",
		"empty rows":           "\n,\nname,floor\n\nCafé east,2\n , \nLobby,\n,\n",
		"empty columns":        ",name,,floor,\n,Café east,,2,\n,Lobby,,,\n",
		"short row":            "name,floor\nCafé east,2\nLobby",
		"title":                "The \"East\" wing; areas, 2 floors\n\n" + clean,
		"heading as a title":   "Area,\n" + clean,
		"repeated header":      "name,floor\nCafé east,2\nname,floor\nLobby,\n",
		"rules":                "```\nname,floor\n----,----\nCafé east,2\nLobby,\n```\n",
		"remark on its own":    "name,floor,notes\nCafé east,2,\n,,Check these\nLobby,,\n",
	} {
		t.Run(name, func(t *testing.T) {
			plan := planAreas(t, content)

			require.NoError(t, plan.CheckRows())
			assert.Equal(t, []areaValues{{"Café east", "2"}, {"Lobby", ""}}, listAreaValues(plan.Added))
		})
	}
}

func TestSingleColumnKeepsCommasAndSemicolons(t *testing.T) {
	plan := planAreas(t, "name\nCafé, east\n\"Lift; north\"\n")

	assert.Equal(t, []areaValues{{"Café, east", ""}, {"Lift; north", ""}}, listAreaValues(plan.Added))
}

func TestTrailingDelimiterIsNotPartOfASingleColumn(t *testing.T) {
	assert.Equal(t, []areaValues{{"Lobby", ""}}, listAreaValues(planAreas(t, "name;\nLobby;\n").Added))
}

func TestRowsAreNumberedAsInASpreadsheet(t *testing.T) {
	rows := planAreas(t, "Title\n\nname,floor\n\"Main\nhall\",1\n\nLobby,1\n").Result.Rows

	assert.Equal(t, []int{4, 6}, []int{rows[0].RowNumber, rows[1].RowNumber})
}

func TestUnknownHeadingsAreReported(t *testing.T) {
	result := planAreas(t, "Code,name,Active\n7,Lobby,no\n").Result

	assert.Equal(t, []string{"Code", "Active"}, result.IgnoredColumns)
}

func TestRowWithAnUnquotedDelimiterIsRefused(t *testing.T) {
	result := planAreas(t, "name,floor\nCafé, east side,2\n").Result

	assert.Equal(t, contract.ImportRowErrorCodeExtraCells, requireLastRowError(t, result).Code)
}

func TestFileThatIsNotUnicodeTextIsRefused(t *testing.T) {
	for name, content := range map[string]string{
		"Windows-1252":                  "name\nCaf\xE9\n",
		"Windows-1252 after a mark":     "\uFEFFname\nCaf\xE9\n",
		"UTF-16 without a mark":         encodeUTF16(t, "name\nLobby\n", unicode.LittleEndian, unicode.IgnoreBOM),
		"workbook":                      "PK\x03\x04\x14\x00\x06\x00[Content_Types].xml",
		"workbook in the binary format": "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, requireFileError(t, content, domain.CodeCSVNotUnicode).Message, "CSV UTF-8")
		})
	}
}

func TestMissingHeaderNamesTheColumn(t *testing.T) {
	for _, content := range []string{"", "Lobby,1\n", "floor\n1\n"} {
		assert.Contains(t, requireFileError(t, content, domain.CodeCSVHeaderMissing).Fields, "name")
	}
}

func TestTwoHeadingsForOneColumnAreRefused(t *testing.T) {
	refusal := requireFileError(t, "Area,Name\nEast wing,Lobby\n", domain.CodeCSVMalformed)

	assert.Equal(t, "row 1: two headings name the column name", refusal.Message)
}

func TestUnclosedQuoteNamesItsRow(t *testing.T) {
	refusal := requireFileError(t, "name\n\"Main\nhall\"\n\"Lobby\nCafé\n", domain.CodeCSVMalformed)

	assert.Equal(t, map[string]string{"rowNumber": "3"}, refusal.Fields)
}

func TestFileHasAtMost10000Rows(t *testing.T) {
	content := "name\n" + strings.Repeat("Lobby\n\n", 10_000)

	assert.Len(t, planAreas(t, content).Result.Rows, 10_000)
	assert.Contains(t, requireFileError(t, content+"Lobby", domain.CodeCSVTooManyRows).Message, "10000")
}

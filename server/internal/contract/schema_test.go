package contract_test

import (
	"cmp"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

var requestTypes = []reflect.Type{
	reflect.TypeFor[contract.AccountPatch](),
	reflect.TypeFor[contract.AcknowledgeRequest](),
	reflect.TypeFor[contract.AreaPatch](),
	reflect.TypeFor[contract.AreaRequest](),
	reflect.TypeFor[contract.IssuePatch](),
	reflect.TypeFor[contract.IssueRequest](),
	reflect.TypeFor[contract.SessionRequest](),
	reflect.TypeFor[contract.StaffPatch](),
	reflect.TypeFor[contract.StaffRequest](),
	reflect.TypeFor[contract.TransitionRequest](),
}

func TestValidatorTagsMatchEveryRequestSchema(t *testing.T) {
	for _, schema := range listRequestSchemas(apitest.LoadContract(t)) {
		typeIndex := slices.IndexFunc(requestTypes, func(requestType reflect.Type) bool {
			return schema.Ref == "#/components/schemas/"+requestType.Name()
		})
		require.NotEqual(t, -1, typeIndex, "requestTypes lacks %s", schema.Ref)
		require.Len(t, schema.Value.Properties, requestTypes[typeIndex].NumField(), schema.Ref)

		for field := range requestTypes[typeIndex].Fields() {
			name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
			property := schema.Value.Properties[name].Value
			expectedTag := formatValidatorTag(property, slices.Contains(schema.Value.Required, name))
			assert.Equal(t, expectedTag, field.Tag.Get("validate"), "%s.%s", schema.Ref, name)
			assert.Equal(t, property.Nullable, field.Tag.Get("nullable") == "true", "%s.%s", schema.Ref, name)
		}
	}
}

func TestDomainConstantsMatchTheContract(t *testing.T) {
	schemas := apitest.LoadContract(t).Components.Schemas

	assert.Equal(t, fmt.Sprint(schemas["Category"].Value.Enum), fmt.Sprint(domain.Categories))
	assert.Equal(t, fmt.Sprint(schemas["Status"].Value.Enum), fmt.Sprint(domain.Statuses))
	assert.Equal(t, schemas["IssueRequest"].Value.Properties["qrToken"].Value.Pattern, domain.QRTokenPattern.String())
	assert.Equal(t, domain.MaxResolvedCount, int(*schemas["IssueCounts"].Value.Properties["resolved"].Value.Max))
}

func listRequestSchemas(document *openapi3.T) []*openapi3.SchemaRef {
	var schemas []*openapi3.SchemaRef
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if operation.RequestBody == nil {
				continue
			}
			if content := operation.RequestBody.Value.Content.Get("application/json"); content != nil {
				schemas = append(schemas, content.Schema)
			}
		}
	}
	return schemas
}

func formatValidatorTag(schema *openapi3.Schema, isRequired bool) string {
	rules := formatValidatorRules(schema)
	switch {
	case isRequired:
		return "required" + rules
	case rules != "":
		return "omitnil" + rules
	default:
		return ""
	}
}

// formatValidatorRules returns the schema's constraints, each preceded by a comma.
func formatValidatorRules(schema *openapi3.Schema) (rules string) {
	if minimum := max(schema.MinLength, schema.MinItems); minimum > 0 {
		rules += fmt.Sprintf(",min=%d", minimum)
	}
	if maximum := cmp.Or(schema.MaxLength, schema.MaxItems); maximum != nil {
		rules += fmt.Sprintf(",max=%d", *maximum)
	}
	if schema.Min != nil {
		rules += fmt.Sprintf(",min=%v", *schema.Min)
	}
	if schema.Max != nil {
		rules += fmt.Sprintf(",max=%v", *schema.Max)
	}
	if schema.Format == "email" {
		rules += ",email"
	}
	if schema.Pattern != "" {
		rules += ",qr_token"
	}
	if len(schema.Enum) > 0 {
		rules += ",oneof=" + strings.Trim(fmt.Sprint(schema.Enum), "[]")
	}
	if schema.Items != nil && formatValidatorRules(schema.Items.Value) != "" {
		rules += ",dive" + formatValidatorRules(schema.Items.Value)
	}
	return rules
}

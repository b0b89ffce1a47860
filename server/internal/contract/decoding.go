package contract

import (
	"encoding/json"
	"reflect"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// DecodeRequest parses body as the request struct T, trims its text and validates it. It decodes
// each field separately, so that every refusal names its field. Unknown fields are ignored.
func DecodeRequest[T any](body []byte) (T, error) {
	var request T
	var members map[string]json.RawMessage
	if err := json.Unmarshal(body, &members); err != nil || members == nil {
		return request, domain.NewError(domain.CodeMalformedRequest, "the request body must be a JSON object")
	}

	reasons := map[string]string{}
	for field, value := range reflect.ValueOf(&request).Elem().Fields() {
		name := getJSONName(field)
		encoded, isPresent := members[name]
		if !isPresent {
			continue
		}
		if !isValidJSONText(encoded) {
			reasons[name] = InvalidTextReason
		} else if err := decodeField(encoded, field, value); err != nil {
			reasons[name] = "must be " + describeType(field.Type)
		}
	}
	for _, violation := range ValidateRequest(&request) {
		if _, isRefused := reasons[violation.Field]; !isRefused {
			reasons[violation.Field] = violation.Reason
		}
	}
	return request, domain.NewValidationError(reasons)
}

func decodeField(encoded json.RawMessage, field reflect.StructField, value reflect.Value) error {
	if string(encoded) == "null" && field.Tag.Get("nullable") == "true" {
		encoded = json.RawMessage(`""`)
	}
	if err := json.Unmarshal(encoded, value.Addr().Interface()); err != nil {
		return err
	}
	if text := reflect.Indirect(value); text.Kind() == reflect.String {
		text.SetString(TrimText(text.String()))
	}
	return nil
}

func describeType(fieldType reflect.Type) string {
	if fieldType == reflect.TypeFor[uuid.UUID]() {
		return "a UUID"
	}
	switch fieldType.Kind() {
	case reflect.Pointer:
		return describeType(fieldType.Elem())
	case reflect.Slice:
		return "an array in which each item is " + describeType(fieldType.Elem())
	case reflect.Bool:
		return "true or false"
	case reflect.Int:
		return "an integer"
	default:
		return "a string"
	}
}

// Package contract holds the request and response types of openapi.yaml, and decodes and validates
// requests.
package contract

//go:generate go tool oapi-codegen -config codegen.yaml ../../openapi.yaml

import (
	"errors"
	"fmt"
	"reflect"
	"strconv"
	"strings"

	"github.com/go-playground/validator/v10"

	"wardwell/server/internal/domain"
)

// Violation is one field's breach of its schema.
type Violation struct {
	// Field is the JSON name.
	Field string
	// Rule is the validator tag: required, min, max, email, oneof or qr_token.
	Rule string
	// Limit is the parameter of a min or max rule.
	Limit int
	// Reason continues the field's name, as in "is required".
	Reason string
}

var requestValidator = newValidator()

func newValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(getJSONName)
	err := instance.RegisterValidation("qr_token", func(field validator.FieldLevel) bool {
		return domain.QRTokenPattern.MatchString(field.Field().String())
	})
	if err != nil {
		panic(err)
	}
	return instance
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

// ValidateRequest returns the violations in request. It panics unless request is a struct or a
// pointer to one.
func ValidateRequest(request any) []Violation {
	err := requestValidator.Struct(request)
	if err == nil {
		return nil
	}
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		panic(err)
	}
	violations := make([]Violation, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		// An item of an array, such as skills[1], is reported under the array's name.
		field, _, _ := strings.Cut(fieldError.Field(), "[")
		limit, _ := strconv.Atoi(fieldError.Param())
		violations[index] = Violation{Field: field, Rule: fieldError.Tag(), Limit: limit, Reason: formatReason(fieldError)}
	}
	return violations
}

func formatReason(fieldError validator.FieldError) string {
	unit := "characters"
	if fieldError.Kind() == reflect.Slice {
		unit = "items"
	}
	switch rule, parameter := fieldError.Tag(), fieldError.Param(); {
	case rule == "required":
		return "is required"
	case rule == "min" && parameter == "1":
		return "must not be empty"
	case rule == "min":
		return fmt.Sprintf("must have at least %s %s", parameter, unit)
	case rule == "max":
		return fmt.Sprintf("must have at most %s %s", parameter, unit)
	case rule == "oneof":
		return "must be one of: " + strings.ReplaceAll(parameter, " ", ", ")
	case rule == "email":
		return "must be an e-mail address"
	case rule == "qr_token":
		return "must match " + domain.QRTokenPattern.String()
	default:
		return "violates the rule " + rule
	}
}

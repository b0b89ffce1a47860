package domain

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
)

// ErrorCode identifies the reason for a refusal. Clients map it to their own text.
type ErrorCode string

// The error codes of openapi.yaml.
const (
	CodeMalformedRequest        ErrorCode = "malformed_request"
	CodeInvalidGrant            ErrorCode = "invalid_grant"
	CodeUnauthenticated         ErrorCode = "unauthenticated"
	CodeAccountDeactivated      ErrorCode = "account_deactivated"
	CodeForbidden               ErrorCode = "forbidden"
	CodeNotFound                ErrorCode = "not_found"
	CodeAreaNotFound            ErrorCode = "area_not_found"
	CodeMethodNotAllowed        ErrorCode = "method_not_allowed"
	CodeRequestTimeout          ErrorCode = "request_timeout"
	CodeIllegalTransition       ErrorCode = "illegal_transition"
	CodeVersionConflict         ErrorCode = "version_conflict"
	CodeHospitalMismatch        ErrorCode = "hospital_mismatch"
	CodeLastAdmin               ErrorCode = "last_admin"
	CodeDuplicateArea           ErrorCode = "duplicate_area"
	CodeDuplicateEmail          ErrorCode = "duplicate_email"
	CodeIDConflict              ErrorCode = "id_conflict"
	CodeMediaRemoved            ErrorCode = "media_removed"
	CodePayloadTooLarge         ErrorCode = "payload_too_large"
	CodeImageTooLarge           ErrorCode = "image_too_large"
	CodeVideoTooLarge           ErrorCode = "video_too_large"
	CodeUnsupportedMediaType    ErrorCode = "unsupported_media_type"
	CodeCSVNotUnicode           ErrorCode = "csv_not_unicode"
	CodeValidationFailed        ErrorCode = "validation_failed"
	CodeAssigneeNotEligible     ErrorCode = "assignee_not_eligible"
	CodeMediaNotFound           ErrorCode = "media_not_found"
	CodeImageDimensionsExceeded ErrorCode = "image_dimensions_exceeded"
	CodeVideoTooLong            ErrorCode = "video_too_long"
	CodeVideoUnreadable         ErrorCode = "video_unreadable"
	CodeCSVHeaderMissing        ErrorCode = "csv_header_missing"
	CodeCSVMalformed            ErrorCode = "csv_malformed"
	CodeCSVTooManyRows          ErrorCode = "csv_too_many_rows"
	CodeImportRefused           ErrorCode = "import_refused"
	CodeRateLimited             ErrorCode = "rate_limited"
	CodeInternalError           ErrorCode = "internal_error"
	CodeServiceUnavailable      ErrorCode = "service_unavailable"
	CodeStorageFull             ErrorCode = "storage_full"
)

// Error is a refusal that is safe to send to the client.
type Error struct {
	Code    ErrorCode
	Message string
	// Fields holds the reason for each refused field, by its JSON name.
	Fields map[string]string
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// ErrOutOfScope is returned both for a missing resource and for one that the caller may not see,
// so that a response does not reveal which ids exist.
var ErrOutOfScope = NewError(CodeForbidden, "the resource does not exist or is outside the caller's scope")

// NewError returns an Error with a formatted message.
func NewError(code ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewFieldError returns an Error for one field. The reason continues the field's name, as in
// "is required".
func NewFieldError(code ErrorCode, field, reason string) *Error {
	return &Error{Code: code, Message: field + " " + reason, Fields: map[string]string{field: reason}}
}

// NewValidationError returns a validation_failed Error for the reasons by field name, or nil if
// there are none.
func NewValidationError(reasons map[string]string) error {
	if len(reasons) == 0 {
		return nil
	}
	messages := make([]string, 0, len(reasons))
	for _, field := range slices.Sorted(maps.Keys(reasons)) {
		messages = append(messages, field+" "+reasons[field])
	}
	return &Error{Code: CodeValidationFailed, Message: strings.Join(messages, "; "), Fields: reasons}
}

// HasErrorCode reports whether err is or wraps an Error with the code.
func HasErrorCode(err error, code ErrorCode) bool {
	domainError, ok := errors.AsType[*Error](err)
	return ok && domainError.Code == code
}

// Package apperror defines the one error type whose message is shown to users.
package apperror

import (
	"errors"
	"net/http"

	"github.com/google/uuid"
)

// Code is the machine-readable kind of an Error.
type Code string

// The codes of the API contract.
const (
	CodeValidation         Code = "validation"
	CodeTooLarge           Code = "too_large"
	CodeUnauthorized       Code = "unauthorized"
	CodeInvalidCredentials Code = "invalid_credentials" //nolint:gosec // An error code, not a credential.
	CodeSessionRevoked     Code = "session_revoked"
	CodeNoOrganisation     Code = "no_organisation"
	CodeInactive           Code = "inactive"
	CodeForbidden          Code = "forbidden"
	CodeNotFound           Code = "not_found"
	CodeConflict           Code = "conflict"
	CodeRateLimited        Code = "rate_limited"
	CodeUnavailable        Code = "unavailable"
	CodeInternal           Code = "internal"
)

var statusByCode = map[Code]int{
	CodeValidation:         http.StatusUnprocessableEntity,
	CodeTooLarge:           http.StatusRequestEntityTooLarge,
	CodeUnauthorized:       http.StatusUnauthorized,
	CodeInvalidCredentials: http.StatusUnauthorized,
	CodeSessionRevoked:     http.StatusUnauthorized,
	CodeNoOrganisation:     http.StatusForbidden,
	CodeInactive:           http.StatusForbidden,
	CodeForbidden:          http.StatusForbidden,
	CodeNotFound:           http.StatusNotFound,
	CodeConflict:           http.StatusConflict,
	CodeRateLimited:        http.StatusTooManyRequests,
	CodeUnavailable:        http.StatusServiceUnavailable,
	CodeInternal:           http.StatusInternalServerError,
}

// Errors that several packages return.
var (
	ErrUnauthorized   = New(CodeUnauthorized, "Your session has expired. Sign in again.")
	ErrSessionRevoked = New(CodeSessionRevoked, "You were signed out of this device. Sign in again.")
	ErrInactive       = New(CodeInactive, "Your account has been deactivated. Ask your administrator.")
	ErrInternal       = New(CodeInternal, "Something went wrong on the server. Try again.")
)

// Error is a refusal. It marshals to the API's error body.
type Error struct {
	Code              Code       `json:"code"`
	Message           string     `json:"message"`
	Field             string     `json:"field,omitempty"`
	ExistingInvoiceID *uuid.UUID `json:"existingInvoiceId,omitempty"`
}

func (e *Error) Error() string { return e.Message }

// HTTPStatus returns the response status for the error's code.
func (e *Error) HTTPStatus() int { return statusByCode[e.Code] }

// New returns an Error with the given code.
func New(code Code, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewValidation refuses the value of field, which is its JSON name.
func NewValidation(field, message string) *Error {
	return &Error{Code: CodeValidation, Message: message, Field: field}
}

// NewNotFound reports a record that is missing or hidden from the caller. recordName is a noun such as "job".
func NewNotFound(recordName string) *Error {
	return New(CodeNotFound, "That "+recordName+" doesn't exist or isn't available to you.")
}

// NewForbidden refuses an action that the caller's role does not allow.
func NewForbidden(message string) *Error { return New(CodeForbidden, message) }

// NewConflict refuses an action that the record's current state does not allow.
func NewConflict(message string) *Error { return New(CodeConflict, message) }

// As returns the Error in err's chain, if there is one.
func As(err error) (*Error, bool) { return errors.AsType[*Error](err) }

// HasCode reports whether err's chain holds an Error with the given code.
func HasCode(err error, code Code) bool {
	appError, ok := As(err)
	return ok && appError.Code == code
}

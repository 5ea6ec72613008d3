package httpapi

import (
	"context"
	"errors"
	"net/http"

	"tallyvan/internal/apperror"
	"tallyvan/internal/contract"
	"tallyvan/internal/middleware"
	"tallyvan/internal/openapi"
)

// errInterrupted is a 503, because the app retries a 5xx and asks the user to review a 4xx.
var errInterrupted = apperror.New(apperror.CodeUnavailable, "The request was interrupted. Try again.")

// writeError sends a refusal as it is. Any other error is logged, and its text never reaches the caller.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError, isRefusal := apperror.As(err)
	switch {
	case isRefusal:
	case errors.Is(r.Context().Err(), context.Canceled):
		appError = errInterrupted
	default:
		principal := getPrincipal(r.Context())
		s.Logger.ErrorContext(r.Context(), "request failed",
			"route", r.Pattern, "org_id", principal.OrgID, "member_id", principal.MemberID, "error", err)
		appError = apperror.ErrInternal
	}
	middleware.WriteError(w, appError)
}

func (s *Server) writeDecodeError(w http.ResponseWriter, r *http.Request, err error) {
	if isMultipart(s.routes[r.Pattern]) {
		s.writeError(w, r, apperror.NewValidation("", "The upload must be sent as multipart/form-data."))
		return
	}
	s.writeError(w, r, contract.DescribeDecodeError(err))
}

func (s *Server) writeParameterError(w http.ResponseWriter, r *http.Request, err error) {
	name := ""
	if formatError, ok := errors.AsType[*openapi.InvalidParamFormatError](err); ok {
		name = formatError.ParamName
	} else if requiredError, ok := errors.AsType[*openapi.RequiredParamError](err); ok {
		name = requiredError.ParamName
	}
	s.writeError(w, r, contract.NewParameterError(name))
}

// describeReadError words a failure to read the request body.
func describeReadError(err error, tooLargeMessage string) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.New(apperror.CodeTooLarge, tooLargeMessage)
	}
	return errInterrupted
}

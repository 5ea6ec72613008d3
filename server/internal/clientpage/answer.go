package clientpage

import (
	"net/http"
	"strconv"
	"strings"

	"github.com/oapi-codegen/nullable"

	"tallyvan/internal/apperror"
	"tallyvan/internal/contract"
	"tallyvan/internal/database"
	"tallyvan/internal/estimate"
	"tallyvan/internal/openapi"
	"tallyvan/internal/webpage"
)

const maxFormBytes = 16 << 10

var errUnreadableForm = apperror.NewValidation("", "Your answer couldn't be read. Try again.")

func (s *server) answerEstimate(w http.ResponseWriter, r *http.Request, found target) error {
	if !found.IsEstimate {
		return errNotFound
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)
	answer, err := parseAnswer(r)
	if err == nil {
		err = s.db.WriteAsSystem(r.Context(), found.OrgID, func(tx *database.Tx) error {
			return estimate.Answer(r.Context(), tx, found.ID, answer)
		})
	}
	if refusal, isRefused := apperror.As(err); isRefused {
		form := webpage.Form{Values: r.PostForm, ErrorField: refusal.Field, ErrorMessage: refusal.Message}
		return s.renderPage(w, r, found, refusal.HTTPStatus(), form)
	}
	if err == nil {
		http.Redirect(w, r, getPagePath(r), http.StatusSeeOther) //nolint:gosec // A local path, whose token matched tokenPattern.
	}
	return err
}

func parseAnswer(r *http.Request) (openapi.EstimateUpdate, error) {
	status := openapi.EstimateUpdateStatus(r.PostFormValue("status"))
	answer := openapi.EstimateUpdate{Status: &status}
	if status == estimate.StatusDeclined {
		return answer, nil
	}
	totalCents, err := strconv.ParseInt(r.PostFormValue("totalCents"), 10, 64)
	if err != nil || status != estimate.StatusApproved {
		return answer, errUnreadableForm
	}
	answer.SignedTotalCents = &totalCents
	// ToValidUTF8 is needed because validation sees the value only after JSON encoding has repaired it.
	answer.SignerName = nullable.NewNullableWithValue(strings.ToValidUTF8(r.PostFormValue("signerName"), "\uFFFD"))
	return answer, contract.Validate(answer)
}

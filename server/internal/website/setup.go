package website

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"

	"tallyvan/internal/account"
	"tallyvan/internal/database"
	"tallyvan/internal/organisation"
	"tallyvan/internal/webpage"
)

// LogSetupLink logs a new set-up link, unless an organisation exists.
func LogSetupLink(ctx context.Context, db *database.DB, publicURL string, logger *slog.Logger) error {
	link, err := account.CreateSetupLink(ctx, db, publicURL)
	if err != nil {
		return fmt.Errorf("create set-up link: %w", err)
	}
	if link != "" {
		logger.WarnContext(ctx, "no organisation exists: open the set-up link within 24 hours to create one", "url", link)
	}
	return nil
}

func (s *server) showSetup(r *request) error {
	ctx := r.Context()
	var data struct {
		Timezones []webpage.Option
		// CurrenciesJSON makes the script prefill the region from the browser, which only the first view may do.
		CurrenciesJSON string
	}
	if r.Method == http.MethodGet {
		r.form.Values = url.Values{"country": {"US"}, "currency": {"USD"}, "timezone": {"America/New_York"}}
		data.CurrenciesJSON = getCurrenciesJSON()
	}
	err := s.DB.RunAcrossOrganisations(ctx, func(tx *database.Tx) (err error) {
		if err := account.ValidateSetupToken(ctx, tx, r.PathValue("token")); err != nil {
			return err
		}
		data.Timezones, err = listTimezoneOptions(ctx, tx, r.form.Get("timezone"))
		return err
	})
	if err != nil {
		return err
	}
	return r.render("setup.html", "Set up your business", data)
}

func (s *server) completeSetup(r *request) error {
	principal, err := account.CompleteSetup(r.Context(), s.DB, r.PathValue("token"), account.SetupInput{
		Organisation: organisation.Input{
			Name: r.form.Get("businessName"), Country: r.form.Get("country"),
			Currency: r.form.Get("currency"), Timezone: r.form.Get("timezone"),
		},
		OwnerName: r.form.Get("name"), Email: r.form.Get("email"), Password: r.form.Get("password"),
	})
	if err != nil {
		return err
	}
	return s.startSession(r, principal, "/?notice=business-created")
}

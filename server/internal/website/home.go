package website

import (
	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

type setupStep struct {
	Path, Icon, Title, Description string
	IsDone                         bool
}

func (s *server) showHome(r *request) error {
	data := struct {
		ServerURL string
		Steps     []setupStep
	}{ServerURL: s.Config.PublicURL}
	if r.session.IsManager() {
		err := s.read(r, func(tx *database.Tx) error {
			overview, err := tx.GetBusinessOverview(r.Context())
			data.Steps = listSetupSteps(r.session.Organisation, overview)
			return err
		})
		if err != nil {
			return err
		}
	}
	return r.render("home.html", "Hello, "+r.session.Member.Name, data)
}

func listSetupSteps(business queries.Organisation, overview queries.GetBusinessOverviewRow) []setupStep {
	details := setupStep{
		"/business", "storefront-outline", "Add your business details", "Address, logo, tax rate and payment terms for your invoices.",
		business.Address != nil || business.Phone != nil,
	}
	clients := setupStep{
		"/imports", "tray-arrow-up", "Import your clients", "From your old system, your contacts or a spreadsheet.",
		overview.ClientCount > 0,
	}
	team := setupStep{"/team", "account-plus", "Invite your team", "Everyone gets their own sign-in.", overview.MemberCount > 1}
	if clients.IsDone {
		clients.Description = "You have " + formatCount(overview.ClientCount, "client") + "."
	}
	if team.IsDone {
		team.Description = "You have " + formatCount(overview.MemberCount, "active member") + "."
	}
	return []setupStep{details, clients, team}
}

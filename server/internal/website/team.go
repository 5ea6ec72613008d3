package website

import (
	"cmp"

	"tallyvan/internal/account"
	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

// linkData is the data of the page that shows a link once.
type linkData struct{ Instructions, URL string }

func (s *server) showTeam(r *request) error {
	data := struct {
		Members          []queries.Member
		Invitations      []queries.ListInvitationsRow
		IsMailConfigured bool
	}{IsMailConfigured: s.Config.SMTP.IsConfigured()}
	err := s.read(r, func(tx *database.Tx) (err error) {
		if data.Members, err = tx.ListTeamMembers(r.Context()); err != nil {
			return err
		}
		data.Invitations, err = tx.ListInvitations(r.Context(), tx.Now)
		return err
	})
	if err != nil {
		return err
	}
	r.form.Set("role", cmp.Or(r.form.Get("role"), database.RoleTechnician))
	return r.render("team.html", "Team", data)
}

func (s *server) inviteMember(r *request) error {
	input := account.InvitationInput{Name: r.form.Get("name"), Email: r.form.Get("email"), Role: r.form.Get("role")}
	isSentByMail := r.form.Get("delivery") == "mail" && s.Config.SMTP.IsConfigured()
	var link string
	err := s.write(r, func(tx *database.Tx) (err error) {
		if link, err = account.CreateInvitation(r.Context(), tx, s.Config.PublicURL, input); err != nil || !isSentByMail {
			return err
		}
		return account.SendInvitation(r.Context(), tx, r.session.Session, input, link)
	})
	if err != nil || isSentByMail {
		return r.redirectUnless(err, "/team?notice=invited")
	}
	return r.render("link.html", "Invitation link", linkData{
		"Send this link to " + input.Name + ". It lets them choose a password, and works once, for 7 days.", link,
	})
}

func (s *server) cancelInvitation(r *request) error {
	err := s.write(r, func(tx *database.Tx) error { return account.CancelInvitation(r.Context(), tx, r.getID()) })
	return r.redirectUnless(err, "/team?notice=invitation-canceled")
}

func (s *server) showInvitation(r *request) error {
	row, err := account.GetInvitation(r.Context(), s.DB, r.PathValue("token"))
	if err != nil {
		return err
	}
	r.form.Set("name", cmp.Or(r.form.Get("name"), row.Invitation.Name))
	return r.render("accept-invitation.html", "Join "+row.OrganisationName, row.Invitation)
}

func (s *server) acceptInvitation(r *request) error {
	principal, err := account.AcceptInvitation(r.Context(), s.DB, r.PathValue("token"), r.form.Get("name"), r.form.Get("password"))
	if err != nil {
		return err
	}
	return s.startSession(r, principal, "/?notice=joined")
}

package website

import (
	"tallyvan/internal/account"
	"tallyvan/internal/contract"
	"tallyvan/internal/database"
	"tallyvan/internal/openapi"
	"tallyvan/internal/organisation"
	"tallyvan/internal/queries"
)

type memberData struct {
	Member     queries.Member
	FutureJobs []queries.ListFutureJobsOfMemberRow
}

func (s *server) readMemberData(r *request) (data memberData, err error) {
	err = s.read(r, func(tx *database.Tx) (err error) {
		if data.Member, err = tx.GetMember(r.Context(), r.getID()); err != nil {
			return database.WrapLookupError(err, "member")
		}
		data.FutureJobs, err = tx.ListFutureJobsOfMember(r.Context(), queries.ListFutureJobsOfMemberParams{MemberID: r.getID(), Now: tx.Now})
		return err
	})
	return data, err
}

func (s *server) showMember(r *request) error {
	data, err := s.readMemberData(r)
	if err != nil {
		return err
	}
	if !r.form.Has("role") {
		r.form.Set("role", data.Member.Role)
		r.form.SetChecked("tapToPayEligible", data.Member.TapToPayEligible)
	}
	return r.render("member.html", data.Member.Name, data)
}

func (s *server) showDeactivation(r *request) error {
	data, err := s.readMemberData(r)
	if err != nil {
		return err
	}
	return r.render("deactivate.html", "Deactivate "+data.Member.Name+"?", data)
}

func (s *server) updateMember(r *request) error {
	return s.saveMember(r, "saved", openapi.MemberUpdate{
		Role: new(openapi.MemberRole(r.form.Get("role"))), TapToPayEligible: new(r.form.IsChecked("tapToPayEligible")),
	})
}

func (s *server) deactivateMember(r *request) error {
	return s.saveMember(r, "", openapi.MemberUpdate{Active: new(false)})
}

func (s *server) reactivateMember(r *request) error {
	return s.saveMember(r, "reactivated", openapi.MemberUpdate{Active: new(true)})
}

func (s *server) saveMember(r *request, notice string, update openapi.MemberUpdate) error {
	if err := contract.Validate(update); err != nil {
		return err
	}
	err := s.write(r, func(tx *database.Tx) error { return organisation.UpdateMember(r.Context(), tx, r.getID(), update) })
	return r.redirectUnless(err, getMemberPath(r, notice))
}

func (s *server) signOutMember(r *request) error {
	err := s.write(r, func(tx *database.Tx) error { return organisation.SignOutDevices(r.Context(), tx, r.getID()) })
	return r.redirectUnless(err, getMemberPath(r, "signed-out"))
}

func getMemberPath(r *request, notice string) string {
	return "/team/members/" + r.getID().String() + "?notice=" + notice
}

func (s *server) createResetLink(r *request) error {
	var data linkData
	err := s.write(r, func(tx *database.Tx) error {
		member, err := tx.GetMember(r.Context(), r.getID())
		if err != nil {
			return database.WrapLookupError(err, "member")
		}
		data.Instructions = "Send this link only to " + member.Name + ": whoever opens it can choose their password. " +
			"It works once, for 24 hours."
		data.URL, err = account.CreateResetLink(r.Context(), tx, s.Config.PublicURL, member)
		return err
	})
	if err != nil {
		return err
	}
	return r.render("link.html", "Password reset link", data)
}

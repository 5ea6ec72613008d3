package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tallyvan/internal/database"
	"tallyvan/internal/openapi"
	"tallyvan/internal/organisation"
)

// GetOrganisation implements GET /organisation.
func (s *Server) GetOrganisation(ctx context.Context, _ openapi.GetOrganisationRequestObject) (openapi.GetOrganisationResponseObject, error) {
	document, err := s.readDocument(ctx, organisation.Record, getPrincipal(ctx).OrgID)
	return openapi.GetOrganisation200JSONResponse(document), err
}

// UpdateOrganisation implements PATCH /organisation.
func (s *Server) UpdateOrganisation(ctx context.Context, request openapi.UpdateOrganisationRequestObject) (openapi.UpdateOrganisationResponseObject, error) {
	document, err := s.writeDocument(ctx, organisation.Record, func(tx *database.Tx) (uuid.UUID, error) {
		return tx.OrgID, organisation.Update(ctx, tx, *request.Body)
	})
	return openapi.UpdateOrganisation200JSONResponse(document), err
}

// ListMembers implements GET /members.
func (s *Server) ListMembers(ctx context.Context, _ openapi.ListMembersRequestObject) (openapi.ListMembersResponseObject, error) {
	var page openapi.ListMembers200JSONResponse
	err := s.DB.Read(ctx, getPrincipal(ctx), func(tx *database.Tx) (err error) {
		page.Items, err = organisation.ListMembers(ctx, tx)
		return err
	})
	return page, err
}

// UpdateMember implements PATCH /members/{id}.
func (s *Server) UpdateMember(ctx context.Context, request openapi.UpdateMemberRequestObject) (openapi.UpdateMemberResponseObject, error) {
	document, err := s.writeDocument(ctx, organisation.MemberRecord, func(tx *database.Tx) (uuid.UUID, error) {
		return request.ID, organisation.UpdateMember(ctx, tx, request.ID, *request.Body)
	})
	return openapi.UpdateMember200JSONResponse(document), err
}

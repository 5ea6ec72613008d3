package httpapi

import (
	"net/http"
	"strconv"

	"tallyvan/internal/jsondocument"
	"tallyvan/internal/openapi"
)

// pageResponse replaces the generated responses that hold many documents, which encoding/json would parse again.
type pageResponse map[string]any

func newSyncResponse(page openapi.SyncPage) pageResponse {
	response := pageResponse{
		"cursor": page.Cursor, "hasMore": page.HasMore, "requiresFullSync": page.RequiresFullSync, "services": page.Services,
		"organisation": page.Organisation, "members": page.Members, "clients": page.Clients, "jobs": page.Jobs,
		"invoices": page.Invoices, "estimates": page.Estimates, "priceBookItems": page.PriceBookItems,
		"unappliedPayments": page.UnappliedPayments, "tombstones": page.Tombstones,
	}
	if page.TotalCount != nil {
		response["totalCount"] = page.TotalCount
	}
	return response
}

func (p pageResponse) VisitGetSyncPageResponse(w http.ResponseWriter) error   { return p.write(w) }
func (p pageResponse) VisitListClientsResponse(w http.ResponseWriter) error   { return p.write(w) }
func (p pageResponse) VisitListEstimatesResponse(w http.ResponseWriter) error { return p.write(w) }
func (p pageResponse) VisitListInvoicesResponse(w http.ResponseWriter) error  { return p.write(w) }
func (p pageResponse) VisitListJobsResponse(w http.ResponseWriter) error      { return p.write(w) }

func (p pageResponse) write(w http.ResponseWriter) error {
	body, err := jsondocument.EncodeObject(p)
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	_, err = w.Write(body)
	return err
}

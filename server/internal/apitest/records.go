package apitest

import (
	"net/http"
	"net/url"

	"github.com/google/uuid"
)

// JobRecords holds the ids of a job and of the records that are visible through it.
type JobRecords struct {
	ClientID, JobID, InvoiceID, EstimateID string
}

// CreateJobRecords creates a client, a job for assignee, a draft invoice of 110.00 and a draft estimate.
func (s *Server) CreateJobRecords(assignee *Client) JobRecords {
	s.t.Helper()
	clientID := s.Organisation.CreateClient()
	records := JobRecords{
		ClientID: clientID.String(), JobID: s.Organisation.CreateJob(clientID, assignee.Member).String(), EstimateID: uuid.NewString(),
	}
	lines := []Object{{"description": "Labour", "quantity": 1, "unitPriceCents": 11000}}
	records.InvoiceID = s.Owner.Post("/invoices", Object{"clientId": clientID, "jobId": records.JobID, "lineItems": lines}).
		Expect(http.StatusCreated).GetID()
	s.Owner.ExpectApplied(s.BuildInsert("estimates", Object{"id": records.EstimateID, "clientId": clientID, "jobId": records.JobID}))
	return records
}

// Sync returns one page of GET /sync. An empty since starts a full sync.
func (c *Client) Sync(since string) Object {
	c.server.t.Helper()
	if since == "" {
		return c.Get("/sync").Expect(http.StatusOK)
	}
	return c.Get("/sync?since=" + url.QueryEscape(since)).Expect(http.StatusOK)
}

// GetSyncCursor returns the cursor of a full sync that fits on one page.
func (c *Client) GetSyncCursor() string {
	c.server.t.Helper()
	return c.Sync("").GetString("cursor")
}

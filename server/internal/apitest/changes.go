package apitest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// BuildInsert returns an insert change that was made now.
func (s *Server) BuildInsert(table string, payload Object) Object {
	return buildChange(table, "insert", payload, s.DB.Now())
}

// BuildDelete returns a delete change that was made now.
func (s *Server) BuildDelete(table string, id any) Object {
	return buildChange(table, "delete", Object{"id": id}, s.DB.Now())
}

// BuildUpdate returns an update change that was made now.
func (s *Server) BuildUpdate(table string, id any, changedFields, previousValues Object) Object {
	return BuildUpdateAt(s.DB.Now(), table, id, changedFields, previousValues)
}

// BuildUpdateAt returns an update change that was made at updatedAt. previousValues may be nil.
func BuildUpdateAt(updatedAt time.Time, table string, id any, changedFields, previousValues Object) Object {
	if previousValues == nil {
		previousValues = Object{}
	}
	payload := map[string]any{"id": id, "updatedAt": updatedAt, "changedFields": changedFields, "previousValues": previousValues}
	return buildChange(table, "update", payload, updatedAt)
}

func buildChange(table, op string, payload map[string]any, createdAt time.Time) Object {
	return Object{"id": uuid.NewString(), "table": table, "op": op, "payload": payload, "createdAt": createdAt}
}

// SendChanges posts one batch from a device whose clock is right, and returns the results.
func (c *Client) SendChanges(changes ...Object) []Object {
	c.server.t.Helper()
	return c.SendChangesAt(c.server.DB.Now(), changes...)
}

// SendChangesAt posts one batch from a device whose clock shows sentAt, and returns the results.
func (c *Client) SendChangesAt(sentAt time.Time, changes ...Object) []Object {
	c.server.t.Helper()
	return c.Post("/changes", Object{"sentAt": sentAt, "changes": changes}).Expect(http.StatusOK).GetList("results")
}

// ExpectApplied sends one change, requires that it is applied, and returns its result.
func (c *Client) ExpectApplied(change Object) Object {
	c.server.t.Helper()
	result := c.SendChanges(change)[0]
	require.Equal(c.server.t, "applied", result["status"], "result: %v", result)
	return result
}

// ExpectRejected sends one change, requires that it is rejected with code, and returns the error.
func (c *Client) ExpectRejected(change Object, code string) Object {
	c.server.t.Helper()
	result := c.SendChanges(change)[0]
	require.Equal(c.server.t, code, result.GetObject("error").GetString("code"), "result: %v", result)
	return result.GetObject("error")
}

package apitest

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// The prefixes of the Socket.IO packets, inside their Engine.IO message.
const (
	openPacket         = "0"
	connectPacket      = "40"
	DisconnectPacket   = "41"
	eventPacket        = "42"
	ConnectErrorPacket = "44"
	ReadyPacket        = `42["ready"]`

	packetTimeout = 15 * time.Second
)

// Socket is a raw Socket.IO connection, because the library's own Go client is unreliable.
type Socket struct {
	connection *websocket.Conn
	server     *Server
}

// StartRealtime forwards notifications to sockets until the test ends, and returns once the server is listening.
func (s *Server) StartRealtime() {
	s.t.Helper()
	probe := s.Owner.ConnectSocket()
	ctx, cancel := context.WithCancel(context.Background())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		s.App.Realtime.Run(ctx)
	}()
	s.t.Cleanup(func() {
		cancel()
		<-stopped
	})
	probe.ExpectPacket(ReadyPacket)
}

// DialSocket sends the handshake with the client's token and reads no answer.
func (c *Client) DialSocket() *Socket {
	t := c.server.t
	t.Helper()
	socketURL := "ws" + strings.TrimPrefix(c.server.URL, "http") + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })

	socket := &Socket{connection: connection, server: c.server}
	socket.ExpectPacket(openPacket)
	require.NoError(t, connection.WriteMessage(websocket.TextMessage, fmt.Appendf(nil, `%s{"token":%q}`, connectPacket, c.getToken())))
	return socket
}

// ConnectSocket returns a socket that has joined its member's room.
func (c *Client) ConnectSocket() *Socket {
	c.server.t.Helper()
	socket := c.DialSocket()
	socket.ExpectPacket(connectPacket)
	socket.ExpectPacket(ReadyPacket)
	return socket
}

// ExpectPacket requires that the next packet starts with prefix, and returns the rest of it.
func (s *Socket) ExpectPacket(prefix string) string {
	t := s.server.t
	t.Helper()
	require.NoError(t, s.connection.SetReadDeadline(time.Now().Add(packetTimeout)))
	_, packet, err := s.connection.ReadMessage()
	require.NoError(t, err, "waiting for a packet with prefix %s", prefix)
	content, hasPrefix := strings.CutPrefix(string(packet), prefix)
	require.True(t, hasPrefix, "packet %s lacks prefix %s", packet, prefix)
	return content
}

// ExpectRecordChanged requires that the next packet is a record:changed event, and returns its payload.
func (s *Socket) ExpectRecordChanged() Object {
	s.server.t.Helper()
	var payload Object
	content := strings.TrimSuffix(s.ExpectPacket(eventPacket+`["record:changed",`), "]")
	require.NoError(s.server.t, json.Unmarshal([]byte(content), &payload))
	return payload
}

// ReadChangesUntil returns "table:id" for each record:changed event before the first one for sentinelTable.
// Events keep their order, so a sentinel proves that an event was not sent without waiting for a timeout.
func (s *Socket) ReadChangesUntil(sentinelTable string) []string {
	s.server.t.Helper()
	records := []string{}
	for {
		event := s.ExpectRecordChanged()
		if event["table"] == sentinelTable {
			return records
		}
		records = append(records, event.GetString("table")+":"+event.GetID())
	}
}

// Package realtime serves Socket.IO and forwards PostgreSQL notifications to the sockets of the members they name.
package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/engine/v3"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"tallyvan/internal/apperror"
	"tallyvan/internal/auth"
	"tallyvan/internal/database"
)

const (
	// The app syncs on this event, so it is sent whenever an earlier record:changed may have been missed.
	readyEvent         = "ready"
	recordChangedEvent = "record:changed"
	maxMessageBytes    = 4096
	handshakeTimeout   = 10 * time.Second
	// Closing the transport at once would usually drop the DISCONNECT packet.
	transportCloseDelay = time.Second
)

// Server is the Socket.IO endpoint of one instance.
type Server struct {
	sockets *socket.Server
	db      *database.DB
	auth    *auth.Service
	logger  *slog.Logger
}

// NewServer returns a Server that emits nothing until Run is called.
func NewServer(db *database.DB, authService *auth.Service, logger *slog.Logger) *Server {
	options := socket.DefaultServerOptions() // Deflate stays off, because it bypasses the size limit.
	options.SetTransports(types.NewSet(engine.WebSocket))
	options.SetMaxHttpBufferSize(maxMessageBytes)
	options.SetConnectTimeout(handshakeTimeout)
	options.SetPingInterval(20 * time.Second)
	options.SetPingTimeout(25 * time.Second) // The library reports false timeouts unless this exceeds the interval.

	server := &Server{sockets: socket.NewServer(nil, options), db: db, auth: authService, logger: logger}
	server.sockets.Use(server.authenticate)
	_ = server.sockets.On("connection", func(arguments ...any) { server.registerSocket(arguments[0].(*socket.Socket)) })
	return server
}

// NewHandler returns the handler to mount at /socket.io/. Its http.ResponseWriter must support Hijack.
func (s *Server) NewHandler() http.Handler { return s.sockets.ServeHandler(nil) }

// CountSockets returns the number of connected sockets.
func (s *Server) CountSockets() int { return s.sockets.Sockets().Sockets().Len() }

// Run forwards notifications until ctx ends, then closes every socket.
func (s *Server) Run(ctx context.Context) {
	s.db.Listen(ctx, func() { s.sockets.Emit(readyEvent) }, s.forwardNotification)
	s.sockets.Close(nil)
}

func (s *Server) authenticate(client *socket.Socket, next func(*socket.ExtendedError)) {
	token, _ := client.Handshake().Auth["token"].(string)
	accessToken, err := s.verifyToken(token)
	if err != nil {
		appError, isRefusal := apperror.As(err)
		if !isRefusal {
			s.logger.Error("socket authentication failed", "error", err)
			appError = apperror.ErrInternal
		}
		next(socket.NewExtendedError(string(appError.Code), map[string]any{"code": appError.Code, "message": appError.Message}))
		return
	}
	client.SetData(accessToken)
	next(nil)
}

func (s *Server) verifyToken(token string) (auth.AccessToken, error) {
	accessToken, err := s.auth.VerifyAccessToken(token)
	if err != nil {
		return accessToken, err
	}
	ctx, cancel := context.WithTimeout(context.Background(), handshakeTimeout)
	defer cancel()
	// Opening a transaction refuses an inactive member and a revoked token.
	return accessToken, s.db.Read(ctx, accessToken.Principal, func(*database.Tx) error { return nil })
}

// registerSocket joins the member's room and disconnects the socket when its token expires.
func (s *Server) registerSocket(client *socket.Socket) {
	accessToken := client.Data().(auth.AccessToken)
	ctx, cancel := context.WithTimeout(context.Background(), accessToken.ExpiresAt.Sub(s.db.Now()))
	context.AfterFunc(ctx, func() {
		client.Disconnect(false)
		time.AfterFunc(transportCloseDelay, func() { client.Conn().Close(true) })
	})
	_ = client.On("disconnect", func(...any) { cancel() })
	if !client.Connected() || client.Conn().ReadyState() != "open" {
		cancel() // A socket that closed during the handshake emits no disconnect event.
		return
	}
	client.Join(getRoom(accessToken.Principal.MemberID))
	_ = client.Emit(readyEvent)
}

func (s *Server) forwardNotification(notification database.Notification) {
	if notification.Disconnect {
		s.disconnectMembers(notification.MemberIDs)
		return
	}
	if len(notification.MemberIDs) == 0 {
		return // To() without a room addresses every socket of every organisation.
	}
	rooms := make([]socket.Room, len(notification.MemberIDs))
	for index, memberID := range notification.MemberIDs {
		rooms[index] = getRoom(memberID)
	}
	for _, record := range notification.Records {
		if err := s.sockets.To(rooms...).Emit(recordChangedEvent, record); err != nil {
			s.logger.Warn("emit failed", "table", record.Table, "record_id", record.ID, "error", err)
		}
	}
}

// disconnectMembers scans every socket, because a concurrent leave can lose a room join.
func (s *Server) disconnectMembers(memberIDs []uuid.UUID) {
	for _, client := range s.sockets.Sockets().Sockets().Values() {
		if slices.Contains(memberIDs, client.Data().(auth.AccessToken).Principal.MemberID) {
			client.Disconnect(false)
		}
	}
}

func getRoom(memberID uuid.UUID) socket.Room { return socket.Room(memberID.String()) }

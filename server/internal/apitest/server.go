// Package apitest runs the real server for a test and calls it with a client that validates every response
// against the contract.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/app"
	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
)

// Server is a running instance with one fixture organisation and a client for each of its members.
type Server struct {
	URL          string
	App          *app.App
	Config       config.Config
	DB           *database.DB
	Clock        *dbtest.Clock
	Organisation *dbtest.Organisation
	Owner        *Client
	Admin        *Client
	Technician   *Client
	Anonymous    *Client

	t testing.TB
}

// Options changes the server that Start runs.
type Options struct {
	// DB defaults to the package's shared database.
	DB *database.DB
	// Environment adds configuration variables.
	Environment map[string]string
}

// Start runs a server until the test ends. Realtime and background tasks stay off until they are started.
func Start(t testing.TB, optionalOptions ...Options) *Server {
	t.Helper()
	var options Options
	if len(optionalOptions) > 0 {
		options = optionalOptions[0]
	}
	if options.DB == nil {
		options.DB = dbtest.GetSharedDB(t)
	}
	httpServer := httptest.NewUnstartedServer(nil)
	server := &Server{URL: "http://" + httpServer.Listener.Addr().String(), Clock: &dbtest.Clock{}, t: t}
	server.DB = options.DB.WithClock(server.Clock.Now)

	environment := map[string]string{
		"DATABASE_URL":     server.DB.Pool().Config().ConnString(),
		"JWT_SECRET":       "a test secret of at least 32 bytes",
		"PUBLIC_URL":       server.URL,
		"UPLOAD_DIRECTORY": t.TempDir(),
	}
	maps.Copy(environment, options.Environment)
	var err error
	server.Config, err = config.Load(environment)
	require.NoError(t, err)
	server.App, err = app.New(server.Config, server.DB, slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})))
	require.NoError(t, err)
	httpServer.Config.Handler = server.App.Handler
	httpServer.Start()
	t.Cleanup(httpServer.Close)

	server.Organisation = dbtest.CreateOrganisation(t, server.DB)
	server.Owner = server.NewClient(server.Organisation.Owner)
	server.Admin = server.NewClient(server.Organisation.Admin)
	server.Technician = server.NewClient(server.Organisation.Technician)
	server.Anonymous = server.NewClientWithToken("")
	return server
}

// NewClient returns a client that signs a new access token for each request, so that it survives Clock.Advance.
func (s *Server) NewClient(member dbtest.Member) *Client {
	return &Client{Member: member, server: s, getToken: func() string {
		token, err := s.App.Auth.SignAccessToken(member.Principal)
		require.NoError(s.t, err)
		return token
	}}
}

// NewClientWithToken returns a client that always sends accessToken, or none if it is empty.
func (s *Server) NewClientWithToken(accessToken string) *Client {
	return &Client{server: s, getToken: func() string { return accessToken }}
}

// AddMember returns the client of a new member of the fixture organisation.
func (s *Server) AddMember(role string) *Client {
	return s.NewClient(s.Organisation.CreateMember(role))
}

// StartWorker runs background tasks until the test ends. The server needs dbtest.CreateIsolatedDB,
// or it would take the tasks of other tests.
func (s *Server) StartWorker() {
	require.NoError(s.t, s.App.Worker.Start(context.Background()))
	s.t.Cleanup(func() { require.NoError(s.t, s.App.Worker.StopAndCancel(context.Background())) })
}

// Package mailtest runs an SMTP server on loopback for tests.
package mailtest

import (
	"crypto/tls"
	"io"
	"net"
	"slices"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/config"
)

// RejectedRecipient is the address that the server answers with 550.
const RejectedRecipient = "unknown@example.com"

var loopbackAddress = net.IPv4(127, 0, 0, 1)

// Server keeps the messages that it receives, across Stop and Start.
type Server struct {
	listener *outageListener
	security Security
	mutex    sync.Mutex
	messages []Message
}

// outageListener drops every connection while isStopped. It keeps its port, which a parallel test could otherwise take.
type outageListener struct {
	*net.TCPListener
	isStopped atomic.Bool
}

func (l *outageListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.TCPListener.Accept()
		if err != nil || !l.isStopped.Load() {
			return connection, err
		}
		_ = connection.Close()
	}
}

// NewServer starts a server with neither TLS nor a login, which runs until the test ends.
func NewServer(t testing.TB) *Server { return NewSecureServer(t, Security{TLS: "none"}) }

// NewSecureServer is NewServer with the demands of security.
func NewSecureServer(t testing.TB, security Security) *Server {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: loopbackAddress})
	require.NoError(t, err)
	server := &Server{listener: &outageListener{TCPListener: listener}, security: security}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil }))
	tlsConfig := &tls.Config{Certificates: []tls.Certificate{security.Certificate}}
	var smtpListener net.Listener = server.listener
	switch security.TLS {
	case "starttls":
		smtpServer.TLSConfig = tlsConfig
	case "implicit":
		smtpListener = tls.NewListener(smtpListener, tlsConfig)
	default:
		smtpServer.AllowInsecureAuth = true
	}
	go func() { _ = smtpServer.Serve(smtpListener) }()
	t.Cleanup(func() {
		_ = smtpServer.Close()
		// Serve may not have registered the listener yet.
		_ = listener.Close()
	})
	return server
}

// Stop begins an outage.
func (s *Server) Stop() { s.listener.isStopped.Store(true) }

// Start ends an outage.
func (s *Server) Start() { s.listener.isStopped.Store(false) }

// GetConfig returns the settings that reach this server.
func (s *Server) GetConfig() config.SMTP {
	address := s.listener.Addr().(*net.TCPAddr)
	settings := config.SMTP{Host: address.IP.String(), Port: address.Port, From: "Tallyvan <mail@tallyvan.test>", TLS: s.security.TLS}
	if s.security.Mechanism != "" {
		settings.Username, settings.Password = username, password
	}
	return settings
}

// GetEnvironment returns the settings of a server without a login as environment variables.
func (s *Server) GetEnvironment() map[string]string {
	settings := s.GetConfig()
	return map[string]string{"SMTP_HOST": settings.Host, "SMTP_PORT": strconv.Itoa(settings.Port), "SMTP_FROM": settings.From, "SMTP_TLS": settings.TLS}
}

// ListMessages returns the messages received for recipient, oldest first.
func (s *Server) ListMessages(recipient string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.messages), func(message Message) bool {
		return !slices.Contains(message.Recipients, recipient)
	})
}

// WaitForMessage returns the first message for recipient.
func (s *Server) WaitForMessage(t testing.TB, recipient string) Message {
	t.Helper()
	require.Eventually(t, func() bool { return len(s.ListMessages(recipient)) > 0 }, time.Minute, 10*time.Millisecond)
	return s.ListMessages(recipient)[0]
}

type session struct {
	server          *Server
	recipients      []string
	isAuthenticated bool
}

func (s *session) Reset()        { s.recipients = nil }
func (s *session) Logout() error { return nil }

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.server.security.Mechanism != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := decodeMessage(s.recipients, content)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	return nil
}

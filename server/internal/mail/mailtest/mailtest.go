// Package mailtest runs an SMTP server on loopback for tests.
package mailtest

import (
	"encoding/base64"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"slices"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	tallyvanmail "tallyvan/internal/mail"
)

// RejectedRecipient is the address that the server answers with 550.
const RejectedRecipient = "unknown@example.com"

// Message is a received mail, decoded.
type Message struct {
	Recipients []string
	Header     mail.Header
	Subject    string
	Text       string
	// Attachments maps a file name to its content.
	Attachments map[string][]byte
}

// Server keeps the messages that it receives, across Stop and Start.
type Server struct {
	listener *outageListener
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

// NewServer starts a server that runs until the test ends.
func NewServer(t testing.TB) *Server {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	server := &Server{listener: &outageListener{TCPListener: listener}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil }))
	go func() { _ = smtpServer.Serve(server.listener) }()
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
func (s *Server) GetConfig() tallyvanmail.Config {
	address := s.listener.Addr().(*net.TCPAddr)
	return tallyvanmail.Config{Host: address.IP.String(), Port: address.Port, From: "Tallyvan <mail@tallyvan.test>", TLS: "none"}
}

// GetEnvironment returns GetConfig as environment variables.
func (s *Server) GetEnvironment() map[string]string {
	config := s.GetConfig()
	return map[string]string{"SMTP_HOST": config.Host, "SMTP_PORT": strconv.Itoa(config.Port), "SMTP_FROM": config.From, "SMTP_TLS": config.TLS}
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
	server     *Server
	recipients []string
}

func (s *session) Reset()                               { s.recipients = nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(content io.Reader) error {
	parsed, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	message := Message{Recipients: s.recipients, Header: parsed.Header, Attachments: map[string][]byte{}}
	if message.Subject, err = new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject")); err != nil {
		return err
	}
	if err := decodeBody(&message, parsed.Body); err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	return nil
}

func decodeBody(message *Message, body io.Reader) error {
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	if err != nil {
		return err
	}
	if parameters["boundary"] == "" {
		return decodeText(message, body)
	}
	parts := multipart.NewReader(body, parameters["boundary"])
	for {
		part, err := parts.NextRawPart()
		switch {
		case errors.Is(err, io.EOF):
			return nil
		case err != nil:
		case part.FileName() == "":
			err = decodeText(message, part)
		default:
			message.Attachments[part.FileName()], err = io.ReadAll(base64.NewDecoder(base64.StdEncoding, part))
		}
		if err != nil {
			return err
		}
	}
}

func decodeText(message *Message, body io.Reader) error {
	text, err := io.ReadAll(quotedprintable.NewReader(body))
	message.Text = strings.ReplaceAll(string(text), "\r\n", "\n")
	return err
}

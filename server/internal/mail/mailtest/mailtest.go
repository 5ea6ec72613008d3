// Package mailtest runs an SMTP server on loopback for tests.
package mailtest

import (
	"encoding/base64"
	"io"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"slices"
	"strings"
	"sync"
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
	address  *net.TCPAddr
	server   *smtp.Server
	listener net.Listener
	mutex    sync.Mutex
	messages []Message
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	server := &Server{address: &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)}}
	server.Start(t)
	t.Cleanup(server.Stop)
	return server
}

// Start listens again on the same port after Stop.
func (s *Server) Start(t testing.TB) {
	listener, err := net.ListenTCP("tcp", s.address)
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: s}, nil }))
	s.address, s.server, s.listener = listener.Addr().(*net.TCPAddr), server, listener
	go func() { _ = server.Serve(listener) }()
}

// Stop closes the port.
func (s *Server) Stop() {
	_ = s.server.Close()
	// Serve may not have registered the listener yet.
	_ = s.listener.Close()
}

// GetConfig returns the settings that reach this server.
func (s *Server) GetConfig() tallyvanmail.Config {
	return tallyvanmail.Config{Host: s.address.IP.String(), Port: s.address.Port, From: "Tallyvan <mail@tallyvan.test>", TLS: "none"}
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
		case err == io.EOF:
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

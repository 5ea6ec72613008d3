package mailtest

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"net"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	username = "office@tallyvan.test"
	password = "pässword of the test server" //nolint:gosec // Accepted only by this test server.
)

// Security is what a server demands before it accepts a message.
type Security struct {
	// TLS takes the values of SMTP_TLS.
	TLS         string
	Certificate tls.Certificate
	// Mechanism is "PLAIN", "LOGIN", or empty for no login.
	Mechanism string
}

// CreateCertificate returns a new self-signed certificate for 127.0.0.1.
func CreateCertificate(t testing.TB) tls.Certificate {
	publicKey, privateKey, err := ed25519.GenerateKey(rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{IPAddresses: []net.IP{loopbackAddress}, NotAfter: time.Now().AddDate(0, 0, 1)}
	encoded, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	require.NoError(t, err)
	leaf, err := x509.ParseCertificate(encoded)
	require.NoError(t, err)
	return tls.Certificate{Certificate: [][]byte{encoded}, PrivateKey: privateKey, Leaf: leaf}
}

func (s *session) AuthMechanisms() []string {
	if s.server.security.Mechanism == "" {
		return nil
	}
	return []string{s.server.security.Mechanism}
}

func (s *session) Auth(mechanism string) (sasl.Server, error) {
	if mechanism == sasl.Login {
		return &loginExchange{session: s}, nil
	}
	return sasl.NewPlainServer(func(_, username, password string) error { return s.verifyCredentials(username, password) }), nil
}

func (s *session) verifyCredentials(givenUsername, givenPassword string) error {
	if givenUsername != username || givenPassword != password {
		return smtp.ErrAuthFailed
	}
	s.isAuthenticated = true
	return nil
}

// loginExchange is the server side of AUTH LOGIN, which Microsoft 365 requires and go-sasl lacks.
type loginExchange struct {
	session  *session
	username string
}

func (exchange *loginExchange) Next(response []byte) (challenge []byte, isDone bool, err error) {
	switch {
	case response == nil:
		return []byte("Username:"), false, nil
	case exchange.username == "":
		exchange.username = string(response)
		return []byte("Password:"), false, nil
	default:
		return nil, true, exchange.session.verifyCredentials(exchange.username, string(response))
	}
}

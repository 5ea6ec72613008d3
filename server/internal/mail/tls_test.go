// The sender verifies certificates against the system's roots. This setting lets trustCertificate replace them.
//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/mail"
	"tallyvan/internal/mail/mailtest"
)

var tlsModes = []string{"starttls", "implicit"}

var (
	trustedCertificate tls.Certificate
	trustOnce          sync.Once
)

// trustCertificate returns the one certificate that this process trusts.
func trustCertificate(t *testing.T) tls.Certificate {
	trustOnce.Do(func() {
		trustedCertificate = mailtest.CreateCertificate(t)
		roots := x509.NewCertPool()
		roots.AddCert(trustedCertificate.Leaf)
		x509.SetFallbackRoots(roots)
	})
	return trustedCertificate
}

func TestSenderLogsInOverTLSOnEveryConnection(t *testing.T) {
	for _, mode := range tlsModes {
		for _, mechanism := range []string{"PLAIN", "LOGIN"} {
			t.Run(mode+" "+mechanism, func(t *testing.T) {
				server := mailtest.NewSecureServer(t, mailtest.Security{TLS: mode, Certificate: trustCertificate(t), Mechanism: mechanism})
				sender, err := mail.NewSender(server.GetConfig())
				require.NoError(t, err)

				for range 2 {
					require.NoError(t, sender.Send(t.Context(), uuid.New(), mail.Message{To: recipient}))
				}

				assert.Len(t, server.ListMessages(recipient), 2)
			})
		}
	}
}

func TestWrongPasswordIsNotPermanent(t *testing.T) {
	config := mailtest.NewSecureServer(t, mailtest.Security{TLS: "starttls", Certificate: trustCertificate(t), Mechanism: "PLAIN"}).GetConfig()
	config.Password = "outdated"

	err := sendMessage(t, config, mail.Message{To: recipient})

	require.ErrorContains(t, err, "535")
	assert.NotErrorIs(t, err, mail.ErrRejected)
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	trustCertificate(t)
	for _, mode := range tlsModes {
		server := mailtest.NewSecureServer(t, mailtest.Security{TLS: mode, Certificate: mailtest.CreateCertificate(t), Mechanism: "PLAIN"})

		err := sendMessage(t, server.GetConfig(), mail.Message{To: recipient})

		assert.ErrorContains(t, err, "certificate signed by unknown authority", mode)
	}
}

func TestPasswordIsNotSentWithoutTLS(t *testing.T) {
	server := mailtest.NewSecureServer(t, mailtest.Security{TLS: "none", Mechanism: "PLAIN"})

	require.ErrorContains(t, sendMessage(t, server.GetConfig(), mail.Message{To: recipient}), "supported authentication mechanism")

	assert.Empty(t, server.ListMessages(recipient))
}

package mail_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/config"
	"tallyvan/internal/mail"
	"tallyvan/internal/mail/mailtest"
)

const recipient = "dana@example.com"

func sendMessage(t *testing.T, settings config.SMTP, message mail.Message) error {
	sender, err := mail.NewSender(settings)
	require.NoError(t, err)
	return sender.Send(t.Context(), uuid.Max, message)
}

func TestSendDeliversTextWithAStableMessageID(t *testing.T) {
	server := mailtest.NewServer(t)
	message := mail.Message{To: recipient, Subject: "Hóa đơn", Content: &mail.Content{Introduction: "Chào Hường"}}

	require.NoError(t, sendMessage(t, server.GetConfig(), message))

	received := server.WaitForMessage(t, recipient)
	assert.Equal(t, "Hóa đơn", received.Subject)
	assert.Contains(t, received.Text, "Chào Hường")
	assert.Equal(t, "<"+uuid.Max.String()+"@tallyvan.test>", received.Header.Get("Message-ID"))
}

func TestContentStaysTextInTheHTMLPart(t *testing.T) {
	server := mailtest.NewServer(t)
	content := mail.Content{Introduction: "Smith & <b>Sons</b>\nUnit 2"}

	require.NoError(t, sendMessage(t, server.GetConfig(), mail.Message{To: recipient, Content: &content}))

	received := server.WaitForMessage(t, recipient)
	assert.Equal(t, content.Introduction+"\n", received.Text)
	assert.Contains(t, received.HTML, "Smith &amp; &lt;b&gt;Sons&lt;/b&gt;<br>Unit 2")
}

func TestUserTextCannotAddHeaders(t *testing.T) {
	server := mailtest.NewServer(t)
	text := "Dana \"D\" <d@example.com>\r\nX-Added: yes"

	require.NoError(t, sendMessage(t, server.GetConfig(), mail.Message{To: recipient, ToName: text, FromName: text, Subject: text}))

	received := server.WaitForMessage(t, recipient)
	assert.Equal(t, []string{recipient}, received.Recipients)
	assert.Empty(t, received.Header.Get("X-Added"))
}

func TestInvalidOrRefusedRecipientIsPermanent(t *testing.T) {
	server := mailtest.NewServer(t)

	for _, address := range []string{mailtest.RejectedRecipient, "not an address"} {
		assert.ErrorIs(t, sendMessage(t, server.GetConfig(), mail.Message{To: address}), mail.ErrRejected, address)
	}
}

func TestUnreachableServerIsNotPermanent(t *testing.T) {
	server := mailtest.NewServer(t)
	server.Stop()

	err := sendMessage(t, server.GetConfig(), mail.Message{To: recipient})

	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRejected)
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	server := mailtest.NewServer(t)
	settings := server.GetConfig()
	settings.TLS = "starttls"

	assert.ErrorContains(t, sendMessage(t, settings, mail.Message{To: recipient}), "STARTTLS")
	assert.Empty(t, server.ListMessages(recipient))
}

func TestNewSenderNamesTheInvalidSetting(t *testing.T) {
	for expectedName, settings := range map[string]config.SMTP{
		"SMTP_FROM": {Host: "localhost", Port: 25, TLS: "none"},
		"SMTP_TLS":  {Host: "localhost", Port: 25, From: "mail@tallyvan.test", TLS: "yes"},
	} {
		_, err := mail.NewSender(settings)

		assert.ErrorContains(t, err, expectedName)
	}
}

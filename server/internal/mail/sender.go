// Package mail queues messages in the database and delivers them over SMTP.
package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"

	"tallyvan/internal/config"
	"tallyvan/internal/fields"
)

const smtpTimeout = 20 * time.Second

// ErrRejected means that sending the message again would fail again.
var ErrRejected = errors.New("message rejected permanently")

// Message is one mail to one recipient.
type Message struct {
	To     string
	ToName string
	// FromName replaces the display name of SMTP_FROM.
	FromName string
	ReplyTo  string
	Subject  string
	// Content is sent as plain text and as HTML.
	Content *Content
}

// Attachment is a PDF file.
type Attachment struct {
	FileName string
	Content  []byte
}

// Sender delivers messages. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   mail.Address
}

// NewSender validates settings. It does not connect.
func NewSender(settings config.SMTP) (*Sender, error) {
	from, err := mail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", settings.From, err)
	}
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.TLS {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "implicit":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_TLS must be starttls, implicit or none, got %q", settings.TLS)
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client for host %q and port %d: %w", settings.Host, settings.Port, err)
	}
	return &Sender{client: client, from: *from}, nil
}

// Send delivers message. id becomes the Message-ID, which lets a recipient's server drop a repeated delivery.
// The error wraps ErrRejected when a retry is pointless.
func (sender *Sender) Send(ctx context.Context, id uuid.UUID, message Message, attachments ...Attachment) error {
	encoded, err := sender.encodeMessage(id, message, attachments)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}
	err = sender.client.DialAndSendWithContext(ctx, encoded)
	// Resetting or closing the connection can fail after the server has accepted the message.
	if err == nil || encoded.IsDelivered() {
		return nil
	}
	if isPermanentRejection(err) {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}
	return fmt.Errorf("send message %s: %w", id, err)
}

// isPermanentRejection is true for a 5xx reply to the recipient or the content. A refused login or sender address is
// a configuration error, which the operator can correct before the retries end.
func isPermanentRejection(err error) bool {
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	return isSendError && sendError.ErrorCode() >= 500 &&
		(sendError.Reason == gomail.ErrSMTPRcptTo || sendError.Reason == gomail.ErrSMTPDataClose)
}

func (sender *Sender) encodeMessage(id uuid.UUID, message Message, attachments []Attachment) (*gomail.Msg, error) {
	recipient, err := mail.ParseAddress(message.To)
	if err != nil {
		return nil, fmt.Errorf("parse recipient address: %w", err)
	}
	recipient.Name = collapseWhitespace(message.ToName)
	from := sender.from
	if message.FromName != "" {
		from.Name = collapseWhitespace(message.FromName)
	}

	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	encoded.FromMailAddress(&from)
	encoded.ToMailAddress(recipient)
	if message.ReplyTo != "" {
		if err := encoded.ReplyTo(message.ReplyTo); err != nil {
			return nil, fmt.Errorf("parse reply address: %w", err)
		}
	}
	encoded.SetMessageIDWithValue(id.String() + from.Address[strings.LastIndex(from.Address, "@"):])
	encoded.Subject(collapseWhitespace(message.Subject))
	text, html, err := fields.GetOrZero(message.Content).render()
	if err != nil {
		return nil, err
	}
	encoded.SetBodyString(gomail.TypeTextPlain, text)
	encoded.AddAlternativeString(gomail.TypeTextHTML, html)
	for _, attachment := range attachments {
		encoded.AttachReadSeeker(attachment.FileName, bytes.NewReader(attachment.Content), gomail.WithFileContentType("application/pdf"))
	}
	return encoded, nil
}

// collapseWhitespace keeps a header value on one line.
func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

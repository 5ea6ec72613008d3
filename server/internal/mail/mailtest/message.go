package mailtest

import (
	"encoding/base64"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	"net/mail"
	"strings"
)

// Message is a received mail, decoded.
type Message struct {
	Recipients []string
	Header     mail.Header
	Subject    string
	Text       string
	HTML       string
	// Attachments maps a file name to its content.
	Attachments map[string][]byte
}

func decodeMessage(recipients []string, content io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(content)
	if err != nil {
		return Message{}, err
	}
	message := Message{Recipients: recipients, Header: parsed.Header, Attachments: map[string][]byte{}}
	if message.Subject, err = new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject")); err != nil {
		return Message{}, err
	}
	err = message.decodeBody(parsed.Header.Get("Content-Type"), parsed.Body)
	return message, err
}

func (message *Message) decodeBody(contentType string, body io.Reader) error {
	mediaType, parameters, err := mime.ParseMediaType(contentType)
	switch {
	case err != nil:
	case mediaType == "text/plain":
		message.Text, err = decodeText(body)
	case mediaType == "text/html":
		message.HTML, err = decodeText(body)
	default:
		err = message.decodeParts(multipart.NewReader(body, parameters["boundary"]))
	}
	return err
}

func (message *Message) decodeParts(parts *multipart.Reader) error {
	for {
		part, err := parts.NextRawPart()
		switch {
		case errors.Is(err, io.EOF):
			return nil
		case err != nil:
		case part.FileName() == "":
			err = message.decodeBody(part.Header.Get("Content-Type"), part)
		default:
			message.Attachments[part.FileName()], err = io.ReadAll(base64.NewDecoder(base64.StdEncoding, part))
		}
		if err != nil {
			return err
		}
	}
}

func decodeText(body io.Reader) (string, error) {
	text, err := io.ReadAll(quotedprintable.NewReader(body))
	return strings.ReplaceAll(string(text), "\r\n", "\n"), err
}

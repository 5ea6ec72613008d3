package mail

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	"text/template"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = template.Must(template.ParseFS(templateFiles, "templates/content.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.New("content.html").
			Funcs(htmltemplate.FuncMap{"splitLines": splitLines}).ParseFS(templateFiles, "templates/content.html"))
)

// Content is the body of a message, in display order. Every field is plain text, and an empty one is omitted.
type Content struct {
	// Heading is shown only in the HTML part; the plain-text part relies on the From header.
	Heading       string
	RecipientName string
	Introduction  string
	Details       []Field
	Link          *Link
	Sections      []Field
	Closing       string
	Signature     []string
}

// Field is a labelled value.
type Field struct {
	Label string
	Value string
}

// Link is the one action of a message.
type Link struct {
	Label string
	URL   string
}

// render returns the plain-text and HTML parts.
func (content Content) render() (text, html string, err error) {
	var textPart, htmlPart strings.Builder
	if err := textTemplate.Execute(&textPart, content); err != nil {
		return "", "", fmt.Errorf("render text part: %w", err)
	}
	if err := htmlTemplate.Execute(&htmlPart, content); err != nil {
		return "", "", fmt.Errorf("render HTML part: %w", err)
	}
	return strings.TrimSpace(textPart.String()) + "\n", htmlPart.String(), nil
}

func splitLines(text string) []string { return strings.Split(text, "\n") }

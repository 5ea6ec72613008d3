package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"slices"
	"time"
)

// SMTP holds the SMTP_* settings.
type SMTP struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
	// TLS is starttls, implicit or none.
	TLS string `env:"TLS" envDefault:"starttls"`
}

// IsConfigured reports whether mail can be sent.
func (s SMTP) IsConfigured() bool { return s.Host != "" }

func (s SMTP) validate() error {
	if !s.IsConfigured() {
		return nil
	}
	if !slices.Contains([]string{"starttls", "implicit", "none"}, s.TLS) {
		return fmt.Errorf("SMTP_TLS must be starttls, implicit or none, got %q", s.TLS)
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		return fmt.Errorf("SMTP_FROM must be an email address when SMTP_HOST is set, got %q", s.From)
	}
	return nil
}

// Assistant holds the ASSISTANT_* settings of the chat completions server.
type Assistant struct {
	BaseURL string `env:"BASE_URL"`
	Model   string `env:"MODEL"`
	APIKey  string `env:"API_KEY"`
}

// IsConfigured reports whether the assistant is available.
func (a Assistant) IsConfigured() bool { return a.BaseURL != "" }

func (a Assistant) validate() error {
	if !a.IsConfigured() {
		return nil
	}
	if a.Model == "" {
		return errors.New("ASSISTANT_MODEL is required when ASSISTANT_BASE_URL is set")
	}
	return validateURL("ASSISTANT_BASE_URL", a.BaseURL)
}

// CardGateway holds the CARD_GATEWAY_* settings.
type CardGateway struct {
	URL     string        `env:"URL"`
	APIKey  string        `env:"API_KEY"`
	Timeout time.Duration `env:"TIMEOUT" envDefault:"30s"`
}

// IsConfigured reports whether cards can be accepted.
func (g CardGateway) IsConfigured() bool { return g.URL != "" }

func (g CardGateway) validate() error {
	if !g.IsConfigured() {
		return nil
	}
	if g.Timeout <= 0 {
		return fmt.Errorf("CARD_GATEWAY_TIMEOUT must be positive, got %s", g.Timeout)
	}
	if parsed, err := url.Parse(g.URL); err == nil && parsed.Scheme == "http" && !isLoopbackHost(parsed.Hostname()) {
		return fmt.Errorf("CARD_GATEWAY_URL must use https unless its host is a loopback address, got %q", g.URL)
	}
	return validateURL("CARD_GATEWAY_URL", g.URL)
}

func isLoopbackHost(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

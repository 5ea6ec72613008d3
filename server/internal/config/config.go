// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minJWTSecretBytes = 32
	// River and one organisation's readers and writers must leave a connection for other organisations.
	minDatabaseConnections = 6
)

// Database holds the settings that every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// Config holds the settings of the serve command.
type Config struct {
	Database            Database
	JWTSecret           string        `env:"JWT_SECRET,notEmpty"`
	AccessTokenLifetime time.Duration `env:"ACCESS_TOKEN_LIFETIME" envDefault:"15m"`
	ListenAddress       string        `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	// MetricsListenAddress is empty when metrics are not served.
	MetricsListenAddress string `env:"METRICS_LISTEN_ADDRESS"`
	// PublicURL is the origin of the links that the server sends out, without a trailing slash.
	PublicURL       string `env:"PUBLIC_URL"`
	UploadDirectory string `env:"UPLOAD_DIRECTORY" envDefault:"uploads"`
	// TrustedProxies are the networks whose X-Forwarded-For header is believed.
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel        slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	PDFFallbackFont string         `env:"PDF_FALLBACK_FONT"`
	SMTP            SMTP           `envPrefix:"SMTP_"`
	Assistant       Assistant      `envPrefix:"ASSISTANT_"`
	CardGateway     CardGateway    `envPrefix:"CARD_GATEWAY_"`
}

// LoadDatabase reads only the database settings from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	settings, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, err
	}
	return settings, settings.validate()
}

// Load reads and validates all settings from environment.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if settings.PublicURL == "" {
		settings.PublicURL = buildDefaultPublicURL(settings.ListenAddress)
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	return settings, settings.validate()
}

// buildDefaultPublicURL names a host for a listenAddress such as ":8080", because a URL without one opens nothing.
func buildDefaultPublicURL(listenAddress string) string {
	if strings.HasPrefix(listenAddress, ":") {
		return "http://localhost" + listenAddress
	}
	return "http://" + listenAddress
}

func (d Database) validate() error {
	if d.MaxConnections < minDatabaseConnections {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least %d, got %d", minDatabaseConnections, d.MaxConnections)
	}
	return nil
}

func (c Config) validate() error {
	problems := []error{
		c.Database.validate(),
		validateURL("PUBLIC_URL", c.PublicURL),
		c.SMTP.validate(),
		c.Assistant.validate(),
		c.CardGateway.validate(),
	}
	if len(c.JWTSecret) < minJWTSecretBytes {
		problems = append(problems, fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretBytes, len(c.JWTSecret)))
	}
	if c.AccessTokenLifetime <= 0 {
		problems = append(problems, fmt.Errorf("ACCESS_TOKEN_LIFETIME must be positive, got %s", c.AccessTokenLifetime))
	}
	return errors.Join(problems...)
}

func validateURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an absolute http or https URL, got %q", variable, value)
	}
	return nil
}

package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/config"
)

func load(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{"DATABASE_URL": "postgres://localhost/tallyvan", "JWT_SECRET": strings.Repeat("s", 32)}
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestDefaultsListenOnLoopbackWithEveryServiceOff(t *testing.T) {
	t.Parallel()

	settings, err := load(nil)

	require.NoError(t, err)
	require.Equal(t, "http://127.0.0.1:8080", settings.PublicURL)
	require.Empty(t, settings.TrustedProxies)
	require.False(t, settings.SMTP.IsConfigured() || settings.Assistant.IsConfigured() || settings.CardGateway.IsConfigured())
}

func TestListenAddressWithoutHostGivesLinksToLocalhost(t *testing.T) {
	t.Parallel()

	settings, err := load(map[string]string{"LISTEN_ADDRESS": ":9000"})

	require.NoError(t, err)
	require.Equal(t, "http://localhost:9000", settings.PublicURL)
}

func TestTrustedProxiesAreCommaSeparated(t *testing.T) {
	t.Parallel()

	settings, err := load(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8,::1/128"})

	require.NoError(t, err)
	require.Len(t, settings.TrustedProxies, 2)
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	t.Parallel()

	settings, err := load(map[string]string{"PUBLIC_URL": "https://example.com/"})

	require.NoError(t, err)
	require.Equal(t, "https://example.com", settings.PublicURL)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	t.Parallel()
	for variable, overrides := range map[string]map[string]string{
		"DATABASE_URL":             {"DATABASE_URL": ""},
		"DATABASE_MAX_CONNECTIONS": {"DATABASE_MAX_CONNECTIONS": "2"},
		"JWT_SECRET":               {"JWT_SECRET": strings.Repeat("s", 31)},
		"ACCESS_TOKEN_LIFETIME":    {"ACCESS_TOKEN_LIFETIME": "0s"},
		"PUBLIC_URL":               {"PUBLIC_URL": "example.com"},
		"SMTP_FROM":                {"SMTP_HOST": "mail.example.com"},
		"SMTP_TLS":                 {"SMTP_HOST": "mail.example.com", "SMTP_FROM": "office@example.com", "SMTP_TLS": "maybe"},
		"ASSISTANT_MODEL":          {"ASSISTANT_BASE_URL": "http://127.0.0.1:8000/v1"},
		"CARD_GATEWAY_URL":         {"CARD_GATEWAY_URL": "http://gateway.example.com"},
		"CARD_GATEWAY_TIMEOUT":     {"CARD_GATEWAY_URL": "https://gateway.example.com", "CARD_GATEWAY_TIMEOUT": "0s"},
	} {
		_, err := load(overrides)

		require.ErrorContains(t, err, variable)
	}
}

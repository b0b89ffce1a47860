package notify

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSMTPURLSelectsPortAndEncryption(t *testing.T) {
	expectedByURL := map[string]relayConfig{
		"smtp://relay.example":    {host: "relay.example", port: 587, encryption: encryptionSTARTTLS},
		"smtp://relay.example:25": {host: "relay.example", port: 25, encryption: encryptionSTARTTLS},
		"smtps://relay.example/":  {host: "relay.example", port: 465, encryption: encryptionImplicitTLS},
		"smtps://localhost":       {host: "localhost", port: 465, encryption: encryptionImplicitTLS},
		"smtp://localhost":        {host: "localhost", port: 25, encryption: encryptionNone},
		"smtp://127.0.0.1:1025":   {host: "127.0.0.1", port: 1025, encryption: encryptionNone},
		"smtp://[::1]:1025":       {host: "::1", port: 1025, encryption: encryptionNone},
	}
	for smtpURL, expected := range expectedByURL {
		actual, err := parseSMTPURL(smtpURL)

		require.NoError(t, err, smtpURL)
		assert.Equal(t, expected, actual, smtpURL)
	}
}

func TestSMTPURLCredentialsArePercentDecoded(t *testing.T) {
	config, err := parseSMTPURL("smtp://app%40ward.example:p%2Fss%23@relay.example")

	require.NoError(t, err)
	assert.Equal(t, "app@ward.example", config.username)
	assert.Equal(t, "p/ss#", config.password)
}

func TestInvalidSMTPURLIsRefusedWithoutRevealingThePassword(t *testing.T) {
	for _, smtpURL := range []string{
		"",
		"relay.example:25",
		"https://app:secret@relay.example",
		"smtp://app:secret@",
		"smtp://app:secret@relay.example:0",
		"smtp://app:secret@relay.example:65536",
		"smtp://app:secret@relay.example?tls=false",
		"smtp://app:secret/1@relay.example",
	} {
		_, err := NewSMTPMailer(smtpURL, "wardwell@riverside.example")

		require.ErrorContains(t, err, "SMTP_URL", smtpURL)
		assert.NotContains(t, err.Error(), "secret", smtpURL)
	}
}

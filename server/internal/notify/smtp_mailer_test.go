package notify

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/notify/smtptest"
)

const (
	senderAddress    = "Wardwell <wardwell@riverside.example>"
	recipientAddress = "maya.rao@riverside.example"
)

func startMailer(t *testing.T) (*SMTPMailer, *smtptest.Relay) {
	t.Helper()
	relay := smtptest.StartRelay(t)
	mailer, err := NewSMTPMailer(relay.URL, senderAddress)
	require.NoError(t, err)
	return mailer, relay
}

func TestInvalidMailFromIsRefusedByName(t *testing.T) {
	_, err := NewSMTPMailer("smtp://localhost", "Wardwell")

	assert.ErrorContains(t, err, "MAIL_FROM")
}

func TestMailArrivesWithNonASCIITextIntact(t *testing.T) {
	mailer, relay := startMailer(t)
	mail := Mail{To: recipientAddress, Subject: "आपको नया काम सौंपा गया है", Body: "Pediatría\n"}

	require.NoError(t, mailer.Send(t.Context(), mail))

	messages := relay.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, []string{recipientAddress}, messages[0].Recipients)
	assert.Equal(t, mail.Subject, messages[0].Subject)
	assert.Equal(t, mail.Body, messages[0].Body)
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	mailer, relay := startMailer(t)
	mail := Mail{To: recipientAddress, Subject: "Ward 3\r\nX-Injected: yes", Body: "Text"}

	require.NoError(t, mailer.Send(t.Context(), mail))

	messages := relay.ListMessages()
	require.Len(t, messages, 1)
	assert.NotContains(t, messages[0].Header, "X-Injected")
}

func TestUndeliverableAddressIsReportedWithoutTheAddress(t *testing.T) {
	mailer, _ := startMailer(t)
	for _, address := range []string{smtptest.UnknownRecipient, "maya.rao at riverside"} {
		err := mailer.Send(t.Context(), Mail{To: address, Subject: "Subject", Body: "Text"})

		require.ErrorIs(t, err, ErrRecipientRejected)
		assert.NotContains(t, err.Error(), address)
	}
}

func TestRelayOutageIsNotARejectedRecipient(t *testing.T) {
	mailer, relay := startMailer(t)
	relay.SetDown(true)

	err := mailer.Send(t.Context(), Mail{To: recipientAddress, Subject: "Subject", Body: "Text"})

	require.Error(t, err)
	assert.NotErrorIs(t, err, ErrRecipientRejected)
}

func TestMailIsNotSentInPlainTextWhenSTARTTLSIsRequired(t *testing.T) {
	mailer, relay := startMailer(t)
	mailer.relay.encryption = encryptionSTARTTLS

	err := mailer.Send(t.Context(), Mail{To: recipientAddress, Subject: "Subject", Body: "Text"})

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, relay.ListMessages())
}

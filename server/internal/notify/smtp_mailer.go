package notify

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// SMTPMailer sends e-mail through the operator's relay, with one connection per message.
type SMTPMailer struct {
	relay relayConfig
	from  *netmail.Address
}

// NewSMTPMailer validates the SMTP_URL and MAIL_FROM settings. It does not connect to the relay.
func NewSMTPMailer(smtpURL, from string) (*SMTPMailer, error) {
	relay, err := parseSMTPURL(smtpURL)
	if err != nil {
		return nil, err
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an e-mail address: %w", from, err)
	}
	return &SMTPMailer{relay: relay, from: fromAddress}, nil
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, mail Mail) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(m.from)
	if err := message.To(mail.To); err != nil {
		return fmt.Errorf("%w: invalid syntax", ErrRecipientRejected)
	}
	message.Subject(mail.Subject)
	// RFC 3834: suppresses out-of-office replies.
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(gomail.TypeTextPlain, mail.Body)

	client, err := m.relay.newClient()
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, message)
	// An error after the relay accepted the message, such as a failed QUIT, must not cause a retry.
	if err != nil && !message.IsDelivered() {
		return redactSendError(err)
	}
	return nil
}

// redactSendError keeps the failed SMTP step and its status codes. It drops the relay's reply text,
// which usually quotes the recipient's address.
func redactSendError(err error) error {
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if !isSendError {
		return fmt.Errorf("connect to SMTP relay: %w", err)
	}
	status := strings.TrimSpace(
		fmt.Sprintf("%d %s", sendError.ErrorCode(), sendError.EnhancedStatusCode()),
	)
	if isUnknownRecipient(sendError) {
		return fmt.Errorf("%w: SMTP status %s", ErrRecipientRejected, status)
	}
	return fmt.Errorf("%s: SMTP status %s", sendError.Reason, status)
}

// isUnknownRecipient recognises RFC 3463's codes for a bad destination mailbox, domain or syntax.
// Other refusals, such as "relay access denied", end when the operator corrects the relay.
func isUnknownRecipient(sendError *gomail.SendError) bool {
	switch sendError.EnhancedStatusCode() {
	case "5.1.1", "5.1.2", "5.1.3":
		return true
	default:
		return false
	}
}

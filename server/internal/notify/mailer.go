package notify

import (
	"context"
	"errors"
)

// ErrRecipientRejected reports that mail to an address can never be delivered, so a retry is
// pointless.
var ErrRecipientRejected = errors.New("recipient address rejected")

// Mail is a plain-text e-mail to one address.
type Mail struct {
	To      string
	Subject string
	Body    string
}

// Mailer sends e-mail. Its errors are logged, so they must not contain the recipient's address.
type Mailer interface {
	Send(ctx context.Context, mail Mail) error
}

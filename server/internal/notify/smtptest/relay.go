// Package smtptest runs a real SMTP server on loopback for tests.
package smtptest

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// UnknownRecipient is the address that a Relay refuses with status 550 5.1.1.
const UnknownRecipient = "nobody@unknown.example"

// Message is a received e-mail, with Subject and Body decoded.
type Message struct {
	Recipients []string
	Header     mail.Header
	Subject    string
	Body       string
}

// Relay is an SMTP server that records the messages it accepts.
type Relay struct {
	// URL is the SMTP_URL of the relay.
	URL string

	listener *interruptibleListener
	mutex    sync.Mutex
	messages []Message
}

// StartRelay starts a Relay that stops when the test ends.
func StartRelay(t testing.TB) *Relay {
	t.Helper()
	tcpListener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	relay := &Relay{
		URL:      "smtp://" + tcpListener.Addr().String(),
		listener: &interruptibleListener{Listener: tcpListener},
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{relay: relay}, nil
	}))
	go func() { _ = server.Serve(relay.listener) }()
	t.Cleanup(func() {
		_ = server.Close()
		_ = tcpListener.Close()
	})
	return relay
}

// SetDown makes the relay close new connections before the greeting, or serve them again. The port
// stays bound, so that no other process can take it.
func (r *Relay) SetDown(isDown bool) {
	r.listener.isDown.Store(isDown)
}

// CountDroppedConnections returns the number of connections that arrived while the relay was down.
func (r *Relay) CountDroppedConnections() int64 {
	return r.listener.droppedCount.Load()
}

// ListMessages returns the accepted messages, oldest first.
func (r *Relay) ListMessages() []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}

type interruptibleListener struct {
	net.Listener
	isDown       atomic.Bool
	droppedCount atomic.Int64
}

func (l *interruptibleListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.Listener.Accept()
		if err != nil || !l.isDown.Load() {
			return connection, err
		}
		_ = connection.Close()
		l.droppedCount.Add(1)
	}
}

// session implements smtp.Session.
type session struct {
	relay      *Relay
	recipients []string
}

func (s *session) Reset()                               { s.recipients = nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{
			Code:         550,
			EnhancedCode: smtp.EnhancedCode{5, 1, 1},
			Message:      "no mailbox " + recipient,
		}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	var body bytes.Buffer
	if _, err := body.ReadFrom(quotedprintable.NewReader(parsed.Body)); err != nil {
		return err
	}

	s.relay.mutex.Lock()
	defer s.relay.mutex.Unlock()
	s.relay.messages = append(s.relay.messages, Message{
		Recipients: s.recipients,
		Header:     parsed.Header,
		Subject:    subject,
		Body:       strings.ReplaceAll(body.String(), "\r\n", "\n"),
	})
	return nil
}

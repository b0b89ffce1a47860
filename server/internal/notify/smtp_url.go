package notify

import (
	"errors"
	"net"
	"net/url"
	"strconv"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// errInvalidSMTPURL omits the URL, which may contain a password.
var errInvalidSMTPURL = errors.New(
	"SMTP_URL must have the form smtp://[user:password@]host[:port] or " +
		"smtps://[user:password@]host[:port], with the user and password percent-encoded",
)

type encryptionMode int

const (
	encryptionSTARTTLS encryptionMode = iota
	encryptionImplicitTLS
	encryptionNone
)

// relayConfig is a parsed SMTP_URL.
type relayConfig struct {
	host       string
	port       int
	username   string
	password   string
	encryption encryptionMode
}

// parseSMTPURL requires TLS for every relay except an smtp:// one on loopback, whose traffic does
// not leave the machine.
func parseSMTPURL(smtpURL string) (relayConfig, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" {
		return relayConfig{}, errInvalidSMTPURL
	}
	if strings.Trim(parsed.Path, "/") != "" || parsed.RawQuery != "" || parsed.Fragment != "" {
		return relayConfig{}, errInvalidSMTPURL
	}

	config := relayConfig{host: parsed.Hostname(), username: parsed.User.Username()}
	config.password, _ = parsed.User.Password()

	switch {
	case parsed.Scheme == "smtps":
		config.encryption, config.port = encryptionImplicitTLS, gomail.DefaultPortSSL
	case parsed.Scheme == "smtp" && isLoopbackHost(config.host):
		config.encryption, config.port = encryptionNone, gomail.DefaultPort
	case parsed.Scheme == "smtp":
		config.encryption, config.port = encryptionSTARTTLS, gomail.DefaultPortTLS
	default:
		return relayConfig{}, errInvalidSMTPURL
	}

	if parsed.Port() != "" {
		port, err := strconv.ParseUint(parsed.Port(), 10, 16)
		if err != nil || port == 0 {
			return relayConfig{}, errInvalidSMTPURL
		}
		config.port = int(port)
	}
	return config, nil
}

func isLoopbackHost(host string) bool {
	return strings.EqualFold(host, "localhost") || net.ParseIP(host).IsLoopback()
}

func (c relayConfig) newClient() (*gomail.Client, error) {
	options := []gomail.Option{gomail.WithPort(c.port)}
	authType := gomail.SMTPAuthAutoDiscover

	switch c.encryption {
	case encryptionSTARTTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case encryptionImplicitTLS:
		options = append(options, gomail.WithSSL())
	case encryptionNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Auto-discovery never selects PLAIN on an unencrypted connection.
		authType = gomail.SMTPAuthPlainNoEnc
	}

	if c.username != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType),
			gomail.WithUsername(c.username),
			gomail.WithPassword(c.password),
		)
	}

	// go-mail appends the port to the host as it is, so an IPv6 address needs its brackets.
	if strings.Contains(c.host, ":") {
		return gomail.NewClient("["+c.host+"]", options...)
	}
	return gomail.NewClient(c.host, options...)
}

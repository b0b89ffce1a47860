package app

import (
	"errors"
	"fmt"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
)

const minSessionSecretBytes = 32

// DatabaseConfig holds the only setting of the commands that do not serve.
type DatabaseConfig struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of Serve.
type Config struct {
	DatabaseConfig

	ListenAddress    string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL        string   `env:"PUBLIC_URL,notEmpty"`
	SessionSecret    string   `env:"SESSION_SECRET,notEmpty"`
	OIDCIssuerURL    string   `env:"OIDC_ISSUER_URL,notEmpty"`
	OIDCClientID     string   `env:"OIDC_CLIENT_ID,notEmpty"`
	OIDCClientSecret string   `env:"OIDC_CLIENT_SECRET,notEmpty"`
	MediaDirectory   string   `env:"MEDIA_DIRECTORY,notEmpty"`
	AppRedirectURIs  []string `env:"APP_REDIRECT_URIS" envDefault:"hospitalissue://auth"`
	AppDownloadURL   string   `env:"APP_DOWNLOAD_URL"`
	// The limits are requests per minute. Zero selects the default.
	RateLimitPerAccount int `env:"RATE_LIMIT_PER_ACCOUNT"`
	RateLimitPerAddress int `env:"RATE_LIMIT_PER_ADDRESS"`
}

// ProductionConfig adds the mail relay, which notify.NewSMTPMailer validates.
type ProductionConfig struct {
	Config

	SMTPURL  string `env:"SMTP_URL,notEmpty"`
	MailFrom string `env:"MAIL_FROM,notEmpty"`
}

// LoadConfig reads the settings of T from environment. The error has one line for each missing or
// invalid setting, which names the setting and omits its value.
func LoadConfig[T interface{ validateSettings() error }](environment map[string]string) (T, error) {
	config, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	if err != nil {
		return config, describeEnvironmentError(reflect.TypeFor[T](), err)
	}
	return config, config.validateSettings()
}

func describeEnvironmentError(configType reflect.Type, err error) error {
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		var descriptions error
		for _, settingErr := range aggregate.Errors {
			descriptions = errors.Join(descriptions, describeEnvironmentError(configType, settingErr))
		}
		return descriptions
	}
	if emptyErr, ok := errors.AsType[env.EmptyVarError](err); ok {
		return fmt.Errorf("%s is required", emptyErr.Key)
	}
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := configType.FieldByName(parseErr.Name)
		return fmt.Errorf("%s must be of type %s", field.Tag.Get("env"), parseErr.Type)
	}
	return err
}

// BuildURL returns the public URL of path.
func (config Config) BuildURL(path string) string {
	return strings.TrimRight(config.PublicURL, "/") + path
}

func (config DatabaseConfig) validateSettings() error {
	_, err := pgxpool.ParseConfig(config.DatabaseURL)
	return checkSetting(err == nil,
		"DATABASE_URL must be a PostgreSQL URL, such as postgres://user:password@host/wardwell")
}

func (config Config) validateSettings() error {
	return errors.Join(
		config.DatabaseConfig.validateSettings(),
		checkSetting(isHTTPURL(config.PublicURL) && isBaseURI(config.PublicURL),
			"PUBLIC_URL must be an http or https URL without a query"),
		checkSetting(len(config.SessionSecret) >= minSessionSecretBytes,
			fmt.Sprintf("SESSION_SECRET must have at least %d bytes", minSessionSecretBytes)),
		checkSetting(isHTTPURL(config.OIDCIssuerURL) && isBaseURI(config.OIDCIssuerURL),
			"OIDC_ISSUER_URL must be an http or https URL without a query"),
		checkSetting(areBaseURIs(config.AppRedirectURIs),
			"APP_REDIRECT_URIS must be absolute URIs without a query, separated by commas without spaces"),
		checkSetting(config.AppDownloadURL == "" || isHTTPURL(config.AppDownloadURL),
			"APP_DOWNLOAD_URL must be an http or https URL"),
		checkSetting(config.RateLimitPerAccount >= 0, "RATE_LIMIT_PER_ACCOUNT must not be negative"),
		checkSetting(config.RateLimitPerAddress >= 0, "RATE_LIMIT_PER_ADDRESS must not be negative"),
	)
}

func checkSetting(isValid bool, message string) error {
	if isValid {
		return nil
	}
	return errors.New(message)
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}

// isBaseURI reports whether text is an absolute URI to which a path or a query can be appended.
func isBaseURI(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.IsAbs() && !strings.ContainsAny(text, "?# ")
}

func areBaseURIs(texts []string) bool {
	for _, text := range texts {
		if !isBaseURI(text) {
			return false
		}
	}
	return true
}

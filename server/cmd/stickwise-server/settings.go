package main

import (
	"log/slog"
	"net/netip"

	"stickwise/server/internal/api"
	"stickwise/server/internal/billing"
	"stickwise/server/internal/billing/apple"
	"stickwise/server/internal/billing/google"
	"stickwise/server/internal/mail"
)

// applicationID is the iOS bundle id and the Android package name.
const applicationID = "app.stickwise.mobile"

// settings are read from the environment. A field with the option "file" holds the content of the named file.
type settings struct {
	Port           string         `env:"PORT" envDefault:"8080"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	DatabaseURL    string         `env:"DATABASE_URL,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES,notEmpty"`

	SMTPHost     string        `env:"SMTP_HOST,notEmpty"`
	SMTPPort     int           `env:"SMTP_PORT" envDefault:"587"`
	SMTPSecurity mail.Security `env:"SMTP_SECURITY" envDefault:"starttls"`
	SMTPUsername string        `env:"SMTP_USERNAME"`
	SMTPPassword string        `env:"SMTP_PASSWORD"`
	SMTPFrom     string        `env:"SMTP_FROM,notEmpty"`

	AppleRootCertificate string `env:"APPLE_ROOT_CERTIFICATE_FILE,file,notEmpty"`
	AppleIssuerID        string `env:"APPLE_ISSUER_ID,notEmpty"`
	AppleKeyID           string `env:"APPLE_KEY_ID,notEmpty"`
	ApplePrivateKey      string `env:"APPLE_PRIVATE_KEY_FILE,file,notEmpty"`
	GoogleServiceAccount string `env:"GOOGLE_SERVICE_ACCOUNT_FILE,file,notEmpty"`
}

func (s settings) newMailSender() (*mail.Sender, error) {
	return mail.NewSender(mail.Config{
		Host:     s.SMTPHost,
		Port:     s.SMTPPort,
		Security: s.SMTPSecurity,
		Username: s.SMTPUsername,
		Password: s.SMTPPassword,
		From:     s.SMTPFrom,
	})
}

func (s settings) newVerifiers() (map[api.Store]billing.Verifier, error) {
	appleVerifier, err := apple.NewVerifier(apple.Config{
		BundleID:           applicationID,
		RootCertificateDER: []byte(s.AppleRootCertificate),
		IssuerID:           s.AppleIssuerID,
		KeyID:              s.AppleKeyID,
		PrivateKeyPEM:      []byte(s.ApplePrivateKey),
		ProductionURL:      apple.ProductionURL,
		SandboxURL:         apple.SandboxURL,
	})
	if err != nil {
		return nil, err
	}
	googleVerifier, err := google.NewVerifier(google.Config{
		PackageName:        applicationID,
		ServiceAccountJSON: []byte(s.GoogleServiceAccount),
		APIURL:             google.APIURL,
	})
	if err != nil {
		return nil, err
	}
	return map[api.Store]billing.Verifier{api.StoreApple: appleVerifier, api.StoreGoogle: googleVerifier}, nil
}

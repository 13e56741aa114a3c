// Package mail sends the sign-in message over SMTP.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	netmail "net/mail"
	"strings"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"
)

//go:embed sign_in_code.*
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "sign_in_code.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "sign_in_code.html"))
)

// Security is the transport encryption of an SMTP connection.
type Security string

// The supported values of Security.
const (
	SecurityStartTLS Security = "starttls"
	SecurityTLS      Security = "tls"
	SecurityNone     Security = "none"
)

var securityOptions = map[Security]gomail.Option{
	SecurityStartTLS: gomail.WithTLSPolicy(gomail.TLSMandatory),
	SecurityTLS:      gomail.WithSSL(),
	SecurityNone:     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Config describes an SMTP server. An empty Username disables authentication.
type Config struct {
	Host     string
	Port     int
	Security Security
	Username string
	Password string
	From     string
}

// Sender sends messages, each over its own connection.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender validates config without connecting.
func NewSender(config Config) (*Sender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", config.From, err)
	}
	securityOption, ok := securityOptions[config.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP security is %q, expected starttls, tls or none", config.Security)
	}
	if (config.Username == "") != (config.Password == "") {
		return nil, errors.New("SMTP username and password must be set together")
	}
	options := []gomail.Option{securityOption, gomail.WithPort(config.Port)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

// SendSignInCode mails code to the address email. The returned error does not contain the address.
func (s *Sender) SendSignInCode(ctx context.Context, email, code string, lifetime time.Duration) error {
	data := struct {
		Code            string
		LifetimeMinutes int
	}{code, int(lifetime.Minutes())}

	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(s.from)
	message.ToMailAddress(&netmail.Address{Address: email})
	message.Subject(code + " is your Stickwise sign-in code")
	if err := message.SetBodyTextTemplate(textTemplate, data); err != nil {
		return err
	}
	if err := message.AddAlternativeHTMLTemplate(htmlTemplate, data); err != nil {
		return err
	}
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		// SMTP errors quote the recipient, and the job queue keeps error texts after an account is deleted.
		return errors.New(strings.ReplaceAll(err.Error(), email, "[recipient]"))
	}
	return nil
}

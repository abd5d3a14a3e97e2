// Package mail sends plain-text mail through the server in SMTP_URL.
package mail

import (
	"context"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"
)

// Message is one plain-text mail.
type Message struct {
	// To is a bare address, without a display name.
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// SMTPSender opens one SMTP connection for each message.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender validates smtpURL without connecting. extraOptions apply after
// the URL's own. An error never contains smtpURL, which may hold a password.
func NewSMTPSender(smtpURL string, extraOptions ...gomail.Option) (*SMTPSender, error) {
	settings, err := parseURL(smtpURL)
	if err != nil {
		return nil, fmt.Errorf("invalid SMTP_URL: %w", err)
	}
	client, err := gomail.NewClient(settings.host, append(settings.options, extraOptions...)...)
	if err != nil {
		return nil, fmt.Errorf("invalid SMTP_URL: %w", err)
	}
	return &SMTPSender{client: client, from: settings.from}, nil
}

// Send returns once the mail server has accepted message.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	encoded.FromMailAddress(s.from)
	if err := encoded.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	encoded.Subject(message.Subject)
	encoded.SetGenHeader("Auto-Submitted", "auto-generated")
	encoded.SetBodyString(gomail.TypeTextPlain, message.Body)

	if err := s.client.DialAndSendWithContext(ctx, encoded); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

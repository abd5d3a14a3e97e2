package mail

import (
	"cmp"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

type smtpSettings struct {
	host    string
	from    *netmail.Address
	options []gomail.Option
}

// parseURL reads smtp[s]://[USER:PASSWORD@]HOST[:PORT]?from=ADDRESS[&tls=none].
func parseURL(smtpURL string) (smtpSettings, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil {
		// The error of url.Parse quotes the URL.
		return smtpSettings{}, errors.New("the value is not a URL")
	}
	from, err := netmail.ParseAddress(parsed.Query().Get("from"))
	if err != nil {
		return smtpSettings{}, errors.New("query parameter from must be the sender's address")
	}
	encryption, defaultPort, err := selectEncryption(parsed)
	if err != nil {
		return smtpSettings{}, err
	}
	port, err := strconv.Atoi(cmp.Or(parsed.Port(), defaultPort))
	if err != nil {
		return smtpSettings{}, fmt.Errorf("parse port: %w", err)
	}

	options := []gomail.Option{encryption, gomail.WithPort(port)}
	if parsed.User != nil {
		password, _ := parsed.User.Password()
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	return smtpSettings{host: parsed.Hostname(), from: from, options: options}, nil
}

// selectEncryption requires TLS unless the URL opts out with tls=none.
func selectEncryption(parsed *url.URL) (encryption gomail.Option, defaultPort string, err error) {
	switch scheme, tlsMode := parsed.Scheme, parsed.Query().Get("tls"); {
	case scheme == "smtps" && tlsMode == "":
		return gomail.WithSSL(), "465", nil
	case scheme == "smtp" && tlsMode == "":
		return gomail.WithTLSPolicy(gomail.TLSMandatory), "587", nil
	case scheme == "smtp" && tlsMode == "none" && parsed.User == nil:
		return gomail.WithTLSPolicy(gomail.NoTLS), "25", nil
	case tlsMode != "":
		return nil, "", errors.New("query parameter tls must be none, with scheme smtp and no credentials")
	default:
		return nil, "", errors.New("the scheme must be smtp or smtps")
	}
}

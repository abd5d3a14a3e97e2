package app

import (
	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/mail"
	"machikoe/server/internal/staff"
)

// addCodeSender enables invitation and reset mail, unless there is neither an
// injected mailer nor an SMTP_URL.
func addCodeSender(server *httpapi.Server, options Options) error {
	mailer := options.Mailer
	if mailer == nil && options.Config.SMTPURL != "" {
		smtpSender, err := mail.NewSMTPSender(options.Config.SMTPURL)
		if err != nil {
			return err
		}
		mailer = smtpSender
	}
	if mailer != nil {
		server.Staff.CodeSender = staff.NewCodeSender(server.Staff, mailer, server.Town)
	}
	return nil
}

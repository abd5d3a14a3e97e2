package staff

import (
	_ "embed"
	"fmt"
	"strings"
	"text/template"

	"machikoe/server/internal/language"
	"machikoe/server/internal/mail"
	"machikoe/server/internal/town"
)

//go:embed code_message.tmpl
var codeMessageSource string

var codeMessageTemplate = template.Must(template.New("code_message").Parse(codeMessageSource))

// renderCodeMessage writes an invitation for an account without a password,
// and a reset mail otherwise. Both are in Japanese and English.
func renderCodeMessage(townConfig town.Config, issued issuedCode) (mail.Message, error) {
	var body strings.Builder
	err := codeMessageTemplate.Execute(&body, map[string]any{
		"IsInvitation": !issued.user.HasPassword,
		"TownJa":       townConfig.Name[language.Japanese],
		"TownEn":       townConfig.Name[language.English],
		"Code":         issued.code,
		"ExpiresAt":    issued.expiresAt.In(town.TimeZone),
	})
	if err != nil {
		return mail.Message{}, fmt.Errorf("render code mail: %w", err)
	}

	subject := "【Machikoe】職員アカウントへの招待 / Staff invitation"
	if issued.user.HasPassword {
		subject = "【Machikoe】パスワードの再設定 / Password reset"
	}
	return mail.Message{To: issued.user.Email, Subject: subject, Body: body.String()}, nil
}

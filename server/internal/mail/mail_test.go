package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"machikoe/server/internal/mail"
	"machikoe/server/internal/mail/mailtest"
)

const fromQuery = "?from=bousai@example.com"

var testMessage = mail.Message{To: "sato@example.com", Subject: "招待 / Invitation", Body: "確認コード\r\n.\r\nCode\r\n"}

func sendMessage(t *testing.T, smtpURL string, message mail.Message, options ...gomail.Option) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(smtpURL, options...)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

// deliverMessage sends message without TLS and parses what the server received.
func deliverMessage(t *testing.T, message mail.Message) *netmail.Message {
	t.Helper()
	server := mailtest.StartSMTPServer(t, mailtest.NoTLS)
	require.NoError(t, sendMessage(t, "smtp://"+server.Address+fromQuery+"&tls=none", message))
	received, err := netmail.ReadMessage(strings.NewReader(server.WaitForDelivery(t).Data))
	require.NoError(t, err)
	return received
}

func TestSend_AuthenticatesOverTLS(t *testing.T) {
	for scheme, mode := range map[string]mailtest.TLSMode{"smtp": mailtest.StartTLS, "smtps": mailtest.ImplicitTLS} {
		t.Run(scheme, func(t *testing.T) {
			server := mailtest.StartSMTPServer(t, mode)

			err := sendMessage(t, scheme+"://town:p%40ss@"+server.Address+fromQuery, testMessage,
				gomail.WithTLSConfig(server.ClientTLSConfig))

			require.NoError(t, err)
			expected := mailtest.Envelope{
				IsEncrypted: true, Username: "town", Password: "p@ss",
				From: "bousai@example.com", Recipients: []string{"sato@example.com"},
			}
			assert.Equal(t, expected, server.WaitForDelivery(t).Envelope)
		})
	}
}

func TestSend_RefusesServerWithoutSTARTTLS(t *testing.T) {
	server := mailtest.StartSMTPServer(t, mailtest.NoTLS)

	err := sendMessage(t, "smtp://"+server.Address+fromQuery, testMessage)

	assert.ErrorContains(t, err, "STARTTLS")
}

func TestSend_RefusesUntrustedCertificate(t *testing.T) {
	server := mailtest.StartSMTPServer(t, mailtest.StartTLS)

	err := sendMessage(t, "smtp://"+server.Address+fromQuery, testMessage)

	assert.ErrorContains(t, err, "certificate")
}

func TestSend_PreservesJapaneseText(t *testing.T) {
	received := deliverMessage(t, testMessage)

	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	body, bodyErr := io.ReadAll(quotedprintable.NewReader(received.Body))

	require.NoError(t, subjectErr)
	require.NoError(t, bodyErr)
	assert.Equal(t, testMessage.Subject, subject)
	assert.Equal(t, testMessage.Body, string(body))
	assert.Equal(t, "text/plain; charset=UTF-8", received.Header.Get("Content-Type"))
}

func TestSend_KeepsLineBreakInSubjectAsText(t *testing.T) {
	message := testMessage
	message.Subject = "Hello\r\nReply-To: other@example.com"

	received := deliverMessage(t, message)

	assert.Empty(t, received.Header.Get("Reply-To"))
}

func TestSend_RefusesLineBreakInRecipient(t *testing.T) {
	server := mailtest.StartSMTPServer(t, mailtest.NoTLS)
	message := testMessage
	message.To = "sato@example.com\r\nBcc: other@example.com"

	err := sendMessage(t, "smtp://"+server.Address+fromQuery+"&tls=none", message)

	assert.ErrorContains(t, err, "set recipient")
}

func TestNewSMTPSender_NamesVariableAndOmitsPassword(t *testing.T) {
	for name, smtpURL := range map[string]string{
		"malformed":               "smtp://town:secret@mail.example.com:port" + fromQuery,
		"other scheme":            "https://town:secret@mail.example.com" + fromQuery,
		"no host":                 "smtp://town:secret@" + fromQuery,
		"no sender":               "smtp://town:secret@mail.example.com",
		"port out of range":       "smtp://town:secret@mail.example.com:70000" + fromQuery,
		"credentials without TLS": "smtp://town:secret@mail.example.com" + fromQuery + "&tls=none",
		"unknown tls value":       "smtp://mail.example.com" + fromQuery + "&tls=off",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := mail.NewSMTPSender(smtpURL)

			require.ErrorContains(t, err, "SMTP_URL")
			assert.NotContains(t, err.Error(), "secret")
		})
	}
}

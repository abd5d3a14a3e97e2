package mail

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzNewSMTPSender(f *testing.F) {
	for _, seed := range []string{
		"smtp://user:password@localhost?from=a@example.com", "smtps://[::1]:465?from=a@example.com",
		"smtp://localhost:25?from=a@example.com&tls=none", "smtp://localhost:99999?from=%00", "",
	} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, smtpURL string) {
		// NewSMTPSender opens no connection.
		if _, err := NewSMTPSender(smtpURL); err != nil {
			require.ErrorContains(t, err, "SMTP_URL")
		}
	})
}

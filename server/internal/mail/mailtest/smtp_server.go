package mailtest

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const deliveryCapacity = 16

// TLSMode is how an SMTPServer offers encryption.
type TLSMode int

// The values of TLSMode.
const (
	NoTLS TLSMode = iota
	StartTLS
	ImplicitTLS
)

// Envelope is what a client sent before the message.
type Envelope struct {
	IsEncrypted        bool
	Username, Password string
	From               string
	Recipients         []string
}

// Delivery is one accepted message.
type Delivery struct {
	Envelope Envelope
	Data     string
}

// SMTPServer is a mail server on loopback that accepts any credentials.
type SMTPServer struct {
	Address string
	// ClientTLSConfig trusts the server's certificate.
	ClientTLSConfig *tls.Config

	deliveries chan Delivery
}

// StartSMTPServer runs a server until the test ends.
func StartSMTPServer(t testing.TB, mode TLSMode) *SMTPServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serverTLSConfig, clientTLSConfig := createTLSConfigs()
	deliveries := make(chan Delivery, deliveryCapacity)

	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := connection.TLSConnectionState()
		return &session{envelope: Envelope{IsEncrypted: isEncrypted}, deliveries: deliveries}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	if mode == StartTLS {
		server.TLSConfig = serverTLSConfig
	}
	if mode == ImplicitTLS {
		listener = tls.NewListener(listener, serverTLSConfig)
	}
	go server.Serve(listener) //nolint:errcheck // It returns when Close is called.
	t.Cleanup(func() { server.Close() })

	return &SMTPServer{Address: listener.Addr().String(), ClientTLSConfig: clientTLSConfig, deliveries: deliveries}
}

// WaitForDelivery returns the next accepted message.
func (s *SMTPServer) WaitForDelivery(t testing.TB) Delivery {
	t.Helper()
	return receiveWithTimeout(t, s.deliveries)
}

// createTLSConfigs reuses httptest's certificate for 127.0.0.1.
func createTLSConfigs() (serverConfig, clientConfig *tls.Config) {
	httpServer := httptest.NewTLSServer(nil)
	defer httpServer.Close()
	roots := x509.NewCertPool()
	roots.AddCert(httpServer.Certificate())
	return &tls.Config{Certificates: httpServer.TLS.Certificates}, &tls.Config{RootCAs: roots, ServerName: "127.0.0.1"}
}

// session implements smtp.AuthSession.
type session struct {
	envelope   Envelope
	deliveries chan<- Delivery
}

func (s *session) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.envelope.Username, s.envelope.Password = username, password
		return nil
	}), nil
}

func (s *session) Mail(from string, _ *smtp.MailOptions) error {
	s.envelope.From = from
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.envelope.Recipients = append(s.envelope.Recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err == nil {
		s.deliveries <- Delivery{Envelope: s.envelope, Data: string(data)}
	}
	return err
}

func (s *session) Reset() {
	s.envelope.From, s.envelope.Recipients = "", nil
}

func (s *session) Logout() error {
	return nil
}

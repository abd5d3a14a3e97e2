package staff

import (
	"context"
	"log/slog"
	"time"

	"machikoe/server/internal/mail"
	"machikoe/server/internal/town"
)

const (
	codeQueueCapacity = 256
	sendCodeTimeout   = time.Minute
)

// Mailer delivers one message.
type Mailer interface {
	Send(ctx context.Context, message mail.Message) error
}

// CodeSender issues and mails one-time codes in the background. A request
// therefore neither waits for the mail server nor takes longer for an address
// that has an account. The queue is in memory: after a restart or a failed
// delivery, the user requests another code.
type CodeSender struct {
	service *Service
	mailer  Mailer
	town    town.Config
	emails  chan string
}

// NewCodeSender returns a CodeSender that sends nothing until Run.
func NewCodeSender(service *Service, mailer Mailer, townConfig town.Config) *CodeSender {
	return &CodeSender{service: service, mailer: mailer, town: townConfig, emails: make(chan string, codeQueueCapacity)}
}

// Run sends the queued codes in order until ctx ends.
func (c *CodeSender) Run(ctx context.Context) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case email := <-c.emails:
			if err := c.sendCode(ctx, email); err != nil {
				slog.ErrorContext(ctx, "cannot mail a one-time code", "error", err)
			}
		}
	}
}

func (c *CodeSender) enqueue(email string) {
	select {
	case c.emails <- email:
	default:
		slog.Error("cannot mail a one-time code: the queue is full", "capacity", codeQueueCapacity)
	}
}

func (c *CodeSender) sendCode(ctx context.Context, email string) error {
	ctx, cancel := context.WithTimeout(ctx, sendCodeTimeout)
	defer cancel()

	issued, isFound, err := c.service.issueCode(ctx, email)
	if err != nil || !isFound {
		return err
	}
	message, err := renderCodeMessage(c.town, issued)
	if err != nil {
		return err
	}
	return c.mailer.Send(ctx, message)
}

package jobs

import (
	"fmt"
	"log/slog"
)

// asynqLogger routes asynq's messages to slog.
type asynqLogger struct{}

func (asynqLogger) Debug(args ...any) { slog.Debug("asynq", "detail", fmt.Sprint(args...)) }
func (asynqLogger) Info(args ...any)  { slog.Info("asynq", "detail", fmt.Sprint(args...)) }
func (asynqLogger) Warn(args ...any)  { slog.Warn("asynq", "detail", fmt.Sprint(args...)) }
func (asynqLogger) Error(args ...any) { slog.Error("asynq", "detail", fmt.Sprint(args...)) }

// Fatal does not exit: alerts are delivered without asynq.
func (asynqLogger) Fatal(args ...any) { slog.Error("asynq", "detail", fmt.Sprint(args...)) }

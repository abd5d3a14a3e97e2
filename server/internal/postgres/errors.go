package postgres

import (
	"context"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// IsUnavailable reports whether err means that the database could not be
// reached or did not answer in time, as opposed to refusing a statement.
func IsUnavailable(err error) bool {
	// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
	// 25P03 ends a transaction that exceeded idle_in_transaction_session_timeout.
	if hasSQLState(err, "08", "53", "57", "25P03") {
		return true
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.DeadlineExceeded)
}

// IsInvalidText reports whether PostgreSQL refused a value because it
// contains NUL or invalid UTF-8.
func IsInvalidText(err error) bool {
	return hasSQLState(err, "22021", "22P05")
}

func hasSQLState(err error, prefixes ...string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok {
		return false
	}
	for _, prefix := range prefixes {
		if strings.HasPrefix(pgError.Code, prefix) {
			return true
		}
	}
	return false
}

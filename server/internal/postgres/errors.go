package postgres

import (
	"context"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/puddle/v2"
)

// IsUnavailable reports whether err is a temporary failure that a client may retry: a lost or
// refused connection, a timeout, a shutdown or failover, exhausted resources or a deadlock.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		code := databaseError.Code
		return pgerrcode.IsConnectionException(code) ||
			pgerrcode.IsOperatorIntervention(code) ||
			pgerrcode.IsInsufficientResources(code) ||
			pgerrcode.IsTransactionRollback(code) ||
			code == pgerrcode.ReadOnlySQLTransaction
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError ||
		pgconn.SafeToRetry(err) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, puddle.ErrClosedPool) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.DeadlineExceeded)
}

func isUniqueViolation(err error, constraintName string) bool {
	databaseError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && databaseError.Code == pgerrcode.UniqueViolation && databaseError.ConstraintName == constraintName
}

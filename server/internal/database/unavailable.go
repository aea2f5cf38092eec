package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE classes that describe the server's condition rather than the statement.
var unavailableStateClasses = []string{
	"08", // connection exception
	"53", // insufficient resources
	"57", // operator intervention, such as a shutdown
}

// IsUnavailable reports whether err means that PostgreSQL cannot be reached, so a retry may succeed.
func IsUnavailable(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		for _, class := range unavailableStateClasses {
			if strings.HasPrefix(serverError.Code, class) {
				return true
			}
		}
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}

package devdb

import (
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	unreachableAdvice = `PostgreSQL cannot be reached. Start it, for example with:
  sudo service postgresql start     (Linux)
  brew services start postgresql    (macOS)`
	missingRoleAdvice = `PostgreSQL refused the role %[1]q. If it does not exist, create it:
  sudo -u postgres createuser --createdb %[1]s`
	missingPrivilegeAdvice = `The role %[1]q may not create databases. Allow it:
  sudo -u postgres psql -c 'ALTER ROLE %[1]q CREATEDB'`
	urlAdvice = `To use another server or role, set DATABASE_URL=postgres://user:password@host:5432/stickwise_dev`
)

// addAdvice appends the command that fixes a common set-up error of role.
func addAdvice(err error, role string) error {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	var advice string
	switch state := getSQLState(err); {
	case pgerrcode.IsInvalidAuthorizationSpecification(state):
		advice = fmt.Sprintf(missingRoleAdvice, role)
	case state == pgerrcode.InsufficientPrivilege:
		advice = fmt.Sprintf(missingPrivilegeAdvice, role)
	case state == "" && isConnectError:
		advice = unreachableAdvice
	default:
		return err
	}
	return fmt.Errorf("%w\n\n%s\n%s", err, advice, urlAdvice)
}

// getSQLState returns the SQLSTATE of err, or "" if PostgreSQL did not send it.
func getSQLState(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.Code
	}
	return ""
}

// Package devconfig configures a server instance with the stand-ins of development, tests and benchmarks.
package devconfig

import (
	"log/slog"
	"os"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"stickwise/server/dev/fakestore"
	"stickwise/server/dev/mailbox"
	"stickwise/server/internal/app"
	"stickwise/server/internal/auth"
	"stickwise/server/internal/mail"
)

// A whole test suite signs in from one client address. The limits per email address stay as in production.
const hourlyClientLimit = 1_000_000

// New returns a configuration that mails to inbox, accepts fake purchases and logs only warnings and errors.
func New(pool *pgxpool.Pool, inbox *mailbox.Mailbox) (app.Config, error) {
	sender, err := mail.NewSender(inbox.GetConfig())
	if err != nil {
		return app.Config{}, err
	}
	return app.Config{
		Pool:         pool,
		Logger:       slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:          time.Now,
		MailSender:   sender,
		Verifiers:    fakestore.NewVerifiers(),
		BcryptCost:   bcrypt.MinCost,
		ClientLimits: auth.ClientLimits{CodeRequests: hourlyClientLimit, CodeVerifications: hourlyClientLimit},
	}, nil
}

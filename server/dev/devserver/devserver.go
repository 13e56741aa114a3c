// Package devserver runs a server instance with the stand-ins of development, tests and benchmarks.
package devserver

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"stickwise/server/dev/fakestore"
	"stickwise/server/dev/mailbox"
	"stickwise/server/internal/app"
	"stickwise/server/internal/auth"
	"stickwise/server/internal/mail"
)

// A whole test suite signs in from one client address. The limits per email address stay as in production.
const hourlyClientLimit = 1_000_000

// Options configure Start. Only DatabaseURL is required.
type Options struct {
	DatabaseURL string
	// ListenAddress defaults to a free loopback port.
	ListenAddress string
	// OnMessage is passed to mailbox.Start.
	OnMessage     func(mailbox.Message) error
	ConfigurePool func(*pgxpool.Config)
	ConfigureApp  func(*app.Config)
}

// Server is a running instance and its stand-ins.
type Server struct {
	Port    int
	URL     string
	Pool    *pgxpool.Pool
	Mailbox *mailbox.Mailbox
	Store   *fakestore.Store

	now   func() time.Time
	group *errgroup.Group
}

// Start returns once the instance accepts connections. The instance shuts down when ctx ends.
func Start(ctx context.Context, options Options) (*Server, error) {
	group, ctx := errgroup.WithContext(ctx)
	server := &Server{Store: fakestore.New(), group: group}
	listening := make(chan struct{})
	group.Go(func() error { return server.run(ctx, options, listening) })
	select {
	case <-listening:
		return server, nil
	case <-ctx.Done():
		return nil, cmp.Or(group.Wait(), ctx.Err())
	}
}

// Wait returns after the instance has shut down.
func (s *Server) Wait() error {
	return s.group.Wait()
}

func (s *Server) run(ctx context.Context, options Options, listening chan<- struct{}) error {
	poolConfig, err := pgxpool.ParseConfig(options.DatabaseURL)
	if err != nil {
		return err
	}
	if options.ConfigurePool != nil {
		options.ConfigurePool(poolConfig)
	}
	if s.Pool, err = pgxpool.NewWithConfig(ctx, poolConfig); err != nil {
		return err
	}
	defer s.Pool.Close()
	if s.Mailbox, err = mailbox.Start(options.OnMessage); err != nil {
		return err
	}
	defer s.Mailbox.Close()

	instance, err := s.newApp(ctx, options)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", cmp.Or(options.ListenAddress, "127.0.0.1:0"))
	if err != nil {
		return err
	}
	s.Port = listener.Addr().(*net.TCPAddr).Port
	s.URL = fmt.Sprintf("http://127.0.0.1:%d", s.Port)
	close(listening)
	return instance.Serve(ctx, listener)
}

func (s *Server) newApp(ctx context.Context, options Options) (*app.App, error) {
	sender, err := mail.NewSender(s.Mailbox.GetConfig())
	if err != nil {
		return nil, err
	}
	config := app.Config{
		Pool:         s.Pool,
		Logger:       slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:          time.Now,
		MailSender:   sender,
		Verifiers:    s.Store.GetVerifiers(),
		BcryptCost:   bcrypt.MinCost,
		ClientLimits: auth.ClientLimits{CodeRequests: hourlyClientLimit, CodeVerifications: hourlyClientLimit},
	}
	if options.ConfigureApp != nil {
		options.ConfigureApp(&config)
	}
	s.now = config.Now
	instance, err := app.New(ctx, config)
	if err != nil {
		return nil, err
	}
	instance.Handler = allowAnyOrigin(s.addDevRoutes(instance.Handler))
	return instance, nil
}

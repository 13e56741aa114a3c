package test

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/apiclient"
	"stickwise/server/dev/devdb"
	"stickwise/server/dev/devserver"
	"stickwise/server/dev/mailbox"
	"stickwise/server/dev/sample"
	"stickwise/server/internal/app"
)

const (
	day = 24 * time.Hour
	// waitTimeout only ends a test that would otherwise hang.
	waitTimeout = time.Minute
)

// testClock moves only when a test advances it.
type testClock struct {
	unixMs atomic.Int64
}

func (c *testClock) Now() time.Time {
	return time.UnixMilli(c.unixMs.Load())
}

func (c *testClock) advanceBy(duration time.Duration) {
	c.unixMs.Add(duration.Milliseconds())
}

type serverOptions struct {
	databaseURL  string
	startTime    time.Time
	onMessage    func(mailbox.Message) error
	configureApp func(*app.Config)
}

type testServer struct {
	*devserver.Server
	t     *testing.T
	clock *testClock
	// beginShutdown acts as SIGTERM does.
	beginShutdown context.CancelFunc
}

func startServer(t *testing.T) *testServer {
	return startServerWith(t, serverOptions{})
}

func startServerWith(t *testing.T, options serverOptions) *testServer {
	t.Helper()
	if options.databaseURL == "" {
		options.databaseURL = database.URL
	}
	if options.startTime.IsZero() {
		options.startTime = time.Now()
	}
	clock := &testClock{}
	clock.unixMs.Store(options.startTime.UnixMilli())

	ctx, cancel := context.WithCancel(t.Context())
	t.Cleanup(cancel)
	server, err := devserver.Start(ctx, devserver.Options{
		DatabaseURL: options.databaseURL,
		OnMessage:   options.onMessage,
		ConfigureApp: func(config *app.Config) {
			config.Now = clock.Now
			config.Logger = slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
			if options.configureApp != nil {
				options.configureApp(config)
			}
		},
	})
	require.NoError(t, err)
	t.Cleanup(func() {
		apiclient.CloseIdleConnections()
		assert.NoError(t, server.Wait())
	})
	return &testServer{Server: server, t: t, clock: clock, beginShutdown: cancel}
}

func (s *testServer) newGuest() device {
	return device{t: s.t, client: apiclient.Client{BaseURL: s.URL}}
}

func (s *testServer) signIn(email string) device {
	return s.newGuest().signIn(email)
}

func (s *testServer) signInNewUser() device {
	return s.signIn(sample.NewEmail())
}

// findTablesMatching returns the tables with a row whose text matches the regular expression pattern.
func (s *testServer) findTablesMatching(pattern string) []string {
	s.t.Helper()
	rows, err := s.Pool.Query(s.t.Context(), `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)
	require.NoError(s.t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(s.t, err)

	var matches []string
	for _, table := range tables {
		var isMatch bool
		query := "SELECT EXISTS (SELECT FROM " + pgx.Identifier{table}.Sanitize() + " AS r WHERE r::text ~ $1)"
		require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), query, pattern).Scan(&isMatch))
		if isMatch {
			matches = append(matches, table)
		}
	}
	return matches
}

func createEmptyDatabase(t *testing.T) devdb.Temporary {
	t.Helper()
	created, err := devdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, created.Drop()) })
	return created
}

func terminateConnections(t *testing.T, target devdb.Temporary) {
	t.Helper()
	require.NoError(t, devdb.ExecuteMaintenance(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE backend_type = 'client backend' AND datname = '"+
			target.Name+"'"))
}

func waitUntil(t *testing.T, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(5 * time.Millisecond) {
		require.False(t, time.Now().After(deadline), "condition not met within %s", waitTimeout)
	}
}

// countOutcomes sends requestCount requests concurrently and counts them by error code. A success counts under "".
func countOutcomes(requestCount int, sendRequest func() response) outcomeCounts {
	responses := make([]response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = sendRequest() })
	}
	group.Wait()

	counts := outcomeCounts{}
	for _, received := range responses {
		counts[received.getError().Code]++
	}
	return counts
}

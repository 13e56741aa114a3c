package test

import (
	"log/slog"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
	"stickwise/server/internal/app"
	"stickwise/server/internal/mail"
	"stickwise/server/internal/postgres"
)

// startTwoInstances starts instances that share the database and the first one's SMTP server.
func startTwoInstances(t *testing.T) (first, second *testServer) {
	first = startServer(t)
	sender, err := mail.NewSender(first.Mailbox.GetConfig())
	require.NoError(t, err)
	return first, startServerWith(t, serverOptions{configureApp: func(config *app.Config) { config.MailSender = sender }})
}

// newLoadBalancer returns a function that connects client to each of servers in turn.
func newLoadBalancer(client device, servers ...*testServer) func() device {
	var requestCount atomic.Int32
	return func() device { return client.connectTo(servers[int(requestCount.Add(1))%len(servers)]) }
}

func TestCodeAndTokenWorkAcrossInstances(t *testing.T) {
	first, second := startTwoInstances(t)
	phone, email := first.newGuest(), sample.NewEmail()
	code := phone.receiveCode(email)

	phone.client.Token = decodeSuccess[api.AuthSession](second.newGuest().verifyCode(email, code)).Token

	assert.Equal(t, email, phone.getUser().Email)
	assert.Len(t, first.Mailbox.ListMessages(email), 1)
}

func TestPushToOneInstanceReachesADeviceOnTheOther(t *testing.T) {
	first, second := startTwoInstances(t)
	phone, session := first.signInNewUser(), sample.NewSession()
	tablet := first.signIn(phone.email).connectTo(second)
	stream := tablet.subscribeToNotices()

	phone.pushSessions(session)

	assert.Equal(t, int64(1), stream.readChangeNumber())
	assert.Equal(t, []api.PracticeSession{session}, tablet.pullFirstPage().Sessions)
}

func TestInstancesShareRateLimits(t *testing.T) {
	first, second := startTwoInstances(t)
	getClient, email := newLoadBalancer(first.newGuest(), first, second), sample.NewEmail()

	actual := countOutcomes(16, func() response { return getClient().requestCode(email) })

	assert.Equal(t, outcomeCounts{"": 10, api.ErrorCodeRateLimited: 6}, actual)
}

func TestInstancesShareTheFreeLimit(t *testing.T) {
	first, second := startTwoInstances(t)
	getClient := newLoadBalancer(first.signInNewUser(), first, second)

	actual := countOutcomes(16, func() response { return getClient().putComposition(sample.NewCompositionPush()) })

	assert.Equal(t, outcomeCounts{"": 3, api.ErrorCodeCompositionLimitReached: 13}, actual)
}

func TestInstancesCanMigrateAnEmptyDatabaseConcurrently(t *testing.T) {
	pool, err := pgxpool.New(t.Context(), createEmptyDatabase(t).URL)
	require.NoError(t, err)
	defer pool.Close()

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return postgres.Migrate(t.Context(), pool, slog.New(slog.DiscardHandler)) })
	}

	assert.NoError(t, group.Wait())
}

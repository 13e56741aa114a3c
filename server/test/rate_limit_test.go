package test

import (
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
	"stickwise/server/internal/app"
	"stickwise/server/internal/auth"
)

// startServerBehindProxy trusts the loopback address as a proxy, and allows a client one request of each kind.
func startServerBehindProxy(t *testing.T) *testServer {
	return startServerWith(t, serverOptions{
		databaseURL: createEmptyDatabase(t).URL,
		configureApp: func(config *app.Config) {
			config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
			config.ClientLimits = auth.ClientLimits{CodeRequests: 1, CodeVerifications: 1}
		},
	})
}

func (s *testServer) newGuestAt(clientAddress string) device {
	guest := s.newGuest()
	guest.client.Header = http.Header{"X-Forwarded-For": {clientAddress}}
	return guest
}

func TestAddressGetsTenCodesAnHourAndTwentyADay(t *testing.T) {
	server, email := startServer(t), sample.NewEmail()
	var acceptedCounts []int

	for _, delay := range []time.Duration{0, time.Hour, time.Hour, day} {
		server.clock.advanceBy(delay)
		outcomes := countOutcomes(12, func() response { return server.newGuest().requestCode(email) })
		acceptedCounts = append(acceptedCounts, outcomes[""])
	}

	assert.Equal(t, []int{10, 10, 0, 10}, acceptedCounts)
}

func TestCodeRequestsAreLimitedPerForwardedClient(t *testing.T) {
	server := startServerBehindProxy(t)
	server.newGuestAt("192.0.2.1").requestCode(sample.NewEmail())

	server.newGuestAt("192.0.2.1").requestCode(sample.NewEmail()).requireStatus(http.StatusTooManyRequests)
	server.newGuestAt("192.0.2.2").requestCode(sample.NewEmail()).requireStatus(http.StatusAccepted)
}

func TestLimitedVerificationSaysWhenToRetry(t *testing.T) {
	server := startServerBehindProxy(t)
	guest := server.newGuestAt("192.0.2.1")
	guest.verifyCode(sample.NewEmail(), "123456")
	server.clock.advanceBy(50 * time.Minute)

	actual := guest.verifyCode(sample.NewEmail(), "123456")

	actual.requireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, new(600), actual.getError().RetryAfterSec)
	assert.Equal(t, "600", actual.Header.Get("Retry-After"))
}

func TestUserGetsThirtyExportsAnHour(t *testing.T) {
	phone := startServer(t).signInNewUser()

	actual := countOutcomes(31, func() response { return phone.sendRequest(http.MethodGet, "/v1/me/export", nil) })

	assert.Equal(t, outcomeCounts{"": 30, api.ErrorCodeRateLimited: 1}, actual)
}

package test

import (
	"errors"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"stickwise/server/dev/mailbox"
	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// failFirstDelivery makes the SMTP server keep its first message but report a failure that quotes the recipient.
// The database is empty, so that the first message is the calling test's.
func failFirstDelivery(t *testing.T) serverOptions {
	var hasFailed atomic.Bool
	return serverOptions{databaseURL: createEmptyDatabase(t).URL, onMessage: func(message mailbox.Message) error {
		if hasFailed.Swap(true) {
			return nil
		}
		return errors.New("cannot deliver to " + message.To)
	}}
}

func TestFirstSignInCreatesAFreeAccountWithDefaultSettings(t *testing.T) {
	server, email := startServer(t), sample.NewEmail()
	guest := server.newGuest()

	actual := decodeSuccess[api.AuthSession](guest.verifyCode(email, guest.receiveCode(email)))

	expectedUser := api.User{
		ID:             actual.User.ID,
		Email:          email,
		CreatedAt:      api.NewTimestamp(server.clock.Now()),
		DefaultProfile: api.PracticeProfileEasy,
	}
	assert.Equal(t, expectedUser, actual.User)
	assert.Equal(t, api.Entitlement{Pro: false}, actual.Entitlement)
}

func TestAddressIsTrimmedAndCaseInsensitive(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()

	tablet := server.signIn("  " + strings.ToUpper(phone.email) + " ")

	assert.Equal(t, phone.getUser(), tablet.getUser())
}

func TestUnusualAddressesSignIn(t *testing.T) {
	server := startServer(t)
	for _, prefix := range []string{"o'clock+", "a.b_c=", "bjørn-"} {
		email := prefix + sample.NewEmail()
		assert.Equal(t, email, server.signIn(email).getUser().Email)
	}
}

func TestMalformedAddressIsRefused(t *testing.T) {
	guest := startServer(t).newGuest()
	for name, email := range map[string]string{
		"empty":           "",
		"no domain":       "drummer",
		"undotted domain": "drummer@example",
		"address literal": "drummer@[192.0.2.1]",
		"display name":    "Drummer <drummer@example.com>",
		"two addresses":   "a@example.com, b@example.com",
		"line break":      "a@example.com\r\nBcc: b@example.com",
		"NUL":             "a\x00@example.com",
		"255 characters":  strings.Repeat("a", 243) + "@example.com",
	} {
		t.Run(name, func(t *testing.T) {
			guest.forTest(t).requestCode(email).requireInvalidField("email")
		})
	}
}

func TestCodeRequestReplyIsTheSameForKnownAndUnknownAddresses(t *testing.T) {
	server := startServer(t)
	knownEmail := server.signInNewUser().email

	known := server.newGuest().requestCode(knownEmail)
	unknown := server.newGuest().requestCode(sample.NewEmail())

	known.requireStatus(http.StatusAccepted)
	unknown.requireStatus(http.StatusAccepted)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestCodeIsStoredAsABcryptHash(t *testing.T) {
	server, email := startServer(t), sample.NewEmail()
	code := server.newGuest().receiveCode(email)

	var hashes []string
	query := `SELECT code_hashes FROM sign_in_challenges WHERE email = $1`
	require.NoError(t, server.Pool.QueryRow(t.Context(), query, email).Scan(&hashes))

	require.Len(t, hashes, 1)
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(hashes[0]), []byte(code)))
}

func TestCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	guest, email := startServer(t).newGuest(), sample.NewEmail()
	code := guest.receiveCode(email)

	actual := countOutcomes(5, func() response { return guest.verifyCode(email, code) })

	assert.Equal(t, outcomeCounts{"": 1, api.ErrorCodeCodeExpired: 4}, actual)
}

func TestCodeIsValidForTenMinutes(t *testing.T) {
	server, firstEmail, secondEmail := startServer(t), sample.NewEmail(), sample.NewEmail()
	guest := server.newGuest()
	firstCode, secondCode := guest.receiveCode(firstEmail), guest.receiveCode(secondEmail)

	server.clock.advanceBy(10*time.Minute - time.Millisecond)
	guest.verifyCode(firstEmail, firstCode).requireStatus(http.StatusOK)

	server.clock.advanceBy(time.Millisecond)
	guest.verifyCode(secondEmail, secondCode).requireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	guest, email := startServer(t).newGuest(), sample.NewEmail()
	code := guest.receiveCode(email)
	for range 4 {
		guest.verifyCode(email, getWrongCode(code)).requireError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect)
	}

	guest.verifyCode(email, code).requireStatus(http.StatusOK)
}

func TestConcurrentRequestsShareFiveAttempts(t *testing.T) {
	guest, email := startServer(t).newGuest(), sample.NewEmail()
	code := guest.receiveCode(email)

	actual := countOutcomes(30, func() response { return guest.verifyCode(email, getWrongCode(code)) })

	assert.Equal(t, outcomeCounts{api.ErrorCodeCodeIncorrect: 5, api.ErrorCodeCodeAttemptsExceeded: 25}, actual)
	guest.verifyCode(email, code).requireError(http.StatusBadRequest, api.ErrorCodeCodeAttemptsExceeded)
}

func TestNewCodeHasNewAttempts(t *testing.T) {
	guest, email := startServer(t).newGuest(), sample.NewEmail()
	wrongCode := getWrongCode(guest.receiveCode(email))
	for range 5 {
		guest.verifyCode(email, wrongCode)
	}

	guest.verifyCode(email, guest.receiveCode(email)).requireStatus(http.StatusOK)
}

func TestNewCodeReplacesTheEarlierOne(t *testing.T) {
	guest, email := startServer(t).newGuest(), sample.NewEmail()
	earlierCode := guest.receiveCode(email)

	guest.receiveCode(email)

	guest.verifyCode(email, earlierCode).requireError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect)
}

func TestCodeDoesNotSignInAnotherAddress(t *testing.T) {
	guest := startServer(t).newGuest()
	code := guest.receiveCode(sample.NewEmail())

	guest.verifyCode(sample.NewEmail(), code).requireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestMailRetryKeepsTheDeliveredCodeUntilOneIsUsed(t *testing.T) {
	server, email := startServerWith(t, failFirstDelivery(t)), sample.NewEmail()
	guest := server.newGuest()

	guest.requestCode(email)
	waitUntil(t, func() bool { return len(server.Mailbox.ListMessages(email)) == 2 })

	messages := server.Mailbox.ListMessages(email)
	guest.verifyCode(email, messages[0].Code).requireStatus(http.StatusOK)
	guest.verifyCode(email, messages[1].Code).requireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

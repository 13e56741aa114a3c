package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

func TestProfileUpdateKeepsAbsentFields(t *testing.T) {
	phone := startServer(t).signInNewUser()
	expected := phone.getUser()
	expected.DisplayName = new("Left-handed 🥁")
	expected.DefaultProfile = api.PracticeProfileExpert
	expected.LatencyOffsetMs = -100

	phone.updateUser(api.UserUpdate{DisplayName: expected.DisplayName, DefaultProfile: &expected.DefaultProfile})
	actual := phone.updateUser(api.UserUpdate{LatencyOffsetMs: &expected.LatencyOffsetMs})

	assert.Equal(t, expected, actual)
}

func TestBlankDisplayNameRemovesTheName(t *testing.T) {
	phone := startServer(t).signInNewUser()
	phone.updateUser(api.UserUpdate{DisplayName: new("Drummer")})

	assert.Nil(t, phone.updateUser(api.UserUpdate{DisplayName: new("  ")}).DisplayName)
}

func TestExportHoldsMoreThanAPullPage(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	server.buyPro(phone)
	expected := api.AccountExport{
		ExportedAt:   api.NewTimestamp(server.clock.Now()),
		User:         phone.getUser(),
		Entitlement:  phone.getEntitlement(),
		Progress:     []api.LessonProgress{sample.NewProgress("pulse-01")},
		Compositions: []api.Composition{phone.createCompositions(1)[0].Composition},
	}
	phone.pushProgress(expected.Progress...)
	for range 5 {
		sessions := sample.NewPracticePush(100).Sessions
		phone.pushSessions(sessions...)
		expected.Sessions = append(expected.Sessions, sessions...)
	}

	actual := decodeSuccess[api.AccountExport](phone.sendRequest(http.MethodGet, "/v1/me/export", nil))

	assert.Equal(t, expected, actual)
}

func TestDeletionRemovesEveryRowWithTheIDOrAddress(t *testing.T) {
	server, email := startServerWith(t, failFirstDelivery(t)), sample.NewEmail()
	server.newGuest().requestCode(email)
	waitUntil(t, func() bool { return len(server.Mailbox.ListMessages(email)) == 2 })
	phone := server.signIn(email)
	server.buyPro(phone)
	phone.pushSessions(sample.NewSession())
	phone.pushProgress(sample.NewProgress("pulse-01"))
	phone.createCompositions(1)
	phone.receiveCode(email)
	pattern := phone.getUser().ID.String() + "|" + email
	require.Len(t, server.findTablesMatching(pattern), 9, "every application table holds a row of the account")
	require.Equal(t, []string{"river_job"}, server.findTablesMatching("cannot deliver"))

	phone.deleteAccount()

	assert.Empty(t, server.findTablesMatching(pattern))
}

func TestDeletionSignsOutOtherDevices(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	tablet := server.signIn(phone.email)

	phone.deleteAccount()

	tablet.requestUser().requireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestPushesThatRaceADeletionLeaveNoRow(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	userID := phone.getUser().ID
	load := startPushLoad(phone)
	load.waitForAcknowledgements(10)

	phone.deleteAccount()
	load.stop()

	assert.Empty(t, server.findTablesMatching(userID.String()))
}

func TestRecreatedAccountHasANewIDAndNoRecords(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	deletedID := phone.getUser().ID
	phone.pushSessions(sample.NewSession())
	phone.deleteAccount()

	actual := server.signIn(phone.email).pullFirstPage()

	assert.NotEqual(t, deletedID, actual.User.ID)
	assert.Empty(t, actual.Sessions)
}

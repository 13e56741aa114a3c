package test

import (
	"context"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

type noticeStream struct {
	t      *testing.T
	socket *websocket.Conn
}

func (d device) dialNotices(firstMessage any) noticeStream {
	d.t.Helper()
	socket, _, err := websocket.Dial(d.t.Context(), d.client.BaseURL+"/v1/sync/notices", nil)
	require.NoError(d.t, err)
	d.t.Cleanup(func() { socket.CloseNow() })
	require.NoError(d.t, wsjson.Write(d.t.Context(), socket, firstMessage))
	return noticeStream{t: d.t, socket: socket}
}

func (d device) openNotices() noticeStream {
	return d.dialNotices(api.NoticeAuthentication{Type: api.NoticeAuthenticationTypeAuthenticate, Token: d.client.Token})
}

// subscribeToNotices opens a stream and consumes its initial notice.
func (d device) subscribeToNotices() noticeStream {
	stream := d.openNotices()
	stream.readChangeNumber()
	return stream
}

func (s noticeStream) readMessage() ([]byte, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), waitTimeout)
	defer cancel()
	_, data, err := s.socket.Read(ctx)
	return data, err
}

func (s noticeStream) readChangeNumber() int64 {
	s.t.Helper()
	data, err := s.readMessage()
	require.NoError(s.t, err)
	notice, err := api.Decode[api.ChangeNotice](data)
	require.NoError(s.t, err)
	return notice.ChangeNumber
}

func (s noticeStream) requireClosure(expected websocket.StatusCode) {
	s.t.Helper()
	data, err := s.readMessage()
	require.Equal(s.t, expected, websocket.CloseStatus(err), "message %q, error %v", data, err)
}

func TestFirstNoticeHasTheCurrentChangeNumber(t *testing.T) {
	phone := startServer(t).signInNewUser()
	phone.pushPractice(sample.NewPracticePush(3))

	assert.Equal(t, int64(3), phone.openNotices().readChangeNumber())
}

func TestEveryKindOfWriteNotifiesASecondDevice(t *testing.T) {
	server := startServer(t)
	phone, push := server.signInNewUser(), sample.NewCompositionPush()
	stream := server.signIn(phone.email).subscribeToNotices()

	for index, write := range []func(){
		func() { phone.pushSessions(sample.NewSession()) },
		func() { phone.pushComposition(push) },
		func() { phone.deleteComposition(push.Composition.ID) },
		func() { phone.updateUser(api.UserUpdate{LatencyOffsetMs: new(5)}) },
		func() { server.buyPro(phone) },
	} {
		write()
		assert.Equal(t, int64(index+1), stream.readChangeNumber())
	}
}

func TestAnotherUsersWriteSendsNoNotice(t *testing.T) {
	server := startServer(t)
	phone := server.signInNewUser()
	stream := phone.subscribeToNotices()

	server.signInNewUser().pushPractice(sample.NewPracticePush(5))
	phone.pushPractice(sample.NewPracticePush(2))

	assert.Equal(t, int64(2), stream.readChangeNumber())
}

func TestChangeWhileTheListenerReconnectsIsNoticed(t *testing.T) {
	phone := startServer(t).signInNewUser()
	stream := phone.subscribeToNotices()

	terminateConnections(t, database)
	startPushLoad(phone).waitForAcknowledgements(1)

	assert.Positive(t, stream.readChangeNumber())
}

func TestUnknownTokenClosesTheStreamAsUnauthorized(t *testing.T) {
	startServer(t).newGuest().openNotices().requireClosure(4401)
}

func TestMalformedFirstMessageClosesTheStream(t *testing.T) {
	startServer(t).newGuest().dialNotices("hello").requireClosure(websocket.StatusPolicyViolation)
}

func TestRevocationClosesTheStreamAsUnauthorized(t *testing.T) {
	for name, revokeToken := range map[string]func(device){"sign-out": device.signOut, "deletion": device.deleteAccount} {
		t.Run(name, func(t *testing.T) {
			phone := startServer(t).signInNewUser()
			stream := phone.subscribeToNotices()

			revokeToken(phone)

			stream.requireClosure(4401)
		})
	}
}

func TestShutdownClosesTheStream(t *testing.T) {
	server := startServer(t)
	stream := server.signInNewUser().subscribeToNotices()

	server.beginShutdown()

	stream.requireClosure(websocket.StatusGoingAway)
}

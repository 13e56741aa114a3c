package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"stickwise/server/internal/api"
)

const (
	socketTimeout         = 10 * time.Second
	socketPingInterval    = 30 * time.Second
	maxSocketMessageBytes = 1024

	closeUnauthorized websocket.StatusCode = 4401
)

func (h *handler) StreamNotices(w http.ResponseWriter, r *http.Request) {
	// Any origin may connect: the credential is a message, so a foreign page has no cookie to exploit.
	socket, err := websocket.Accept(w, r, &websocket.AcceptOptions{InsecureSkipVerify: true})
	if err != nil {
		return // Accept has written the response.
	}
	socket.SetReadLimit(maxSocketMessageBytes)

	// The socket outlives requestTimeout.
	err = h.serveSocket(context.WithoutCancel(r.Context()), socket)
	_, isClientError := errors.AsType[*api.Error](err)
	switch {
	case err == nil:
		socket.Close(websocket.StatusGoingAway, "")
	case errors.Is(err, api.ErrUnauthorized):
		socket.Close(closeUnauthorized, "token is invalid, expired or revoked")
	case isClientError:
		socket.Close(websocket.StatusPolicyViolation, "expected a NoticeAuthentication message")
	default:
		h.Logger.InfoContext(r.Context(), "notice stream failed", "error", err)
		socket.Close(websocket.StatusInternalError, "")
	}
}

// serveSocket sends notices until the client disconnects or the server stops, and then returns nil.
func (h *handler) serveSocket(ctx context.Context, socket *websocket.Conn) error {
	handshakeContext, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	token, err := readSocketToken(handshakeContext, socket)
	if err != nil {
		return err
	}
	userID, err := h.Auth.AuthenticateToken(handshakeContext, token)
	if err != nil {
		return err
	}

	// Subscribing before the first notice leaves no interval in which a change is missed.
	signals, unsubscribe := h.Hub.Subscribe(userID)
	defer unsubscribe()
	pingTicker := time.NewTicker(socketPingInterval)
	defer pingTicker.Stop()
	ctx = socket.CloseRead(ctx)

	changeNumber, err := h.sendNotice(ctx, socket, token, -1)
	for err == nil {
		select {
		case <-signals:
			changeNumber, err = h.sendNotice(ctx, socket, token, changeNumber)
		case <-pingTicker.C:
			err = pingSocket(ctx, socket)
		case <-ctx.Done():
			return nil
		case <-h.Hub.Done():
			return nil
		}
	}
	return err
}

// sendNotice checks token again, sends the account's change number unless it equals lastSent, and returns it.
func (h *handler) sendNotice(ctx context.Context, socket *websocket.Conn, token string, lastSent int64) (int64, error) {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	userID, err := h.Auth.AuthenticateToken(ctx, token)
	if err != nil {
		return 0, err
	}
	stored, err := h.Accounts.GetAccount(ctx, userID)
	if err != nil {
		return 0, err
	}
	if stored.ChangeNumber == lastSent {
		return lastSent, nil
	}
	notice := api.ChangeNotice{Type: api.ChangeNoticeTypeChanged, ChangeNumber: stored.ChangeNumber}
	return stored.ChangeNumber, wsjson.Write(ctx, socket, notice)
}

func readSocketToken(ctx context.Context, socket *websocket.Conn) (string, error) {
	_, data, err := socket.Read(ctx)
	if err != nil {
		return "", err
	}
	message, err := api.Decode[api.NoticeAuthentication](data)
	return message.Token, err
}

func pingSocket(ctx context.Context, socket *websocket.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	return socket.Ping(ctx)
}

package changefeed

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

// notificationChannel is where the schema's triggers send the id of a user whose data or tokens changed.
const notificationChannel = "user_changes"

// Hub forwards PostgreSQL notifications to this instance's subscribers.
type Hub struct {
	stopped chan struct{}

	mutex       sync.Mutex
	subscribers map[uuid.UUID]subscriberSet
}

type subscriberSet map[chan struct{}]struct{}

// NewHub returns a hub that signals nothing until Run is called.
func NewHub() *Hub {
	return &Hub{stopped: make(chan struct{}), subscribers: map[uuid.UUID]subscriberSet{}}
}

// Run listens on a connection of its own until ctx ends, and reconnects after a failure.
func (h *Hub) Run(ctx context.Context, config *pgx.ConnConfig, logger *slog.Logger) error {
	defer close(h.stopped)
	listener := pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.ConnectConfig(ctx, config) },
		ReconnectDelay: time.Second,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.WarnContext(ctx, "change listener failed", "error", err)
			}
		},
	}
	listener.Handle(notificationChannel, h)
	if err := listener.Listen(ctx); ctx.Err() == nil {
		return err
	}
	return nil
}

// Done returns a channel that is closed when Run has returned.
func (h *Hub) Done() <-chan struct{} {
	return h.stopped
}

// Subscribe returns a channel that is signaled when the user's data or tokens may have changed. Signals are coalesced.
func (h *Hub) Subscribe(userID uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[userID] == nil {
		h.subscribers[userID] = subscriberSet{}
	}
	h.subscribers[userID][subscriber] = struct{}{}

	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers[userID], subscriber)
		if len(h.subscribers[userID]) == 0 {
			delete(h.subscribers, userID)
		}
	}
}

// HandleNotification implements pgxlisten.Handler.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	userID, err := uuid.Parse(notification.Payload)
	if err != nil {
		return err
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribers[userID].signalAll()
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler. It signals every subscriber after a reconnection,
// because PostgreSQL does not keep the notifications that were sent meanwhile.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		subscribers.signalAll()
	}
	return nil
}

func (s subscriberSet) signalAll() {
	for subscriber := range s {
		select {
		case subscriber <- struct{}{}:
		default: // A signal is already pending.
		}
	}
}

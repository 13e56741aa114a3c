package test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

const (
	loadClientCount = 8
	sessionsPerPush = 3
)

// pushLoad pushes new sessions from concurrent clients until it is stopped. Its results can be read after stop.
type pushLoad struct {
	device    device
	isStopped atomic.Bool
	clients   sync.WaitGroup

	mutex           sync.Mutex
	acknowledgedIDs []string
	failedPushes    []api.PracticePush
}

func startPushLoad(sender device) *pushLoad {
	load := &pushLoad{device: sender}
	for range loadClientCount {
		load.clients.Go(func() {
			for !load.isStopped.Load() {
				if err := load.sendPush(); err != nil {
					time.Sleep(10 * time.Millisecond)
				}
			}
		})
	}
	sender.t.Cleanup(load.stop)
	return load
}

func (l *pushLoad) sendPush() error {
	push := sample.NewPracticePush(sessionsPerPush)
	err := l.device.client.CallRoute(l.device.t.Context(), http.MethodPost, "/v1/sync/push", push, nil)
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if err != nil {
		l.failedPushes = append(l.failedPushes, push)
	} else {
		l.acknowledgedIDs = append(l.acknowledgedIDs, getSessionIDs(push.Sessions)...)
	}
	return err
}

func (l *pushLoad) countPushes() (acknowledgedCount, failedCount int) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.acknowledgedIDs) / sessionsPerPush, len(l.failedPushes)
}

// waitForAcknowledgements returns after count more pushes were acknowledged.
func (l *pushLoad) waitForAcknowledgements(count int) {
	initialCount, _ := l.countPushes()
	waitUntil(l.device.t, func() bool {
		acknowledgedCount, _ := l.countPushes()
		return acknowledgedCount >= initialCount+count
	})
}

func (l *pushLoad) hasFailure() bool {
	_, failedCount := l.countPushes()
	return failedCount > 0
}

func (l *pushLoad) stop() {
	l.isStopped.Store(true)
	l.clients.Wait()
}

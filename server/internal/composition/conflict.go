package composition

import (
	"slices"

	"github.com/google/uuid"

	"stickwise/server/internal/api"
)

// maxOverwrittenVersions bounds the receipt of a device that never advances its baseUpdatedAt.
const maxOverwrittenVersions = 10

// version is a composition and the device that pushed it. DeviceID is nil after an unconditional deletion.
type version struct {
	api.Composition
	DeviceID *uuid.UUID
}

func (v version) isFromDevice(deviceID uuid.UUID) bool {
	return v.DeviceID != nil && *v.DeviceID == deviceID
}

// receipt is the result of a device's last push of a composition.
type receipt struct {
	UpdatedAt     api.Timestamp
	BaseUpdatedAt *api.Timestamp
	// IsSuperseded is true if the pushed version lost and was never stored.
	IsSuperseded bool
	// OverwrittenVersions are other devices' versions that this device replaced without having seen them.
	OverwrittenVersions []api.Composition
}

// isReplay reports whether push is a retry or a delayed duplicate of a push that was already resolved.
func isReplay(push api.CompositionPush, previous *receipt) bool {
	return previous != nil && !push.Composition.UpdatedAt.After(previous.UpdatedAt.Time)
}

// resolvePush decides between push and the stored version. stored is nil for a new composition,
// and previous is nil for the device's first push of it.
func resolvePush(push api.CompositionPush, stored *version, previous *receipt) receipt {
	overwritten := []api.Composition{}
	// An unchanged base means that the device may not have received the previous result.
	if previous != nil && isSameInstant(previous.BaseUpdatedAt, push.BaseUpdatedAt) {
		overwritten = append(overwritten, previous.OverwrittenVersions...)
	}

	isSuperseded := stored != nil && !push.Composition.UpdatedAt.After(stored.UpdatedAt.Time)
	if stored != nil && !isSuperseded && !descendsFrom(push, *stored) {
		overwritten = append(overwritten, stored.Composition)
	}

	return receipt{
		UpdatedAt:           push.Composition.UpdatedAt,
		BaseUpdatedAt:       push.BaseUpdatedAt,
		IsSuperseded:        isSuperseded,
		OverwrittenVersions: overwritten[max(0, len(overwritten)-maxOverwrittenVersions):],
	}
}

// descendsFrom reports whether the pushing device wrote the stored version or based its edit on it.
func descendsFrom(push api.CompositionPush, stored version) bool {
	return stored.isFromDevice(push.DeviceID) || isSameInstant(push.BaseUpdatedAt, &stored.UpdatedAt)
}

// buildResult returns the response to push, given its receipt and the version that is stored now.
func buildResult(push api.CompositionPush, stored version, pushReceipt receipt) api.CompositionPushResult {
	losingVersions := slices.Clone(pushReceipt.OverwrittenVersions)
	if pushReceipt.IsSuperseded {
		losingVersions = append(losingVersions, push.Composition)
	}
	losingVersions = slices.DeleteFunc(losingVersions, func(loser api.Composition) bool {
		return loser.DeletedAt != nil || (stored.DeletedAt == nil && hasSameContent(loser, stored.Composition))
	})

	outcome := api.CompositionPushResultOutcomeSuperseded
	if stored.isFromDevice(push.DeviceID) && stored.UpdatedAt.Equal(push.Composition.UpdatedAt.Time) {
		outcome = api.CompositionPushResultOutcomeStored
	}
	return api.CompositionPushResult{Outcome: outcome, Composition: stored.Composition, LosingVersions: losingVersions}
}

func hasSameContent(a, b api.Composition) bool {
	return a.Name == b.Name && a.Bpm == b.Bpm && a.TimeSig == b.TimeSig && a.Bars == b.Bars &&
		a.Resolution == b.Resolution && slices.Equal(a.Cells, b.Cells)
}

func isSameInstant(a, b *api.Timestamp) bool {
	if a == nil || b == nil {
		return a == b
	}
	return a.Equal(b.Time)
}

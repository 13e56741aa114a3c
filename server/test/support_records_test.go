package test

import (
	"encoding/json"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/tidwall/sjson"

	"stickwise/server/dev/sample"
	"stickwise/server/internal/api"
)

const subscriptionPeriod = 30 * day

// newProof returns the id and proof of a new purchase that expires after subscriptionPeriod.
func (s *testServer) newProof() (string, api.PurchaseProof) {
	purchaseID := uuid.NewString()
	return purchaseID, sample.NewProof(purchaseID, s.clock.Now().Add(subscriptionPeriod))
}

// buyPro submits a new purchase for buyer and returns its id.
func (s *testServer) buyPro(buyer device) string {
	purchaseID, proof := s.newProof()
	require.True(s.t, buyer.submitPurchase(proof).Pro)
	return purchaseID
}

func (d device) createCompositions(count int) []api.CompositionPush {
	pushes := make([]api.CompositionPush, count)
	for index := range pushes {
		pushes[index] = sample.NewCompositionPush()
		d.pushComposition(pushes[index])
	}
	return pushes
}

// editOnNewDevice returns a rename of base's version, made delay later on a device that has pulled it.
func editOnNewDevice(base api.CompositionPush, name string, delay time.Duration) api.CompositionPush {
	edit := editAgain(base, name, delay)
	edit.DeviceID = uuid.New()
	edit.BaseUpdatedAt = &base.Composition.UpdatedAt
	return edit
}

// editAgain returns a rename made delay later on the same device, which has not received a response to previous.
func editAgain(previous api.CompositionPush, name string, delay time.Duration) api.CompositionPush {
	edit := previous
	edit.Composition.Name = name
	edit.Composition.UpdatedAt = api.NewTimestamp(previous.Composition.UpdatedAt.Add(delay))
	return edit
}

func markDeleted(push api.CompositionPush) api.CompositionPush {
	push.Composition.DeletedAt = &push.Composition.UpdatedAt
	return push
}

func getSessionIDs(sessions []api.PracticeSession) []string {
	var ids []string
	for _, session := range sessions {
		ids = append(ids, session.ID.String())
	}
	return ids
}

func sortIDs(ids []string) []string {
	return slices.Sorted(slices.Values(ids))
}

// setJSONField returns the JSON of record with value at the dotted path.
func setJSONField(t *testing.T, record any, path string, value any) json.RawMessage {
	t.Helper()
	encoded, err := json.Marshal(record)
	require.NoError(t, err)
	encoded, err = sjson.SetBytes(encoded, path, value)
	require.NoError(t, err)
	return encoded
}

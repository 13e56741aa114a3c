package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"stickwise/server/internal/api"
)

// batch is the body of a push or a guest merge, split into its valid records and its rejections.
type batch struct {
	records    api.PracticePush
	rejections []api.Rejection
	// guestSettings is nil if the body has no settings.
	guestSettings json.RawMessage
}

// decodeBatch validates each record separately, so that a refused record does not block the others.
func decodeBatch(r *http.Request) (batch, error) {
	body, err := readBody(r)
	if err != nil {
		return batch{}, err
	}
	var envelope struct {
		Sessions []json.RawMessage `json:"sessions"`
		Progress []json.RawMessage `json:"progress"`
		Settings json.RawMessage   `json:"settings"`
	}
	if err := json.Unmarshal(body, &envelope); err != nil {
		return batch{}, api.NewJSONError(err)
	}

	sessions, sessionRejections, err := decodeRecords[api.PracticeSession](
		envelope.Sessions, api.RejectionCollectionSessions)
	if err != nil {
		return batch{}, err
	}
	progress, progressRejections, err := decodeRecords[api.LessonProgress](
		envelope.Progress, api.RejectionCollectionProgress)
	if err != nil {
		return batch{}, err
	}
	return batch{
		records:       api.PracticePush{Sessions: sessions, Progress: progress},
		rejections:    append(sessionRejections, progressRejections...),
		guestSettings: envelope.Settings,
	}, nil
}

func decodeRecords[T any](items []json.RawMessage, collection api.RejectionCollection) ([]T, []api.Rejection, error) {
	field := string(collection)
	maxItems := int(*api.GetSchema("PracticePush").Properties[field].Value.MaxItems)
	if items == nil || len(items) > maxItems {
		return nil, nil, api.NewFieldError(field, fmt.Sprintf("expected an array of at most %d records", maxItems))
	}

	var records []T
	rejections := []api.Rejection{}
	for index, item := range items {
		record, err := api.Decode[T](item)
		if violation, ok := errors.AsType[*api.Error](err); ok {
			rejections = append(rejections, api.Rejection{Collection: collection, Index: index, Error: *violation})
			continue
		}
		if err != nil {
			return nil, nil, err
		}
		records = append(records, record)
	}
	return records, rejections, nil
}

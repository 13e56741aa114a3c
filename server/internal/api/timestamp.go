package api

import (
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

// Timestamp is a time with millisecond precision. Its JSON form equals that of JavaScript's
// Date.prototype.toISOString, so that the app can compare instants as strings.
type Timestamp struct {
	time.Time
}

// NewTimestamp converts value to UTC and truncates it to the millisecond.
func NewTimestamp(value time.Time) Timestamp {
	return Timestamp{value.UTC().Truncate(time.Millisecond)}
}

// MarshalJSON implements json.Marshaler.
func (t Timestamp) MarshalJSON() ([]byte, error) {
	return t.UTC().AppendFormat(nil, `"2006-01-02T15:04:05.000Z"`), nil
}

// UnmarshalJSON implements json.Unmarshaler.
func (t *Timestamp) UnmarshalJSON(data []byte) error {
	var value time.Time
	if err := value.UnmarshalJSON(data); err != nil {
		return err
	}
	*t = NewTimestamp(value)
	return nil
}

// TimestamptzValue implements pgtype.TimestamptzValuer.
func (t Timestamp) TimestamptzValue() (pgtype.Timestamptz, error) {
	return pgtype.Timestamptz{Time: t.Time, Valid: true}, nil
}

// ScanTimestamptz implements pgtype.TimestamptzScanner.
func (t *Timestamp) ScanTimestamptz(value pgtype.Timestamptz) error {
	*t = NewTimestamp(value.Time)
	return nil
}

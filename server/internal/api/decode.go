package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

// The range admits any wrong device clock, and excludes years that PostgreSQL or RFC 3339 cannot represent.
const (
	minYear = 1900
	maxYear = 2999
)

var timeFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
})

// Decode parses data as the generated type T, after validating it against the schema of the same name.
// The path of a refused field starts with pathPrefix.
func Decode[T any](data []byte, pathPrefix ...string) (T, error) {
	var result T
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return result, NewJSONError(err)
	}

	schema := GetSchema(reflect.TypeFor[T]().Name())
	value = normalizeValue(value, schema)
	if err := ValidateValue(value, schema, pathPrefix...); err != nil {
		return result, err
	}

	normalized, err := json.Marshal(value)
	if err != nil {
		return result, err
	}
	err = json.Unmarshal(normalized, &result)
	return result, err
}

// ValidateValue returns an *Error that names the first field of value that violates schema.
// The field's path starts with pathPrefix.
func ValidateValue(value any, schema *openapi3.Schema, pathPrefix ...string) error {
	err := schema.VisitJSON(value, timeFormats)
	if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		path := append(pathPrefix, violation.JSONPointer()...)
		return NewFieldError(strings.Join(path, "."), violation.Reason)
	}
	return err
}

// NewJSONError converts an error of json.Unmarshal to an error for the client.
func NewJSONError(err error) *Error {
	if mismatch, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return NewFieldError(mismatch.Field, "value has the wrong JSON type")
	}
	return NewError(ErrorCodeInvalidRequest, "body is not valid JSON")
}

// normalizeValue trims strings and removes the properties that schema does not declare. encoding/json matches names
// case-insensitively, so an undeclared "BPM" would otherwise set the field Bpm without being validated.
func normalizeValue(value any, schema *openapi3.Schema) any {
	switch typed := value.(type) {
	case string:
		return strings.TrimSpace(typed)
	case map[string]any:
		for name, child := range typed {
			if property, isDeclared := schema.Properties[name]; isDeclared {
				typed[name] = normalizeValue(child, property.Value)
			} else {
				delete(typed, name)
			}
		}
	case []any:
		if schema.Items != nil {
			for index, item := range typed {
				typed[index] = normalizeValue(item, schema.Items.Value)
			}
		}
	}
	return value
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("expected RFC 3339 with a year from %d to %d", minYear, maxYear)
		}
		return nil
	})
}

package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"stickwise/server/internal/api"
)

func readBody(r *http.Request) ([]byte, error) {
	body, err := io.ReadAll(r.Body)
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, api.NewError(api.ErrorCodeBodyTooLarge, fmt.Sprintf("body exceeds %d bytes", tooLarge.Limit))
	}
	if err != nil {
		return nil, api.NewError(api.ErrorCodeInvalidRequest, "body is incomplete")
	}
	return body, nil
}

// decodeBody reads the body as the generated type T, validated against the contract.
func decodeBody[T any](r *http.Request) (T, error) {
	body, err := readBody(r)
	if err != nil {
		var zero T
		return zero, err
	}
	return api.Decode[T](body)
}

// resolveQueryInteger validates the query parameter name against the contract, or returns its default if value is nil.
func resolveQueryInteger[T int | int64](r *http.Request, name string, value *T) (T, error) {
	method, path, _ := strings.Cut(r.Pattern, " ")
	parameters := api.GetContract().Paths.Value(path).GetOperation(method).Parameters
	schema := parameters.GetByInAndName(openapi3.ParameterInQuery, name).Schema.Value
	if value == nil {
		return T(schema.Default.(float64)), nil
	}
	return *value, api.ValidateValue(*value, schema, name)
}

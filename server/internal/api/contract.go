// Package api holds the types and routes generated from openapi.yaml, and validates input against its schemas.
package api

import (
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"stickwise/server"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

// GetContract returns the parsed openapi.yaml. It panics if the embedded file is malformed.
var GetContract = sync.OnceValue(func() *openapi3.T {
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	return contract
})

// GetSchema returns the contract's component schema with the given name.
func GetSchema(name string) *openapi3.Schema {
	return GetContract().Components.Schemas[name].Value
}

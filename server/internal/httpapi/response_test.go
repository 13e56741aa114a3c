package httpapi

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"stickwise/server/internal/api"
)

func TestEveryErrorCodeHasItsDocumentedStatus(t *testing.T) {
	schema := api.GetSchema("ErrorCode")
	for _, code := range schema.Enum {
		tableRow := fmt.Sprintf("\\| %d \\|.*`%s`", statusByErrorCode[api.ErrorCode(code.(string))], code)
		assert.Regexp(t, tableRow, schema.Description)
	}
}

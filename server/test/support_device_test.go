package test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stickwise/server/dev/apiclient"
	"stickwise/server/internal/api"
)

type outcomeCounts = map[api.ErrorCode]int

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	return legacy.NewRouter(api.GetContract())
})

// device is an API client that validates every response against openapi.yaml.
type device struct {
	t      *testing.T
	client apiclient.Client
	email  string
}

type response struct {
	apiclient.Response
	t *testing.T
}

func (d device) sendRequest(method, path string, body any) response {
	d.t.Helper()
	received, err := d.client.SendRequest(d.t.Context(), method, path, body)
	require.NoError(d.t, err)

	router, err := getContractRouter()
	require.NoError(d.t, err)
	request := httptest.NewRequest(method, path, nil)
	route, _, err := router.FindRoute(request)
	require.NoError(d.t, err)
	require.NoError(d.t, openapi3filter.ValidateResponse(d.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 received.Status,
		Header:                 received.Header,
		Body:                   io.NopCloser(bytes.NewReader(received.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}))
	return response{Response: received, t: d.t}
}

// decodeSuccess fails the test unless received has a 2xx status.
func decodeSuccess[T any](received response) T {
	received.t.Helper()
	require.Less(received.t, received.Status, http.StatusMultipleChoices, "body: %s", received.Body)
	var result T
	require.NoError(received.t, json.Unmarshal(received.Body, &result))
	return result
}

// getError returns the error body, or the zero value for a success.
func (r response) getError() api.Error {
	var body api.Error
	if r.Status >= http.StatusBadRequest {
		require.NoError(r.t, json.Unmarshal(r.Body, &body))
	}
	return body
}

func (r response) requireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
}

func (r response) requireError(expectedStatus int, expectedCode api.ErrorCode) {
	r.t.Helper()
	r.requireStatus(expectedStatus)
	require.Equal(r.t, expectedCode, r.getError().Code)
}

func (r response) requireInvalidField(expectedField string) {
	r.t.Helper()
	r.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.Equal(r.t, &expectedField, r.getError().Field, "body: %s", r.Body)
}

// forTest returns the device for use in the subtest t.
func (d device) forTest(t *testing.T) device {
	d.t = t
	return d
}

// connectTo returns the device, with its token, as a client of another instance.
func (d device) connectTo(server *testServer) device {
	d.client.BaseURL = server.URL
	return d
}

func (d device) requestCode(email string) response {
	return d.sendRequest(http.MethodPost, "/v1/auth/code", api.CodeRequest{Email: email})
}

// receiveCode requests a code and reads it from the mail.
func (d device) receiveCode(email string) string {
	d.t.Helper()
	code, err := d.client.RequestCode(d.t.Context(), email)
	require.NoError(d.t, err)
	return code
}

func (d device) verifyCode(email, code string) response {
	return d.sendRequest(http.MethodPost, "/v1/auth/verify", api.CodeVerification{Email: email, Code: code})
}

func (d device) signIn(email string) device {
	d.email = email
	d.client.Token = decodeSuccess[api.AuthSession](d.verifyCode(email, d.receiveCode(email))).Token
	return d
}

func (d device) signOut() {
	d.sendRequest(http.MethodPost, "/v1/auth/sign-out", nil).requireStatus(http.StatusNoContent)
}

func (d device) requestUser() response {
	return d.sendRequest(http.MethodGet, "/v1/me", nil)
}

func (d device) getUser() api.User {
	return decodeSuccess[api.User](d.requestUser())
}

func (d device) updateUser(update api.UserUpdate) api.User {
	return decodeSuccess[api.User](d.sendRequest(http.MethodPatch, "/v1/me", update))
}

func (d device) deleteAccount() {
	d.sendRequest(http.MethodDelete, "/v1/me", nil).requireStatus(http.StatusNoContent)
}

func (d device) pushPractice(push any) []api.Rejection {
	return decodeSuccess[api.PracticePushResult](d.sendRequest(http.MethodPost, "/v1/sync/push", push)).Rejections
}

func (d device) pushSessions(sessions ...api.PracticeSession) {
	require.Empty(d.t, d.pushPractice(api.PracticePush{Sessions: sessions, Progress: api.ProgressBatch{}}))
}

func (d device) pushProgress(progress ...api.LessonProgress) {
	require.Empty(d.t, d.pushPractice(api.PracticePush{Sessions: api.SessionBatch{}, Progress: progress}))
}

func (d device) pullPage(cursor int64, limit int) api.ChangePage {
	path := fmt.Sprintf("/v1/sync/changes?cursor=%d&limit=%d", cursor, limit)
	return decodeSuccess[api.ChangePage](d.sendRequest(http.MethodGet, path, nil))
}

func (d device) pullFirstPage() api.ChangePage {
	return decodeSuccess[api.ChangePage](d.sendRequest(http.MethodGet, "/v1/sync/changes", nil))
}

// pullSessionIDs pulls every page after cursor.
func (d device) pullSessionIDs(cursor int64) []string {
	var ids []string
	for hasMore := true; hasMore; {
		page := d.pullPage(cursor, 500)
		ids = append(ids, getSessionIDs(page.Sessions)...)
		cursor, hasMore = page.Cursor, page.HasMore
	}
	return ids
}

func (d device) putComposition(push api.CompositionPush) response {
	return d.sendRequest(http.MethodPut, "/v1/compositions/"+push.Composition.ID.String(), push)
}

func (d device) pushComposition(push api.CompositionPush) api.CompositionPushResult {
	return decodeSuccess[api.CompositionPushResult](d.putComposition(push))
}

func (d device) deleteComposition(id api.UUID) response {
	return d.sendRequest(http.MethodDelete, "/v1/compositions/"+id.String(), nil)
}

func (d device) listCompositions() []api.Composition {
	return decodeSuccess[api.CompositionList](d.sendRequest(http.MethodGet, "/v1/compositions", nil)).Compositions
}

func (d device) postPurchase(proof api.PurchaseProof) response {
	return d.sendRequest(http.MethodPost, "/v1/purchases", proof)
}

func (d device) submitPurchase(proof api.PurchaseProof) api.Entitlement {
	return decodeSuccess[api.Entitlement](d.postPurchase(proof))
}

func (d device) getEntitlement() api.Entitlement {
	return decodeSuccess[api.Entitlement](d.sendRequest(http.MethodGet, "/v1/entitlement", nil))
}

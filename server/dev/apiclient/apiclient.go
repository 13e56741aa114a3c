// Package apiclient calls a dev server over HTTP, for tests and benchmarks.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"time"

	"stickwise/server/dev/mailbox"
	"stickwise/server/internal/api"
)

const (
	mailTimeout      = time.Minute
	mailPollInterval = 5 * time.Millisecond
)

// Concurrent callers each keep their connection open, as devices do.
var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}, Timeout: time.Minute}

// Client sends requests as one device. Token and Header are optional.
type Client struct {
	BaseURL string
	Token   string
	Header  http.Header
}

// Response is a response that was read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// CloseIdleConnections lets a server shut down without waiting for connections that were opened and never used.
func CloseIdleConnections() {
	httpClient.CloseIdleConnections()
}

// SendRequest returns the response whatever its status. body is nil, raw bytes, or a value to encode as JSON.
func (c Client) SendRequest(ctx context.Context, method, path string, body any) (Response, error) {
	content, isRaw := body.([]byte)
	if body != nil && !isRaw {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return Response{}, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	maps.Copy(request.Header, c.Header)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

// CallRoute fails unless the status is 2xx, and decodes the response into result unless result is nil.
func (c Client) CallRoute(ctx context.Context, method, path string, body, result any) error {
	response, err := c.SendRequest(ctx, method, path, body)
	if err != nil {
		return err
	}
	if response.Status >= http.StatusMultipleChoices {
		return fmt.Errorf("%s %s: status %d: %s", method, path, response.Status, response.Body)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(response.Body, result)
}

// RequestCode requests a sign-in code and returns it from the dev server's mailbox.
func (c Client) RequestCode(ctx context.Context, email string) (string, error) {
	previousMessages, err := c.listMail(ctx, email)
	if err != nil {
		return "", err
	}
	if err := c.CallRoute(ctx, http.MethodPost, "/v1/auth/code", api.CodeRequest{Email: email}, nil); err != nil {
		return "", err
	}
	return c.WaitForCode(ctx, email, len(previousMessages))
}

// WaitForCode returns the code in the message at messageIndex of the mail for email, as soon as it has arrived.
func (c Client) WaitForCode(ctx context.Context, email string, messageIndex int) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, mailTimeout)
	defer cancel()
	for {
		messages, err := c.listMail(ctx, email)
		if err != nil {
			return "", err
		}
		if messageIndex < len(messages) {
			return messages[messageIndex].Code, nil
		}
		time.Sleep(mailPollInterval)
	}
}

// SignIn returns a copy of the client with a token for email.
func (c Client) SignIn(ctx context.Context, email string) (Client, error) {
	code, err := c.RequestCode(ctx, email)
	if err != nil {
		return c, err
	}
	var session api.AuthSession
	err = c.CallRoute(ctx, http.MethodPost, "/v1/auth/verify", api.CodeVerification{Email: email, Code: code}, &session)
	c.Token = session.Token
	return c, err
}

func (c Client) listMail(ctx context.Context, email string) ([]mailbox.Message, error) {
	var messages []mailbox.Message
	err := c.CallRoute(ctx, http.MethodGet, "/dev/mail?to="+url.QueryEscape(email), nil, &messages)
	return messages, err
}

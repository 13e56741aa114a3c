package mailbox

import (
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"regexp"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is a received mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	// Body is the plain-text part.
	Body string `json:"body"`
	// Code is the first six-digit number in Body.
	Code string `json:"code"`
}

// parseMessage reads a multipart/alternative message, whose first part is the plain text.
func parseMessage(recipient string, content io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(content)
	if err != nil {
		return Message{}, err
	}
	_, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	if err != nil {
		return Message{}, err
	}
	textPart, err := multipart.NewReader(parsed.Body, parameters["boundary"]).NextPart()
	if err != nil {
		return Message{}, err
	}
	body, err := io.ReadAll(textPart)
	if err != nil {
		return Message{}, err
	}
	return Message{
		To:      recipient,
		Subject: parsed.Header.Get("Subject"),
		Body:    string(body),
		Code:    string(codePattern.Find(body)),
	}, nil
}

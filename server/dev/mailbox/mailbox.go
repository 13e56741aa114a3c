// Package mailbox is a local SMTP server that keeps the messages it receives.
package mailbox

import (
	"io"
	"net"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"

	"stickwise/server/internal/mail"
)

// Mailbox receives mail for every address.
type Mailbox struct {
	listener  net.Listener
	onMessage func(Message) error

	mutex               sync.Mutex
	messagesByRecipient map[string][]Message
}

// Start listens on a free loopback port. It calls the optional onMessage after it stores a message,
// and reports the error of onMessage to the sender.
func Start(onMessage func(Message) error) (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	mailbox := &Mailbox{listener: listener, onMessage: onMessage, messagesByRecipient: map[string][]Message{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	server.EnableSMTPUTF8 = true
	go server.Serve(listener)
	return mailbox, nil
}

// Close stops accepting connections.
func (m *Mailbox) Close() error {
	return m.listener.Close()
}

// GetConfig returns the settings that send mail to this mailbox.
func (m *Mailbox) GetConfig() mail.Config {
	address := m.listener.Addr().(*net.TCPAddr)
	return mail.Config{
		Host:     address.IP.String(),
		Port:     address.Port,
		Security: mail.SecurityNone,
		From:     "Stickwise <sign-in@stickwise.test>",
	}
}

// ListMessages returns the messages for recipient, oldest first.
func (m *Mailbox) ListMessages(recipient string) []Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]Message{}, m.messagesByRecipient[strings.ToLower(strings.TrimSpace(recipient))]...)
}

func (m *Mailbox) addMessage(message Message) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messagesByRecipient[message.To] = append(m.messagesByRecipient[message.To], message)
}

// session implements smtp.Session for messages with one recipient.
type session struct {
	mailbox   *Mailbox
	recipient string
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := parseMessage(s.recipient, content)
	if err != nil {
		return err
	}
	s.mailbox.addMessage(message)
	if s.mailbox.onMessage == nil {
		return nil
	}
	return s.mailbox.onMessage(message)
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               { s.recipient = "" }
func (s *session) Logout() error                        { return nil }

package httpapi

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetClientAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for _, testCase := range []struct {
		name         string
		peer         string
		forwardedFor []string
		expected     string
	}{
		{"ignores the header of an untrusted peer", "192.0.2.1:5000", []string{"198.51.100.1"}, "192.0.2.1"},
		{"ignores entries that the client wrote", "10.0.0.1:5000", []string{"198.51.100.1, 192.0.2.1"}, "192.0.2.1"},
		{"skips a chain of trusted proxies", "10.0.0.1:5000", []string{"192.0.2.1", "10.0.0.2"}, "192.0.2.1"},
		{"removes a forwarded port", "10.0.0.1:5000", []string{"192.0.2.1:443"}, "192.0.2.1"},
		{"uses the proxy without a header", "10.0.0.1:5000", nil, "10.0.0.1"},
		{"stops at a malformed entry", "10.0.0.1:5000", []string{"192.0.2.1, unknown"}, "10.0.0.1"},
		{"unmaps IPv4 in IPv6", "[::ffff:10.0.0.1]:5000", []string{"::ffff:192.0.2.1"}, "192.0.2.1"},
		{"groups IPv6 by /64", "[2001:db8:1:2:3:4:5:6]:5000", nil, "2001:db8:1:2::/64"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": testCase.forwardedFor}}

			assert.Equal(t, testCase.expected, getClientAddress(request, trustedProxies))
		})
	}
}

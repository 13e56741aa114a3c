package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// One IPv6 subscriber controls a whole /64.
const ipv6SubscriberBits = 64

// getClientAddress returns the rate limit subject of r: the nearest hop that is not in trustedProxies.
// X-Forwarded-For is read from the right, because a client can write anything to its left end.
func getClientAddress(r *http.Request, trustedProxies []netip.Prefix) string {
	forwardedFor := strings.Join(r.Header.Values("X-Forwarded-For"), ",")
	hops := append(strings.Split(forwardedFor, ","), r.RemoteAddr)

	var client netip.Addr
	for _, hop := range slices.Backward(hops) {
		address, err := parseHop(strings.TrimSpace(hop))
		if err != nil {
			break
		}
		client = address.Unmap()
		if !slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(client) }) {
			break
		}
	}
	if client.Is6() {
		return netip.PrefixFrom(client, ipv6SubscriberBits).Masked().String()
	}
	return client.String()
}

// parseHop accepts an address with or without a port.
func parseHop(hop string) (netip.Addr, error) {
	if addressWithPort, err := netip.ParseAddrPort(hop); err == nil {
		return addressWithPort.Addr(), nil
	}
	return netip.ParseAddr(hop)
}

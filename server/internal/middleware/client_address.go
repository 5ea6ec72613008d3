// Package middleware holds the HTTP handlers that wrap the API and the website alike.
package middleware

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// One IPv6 subscriber controls a whole /64, so limits apply to that network.
const ipv6SubscriberPrefixLength = 64

type clientAddressKey struct{}

// ResolveClientAddress makes the caller's address available through GetClientAddress.
// X-Forwarded-For is read from the right, and only for as long as each hop is in trustedProxies.
func ResolveClientAddress(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx := context.WithValue(r.Context(), clientAddressKey{}, findClientAddress(r, trustedProxies))
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// GetClientAddress returns the key by which the caller is rate limited: an IPv4 address or an IPv6 /64 network.
func GetClientAddress(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey{}).(string)
	return address
}

func findClientAddress(r *http.Request, trustedProxies []netip.Prefix) string {
	peer, err := netip.ParseAddrPort(r.RemoteAddr)
	if err != nil {
		return r.RemoteAddr
	}
	address := peer.Addr().Unmap()
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
		forwarded, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = forwarded.Unmap()
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixLength).Masked().String()
	}
	return address.String()
}

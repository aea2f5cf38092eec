package ratelimit

import "net/netip"

const ipv6SubscriberBits = 64

// GetSubscriberAddress maps an IPv6 address to its /64, all of which one subscriber controls.
func GetSubscriberAddress(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}

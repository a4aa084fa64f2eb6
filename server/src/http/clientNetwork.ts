import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';
import proxyAddr from 'proxy-addr';

/**
 * Returns the client's IPv4 address, or its IPv6 /64 network, all of which one subscriber controls.
 * `X-Forwarded-For` counts only for hops from `trustedProxies`.
 */
export function getClientNetwork(request: IncomingMessage, trustedProxies: string[]): string {
  const addressText = proxyAddr(request, trustedProxies);
  if (!ipaddr.isValid(addressText)) return 'unknown';
  const address = ipaddr.process(addressText);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}

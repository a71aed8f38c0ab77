import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import ipAddress from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

const IPV6_NETWORK_BYTE_COUNT = 8;

/**
 * Identifies the client for rate limits: its IPv4 address, or the /64 network of its IPv6 address,
 * since one subscriber controls all of that. X-Forwarded-For counts only from `trustedProxies`.
 */
export function getClientKey(context: Context, trustedProxies: string[]): string {
  const { incoming }: HttpBindings = context.env;
  const addressText = proxyAddress(incoming, trustedProxies);
  if (!ipAddress.isValid(addressText)) {
    return 'unknown';
  }
  return ipAddress.process(addressText).toByteArray().slice(0, IPV6_NETWORK_BYTE_COUNT).join('.');
}

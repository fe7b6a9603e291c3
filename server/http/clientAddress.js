import ipaddr from 'ipaddr.js';

/**
 * @param {import('express').Request} request
 * @returns {string} What rate limits count as one client: an IPv4 address, or an IPv6 /64 prefix,
 *   since one subscriber can use every address of it.
 */
export function getClientAddress({ ip }) {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}

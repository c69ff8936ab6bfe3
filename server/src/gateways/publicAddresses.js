import dns from 'node:dns';
import https from 'node:https';

import ipaddr from 'ipaddr.js';

// A push endpoint comes from a browser, so whoever signs in could otherwise point the server at its own network.

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(text) {
  const address = ipaddr.process(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

/** Whether a URL is HTTPS on a public address or a domain name. Where a name leads is checked by `publicOnlyAgent`. */
export function isPublicUrl(text) {
  if (!URL.canParse(text)) return false;
  const { protocol, username, password, hostname } = new URL(text);
  if (protocol !== 'https:' || username || password) return false;
  const host = hostname.replace(/^\[|[\].]$/g, '');
  return ipaddr.isValid(host) ? isPublicAddress(host) : host.includes('.') && !host.endsWith('.localhost');
}

/** Wraps `dns.lookup`, to fail for a name that has any address which isn't public. */
export const publicOnly = (lookup) => (hostname, options, callback) =>
  lookup(hostname, options, (error, found, family) => {
    if (error) return callback(error);
    const addresses = options.all ? found.map(({ address }) => address) : [found];
    if (addresses.every(isPublicAddress)) return callback(null, found, family);
    return callback(Object.assign(new Error(`${hostname} is not public.`), { code: 'ENOTPUBLIC' }));
  });

/**
 * Checks the very addresses that it connects to, so a name can't change them after a check. Node looks up no name for
 * a URL that holds an address, so each URL must pass `isPublicUrl` too.
 */
export const publicOnlyAgent = () =>
  new https.Agent({ keepAlive: true, lookup: publicOnly((...args) => dns.lookup(...args)) });

import ipaddr from 'ipaddr.js';

const LOCAL_RANGES = ['private', 'uniqueLocal', 'linkLocal', 'loopback'];
const LOCAL_NAME =
  /^(?:localhost|(?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)+local\.?)$/i;

/** Whether a host is private, link-local, loopback or a `.local` name. */
export function isLocalHost(host: string): boolean {
  // Short, octal and hex IPv4 forms are refused: platforms disagree on what they mean.
  if (ipaddr.IPv4.isValidFourPartDecimal(host) || ipaddr.IPv6.isValid(host)) {
    return LOCAL_RANGES.includes(ipaddr.process(host).range());
  }
  return host.length <= 253 && LOCAL_NAME.test(host);
}

import os from 'node:os';
import ipaddr from 'ipaddr.js';
import { isLocalHost } from '@/protocol/address';

export const LOOPBACK = '127.0.0.1';
export const EVERY_ADDRESS = '0.0.0.0';

export const machineName = () => os.hostname().split('.')[0] || 'Computer';

/** Our own name on the network: the system's responder already owns the machine's. */
export const advertisedHostname = (id: string) => `clipperch-${id.slice(0, 8)}`;

function ownAddresses() {
  return Object.entries(os.networkInterfaces()).flatMap(
    ([adapter, entries = []]) => entries.map(entry => ({ adapter, ...entry })),
  );
}

/** Where a phone can reach this computer. */
export function privateAddresses(): { adapter: string; address: string }[] {
  return ownAddresses()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .filter(({ address }) => isLocalHost(address))
    .map(({ adapter, address }) => ({ adapter, address }));
}

function hostOf(url: string): string {
  return URL.canParse(url)
    ? new URL(url).hostname.replace(/[[\]]|\.$/g, '')
    : '';
}

export function isLoopbackUrl(url: string): boolean {
  const host = hostOf(url);
  return (
    host === 'localhost' ||
    (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')
  );
}

/**
 * A phone's Origin is the address that it dialled; a web page's is its own site. Matching
 * Host would prove nothing, since any site can point its name at this computer.
 */
export function isOwnOrigin(origin: string, computerId: string): boolean {
  const ownHosts = [
    ...ownAddresses().map(({ address }) => address),
    `${machineName().toLowerCase()}.local`,
    `${advertisedHostname(computerId)}.local`,
  ];
  return isLoopbackUrl(origin) || ownHosts.includes(hostOf(origin));
}

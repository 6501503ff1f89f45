import { isLocalHost } from '@/protocol/address';
import type { Endpoint } from '@/src/types/platform.type';

/** `host:port`, as it is shown and dialled. */
export const formatEndpoint = ({ host, port }: Endpoint) =>
  host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;

export const hasEndpoint = (
  endpoints: readonly Endpoint[],
  { host, port }: Endpoint,
) => endpoints.some(other => other.host === host && other.port === port);

/** Local, and without an IPv6 zone, which crashes Android's WebSocket. */
export const isDialableHost = (host: string) =>
  isLocalHost(host) && !host.includes('%');

import type { CompanionTransport } from '@/protocol/transport.type';
import { CLOSE_CODES } from '@/protocol/vocabulary';
import { createTransport } from '@/protocol/wire';
import { formatEndpoint, isDialableHost } from '@/src/libs/endpoint';
import type { Endpoint } from '@/src/types/platform.type';

/** The real transport: the platform's WebSocket, to the local network only. */
export function createSocketTransport(endpoint: Endpoint): CompanionTransport {
  return createTransport(({ opened, deliver, end }) => {
    if (!isDialableHost(endpoint.host)) {
      throw new Error('Not an address on the local network');
    }
    const socket = new WebSocket(`ws://${formatEndpoint(endpoint)}`);
    const hangUp = () => socket.close(CLOSE_CODES.normal);
    let abandoned = false;

    socket.onopen = () => (abandoned ? hangUp() : opened());
    socket.onerror = end;
    socket.onclose = end;
    socket.onmessage = ({ data }) => {
      if (typeof data === 'string') {
        deliver(data);
      }
    };
    return {
      send: text => socket.send(text),
      close() {
        // Android ignores a close while connecting, so the socket may still open later.
        abandoned = true;
        hangUp();
      },
    };
  });
}

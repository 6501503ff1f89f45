import { encodeGreeting } from '@/protocol/envelope';
import { TIMINGS } from '@/protocol/limits';
import { randomId } from '@/protocol/random-id';
import { formatEndpoint } from '@/src/libs/endpoint';
import { toCandidate } from '@/src/schema/announcement.schema';
import { createInboundReader } from '@/src/service/inbound.service';
import { platform } from '@/src/service/platform.service';
import type { Candidate } from '@/src/types/computer.type';
import type { Endpoint } from '@/src/types/platform.type';

/** `unidentified` answered but did not say who it is: ask before pairing with it in clear. */
export type Lookup =
  | { result: 'unreachable' }
  | { result: 'identified' | 'unidentified'; candidate: Candidate };

/** Asks a typed address for what a text record would have said. */
export function lookUp(endpoint: Endpoint): Promise<Lookup> {
  const transport = platform().createTransport(endpoint);
  const read = createInboundReader();
  const hangUp = () => transport.close();
  let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(
    hangUp,
    TIMINGS.authMs,
  );
  let lookup: Lookup = { result: 'unreachable' };

  transport.onMessage(text => {
    const event = read(text)?.event;
    if (event?.type === 'info') {
      lookup = {
        result: 'identified',
        candidate: toCandidate(event.payload, [endpoint]),
      };
      hangUp();
    }
  });
  return new Promise(resolve => {
    transport.onClose(() => {
      clearTimeout(timer);
      timer = undefined;
      resolve(lookup);
    });
    transport.connect().then(() => {
      if (timer) {
        const info = {
          id: formatEndpoint(endpoint),
          name: endpoint.host,
          ver: '2.0',
        };
        lookup = {
          result: 'unidentified',
          candidate: toCandidate(info, [endpoint]),
        };
        clearTimeout(timer);
        timer = setTimeout(hangUp, TIMINGS.acknowledgeMs);
        transport.send(encodeGreeting('info', {}, randomId()));
      }
    }, hangUp);
  });
}

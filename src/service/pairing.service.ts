import { encodeGreeting } from '@/protocol/envelope';
import { TIMINGS } from '@/protocol/limits';
import type { EventMap } from '@/protocol/message.type';
import { randomId } from '@/protocol/random-id';
import { newSecret } from '@/protocol/secure/secrets';
import { createSecureTransport } from '@/protocol/secure/secure-transport';
import { dial } from '@/src/service/dial.service';
import { createInboundReader } from '@/src/service/inbound.service';
import { platform } from '@/src/service/platform.service';
import type { Candidate } from '@/src/types/computer.type';
import type { Route } from '@/src/types/link.type';
import type { Endpoint } from '@/src/types/platform.type';

const ENCRYPTED_TOKEN = /^[0-9a-f]{64}$/;

export interface PairingGrant {
  token: string;
  endpoint: Endpoint;
  /** The open connection, for the link to go on over. */
  route?: Route;
}

export interface PairingFailure {
  /** `unverified`: the computer broke the steps that make the code trustworthy. */
  stage: 'declined' | 'timedOut' | 'unreachable' | 'lost' | 'unverified';
  reason?: string;
}

interface PairingListener {
  onCode(code: string): void;
  onGrant(grant: PairingGrant): void;
  onFailure(failure: PairingFailure): void;
}

/** One try at pairing, never repeated by itself. Returns a function that cancels it. */
export function requestPairing(
  candidate: Candidate,
  listener: PairingListener,
): () => void {
  const route = dial(candidate.endpoints);
  const secure = candidate.encrypted
    ? createSecureTransport(route.transport)
    : undefined;
  const transport = secure ?? route.transport;
  const nonce = newSecret();
  const read = createInboundReader();
  let code: string | undefined;
  let waiting = true;
  let timer = setTimeout(() => fail({ stage: 'unreachable' }), TIMINGS.authMs);

  function stopWaiting() {
    waiting = false;
    clearTimeout(timer);
    transport.onClose(() => {});
  }

  function cancel() {
    stopWaiting();
    transport.close();
  }

  function fail(failure: PairingFailure) {
    cancel();
    listener.onFailure(failure);
  }

  function showCode(offer: EventMap['pair.code']) {
    // Over the encrypted link the computer's digits are ignored: only ours prove anything.
    code = secure
      ? offer.nonce && secure.codeFor(nonce, offer.nonce)
      : offer.code;
    return code ? listener.onCode(code) : fail({ stage: 'unverified' });
  }

  function conclude({ allowed, token, reason }: EventMap['pair.result']) {
    const endpoint = route.endpoint();
    if (!allowed) {
      return fail({ stage: 'declined', reason });
    }
    if (
      !token ||
      !endpoint ||
      (secure && !(code && ENCRYPTED_TOKEN.test(token)))
    ) {
      return fail({ stage: 'unverified' });
    }
    stopWaiting();
    const backlog: string[] = [];
    transport.onMessage(text => backlog.push(text));
    listener.onGrant({
      token,
      endpoint,
      route: { transport, backlog, endpoint: route.endpoint },
    });
  }

  transport.onClose(() =>
    fail({ stage: route.endpoint() ? 'lost' : 'unreachable' }),
  );
  transport.onMessage(text => {
    const event = read(text)?.event;
    if (event?.type === 'pair.code' && !code) {
      showCode(event.payload);
    } else if (event?.type === 'pair.result') {
      conclude(event.payload);
    }
  });
  transport.connect().then(() => {
    if (waiting) {
      clearTimeout(timer);
      timer = setTimeout(() => fail({ stage: 'timedOut' }), TIMINGS.pairingMs);
      const deviceName = platform().device.name;
      transport.send(
        encodeGreeting(
          'pair.request',
          secure ? { deviceName, nonce } : { deviceName },
          randomId(),
        ),
      );
    }
  }, cancel);
  return cancel;
}

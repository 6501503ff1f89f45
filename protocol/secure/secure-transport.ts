import { equalBytes } from '@noble/ciphers/utils.js';
import { LIMITS } from '@/protocol/limits';
import { decodeFrame, encodeFrame, PROLOGUE } from '@/protocol/secure/frame';
import { Handshake, NO_BYTES } from '@/protocol/secure/noise';
import { sealWire } from '@/protocol/secure/sealed-wire';
import { digestOf, pairingCode } from '@/protocol/secure/secrets';
import type { CompanionTransport, Wire } from '@/protocol/transport.type';
import { createTransport } from '@/protocol/wire';

export interface SecureTransport extends CompanionTransport {
  /** The pairing code, or undefined when the computer did not commit to that nonce. */
  codeFor(phoneNonce: string, computerNonce: string): string | undefined;
}

/** The phone's end of the encrypted link: a later connection with a token, a pairing without. */
export function createSecureTransport(
  carrier: CompanionTransport,
  token?: string,
): SecureTransport {
  let link:
    | { wire: Wire; handshakeHash: Uint8Array; commitment: Uint8Array }
    | undefined;
  let progressListener: (() => void) | undefined;

  const transport = createTransport(({ opened, deliver, end }) => {
    async function shakeHands() {
      const handshake = new Handshake({
        initiator: true,
        prologue: PROLOGUE,
        psk: token === undefined ? undefined : digestOf(token),
      });
      carrier.onMessage(reply => {
        try {
          const commitment = handshake.read(decodeFrame('noise.reply', reply));
          const session = handshake.split();
          const wire = sealWire(carrier, session, LIMITS.eventChars, () =>
            progressListener?.(),
          );
          wire.onMessage(deliver);
          wire.onClose(end);
          link = { wire, commitment, handshakeHash: session.handshakeHash };
          opened();
        } catch {
          end();
        }
      });
      const connected = carrier.connect();
      // Making the key is the slow part on a phone, so it overlaps with opening the socket.
      const hello = handshake.write(NO_BYTES);
      await connected;
      carrier.send(
        encodeFrame(token === undefined ? 'noise.pair' : 'noise.resume', hello),
      );
    }

    carrier.onClose(end);
    shakeHands().catch(end);
    return {
      send: text => link?.wire.send(text),
      close: code => carrier.close(code),
    };
  });

  return {
    ...transport,
    onProgress(listener) {
      progressListener = listener;
    },
    codeFor: (phoneNonce, computerNonce) =>
      link && equalBytes(digestOf(computerNonce), link.commitment)
        ? pairingCode(link.handshakeHash, phoneNonce, computerNonce)
        : undefined,
  };
}

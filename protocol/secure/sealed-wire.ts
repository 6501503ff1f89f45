import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { decodeFrame, encodeFrame } from '@/protocol/secure/frame';
import type { NoiseSession } from '@/protocol/secure/noise';
import type { Wire } from '@/protocol/transport.type';
import { CLOSE_CODES } from '@/protocol/vocabulary';
import { createWire } from '@/protocol/wire';

// Far below Noise's limit, so that a phone decrypts each piece within a frame and a
// long message on slow Wi-Fi keeps showing that the link is alive.
const PIECE_BYTES = 16 * 1024;
const LAST = 0;
const MORE = 1;

// Hermes has no TextDecoder.
const percentEncode = (bytes: Uint8Array) =>
  escape(Reflect.apply(String.fromCharCode, null, bytes));

/** Encrypts a wire whose handshake is done. Any frame that is not the next one ends it. */
export function sealWire(
  carrier: Wire,
  session: NoiseSession,
  maxBytes: number,
  onPiece?: () => void,
): Wire {
  let pieces: string[] = [];
  let receivedBytes = 0;

  const { wire, deliver } = createWire({
    close: code => carrier.close(code),
    send(text) {
      const bytes = utf8ToBytes(text);
      for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
        const end = start + PIECE_BYTES;
        const piece = concatBytes(
          Uint8Array.of(end < bytes.length ? MORE : LAST),
          bytes.subarray(start, end),
        );
        carrier.send(
          encodeFrame('noise.data', session.outgoing.next().encrypt(piece)),
        );
      }
    },
  });

  /** The whole message once its last piece is in. */
  function unseal(frame: string): string | undefined {
    const sealed = decodeFrame('noise.data', frame);
    receivedBytes += sealed.length;
    if (receivedBytes > maxBytes) {
      wire.close(CLOSE_CODES.tooBig);
      return undefined;
    }
    const piece = session.incoming.next().decrypt(sealed);
    pieces.push(percentEncode(piece.subarray(1)));
    if (piece[0] === MORE) {
      onPiece?.();
      return undefined;
    }
    const text = decodeURIComponent(pieces.join(''));
    pieces = [];
    receivedBytes = 0;
    return text;
  }

  carrier.onClose(() => wire.close());
  carrier.onMessage(frame => {
    let text: string | undefined;
    try {
      text = unseal(frame);
    } catch {
      wire.close(CLOSE_CODES.refused);
    }
    if (text !== undefined) {
      deliver(text);
    }
  });
  return wire;
}

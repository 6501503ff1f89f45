import { sha256 } from '@noble/hashes/sha2.js';
import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  randomBytes,
} from '@noble/hashes/utils.js';

/** A token or a nonce: 32 random bytes, in hex. */
export const newSecret = () => bytesToHex(randomBytes(32));

/** A token's link key, or the commitment to a nonce. */
export const digestOf = (secret: string): Uint8Array =>
  sha256(hexToBytes(secret));

/**
 * The six digits that both screens show. The computer commits to its nonce before it
 * sees the phone's, so nobody in the middle can steer two handshakes to one code.
 */
export function pairingCode(
  handshakeHash: Uint8Array,
  phoneNonce: string,
  computerNonce: string,
): string {
  const digest = sha256(
    concatBytes(
      handshakeHash,
      hexToBytes(phoneNonce),
      hexToBytes(computerNonce),
    ),
  );
  const code = digest.reduce(
    (remainder, byte) => (remainder * 256 + byte) % 1_000_000,
    0,
  );
  return String(code).padStart(6, '0');
}

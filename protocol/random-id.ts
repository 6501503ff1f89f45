import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

/** A version 4 UUID. Hermes has no `crypto.randomUUID`. */
export function randomId(): string {
  return bytesToHex(randomBytes(15)).replace(
    /(.{8})(.{4})(.{3})(.{3})/,
    '$1-$2-4$3-8$4-',
  );
}

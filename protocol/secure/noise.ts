// Noise_NN and Noise_NNpsk0 over 25519, ChaChaPoly and SHA256, in the names of
// the Noise Protocol Framework:
//   NN:  -> e       NNpsk0:  -> psk, e
//        <- e, ee            <- e, ee
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const KEY_BYTES = 32;
export const NO_BYTES = new Uint8Array(0);

class CipherState {
  private readonly key: Uint8Array;
  private count = 0;

  constructor(key: Uint8Array) {
    this.key = key;
  }

  /** The cipher for the next message. Its `decrypt` throws on any tampering. */
  next(associatedData?: Uint8Array) {
    const nonce = new DataView(new ArrayBuffer(12));
    nonce.setUint32(4, this.count % 2 ** 32, true);
    nonce.setUint32(8, Math.floor(this.count / 2 ** 32), true);
    this.count += 1;
    return chacha20poly1305(
      this.key,
      new Uint8Array(nonce.buffer),
      associatedData,
    );
  }
}

export interface NoiseSession {
  outgoing: CipherState;
  incoming: CipherState;
  handshakeHash: Uint8Array;
}

interface HandshakeOptions {
  initiator: boolean;
  prologue: Uint8Array;
  /** With one the pattern is NNpsk0, without one NN. */
  psk?: Uint8Array;
  /** Fresh unless given, as test vectors give it. */
  ephemeralSecret?: Uint8Array;
}

/** Each side writes one message and reads one, the initiator writing first, then splits. */
export class Handshake {
  private readonly options: HandshakeOptions;
  private readonly secret: Uint8Array;
  private hash: Uint8Array;
  private chainingKey: Uint8Array;
  private cipher?: CipherState;
  private remoteEphemeral: Uint8Array = NO_BYTES;

  constructor(options: HandshakeOptions) {
    this.options = options;
    this.secret = options.ephemeralSecret ?? randomBytes(KEY_BYTES);
    const name = utf8ToBytes(
      `Noise_${options.psk ? 'NNpsk0' : 'NN'}_25519_ChaChaPoly_SHA256`,
    );
    // NN's name is exactly 32 bytes, so neither name needs padding.
    this.hash = name.length > KEY_BYTES ? sha256(name) : name;
    this.chainingKey = this.hash;
    this.mixHash(options.prologue);
    if (options.psk) {
      this.mixKeyAndHash(options.psk);
    }
  }

  write(payload: Uint8Array): Uint8Array {
    const ephemeral = x25519.getPublicKey(this.secret);
    this.mixEphemeral(ephemeral);
    if (!this.options.initiator) {
      this.mixSharedSecret();
    }
    const sealed = this.cipher?.next(this.hash).encrypt(payload) ?? payload;
    this.mixHash(sealed);
    return concatBytes(ephemeral, sealed);
  }

  /** Throws when the message is malformed or was not written with the same key. */
  read(message: Uint8Array): Uint8Array {
    if (message.length < KEY_BYTES) {
      throw new Error('The handshake message is too short');
    }
    this.remoteEphemeral = message.slice(0, KEY_BYTES);
    this.mixEphemeral(this.remoteEphemeral);
    if (this.options.initiator) {
      this.mixSharedSecret();
    }
    const sealed = message.slice(KEY_BYTES);
    const payload = this.cipher?.next(this.hash).decrypt(sealed) ?? sealed;
    this.mixHash(sealed);
    return payload;
  }

  split(): NoiseSession {
    const [first, second] = this.derive(NO_BYTES);
    const { initiator } = this.options;
    return {
      outgoing: new CipherState(initiator ? first : second),
      incoming: new CipherState(initiator ? second : first),
      handshakeHash: this.hash,
    };
  }

  private mixEphemeral(publicKey: Uint8Array) {
    this.mixHash(publicKey);
    if (this.options.psk) {
      this.mixKey(publicKey);
    }
  }

  private mixSharedSecret() {
    this.mixKey(x25519.getSharedSecret(this.secret, this.remoteEphemeral));
  }

  private mixHash(data: Uint8Array) {
    this.hash = sha256(concatBytes(this.hash, data));
  }

  private mixKey(material: Uint8Array) {
    const [chainingKey, key] = this.derive(material);
    this.chainingKey = chainingKey;
    this.cipher = new CipherState(key);
  }

  private mixKeyAndHash(material: Uint8Array) {
    const [chainingKey, hashed, key] = this.derive(material);
    this.chainingKey = chainingKey;
    this.mixHash(hashed);
    this.cipher = new CipherState(key);
  }

  private derive(material: Uint8Array) {
    const keys = hkdf(
      sha256,
      material,
      this.chainingKey,
      NO_BYTES,
      3 * KEY_BYTES,
    );
    const key = (index: number) =>
      keys.slice(index * KEY_BYTES, (index + 1) * KEY_BYTES);
    return [key(0), key(1), key(2)] as const;
  }
}

// Checks both Noise patterns against a file of test vectors in cacophony's format.
import { readFileSync } from 'node:fs';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { Handshake } from '@/protocol/secure/noise';

type Role = 'init' | 'resp';

type Vector = Record<`${Role}_${'prologue' | 'ephemeral'}`, string> &
  Partial<Record<`${Role}_psks`, string[]>> & {
    protocol_name: string;
    handshake_hash: string;
    messages: { payload: string; ciphertext: string }[];
  };

const PROTOCOLS = [
  'Noise_NN_25519_ChaChaPoly_SHA256',
  'Noise_NNpsk0_25519_ChaChaPoly_SHA256',
];
const HANDSHAKE_MESSAGES = 2;

function partyOf(vector: Vector, role: Role) {
  const psk = vector[`${role}_psks`]?.[0];
  const handshake = new Handshake({
    initiator: role === 'init',
    prologue: hexToBytes(vector[`${role}_prologue`]),
    ephemeralSecret: hexToBytes(vector[`${role}_ephemeral`]),
    psk: psk === undefined ? undefined : hexToBytes(psk),
  });
  let split: ReturnType<Handshake['split']> | undefined;
  const session = () => (split ??= handshake.split());
  return {
    session,
    write: (index: number, payload: Uint8Array) =>
      index < HANDSHAKE_MESSAGES
        ? handshake.write(payload)
        : session().outgoing.next().encrypt(payload),
    read: (index: number, message: Uint8Array) =>
      index < HANDSHAKE_MESSAGES
        ? handshake.read(message)
        : session().incoming.next().decrypt(message),
  };
}

function expectBytes(what: string, actual: Uint8Array, expected: string) {
  if (bytesToHex(actual) !== expected) {
    throw new Error(`${what} is ${bytesToHex(actual)}, not ${expected}`);
  }
}

function replay(vector: Vector) {
  const initiator = partyOf(vector, 'init');
  const responder = partyOf(vector, 'resp');
  vector.messages.forEach(({ payload, ciphertext }, index) => {
    const [sender, receiver] =
      index % 2 === 0 ? [initiator, responder] : [responder, initiator];
    expectBytes(
      `Message ${index}`,
      sender.write(index, hexToBytes(payload)),
      ciphertext,
    );
    expectBytes(
      `Payload ${index}`,
      receiver.read(index, hexToBytes(ciphertext)),
      payload,
    );
  });
  for (const party of [initiator, responder]) {
    expectBytes(
      'The handshake hash',
      party.session().handshakeHash,
      vector.handshake_hash,
    );
  }
}

const file = process.argv[2];
if (!file) {
  console.error('Usage: npm run check:noise -- VECTORS.json');
  process.exit(2);
}
const { vectors } = JSON.parse(readFileSync(file, 'utf8')) as {
  vectors: Vector[];
};
for (const protocol of PROTOCOLS) {
  const own = vectors.filter(vector => vector.protocol_name === protocol);
  if (own.length === 0) {
    throw new Error(`The file has no vector for ${protocol}`);
  }
  own.forEach(replay);
  console.log(
    `${protocol}: ${own.flatMap(vector => vector.messages).length} messages and the handshake hash match`,
  );
}

import { equalBytes } from '@noble/ciphers/utils.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import type { PairedPhone } from '@/protocol/computer/gate.type';
import { encodeEvent, parseEnvelope } from '@/protocol/envelope';
import { LIMITS, TIMINGS } from '@/protocol/limits';
import { greetingSchemas, readMessage } from '@/protocol/message.schema';
import type { ComputerInfo } from '@/protocol/model.type';
import { decodeFrame, encodeFrame, PROLOGUE } from '@/protocol/secure/frame';
import { Handshake, NO_BYTES } from '@/protocol/secure/noise';
import { sealWire } from '@/protocol/secure/sealed-wire';
import { digestOf, newSecret, pairingCode } from '@/protocol/secure/secrets';
import type { Wire } from '@/protocol/transport.type';
import { CLOSE_CODES } from '@/protocol/vocabulary';

export interface PairingRequest {
  wire: Wire;
  deviceName: string;
  code: string;
  /** Sends the code and the nonce behind it. Each reveal is one guess for an attacker. */
  reveal(): void;
}

/** `onGone` fires when the socket ends before anyone else has taken over its wire. */
interface Reception {
  info(): ComputerInfo;
  phones(): PairedPhone[];
  onPairingRequest(request: PairingRequest): void;
  onAuth(wire: Wire, phoneId: string): void;
  onGone(): void;
}

const readGreeting = (text: string) =>
  readMessage(greetingSchemas, parseEnvelope(text, LIMITS.commandChars));

/** Walks a new socket through the handshake to its first message. Any misstep closes it. */
export function greet(socket: Wire, reception: Reception): void {
  const refuse = () => socket.close(CLOSE_CODES.refused);
  const deadline = setTimeout(refuse, TIMINGS.authMs);

  function expectNext(wire: Wire, step: (text: string) => void) {
    wire.onClose(() => {
      clearTimeout(deadline);
      reception.onGone();
    });
    wire.onMessage(text => {
      try {
        step(text);
      } catch {
        refuse();
      }
    });
  }

  function reply(handshake: Handshake, payload: Uint8Array) {
    socket.send(encodeFrame('noise.reply', handshake.write(payload)));
    const session = handshake.split();
    // A character takes up to three bytes.
    return {
      wire: sealWire(socket, session, 3 * LIMITS.commandChars),
      hash: session.handshakeHash,
    };
  }

  function pair(hello: Uint8Array) {
    const handshake = new Handshake({ initiator: false, prologue: PROLOGUE });
    handshake.read(hello);
    const nonce = newSecret();
    const { wire, hash } = reply(handshake, digestOf(nonce));
    expectNext(wire, text => {
      const request = readGreeting(text);
      if (request?.type !== 'pair.request') {
        return refuse();
      }
      clearTimeout(deadline);
      wire.onMessage(refuse);
      const code = pairingCode(hash, request.payload.nonce, nonce);
      reception.onPairingRequest({
        wire,
        code,
        deviceName: request.payload.deviceName,
        reveal: () =>
          wire.send(encodeEvent('pair.code', { code, nonce }, request.id)),
      });
    });
  }

  function resume(hello: Uint8Array) {
    for (const phone of reception.phones()) {
      const psk = hexToBytes(phone.key);
      const handshake = new Handshake({
        initiator: false,
        prologue: PROLOGUE,
        psk,
      });
      try {
        handshake.read(hello);
      } catch {
        continue;
      }
      // The hello could be a recording. Only `auth` from inside the link proves the phone.
      const { wire } = reply(handshake, NO_BYTES);
      return expectNext(wire, text => {
        const auth = readGreeting(text);
        if (
          auth?.type !== 'auth' ||
          !equalBytes(digestOf(auth.payload.token), psk)
        ) {
          return refuse();
        }
        clearTimeout(deadline);
        reception.onAuth(wire, phone.id);
      });
    }
    refuse();
  }

  let toldInfo = false;
  expectNext(socket, text => {
    const opening = parseEnvelope(text, LIMITS.commandChars);
    if (opening?.type === 'info' && !toldInfo) {
      toldInfo = true;
      socket.send(encodeEvent('info', reception.info(), opening.id));
    } else if (opening?.type === 'noise.pair') {
      pair(decodeFrame('noise.pair', text));
    } else {
      resume(decodeFrame('noise.resume', text));
    }
  });
}

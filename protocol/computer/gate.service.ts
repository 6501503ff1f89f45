import { bytesToHex } from '@noble/hashes/utils.js';
import { describeComputer } from '@/protocol/computer/description';
import type { Gate, GateOptions } from '@/protocol/computer/gate.type';
import { greet } from '@/protocol/computer/greeter';
import { createPairingDesk, decline } from '@/protocol/computer/pairing-desk';
import { encodeEvent } from '@/protocol/envelope';
import { LIMITS } from '@/protocol/limits';
import { randomId } from '@/protocol/random-id';
import { digestOf, newSecret } from '@/protocol/secure/secrets';
import { createSignal } from '@/protocol/signal';
import type { Wire } from '@/protocol/transport.type';
import { CLOSE_CODES } from '@/protocol/vocabulary';

interface Visitor {
  /** The socket at first, then the encrypted wire over it. */
  wire: Wire;
  address: string;
  /** Set once the phone is let in. */
  phoneId?: string;
}

function deny(wire: Wire) {
  wire.send(encodeEvent('auth.denied', {}));
  wire.close(CLOSE_CODES.refused);
}

export function createGate({ host, identity, phones }: GateOptions): Gate {
  const visitors = new Set<Visitor>();
  const changed = createSignal();
  const desk = createPairingDesk(changed.emit);

  function revoke(phoneId: string) {
    phones.write(
      phones
        .read()
        .map(phone =>
          phone.id === phoneId ? { ...phone, revoked: true } : phone,
        ),
    );
    [...visitors]
      .filter(visitor => visitor.phoneId === phoneId)
      .forEach(visitor => deny(visitor.wire));
    changed.emit();
  }

  function letIn(visitor: Visitor, phoneId: string) {
    visitor.phoneId = phoneId;
    host.attach(visitor.wire, {
      onForget: () => revoke(phoneId),
      onClose() {
        visitors.delete(visitor);
        changed.emit();
      },
    });
    changed.emit();
  }

  function authenticate(visitor: Visitor, phoneId: string) {
    if (!phones.read().some(phone => phone.id === phoneId && !phone.revoked)) {
      return deny(visitor.wire);
    }
    letIn(visitor, phoneId);
  }

  function enrol(visitor: Visitor, name: string) {
    const paired = phones.read().filter(phone => !phone.revoked);
    if (paired.length >= LIMITS.pairedPhones) {
      return decline(
        visitor.wire,
        'This computer has too many paired phones. Revoke one there first.',
      );
    }
    const revoked = phones
      .read()
      .filter(phone => phone.revoked)
      .slice(-LIMITS.pairedPhones);
    const token = newSecret();
    const phone = {
      id: randomId(),
      name,
      key: bytesToHex(digestOf(token)),
      pairedAt: new Date().toISOString(),
      revoked: false,
    };
    try {
      phones.write([...revoked, ...paired, phone]);
    } catch {
      return decline(
        visitor.wire,
        "The computer couldn't store the pairing. Check its disk.",
      );
    }
    visitor.wire.send(encodeEvent('pair.result', { allowed: true, token }));
    letIn(visitor, phone.id);
  }

  function isCrowded(address: string) {
    const strangers = [...visitors].filter(visitor => !visitor.phoneId);
    return (
      strangers.length >= LIMITS.socketsBeforeAuth ||
      strangers.filter(visitor => visitor.address === address).length >=
        LIMITS.socketsBeforeAuthPerAddress
    );
  }

  return {
    accept(socket, address) {
      if (isCrowded(address)) {
        return socket.close(CLOSE_CODES.busy);
      }
      const visitor: Visitor = { wire: socket, address };
      visitors.add(visitor);
      greet(socket, {
        info: () => describeComputer(identity()),
        phones: () => phones.read(),
        onPairingRequest(request) {
          visitor.wire = request.wire;
          desk.raise(request);
        },
        onAuth(wire, phoneId) {
          visitor.wire = wire;
          authenticate(visitor, phoneId);
        },
        onGone() {
          visitors.delete(visitor);
          desk.withdraw(visitor.wire);
        },
      });
    },

    answer(promptId, allowed) {
      const claimed = desk.claim(promptId);
      const visitor = [...visitors].find(({ wire }) => wire === claimed?.wire);
      if (!claimed || !visitor) {
        return false;
      }
      if (allowed) {
        enrol(visitor, claimed.prompt.deviceName);
      } else {
        decline(visitor.wire);
      }
      return true;
    },

    prompt: desk.prompt,
    revoke,
    connectedPhoneIds: () => [
      ...new Set([...visitors].flatMap(visitor => visitor.phoneId ?? [])),
    ],
    onChange: changed.subscribe,
    disconnectAll: () =>
      [...visitors].forEach(visitor =>
        visitor.wire.close(CLOSE_CODES.goingAway),
      ),
  };
}

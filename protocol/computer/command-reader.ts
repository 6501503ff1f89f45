import { Refusal } from '@/protocol/computer/refusal';
import { encodeEvent, parseEnvelope } from '@/protocol/envelope';
import { LIMITS } from '@/protocol/limits';
import { commandSchemas, readMessage } from '@/protocol/message.schema';
import type { CommandMap, Envelope, MessageOf } from '@/protocol/message.type';
import { createRateLimit } from '@/protocol/rate-limit';
import type { Wire } from '@/protocol/transport.type';
import { CLOSE_CODES } from '@/protocol/vocabulary';

const REMEMBERED_IDS = 256;

export type Command = MessageOf<CommandMap> & { id: string };

/** Carries out a command. What it returns is done after the acknowledgement has gone. */
type CarryOut = (command: Command) => Promise<() => void>;

/** Checks what a phone sends and answers each command with exactly one acknowledgement. */
export function readCommands(wire: Wire, carryOut: CarryOut): void {
  const mayCommand = createRateLimit(LIMITS.commandsPerSecond, 1000);
  const mayStay = createRateLimit(10 * LIMITS.commandsPerSecond, 1000);
  let recentIds: string[] = [];

  function check(envelope: Envelope, id: string): Command {
    if (!mayCommand()) {
      throw new Refusal('too-fast', 'Too many commands at once. Try again.');
    }
    const command = readMessage(commandSchemas, envelope);
    if (!command) {
      throw new Refusal(
        'invalid',
        "The computer couldn't understand that command",
      );
    }
    if (recentIds.includes(id)) {
      throw new Refusal(
        'duplicate',
        'The computer has already had that command',
      );
    }
    recentIds = [...recentIds.slice(-REMEMBERED_IDS), id];
    return { ...command, id };
  }

  async function answer(envelope: Envelope, id: string) {
    try {
      const followUp = await carryOut(check(envelope, id));
      wire.send(encodeEvent('ack', { ok: true }, id));
      followUp();
    } catch (error) {
      const { code, message } =
        error instanceof Refusal
          ? error
          : new Refusal('failed', 'Something went wrong on the computer');
      wire.send(encodeEvent('ack', { ok: false, code, message }, id));
    }
  }

  wire.onMessage(text => {
    if (!mayStay()) {
      return wire.close(CLOSE_CODES.refused);
    }
    if (text.length > LIMITS.commandChars) {
      return wire.close(CLOSE_CODES.tooBig);
    }
    const envelope = parseEnvelope(text, LIMITS.commandChars);
    if (envelope?.id && Object.hasOwn(commandSchemas, envelope.type)) {
      void answer(envelope, envelope.id);
    }
  });
}

import { LIMITS } from '@/protocol/limits';
import type {
  CommandMap,
  Envelope,
  EventMap,
  GreetingMap,
} from '@/protocol/message.type';
import { envelopeSchema } from '@/protocol/message.schema';
import { accept } from '@/protocol/model.schema';

/** Makes the one typed way to write a family of messages. */
function encoderOf<Map>() {
  return <Type extends keyof Map>(
    type: Type,
    payload: Map[Type],
    id?: string,
  ): string => JSON.stringify({ id, type, payload });
}

export const encodeRequest = encoderOf<CommandMap>();
export const encodeGreeting = encoderOf<GreetingMap>();
export const encodeEvent = encoderOf<EventMap>();

function nestsDeeperThan(value: unknown, depth: number): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (depth === 0 ||
      Object.values(value).some(inner => nestsDeeperThan(inner, depth - 1)))
  );
}

/** Undefined for anything but a well-formed message within the limits. */
export function parseEnvelope(
  text: string,
  maxChars: number,
): Envelope | undefined {
  if (text.length > maxChars) {
    return undefined;
  }
  let parsed: unknown;
  try {
    parsed = JSON.parse(text);
  } catch {
    return undefined;
  }
  return nestsDeeperThan(parsed, LIMITS.messageDepth)
    ? undefined
    : accept(envelopeSchema, parsed);
}

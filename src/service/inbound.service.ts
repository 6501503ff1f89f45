import { parseEnvelope } from '@/protocol/envelope';
import { LIMITS } from '@/protocol/limits';
import { eventSchemas, readMessage } from '@/protocol/message.schema';
import type { ComputerEvent, Envelope } from '@/protocol/message.type';
import { accept, statusFieldSchemas } from '@/protocol/model.schema';
import type { Inbound } from '@/src/types/link.type';

const STATUS_FIELDS = Object.entries(statusFieldSchemas);

/** Checks one connection's messages. Undefined for one that is not even well formed. */
export function createInboundReader(): (text: string) => Inbound | undefined {
  // Most of a tick repeats the last. A repeated field skips its schema and keeps its
  // identity, which is what lets the screens stay still.
  const lastFields = new Map<string, { json: string; value: unknown }>();

  function readStatus({ id, payload }: Envelope): ComputerEvent | undefined {
    const good: Record<string, unknown> = {};
    for (const [field, schema] of STATUS_FIELDS) {
      const json = JSON.stringify(payload[field]);
      let last = lastFields.get(field);
      if (!last || last.json !== json) {
        last = { json, value: accept(schema, payload[field]) };
        lastFields.set(field, last);
      }
      if (last.value !== undefined) {
        good[field] = last.value;
      }
    }
    return Object.keys(good).length > 0
      ? { id, type: 'status', payload: good }
      : undefined;
  }

  return text => {
    const envelope = parseEnvelope(text, LIMITS.eventChars);
    return (
      envelope && {
        envelope,
        event:
          envelope.type === 'status'
            ? readStatus(envelope)
            : readMessage(eventSchemas, envelope),
      }
    );
  };
}

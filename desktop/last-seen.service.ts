import { noop, xor } from 'es-toolkit';
import type { Stores } from '@/desktop/stores.service';
import type { Gate } from '@/protocol/computer/gate.type';

/**
 * Notes when each phone comes and goes. Phones reconnect in mid-save, when the disk is
 * at its busiest, so this is written in the background. Returns a wait for the last write.
 */
export function trackLastSeen(
  gate: Gate,
  store: Stores['lastSeen'],
): () => Promise<void> {
  let connectedIds: string[] = [];
  let writing = Promise.resolve();

  gate.onChange(() => {
    const cameOrWent = xor(connectedIds, gate.connectedPhoneIds());
    connectedIds = gate.connectedPhoneIds();
    if (cameOrWent.length > 0) {
      const now = new Date().toISOString();
      const times = {
        ...store.read().times,
        ...Object.fromEntries(cameOrWent.map(id => [id, now])),
      };
      // A full disk must not lock out the phone that would show the warning.
      writing = store.updateInBackground({ times }).catch(noop);
    }
  });
  return () => writing;
}

import path from 'node:path';
import {
  claimBuffer,
  type ClaimedBuffer,
} from '@/desktop/clips/buffer-file.service';
import { explainBrokenSave, refusal } from '@/desktop/clips/failure';
import { measure } from '@/desktop/clips/inspect';
import type { SaveRequest, SaveTicket } from '@/desktop/clips/library.type';
import type { LibraryParts } from '@/desktop/clips/parts.type';

/** Starting a program blocks this one for a moment, so the request to save goes out first. */
const RECORDER_HEAD_START_MS = 25;

/** Hands out tickets, and sees that each ends in exactly one outcome. */
export function createSaves(parts: LibraryParts) {
  const { catalog, cutter, ffmpeg, session } = parts;
  const openTickets = new Set<SaveTicket>();
  const underWay = new Set<Promise<unknown>>();

  function track<Result>(work: Promise<Result>) {
    underWay.add(work);
    return work.finally(() => underWay.delete(work));
  }

  function begin({ requestId, kind }: SaveRequest): SaveTicket {
    const request = { requestId, kind };
    const at = new Date();
    let outcome: Promise<void> | undefined;

    function conclude(reason?: string) {
      openTickets.delete(ticket);
      if (reason !== undefined) {
        catalog.announceFailed(request, reason);
      }
      if (openTickets.size === 0) {
        void track(cutter.standDown());
      }
    }

    function settle(folder: string, save: () => Promise<unknown>) {
      outcome ??= track(
        save().then(
          () => conclude(),
          async error => conclude(await explainBrokenSave(error, folder)),
        ),
      );
      return outcome;
    }

    const ticket: SaveTicket = {
      fail(reason) {
        if (!outcome) {
          outcome = Promise.resolve();
          conclude(reason);
        }
      },
      adopt(givenPath) {
        const file = path.resolve(givenPath);
        return settle(path.dirname(file), async () =>
          catalog.add(request, file, await measure(ffmpeg, file)),
        );
      },
      cut(buffer: ClaimedBuffer, window) {
        return settle(buffer.folder, () =>
          buffer.serve({ request, at, window }),
        );
      },
    };

    openTickets.add(ticket);
    catalog.announceSaving(request);
    if (requestId !== null && kind !== 'session') {
      // The recorder's folder is most likely the last one.
      setTimeout(() => {
        const [folder] = session.folders();
        if (folder && !outcome) {
          cutter.standBy(folder);
        }
      }, RECORDER_HEAD_START_MS);
    }
    return ticket;
  }

  async function claim(file: string): Promise<ClaimedBuffer> {
    const buffer = await track(claimBuffer(parts, path.resolve(file)));
    return { ...buffer, release: options => track(buffer.release(options)) };
  }

  async function close() {
    openTickets.forEach(ticket => ticket.fail(refusal('closed').message));
    while (underWay.size > 0) {
      await Promise.allSettled(underWay);
    }
  }

  return { begin, claim, close, isSaving: () => openTickets.size > 0 };
}

// Which save an event is about. Our computers name it; a plain desktop's are matched by age.
import type { Clip, ClipKind } from '@/protocol/model.type';
import { randomId } from '@/protocol/random-id';
import type { Save } from '@/src/types/save.type';

const CLOCK_SLACK_MS = 5000;

export interface SaveReference {
  requestId?: string | null;
  kind?: ClipKind;
}

export const isUnderWay = (save: Save) =>
  save.state === 'sent' || save.state === 'saving';

const fits = (save: Save, kind?: ClipKind) =>
  !kind || !save.kind || save.kind === kind;

export function newSave(
  id: string | undefined,
  kind: ClipKind | undefined,
  state: Save['state'],
): Save {
  return {
    id: id ?? randomId(),
    kind,
    state,
    startedAt: new Date().toISOString(),
    since: performance.now(),
    announced: state === 'saving',
    anonymous: id === undefined,
  };
}

export const amended = (
  saves: Save[],
  target: Save | undefined,
  change: Partial<Save>,
) =>
  target
    ? saves.map(save =>
        save === target
          ? { ...save, ...change, since: performance.now() }
          : save,
      )
    : saves;

export const without = (saves: Save[], target: Save | undefined) =>
  target ? saves.filter(save => save !== target) : saves;

/** The save that an outcome settles. Saves are kept oldest first. */
export function settledBy(
  saves: Save[],
  { requestId, kind }: SaveReference,
): Save | undefined {
  if (requestId) {
    return saves.find(save => save.id === requestId);
  }
  const candidates = saves.filter(
    save => fits(save, kind) && (requestId === undefined || save.anonymous),
  );
  // A save given up on must not swallow the outcome of one that is under way.
  return (
    candidates.find(isUnderWay) ??
    candidates.find(save => save.state === 'unconfirmed')
  );
}

/** After `clip.saving`. */
export function withAnnounced(
  saves: Save[],
  { requestId, kind }: SaveReference,
): Save[] {
  const alike = saves.filter(
    save => save.state !== 'failed' && fits(save, kind),
  );
  const known =
    requestId === undefined
      ? // It may also be a report of progress on a save that is known already.
        (alike.find(save => isUnderWay(save) && !save.announced) ??
        alike.find(save => isUnderWay(save) || !save.announced))
      : saves.find(save => save.id === requestId);
  return known
    ? amended(saves, known, { state: 'saving', announced: true })
    : [...saves, newSave(requestId ?? undefined, kind, 'saving')];
}

/** After `clips`, which tells how saves ended while the link was down. */
export function withListed(
  saves: Save[],
  list: Clip[],
  isNew: (clip: Clip) => boolean,
): Save[] {
  // Nobody here is waiting on the computer's own saves: the list says all there is to say.
  let ledger = saves.filter(
    save => !(save.anonymous && save.state === 'unconfirmed'),
  );
  for (const entry of list) {
    if (entry.requestId) {
      const save = settledBy(ledger, entry);
      if (entry.state === 'saving') {
        ledger = withAnnounced(ledger, entry);
      } else if (entry.state === 'failed') {
        ledger = amended(ledger, save, {
          state: 'failed',
          reason: entry.reason,
        });
      } else {
        ledger = without(ledger, save);
      }
    } else if (
      entry.requestId === undefined &&
      entry.state === 'saved' &&
      isNew(entry)
    ) {
      const older = ledger.filter(
        save =>
          Date.parse(save.startedAt) - CLOCK_SLACK_MS <=
          Date.parse(entry.savedAt),
      );
      const save = settledBy(older, entry);
      // A save still under way waits for its `clip.saved`.
      ledger = save && !isUnderWay(save) ? without(ledger, save) : ledger;
    }
  }
  return ledger;
}

// The one way in: everything that the link reports reaches the stores from here.
import type { ComputerEvent, Envelope } from '@/protocol/message.type';
import type { Unsubscribe } from '@/protocol/transport.type';
import { isUnderWay } from '@/src/libs/save-ledger';
import {
  acknowledge,
  isInFlight,
  refusalIn,
} from '@/src/service/command.service';
import { cueSaved } from '@/src/service/cue.service';
import { createHandover } from '@/src/service/handover.service';
import { link } from '@/src/service/link.service';
import { notify } from '@/src/service/notice.service';
import { useAppearance } from '@/src/store/useAppearance';
import { useClips } from '@/src/store/useClips';
import { useConnection } from '@/src/store/useConnection';
import { useMixer } from '@/src/store/useMixer';
import { useSaves } from '@/src/store/useSaves';
import { useStatus } from '@/src/store/useStatus';

const saveFor = (requestId: string) =>
  useSaves.getState().saves.find(save => save.id === requestId);

function endPairing() {
  const { computerId, computerName, chooseAnother, forget } =
    useConnection.getState();
  if (computerId) {
    chooseAnother();
    void forget(computerId);
    notify('failure', `This phone is no longer paired with ${computerName}`);
  }
}

function routeEvent({ id, type, payload }: ComputerEvent) {
  const clips = useClips.getState();
  const saves = useSaves.getState();
  // A plain desktop may name the request by the message's id instead.
  const named = id && (saveFor(id) || isInFlight(id)) ? { requestId: id } : {};

  switch (type) {
    case 'status':
      clips.noteSession(payload.sessionId);
      return useStatus.getState().receive(payload);
    case 'theme':
      return useAppearance.getState().receive(payload);
    case 'clips':
      saves.noteList(payload.list, clip => !clips.byId.has(clip.id));
      clips.noteSession(payload.sessionId);
      return clips.noteList(payload.list, saves.saves.some(isUnderWay));
    case 'clip.saving':
      return saves.noteSaving({ ...named, ...payload });
    case 'clip.failed':
      return saves.noteFailed({ ...named, ...payload });
    case 'clip.saved':
      if (payload.clip.state === 'saved' && clips.noteSaved(payload.clip)) {
        cueSaved(payload.clip);
        saves.noteSaved({ ...named, ...payload });
      }
      return;
    case 'clip.removed':
      return clips.noteRemoved(payload.id);
    case 'audio.levels':
      return useMixer.setState(payload);
    case 'auth.denied':
      return endPairing();
  }
}

/** Any message that bears a command's id answers it, however late it comes. */
function routeAnswer(requestId: string, envelope: Envelope) {
  const reason = refusalIn(envelope);
  const save = saveFor(requestId);
  if (!reason) {
    useClips.getState().noteAccepted(requestId);
  } else if (!isInFlight(requestId) && save && save.state !== 'failed') {
    useSaves.getState().noteFailed({ requestId, reason });
  }
  acknowledge(requestId, reason);
}

export function routeLink(): Unsubscribe[] {
  const handOver = createHandover();
  return [
    link.onInbound(({ envelope, event }) => {
      if (event) {
        routeEvent(event);
      }
      if (envelope.id) {
        routeAnswer(envelope.id, envelope);
      }
    }),
    link.onChange(({ state, endpoint }) => {
      handOver(state);
      useConnection.getState().noteLink(state, endpoint);
    }),
    link.onRebuff(() => useConnection.setState({ needsPairing: true })),
  ];
}

// The one way in: everything that the link reports reaches the stores from here.
import type { ComputerEvent } from '@/protocol/message.type';
import type { Unsubscribe } from '@/protocol/transport.type';
import { acknowledge, settleAllCommands } from '@/src/service/command.service';
import { cueSaved } from '@/src/service/cue.service';
import { link } from '@/src/service/link.service';
import { notify } from '@/src/service/notice.service';
import { useAppearance } from '@/src/store/useAppearance';
import { useClips } from '@/src/store/useClips';
import { useConnection } from '@/src/store/useConnection';
import { useMixer } from '@/src/store/useMixer';
import { useSaves } from '@/src/store/useSaves';
import { useStatus } from '@/src/store/useStatus';
import type { LinkState } from '@/src/types/link.type';

function endPairing() {
  const { computerId, computerName, chooseAnother, forget } =
    useConnection.getState();
  if (computerId) {
    chooseAnother();
    void forget(computerId);
    notify(
      'failure',
      `${computerName} no longer knows this phone. Pair again to use it.`,
    );
  }
}

function routeEvent({ id, type, payload }: ComputerEvent) {
  const clips = useClips.getState();
  const saves = useSaves.getState();
  // A plain desktop may name the request by the message's id instead.
  const named = { requestId: saves.saves.find(save => save.id === id)?.id };

  switch (type) {
    case 'status':
      clips.noteSession(payload.sessionId);
      return useStatus.getState().receive(payload);
    case 'theme':
      return useAppearance.getState().receive(payload);
    case 'clips':
      saves.noteList(payload.list, clip => !clips.byId.has(clip.id));
      clips.noteSession(payload.sessionId);
      return clips.noteList(payload.list);
    case 'clip.saving':
      return saves.noteSaving({ ...named, ...payload });
    case 'clip.failed':
      return saves.noteFailed({ ...named, ...payload });
    case 'clip.saved':
      if (payload.clip.state === 'saved' && clips.noteSaved(payload.clip)) {
        cueSaved(payload.clip);
        saves.noteSaved({ ...named, ...payload, kind: payload.clip.kind });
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

function routeLinkState(state: LinkState) {
  if (state === 'reconnecting') {
    settleAllCommands('lost');
    useSaves.getState().noteLinkLost();
    useClips.getState().noteLinkLost();
    useMixer.getState().reset();
  } else if (state === 'disconnected') {
    // Nothing of one computer may show under the next.
    settleAllCommands('left');
    [useStatus, useClips, useSaves, useMixer].forEach(store =>
      store.getState().reset(),
    );
  }
}

export function routeLink(): Unsubscribe[] {
  return [
    link.onInbound(({ envelope, event }) => {
      if (event) {
        routeEvent(event);
      }
      acknowledge(envelope);
    }),
    link.onChange(({ state, endpoint }) => {
      routeLinkState(state);
      useConnection.getState().noteLink(state, endpoint);
    }),
    link.onRebuff(() => useConnection.setState({ needsPairing: true })),
  ];
}

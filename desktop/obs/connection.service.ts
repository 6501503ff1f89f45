import { noop, withTimeout } from 'es-toolkit';
import {
  EventSubscription,
  OBSWebSocket,
  OBSWebSocketError,
  type OBSEventTypes,
  type OBSRequestTypes,
} from 'obs-websocket-js/json';
import type { ObsServer } from '@/desktop/obs/obs-config.service';
import { refusal } from '@/desktop/obs/problems';
import { Refusal } from '@/protocol/computer/refusal';
import { createSignal } from '@/protocol/signal';

const PATIENCE_MS = 10_000;
const AUTHENTICATION_FAILED = 4009;
const DECLINED = 'obs-declined';
const { All, InputVolumeMeters } = EventSubscription;

type ObsEvent = keyof OBSEventTypes;

export type ObsConnection = Awaited<ReturnType<typeof connect>>;

/** For `catch`, where OBS says "I have no such thing" by declining the request. */
export function nullIfDeclined(error: unknown): null {
  if (error instanceof Refusal && error.code === DECLINED) {
    return null;
  }
  throw error;
}

/** One socket to OBS, on which every wait ends: in an answer or in a `Refusal`. */
export async function connect({ port, password }: ObsServer) {
  const socket = new OBSWebSocket();
  const closing = createSignal();
  const closed = new Promise<void>(resolve => closing.subscribe(resolve));
  let isOpen = true;

  function close() {
    isOpen = false;
    closing.emit();
    void socket.disconnect();
  }

  await withTimeout(
    () => socket.connect(`ws://127.0.0.1:${port}`, password),
    PATIENCE_MS,
  ).catch(error => {
    close();
    const isDenied = error.code === AUTHENTICATION_FAILED;
    throw refusal(isDenied ? 'obs-password' : 'obs-closed');
  });

  function on<Event extends ObsEvent>(
    event: Event,
    listener: (data: OBSEventTypes[Event]) => void,
  ) {
    socket.on(event, listener as never);
    return () => socket.off(event, listener as never);
  }

  /** The library leaves a request pending for ever once its socket has closed. */
  function bounded<Result>(wait: () => Promise<Result>) {
    let cleanUp = noop;
    return new Promise<Result>((resolve, reject) => {
      if (!isOpen) {
        throw refusal('obs-closed');
      }
      const timer = setTimeout(
        () => reject(refusal('obs-silent')),
        PATIENCE_MS,
      );
      const unsubscribe = closing.subscribe(() =>
        reject(refusal('obs-closed')),
      );
      cleanUp = () => {
        clearTimeout(timer);
        unsubscribe();
      };
      wait().then(resolve, error =>
        reject(
          error instanceof OBSWebSocketError
            ? new Refusal(
                DECLINED,
                `OBS declined: ${error.message || `error ${error.code}`}`,
              )
            : error,
        ),
      );
    }).finally(() => cleanUp());
  }

  /** Starts listening, then does `cause`, and resolves once a matching event has come. */
  async function until<Event extends ObsEvent>(
    event: Event,
    matches: (data: OBSEventTypes[Event]) => boolean = () => true,
    cause?: () => Promise<unknown>,
  ) {
    let stopListening = noop;
    const happened = new Promise<void>(resolve => {
      stopListening = on(event, data => matches(data) && resolve());
    });
    await bounded(() => Promise.all([happened, cause?.()])).finally(
      stopListening,
    );
  }

  // A request that arrives while OBS swaps its profile or its scenes can crash it.
  let swapped = Promise.resolve();
  const holdUntil = (event: ObsEvent) => {
    swapped = until(event).catch(noop);
  };
  on('CurrentProfileChanging', () => holdUntil('CurrentProfileChanged'));
  on('CurrentSceneCollectionChanging', () =>
    holdUntil('CurrentSceneCollectionChanged'),
  );
  on('ExitStarted', close);
  socket.once('ConnectionClosed', close);

  const call = <Type extends keyof OBSRequestTypes>(
    type: Type,
    data?: OBSRequestTypes[Type],
  ) =>
    bounded(async () => {
      await swapped;
      if (type === 'CreateProfile') {
        // From version 31, OBS gives no notice of this swap.
        holdUntil('CurrentProfileChanged');
      }
      return socket.call(type, data);
    });

  return {
    call,
    on,
    until,
    setMetersOn: (metersOn: boolean) =>
      bounded(() =>
        socket.reidentify({
          eventSubscriptions: All + (metersOn ? InputVolumeMeters : 0),
        }),
      ),
    closed,
    close,
  };
}

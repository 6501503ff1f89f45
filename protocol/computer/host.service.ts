import { createClipList } from '@/protocol/computer/clip-list';
import { readCommands, type Command } from '@/protocol/computer/command-reader';
import type {
  CaptureEngine,
  EngineCommandType,
} from '@/protocol/computer/engine.type';
import type { CaptureHost } from '@/protocol/computer/host.type';
import { createLevelFeed } from '@/protocol/computer/level-feed';
import { checkPreconditions } from '@/protocol/computer/preconditions';
import { encodeEvent } from '@/protocol/envelope';
import { TIMINGS } from '@/protocol/limits';
import type { CommandMap, MessageOf } from '@/protocol/message.type';
import type { Theme } from '@/protocol/model.type';
import type { Wire } from '@/protocol/transport.type';
import { CLOSE_CODES, FEATURES } from '@/protocol/vocabulary';

interface Phone {
  wire: Wire;
  features: string[];
  onForget?(): void;
  /** The session of the last `clips` that this phone was sent. */
  listedSessionId?: string | null;
}

export function createCaptureHost(
  engine: CaptureEngine,
  initialTheme: Theme,
): CaptureHost {
  const phones = new Set<Phone>();
  const clipList = createClipList(engine);
  const feedLevels = createLevelFeed(engine);
  let theme = initialTheme;
  let ticker: ReturnType<typeof setInterval> | undefined;

  const broadcast = (text: string) =>
    phones.forEach(phone => phone.wire.send(text));

  /** Sends `status`, followed by `theme` and `clips` where the session is new to a phone. */
  function report(audience: Iterable<Phone> = phones) {
    const status = engine.status();
    const now = new Date().toISOString();
    for (const phone of audience) {
      phone.wire.send(
        encodeEvent('status', { ...status, features: phone.features, now }),
      );
      if (phone.listedSessionId !== status.sessionId) {
        phone.listedSessionId = status.sessionId;
        phone.wire.send(encodeEvent('theme', theme));
        phone.wire.send(
          encodeEvent('clips', {
            list: clipList.entries(),
            sessionId: status.sessionId,
          }),
        );
      }
    }
  }

  const unsubscribe = engine.subscribe(event => {
    if (event.type === 'clip.saving' && phones.size > 0) {
      // A save can open a new session. Its clip must not be filed under the old one.
      report();
    }
    clipList.note(event);
    broadcast(encodeEvent(event.type, event.payload));
  });

  const run = <Type extends EngineCommandType>(
    command: MessageOf<CommandMap, Type>,
    requestId: string,
  ) => engine.commands[command.type](command.payload, requestId);

  async function sendFrames(
    wire: Wire,
    request: CommandMap['clip.frames'],
    requestId: string,
  ) {
    const frames = await engine.frames(request).catch(() => []);
    wire.send(encodeEvent('clip.frames', { requestId, frames }));
  }

  async function carryOut(phone: Phone, command: Command): Promise<() => void> {
    checkPreconditions(engine, command);
    switch (command.type) {
      case 'clip.frames':
        return () => sendFrames(phone.wire, command.payload, command.id);
      case 'audio.levels':
        return () =>
          feedLevels(phone.wire, command.payload.on && phones.has(phone));
      case 'pair.forget':
        return () => phone.onForget?.();
      default:
        await run(command, command.id);
        // Every phone sees the change now, not at the next tick.
        return report;
    }
  }

  return {
    attach(wire, { onForget, onClose } = {}) {
      const features = FEATURES.filter(
        feature => feature !== 'pair.forget' || onForget,
      );
      const phone: Phone = { wire, features, onForget };
      phones.add(phone);
      ticker ??= setInterval(() => report(), TIMINGS.statusIntervalMs);
      wire.onClose(() => {
        phones.delete(phone);
        feedLevels(wire, false);
        if (phones.size === 0) {
          clearInterval(ticker);
          ticker = undefined;
        }
        onClose?.();
      });
      readCommands(wire, command => carryOut(phone, command));
      report([phone]);
    },

    setTheme(next) {
      theme = next;
      broadcast(encodeEvent('theme', theme));
    },

    close() {
      unsubscribe();
      phones.forEach(phone => phone.wire.close(CLOSE_CODES.goingAway));
    },
  };
}

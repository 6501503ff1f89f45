// Commands are never queued or sent again: a late replay would save the wrong moment.
import { encodeRequest } from '@/protocol/envelope';
import { TIMINGS } from '@/protocol/limits';
import type {
  CommandMap,
  CommandType,
  Envelope,
} from '@/protocol/message.type';
import { accept, sentenceSchema } from '@/protocol/model.schema';
import { randomId } from '@/protocol/random-id';
import { link } from '@/src/service/link.service';
import { notify } from '@/src/service/notice.service';
import { usePending, type ControlKey } from '@/src/store/usePending';

/** `abandoned` means that the player has left that computer, so nothing more is shown. */
type CommandOutcome =
  | { state: 'acked' | 'abandoned' }
  | { state: 'failed' | 'timedOut'; message: string };

interface PendingCommand {
  requestId: string;
  outcome: Promise<CommandOutcome>;
}

const TIMED_OUT: CommandOutcome = {
  state: 'timedOut',
  message: "Computer didn't respond",
};

const inFlight = new Map<string, (outcome: CommandOutcome) => void>();

/** Undefined, with nothing sent, while the link is down or the control's last command is pending. */
export function sendCommand<Type extends CommandType>(
  type: Type,
  payload: CommandMap[Type],
  control?: ControlKey,
): PendingCommand | undefined {
  if (control && usePending.getState().controls.includes(control)) {
    return undefined;
  }
  const requestId = randomId();
  // The wire comes first: everything below can start a render.
  if (!link.send(encodeRequest(type, payload, requestId))) {
    return undefined;
  }
  const outcome = new Promise<CommandOutcome>(resolve => {
    const timer = setTimeout(() => settle(TIMED_OUT), TIMINGS.acknowledgeMs);
    function settle(result: CommandOutcome) {
      clearTimeout(timer);
      inFlight.delete(requestId);
      if (control) {
        usePending.setState(({ controls }) => ({
          controls: controls.filter(other => other !== control),
        }));
      }
      resolve(result);
    }
    inFlight.set(requestId, settle);
  });
  if (control) {
    usePending.setState(({ controls }) => ({
      controls: [...controls, control],
    }));
  }
  return { requestId, outcome };
}

/** Tells the player why a command failed, if it did. True once it is acknowledged. */
export async function reportOn(command?: PendingCommand): Promise<boolean> {
  const outcome = await command?.outcome;
  if (outcome && 'message' in outcome) {
    notify('failure', outcome.message);
  }
  return outcome?.state === 'acked';
}

export const runCommand = <Type extends CommandType>(
  type: Type,
  payload: CommandMap[Type],
  control?: ControlKey,
) => reportOn(sendCommand(type, payload, control));

export const isInFlight = (requestId: string) => inFlight.has(requestId);

/** The reason, if the message is a refusal. */
export function refusalIn({ type, payload }: Envelope): string | undefined {
  const isRefusal =
    payload.ok === false ||
    payload.allowed === false ||
    /^error$|\.(denied|failed)$/.test(type);
  return isRefusal
    ? (accept(
        sentenceSchema,
        payload.message ?? payload.reason ?? payload.error,
      ) ?? 'The computer refused')
    : undefined;
}

export function acknowledge(requestId: string, refusal?: string): void {
  inFlight.get(requestId)?.(
    refusal ? { state: 'failed', message: refusal } : { state: 'acked' },
  );
}

export function settleAllCommands(cause: 'lost' | 'left'): void {
  inFlight.forEach(settle =>
    settle(cause === 'lost' ? TIMED_OUT : { state: 'abandoned' }),
  );
}

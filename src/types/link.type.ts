import type { ComputerEvent, Envelope } from '@/protocol/message.type';
import type { CompanionTransport } from '@/protocol/transport.type';
import type { Endpoint } from '@/src/types/platform.type';

export type LinkState =
  'disconnected' | 'connecting' | 'connected' | 'reconnecting';

/** One try at reaching a computer. */
export interface Route {
  transport: CompanionTransport;
  /** The address whose socket opened, once one has. */
  endpoint(): Endpoint | undefined;
  /** Absent where the connection is let in already: the demo, or a pairing just allowed. */
  token?: string;
  /** What arrived before the link took the transport over. */
  backlog?: string[];
}

/** Gives the next route, leaving out addresses that have just failed. Undefined when none is left. */
export type Dialer = (failed: Endpoint[]) => Route | undefined;

/** Any well-formed message can acknowledge a command; `event` is set when it is also a valid event. */
export interface Inbound {
  envelope: Envelope;
  event?: ComputerEvent;
}

import type { Theme } from '@/protocol/model.type';
import type { Wire } from '@/protocol/transport.type';

/** Commands and events over one engine, for every phone that has been let in. */
export interface CaptureHost {
  /** Takes over the wire's listeners. With `onForget`, the phone is offered `pair.forget`. */
  attach(wire: Wire, hooks?: { onForget?(): void; onClose?(): void }): void;
  /** Connected phones follow at once. */
  setTheme(theme: Theme): void;
  /** Closes every wire and stops listening to the engine. */
  close(): void;
}

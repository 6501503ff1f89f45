import type { ClipKind } from '@/protocol/model.type';

/** A save that has not become a clip. */
export interface Save {
  /** The id of the request, or one made here when the computer named none. */
  id: string;
  kind?: ClipKind;
  /** `sent` is not acknowledged yet, and has no row. */
  state: 'sent' | 'saving' | 'unconfirmed' | 'failed';
  startedAt: string;
  /** When its state last changed, on the monotonic clock. */
  since: number;
  reason?: string;
  /** Whether `clip.saving` has come for it. */
  announced: boolean;
  /** Whether the computer gave no request id for it. */
  anonymous: boolean;
}

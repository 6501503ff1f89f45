import { createSignal } from '@/protocol/signal';

export interface Notice {
  tone: 'success' | 'failure' | 'info';
  text: string;
}

/** What the player is told in a toast. */
export const notices = createSignal<Notice>();

export const notify = (tone: Notice['tone'], text: string) =>
  notices.emit({ tone, text });

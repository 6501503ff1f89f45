import type { ClipKind } from '@/protocol/model.type';

export const CLIP_KIND_NAMES: Record<ClipKind, string> = {
  quick: 'Quick Replay',
  extended: 'Extended Replay',
  session: 'Recording',
  trim: 'Trimmed copy',
};

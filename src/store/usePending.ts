import { create } from 'zustand';

/** The control behind a command. It sends nothing more until that command is settled. */
export type ControlKey =
  | 'quick'
  | 'extended'
  | 'record'
  | 'mic'
  | 'system'
  | 'display'
  | 'profile'
  | 'buffer'
  | `${'mute' | 'reveal' | 'copy' | 'delete' | 'rename' | 'trim'}:${string}`;

export const usePending = create<{ controls: ControlKey[] }>(() => ({
  controls: [],
}));

export const useIsPending = (control: ControlKey) =>
  usePending(state => state.controls.includes(control));

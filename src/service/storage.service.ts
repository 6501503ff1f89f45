import type Joi from 'joi';
import type { PersistStorage } from 'zustand/middleware';
import { accept } from '@/protocol/model.schema';
import { notify } from '@/src/service/notice.service';
import { platform } from '@/src/service/platform.service';

/** Every stored value is `{version, state}`. */
const FORMAT_VERSION = 1;

export const encodeStored = (state: unknown) =>
  JSON.stringify({ version: FORMAT_VERSION, state });

export function decodeStored<State>(
  schema: Joi.Schema<State>,
  text?: string | null,
): State | undefined {
  try {
    return accept(schema, JSON.parse(text ?? '').state);
  } catch {
    return undefined;
  }
}

/**
 * Options for zustand's `persist`. Each value is kept twice, so that damage to one
 * copy loses nothing. `onNeverStored` runs while there is no trace of either.
 */
export function persistence<State>(
  name: string,
  schema: Joi.Schema<State>,
  onNeverStored?: () => Promise<void>,
) {
  const keys = [name, `${name}.copy`];
  let readable = false;

  const storage: PersistStorage<State> = {
    async getItem() {
      const reads = keys.map(key =>
        platform()
          .storage.getItem(key)
          .catch(() => undefined),
      );
      const texts = await Promise.all(reads);
      if (texts.every(text => text === null)) {
        await onNeverStored?.().catch(() => {});
      }
      const states = texts.map(text => decodeStored(schema, text));
      const state =
        states.find(
          (decoded, index) => decoded && encodeStored(decoded) === texts[index],
        ) ?? states.find(Boolean);
      readable = state !== undefined || !texts.includes(undefined);
      return state ? { state, version: FORMAT_VERSION } : null;
    },

    async setItem(_name, { state }) {
      try {
        if (!readable) {
          throw new Error('What could not be read must not be written over');
        }
        const text = encodeStored(state);
        await Promise.all(
          keys.map(key => platform().storage.setItem(key, text)),
        );
      } catch {
        notify('failure', "This phone couldn't store the change");
      }
    },

    removeItem: () =>
      Promise.all(keys.map(key => platform().storage.removeItem(key))),
  };
  return { name, storage, version: FORMAT_VERSION, skipHydration: true };
}

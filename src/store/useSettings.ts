import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { changesAnything } from '@/src/libs/changes-anything';
import {
  DEFAULT_SETTINGS,
  storedSettingsSchema,
} from '@/src/schema/stored.schema';
import { persistence } from '@/src/service/storage.service';
import type { Settings } from '@/src/types/settings.type';

interface SettingsState extends Settings {
  update(change: Partial<Settings>): void;
}

export const useSettings = create<SettingsState>()(
  persist(
    (set, get) => ({
      ...DEFAULT_SETTINGS,
      update(change) {
        // `persist` writes on every `set`, changed or not.
        if (changesAnything(get(), change)) {
          set(change);
        }
      },
    }),
    persistence('clipperch.settings', storedSettingsSchema),
  ),
);

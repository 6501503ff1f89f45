import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Theme } from '@/protocol/model.type';
import { changesAnything } from '@/src/libs/changes-anything';
import { storedComputersSchema } from '@/src/schema/stored.schema';
import {
  clearOrphanCredentials,
  removeCredential,
} from '@/src/service/credential.service';
import { notify } from '@/src/service/notice.service';
import { persistence } from '@/src/service/storage.service';
import type { Candidate, PairedComputer } from '@/src/types/computer.type';
import type { Endpoint } from '@/src/types/platform.type';

interface ComputersState {
  computers: PairedComputer[];
  /** Pairing again keeps the computer's theme and the player's choice about it. */
  add(candidate: Candidate, endpoint: Endpoint): void;
  amend(id: string | null, change: Partial<PairedComputer>): void;
  rememberTheme(id: string | null, theme: Theme): void;
  /** Removes the computer with its token and theme. */
  remove(id: string): Promise<void>;
}

export const useComputers = create<ComputersState>()(
  persist(
    (set, get) => ({
      computers: [],

      add({ id, name, version, encrypted }, { host, port }) {
        const { theme = null, matchTheme = true } = findComputer(id) ?? {};
        const pairedAt = new Date().toISOString();
        const computer = {
          id,
          name,
          host,
          port,
          encrypted,
          desktopVersion: version,
          pairedAt,
          lastConnectedAt: null,
          theme,
          matchTheme,
        };
        set({
          computers: [
            ...get().computers.filter(other => other.id !== id),
            computer,
          ],
        });
      },

      amend(id, change) {
        const computer = findComputer(id);
        if (computer && changesAnything(computer, change)) {
          set({
            computers: get().computers.map(other =>
              other === computer ? { ...computer, ...change } : other,
            ),
          });
        }
      },

      rememberTheme(id, theme) {
        const remembered = findComputer(id)?.theme;
        if (!remembered || changesAnything<Theme>(remembered, theme)) {
          get().amend(id, {
            theme: { ...theme, receivedAt: new Date().toISOString() },
          });
        }
      },

      async remove(id) {
        set({
          computers: get().computers.filter(computer => computer.id !== id),
        });
        await removeCredential(id).catch(() =>
          notify('failure', "This phone couldn't erase the pairing key"),
        );
      },
    }),
    persistence(
      'clipperch.computers',
      storedComputersSchema,
      clearOrphanCredentials,
    ),
  ),
);

export function findComputer(id: string | null): PairedComputer | undefined {
  return useComputers.getState().computers.find(computer => computer.id === id);
}

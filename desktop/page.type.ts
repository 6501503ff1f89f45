import type {
  ChecklistItem,
  CompanionSettings,
  PhoneSummary,
} from '@/desktop/companion.type';
import type { PairingPrompt } from '@/protocol/computer/gate.type';
import type { Theme } from '@/protocol/model.type';

/** All that the settings page shows: each event of `api/events` is one of these. */
export interface PageState {
  settings: CompanionSettings;
  /** Each as a phone would type it, with the port. */
  addresses: string[];
  serverProblem: string | null;
  prompt: PairingPrompt | null;
  phones: PhoneSummary[];
  theme: Theme;
  checklist: ChecklistItem[];
}

/** What the page posts to `api/<action>`. Fields travel as they were typed. */
export interface PageActionMap {
  settings: {
    name?: string;
    serverOn?: boolean;
    quickSeconds?: string;
    keptMinutes?: string;
  };
  theme: Partial<Theme>;
  answer: { id: string; allowed: boolean };
  revoke: { id: string };
  fix: { id: string };
}

export interface PageRefusal {
  message: string;
  /** By field name, where the fault is in what was typed. */
  fields?: Record<string, string>;
}

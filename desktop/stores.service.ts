import { randomUUID } from 'node:crypto';
import Joi from 'joi';
import { machineName } from '@/desktop/network/addresses';
import {
  DEFAULT_CAPTURE_SETTINGS,
  LONGEST_NAME,
  settingsSchema,
} from '@/desktop/settings.schema';
import { openStore } from '@/desktop/storage.service';
import type { PairedPhone } from '@/protocol/computer/gate.type';
import { themeSchema } from '@/protocol/model.schema';
import type { Theme } from '@/protocol/model.type';
import { DEFAULT_THEME } from '@/protocol/vocabulary';

const phoneSchema = Joi.object<PairedPhone>({
  id: Joi.string().required(),
  key: Joi.string().hex().length(64).required(),
  revoked: Joi.boolean().required(),
  // Damage to what is only shown must not cost the pairing.
  name: Joi.string().required().failover('Phone'),
  pairedAt: Joi.string()
    .isoDate()
    .required()
    .failover(() => new Date().toISOString()),
});

export type Stores = ReturnType<typeof openStores>;

/** A file each, so that damage to one leaves the others whole. */
export function openStores(dataDir: string, defaultName = machineName()) {
  return {
    identity: openStore<{ id: string }>({
      dataDir,
      name: 'identity',
      version: 1,
      schema: Joi.object({ id: Joi.string().uuid() }),
      defaults: { id: randomUUID() },
    }),
    phones: openStore<{ phones: PairedPhone[] }>({
      dataDir,
      name: 'phones',
      version: 1,
      schema: Joi.object({ phones: Joi.array().items(phoneSchema) }),
      defaults: { phones: [] },
    }),
    lastSeen: openStore<{ times: Record<string, string> }>({
      dataDir,
      name: 'last-seen',
      version: 1,
      schema: Joi.object({
        times: Joi.object().pattern(Joi.string(), Joi.string().isoDate()),
      }),
      defaults: { times: {} },
    }),
    settings: openStore({
      dataDir,
      name: 'settings',
      version: 1,
      schema: settingsSchema,
      defaults: {
        name: defaultName.slice(0, LONGEST_NAME),
        serverOn: true,
        ...DEFAULT_CAPTURE_SETTINGS,
      },
    }),
    theme: openStore<Theme>({
      dataDir,
      name: 'theme',
      version: 1,
      schema: themeSchema,
      defaults: DEFAULT_THEME,
    }),
  };
}

// What the phone keeps. A damaged field falls back, so that it never costs a pairing.
import Joi from 'joi';
import {
  flagSchema,
  idSchema,
  listOf,
  nameSchema,
  receivedThemeSchema,
  timeSchema,
} from '@/protocol/model.schema';
import { DEFAULT_PORT } from '@/protocol/vocabulary';
import { portSchema } from '@/src/schema/announcement.schema';
import type { Credential, PairedComputer } from '@/src/types/computer.type';
import type { Settings } from '@/src/types/settings.type';

export const DEFAULT_SETTINGS: Settings = {
  hapticsOn: true,
  defaultExtendedMinutes: 2,
  deckMode: false,
  lastComputerId: null,
  demoMode: false,
  beforeDemo: null,
};

const orElse = (schema: Joi.Schema, fallback: Joi.BasicType) =>
  schema.required().failover(fallback);

const preferenceFields = {
  hapticsOn: orElse(flagSchema, DEFAULT_SETTINGS.hapticsOn),
  defaultExtendedMinutes: orElse(
    Joi.number().integer().min(1),
    DEFAULT_SETTINGS.defaultExtendedMinutes,
  ),
  deckMode: orElse(flagSchema, DEFAULT_SETTINGS.deckMode),
};

export const storedSettingsSchema = Joi.object<Settings>({
  ...preferenceFields,
  lastComputerId: orElse(idSchema, null),
  demoMode: orElse(flagSchema, false),
  beforeDemo: orElse(Joi.object(preferenceFields), null),
}).required();

const pairedComputerSchema = Joi.object<PairedComputer>({
  id: idSchema.required(),
  name: orElse(nameSchema, 'Computer'),
  // Nothing is dialled at an empty host; discovery finds the computer again.
  host: orElse(Joi.string(), ''),
  port: orElse(portSchema, DEFAULT_PORT),
  desktopVersion: orElse(Joi.string(), '2.0'),
  encrypted: orElse(flagSchema, true),
  pairedAt: orElse(timeSchema, new Date(0).toISOString()),
  lastConnectedAt: orElse(timeSchema, null),
  theme: orElse(
    receivedThemeSchema.append({ receivedAt: timeSchema.required() }),
    null,
  ),
  matchTheme: orElse(flagSchema, true),
});

export const storedComputersSchema = Joi.object<{
  computers: PairedComputer[];
}>({
  computers: listOf(pairedComputerSchema, computer => computer.id).required(),
}).required();

export const storedCredentialSchema = Joi.object<Credential>({
  token: Joi.string().required(),
  encrypted: orElse(flagSchema, true),
}).required();

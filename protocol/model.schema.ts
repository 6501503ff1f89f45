import { clamp } from 'es-toolkit';
import Joi from 'joi';
import { LIMITS } from '@/protocol/limits';
import type { Clip, ComputerInfo, Status, Theme } from '@/protocol/model.type';
import {
  ATMOSPHERES,
  AUDIO_KINDS,
  CLIP_KINDS,
  CLIP_STATES,
  DEFAULT_THEME,
  GLASS_STYLES,
} from '@/protocol/vocabulary';

const MONTH_SEC = 31 * 24 * 3600;
const PETABYTE = 2 ** 50;
const DROP_UNKNOWN_FIELDS = { stripUnknown: true };

/** The cleaned value, or undefined when it fails the schema. */
export function accept<Value>(
  schema: Joi.Schema<Value>,
  input: unknown,
): Value | undefined {
  const { error, value } = schema.validate(input, DROP_UNKNOWN_FIELDS);
  return error ? undefined : value;
}

export const idSchema = Joi.string().max(LIMITS.idChars);
export const flagSchema = Joi.boolean().strict();
export const nameSchema = Joi.string().trim().max(LIMITS.nameChars).truncate();
export const sentenceSchema = Joi.string()
  .trim()
  .max(LIMITS.sentenceChars)
  .truncate();
export const requestIdSchema = idSchema.allow(null);
export const sessionIdSchema = Joi.alternatives(
  idSchema,
  Joi.number().custom(String),
).allow(null);
export const clipKindSchema = Joi.valid(...CLIP_KINDS);
export const jpegSchema = Joi.string()
  .max(LIMITS.thumbnailChars)
  .replace(/[\r\n]/g, '')
  .pattern(/^[A-Za-z0-9+/]+={0,2}$/);

/** ISO 8601. A Unix time, in seconds or milliseconds, is turned into it. */
export const timeSchema = Joi.alternatives(
  Joi.string()
    .max(40)
    .pattern(/^\d{4}-\d\d-\d\d/)
    .custom((time, helpers) =>
      Number.isNaN(Date.parse(time)) ? helpers.error('any.invalid') : time,
    ),
  ...[1000, 1].map(msPerUnit =>
    Joi.number()
      .min(Date.UTC(2000, 0) / msPerUnit)
      .max(Date.UTC(2200, 0) / msPerUnit)
      .custom(time => new Date(time * msPerUnit).toISOString()),
  ),
);

export const amountSchema = (max: number) =>
  Joi.number().strict().min(0).max(max);
export const secondsSchema = amountSchema(MONTH_SEC);
export const millisecondsSchema = amountSchema(MONTH_SEC * 1000).custom(
  Math.round,
);

export const clampVolume = (volume: number) =>
  clamp(Math.round(volume), 0, 100);
export const volumeSchema = Joi.number().strict().custom(clampVolume);

/** A list in which a bad or repeated entry costs that entry only. */
export function listOf<Entry>(
  entrySchema: Joi.Schema<Entry>,
  keyOf: (entry: Entry) => unknown,
  max: number = LIMITS.statusEntries,
) {
  return Joi.array()
    .max(max)
    .custom((inputs: unknown[]) => {
      const entries = new Map<unknown, Entry>();
      for (const input of inputs) {
        const entry = accept(entrySchema, input);
        if (entry !== undefined && !entries.has(keyOf(entry))) {
          entries.set(keyOf(entry), entry);
        }
      }
      return [...entries.values()];
    });
}

const colourSchema = Joi.string()
  .trim()
  .uppercase()
  .replace(/^#?([0-9A-F])([0-9A-F])([0-9A-F])$/, '#$1$1$2$2$3$3')
  .replace(/^([0-9A-F]{6})$/, '#$1')
  .pattern(/^#[0-9A-F]{6}$/)
  .required()
  .messages({ '*': 'Use a hex colour, such as #2E7D78' });
const atmosphereSchema = Joi.valid(...ATMOSPHERES).required();
const glassStyleSchema = Joi.valid(...GLASS_STYLES).required();

export const themeSchema = Joi.object<Theme>({
  atmosphere: atmosphereSchema,
  accent: colourSchema,
  gradientFrom: colourSchema,
  gradientTo: colourSchema,
  glassStyle: glassStyleSchema,
});

/** A newer desktop may know styles that this app doesn't; its colours still apply. */
export const receivedThemeSchema = themeSchema.keys({
  atmosphere: atmosphereSchema.failover(DEFAULT_THEME.atmosphere),
  glassStyle: glassStyleSchema.failover(DEFAULT_THEME.glassStyle),
});

export const computerInfoSchema = Joi.object<ComputerInfo>({
  id: idSchema.required(),
  name: nameSchema.required().failover('Computer'),
  ver: Joi.string().trim().max(40).required().failover('0'),
  sec: Joi.string().allow('', null),
}).required();

export const clipSchema = Joi.object<Clip>({
  id: idSchema.required(),
  title: nameSchema.required().failover('Clip'),
  kind: clipKindSchema.required().failover('quick'),
  durationMs: millisecondsSchema.required(),
  sizeBytes: amountSchema(PETABYTE).required(),
  savedAt: timeSchema.required(),
  thumbnailJpegBase64: jpegSchema.allow(null).default(null).failover(null),
  state: Joi.valid(...CLIP_STATES)
    .empty(null)
    .default('saved'),
  requestId: requestIdSchema,
  reason: sentenceSchema.empty(['', null]),
});

const namedList = (fields: Joi.SchemaMap = {}) =>
  listOf(
    Joi.object({
      id: idSchema.required(),
      name: nameSchema.required(),
      ...fields,
    }),
    entry => entry.id,
  );
const idList = listOf(idSchema, id => id);
const pixelsSchema = amountSchema(100_000).required();
const megabytesSchema = amountSchema(PETABYTE / 2 ** 20);

/** One schema a field, since a bad field of `status` must not cost the others. */
export const statusFieldSchemas: Record<keyof Status | 'now', Joi.Schema> = {
  bufferFilledSec: secondsSchema,
  bufferLengthSec: secondsSchema,
  maxExtendedSec: secondsSchema,
  memUsedMB: megabytesSchema,
  memLimitMB: megabytesSchema,
  recording: flagSchema,
  recordingStartedAt: timeSchema.allow(null),
  micOn: flagSchema,
  systemAudioOn: flagSchema,
  displays: namedList({ width: pixelsSchema, height: pixelsSchema }),
  activeDisplayIds: idList,
  profiles: namedList(),
  activeProfileId: idSchema.allow(null),
  audioSources: namedList({
    kind: Joi.valid(...AUDIO_KINDS).required(),
    volume: volumeSchema.required(),
    muted: flagSchema.required(),
    audible: flagSchema,
  }),
  sessionId: sessionIdSchema,
  features: idList,
  warnings: listOf(
    Joi.object({
      code: idSchema.required(),
      message: sentenceSchema.required(),
    }),
    warning => warning.code,
  ),
  now: timeSchema,
};

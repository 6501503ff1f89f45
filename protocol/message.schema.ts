import Joi from 'joi';
import { LIMITS } from '@/protocol/limits';
import type {
  CommandMap,
  Envelope,
  EventMap,
  GreetingMap,
  MessageOf,
} from '@/protocol/message.type';
import {
  accept,
  amountSchema,
  clipKindSchema,
  clipSchema,
  computerInfoSchema,
  flagSchema,
  idSchema,
  jpegSchema,
  listOf,
  millisecondsSchema,
  nameSchema,
  receivedThemeSchema,
  requestIdSchema,
  secondsSchema,
  sentenceSchema,
  sessionIdSchema,
  volumeSchema,
} from '@/protocol/model.schema';
import { CLIP_KINDS } from '@/protocol/vocabulary';

export type SchemasOf<Map> = {
  [Type in keyof Map]: Joi.ObjectSchema<Map[Type]>;
};

export const envelopeSchema = Joi.object<Envelope>({
  // An id or a payload of another kind is as good as none.
  id: idSchema.empty(['', null, Joi.number()]),
  type: idSchema.required(),
  payload: Joi.object().empty([null, true]).default({}),
}).required();

/** The typed message, or undefined when its type is unknown or its payload is bad. */
export function readMessage<Map>(
  schemas: SchemasOf<Map>,
  envelope: Envelope | undefined,
): MessageOf<Map> | undefined {
  if (!envelope || !Object.hasOwn(schemas, envelope.type)) {
    return undefined;
  }
  const payload = accept(schemas[envelope.type as keyof Map], envelope.payload);
  return payload === undefined
    ? undefined
    : ({ ...envelope, payload } as MessageOf<Map>);
}

const nothing = Joi.object({});
const byId = Joi.object({ id: idSchema.required() });
const onOrOff = Joi.object({ on: flagSchema.required() });
const bytes32 = Joi.string().hex().length(64);

/** What our gate takes. It is stricter than the type, which plain desktops share. */
export const greetingSchemas: SchemasOf<{
  [Type in keyof GreetingMap]: Required<GreetingMap[Type]>;
}> = {
  info: nothing,
  'pair.request': Joi.object({
    deviceName: nameSchema.required(),
    nonce: bytes32.required(),
  }),
  auth: Joi.object({ token: bytes32.required() }),
};

export const commandSchemas: SchemasOf<CommandMap> = {
  'replay.save': Joi.object({ seconds: secondsSchema.min(1) }),
  'record.start': nothing,
  'record.stop': nothing,
  'audio.set': Joi.object({
    sourceId: idSchema.required(),
    volume: volumeSchema,
    muted: flagSchema,
  }).or('volume', 'muted'),
  'audio.mic': onOrOff,
  'audio.system': onOrOff,
  'display.set': Joi.object({
    ids: Joi.array()
      .items(idSchema)
      .min(1)
      .max(LIMITS.statusEntries)
      .unique()
      .required(),
  }),
  'profile.apply': byId,
  'clip.reveal': byId,
  'clip.copy': byId,
  'clip.delete': byId,
  'clip.trim': byId.keys({
    startMs: millisecondsSchema.required(),
    endMs: millisecondsSchema.required(),
  }),
  'buffer.start': nothing,
  'clip.rename': byId.keys({ title: nameSchema.truncate(false).required() }),
  'clip.frames': byId.keys({
    atMs: Joi.array()
      .items(millisecondsSchema)
      .min(1)
      .max(LIMITS.framesPerRequest)
      .required(),
    width: amountSchema(LIMITS.frameWidth).integer().min(16).required(),
  }),
  'audio.levels': onOrOff,
  'pair.forget': nothing,
};

// An unknown kind only makes the match to a save less exact.
const outcomeKind = clipKindSchema.empty(Joi.invalid(...CLIP_KINDS));

/** `status` is read field by field, and an acknowledgement by its id alone. */
export const eventSchemas: SchemasOf<Omit<EventMap, 'status' | 'ack'>> = {
  info: computerInfoSchema,
  'pair.code': Joi.object({
    code: Joi.alternatives(
      Joi.string().pattern(/^\d{6}$/),
      amountSchema(999_999)
        .integer()
        .custom(code => String(code).padStart(6, '0')),
    ).required(),
    nonce: bytes32,
  }),
  'pair.result': Joi.object({
    allowed: flagSchema.required(),
    token: Joi.string().max(4096).empty(['', null]),
    reason: sentenceSchema.empty(['', null]),
  }),
  'auth.denied': nothing,
  theme: receivedThemeSchema,
  clips: Joi.object({
    list: listOf(clipSchema, clip => clip.id, LIMITS.clipEntries).required(),
    sessionId: sessionIdSchema,
  }),
  'clip.saving': Joi.object({ requestId: requestIdSchema, kind: outcomeKind }),
  'clip.saved': Joi.object({
    clip: clipSchema.required(),
    requestId: requestIdSchema,
  }).custom((saved, { original }) => ({
    ...saved,
    kind: accept(outcomeKind, original.clip.kind),
  })),
  'clip.failed': Joi.object({
    reason: sentenceSchema.required().failover('The computer gave no reason'),
    requestId: requestIdSchema,
    kind: outcomeKind,
  }),
  'clip.removed': byId,
  'clip.frames': Joi.object({
    requestId: idSchema,
    frames: listOf(
      Joi.object({
        atMs: millisecondsSchema.required(),
        jpegBase64: jpegSchema.required(),
      }),
      frame => frame.atMs,
      LIMITS.framesPerRequest,
    ).required(),
  }),
  'audio.levels': Joi.object({
    peaks: Joi.object()
      .max(LIMITS.statusEntries)
      .pattern(
        idSchema,
        amountSchema(1000)
          .custom(peak => Math.min(1, peak))
          .failover(0),
      )
      .required(),
  }),
};

import Joi from 'joi';
import type { ClipKind } from '@/protocol/model.type';
import { CLIP_KINDS } from '@/protocol/vocabulary';

/** A clip as the companion knows it. Its title is its file's name. */
export interface ClipRecord {
  id: string;
  requestId: string | null;
  kind: ClipKind;
  file: string;
  durationMs: number;
  sizeBytes: number;
  /** With the size, this recognises the file after someone else renames it. */
  modifiedMs: number;
  savedAt: string;
}

export interface StoredSession {
  sessionId: string;
  changedAtMs: number;
  /** Newest first. */
  clips: ClipRecord[];
  /** Where working files were made, most recent first. */
  folders: string[];
}

const recordSchema = Joi.object<ClipRecord>({
  id: Joi.string(),
  requestId: Joi.string().allow(null),
  kind: Joi.valid(...CLIP_KINDS),
  file: Joi.string(),
  durationMs: Joi.number().integer().min(0),
  sizeBytes: Joi.number().integer().min(0),
  modifiedMs: Joi.number(),
  savedAt: Joi.string().isoDate(),
}).options({ presence: 'required' });

export const sessionSchema = Joi.object<StoredSession>({
  sessionId: Joi.string(),
  changedAtMs: Joi.number(),
  clips: Joi.array().items(recordSchema),
  folders: Joi.array().items(Joi.string()),
});

import Joi from 'joi';
import { themeSchema } from '@/protocol/model.schema';
import type { Theme } from '@/protocol/model.type';
import { DEFAULT_THEME } from '@/protocol/vocabulary';

const id = Joi.string().required();

export const targetSchema = Joi.object<{ id: string }>({ id });

export const answerSchema = Joi.object<{ id: string; allowed: boolean }>({
  id,
  allowed: Joi.boolean().strict().required(),
});

export const themeChangeSchema: Joi.ObjectSchema<Partial<Theme>> =
  themeSchema.fork(Object.keys(DEFAULT_THEME), field => field.optional());

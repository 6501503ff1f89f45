import Joi from 'joi';
import { themeSchema } from '@/protocol/model.schema';
import type { Theme } from '@/protocol/model.type';

const id = Joi.string().required();

export const targetSchema = Joi.object<{ id: string }>({ id });

export const answerSchema = Joi.object<{ id: string; allowed: boolean }>({
  id,
  allowed: Joi.boolean().strict().required(),
});

/** Reads a colour as people paste it: "ffe14d", " #FFE14D " or "#fe4". */
const typedColour = Joi.string()
  .trim()
  .uppercase()
  .replace(/^#?/, '#')
  .replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3')
  .pattern(/^#[0-9A-F]{6}$/)
  .message('Enter a hex colour, such as #42A59F.');

export const themeChangeSchema = Joi.object<Partial<Theme>>({
  atmosphere: themeSchema.extract('atmosphere').optional(),
  glassStyle: themeSchema.extract('glassStyle').optional(),
  accent: typedColour,
  gradientFrom: typedColour,
  gradientTo: typedColour,
});

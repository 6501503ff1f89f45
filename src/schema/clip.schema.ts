import Joi from 'joi';
import { LIMITS } from '@/protocol/limits';
import { nameSchema } from '@/protocol/model.schema';

export const clipTitleSchema = nameSchema
  .truncate(false)
  .replace(/\s+/g, ' ')
  .required()
  .messages({
    'string.empty': 'Enter a title',
    'string.max': `Use at most ${LIMITS.nameChars} characters`,
  });

const TYPED_TIME = /^(\d+:){0,2}(\d+\.?\d*|\.\d+)$/;

/** Seconds, m:ss or h:mm:ss as people type them, turned into milliseconds. */
export const clipTimeSchema = Joi.string<number>()
  .replace(/\s*([:.,])\s*/g, '$1')
  .replace(/s(ec(ond)?s?)?\s*$/i, '')
  .replace(',', '.')
  .replace(/^\s+|\s+$/g, '')
  .required()
  .custom((text: string, helpers) => {
    if (!TYPED_TIME.test(text)) {
      return helpers.error(/^[-−]/.test(text) ? 'time.negative' : 'time.base');
    }
    const parts = text.split(':').map(Number);
    return parts.slice(1).some(part => part >= 60)
      ? helpers.error('time.sixty')
      : Math.round(parts.reduce((sum, part) => sum * 60 + part) * 1000);
  })
  .messages({
    'string.empty': 'Enter a time, such as 10.5 or 0:10.5',
    'time.base': "That isn't a time. Try 10.5 or 0:10.5",
    'time.negative': "A time can't be negative",
    'time.sixty': 'The number after a colon must be below 60',
  });

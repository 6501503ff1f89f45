import Joi from 'joi';
import type {
  CaptureSettings,
  CompanionSettings,
} from '@/desktop/companion.type';

export const DEFAULT_CAPTURE_SETTINGS: CaptureSettings = {
  quickSeconds: 30,
  keptMinutes: 5,
};

/** Short enough for one entry of a text record, in any script. */
export const LONGEST_NAME = 60;

/** Reads a number as people type it: " 30 ", "30 s" or "30,0". */
function wholeNumber(unit: string, suffix: RegExp, min: number, max: number) {
  const message = `Enter a whole number of ${unit} from ${min} to ${max}.`;
  const clean = Joi.number().integer().min(min).max(max);
  return Joi.any().custom((typed: unknown, helpers) => {
    const { value, error } = clean.validate(
      typeof typed === 'string'
        ? typed.normalize('NFKC').trim().replace(suffix, '').replace(',', '.')
        : typed,
    );
    return error ? helpers.message({ custom: message }) : value;
  });
}

export const settingsSchema = Joi.object<CompanionSettings>({
  name: Joi.string()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/^ | $/g, '')
    .max(LONGEST_NAME)
    .messages({
      'string.empty': 'Enter a name for this computer.',
      'string.max': 'Use {#limit} characters or fewer.',
    }),
  serverOn: Joi.boolean(),
  quickSeconds: wholeNumber('seconds', /s(ec(ond)?s?)?$/i, 5, 300),
  keptMinutes: wholeNumber('minutes', /m(in(ute)?s?)?$/i, 1, 60),
});

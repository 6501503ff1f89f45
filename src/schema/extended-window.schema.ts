import Joi from 'joi';

// Some keypads type Arabic, Persian or full-width digits. Each run starts at a multiple of 16.
const toPlainDigits = (text: string) =>
  text.replace(/[٠-٩۰-۹０-９]/g, digit => String(digit.charCodeAt(0) % 16));

/** Minutes as people type them, such as "5", " 5 min" or "5,0", up to the computer's longest window. */
export function extendedWindowSchema(longest: number) {
  const range = Joi.number().unsafe().integer().min(1).max(longest);

  return Joi.string<number>()
    .trim()
    .replace(/\s*(m|mins?|minutes?)\.?$/i, '')
    .replace(',', '.')
    .custom(toPlainDigits)
    .pattern(/^[+-]?(\d+(\.\d*)?|\.\d+)$/)
    .custom((text, helpers) => {
      const { error, value } = range.validate(Number(text));
      return error ? helpers.error(error.details[0]!.type) : value;
    })
    .required()
    .messages({
      'number.integer': 'Use whole minutes',
      'number.min': 'Enter at least 1 minute',
      'number.max': `Your computer keeps at most ${longest} min`,
      '*': `Enter a number of minutes, up to ${longest}`,
    });
}

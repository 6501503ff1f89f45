import type Joi from 'joi';
import type { Companion } from '@/desktop/companion.type';
import { FieldRefusal } from '@/desktop/field-refusal';
import {
  answerSchema,
  targetSchema,
  themeChangeSchema,
} from '@/desktop/page-server/action.schema';
import type { PageActionMap } from '@/desktop/page.type';
import { settingsSchema } from '@/desktop/settings.schema';
import { Refusal } from '@/protocol/computer/refusal';

type Action = (body: unknown) => Promise<void> | void;

function action<Input>(
  schema: Joi.ObjectSchema<Input>,
  run: (input: Input) => Promise<void> | void,
): Action {
  return body => {
    const { value, error } = schema.validate(body, { abortEarly: false });
    if (error) {
      throw new FieldRefusal(
        Object.fromEntries(
          error.details.map(({ path, message }) => [path.join('.'), message]),
        ),
      );
    }
    return run(value);
  };
}

/** Everything that the settings page can do, each behind its schema. */
export function createActions(
  companion: Companion,
): Record<keyof PageActionMap, Action> {
  return {
    settings: action(settingsSchema, companion.updateSettings),
    theme: action(themeChangeSchema, change =>
      companion.setTheme({ ...companion.theme(), ...change }),
    ),
    answer: action(answerSchema, ({ id, allowed }) => {
      if (!companion.gate.answer(id, allowed)) {
        throw new Refusal(
          'prompt-gone',
          'That request has ended. Start pairing again on the phone.',
        );
      }
    }),
    revoke: action(targetSchema, ({ id }) => companion.gate.revoke(id)),
    fix: action(targetSchema, ({ id }) => companion.engine.fix(id)),
  };
}

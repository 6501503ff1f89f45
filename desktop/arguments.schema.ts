import { parseArgs } from 'node:util';
import envPaths from 'env-paths';
import Joi from 'joi';
import { Refusal } from '@/protocol/computer/refusal';
import { DEFAULT_PORT } from '@/protocol/vocabulary';

export const USAGE =
  'Usage: npm run desktop -- [--port NUMBER] [--page-port NUMBER] [--data-dir FOLDER]';

const portSchema = Joi.number().port();

export function readArguments(args: string[]) {
  try {
    const { values } = parseArgs({
      args,
      options: {
        help: { type: 'boolean', short: 'h' },
        port: { type: 'string', default: `${DEFAULT_PORT}` },
        'page-port': { type: 'string', default: `${DEFAULT_PORT + 1}` },
        'data-dir': {
          type: 'string',
          default: envPaths('clipperch', { suffix: '' }).data,
        },
      },
    });
    const portOf = (name: 'port' | 'page-port') =>
      Joi.attempt(values[name], portSchema.label(`--${name}`));
    return {
      help: values.help,
      port: portOf('port'),
      pagePort: portOf('page-port'),
      dataDir: values['data-dir'],
    };
  } catch (error) {
    throw new Refusal('usage', (error as Error).message);
  }
}

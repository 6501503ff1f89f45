import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { writeFile, writeFileSync } from 'atomically';
import { attempt, isEqual, isPlainObject, omit } from 'es-toolkit';
import type Joi from 'joi';
import { Refusal } from '@/protocol/computer/refusal';

const OWNER_ONLY_FILE = { mode: 0o600 };
const OWNER_ONLY_FOLDER = { mode: 0o700, recursive: true };

interface StoreOptions<Data> {
  dataDir: string;
  /** The file is `<name>.json`. */
  name: string;
  version: number;
  schema: Joi.ObjectSchema<Data>;
  defaults: Data;
}

export interface Store<Data> {
  /** True when there was no file before this run. */
  readonly isNew: boolean;
  read(): Data;
  /** Durable by the time it returns. If it throws, nothing has changed. */
  update(change: Partial<Data>): void;
  /** Never holds up `status` behind a busy disk. A store uses this or `update`, not both. */
  updateInBackground(change: Partial<Data>): Promise<void>;
}

function parseObject(text: string): Record<string, unknown> {
  // trim() also takes off the byte order mark that Notepad may add.
  const [, parsed] = attempt(() => JSON.parse(text.trim()) as unknown);
  return isPlainObject(parsed) ? parsed : {};
}

/** A bad list entry is dropped alone, and any other bad field takes its default. */
function salvage<Data>(
  fields: Record<string, unknown>,
  { schema, defaults }: StoreOptions<Data>,
): Data {
  const { value, error } = schema.validate(fields, {
    abortEarly: false,
    stripUnknown: { arrays: true, objects: true },
  });
  const badKeys = error?.details.map(detail => String(detail.path[0])) ?? [];
  return { ...defaults, ...omit(value, badKeys) };
}

/**
 * One versioned JSON file, read once and written atomically. A damaged file is copied
 * aside before it is mended. A newer format is left alone: opening it throws a `Refusal`.
 */
export function openStore<Data extends object>(
  options: StoreOptions<Data>,
): Store<Data> {
  const { dataDir, name, version } = options;
  mkdirSync(dataDir, OWNER_ONLY_FOLDER);

  const file = path.join(dataDir, `${name}.json`);
  const isNew = !existsSync(file);
  const storedText = isNew ? '' : readFileSync(file, 'utf8');

  const { version: storedVersion, ...fields } = parseObject(storedText);
  if (typeof storedVersion === 'number' && storedVersion > version) {
    throw new Refusal(
      'newer-format',
      `${file} was written by a newer ClipPerch. Update ClipPerch to go on using it.`,
    );
  }

  let data = salvage(fields, options);
  const textOf = (next: Data) => JSON.stringify({ version, ...next }, null, 2);
  function update(change: Partial<Data>) {
    const next = { ...data, ...change };
    writeFileSync(file, textOf(next), OWNER_ONLY_FILE);
    data = next;
  }

  if (isNew) {
    update(data);
  } else if (storedVersion !== version || !isEqual(fields, data)) {
    // On a full disk, what was salvaged still serves from memory.
    attempt(() => {
      const copy = path.join(dataDir, `${name}.damaged-${Date.now()}.json`);
      writeFileSync(copy, storedText, OWNER_ONLY_FILE);
      update(data);
    });
  }

  return {
    isNew,
    read: () => data,
    update,
    async updateInBackground(change) {
      data = { ...data, ...change };
      await writeFile(file, textOf(data), OWNER_ONLY_FILE);
    },
  };
}

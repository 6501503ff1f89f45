import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Conf from 'conf';
import { attempt, isEqual, isPlainObject, omit } from 'es-toolkit';
import type Joi from 'joi';
import { Refusal } from '@/protocol/computer/refusal';

const OWNER_ONLY_FILE = 0o600;
const OWNER_ONLY_FOLDER = 0o700;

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
  mkdirSync(dataDir, { recursive: true, mode: OWNER_ONLY_FOLDER });

  let storedText: string | undefined;
  const file = new Conf({
    cwd: dataDir,
    configName: name,
    configFileMode: OWNER_ONLY_FILE,
    deserialize(text) {
      storedText = text;
      // trim() also takes off the byte order mark that Notepad may add.
      const [, parsed] = attempt(() => JSON.parse(text.trim()) as unknown);
      return isPlainObject(parsed) ? parsed : {};
    },
  });

  const { version: storedVersion, ...fields } = file.store;
  if (typeof storedVersion === 'number' && storedVersion > version) {
    throw new Refusal(
      'newer-format',
      `${file.path} was written by a newer ClipPerch. Update ClipPerch to go on using it.`,
    );
  }

  let data = salvage(fields, options);
  const write = (next: Data) => {
    file.store = { version, ...next };
    data = next;
  };

  const mend = (damagedText: string) => {
    const copy = path.join(dataDir, `${name}.damaged-${Date.now()}.json`);
    writeFileSync(copy, damagedText, { mode: OWNER_ONLY_FILE });
    write(data);
  };

  if (storedText === undefined) {
    write(data);
  } else if (storedVersion !== version || !isEqual(fields, data)) {
    // On a full disk, what was salvaged still serves from memory.
    attempt(mend.bind(null, storedText));
  }

  return {
    isNew: storedText === undefined,
    read: () => data,
    update(change) {
      write({ ...data, ...change });
    },
  };
}

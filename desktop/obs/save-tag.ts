import { randomBytes } from 'node:crypto';

// OBS names a save by the second, and overwrites. Each of ours adds a tag to the player's
// own name format. Should a crash leave the tag in OBS, later saves still differ by their
// time, and the format itself says how to put the player's settings back.
const TAG = /-clipperch-[0-9a-f]{8}-(\w+)(?=$|\.\w+$)/;

interface Naming {
  format: string;
  extension: string;
}

/** The tag of a name format or a file name. */
export const tagOf = (name: string) => TAG.exec(name)?.[0];

export const playersOwn = ({ format, extension }: Naming): Naming => ({
  format: format.replace(TAG, ''),
  extension: TAG.exec(format)?.[1] ?? extension,
});

export const newTag = (naming: Naming) =>
  `-clipperch-${randomBytes(4).toString('hex')}-${playersOwn(naming).extension}`;

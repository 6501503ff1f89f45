import { randomBytes } from 'node:crypto';

// OBS names a save by the second, and overwrites. Each of ours adds a tag to the player's
// own name format. Should a crash leave the tag in OBS, later saves still differ by their
// time, and taking the tag off again gives the player's format back.
const TAG = /-clipperch-[0-9a-f]{8}(?=$|\.\w+$)/;

export const newTag = () => `-clipperch-${randomBytes(4).toString('hex')}`;

/** The tag of a name format or a file name. */
export const tagOf = (name: string) => TAG.exec(name)?.[0];

export const withoutTag = (name: string) => name.replace(TAG, '');

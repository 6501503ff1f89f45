import { storedCredentialSchema } from '@/src/schema/stored.schema';
import { platform } from '@/src/service/platform.service';
import { decodeStored, encodeStored } from '@/src/service/storage.service';
import type { Credential } from '@/src/types/computer.type';

const keyOf = (computerId: string) => `clipperch.token.${computerId}`;

/** Undefined when it is missing or unreadable, which means pairing again. */
export async function loadCredential(
  computerId: string,
): Promise<Credential | undefined> {
  const text = await platform()
    .secrets.get(keyOf(computerId))
    .catch(() => null);
  return decodeStored(storedCredentialSchema, text);
}

export const storeCredential = (computerId: string, credential: Credential) =>
  platform().secrets.set(keyOf(computerId), encodeStored(credential));

export const removeCredential = (computerId: string) =>
  platform().secrets.remove(keyOf(computerId));

/** The iOS keychain outlives an uninstall, so a first launch clears what an earlier install left. */
export const clearOrphanCredentials = () => platform().secrets.clear();

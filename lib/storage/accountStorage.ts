import AsyncStorage from '@react-native-async-storage/async-storage';

import { showToast } from '@/lib/feedback/toasts';

const FORMAT_VERSION = 1;

/** Android can write a value over 2 MB, but then fails every read that includes it. */
export const MAX_VALUE_BYTES = 1_900_000;

/** The open account's values, mirrored in memory as JSON so that reads are synchronous. */
let account: { keyPrefix: string; values: Map<string, string> } | null = null;

/** Loads everything stored for `userId`. Until then, reads return nothing and writes are dropped. */
export async function openAccountStorage(userId: string): Promise<void> {
  const keyPrefix = `v${FORMAT_VERSION}:${userId}:`;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const values = new Map<string, string>();
  for (const [key, value] of await AsyncStorage.multiGet(keys)) {
    if (value !== null) values.set(key.slice(keyPrefix.length), value);
  }
  account = { keyPrefix, values };
}

export function closeAccountStorage(): void {
  account = null;
}

export function readStoredValue(name: string): unknown {
  const json = account?.values.get(name);
  return json === undefined ? undefined : JSON.parse(json);
}

export function listStoredNames(prefix: string): string[] {
  return [...(account?.values.keys() ?? [])].filter((name) => name.startsWith(prefix));
}

/**
 * Stores `value` as JSON. A failure is shown. A value over `MAX_VALUE_BYTES`, such as a very long
 * cached conversation, is kept in memory only, and the stored one stays as it was.
 */
export async function writeStoredValue(name: string, value: unknown): Promise<void> {
  if (!account) return;
  const json = JSON.stringify(value);
  if (account.values.get(name) === json) return;
  account.values.set(name, json);
  if (new TextEncoder().encode(json).length > MAX_VALUE_BYTES) return;
  try {
    await AsyncStorage.setItem(account.keyPrefix + name, json);
  } catch {
    showToast({
      message: "Ojeada couldn't save to this phone. Stay online, and free up some space.",
      isPersistent: true,
    });
  }
}

export async function removeStoredValues(names: string[]): Promise<void> {
  if (!account || names.length === 0) return;
  const { keyPrefix, values } = account;
  names.forEach((name) => values.delete(name));
  await AsyncStorage.multiRemove(names.map((name) => keyPrefix + name));
}

import { Preferences } from '@capacitor/preferences';

export async function readStored<Value>(key: string): Promise<Value | undefined> {
  const { value } = await Preferences.get({ key });
  return value === null ? undefined : (JSON.parse(value) as Value);
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return value === undefined
    ? Preferences.remove({ key })
    : Preferences.set({ key, value: JSON.stringify(value) });
}

export async function storedKeys(prefix: string): Promise<string[]> {
  const { keys } = await Preferences.keys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeStored(keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => Preferences.remove({ key })));
}

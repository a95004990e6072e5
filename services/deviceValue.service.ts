import AsyncStorage from '@react-native-async-storage/async-storage';

const VERSION = 1;

/** A small value that one account keeps on this device alone. It goes when the account's data is wiped. */
export function deviceValue<Value>(name: string, initial: Value) {
  const keyOf = (accountId: string) => `lj:${accountId}:${name}`;
  return {
    async read(accountId: string): Promise<Value> {
      const text = await AsyncStorage.getItem(keyOf(accountId));
      if (text === null) return initial;
      try {
        const stored: { version: number; value: Value } = JSON.parse(text);
        return stored.version === VERSION ? stored.value : initial;
      } catch {
        return initial;
      }
    },
    /** Never rejects: on a full disk the value lasts until the app closes, and saving a record reports it. */
    async write(accountId: string | null, value: Value): Promise<void> {
      if (!accountId) return;
      const text = JSON.stringify({ version: VERSION, value });
      await AsyncStorage.setItem(keyOf(accountId), text).catch(() => undefined);
    },
  };
}

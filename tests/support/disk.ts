/** AsyncStorage in memory. `beforeWrite` runs before each key is written or removed, and may throw. */
export function storageOn(disk: Map<string, string>, beforeWrite = (_key: string, _text?: string) => {}) {
  return {
    getAllKeys: async () => [...disk.keys()].sort(),
    getItem: async (key) => disk.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    async setItem(key, text) {
      beforeWrite(key, text);
      disk.set(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        beforeWrite(key);
        disk.delete(key);
      }
    },
  };
}

export const textOn = (disk) => [...disk].flat().join('');

import { parseTolerantly } from '@hitohi/core/client/tolerant';
import * as v from 'valibot';

/** The calls of AsyncStorage that the app makes. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, text: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

const FORMAT_VERSION = 1;

/**
 * The records under one prefix, read once and then held in memory, so that a screen has them on
 * its first frame. Each record has its own key: a damaged one takes no other with it.
 */
export interface RecordStore {
  names: () => string[];
  /** Undefined for a record that is missing, damaged or in another format. */
  read: <Value>(name: string, schema: v.GenericSchema<unknown, Value>) => Value | undefined;
  /** False when the record did not reach the phone's storage. */
  write: (name: string, value: unknown) => Promise<boolean>;
  remove: (name: string) => Promise<void>;
  /** Removes every record and takes no more, so that a late reply cannot bring one back. */
  destroy: () => Promise<void>;
}

/** In characters, each of which takes at most three bytes. */
export interface RecordLimits {
  record: number;
  total: number;
}

export async function openRecordStore(
  storage: KeyValueStorage,
  path: string,
  limits: RecordLimits = { record: Infinity, total: Infinity },
): Promise<RecordStore> {
  const prefix = `hitohi/${path}/`;
  const texts = new Map<string, string>();
  let destroyed = false;

  const keys = await storage.getAllKeys().catch(() => []);
  for (const key of keys.filter((candidate) => candidate.startsWith(prefix))) {
    texts.set(key.slice(prefix.length), (await storage.getItem(key).catch(() => null)) ?? '');
  }

  function fits(name: string, text: string): boolean {
    const others = [...texts].filter(([other]) => other !== name);
    const total = others.reduce((sum, [, held]) => sum + held.length, text.length);
    return text.length <= limits.record && total <= limits.total;
  }

  async function remove(name: string): Promise<void> {
    texts.delete(name);
    await storage.removeItem(prefix + name).catch(() => undefined);
  }

  return {
    names: () => [...texts.keys()],
    read(name, schema) {
      const stored = v.object({ version: v.literal(FORMAT_VERSION), value: v.unknown() });
      const record = v.safeParse(v.pipe(v.string(), v.parseJson(), stored), texts.get(name));
      if (!record.success) return undefined;
      const parsed = parseTolerantly(schema, record.output.value);
      return parsed.success ? parsed.output : undefined;
    },
    async write(name, value) {
      const text = JSON.stringify({ version: FORMAT_VERSION, value });
      if (destroyed || !fits(name, text)) return false;
      texts.set(name, text);
      return storage.setItem(prefix + name, text).then(
        () => true,
        () => false,
      );
    },
    remove,
    async destroy() {
      destroyed = true;
      await Promise.all([...texts.keys()].map(remove));
    },
  };
}

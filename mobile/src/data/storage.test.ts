import * as v from 'valibot';
import { expect, it, vi } from 'vitest';
import { storageOn } from './__fixtures__/phone';
import { openRecordStore } from './storage';

it('gives a record back after a restart, under its own prefix only', async () => {
  const storage = storageOn(new Map());
  await (await openRecordStore(storage, 'cache/10')).write('note', 'hello');
  expect((await openRecordStore(storage, 'cache/10')).read('note', v.string())).toBe('hello');
  expect((await openRecordStore(storage, 'cache/1')).names()).toEqual([]);
});

it.each([
  ['cut short', '{"version":1,"val'],
  ['in another format', '{"version":99,"value":"hello"}'],
  ['of another shape', '{"version":1,"value":7}'],
])('reads nothing from a record that is %s', async (_, text) => {
  const records = await openRecordStore(storageOn(new Map([['hitohi/phone/note', text]])), 'phone');
  expect(records.read('note', v.string())).toBeUndefined();
});

it('opens when one record cannot be read at all, as when Android finds it too large', async () => {
  const storage = storageOn(new Map());
  const before = await openRecordStore(storage, 'phone');
  await Promise.all([before.write('a', 'lost'), before.write('b', 'kept')]);
  vi.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Row too big'));

  const records = await openRecordStore(storage, 'phone');
  expect(['a', 'b'].map((name) => records.read(name, v.string()))).toEqual([undefined, 'kept']);
});

it('keeps within its limits, counting a replaced record once', async () => {
  const records = await openRecordStore(storageOn(new Map()), 'cache', { record: 100, total: 150 });
  expect(await records.write('a', 'x'.repeat(100))).toBe(false);
  expect(await records.write('a', 'x'.repeat(70))).toBe(true);
  expect(await records.write('a', 'y'.repeat(70))).toBe(true);
  expect(await records.write('b', 'x'.repeat(70))).toBe(false);
});

it('takes no late write once it is destroyed', async () => {
  const disk = new Map();
  const records = await openRecordStore(storageOn(disk), 'cache');
  await records.write('early', 1);
  await records.destroy();
  await records.write('late', 2);
  expect(disk.size).toBe(0);
});

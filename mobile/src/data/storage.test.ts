import * as v from 'valibot';
import { expect, it, vi } from 'vitest';
import { storageOn } from './__fixtures__/phone';
import { openShelf } from './storage';

it('gives a record back after a restart, on its own shelf only', async () => {
  const storage = storageOn(new Map());
  await (await openShelf(storage, 'cache/10')).write('note', 'hello');
  expect((await openShelf(storage, 'cache/10')).read('note', v.string())).toBe('hello');
  expect((await openShelf(storage, 'cache/1')).names()).toEqual([]);
});

it.each([
  ['cut short', '{"version":1,"val'],
  ['in another format', '{"version":99,"value":"hello"}'],
  ['of another shape', '{"version":1,"value":7}'],
])('reads nothing from a record that is %s', async (_, text) => {
  const shelf = await openShelf(storageOn(new Map([['hitohi/phone/note', text]])), 'phone');
  expect(shelf.read('note', v.string())).toBeUndefined();
});

it('opens when one record cannot be read at all, as when Android finds it too large', async () => {
  const storage = storageOn(new Map());
  const before = await openShelf(storage, 'phone');
  await Promise.all([before.write('a', 'lost'), before.write('b', 'kept')]);
  vi.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Row too big'));

  const shelf = await openShelf(storage, 'phone');
  expect(['a', 'b'].map((name) => shelf.read(name, v.string()))).toEqual([undefined, 'kept']);
});

it('keeps within its limits, counting a replaced record once', async () => {
  const shelf = await openShelf(storageOn(new Map()), 'cache', { record: 100, total: 150 });
  expect(await shelf.write('a', 'x'.repeat(100))).toBe(false);
  expect(await shelf.write('a', 'x'.repeat(70))).toBe(true);
  expect(await shelf.write('a', 'y'.repeat(70))).toBe(true);
  expect(await shelf.write('b', 'x'.repeat(70))).toBe(false);
});

it('takes no late write once it is destroyed', async () => {
  const disk = new Map();
  const shelf = await openShelf(storageOn(disk), 'cache');
  await shelf.write('early', 1);
  await shelf.destroy();
  await shelf.write('late', 2);
  expect(disk.size).toBe(0);
});

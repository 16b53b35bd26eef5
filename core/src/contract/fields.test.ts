import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { holds } from '../__fixtures__/properties';
import { check } from './check';
import * as field from './fields';
import { workerApi } from './worker';

const read = (schema, typed, language = 'en') => {
  const checked = check(v.object({ value: schema }), { value: typed }, language);
  return checked.ok ? checked.value.value : { problem: checked.fields.value };
};

it('counts text in code points', () => {
  expect(read(field.text(2), '𠮷😀')).toBe('𠮷😀');
  expect(read(field.text(2), '𠮷😀a')).toEqual({ problem: 'Use at most 2 characters.' });
  expect(read(field.text(2), 'あいう', 'ja')).toEqual({ problem: '2文字以内で入力してください。' });
});

it('drops what cannot be stored or shown, and keeps line breaks', () => {
  expect(read(field.text(20), ' one\r\ntwo\u0000\ud83d\u3000')).toBe('one\ntwo');
});

it('takes a blank optional field as null', () => {
  expect(
    [undefined, null, '', ' \u3000'].map((typed) => read(field.orNull(field.email), typed)),
  ).toEqual([null, null, null, null]);
});

it('gives instants back in UTC, and refuses one without an offset', () => {
  expect(read(field.instant, '2027-01-08T08:30+09:00')).toBe('2027-01-07T23:30:00.000Z');
  expect(read(field.instant, '2027-01-08T08:30:00')).toHaveProperty('problem');
  expect(read(field.instant, '2027-02-30T08:30:00Z')).toHaveProperty('problem');
});

it('names each missing field', () => {
  expect(check(workerApi.verifyCode.input, {}, 'en')).toEqual({
    ok: false,
    fields: { identifier: 'This is required.', code: 'This is required.' },
  });
});

it('answers any value in any field with a result or a message, and never throws', () => {
  holds(
    fc.property(fc.constantFrom(...Object.values(workerApi)), fc.jsonValue(), (route, value) => {
      const names = Object.keys(route.input.entries);
      const checked = check(
        route.input,
        Object.fromEntries(names.map((name) => [name, value])),
        'en',
      );
      const blamed = checked.ok
        ? []
        : Object.keys(checked.fields).map((path) => path.split('.')[0]);
      expect(names).toEqual(expect.arrayContaining(blamed));
    }),
  );
});

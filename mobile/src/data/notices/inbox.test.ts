import type { Notice } from '@hitohi/core/entities/notice';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type Inbox, newestPage, noticesIn, unreadIn, withNotice, withRead } from './inbox';

const READ_AT = '2027-01-09T00:00:00.000Z';

const notice = (minute: number, readAt: string | null = null): Notice => ({
  id: `n${minute}`,
  workerId: 'w',
  type: 'hired',
  jobId: 'j',
  title: 'You are hired',
  body: '',
  readAt,
  createdAt: new Date(Date.UTC(2027, 0, 8, 0, minute)).toISOString(),
});

const EMPTY: Inbox = { pages: [{ notices: [], next: null, unread: 0 }], pageParams: [null] };

/** Two pages of a longer list, with five more unread notices beyond them. */
const PAGED: Inbox = {
  pages: [
    { notices: [notice(40), notice(30, READ_AT)], next: 'n30', unread: 7 },
    { notices: [notice(20)], next: 'n20', unread: 7 },
  ],
  pageParams: [null, 'n30'],
};

const idsIn = (inbox: Inbox) => noticesIn(inbox).map(({ id }) => id);

describe('the inbox', () => {
  it('lists each notice once and newest first, however often and in whatever order it arrives', () => {
    const events = fc.array(fc.record({ minute: fc.nat(12), read: fc.boolean() }), {
      maxLength: 30,
    });
    fc.assert(
      fc.property(events, (heard) => {
        const inbox = heard.reduce(
          (held, { minute, read }) => withNotice(held, notice(minute, read ? READ_AT : null)),
          EMPTY,
        );
        const minutes = [...new Set(heard.map(({ minute }) => minute))].sort((a, b) => b - a);
        const everRead = new Set(heard.filter(({ read }) => read).map(({ minute }) => minute));
        expect(idsIn(inbox)).toEqual(minutes.map((minute) => `n${minute}`));
        expect(unreadIn(inbox)).toBe(minutes.length - everRead.size);
      }),
      { seed: 20270108 },
    );
  });

  it('counts a new notice on top of those that are not loaded', () => {
    expect(unreadIn(withNotice(PAGED, notice(50)))).toBe(8);
  });

  it('leaves an old notice for its own page to bring', () => {
    expect(withNotice(PAGED, notice(10))).toEqual(PAGED);
  });

  it('counts a reading once, on whichever page the notice is', () => {
    const once = withRead(PAGED, 'n20', READ_AT);
    expect(unreadIn(once)).toBe(6);
    expect(withRead(once, 'n20', '2027-01-10T00:00:00.000Z')).toEqual(once);
  });

  it('keeps the count and the way on with the page that it stores', () => {
    expect(newestPage(withRead(PAGED, 'n20', READ_AT))).toMatchObject({
      pages: [{ next: 'n30', unread: 6 }],
      pageParams: [null],
    });
  });
});

/** The pages of notices that have been loaded, and what a live event or a tap does to them. */
import { workerApi } from '@hitohi/core/contract/worker';
import type { Notice } from '@hitohi/core/entities/notice';
import * as v from 'valibot';

export const INBOX = 'notices';

export const Inbox = v.object({
  pages: v.array(workerApi.listNotices.output),
  pageParams: v.array(v.nullable(v.string())),
});
export type Inbox = v.InferOutput<typeof Inbox>;

type Pages = Pick<Inbox, 'pages'>;

/** Each kept page is loaded again at the next start, so only the newest is kept for offline use. */
export function newestPage({ pages, pageParams }: Inbox): Inbox {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

export function noticesIn({ pages }: Pages): Notice[] {
  return pages.flatMap((page) => page.notices);
}

/** Counts the notices on pages that are not loaded too. */
export function unreadIn({ pages }: Pages): number {
  return pages[0]?.unread ?? 0;
}

export function withRead(inbox: Inbox, id: string, readAt: string): Inbox {
  const isNewlyRead = (notice: Notice): boolean => notice.readAt === null && notice.id === id;
  const unread = Math.max(0, unreadIn(inbox) - noticesIn(inbox).filter(isNewlyRead).length);
  const pages = inbox.pages.map((page) => ({
    ...page,
    unread,
    notices: page.notices.map((notice) => (isNewlyRead(notice) ? { ...notice, readAt } : notice)),
  }));
  return { ...inbox, pages };
}

/** Hearing of a notice again adds nothing, and never makes a read one unread. */
export function withNotice(inbox: Inbox, notice: Notice): Inbox {
  if (noticesIn(inbox).some(({ id }) => id === notice.id)) {
    return notice.readAt === null ? inbox : withRead(inbox, notice.id, notice.readAt);
  }

  const [first, ...later] = inbox.pages;
  if (!first) return inbox;
  const newer = first.notices.filter(({ createdAt }) => createdAt > notice.createdAt);
  const belongsToLaterPage = first.next !== null && newer.length === first.notices.length;
  if (belongsToLaterPage) return inbox;

  const notices = [...newer, notice, ...first.notices.slice(newer.length)];
  const unread = first.unread + (notice.readAt === null ? 1 : 0);
  return { ...inbox, pages: [{ ...first, notices, unread }, ...later] };
}

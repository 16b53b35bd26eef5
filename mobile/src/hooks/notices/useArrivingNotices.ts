import { useEffect, useEffectEvent, useRef } from 'react';
import { NOTICE_LOOKS } from '../../components/noticeLooks';
import { clearToasts, showToast, TOAST_MS } from '../../components/Toasts';
import { INBOX, type Inbox, withNotice } from '../../data/notices/inbox';
import { patchQueries } from '../../data/queries';
import { useDevice } from '../../device/context';
import type { PushMessage } from '../../device/notifications';
import { useWorker } from '../account/useWorker';
import { useAppData } from '../useAppData';
import { useLiveEvents } from '../useLive';
import { useOpenNotice } from './useOpenNotice';

/** Lists and announces each new notice once, whether the socket, a push or both bring it. */
export function useArrivingNotices(): void {
  const { push } = useDevice();
  const { queries, session } = useAppData();
  const { mutedNotices } = useWorker();
  const open = useOpenNotice();
  const announced = useRef(new Set<string>());
  const hiredAt = useRef(-Infinity);

  function announce({ title, body, data }: PushMessage): void {
    if (announced.current.has(data.noticeId) || mutedNotices.includes(data.type)) return;
    announced.current.add(data.noticeId);

    // Details often come with a hire, and must not cover its banner.
    const now = performance.now();
    if (data.type === 'hired') hiredAt.current = now;
    if (data.type === 'pre_work_details' && now - hiredAt.current < TOAST_MS) return;
    showToast(title, {
      detail: body,
      icon: NOTICE_LOOKS[data.type].icon,
      onPress: () => open(data),
    });
  }

  useLiveEvents((event) => {
    if (event.type !== 'notice') return;
    const { id, type, jobId, title, body, readAt } = event.notice;
    patchQueries<Inbox>(queries, [INBOX], (inbox) => withNotice(inbox, event.notice));
    if (readAt === null) announce({ title, body, data: { noticeId: id, type, jobId } });
  });

  const onPush = useEffectEvent((message: PushMessage) => {
    announce(message);
    void queries.invalidateQueries({ queryKey: [INBOX] });
  });
  useEffect(() => push.onMessage((message) => onPush(message)), [push]);

  // Whoever signs in next must not find this worker's notices on the phone.
  useEffect(
    () =>
      session.store.subscribe(({ account }) => {
        if (account) return;
        clearToasts();
        push.dismissAll();
      }),
    [session, push],
  );
}

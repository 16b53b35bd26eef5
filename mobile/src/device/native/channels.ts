import type { Phrase } from '@hitohi/core/wording/phrase';

/** A group of notifications that Android's settings list by name and switch as one. */
export interface Channel {
  id: string;
  name: Phrase;
}

export const NOTICE_CHANNEL: Channel = {
  id: 'notices',
  name: { en: 'Notices from your agency', ja: '派遣会社からのお知らせ' },
};

export const REMINDER_CHANNEL: Channel = {
  id: 'reminders',
  name: { en: 'Shift reminders', ja: '勤務前のリマインダー' },
};

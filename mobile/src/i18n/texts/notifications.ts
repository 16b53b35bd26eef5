import { wording } from '../wording';

export const notifications = wording({
  empty: {
    en: 'Apply for a job, and the decision will arrive here.',
    ja: 'お仕事に応募すると、選考結果がここに届きます。',
  },
  markAllRead: { en: 'Mark all read', ja: 'すべて既読' },
  unread: { en: 'Unread', ja: '未読' },
  older: { en: 'Older notices', ja: '以前のお知らせ' },
  justNow: { en: 'Now', ja: 'たった今' },
  minutesAgo: { en: '{{minutes}} min', ja: '{{minutes}}分前' },
  onWeekday: { en: '{{weekday}}', ja: '{{weekday}}曜' },

  pushOffTitle: { en: 'Notifications are off', ja: '通知がオフになっています' },
  pushOff: {
    en: 'Turn them on to hear decisions at once. Notices still show in the Notifications tab.',
    ja: 'オンにすると選考結果がすぐに届きます。オフのままでも「お知らせ」で確認できます。',
  },
  settingsIntro: {
    en: 'Choose what reaches you by push or e-mail. Every notice is still listed under Notifications.',
    ja: 'プッシュ通知やメールで受け取る内容を選べます。オフにしても「お知らせ」には表示されます。',
  },
  about_hired: { en: 'When you get a job', ja: '採用が決まったとき' },
  about_rejected: { en: 'When a job goes to someone else', ja: '採用が見送られたとき' },
  about_pre_work_details: { en: 'Where to meet and what to know', ja: '集合場所や当日の注意事項' },
  about_job_changed: { en: 'A new time, place or wage', ja: '時間・場所・時給の変更' },
  about_job_cancelled: { en: 'When a job is called off', ja: 'お仕事がなくなったとき' },
  about_report_reminder: { en: 'When a work report is overdue', ja: '勤務報告が未提出のとき' },
  about_pay_update: { en: 'Approved, paid or refused', ja: '申請の承認・振込・却下' },
  about_job_alert: {
    en: 'New jobs for your saved searches',
    ja: '保存した条件に合う募集が出たとき',
  },
  onThisPhone: { en: 'On this phone', ja: 'この端末の通知' },
  reminders: { en: 'Shift reminders', ja: '勤務前のリマインダー' },
  aboutReminders: {
    en: 'The evening before, and an hour before you meet',
    ja: '前日の夜と、集合の1時間前',
  },
});

import { wording } from '../wording';

export const calendar = wording({
  emptyMonth: { en: 'No jobs this month.', ja: 'この月のお仕事はありません。' },
  emptyDay: { en: 'No jobs on this day.', ja: 'この日のお仕事はありません。' },
  backToToday: { en: 'Back to today', ja: '今日に戻る' },
  findJobs: { en: 'Find a job', ja: 'お仕事を探す' },
  todaysJob: { en: 'Today’s job · {{hours}}', ja: '今日のお仕事 {{hours}}' },
  unsent: { en: 'Report for {{date}} not sent yet', ja: '{{date}}の報告が未送信' },
  reportPending: { en: 'Report pending for {{date}}', ja: '{{date}}の報告が未提出' },
  termsChanged: { en: 'Your job on {{date}} has changed', ja: '{{date}}のお仕事に変更があります' },
  refused: {
    en: 'A report for {{date}} was not accepted',
    ja: '{{date}}の報告を受け付けられませんでした',
  },
  hoursLeft: { en: '{{left}} left for {{date}}', ja: '{{date}} 残り{{left}}' },
  hoursCap: {
    en: 'Your limit is {{hours}} hours in any seven days. Hours for other employers are not counted.',
    ja: '上限は連続する7日間で{{hours}}時間です。他社での勤務時間は含まれていません。',
  },
});

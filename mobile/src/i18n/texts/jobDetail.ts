import { wording } from '../wording';

export const jobDetail = wording({
  title: { en: 'Job detail', ja: 'お仕事の詳細' },
  slots_one: { en: '{{left}} slot left', ja: '残り{{left}}名' },
  slots_other: { en: '{{left}} of {{count}} slots left', ja: '残り{{left}}名／募集{{count}}名' },
  estimatedTotal: { en: 'Estimated total', ja: '給与の目安' },
  perHour: { en: 'Per hour', ja: '時給' },
  siteMap: { en: 'Map of the site', ja: '勤務地の地図' },
  siteContact: { en: 'Site contact', ja: '現場担当者' },
  applyBy: { en: 'Apply by', ja: '応募締切' },
  apply: { en: 'Apply', ja: '応募する' },
  openMyJob: { en: 'Open My job', ja: 'マイジョブへ' },
  needsConnection: {
    en: 'You need a connection to apply.',
    ja: '応募にはインターネット接続が必要です。',
  },
  removed: { en: 'This job is no longer listed.', ja: 'このお仕事は掲載を終了しました。' },
  notSaved: {
    en: 'Connect to the internet to see this job’s details.',
    ja: 'このお仕事の詳細を見るには、インターネットに接続してください。',
  },
});

import { wording } from '../../i18n/wording';

export const useWords = wording('postings', {
  title: { en: 'Postings', ja: '案件' },
  subtitle: {
    en: 'Publish jobs, decide applicants and send pre-work details',
    ja: '案件の公開・応募者の選考・勤務前のご案内',
  },
  create: { en: 'New posting', ja: '案件を作成' },
  search: { en: 'Title or site', ja: '案件名・勤務地' },
  upcoming: { en: 'Upcoming', ja: '本日以降' },
  past: { en: 'Past', ja: '過去' },
  noneYet: {
    en: 'Publish a posting, and workers see it on their map.',
    ja: '案件を公開すると、スタッフの地図に表示されます。',
  },
  noMatch: {
    en: 'No postings match. Try fewer words or another filter.',
    ja: '該当する案件はありません。条件を変えてお試しください。',
  },
  searchedPast: {
    en: 'Searching the last {{days}} days. Choose a date to go further back.',
    ja: '過去{{days}}日間から検索しています。それ以前は日付を指定してください。',
  },
  choose: {
    en: 'Choose a posting to see its applicants.',
    ja: '案件を選ぶと、応募者が表示されます。',
  },
  waiting: { en: '{{count}} waiting', ja: '選考待ち{{count}}名' },
  perHour: { en: '{{wage}}/h', ja: '時給{{wage}}' },

  overHired: { en: 'Over-hired', ja: '定員超過' },
  overHiredBody: {
    en: '{{slotsFilled}} are hired, but the job takes {{slotsTotal}}. Cancel a hire or add slots.',
    ja: '募集{{slotsTotal}}名に対して{{slotsFilled}}名が採用されています。採用を取り消すか、募集人数を増やしてください。',
  },
  undercounted: {
    en: 'Another tool set the slots filled to {{slotsFilled}}, which is fewer than the {{hired}} hired here.',
    ja: '{{hired}}名を採用していますが、外部ツールが採用済みの人数を{{slotsFilled}}名に変更しました。',
  },
  recount: { en: 'Correct the count', ja: '人数を修正' },
  outside: { en: 'Hired outside the app', ja: 'アプリ外での採用人数' },
  outsideTitle: { en: 'Count the filled slots', ja: '採用済みの人数を修正' },
  outsideBody: {
    en: 'Hires in the app fill {{hired}} of {{slotsTotal}}. Anyone hired outside it takes a slot too.',
    ja: '募集{{slotsTotal}}名のうち、アプリでの採用は{{hired}}名です。アプリ外で採用した人数も枠に数えます。',
  },
  nonsense: { en: 'Needs fixing', ja: '要修正' },
  nonsenseBody: {
    en: 'Another tool wrote an impossible value in “{{field}}”. Workers cannot see this posting until it is corrected.',
    ja: '外部ツールが「{{field}}」に不正な値を書き込みました。修正するまでスタッフには表示されません。',
  },
  cancelledBecause: { en: 'Cancelled: {{reason}}', ja: '中止の理由：{{reason}}' },

  applicants: { en: 'Applicants', ja: '応募者' },
  terms: { en: 'Terms', ja: '勤務条件' },
  copy: { en: 'Copy to dates', ja: '別の日にコピー' },
  copyBody: {
    en: 'Each date gets its own open posting, with the same terms and pre-work details.',
    ja: '選んだ日ごとに、同じ条件・同じご案内の案件を公開します。',
  },
  earlierMonth: { en: 'Earlier month', ja: '前の月' },
  laterMonth: { en: 'Later month', ja: '次の月' },
  copyNone: { en: 'Publish copies', ja: '公開する' },
  copyConfirm_one: { en: 'Publish {{count}} copy', ja: '{{count}}件を公開する' },
  copyConfirm_other: { en: 'Publish {{count}} copies', ja: '{{count}}件を公開する' },
  copied_one: { en: '{{count}} copy published.', ja: '{{count}}件を公開しました。' },
  copied_other: { en: '{{count}} copies published.', ja: '{{count}}件を公開しました。' },

  cancel: { en: 'Cancel job', ja: '案件を中止' },
  cancelTitle: { en: 'Cancel {{title}}?', ja: '「{{title}}」を中止しますか？' },
  cancelBody: {
    en: 'Every hire and application ends, except work that is already reported. This cannot be undone.',
    ja: '報告済みの勤務を除き、採用と応募はすべて取り消されます。元に戻すことはできません。',
  },
  cancelHint: { en: 'The workers see this.', ja: '理由はスタッフに通知されます。' },
  cancelled: { en: 'The job is cancelled.', ja: '案件を中止しました。' },
  told_one: { en: '{{count}} worker will be told', ja: '{{count}}名に通知されます' },
  told_other: { en: '{{count}} workers will be told', ja: '{{count}}名に通知されます' },
  othersTold: { en: '{{others}} more', ja: 'ほか{{others}}名' },
  nobodyTold: { en: 'Nobody needs to be told', ja: '通知の対象者はいません' },
});

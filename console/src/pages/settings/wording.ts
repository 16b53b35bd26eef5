import { wording } from '../../i18n/wording';

export const useWords = wording('settings', {
  title: { en: 'Settings', ja: '設定' },
  subtitle: {
    en: 'Who uses the console, the agency’s rules, and every change made here',
    ja: '担当者の管理・最低時給の設定・操作履歴の確認',
  },
  administratorsOnly: {
    en: 'Only an administrator can change this.',
    ja: '変更できるのは管理者のみです。',
  },

  coordinators: { en: 'Coordinators', ja: '担当者' },
  coordinatorsLead: {
    en: 'Each signs in with a code sent to their own address. Administrators add and remove them.',
    ja: '担当者は、各自のメールアドレスに届くコードでログインします。追加と削除は管理者が行います。',
  },
  you: { en: 'You', ja: '自分' },
  add: { en: 'Add coordinator', ja: '担当者を追加' },
  addConfirm: { en: 'Add', ja: '追加する' },
  added: { en: '{{name}} can sign in now.', ja: '{{name}}さんを追加しました。' },
  roleHint: {
    en: 'An administrator can also manage coordinators and the minimum wage.',
    ja: '管理者は、担当者の追加・削除と最低時給の変更もできます。',
  },
  remove: { en: 'Remove', ja: '削除' },
  removeTitle: { en: 'Remove {{name}}?', ja: '{{name}}さんを削除しますか？' },
  removed: { en: '{{name}} is removed.', ja: '{{name}}さんを削除しました。' },
  removeBody: {
    en: 'They are signed out at once. What they did stays in the audit log.',
    ja: 'ただちにログアウトされます。これまでの操作は操作履歴に残ります。',
  },
  removeSelfBody: {
    en: 'You will be signed out at once, and only another administrator can add you again.',
    ja: 'ただちにログアウトされます。再び利用するには、別の管理者による追加が必要です。',
  },

  minimumWage: { en: 'Minimum wage', ja: '最低時給' },
  minimumWageLabel: { en: 'Minimum hourly wage (yen)', ja: '最低時給（円）' },
  minimumWageLead: {
    en: 'A posting that pays less is refused when it is saved or imported. Postings that are already published stay as they are.',
    ja: 'この金額を下回る案件は、保存や取り込みができません。公開済みの案件は変更されません。',
  },
  wageChanged: {
    en: 'Someone else set this to {{wage}} while you were typing. Saving replaces it.',
    ja: '入力中に、別の管理者が{{wage}}に変更しました。保存すると上書きされます。',
  },
  minimumWageHint: {
    en: 'Each prefecture revises its legal minimum every year, usually in October.',
    ja: '都道府県の最低賃金は、例年10月ごろに改定されます。',
  },

  auditLog: { en: 'Audit log', ja: '操作履歴' },
  kind: { en: 'Kind of record', ja: '対象の種類' },
  everything: { en: 'All changes', ja: 'すべての操作' },
});

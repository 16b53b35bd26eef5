import { wording } from '../i18n/wording';

export const useWords = wording('shell', {
  today: { en: 'Today', ja: '本日' },
  postings: { en: 'Postings', ja: '案件' },
  applications: { en: 'Applications', ja: '応募' },
  reports: { en: 'Reports', ja: '勤務報告' },
  pay: { en: 'Pay', ja: '週払い' },
  workers: { en: 'Workers', ja: 'スタッフ' },
  sites: { en: 'Sites', ja: '勤務地' },
  settings: { en: 'Settings', ja: '設定' },
  pages: { en: 'Pages', ja: 'メニュー' },
  menu: { en: 'Menu', ja: 'メニュー' },
  waiting: { en: 'waiting', ja: '件 未対応' },
  skipToPage: { en: 'Skip to the page', ja: '本文へ移動' },
  account: { en: 'Account', ja: 'アカウント' },
  licences: { en: 'Licences', ja: 'ライセンス' },
  signOut: { en: 'Sign out', ja: 'ログアウト' },
  cutOff: {
    en: 'No connection to the server, so this page may be out of date. Reconnecting…',
    ja: 'サーバーに接続できないため、表示が最新でない可能性があります。再接続しています…',
  },
  notFound: { en: 'There is no such page.', ja: 'ページが見つかりません。' },
  toToday: { en: 'Go to Today', ja: '本日の稼働へ' },
  crashed: {
    en: 'Something went wrong on this page. Reload it to carry on.',
    ja: 'ページの表示中に問題が発生しました。再読み込みしてください。',
  },
  reload: { en: 'Reload', ja: '再読み込み' },

  signIn: { en: 'Sign in to Hitohi', ja: 'Hitohi にログイン' },
  signInLead: {
    en: 'The console for the agency’s coordinators',
    ja: '派遣会社の担当者向け管理画面',
  },
  signInEnded: {
    en: 'Your sign-in has ended. Sign in again to carry on where you were; nothing you typed is lost.',
    ja: 'ログインの有効期限が切れました。再度ログインすると、入力中の内容のまま続けられます。',
  },
  sendCode: { en: 'Send code', ja: 'コードを送信' },
  code: { en: '6-digit code', ja: '6桁のコード' },
  codeSent: {
    en: 'Check the mail sent to {{email}}. The code lasts {{minutes}} minutes.',
    ja: '{{email}} 宛てのメールをご確認ください。コードの有効期限は{{minutes}}分です。',
  },
  verify: { en: 'Sign in', ja: 'ログイン' },
  resend: { en: 'Send a new code', ja: 'コードを再送信' },
  resent: { en: 'A new code is on its way.', ja: '新しいコードを送信しました。' },
  otherAddress: { en: 'Use another address', ja: 'アドレスを変更' },
});

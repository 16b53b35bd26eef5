import { wording } from '../../i18n/wording';

export const useWords = wording('workers', {
  title: { en: 'Workers', ja: 'スタッフ' },
  subtitle: {
    en: 'Register people, keep their details and see what they have worked',
    ja: 'スタッフの登録・情報の更新・勤務実績の確認',
  },
  register: { en: 'Register worker', ja: 'スタッフを登録' },
  search: { en: 'Name, number or contact', ja: '氏名・番号・連絡先' },
  all: { en: 'All', ja: 'すべて' },
  weekly_pay: { en: 'Weekly pay', ja: '週払い対象' },
  suspended: { en: 'Suspended', ja: '応募停止中' },
  no_email: { en: 'No e-mail', ja: 'メールなし' },
  noneYet: {
    en: 'Register a worker, and they can sign in to the app.',
    ja: 'スタッフを登録すると、アプリにログインできるようになります。',
  },
  noMatch: {
    en: 'No workers match. Try fewer words or another filter.',
    ja: '該当するスタッフはいません。条件を変えてお試しください。',
  },
  choose: {
    en: 'Choose a worker to see their details and jobs.',
    ja: 'スタッフを選ぶと、登録情報と勤務実績が表示されます。',
  },

  registeredOn: { en: 'Registered {{date}}', ja: '{{date}} 登録' },
  pay: { en: 'Weekly pay', ja: '週払い' },
  jobs: { en: 'Jobs', ja: '応募・勤務' },
  shiftsDone: { en: 'Shifts done', ja: '勤務回数' },
  upcoming: { en: 'Upcoming shifts', ja: '勤務予定' },
  noShows: { en: 'No-shows', ja: '無断欠勤' },
  noShow: { en: 'No-show', ja: '無断欠勤' },
  eligible: { en: 'Eligible', ja: '対象' },
  notEligible: { en: 'Not eligible', ja: '対象外' },
  capOf: { en: '{{hours}} hours in any seven days', ja: '連続する7日間で{{hours}}時間' },
  shift: { en: 'Shift', ja: '勤務日時' },
  estimatedPay: { en: 'Estimated pay', ja: '給与見込み' },
  noJobs: {
    en: 'Jobs appear here once this worker applies or is assigned.',
    ja: '応募や手配があると、ここに表示されます。',
  },

  appSignIn: { en: 'App sign-in', ja: 'アプリのログイン' },
  signedIn_one: { en: 'Signed in on {{count}} phone', ja: '{{count}}台でログイン中' },
  signedIn_other: { en: 'Signed in on {{count}} phones', ja: '{{count}}台でログイン中' },
  notSignedIn: { en: 'Not signed in', ja: 'ログインしていません' },
  cannotSignIn: { en: 'Cannot sign in', ja: 'ログイン不可' },
  overLimits: {
    en: 'This worker is hired past their limits. Cancel a hire, or correct the registration.',
    ja: '勤務の制限に反する採用があります。採用を取り消すか、登録内容を修正してください。',
  },
  needsEmail: {
    en: 'A sign-in code has no way to reach this worker. Add an e-mail address.',
    ja: '確認コードを届ける手段がないため、ログインできません。メールアドレスを登録してください。',
  },
  paused: {
    en: 'Sign-in is paused until tomorrow, after too many tries.',
    ja: '試行回数の上限に達したため、明日までログインがロックされています。',
  },
  liftPause: { en: 'Lift pause', ja: 'ロックを解除' },
  pauseLifted: {
    en: '{{name}} can ask for a new code now.',
    ja: '{{name}}さんのロックを解除しました。',
  },
  signOut: { en: 'Sign out lost phone', ja: '紛失した端末をログアウト' },
  signOutTitle: {
    en: 'Sign {{name}} out of every phone?',
    ja: '{{name}}さんをすべての端末からログアウトしますか？',
  },
  signOutBody: {
    en: 'Notifications to those phones stop too. They can sign in again with a new code.',
    ja: '端末へのプッシュ通知も停止します。本人は新しい確認コードで再びログインできます。',
  },
  signOutConfirm: { en: 'Sign out', ja: 'ログアウトする' },
  signedOut: { en: '{{name}} is signed out.', ja: '{{name}}さんをログアウトしました。' },

  suspend: { en: 'Suspend', ja: '応募を停止' },
  suspendTitle: { en: 'Suspend {{name}}?', ja: '{{name}}さんの応募を停止しますか？' },
  suspendBody: {
    en: 'They cannot apply for new jobs. They keep the jobs they have, and can still report and see their pay.',
    ja: '新しい案件に応募できなくなります。採用済みの案件はそのままで、勤務報告と給与の確認は引き続き行えます。',
  },
  suspendDone: { en: '{{name}} is suspended.', ja: '{{name}}さんの応募を停止しました。' },
  reinstate: { en: 'Reinstate', ja: '停止を解除' },
  reinstated: { en: '{{name}} can apply again.', ja: '{{name}}さんの応募停止を解除しました。' },

  editTitle: { en: 'Edit worker', ja: 'スタッフを編集' },
  registerConfirm: { en: 'Register', ja: '登録する' },
  registered: { en: '{{name}} is registered.', ja: '{{name}}さんを登録しました。' },
  contactHint: {
    en: 'They sign in with this or their mobile number.',
    ja: 'ログインに使います。携帯電話番号だけでも登録できます。',
  },
  contactChangeHint: {
    en: 'Changing this signs them out of the app.',
    ja: '変更すると、アプリからログアウトされます。',
  },
  birthDateHint: {
    en: 'Under 18, they cannot work 22:00–05:00.',
    ja: '18歳未満は22時〜翌5時に勤務できません。',
  },
  hoursCapHint: {
    en: 'In any seven days; 28 for a foreign student.',
    ja: '連続する7日間の上限。留学生は28時間です。',
  },
  languageHint: { en: 'For the notices that they receive.', ja: 'お知らせはこの言語で届きます。' },
  mayRequestPay: { en: 'Can request weekly pay', ja: '週払いの対象にする' },
});

import { wording } from '../wording';

export const myJob = wording({
  title: { en: 'My job', ja: 'マイジョブ' },
  today: { en: 'Today', ja: '今日' },
  tomorrow: { en: 'Tomorrow', ja: '明日' },
  notApplied: { en: 'You have not applied to this job.', ja: 'このお仕事には応募していません。' },
  findAnother: { en: 'Find another job', ja: 'ほかのお仕事を探す' },
  seePosting: { en: 'See the posting', ja: '募集内容を見る' },

  applied: {
    en: 'The agency is reviewing your application. You will get a notice when it decides.',
    ja: '派遣会社が選考中です。結果はお知らせでお届けします。',
  },
  standby: {
    en: 'The job is full for now. You may still be hired if a slot opens.',
    ja: '現在は定員に達しています。空きが出ると採用される場合があります。',
  },
  rejected: {
    en: 'You were not selected this time.',
    ja: '今回は採用を見送らせていただきました。',
  },
  withdrawn: { en: 'You withdrew this application.', ja: 'この応募は取り下げ済みです。' },
  cancelled_by_agency: {
    en: 'The agency cancelled this job, so you are not expected at the site.',
    ja: 'このお仕事は取り消しになりました。現場へ向かう必要はありません。',
  },
  hireCancelled: {
    en: 'The agency cancelled your hire, so you are not expected at the site.',
    ja: '採用が取り消されました。現場へ向かう必要はありません。',
  },
  cannotBeHired: { en: 'You cannot be hired as things stand', ja: '現在の状況では採用できません' },
  reason: { en: 'Reason: {{reason}}', ja: '理由：{{reason}}' },
  yourMessage: { en: 'Your message', ja: '応募時のメッセージ' },

  changedTitle: { en: 'This job has changed', ja: 'お仕事の内容が変更されました' },
  changedMessage: {
    en: 'Check what is new. If it does not suit you, call the agency.',
    ja: '変更点をご確認ください。ご都合が合わない場合は派遣会社にお電話ください。',
  },
  was: { en: 'Was', ja: '変更前' },
  now: { en: 'Now', ja: '変更後' },
  acknowledge: { en: 'I have seen the changes', ja: '変更を確認しました' },

  preWork: { en: 'Pre-work details', ja: '勤務前のご案内' },
  noPreWork: {
    en: 'Anything more from the agency will show here.',
    ja: '派遣会社からのご案内が届くと、ここに表示されます。',
  },
  meetAt: { en: 'Meet at {{time}}', ja: '{{time}} 集合' },
  siteContact: { en: 'Site contact', ja: '現場担当者' },
  directions: { en: 'Directions', ja: '経路案内' },
  callAgency: { en: 'Call agency', ja: '派遣会社に電話' },
  callSite: { en: 'Call site', ja: '現場に電話' },
  noMapApp: { en: 'No map app could be opened.', ja: '地図アプリを開けませんでした。' },

  howLate: { en: 'How late will you be?', ja: 'どのくらい遅れそうですか？' },
  lateMinutes: { en: 'Minutes late', ja: '遅れる時間（分）' },
  lateBy: { en: 'About {{duration}}', ja: '約{{duration}}' },
  tellAgency: { en: 'Tell the agency', ja: '派遣会社に連絡する' },

  reportDue: {
    en: 'This shift has ended. Send your work report.',
    ja: 'お疲れさまでした。勤務報告を送信してください。',
  },
  timeline: { en: 'Report timeline', ja: '報告の履歴' },
  finished: { en: 'Finished work', ja: '勤務終了' },
  sent: { en: 'Sent', ja: '送信済み' },
  unsent: { en: 'Not sent yet', ja: '未送信' },
  refused: { en: 'Not accepted', ja: '受付エラー' },
  unsaved: {
    en: 'This could not be saved on your phone. Keep the app open until it is sent.',
    ja: '端末に保存できませんでした。送信が終わるまでアプリを閉じないでください。',
  },
  dismiss: { en: 'Dismiss', ja: '表示を消す' },
  fixReport: { en: 'Fix and resend', ja: '修正して再送信' },
  arrivalOpens: { en: '“Arrived” opens at {{time}}.', ja: '「到着」は{{time}}から押せます。' },
  arrivalOpensOn: {
    en: '“Arrived” opens at {{time}} on {{date}}.',
    ja: '「到着」は{{date}} {{time}}から押せます。',
  },
  finishOpens: {
    en: '“Finished work” opens at {{time}}.',
    ja: '「勤務終了」は{{time}}から押せます。',
  },
  correctReport: { en: 'Correct report', ja: '報告を修正する' },
  hoursAndPay: { en: 'Hours and pay', ja: '勤務時間と給与' },

  terms: { en: 'Terms', ja: '勤務条件' },
  agreedTerms: { en: 'Terms as agreed', ja: '採用時の勤務条件' },
  agreedAt: {
    en: 'As they were when you were hired, on {{moment}}.',
    ja: '{{moment}}に採用された時点の条件です。',
  },
});

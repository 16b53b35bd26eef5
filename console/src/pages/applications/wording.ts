import { PENDING_LABEL } from '../../i18n/standings';
import { wording } from '../../i18n/wording';

export const useWords = wording('applications', {
  title: { en: 'Applications', ja: '応募' },
  subtitle: {
    en: 'One queue for every posting, the soonest job first',
    ja: '全案件の応募を勤務日が近い順に表示',
  },

  pending: PENDING_LABEL,
  hired: { en: 'Hired', ja: '採用' },
  rejected: { en: 'Rejected', ja: '不採用' },
  withdrawn: { en: 'Withdrawn', ja: '取り下げ' },
  cancelled_by_agency: { en: 'Cancelled', ja: '採用取消' },
  nobodyWaits: {
    en: 'Nobody is waiting. New applications appear here as they arrive.',
    ja: '選考待ちの応募はありません。新しい応募は自動で表示されます。',
  },
  noneAhead: {
    en: 'There are none from today on. Choose a date to look back.',
    ja: '本日以降の案件にはありません。過去の分は日付を指定してください。',
  },
  noMatch: {
    en: 'No applications match. Try fewer words or another date.',
    ja: '該当する応募はありません。条件を変えてお試しください。',
  },

  shiftsDone: { en: 'Shifts done', ja: '勤務回数' },
  noShows_one: { en: '{{count}} no-show', ja: '無断欠勤{{count}}回' },
  noShows_other: { en: '{{count}} no-shows', ja: '無断欠勤{{count}}回' },
  message: { en: 'Message', ja: 'メッセージ' },
  filled: {
    en: '{{slotsFilled}}/{{slotsTotal}} filled',
    ja: '採用 {{slotsFilled}}/{{slotsTotal}}名',
  },

  suspended: { en: 'Suspended', ja: '応募停止中' },
  overlap: { en: 'Time clash', ja: '時間が重複' },
  under_18_at_night: { en: 'Under 18', ja: '18歳未満' },
  over_hours_cap: { en: 'Over {{hours}} h limit', ja: '上限{{hours}}時間超' },
  shift_ended: { en: 'Shift ended', ja: '勤務時間終了' },
  sameDay: { en: 'Also {{hours}}', ja: '同日 {{hours}}' },
  cannotHire: { en: 'Cannot hire', ja: '採用不可' },

  hire: { en: 'Hire', ja: '採用する' },
  hireDone_one: { en: '{{count}} worker hired.', ja: '{{count}}名を採用しました。' },
  hireDone_other: { en: '{{count}} workers hired.', ja: '{{count}}名を採用しました。' },
  reject: { en: 'Reject', ja: '不採用にする' },
  rejectTitle_one: { en: 'Reject this application?', ja: 'この応募を不採用にしますか？' },
  rejectTitle_other: {
    en: 'Reject {{count}} applications?',
    ja: '{{count}}件の応募を不採用にしますか？',
  },
  rejectBody: {
    en: 'They are told, and cannot apply to the same job again.',
    ja: 'スタッフに通知され、同じ案件には再応募できなくなります。',
  },
  rejectDone_one: { en: '{{count}} application rejected.', ja: '{{count}}件を不採用にしました。' },
  rejectDone_other: {
    en: '{{count}} applications rejected.',
    ja: '{{count}}件を不採用にしました。',
  },
  rejectRest: { en: 'Reject the rest', ja: '残りを不採用にする' },
  rejectRestTitle: {
    en: 'Reject everyone waiting for {{title}}?',
    ja: '「{{title}}」の選考待ちを全員不採用にしますか？',
  },
  rejectRestBody: {
    en: 'They are told, and are free to take other work at that time. Nobody is left on standby.',
    ja: 'スタッフに通知され、同じ時間帯の別の案件に応募できるようになります。キャンセル待ちはいなくなります。',
  },
  cancelHire: { en: 'Cancel hire', ja: '採用を取り消す' },
  cancelHireTitle: {
    en: 'Cancel the hire of {{name}}?',
    ja: '{{name}}さんの採用を取り消しますか？',
  },
  cancelHireBody: {
    en: 'They are told that they are no longer booked for {{title}}, and the slot is free again.',
    ja: '「{{title}}」の勤務がなくなったことを本人に通知し、枠を1つ空けます。',
  },
  cancelHireDone: { en: 'The hire is cancelled.', ja: '採用を取り消しました。' },
});

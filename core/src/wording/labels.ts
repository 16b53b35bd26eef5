/** What each kind and status is called, and the tone of its badge. */
import type { JobCategory, JobStatus, NoticeType, PayStatus, StepKind } from '../enums';
import type { Standing } from '../rules/standing';
import type { ToneName } from '../theme';
import type { Phrase } from './phrase';

export interface StatusLabel extends Phrase {
  tone: ToneName;
}

export const CATEGORY_LABELS: Record<JobCategory, Phrase> = {
  event_staff: { en: 'Event staff', ja: 'イベントスタッフ' },
  promo_distribution: { en: 'Promotion', ja: 'サンプリング・配布' },
  demonstrator: { en: 'Demonstration', ja: '試食・実演販売' },
  light_work: { en: 'Light work', ja: '軽作業' },
  office_work: { en: 'Office work', ja: 'オフィスワーク' },
  other: { en: 'Other', ja: 'その他' },
};

export const JOB_STATUS_LABELS: Record<JobStatus, StatusLabel> = {
  open: { en: 'Open', ja: '募集中', tone: 'emerald' },
  full: { en: 'Full', ja: '満員', tone: 'sky' },
  closed: { en: 'Closed', ja: '募集終了', tone: 'slate' },
  cancelled: { en: 'Cancelled', ja: '中止', tone: 'red' },
};

export const STANDING_LABELS: Record<Standing, StatusLabel> = {
  applied: { en: 'Applied', ja: '応募中', tone: 'sky' },
  standby: { en: 'On standby', ja: 'キャンセル待ち', tone: 'sky' },
  hired: { en: 'Hired', ja: '採用', tone: 'emerald' },
  arrived: { en: 'Arrived', ja: '到着済み', tone: 'emerald' },
  on_break: { en: 'On break', ja: '休憩中', tone: 'emerald' },
  working: { en: 'Working', ja: '勤務中', tone: 'emerald' },
  report_pending: { en: 'Report pending', ja: '報告未提出', tone: 'orange' },
  completed: { en: 'Completed', ja: '完了', tone: 'slate' },
  rejected: { en: 'Not selected', ja: '不採用', tone: 'slate' },
  withdrawn: { en: 'Withdrawn', ja: '取り下げ済み', tone: 'slate' },
  cancelled_by_agency: { en: 'Cancelled by agency', ja: '派遣会社が取消', tone: 'red' },
};

export const PAY_STATUS_LABELS: Record<PayStatus, StatusLabel> = {
  requested: { en: 'Requested', ja: '申請中', tone: 'sky' },
  approved: { en: 'Approved', ja: '承認済み', tone: 'orange' },
  paid: { en: 'Paid', ja: '振込済み', tone: 'emerald' },
  refused: { en: 'Refused', ja: '却下', tone: 'red' },
};

export const STEP_LABELS: Record<StepKind, Phrase> = {
  coming: { en: "I'm coming", ja: '出勤します' },
  running_late: { en: 'Running late', ja: '遅れます' },
  arrived: { en: 'Arrived', ja: '到着' },
  break_start: { en: 'Started break', ja: '休憩開始' },
  break_end: { en: 'Ended break', ja: '休憩終了' },
};

export const NOTICE_TYPE_LABELS: Record<NoticeType, Phrase> = {
  hired: { en: 'Hired', ja: '採用' },
  rejected: { en: 'Not selected', ja: '不採用' },
  pre_work_details: { en: 'Pre-work details', ja: '勤務前のご案内' },
  job_changed: { en: 'Job changed', ja: 'お仕事の変更' },
  job_cancelled: { en: 'Job cancelled', ja: 'お仕事の中止' },
  report_reminder: { en: 'Report reminder', ja: '勤務報告のお願い' },
  pay_update: { en: 'Weekly pay', ja: '週払い' },
  job_alert: { en: 'Job alert', ja: '新着のお仕事' },
};

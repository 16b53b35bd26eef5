export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export const JOB_CATEGORIES = [
  'event_staff',
  'promo_distribution',
  'demonstrator',
  'light_work',
  'office_work',
  'other',
] as const;
export type JobCategory = (typeof JOB_CATEGORIES)[number];

export const JOB_STATUSES = ['open', 'full', 'closed', 'cancelled'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const APPLICATION_STATUSES = [
  'pending',
  'hired',
  'rejected',
  'withdrawn',
  'cancelled_by_agency',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const REPORT_STATES = [
  'none',
  'arrived',
  'on_break',
  'working',
  'report_pending',
  'completed',
] as const;
export type ReportState = (typeof REPORT_STATES)[number];

/** What a worker can tap. The first two are said on the way, and leave the report state alone. */
export const STEP_KINDS = [
  'coming',
  'running_late',
  'arrived',
  'break_start',
  'break_end',
] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export const NOTICE_TYPES = [
  'hired',
  'rejected',
  'pre_work_details',
  'job_changed',
  'job_cancelled',
  'report_reminder',
  'pay_update',
  'job_alert',
] as const;
export type NoticeType = (typeof NOTICE_TYPES)[number];

export const PAY_STATUSES = ['requested', 'approved', 'paid', 'refused'] as const;
export type PayStatus = (typeof PAY_STATUSES)[number];

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export const RADII_KM = [1, 3, 5, 10, 20] as const;

/** The calendar's dots: blue, green, orange and grey. */
export const DAY_MARKS = ['applied', 'hired', 'report_pending', 'completed'] as const;
export type DayMark = (typeof DAY_MARKS)[number];

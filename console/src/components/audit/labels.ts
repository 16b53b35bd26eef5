import type { AuditAction, AuditSubject } from '@hitohi/core/contract/console/audit';
import type { StatusLabel } from '@hitohi/core/wording/labels';
import type { Phrase } from '@hitohi/core/wording/phrase';

export const SUBJECT_LABELS: Record<AuditSubject, Phrase> = {
  posting: { en: 'Posting', ja: '案件' },
  site: { en: 'Site', ja: '勤務地' },
  application: { en: 'Application', ja: '応募' },
  report: { en: 'Report', ja: '勤務報告' },
  pay_request: { en: 'Pay request', ja: '週払い申請' },
  worker: { en: 'Worker', ja: 'スタッフ' },
  coordinator: { en: 'Coordinator', ja: '担当者' },
  settings: { en: 'Settings', ja: '設定' },
  spreadsheet: { en: 'Spreadsheet', ja: 'ファイル' },
};

export const ACTION_LABELS: Record<AuditAction, StatusLabel> = {
  added: { en: 'Added', ja: '追加', tone: 'sky' },
  edited: { en: 'Edited', ja: '編集', tone: 'slate' },
  removed: { en: 'Removed', ja: '削除', tone: 'red' },
  closed: { en: 'Closed', ja: '募集終了', tone: 'slate' },
  reopened: { en: 'Reopened', ja: '募集再開', tone: 'sky' },
  cancelled: { en: 'Cancelled', ja: '中止', tone: 'red' },
  details_sent: { en: 'Details sent', ja: '案内送信', tone: 'sky' },
  hired: { en: 'Hired', ja: '採用', tone: 'emerald' },
  assigned: { en: 'Assigned', ja: '手配', tone: 'emerald' },
  rejected: { en: 'Rejected', ja: '不採用', tone: 'slate' },
  hire_cancelled: { en: 'Hire cancelled', ja: '採用取消', tone: 'red' },
  no_show_flagged: { en: 'Flagged as no-show', ja: '無断欠勤を記録', tone: 'red' },
  no_show_undone: { en: 'No-show undone', ja: '無断欠勤を取消', tone: 'slate' },
  filed: { en: 'Filed', ja: '代理入力', tone: 'sky' },
  approved: { en: 'Approved', ja: '承認', tone: 'emerald' },
  amended: { en: 'Amended', ja: '修正', tone: 'orange' },
  refused: { en: 'Refused', ja: '却下', tone: 'red' },
  paid: { en: 'Paid', ja: '振込済み', tone: 'emerald' },
  suspended: { en: 'Suspended', ja: '応募停止', tone: 'red' },
  reinstated: { en: 'Reinstated', ja: '停止解除', tone: 'emerald' },
  pause_lifted: { en: 'Pause lifted', ja: 'ロック解除', tone: 'slate' },
  signed_out: { en: 'Signed out', ja: '強制ログアウト', tone: 'orange' },
  imported: { en: 'Imported', ja: '取り込み', tone: 'sky' },
  exported: { en: 'Exported', ja: '書き出し', tone: 'slate' },
};

/** What a coordinator calls each stored field, in a form, the audit log and a spreadsheet. */
import type { Role } from '../contract/console/coordinators';
import type { Language } from '../enums';
import type { Phrase } from './phrase';

export const FIELD_LABELS = {
  registrationNumber: { en: 'Registration number', ja: '登録番号' },
  displayName: { en: 'Name', ja: '氏名' },
  email: { en: 'E-mail address', ja: 'メールアドレス' },
  phone: { en: 'Mobile number', ja: '携帯電話番号' },
  language: { en: 'Language', ja: '言語' },
  weeklyPayEligible: { en: 'Weekly pay', ja: '週払い' },
  suspended: { en: 'Suspended', ja: '応募停止' },
  birthDate: { en: 'Date of birth', ja: '生年月日' },
  hoursCap: { en: 'Hours cap', ja: '労働時間の上限' },

  code: { en: 'Posting code', ja: '案件コード' },
  title: { en: 'Title', ja: '案件名' },
  category: { en: 'Category', ja: '職種' },
  workDate: { en: 'Work date', ja: '勤務日' },
  startTime: { en: 'Start time', ja: '開始時刻' },
  endTime: { en: 'End time', ja: '終了時刻' },
  breakMinutes: { en: 'Break (minutes)', ja: '休憩（分）' },
  meetingTime: { en: 'Meeting time', ja: '集合時刻' },
  hourlyWage: { en: 'Hourly wage', ja: '時給' },
  travelAllowance: { en: 'Travel allowance', ja: '交通費' },
  siteName: { en: 'Site', ja: '勤務地' },
  address: { en: 'Address', ja: '住所' },
  lat: { en: 'Latitude', ja: '緯度' },
  lng: { en: 'Longitude', ja: '経度' },
  siteContact: { en: 'Site contact', ja: '現場担当者' },
  sitePhone: { en: 'Site phone', ja: '現場の電話番号' },
  meetingPoint: { en: 'Meeting point', ja: '集合場所' },
  dressCode: { en: 'Dress code', ja: '服装' },
  bring: { en: 'Items to bring', ja: '持ち物' },
  description: { en: 'Description', ja: '仕事内容' },
  preWorkDetails: { en: 'Pre-work details', ja: '勤務前のご案内' },
  slotsTotal: { en: 'Slots', ja: '募集人数' },
  slotsFilled: { en: 'Slots filled', ja: '採用済みの人数' },
  applyDeadline: { en: 'Application deadline', ja: '応募締切' },

  actualStart: { en: 'Start', ja: '開始' },
  actualEnd: { en: 'End', ja: '終了' },
  status: { en: 'Status', ja: 'ステータス' },
  name: { en: 'Name', ja: '名前' },
  role: { en: 'Role', ja: '権限' },
  minimumWage: { en: 'Minimum hourly wage', ja: '最低時給' },
  rowsAdded: { en: 'Rows added', ja: '追加した行数' },
  rowsChanged: { en: 'Rows changed', ja: '変更した行数' },
  rowsExported: { en: 'Rows', ja: '行数' },
} satisfies Record<string, Phrase>;

export const LANGUAGE_LABELS: Record<Language, Phrase> = {
  en: { en: 'English', ja: '英語' },
  ja: { en: 'Japanese', ja: '日本語' },
};

export const ROLE_LABELS: Record<Role, Phrase> = {
  coordinator: { en: 'Coordinator', ja: '担当者' },
  administrator: { en: 'Administrator', ja: '管理者' },
};

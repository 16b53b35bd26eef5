import { wording } from '../wording';

export const filters = wording({
  title: { en: 'Filters', ja: '絞り込み' },
  radius: { en: 'Radius', ja: '範囲' },
  km: { en: '{{radius}} km', ja: '{{radius}}km' },
  categories: { en: 'Categories', ja: '職種' },
  lowestWage: { en: 'Lowest hourly wage', ja: '時給' },
  anyWage: { en: 'Any', ja: '指定なし' },
  wageFrom: { en: '{{wage}}+', ja: '{{wage}}〜' },
  fitsCalendar: { en: 'Fits my calendar', ja: '予定と重ならないお仕事のみ' },
  aboutFitsCalendar: {
    en: 'Hides jobs that clash with one you applied to or are hired for.',
    ja: '応募中・採用済みのお仕事と時間が重なるものを除きます。',
  },
  reset: { en: 'Reset', ja: 'クリア' },
  showJobs_one: { en: 'Show {{count}} job', ja: '{{count}}件を表示' },
  showJobs_other: { en: 'Show {{count}} jobs', ja: '{{count}}件を表示' },
  dates: { en: 'Dates', ja: '勤務日' },
  tomorrow: { en: 'Tomorrow', ja: '明日' },
  weekend: { en: 'Weekend', ja: '今週末' },
  twoWeeks: { en: '2 weeks', ja: '2週間' },
  howToPickDates: {
    en: 'Tap a day. For a range, then tap its last day.',
    ja: '日付をタップします。期間で探すときは、続けて最終日をタップしてください。',
  },
  searchDates: { en: 'Search {{dates}}', ja: '{{dates}}で探す' },
});

import { wording } from '../wording';

export const search = wording({
  keyword: { en: 'Keyword', ja: 'キーワード' },
  clearText: { en: 'Clear text', ja: '入力を消去' },
  map: { en: 'Map of jobs', ja: 'お仕事の地図' },
  jobs: { en: 'Jobs', ja: 'お仕事' },
  within_one: { en: '{{count}} job within {{radius}} km', ja: '{{radius}}km以内に{{count}}件' },
  within_other: { en: '{{count}} jobs within {{radius}} km', ja: '{{radius}}km以内に{{count}}件' },
  nearestOnly: { en: 'Nearest {{most}} jobs', ja: '近い順に{{most}}件を表示' },
  saved_one: { en: '{{count}} job seen earlier', ja: '前回の検索結果 {{count}}件' },
  saved_other: { en: '{{count}} jobs seen earlier', ja: '前回の検索結果 {{count}}件' },
  jobsHere_one: { en: '{{count}} job here', ja: 'この場所のお仕事{{count}}件' },
  jobsHere_other: { en: '{{count}} jobs here', ja: 'この場所のお仕事{{count}}件' },
  wageFrom: { en: '{{wage}}+', ja: '{{wage}}〜' },
  nearestFirst: { en: '{{centre}} · Nearest first', ja: '{{centre}}から近い順' },
  soonestFirst: { en: 'Soonest first', ja: '勤務日が近い順' },
  searching: { en: 'Searching…', ja: '検索中…' },
  showList: { en: 'Show list', ja: '一覧を広げる' },
  showMap: { en: 'Show map', ja: '地図を表示' },
  slotsLeft_one: { en: '{{count}} slot left', ja: '残り{{count}}名' },
  slotsLeft_other: { en: '{{count}} slots left', ja: '残り{{count}}名' },
  clashes: { en: 'Clashes with your job', ja: '予定と重複' },
  noMatch: {
    en: 'No jobs match. Widen the radius or dates.',
    ja: '条件に合うお仕事がありません。範囲や日付を広げてください。',
  },
  widen: { en: 'Widen to {{radius}} km', ja: '{{radius}}kmに広げて探す' },
  cut: {
    en: 'Only the nearest {{most}} jobs are shown. Narrow the dates or add a filter to see others.',
    ja: '近い順に{{most}}件まで表示しています。日付や条件を絞ると、ほかのお仕事も見つかります。',
  },
  connectForMore: {
    en: 'Connect to the internet to see the latest jobs.',
    ja: '最新のお仕事を見るには、インターネットに接続してください。',
  },
  alertMe: { en: 'Alert me to new jobs', ja: 'この条件の新着を受け取る' },
});

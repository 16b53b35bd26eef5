import { wording } from '../../i18n/wording';

export const useWords = wording('sites', {
  title: { en: 'Sites', ja: '勤務地' },
  subtitle: {
    en: 'Pin each place once, then pick it for any posting',
    ja: '案件の作成時に選べる勤務地の登録・編集',
  },
  add: { en: 'New site', ja: '勤務地を追加' },
  search: { en: 'Site name or address', ja: '勤務地名・住所' },
  noneYet: {
    en: 'Add the first place where your workers go.',
    ja: '最初の勤務地を追加してください。',
  },
  noMatch: {
    en: 'No sites match. Try fewer words, or add it.',
    ja: '該当する勤務地はありません。条件を変えるか、追加してください。',
  },
  choose: {
    en: 'Choose a site to see it on the map.',
    ja: '勤務地を選ぶと、地図と登録情報が表示されます。',
  },

  seePostings: { en: 'See postings at this site', ja: 'この勤務地の案件を見る' },
  map: { en: 'Map of the site', ja: '勤務地の地図' },
  noMap: {
    en: 'The map could not be loaded. Reload the page to try again.',
    ja: '地図を読み込めませんでした。ページを再読み込みしてください。',
  },
  zoomIn: { en: 'Zoom in', ja: '拡大' },
  zoomOut: { en: 'Zoom out', ja: '縮小' },
  at: { en: 'At {{place}}', ja: '{{place}}付近' },
  near: { en: '{{distance}} from {{place}}', ja: '{{place}}から{{distance}}' },

  name: { en: 'Site name', ja: '勤務地名' },
  position: { en: 'Coordinates', ja: '座標' },
  positionOrLink: { en: 'Coordinates or map link', ja: '座標または地図のリンク' },
  positionHint: {
    en: 'Paste from Google Maps, Apple Maps or OpenStreetMap, or click on the map.',
    ja: 'Google マップなどから貼り付けるか、地図をクリックして指定します。',
  },
  swap: { en: 'Swap latitude and longitude', ja: '緯度と経度を入れ替える' },
  searchStation: { en: 'Station or town', ja: '駅名・市区町村名' },
  noStation: { en: 'No station or town has that name.', ja: '該当する駅・市区町村はありません。' },
  addConfirm: { en: 'Add site', ja: '追加する' },
  added: { en: '{{name}} is added.', ja: '「{{name}}」を追加しました。' },
  editTitle: { en: 'Edit site', ja: '勤務地を編集' },
  editBody: {
    en: 'Published postings stay as they are until you choose to update them.',
    ja: '公開済みの案件は自動では変わりません。名称・住所・位置は、保存後に反映できます。',
  },

  pinnedElsewhere_one: {
    en: '{{count}} upcoming posting at this site has another name, address or pin.',
    ja: '本日以降の案件{{count}}件は、名称・住所・位置のいずれかがこの勤務地と異なります。',
  },
  pinnedElsewhere_other: {
    en: '{{count}} upcoming postings at this site have another name, address or pin.',
    ja: '本日以降の案件{{count}}件は、名称・住所・位置のいずれかがこの勤務地と異なります。',
  },
  repin: { en: 'Update postings', ja: '案件に反映' },
  repinTitle_one: { en: 'Update {{count}} posting?', ja: '{{count}}件の案件に反映しますか？' },
  repinTitle_other: { en: 'Update {{count}} postings?', ja: '{{count}}件の案件に反映しますか？' },
  repinBody: {
    en: 'Only the site’s name, address and pin change.',
    ja: '勤務地の名称・住所・地図上の位置だけを更新します。',
  },
  repinned: { en: 'The postings are updated.', ja: '案件に反映しました。' },

  remove: { en: 'Remove', ja: '削除' },
  removeTitle: { en: 'Remove {{name}}?', ja: '「{{name}}」を削除しますか？' },
  removeBody: {
    en: 'It can no longer be picked. Its postings stay as they are.',
    ja: '案件の作成時に選べなくなります。作成済みの案件はそのまま残ります。',
  },
  removed: { en: '{{name}} is removed.', ja: '「{{name}}」を削除しました。' },
});

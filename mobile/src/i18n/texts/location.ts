import { wording } from '../wording';

export const location = wording({
  primerTitle: { en: 'Find jobs near you', ja: '近くのお仕事を探す' },
  onlyToPlace: {
    en: 'Your location is used only to show where jobs are, relative to you.',
    ja: '位置情報は、お仕事の場所と現在地からの距離を表示するためだけに使います。',
  },
  neverSaved: {
    en: 'It is never saved, on this phone or by the agency.',
    ja: 'この端末にも派遣会社にも保存されません。',
  },
  optional: {
    en: 'You can also search around your home area or any station.',
    ja: '許可しなくても、自宅エリアや駅名から探せます。',
  },
  allow: { en: 'Allow location', ja: '位置情報を許可する' },
  notNow: { en: 'Not now', ja: 'あとで' },
  searchAround: { en: 'Search around', ja: '検索の中心' },
  current: { en: 'Current location', ja: '現在地' },
  home: { en: 'Home area', ja: '自宅エリア' },
  place: { en: 'Chosen place', ja: '選択した場所' },
  map: { en: 'Spot on the map', ja: '地図で選んだ地点' },
  locating: { en: 'Finding your location…', ja: '現在地を取得しています…' },
  approximate: {
    en: 'Your location is approximate, so distances may be a few km off.',
    ja: 'おおよその位置情報のため、距離が数kmずれることがあります。',
  },
  denied: {
    en: 'Hitohi is not allowed to use your location.',
    ja: '位置情報の利用が許可されていません。',
  },
  services_off: {
    en: 'Location services are off on this phone.',
    ja: '端末の位置情報サービスがオフになっています。',
  },
  timeout: { en: 'Your location could not be found.', ja: '現在地を取得できませんでした。' },
  homeInstead: {
    en: '{{reason}} Showing your home area.',
    ja: '{{reason}}自宅エリアを表示しています。',
  },
  openSettings: { en: 'Tap to open Settings.', ja: 'タップして設定を開く' },
});

import { wording } from '../wording';

export const places = wording({
  place: { en: 'Place', ja: '駅・地名' },
  findPlace: { en: 'Search for a place', ja: '駅・地名から探す' },
  searchHere: { en: 'Search this area', ja: 'このエリアで探す' },
  whereToSearch: { en: 'Where would you like to work?', ja: 'どのエリアで探しますか？' },
  stationOrTown: { en: 'Station or town', ja: '駅名・市区町村名' },
  noPlace: {
    en: 'No station or town has that name. Try its kanji, or a place nearby.',
    ja: '該当する駅・市区町村がありません。漢字や近くの地名でお試しください。',
  },
  near: { en: 'Near {{place}}', ja: '{{place}}付近' },
  pickerMap: { en: 'Map for choosing your home area', ja: '自宅エリアを選ぶ地図' },
  howToPick: {
    en: 'Move the map or search for a place',
    ja: '地図を動かすか、駅名で検索してください',
  },
  homeIsPrivate: {
    en: 'A nearby station is enough. Coordinators never see it.',
    ja: '最寄り駅で十分です。担当者には見えません。',
  },
  setHome: { en: 'Set home area', ja: '自宅エリアを設定する' },
  saveHome: { en: 'Save home area', ja: 'この場所に設定する' },
  homeSaved: { en: 'Home area saved', ja: '自宅エリアを設定しました' },
  delete: { en: 'Delete', ja: '削除' },
  deleteHome: { en: 'Delete home area', ja: '削除する' },
  deleteHomeQuestion: { en: 'Delete your home area?', ja: '自宅エリアを削除しますか？' },
  deleteHomeConsequence: {
    en: 'Job alerts around it pause until you set another.',
    ja: '自宅エリアの新着通知は、設定し直すまで届かなくなります。',
  },
  homeDeleted: { en: 'Home area deleted', ja: '自宅エリアを削除しました' },
});

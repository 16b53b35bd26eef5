import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gazetteer } from './gazetteer';
import { placeContext, placeName } from './place';
import { searchPlaces } from './search';

const names = (query: string, limit?: number) =>
  searchPlaces(query, limit).map((place) => placeName(place, 'ja'));

describe('searchPlaces', () => {
  it.each([
    [
      '渋谷駅',
      [
        '渋谷',
        '渋谷駅',
        'しぶや',
        'シブヤ',
        'ｼﾌﾞﾔ',
        'しぶやえき',
        ' SHIBUYA ',
        'ｓｈｉｂｕｙａ',
        'sibuya',
        'Shibuya Station',
        'shibuya-eki',
      ],
    ],
    ['東京駅', ['Tōkyō', 'toukyou', 'tokyo', 'tohkyo', 'とうきょう', 'トーキョー']],
    ['新橋駅', ['shimbashi', 'shinbashi', 'sinnbasi']],
    ['市ケ谷駅', ['市ヶ谷', '市ケ谷', '市が谷', 'ichigaya']],
    ['御茶ノ水駅', ['お茶の水', 'otyanomizu']],
    ['新大阪駅', ['shin osaka', 'Shin-Ōsaka', 'しんおおさか']],
    ['下関市', ['shimonoseki']],
    ['下関駅', ['しものせきえき']],
    ['三越前駅', ['mitsukoshimae']],
    ['高輪ゲートウェイ駅', ['takanawa gateway', '高輪ゲートウェイ']],
    ['渋谷区', ['渋谷区', 'shibuya-ku', '東京都渋谷区', '東京都渋谷区道玄坂1-2-3']],
    ['横浜市港北区', ['港北区', '神奈川県横浜市港北区新横浜2丁目']],
  ])('puts %s first however it is typed', (name, queries) => {
    for (const query of queries) {
      expect([query, names(query)[0]]).toEqual([query, name]);
    }
  });

  it.each([
    ['しぶｙ', '渋谷駅'],
    ['shinj', '新宿駅'],
    ['sinz', '新宿駅'],
    ['shimb', '新橋駅'],
    ['新宿s', '新宿駅'],
    ['いけ', '池袋駅'],
  ])('offers the place while %s is half typed', (query, name) => {
    expect(names(query, 3)).toContain(name);
  });

  it.each([
    ['府中 広島', 'Hiroshima'],
    ['広島県府中', 'Hiroshima'],
    ['Fuchu, Tokyo', 'Tokyo'],
    ['府中 京王', 'Tokyo'],
    ['nippombashi', 'Osaka'],
    ['honmachi', 'Osaka'],
    ['武蔵小杉', 'Kanagawa'],
  ])('finds %s in %s', (query, prefecture) => {
    expect(searchPlaces(query)[0]?.prefecture.en).toBe(prefecture);
  });

  it.each(['', '  ', '-', '%', '駅', '🙂', 'qqqq'])('finds nothing for "%s"', (query) => {
    expect(names(query)).toEqual([]);
  });

  it('prefers the namesake that is near', () => {
    const from = (lat: number, lng: number) =>
      searchPlaces('日本橋', 1, { lat, lng })[0].prefecture.en;
    expect([from(35.7, 139.6), from(34.7, 135.5)]).toEqual(['Tokyo', 'Osaka']);
  });

  it('keeps to the limit on any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) => searchPlaces(query, 5).length <= 5),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('the list of places', () => {
  const places = gazetteer().map(({ place }) => place);

  it('tells every namesake apart', () => {
    const shown = places
      .map((place) => `${placeName(place, 'ja')} ${placeContext(place, 'ja')}`)
      .sort();
    expect(shown.filter((label, index) => label === shown[index - 1])).toEqual([]);
  });

  it('lies in Japan', () => {
    const astray = places.filter(
      ({ lat, lng, prefecture }) =>
        !(lat > 24 && lat < 46 && lng > 122 && lng < 146 && prefecture.ja),
    );
    expect(astray).toEqual([]);
  });

  it('shows a name in Japanese until its reading is confirmed', () => {
    expect(placeName(searchPlaces('飯田橋')[0], 'en')).toBe('Iidabashi Station');
    expect(placeName(searchPlaces('猊鼻渓')[0], 'en')).toBe('猊鼻渓駅');
  });
});

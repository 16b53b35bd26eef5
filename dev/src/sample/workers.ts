import type { WorkerRow } from '@hitohi/server/db/schema/workers';
import { range } from 'es-toolkit';
import { SAMPLE_WORKERS } from './accounts';
import { type Choices, inTurn } from './dice';

type Name = readonly [latin: string, kanji: string];

// prettier-ignore
const FAMILY_NAMES: Choices<Name> = [
  ['Ito', '伊藤'], ['Kato', '加藤'], ['Abe', '阿部'], ['Suzuki', '鈴木'], ['Tanaka', '田中'],
  ['Takahashi', '高橋'], ['Watanabe', '渡辺'], ['Yamamoto', '山本'], ['Nakamura', '中村'],
  ['Kobayashi', '小林'], ['Yoshida', '吉田'], ['Matsumoto', '松本'], ['Inoue', '井上'],
  ['Kimura', '木村'], ['Shimizu', '清水'], ['Hasegawa', '長谷川'], ['Fujita', '藤田'],
  ['Okada', '岡田'], ['Goto', '後藤'], ['Murakami', '村上'], ['Endo', '遠藤'], ['Aoki', '青木'],
  ['Nishimura', '西村'],
];

// prettier-ignore
const GIVEN_NAMES: Choices<Name> = [
  ['Mio', '美緒'], ['Yui', '結衣'], ['Sora', '空'], ['Haruto', '陽翔'], ['Sakura', 'さくら'],
  ['Kenta', '健太'], ['Naoko', '直子'], ['Riku', '陸'], ['Hina', '陽菜'], ['Takumi', '拓海'],
  ['Megumi', '恵'], ['Shota', '翔太'], ['Nanami', '七海'], ['Makoto', '誠'], ['Ayaka', '彩花'],
  ['Yuma', '悠真'], ['Kaori', '香織'], ['Koji', '浩二'], ['Misaki', '美咲'],
];

export function sampleWorker(number: number, given: Partial<WorkerRow> = {}): WorkerRow {
  const language = number % 5 < 3 ? 'en' : 'ja';
  const script = language === 'en' ? 0 : 1;
  const [family, first] = [inTurn(FAMILY_NAMES, number), inTurn(GIVEN_NAMES, number)];
  return {
    id: `sample-w${number}`,
    registrationNumber: `W-0${number}`,
    authSubject: null,
    displayName: `${family[script]} ${first[script]}`,
    email: `${first[0]}.${family[0]}@example.com`.toLowerCase(),
    phone: `+819000000${number}`,
    language,
    homeLat: null,
    homeLng: null,
    homeLabel: null,
    pushToken: null,
    pushPlatform: null,
    pushSessionId: null,
    mutedNotices: null,
    weeklyPayEligible: number % 4 !== 0,
    suspended: false,
    birthDate: null,
    hoursCap: null,
    createdAt: '2025-04-01T01:00:00.000Z',
    ...given,
  };
}

const { main, japanese, student, phoneOnly } = SAMPLE_WORKERS;

/** The two who have a job in every calendar state: one in English, one in Japanese. */
export const LEADS = [
  sampleWorker(101, {
    displayName: main.name,
    email: main.login,
    language: 'en',
    homeLat: 35.6968,
    homeLng: 139.8144,
    homeLabel: 'Kinshicho',
  }),
  sampleWorker(102, {
    displayName: japanese.name,
    email: japanese.login,
    language: 'ja',
    homeLat: 35.6897,
    homeLng: 139.7004,
    homeLabel: '新宿',
  }),
];

export const STUDENT = sampleWorker(103, {
  displayName: student.name,
  email: student.login,
  language: 'en',
  birthDate: '2005-06-14',
  hoursCap: 28,
});

/** Kept free of the daily roster, so that they can be at work whatever the hour. */
export const CREW = [...range(105, 115), ...range(161, 169)].map((number) => sampleWorker(number));

export const REGULARS = range(115, 160).map((number) => sampleWorker(number));

export const WORKERS = [
  ...LEADS,
  STUDENT,
  sampleWorker(104, { displayName: phoneOnly.name, email: null, language: 'en' }),
  ...CREW,
  ...REGULARS,
  sampleWorker(160, { suspended: true }),
];

import type { Language } from '@hitohi/core/enums';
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

const idOf = (number: number): string => `sample-w${number}`;

export function sampleWorker(number: number, given: Partial<WorkerRow> = {}): WorkerRow {
  const { language = 'en' } = given;
  const script = language === 'en' ? 0 : 1;
  const [family, first] = [inTurn(FAMILY_NAMES, number), inTurn(GIVEN_NAMES, number)];
  return {
    id: idOf(number),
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

/** The two who have a job in every calendar state. */
export const LEADS = [main.id, japanese.id];

const CREW_NUMBERS = [...range(105, 115), ...range(161, 169)];
/** Kept free of the daily roster, so that they can be at work whatever the hour. */
export const CREW = CREW_NUMBERS.map(idOf);

const REGULAR_NUMBERS = range(115, 160);
export const REGULARS = REGULAR_NUMBERS.map(idOf);

export function workersIn(language: Language): WorkerRow[] {
  const worker = (number: number, given?: Partial<WorkerRow>): WorkerRow =>
    sampleWorker(number, { language, ...given });
  return [
    worker(101, {
      displayName: main.name,
      email: main.login,
      homeLat: 35.6968,
      homeLng: 139.8144,
      homeLabel: { en: 'Kinshicho', ja: '錦糸町' }[language],
    }),
    worker(102, {
      displayName: japanese.name,
      email: japanese.login,
      language: 'ja',
      homeLat: 35.6897,
      homeLng: 139.7004,
      homeLabel: '新宿',
    }),
    worker(103, {
      displayName: student.name,
      email: student.login,
      birthDate: '2005-06-14',
      hoursCap: 28,
    }),
    worker(104, { displayName: phoneOnly.name, email: null }),
    ...[...CREW_NUMBERS, ...REGULAR_NUMBERS].map((number) => worker(number)),
    worker(160, { suspended: true }),
  ];
}

import { plusDays } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import { hashToken, keyedHash, newToken } from '../auth/tokens';
import { found } from '../refusal';
import type { Settings } from '../settings';
import type { Unit } from '../store/store';
import { toCalendar } from './view';

export const FEED_FOLDER = '/calendar';
const PAST_DAYS = 366;

export type FeedSettings = Pick<Settings, 'publicUrl' | 'authSecret'>;

function fileName({ authSecret }: FeedSettings, seed: string): string {
  return `${keyedHash(authSecret, 'calendar', seed)}.ics`;
}

function urlOf({ publicUrl }: FeedSettings, file: string): string {
  return `${publicUrl}${FEED_FOLDER}/${file}`;
}

export async function getFeed(
  settings: FeedSettings,
  unit: Unit,
  workerId: string,
): Promise<{ url: string | null }> {
  const feed = await unit.calendarFeeds.find(workerId);
  const file = feed && fileName(settings, feed.seed);
  // The two differ once AUTH_SECRET has been changed, which ends every address.
  return { url: file && hashToken(file) === feed.tokenHash ? urlOf(settings, file) : null };
}

/** The same key gives the same address, which makes a retry harmless. */
export async function createFeed(
  settings: FeedSettings,
  unit: Unit,
  workerId: string,
  idempotencyKey = newToken(),
): Promise<{ url: string }> {
  const seed = keyedHash(settings.authSecret, 'calendar seed', workerId, idempotencyKey);
  const file = fileName(settings, seed);
  await unit.calendarFeeds.replace({ workerId, seed, tokenHash: hashToken(file) });
  return { url: urlOf(settings, file) };
}

export async function revokeFeed(unit: Unit, workerId: string): Promise<object> {
  await unit.calendarFeeds.remove(workerId);
  return {};
}

export async function readFeed(settings: FeedSettings, unit: Unit, file: string): Promise<string> {
  const feed = await unit.calendarFeeds.findByToken(hashToken(file));
  const { workerId } = found(feed && fileName(settings, feed.seed) === file ? feed : null);
  const { language } = found(await unit.workers.find(workerId));
  const from = plusDays(japanDate(unit.now), -PAST_DAYS);
  const records = await unit.applications.list({ workerId, from });
  const hires = records.filter((record) => record.status === 'hired');
  return toCalendar(hires, language);
}

/** The rules of one-time codes, as steps from one state of a challenge to the next. */
import { CODE_LIFETIME_MINUTES, RESEND_AFTER_SECONDS } from '@hitohi/core/contract/worker/auth';
import { plusDays } from '@hitohi/core/time/dates';
import { japanDate, japanInstant } from '@hitohi/core/time/japan';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import type { ChallengeRow } from '../db/schema/signIn';
import { Refusal } from '../refusal';
import { tooManyRequests, PAUSED, RESEND_TOO_SOON, SPENT_CODE, WRONG_CODE } from './refusals';
import type { ChallengeKey } from './repository';

const LIVE_CODES = 2;
const WRONG_TRIES = 5;
const WRONG_TRIES_A_DAY = 20;
/** Texts cost the agency money, and mail that nobody asked for costs it its good name. */
const UNUSED_CODES_A_DAY = 20;

/** A refusal is given back and not thrown, because the wrong try behind it must be committed. */
export interface Transition {
  next: ChallengeRow;
  refusal: Refusal | null;
}

export function blankChallenge({ audience, identifier }: ChallengeKey, now: Date): ChallengeRow {
  return { audience, identifier, codes: [], sentAt: null, wrongTries: 0, ...newDay(now) };
}

export function codeExpiry(sentAt: Date): string {
  return addMinutes(sentAt, CODE_LIFETIME_MINUTES).toISOString();
}

function newDay(now: Date): Pick<ChallengeRow, 'day' | 'sentThatDay' | 'wrongThatDay'> {
  return { day: japanDate(now), sentThatDay: 0, wrongThatDay: 0 };
}

function asOf(stored: ChallengeRow, now: Date): ChallengeRow {
  const codes = stored.codes.filter((code) => code.expiresAt > now.toISOString());
  const wrongTries = codes.length > 0 ? stored.wrongTries : 0;
  return { ...stored, codes, wrongTries, ...(stored.day !== japanDate(now) && newDay(now)) };
}

function untilTomorrow(now: Date): Refusal {
  const tomorrow = japanInstant(plusDays(japanDate(now), 1));
  return tooManyRequests(differenceInMilliseconds(tomorrow, now), PAUSED);
}

/** True when no new code is sent until tomorrow. */
export function isPausedAt(stored: ChallengeRow, now: Date): boolean {
  const { wrongThatDay, sentThatDay } = asOf(stored, now);
  return wrongThatDay >= WRONG_TRIES_A_DAY || sentThatDay >= UNUSED_CODES_A_DAY;
}

export function issueCode(stored: ChallengeRow, hash: string, now: Date): Transition {
  const current = asOf(stored, now);
  if (isPausedAt(current, now)) return { next: current, refusal: untilTomorrow(now) };

  const resendFrom = current.sentAt ? addSeconds(current.sentAt, RESEND_AFTER_SECONDS) : now;
  const waitMs = differenceInMilliseconds(resendFrom, now);
  if (waitMs > 0) return { next: current, refusal: tooManyRequests(waitMs, RESEND_TOO_SOON) };

  const codes = [{ hash, expiresAt: codeExpiry(now) }, ...current.codes].slice(0, LIVE_CODES);
  const sentThatDay = current.sentThatDay + 1;
  return { next: { ...current, codes, sentAt: now.toISOString(), sentThatDay }, refusal: null };
}

export function tryCode(stored: ChallengeRow, hash: string, now: Date): Transition {
  const current = asOf(stored, now);
  const { codes } = current;
  if (current.wrongThatDay >= WRONG_TRIES_A_DAY) {
    return { next: current, refusal: untilTomorrow(now) };
  }
  if (codes.length === 0) return { next: current, refusal: new Refusal(400, SPENT_CODE) };
  if (codes.some((code) => code.hash === hash)) {
    return { next: { ...current, codes: [], sentAt: null, sentThatDay: 0 }, refusal: null };
  }

  const wrongTries = current.wrongTries + 1;
  const wrongThatDay = current.wrongThatDay + 1;
  const spent = wrongTries >= WRONG_TRIES;
  return {
    next: { ...current, codes: spent ? [] : codes, wrongTries, wrongThatDay },
    refusal: new Refusal(400, spent ? SPENT_CODE : WRONG_CODE),
  };
}

import { addHours } from 'date-fns/addHours';
import { compact } from 'es-toolkit';
import type { SessionRow } from '../db/schema/signIn';
import type { WorkerRow } from '../db/schema/workers';
import type { Unit } from '../store/store';
import { NO_PUSH } from '../workers/repository';
import { isPausedAt } from './challenge';
import type { ChallengeKey } from './repository';
import { hashToken, newToken } from './tokens';

const SESSION_DAYS = 90;

type Contact = Pick<WorkerRow, 'email' | 'phone' | 'authSubject'>;

/** What the worker can sign in with. */
export function identifiersOf({ email, phone, authSubject }: Contact): string[] {
  return compact(email === null && phone === null ? [authSubject] : [email, phone]);
}

function contactHashOf(worker: Contact): string {
  return hashToken(JSON.stringify(identifiersOf(worker)));
}

/** A session that was last used at or before this has run out. */
export function sessionCutoff(now: Date): string {
  return addHours(now, -SESSION_DAYS * 24).toISOString();
}

export function hasLapsed(session: SessionRow, worker: Contact, now: Date): boolean {
  return session.lastUsedAt <= sessionCutoff(now) || session.contactHash !== contactHashOf(worker);
}

/** Gives the new session's token, which is kept nowhere. */
export async function openSession(unit: Unit, worker: WorkerRow): Promise<string> {
  const token = newToken();
  await unit.sessions.insert({
    id: hashToken(token),
    workerId: worker.id,
    contactHash: contactHashOf(worker),
    lastUsedAt: unit.now.toISOString(),
  });
  return token;
}

/** Ends a worker's sessions, or those that `isEnding` picks, and push to the phones that had them. */
export async function endSessions(
  unit: Unit,
  workerId: string,
  isEnding: typeof hasLapsed = () => true,
): Promise<void> {
  const worker = await unit.workers.lock(workerId);
  if (!worker) return;
  const sessions = await unit.sessions.list([workerId]);
  const ids = sessions.filter((session) => isEnding(session, worker, unit.now)).map(({ id }) => id);
  await unit.sessions.remove(ids);
  if (ids.length === sessions.length || ids.some((id) => id === worker.pushSessionId)) {
    await unit.workers.update(workerId, NO_PUSH);
  }
}

function challengesOf(worker: Contact): ChallengeKey[] {
  return identifiersOf(worker).map((identifier) => ({ audience: 'worker', identifier }));
}

export async function isPaused(unit: Unit, worker: Contact): Promise<boolean> {
  const challenges = await Promise.all(challengesOf(worker).map(unit.challenges.find));
  return compact(challenges).some((challenge) => isPausedAt(challenge, unit.now));
}

export async function liftPause(unit: Unit, worker: Contact): Promise<void> {
  for (const key of challengesOf(worker)) await unit.challenges.remove(key);
}

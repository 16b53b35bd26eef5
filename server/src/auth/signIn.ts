import type { Output } from '@hitohi/core/contract/route';
import type { WorkerApi } from '@hitohi/core/contract/worker';
import type { Language } from '@hitohi/core/enums';
import { isEmail } from '@hitohi/core/text/contact';
import type { Unit } from '../store/store';
import { toWorker } from '../workers/view';
import type { Claim, Codes } from './codes';
import { identifiersOf, openSession } from './service';

/** Strangers get a code too: only someone who proves an identifier learns if it is registered. */
export async function requestCode(
  unit: Unit,
  codes: Codes,
  claim: Claim,
  language: Language,
): Promise<Output<WorkerApi['requestCode']>> {
  const { identifier } = claim;
  const worker = await unit.workers.findByIdentifier(identifier);
  const forNumbers = codes.hasSms ? 'sms' : 'registered_email';
  const channel = isEmail(identifier) ? 'email' : forNumbers;
  const to = channel === 'registered_email' ? (worker?.email ?? null) : identifier;
  await codes.send(claim, { to, language, stranger: !worker });
  return { channel };
}

/** Signs in whichever worker has an identifier that has just been proved. */
export async function signIn(
  unit: Unit,
  identifier: string,
): Promise<Output<WorkerApi['verifyCode']>> {
  const match = await unit.workers.findByIdentifier(identifier);
  const worker = match && (await unit.workers.lock(match.id));
  if (!worker || !identifiersOf(worker).includes(identifier)) return { registered: false };

  await unit.workers.update(worker.id, { authSubject: identifier });
  const token = await openSession(unit, worker);
  return { registered: true, token, worker: toWorker({ ...worker, authSubject: identifier }) };
}

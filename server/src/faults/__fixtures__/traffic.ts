import { randomUUID } from 'node:crypto';
import type { Call } from '@hitohi/core/client/call';
import { CallFailure } from '@hitohi/core/client/failure';
import { range, retry } from 'es-toolkit';
import { callerAt, type RunningServer, signInWorker } from '../../__fixtures__/testServer';
import { consoleCaller, signInCoordinator } from '../../console/__fixtures__/coordinator';
import { found } from '../../refusal';
import type { Receipt } from './books';
import { createDice, type Dice } from './dice';
import { CONTENDED_POSTINGS, type Move, MOVES, publish } from './moves';

/** As many clients as workers, so that they keep meeting on the same rows. */
const [CLIENTS, WORKERS] = [8, 8];

type Reachable = Pick<RunningServer, 'url' | 'settings' | 'store'>;

interface Traffic {
  /** Every client makes one move after another, for as long as `goesOn` says. */
  run: (goesOn: () => boolean) => Promise<void>;
  receipts: Receipt[];
  /** The code of each 409, and `unreachable` for each call that had to be sent again. */
  setbacks: string[];
}

/** The seed fixes each client's moves. How they interleave is left to the servers and MySQL. */
export async function prepareTraffic(
  seed: string,
  chooseServer: (dice: Dice) => Reachable | Promise<Reachable>,
): Promise<Traffic> {
  const setUp = createDice(seed);
  const first = await chooseServer(setUp);
  const { headers } = await signInCoordinator(first);
  const workers = await Promise.all(range(WORKERS).map(() => signInWorker(first)));
  const clients = range(CLIENTS).map((client) => createDice(`${seed} ${client}`));
  const jobIds: string[] = [];
  const receipts: Receipt[] = [];
  const setbacks: string[] = [];

  function deservesRetry(failure: unknown): boolean {
    if (!(failure instanceof CallFailure)) return false;
    setbacks.push(failure.code);
    return failure.retryable && failure.status !== 500;
  }

  /** Sends a call again under the same key, as both apps do, until some server answers it. */
  function persistently(callerOn: (server: Reachable) => Call): Call {
    return (route, input) => {
      const options = { idempotencyKey: randomUUID() };
      return retry(async () => callerOn(await chooseServer(setUp))(route, input, options), {
        retries: 30,
        shouldRetry: deservesRetry,
      });
    };
  }

  async function make(move: Move, dice: Dice): Promise<void> {
    const { db, now } = first.store.read();
    const { worker, token } = found(dice.pick(workers));
    const phone = persistently(({ url }) => callerAt(url, token));
    const desk = persistently((server) => consoleCaller(server, headers));
    try {
      receipts.push(...(await move({ dice, now, db, desk, phone, workerId: worker.id, jobIds })));
    } catch (failure) {
      // Losing a race is a 409. Any other failure is a fault.
      if (!(failure instanceof CallFailure && failure.status === 409)) throw failure;
    }
  }

  while (jobIds.length < CONTENDED_POSTINGS) await make(publish, setUp);

  async function run(goesOn: () => boolean): Promise<void> {
    const keepMoving = async (dice: Dice): Promise<void> => {
      while (goesOn()) await make(found(dice.pick(MOVES)), dice);
    };
    await Promise.all(clients.map(keepMoving));
  }

  return { run, receipts, setbacks };
}

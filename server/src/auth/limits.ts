import { secondsInHour } from 'date-fns/constants';
import ipaddr from 'ipaddr.js';
import {
  type IRateLimiterOptions,
  type RateLimiterAbstract,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { BUSY_NETWORK, tooManyRequests } from './refusals';
import { keyedHash } from './tokens';

export type CreateLimiter = (limit: IRateLimiterOptions) => RateLimiterAbstract;

interface Limits {
  /** Counts a request from a network address, and refuses it when there have been too many. */
  admit: (address: string) => Promise<void>;
  /** Counts a text to a number that is on no registration, and says whether it may be sent. */
  mayTextStranger: (number: string) => Promise<boolean>;
}

/** Generous, since everyone at a venue shares one network. */
const PER_NETWORK = { keyPrefix: 'network', points: 300, duration: secondsInHour };
/** For the whole agency, which pays for each text whoever asked for it. */
const TEXTS_TO_STRANGERS = { keyPrefix: 'strangers', points: 10, duration: secondsInHour };
const JAPAN = '+81';

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** How long to wait, or null while the key is within its limit. */
async function count(limiter: RateLimiterAbstract, key: string): Promise<number | null> {
  try {
    await limiter.consume(key);
    return null;
  } catch (thrown) {
    if (thrown instanceof RateLimiterRes) return thrown.msBeforeNext;
    throw thrown;
  }
}

export function createLimits(createLimiter: CreateLimiter, secret: string): Limits {
  const perNetwork = createLimiter(PER_NETWORK);
  const textsToStrangers = createLimiter(TEXTS_TO_STRANGERS);
  return {
    async admit(address) {
      const waitMs = await count(perNetwork, keyedHash(secret, 'network', networkOf(address)));
      if (waitMs !== null) throw tooManyRequests(waitMs, BUSY_NETWORK);
    },
    mayTextStranger: async (number) =>
      number.startsWith(JAPAN) && (await count(textsToStrangers, JAPAN)) === null,
  };
}

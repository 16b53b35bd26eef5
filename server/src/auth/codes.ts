import { randomInt } from 'node:crypto';
import type { Language } from '@hitohi/core/enums';
import { isEmail } from '@hitohi/core/text/contact';
import type { CodeSenders } from '../delivery/messages';
import type { Store } from '../store/store';
import { blankChallenge, issueCode, tryCode } from './challenge';
import { type CreateLimiter, createLimits } from './limits';
import type { ChallengeKey } from './repository';
import { keyedHash } from './tokens';
import { codeMail, codeText } from './wording';

/** Someone at a network address says that an identifier is theirs. */
export interface Claim extends ChallengeKey {
  address: string;
}

interface Recipient {
  /** An e-mail address or a number. Null sends nothing, yet answers and limits just the same. */
  to: string | null;
  language: Language;
  /** True for someone whom the agency does not know. Texts to them are rationed. */
  stranger?: boolean;
}

/** Proves that an identifier is the caller's, and knows nothing of what that then opens. */
export interface Codes {
  hasSms: boolean;
  send: (claim: Claim, recipient: Recipient) => Promise<void>;
  /** Uses the code up, or throws a `Refusal`. */
  prove: (claim: Claim, code: string) => Promise<void>;
}

interface CodeParts {
  store: Store;
  secret: string;
  agencyName: string;
  senders: CodeSenders;
  createLimiter: CreateLimiter;
}

export function createCodes({
  store,
  secret,
  agencyName,
  senders,
  createLimiter,
}: CodeParts): Codes {
  const limits = createLimits(createLimiter, secret);

  async function advance(rule: typeof tryCode, claim: Claim, code: string): Promise<void> {
    await limits.admit(claim.address);
    const hash = keyedHash(secret, 'code', claim.audience, claim.identifier, code);
    const { refusal } = await store.write(async ({ challenges, now }) => {
      const transition = rule(await challenges.lock(blankChallenge(claim, now)), hash, now);
      await challenges.save(transition.next);
      return transition;
    });
    if (refusal) throw refusal;
  }

  return {
    hasSms: senders.sms !== null,
    async send(claim, { to, language, stranger }) {
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      await advance(issueCode, claim, code);
      if (to === null) return;
      if (isEmail(to)) {
        await senders.mail({ to, ...codeMail(code, agencyName, language) });
      } else if (!stranger || (await limits.mayTextStranger(to))) {
        await senders.sms?.({ to, text: codeText(code, language) });
      }
    },
    prove: (claim, code) => advance(tryCode, claim, code),
  };
}

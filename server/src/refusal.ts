import type { RefusalBody } from '@hitohi/core/contract/refusal';
import type { Language } from '@hitohi/core/enums';
import { objection, type Objection } from '@hitohi/core/rules/objection';

type Details = Omit<RefusalBody['error'], 'code' | 'message'>;

/** An answer of no. Throwing one rolls the transaction back and becomes the response. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly objection: Objection,
    readonly details: Details = {},
  ) {
    super(objection.message.en);
  }

  bodyIn(language: Language): RefusalBody {
    const { code, field } = this.objection;
    const message = this.objection.message[language];
    return {
      error: { code, message, ...(field && { fields: { [field]: message } }), ...this.details },
    };
  }
}

/** A 409: a rule, or a state that has changed, stands in the way. */
export function refuseConflict(reason: Objection | null, details?: Details): void {
  if (reason) throw new Refusal(409, reason, details);
}

/** A 400: the input is wrong in a way that its schema alone cannot see. */
export function refuseInput(reason: Objection | null): void {
  if (reason) throw new Refusal(400, reason);
}

export const NOT_FOUND = objection(
  'not_found',
  'This could not be found.',
  '見つかりませんでした。',
);

/** A 404 for what does not exist. */
export function found<Item>(item: Item | null | undefined): Item {
  if (item === null || item === undefined) throw new Refusal(404, NOT_FOUND);
  return item;
}

/** Another worker's item is a 404 too, so that nobody learns that it exists. */
export function ownedBy<Item extends { workerId: string }>(
  workerId: string,
  item: Item | undefined,
): Item {
  return found(item?.workerId === workerId ? item : undefined);
}

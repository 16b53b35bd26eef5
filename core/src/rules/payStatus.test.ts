import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PAY_STATUSES } from '../enums';
import { objectToPayStatus } from './payStatus';

it('pays at most once, only after approval and never after a refusal, whatever is tried', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...PAY_STATUSES)), (tries) => {
      const path = ['requested'];
      for (const status of tries) if (!objectToPayStatus(path.at(-1), status)) path.push(status);
      expect(path.join(' ')).toMatch(/^requested( approved( paid| refused)?| refused)?$/);
    }),
    { seed: 7 },
  );
});

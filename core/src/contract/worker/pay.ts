import * as v from 'valibot';
import { PayRequest, WeeklyPay } from '../../entities/pay';
import { MIN_PAY_REQUEST } from '../../rules/pay';
import { formatYen } from '../../wording/format';
import { say } from '../check';
import * as field from '../fields';
import type { Route } from '../route';

const LEAST = formatYen(MIN_PAY_REQUEST);

export const payRoutes = {
  getWeeklyPay: {
    method: 'GET',
    path: '/pay',
    access: 'worker',
    input: v.object({}),
    output: WeeklyPay,
  },
  requestPay: {
    method: 'POST',
    path: '/pay/requests',
    access: 'worker',
    input: v.object({
      amount: v.pipe(
        field.integer,
        v.minValue(
          MIN_PAY_REQUEST,
          say({ en: `The minimum request is ${LEAST}.`, ja: `申請は${LEAST}からです。` }),
        ),
      ),
    }),
    output: v.object({ request: PayRequest }),
  },
  /** Those paid on these dates, as payroll counts them, and the unpaid ones made on them. */
  listPayRequests: {
    method: 'GET',
    path: '/pay/requests',
    access: 'worker',
    input: v.object({ from: field.date, to: field.date }),
    output: v.object({ requests: v.array(PayRequest) }),
  },
} as const satisfies Record<string, Route>;

import type { PayStatus } from '../enums';
import { objection, type Objection } from './objection';

const MAY_BECOME: Record<PayStatus, readonly PayStatus[]> = {
  requested: ['approved', 'refused'],
  approved: ['paid', 'refused'],
  paid: [],
  refused: [],
};

const STUCK_BECAUSE: Record<PayStatus, Objection> = {
  requested: objection(
    'not_approved',
    'This request has not been approved yet.',
    'この申請はまだ承認されていません。',
  ),
  approved: objection(
    'already_approved',
    'This request has already been approved.',
    'この申請はすでに承認されています。',
  ),
  paid: objection(
    'already_paid',
    'This request has already been paid.',
    'この申請はすでに振込済みです。',
  ),
  refused: objection(
    'already_refused',
    'This request has already been refused.',
    'この申請はすでに却下されています。',
  ),
};

export function awaitsCoordinator(status: PayStatus): boolean {
  return MAY_BECOME[status].length > 0;
}

/** A request only moves forward, which is why none is paid twice. */
export function objectToPayStatus(from: PayStatus, to: PayStatus): Objection | null {
  return MAY_BECOME[from].includes(to) ? null : STUCK_BECAUSE[from];
}

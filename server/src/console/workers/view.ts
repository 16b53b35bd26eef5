import type { RegisteredWorker, Registration } from '@hitohi/core/contract/console/workers';
import { isEmail } from '@hitohi/core/text/contact';
import { pick } from 'es-toolkit';
import { identifiersOf } from '../../auth/service';
import type { WorkerRow } from '../../db/schema/workers';

export function toRegistration(row: WorkerRow): Registration {
  return {
    ...pick(row, ['registrationNumber', 'displayName', 'email', 'phone', 'language']),
    ...pick(row, ['weeklyPayEligible', 'birthDate', 'hoursCap']),
  };
}

export function toRegisteredWorker(row: WorkerRow, hasSms: boolean): RegisteredWorker {
  return {
    ...toRegistration(row),
    ...pick(row, ['id', 'suspended', 'createdAt']),
    canSignIn: identifiersOf(row).some((identifier) => hasSms || isEmail(identifier)),
  };
}

import type { JobAlert } from '@hitohi/core/entities/alert';
import { pick } from 'es-toolkit';
import type { JobAlertRow } from '../db/schema/jobAlerts';

export function toJobAlert(row: JobAlertRow): JobAlert {
  const { label, lat, lng } = row;
  return {
    ...pick(row, ['id', 'radius', 'q', 'category', 'minWage', 'createdAt']),
    place: label === null || lat === null || lng === null ? null : { label, lat, lng },
  };
}

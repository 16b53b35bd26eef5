import { JobPosting } from '@hitohi/core/entities/job';
import * as v from 'valibot';
import { jobFields } from '../../db/__fixtures__/rows';

/** A whole posting, for a test that has no database to fill in the defaults. */
export function posting(fields: Partial<JobPosting> & Pick<JobPosting, 'workDate'>): JobPosting {
  return v.parse(JobPosting, {
    meetingTime: null,
    travelAllowance: 0,
    address: '',
    siteContact: '',
    sitePhone: '',
    slotsFilled: 0,
    status: 'open',
    cancelReason: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...jobFields(fields),
  });
}

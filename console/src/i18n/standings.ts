import { STANDING_LABELS } from '@hitohi/core/wording/labels';

/** What a worker reads as "Applied" is, to a coordinator, a decision still to make. */
export const PENDING_LABEL = { ...STANDING_LABELS.applied, en: 'Pending', ja: '選考待ち' } as const;

import { FIELD_LABELS } from '@hitohi/core/wording/fields';
import { wording } from './wording';

export const useFieldLabels = wording('fields', FIELD_LABELS);

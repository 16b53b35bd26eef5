import { applyConfirm } from './applyConfirm';
import { filters } from './filters';
import { jobAlerts } from './jobAlerts';
import { jobDetail } from './jobDetail';
import { location } from './location';
import { places } from './places';
import { search } from './search';

export const findNamespaces = {
  applyConfirm,
  filters,
  jobAlerts,
  jobDetail,
  location,
  places,
  search,
};

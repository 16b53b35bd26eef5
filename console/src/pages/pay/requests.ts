import type { PayRow } from '@hitohi/core/contract/console/pay';
import { formatYen } from '@hitohi/core/wording/format';
import { sumBy } from 'es-toolkit';

export function nameRequest({ worker, amount }: PayRow): string {
  return `${worker.displayName} · ${formatYen(amount)}`;
}

export function formatTotal(requests: PayRow[]): string {
  return formatYen(sumBy(requests, ({ amount }) => amount));
}

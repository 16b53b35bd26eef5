import type { PayRequest } from '@hitohi/core/entities/pay';
import { japanDate } from '@hitohi/core/time/japan';
import { formatDate, formatYen } from '@hitohi/core/wording/format';
import { PAY_STATUS_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { AmountRow } from '../../components/AmountRow';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useLanguage } from '../../i18n/language';

interface Props {
  title: string;
  requests: readonly PayRequest[];
}

export function PayRequests({ title, requests }: Props): ReactElement | null {
  const language = useLanguage();
  if (requests.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {requests.map(({ id, createdAt, amount, status, refusalReason }) => (
          <AmountRow
            key={id}
            label={formatDate(japanDate(createdAt), language)}
            detail={refusalReason}
            amount={formatYen(amount)}
          >
            <Badge
              label={PAY_STATUS_LABELS[status][language]}
              tone={PAY_STATUS_LABELS[status].tone}
            />
          </AmountRow>
        ))}
      </Card>
    </Section>
  );
}

import { PAY_STATUSES } from '@hitohi/core/enums';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { PayExports } from '../../components/sheets/PayExports';
import { Tabs } from '../../components/Tabs';
import { PayQueue } from './PayQueue';
import { useWords } from './wording';

export function PayPage(): ReactElement {
  const t = useWords();
  const tabs = PAY_STATUSES.map((status) => ({
    name: status,
    label: t(status),
    content: <PayQueue status={status} />,
  }));
  return (
    <Page title={t('title')} subtitle={t('subtitle')} actions={<PayExports />}>
      <Tabs filter="status" tabs={tabs} />
    </Page>
  );
}

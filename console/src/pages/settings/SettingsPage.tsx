import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { Tabs } from '../../components/Tabs';
import { AuditLog } from './AuditLog';
import { Coordinators } from './Coordinators';
import { MinimumWage } from './MinimumWage';
import { useWords } from './wording';

export function SettingsPage(): ReactElement {
  const t = useWords();
  return (
    <Page title={t('title')} subtitle={t('subtitle')}>
      <Tabs
        tabs={[
          { name: 'coordinators', label: t('coordinators'), content: <Coordinators /> },
          { name: 'wage', label: t('minimumWage'), content: <MinimumWage /> },
          { name: 'audit', label: t('auditLog'), content: <AuditLog /> },
        ]}
      />
    </Page>
  );
}

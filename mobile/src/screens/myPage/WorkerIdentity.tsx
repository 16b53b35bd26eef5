import type { Worker } from '@hitohi/core/entities/worker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useCramped } from '../../components/growth';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';

export function WorkerIdentity({ worker }: { worker: Worker }): ReactElement {
  const { t } = useTranslation('myPage');
  const cramped = useCramped();
  return (
    <>
      <Row gap="lg">
        {!cramped && <IconTile large icon="person" />}
        <Stack grow gap="none">
          <Text heading size="title">
            {worker.displayName}
          </Text>
          <Text selectable ink="muted">
            {t('workerNumber', { number: worker.registrationNumber })}
          </Text>
        </Stack>
      </Row>
      {worker.suspended && <Banner tone="red" message={t('suspended')} />}
    </>
  );
}

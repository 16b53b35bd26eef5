import { workerApi } from '@hitohi/core/contract/worker';
import { awaitsAcknowledgement, termsOf } from '@hitohi/core/rules/terms';
import { wordChanges } from '@hitohi/core/wording/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { FailureBanner } from '../../components/States';
import { Text } from '../../components/Text';
import { useSend } from '../../hooks/useSend';
import { useLanguage } from '../../i18n/language';
import type { JobProps } from './props';

function Version({
  label,
  value,
  current,
}: {
  label: string;
  value: string;
  current?: boolean;
}): ReactElement {
  return (
    <Stack accessible grow gap="none">
      <Text size="caption" ink="muted">
        {label}
      </Text>
      <Text bold={current} ink={current ? 'text' : 'muted'}>
        {value}
      </Text>
    </Stack>
  );
}

/** Old beside new, until the worker says that they have seen it. */
export function TermChanges({ application }: JobProps): ReactElement | null {
  const { t } = useTranslation('myJob');
  const language = useLanguage();
  const { mutate, error, isPending } = useSend(workerApi.acknowledgeChanges);
  const { id, job, acknowledgedTerms } = application;
  if (!acknowledgedTerms || !awaitsAcknowledgement(application)) return null;

  const acknowledge = (): void => mutate({ id, seenTerms: termsOf(job) });
  return (
    <Banner tone="sky" title={t('changedTitle')} message={t('changedMessage')}>
      {wordChanges(acknowledgedTerms, job, language).map(({ topic, label, before, after }) => (
        <Card key={topic} plain padding="row" gap="xs" title={label}>
          <Row align="start" gap="md">
            <Version label={t('was')} value={before} />
            <Version current label={t('now')} value={after} />
          </Row>
        </Card>
      ))}
      <FailureBanner error={error} onRetry={acknowledge} />
      <Button label={t('acknowledge')} busy={isPending} onPress={acknowledge} />
    </Banner>
  );
}

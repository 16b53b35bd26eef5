import { workerApi } from '@hitohi/core/contract/worker';
import { MAX_JOB_ALERTS } from '@hitohi/core/entities/alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Screen } from '../../components/Screen';
import { EmptyState, FailureBanner, NotLoaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useAlerts, useChangeAlerts } from '../../hooks/search/useAlerts';
import type { ScreenProps } from '../../navigation/params';
import { AlertCard } from './AlertCard';

export function JobAlertsScreen({ navigation }: ScreenProps<'JobAlerts'>): ReactElement {
  const { t } = useTranslation('jobAlerts');
  const { data: alerts, error, refetch } = useAlerts();
  const deletion = useChangeAlerts(workerApi.deleteAlert);
  const [deletingId, setDeletingId] = useState<string | null>(null);
  if (!alerts) {
    return (
      <Screen>
        <NotLoaded error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const stopAsking = (): void => setDeletingId(null);
  const isFull = alerts.length >= MAX_JOB_ALERTS;
  const footer = (
    <>
      <FailureBanner
        error={deletion.error}
        onRetry={() => deletion.variables && deletion.mutate(deletion.variables)}
      />
      {isFull && (
        <Text size="caption" ink="muted">
          {t('full', { most: MAX_JOB_ALERTS })}
        </Text>
      )}
      <Button
        icon="add"
        label={t('new')}
        disabled={isFull}
        onPress={() => navigation.navigate('NewAlert')}
      />
    </>
  );
  return (
    <Screen footer={footer} onRefresh={refetch}>
      {alerts.length === 0 ? (
        <EmptyState icon="flash-outline" message={t('none')} />
      ) : (
        <Text ink="muted">{t('about')}</Text>
      )}
      {alerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} onDelete={() => setDeletingId(alert.id)} />
      ))}
      <ConfirmDialog
        danger
        visible={deletingId !== null}
        busy={deletion.isPending}
        title={t('deleteQuestion')}
        message={t('deleteConsequence')}
        confirmLabel={t('delete')}
        onConfirm={() =>
          deletingId && deletion.mutate({ id: deletingId }, { onSettled: stopAsking })
        }
        onCancel={stopAsking}
      />
    </Screen>
  );
}

import { workerApi } from '@hitohi/core/contract/worker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { Screen } from '../../components/Screen';
import { FailureBanner, NotLoaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useRead } from '../../hooks/useRead';
import { AddressCard } from './AddressCard';
import { SubscribeButtons } from './SubscribeButtons';
import { useCreateFeed } from './useCalendarFeed';

export function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation('calendarFeed');
  const { data: feed, error, refetch } = useRead(workerApi.getCalendarFeed, {});
  if (!feed) {
    return (
      <Screen>
        <NotLoaded error={error} onRetry={refetch} />
      </Screen>
    );
  }

  return (
    <Screen footer={feed.url === null ? <CreateButton /> : <SubscribeButtons url={feed.url} />}>
      <Text heading size="title">
        {t('headline')}
      </Text>
      <Text ink="muted">{t('intro')}</Text>
      {feed.url !== null && <AddressCard url={feed.url} />}
      <Card plain>
        <FactRow icon="lock-closed-outline" label={t('privacyLabel')} value={t('privacy')} />
        <FactRow icon="sync-outline" label={t('delayLabel')} value={t('delay')} />
      </Card>
    </Screen>
  );
}

function CreateButton(): ReactElement {
  const { t } = useTranslation('calendarFeed');
  const { mutate, error, isPending } = useCreateFeed();
  return (
    <>
      <FailureBanner error={error} onRetry={() => mutate({})} />
      <Button label={t('create')} busy={isPending} onPress={() => mutate({})} />
    </>
  );
}

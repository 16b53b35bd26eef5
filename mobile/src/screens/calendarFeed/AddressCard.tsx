import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FactRow } from '../../components/FactRow';
import { FailureBanner } from '../../components/States';
import { showToast } from '../../components/Toasts';
import { useCreateFeed, useRevokeFeed } from './useCalendarFeed';

type Change = 'replace' | 'revoke';

export function AddressCard({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('calendarFeed');
  const replace = useCreateFeed();
  const revoke = useRevokeFeed(() => showToast(t('revoked')));
  const [change, setChange] = useState<Change>('replace');
  const [asking, setAsking] = useState(false);

  function ask(about: Change): void {
    setChange(about);
    setAsking(true);
  }

  function send(): void {
    setAsking(false);
    if (change === 'revoke') revoke.mutate({});
    else replace.mutate({}, { onSuccess: () => showToast(t('replaced')) });
  }

  return (
    <>
      <Card>
        <FactRow icon="link-outline" label={t('address')} value={url} />
        <Columns>
          <Button
            grow
            kind="secondary"
            label={t('replace')}
            busy={replace.isPending}
            onPress={() => ask('replace')}
          />
          <Button
            grow
            kind="caution"
            label={t('revoke')}
            busy={revoke.isPending}
            onPress={() => ask('revoke')}
          />
        </Columns>
      </Card>
      <FailureBanner error={{ replace, revoke }[change].error} onRetry={send} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t(`${change}Title`)}
        message={t(`${change}Message`)}
        confirmLabel={t(`${change}Confirm`)}
        onConfirm={send}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showProblem } from '../../components/Toasts';
import { useReadNotices } from '../../hooks/notices/useReadNotices';

export function MarkAllRead(): ReactElement {
  const { t } = useTranslation('notifications');
  const readAll = useReadNotices();
  return (
    <Button
      kind="quiet"
      label={t('markAllRead')}
      disabled={readAll.isPending}
      onPress={() => readAll.mutate({}, { onError: ({ message }) => showProblem(message) })}
    />
  );
}
